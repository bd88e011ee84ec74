import { createReport } from "@chalkline/common/client/reports";
import { canInspect } from "@chalkline/common/rules/permissions";
import { getInitialNoteIds } from "@chalkline/common/rules/reports";
import { MAX_REPORT_NOTES } from "@chalkline/common/schemas/limits";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";
import { useUrlFilter } from "@web/filters/useUrlFilter";
import { useAction } from "@web/hooks/useAction";
import { FilePlus } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router-dom";
import { v4 as createUuid } from "uuid";

/** Creates a report on `notes`, which are those of the URL's filter, and opens its editor. */
export const NewReportButton = ({ notes }: { notes: Note[] }): ReactNode => {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { api } = useSession();
  const { project, actor, basePath } = useProject();
  const { filter } = useUrlFilter();
  const noteIds = getInitialNoteIds(notes);
  const isTooLarge = noteIds.length > MAX_REPORT_NOTES;

  const creation = useAction(async () => {
    const report = await createReport(api, project.id, {
      id: createUuid(),
      filter,
      noteIds,
      webEditable: true,
    });
    await navigate(`${basePath}/reports/${report.id}`);
  });

  if (!canInspect(actor)) return null;
  return (
    <div className="row">
      {isTooLarge && (
        <p className="muted">
          {t("reports.tooManyNotes", {
            limit: MAX_REPORT_NOTES,
            noteCount: noteIds.length,
          })}
        </p>
      )}
      <Notice tone="error" message={creation.errorMessage} />
      <button
        type="button"
        className="button primary"
        disabled={noteIds.length === 0 || isTooLarge || creation.isRunning}
        onClick={creation.run}
      >
        <FilePlus />
        {t("reports.fromFilter")}
      </button>
    </div>
  );
};
