import {
  formatNoteLabel,
  formatStagePath,
} from "@chalkline/common/format/notes";
import { findMembership } from "@chalkline/common/rules/members";
import { groupNotesByStage } from "@chalkline/common/rules/reports";
import { MAX_REPORT_NOTES } from "@chalkline/common/schemas/limits";
import { filterNotes } from "@chalkline/common/search/filterNotes";
import { useProject } from "@web/context/ProjectContext";
import { Fragment, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAutosave, useAutosaveState } from "./AutosaveContext";
import { ReportNote } from "./ReportNote";

const PAGE_SIZE = 50;

/** Renders PAGE_SIZE items at first, and as many more on each request. */
const PagedItems = <Item,>({
  items,
  renderItem,
}: {
  items: Item[];
  renderItem: (item: Item) => ReactNode;
}): ReactNode => {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <button
          type="button"
          className="button"
          onClick={() => {
            setVisibleCount(visibleCount + PAGE_SIZE);
          }}
        >
          {t("reports.editor.showMore", {
            remainingCount: items.length - visibleCount,
          })}
        </button>
      )}
    </>
  );
};

/** Offers the notes that were removed from the report, and those that have met its filter since. */
const OmittedNotes = ({ noteIds }: { noteIds: string[] }): ReactNode => {
  const { t } = useTranslation();
  const openProject = useProject();
  const { edit } = useAutosave();
  const { filter, createdBy } = useAutosaveState((state) => state.savedReport);
  const [initialNoteIds] = useState(noteIds);
  const omittedNotes = useMemo(() => {
    // A filter such as "Assigned to me" refers to the report's author.
    const actor =
      findMembership(openProject.records.getAll("memberships"), createdBy) ??
      openProject.actor;
    const candidates = [{ noteIds: initialNoteIds }, filter].flatMap(
      (candidateFilter) =>
        filterNotes(candidateFilter, { ...openProject, actor }),
    );
    const includedIds = new Set(noteIds);
    return [...new Set(candidates)].filter(({ id }) => !includedIds.has(id));
  }, [openProject, filter, createdBy, initialNoteIds, noteIds]);

  if (omittedNotes.length === 0) return null;
  return (
    <details className="omitted-notes">
      <summary>
        {t("reports.editor.omittedNotes", { count: omittedNotes.length })}
      </summary>
      <PagedItems
        items={omittedNotes}
        renderItem={(note) => (
          <div key={note.id} className="page-header">
            <p>{formatNoteLabel(note)}</p>
            <button
              type="button"
              className="button text"
              disabled={noteIds.length >= MAX_REPORT_NOTES}
              onClick={() => {
                edit(() => ({ noteIds: [...noteIds, note.id] }));
              }}
            >
              {t("reports.editor.addNote")}
            </button>
          </div>
        )}
      />
    </details>
  );
};

export const ReportNotes = (): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const noteIds = useAutosaveState(({ content }) => content.noteIds);
  const rows = groupNotesByStage(noteIds, records).flatMap(
    ({ stageId, notes }) =>
      notes.map((note, index) => ({
        stageId,
        note,
        previousNoteId: notes[index - 1]?.id,
        nextNoteId: notes[index + 1]?.id,
      })),
  );

  return (
    <section className="card">
      <div>
        <h2>{t("notes.list.count", { count: rows.length })}</h2>
        <p className="muted">{t("reports.editor.notesHint")}</p>
      </div>
      <OmittedNotes noteIds={noteIds} />
      <PagedItems
        items={rows}
        renderItem={({ stageId, ...row }) => (
          <Fragment key={row.note.id}>
            {!row.previousNoteId && (
              <h3 className="report-stage">
                {formatStagePath(records, stageId, t)}
              </h3>
            )}
            <ReportNote {...row} />
          </Fragment>
        )}
      />
    </section>
  );
};
