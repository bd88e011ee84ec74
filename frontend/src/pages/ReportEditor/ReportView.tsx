import { createReport } from "@chalkline/common/client/reports";
import { formatDateTime } from "@chalkline/common/format/dates";
import { describeFilter } from "@chalkline/common/format/filter";
import { formatUserName } from "@chalkline/common/format/notes";
import { formatReportLabel } from "@chalkline/common/format/reports";
import { getReportStatus } from "@chalkline/common/rules/reports";
import {
  MAX_REPORT_TITLE_LENGTH,
  type Report,
} from "@chalkline/common/schemas/reports";
import { Field } from "@web/components/Field";
import { Notice } from "@web/components/Notice";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { useLanguage } from "@web/services/language";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAutosave, useAutosaveState } from "./AutosaveContext";
import { PdfPreview } from "./PdfPreview";
import { ReportActions } from "./ReportActions";
import { ReportNotes } from "./ReportNotes";
import { RichTextEditor } from "./RichTextEditor";
import { SaveStatus } from "./SaveStatus";
import { UnsavedChangesGuard } from "./UnsavedChangesGuard";

const TitleField = (): ReactNode => {
  const { t } = useTranslation();
  const { edit } = useAutosave();
  const title = useAutosaveState(({ content }) => content.title);
  return (
    <section className="card">
      <Field label={t("reports.editor.reportTitle")}>
        {(props) => (
          <input
            {...props}
            className="report-title"
            maxLength={MAX_REPORT_TITLE_LENGTH}
            placeholder={t("reports.defaultTitle")}
            value={title ?? ""}
            onChange={({ target }) => {
              edit(() => ({ title: target.value }));
            }}
          />
        )}
      </Field>
    </section>
  );
};

const ReportForm = (): ReactNode => (
  <>
    <SaveStatus />
    <TitleField />
    <RichTextEditor field="introduction" />
    <ReportNotes />
    <RichTextEditor field="conclusion" />
    <UnsavedChangesGuard />
  </>
);

const ReadOnlyNotice = ({ report }: { report: Report }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { api } = useSession();
  const { records, timeZone } = useProject();
  const { reload } = useAutosave();
  const { id, projectId, filter, noteIds, issuedAt, issuedBy } = report;
  const sending = useAction(async () => {
    await createReport(api, projectId, {
      id,
      filter,
      noteIds,
      webEditable: true,
    });
    await reload("discard");
  });

  if (issuedAt) {
    return (
      <Notice
        tone="info"
        message={t("reports.editor.issuedNotice", {
          name: formatUserName(records, issuedBy, t),
          date: formatDateTime(issuedAt, timeZone, language),
        })}
      />
    );
  }
  return (
    <Notice
      tone={sending.errorMessage ? "error" : "info"}
      message={sending.errorMessage ?? t("reports.editor.sharedNotice")}
    >
      <button
        type="button"
        className="button"
        disabled={sending.isRunning}
        onClick={sending.run}
      >
        {t("reports.preview.sendToWeb")}
      </button>
    </Notice>
  );
};

/** The editor of a report that is in web editing, and the PDF of any other. */
export const ReportView = (): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const { records } = useProject();
  const report = useAutosaveState((state) => state.savedReport);
  const reloadCount = useAutosaveState((state) => state.reloadCount);

  return (
    <div className="report-editor">
      <Page
        title={formatReportLabel(report.reportNumber, t)}
        subtitle={describeFilter(report.filter, records, language)}
        actions={<ReportActions report={report} />}
      >
        {getReportStatus(report) === "draft" ? (
          <ReportForm key={reloadCount} />
        ) : (
          <>
            <ReadOnlyNotice report={report} />
            <PdfPreview key={reloadCount} />
          </>
        )}
      </Page>
    </div>
  );
};
