import { formatDateTime } from "@chalkline/common/format/dates";
import {
  formatCitation,
  formatCode,
  formatFileSize,
} from "@chalkline/common/format/library";
import { formatNoteLabel } from "@chalkline/common/format/notes";
import { listStandards } from "@chalkline/common/library/templates";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { filterNotes } from "@chalkline/common/search/filterNotes";
import { shortenBody } from "@chalkline/common/search/highlight";
import type { LibrarySearchResult } from "@chalkline/common/search/searchLibrary";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useUrlFilter } from "@web/filters/useUrlFilter";
import { useLanguage } from "@web/services/language";
import { Paperclip, X } from "lucide-react";
import { useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link } from "react-router-dom";
import { HighlightedText } from "./HighlightedText";
import { ItemActions } from "./ItemActions";
import { ItemLabels } from "./ItemLabels";

const MAX_LISTED_NOTES = 5;

const CitingNotes = ({
  libraryItemId,
}: {
  libraryItemId: string;
}): ReactNode => {
  const { t } = useTranslation();
  const openProject = useProject();
  const { getFilteredLink } = useUrlFilter();
  const notes = useMemo(
    () => filterNotes({ libraryItemId }, openProject),
    [libraryItemId, openProject],
  );
  return (
    <section>
      <h3>{t("library.detail.citingNotes")}</h3>
      {notes.length === 0 && (
        <p className="muted">{t("library.detail.notCited")}</p>
      )}
      {notes.slice(0, MAX_LISTED_NOTES).map((note) => (
        <Link key={note.id} to={`${openProject.basePath}/notes/${note.id}`}>
          {formatNoteLabel(note)}
        </Link>
      ))}
      {notes.length > MAX_LISTED_NOTES && (
        <Link
          className="button"
          to={getFilteredLink("notes", { libraryItemId })}
        >
          {t("library.detail.showNotes", { count: notes.length })}
        </Link>
      )}
    </section>
  );
};

interface ItemDetailProps {
  item: LibraryItem;
  search: LibrarySearchResult;
}

/** A long text starts shortened around its first match. */
const ItemText = ({ item, search }: ItemDetailProps): ReactNode => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleText = isExpanded ? item.body : shortenBody(item, search);
  return (
    <section>
      <p className="user-text">
        <HighlightedText
          text={visibleText}
          matchedWords={search.matchedWords}
        />
      </p>
      {visibleText !== item.body && (
        <button
          type="button"
          className="button"
          onClick={() => {
            setIsExpanded(true);
          }}
        >
          {t("library.detail.showFullText")}
        </button>
      )}
    </section>
  );
};

export const ItemDetail = ({ item, search }: ItemDetailProps): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records, actor, timeZone, basePath } = useProject();
  const standards = listStandards(records, item.standardIds);
  return (
    <article className="card library-pane">
      <header className="library-pane-header">
        <div>
          <p className="library-code">
            {[t(`library.kinds.${item.kind}`), formatCode(item)]
              .filter(Boolean)
              .join(" · ")}
          </p>
          <h2>{item.title}</h2>
          <p className="muted">
            {t("library.detail.changedAt", {
              date: formatDateTime(item.updatedAt, timeZone, language),
            })}
          </p>
        </div>
        <Link
          className="button icon"
          aria-label={t("common.close")}
          to={`${basePath}/library`}
        >
          <X />
        </Link>
      </header>
      <Notice
        tone="warning"
        message={item.deletedAt && t("library.deletion.notice")}
      />
      {canManageProject(actor) && <ItemActions item={item} />}
      <ItemLabels item={item} matchedWords={search.matchedWords} />
      {item.file && item.fileUrl && (
        <p className="library-attachment">
          <Paperclip />
          <a href={item.fileUrl} download>
            {item.file.name}
          </a>
          <span className="muted">
            {formatFileSize(item.file.byteCount, t)}
          </span>
        </p>
      )}
      {item.body && <ItemText item={item} search={search} />}
      {standards.length > 0 && (
        <section>
          <h3>{t("library.fields.standardIds")}</h3>
          {standards.map((standard) => (
            <Link key={standard.id} to={`${basePath}/library/${standard.id}`}>
              {formatCitation(standard)}
            </Link>
          ))}
        </section>
      )}
      <CitingNotes libraryItemId={item.id} />
    </article>
  );
};
