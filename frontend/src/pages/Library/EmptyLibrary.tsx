import { canManageProject } from "@chalkline/common/rules/permissions";
import type { LibraryKind } from "@chalkline/common/schemas/records/library";
import { EmptyState } from "@web/components/EmptyState";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useAction } from "@web/hooks/useAction";
import { useLanguage } from "@web/services/language";
import { LibraryBig } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useLibraryActions } from "./useLibraryActions";

/** Stands in for the list of a library that has no item of `kind`. */
export const EmptyLibrary = ({ kind }: { kind: LibraryKind }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records, actor } = useProject();
  const addition = useAction(useLibraryActions().addStarterTemplates);
  const isManager = canManageProject(actor);
  const isEmpty = records.getAll("libraryItems").length === 0;
  const hint = t(
    isManager ? "library.list.emptyHintForManager" : "library.list.emptyHint",
  );
  return (
    <EmptyState
      icon={LibraryBig}
      title={t(
        isEmpty ? "library.list.empty" : `library.list.emptyTab.${kind}`,
      )}
      message={isEmpty ? hint : undefined}
    >
      <Notice tone="error" message={addition.errorMessage} />
      {isManager && (isEmpty || kind === "template") && (
        <button
          type="button"
          className="button primary"
          disabled={addition.isRunning}
          onClick={() => {
            addition.run(language);
          }}
        >
          {t("library.list.addStarters")}
        </button>
      )}
    </EmptyState>
  );
};
