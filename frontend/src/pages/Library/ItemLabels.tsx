import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { SeverityChip } from "@web/components/NoteLabels";
import { Building2 } from "lucide-react";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { HighlightedText } from "./HighlightedText";

interface ItemProps {
  item: LibraryItem;
  matchedWords: ReadonlySet<string>;
}

export const ItemLabels = ({
  item,
  matchedWords,
  children,
}: PropsWithChildren<ItemProps>): ReactNode => {
  const { t } = useTranslation();
  return (
    <div className="row">
      {item.defaultSeverity && <SeverityChip severity={item.defaultSeverity} />}
      {item.stageTags.map((tag) => (
        <span key={tag} className="library-tag">
          <HighlightedText text={tag} matchedWords={matchedWords} />
        </span>
      ))}
      {item.projectId === null && (
        <span className="status-label muted">
          <Building2 />
          {t("library.scopes.organization")}
        </span>
      )}
      {children}
    </div>
  );
};
