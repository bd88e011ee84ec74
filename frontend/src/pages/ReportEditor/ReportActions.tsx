import {
  deleteReport,
  issueReport,
  requestReportPdf,
} from "@chalkline/common/client/reports";
import { canManageProject } from "@chalkline/common/rules/permissions";
import {
  canDeleteReport,
  getReportStatus,
  listReportPhotos,
} from "@chalkline/common/rules/reports";
import type { Report } from "@chalkline/common/schemas/reports";
import { ConfirmDialog } from "@web/components/ConfirmDialog";
import { Dialog } from "@web/components/Dialog";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useSession } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { Download, Eye, Lock, Trash2 } from "lucide-react";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useNavigate } from "react-router-dom";
import { useAutosave } from "./AutosaveContext";
import { IconButton } from "./IconButton";
import { PdfPreview } from "./PdfPreview";

interface ReportDialogProps {
  report: Report;
  onClose: () => void;
}

const PreviewDialog = ({ onClose }: ReportDialogProps): ReactNode => {
  const { t } = useTranslation();
  return (
    <Dialog title={t("reports.editor.pdfPreview")} onClose={onClose}>
      <PdfPreview />
    </Dialog>
  );
};

const IssueDialog = ({ report, onClose }: ReportDialogProps): ReactNode => {
  const { t } = useTranslation();
  const { api } = useSession();
  const { records } = useProject();
  const { flush, reload } = useAutosave();
  const count = listReportPhotos(report, records).filter(
    ({ remoteUrl }) => !remoteUrl,
  ).length;
  const photoWarning =
    count > 0
      ? ` ${t("reports.preview.missingPhotosTitle", { count })}. ${t("reports.preview.notUploadedMessage")}`
      : "";
  return (
    <ConfirmDialog
      title={t("reports.editor.issueTitle")}
      message={t("reports.editor.issueMessage") + photoWarning}
      confirmLabel={t("reports.editor.issue")}
      onClose={onClose}
      onConfirm={async () => {
        // After a conflict too, so that the manager reviews the newer version.
        await issueReport(api, await flush()).finally(() => reload("discard"));
        onClose();
      }}
    />
  );
};

const DeleteDialog = ({ report, onClose }: ReportDialogProps): ReactNode => {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { api } = useSession();
  const { basePath } = useProject();
  return (
    <ConfirmDialog
      title={t("reports.editor.deleteTitle")}
      message={t("reports.editor.deleteMessage")}
      confirmLabel={t("common.delete")}
      isDestructive
      onClose={onClose}
      onConfirm={async () => {
        await deleteReport(api, report.id);
        await navigate(`${basePath}/reports`, { replace: true });
      }}
    />
  );
};

const DIALOGS = {
  preview: PreviewDialog,
  issue: IssueDialog,
  delete: DeleteDialog,
};

export const ReportActions = ({ report }: { report: Report }): ReactNode => {
  const { t } = useTranslation();
  const { api } = useSession();
  const { actor } = useProject();
  const { flush } = useAutosave();
  const [dialogName, setDialogName] = useState<keyof typeof DIALOGS | null>(
    null,
  );
  const OpenDialog = dialogName && DIALOGS[dialogName];
  const status = getReportStatus(report);

  const download = useAction(async () => {
    const { pdfUrl } = await requestReportPdf(api, (await flush()).id);
    // An empty `download` takes the file's name from the response.
    Object.assign(document.createElement("a"), {
      href: pdfUrl,
      download: "",
    }).click();
  });

  return (
    <>
      <Notice tone="error" message={download.errorMessage} />
      {status !== "issued" && canDeleteReport(actor, report) && (
        <IconButton
          icon={Trash2}
          label={t("reports.editor.deleteReport")}
          onClick={() => {
            setDialogName("delete");
          }}
        />
      )}
      {status === "draft" && (
        <button
          type="button"
          className="button"
          onClick={() => {
            setDialogName("preview");
          }}
        >
          <Eye />
          {t("reports.editor.previewPdf")}
        </button>
      )}
      <button
        type="button"
        className="button"
        disabled={download.isRunning}
        onClick={download.run}
      >
        <Download />
        {t(
          download.isRunning
            ? "reports.progress.print"
            : "reports.editor.downloadPdf",
        )}
      </button>
      {status !== "issued" && canManageProject(actor) && (
        <button
          type="button"
          className="button primary"
          onClick={() => {
            setDialogName("issue");
          }}
        >
          <Lock />
          {t("reports.editor.issue")}
        </button>
      )}
      {OpenDialog && (
        <OpenDialog
          report={report}
          onClose={() => {
            setDialogName(null);
          }}
        />
      )}
    </>
  );
};
