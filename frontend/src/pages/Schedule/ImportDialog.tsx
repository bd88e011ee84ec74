import type { ScheduleImport } from "@chalkline/common/client/scheduleImport";
import {
  describeImport,
  type ImportSection,
} from "@chalkline/common/format/schedule";
import { describeError } from "@chalkline/common/translations/describeError";
import { Dialog } from "@web/components/Dialog";
import { Loading } from "@web/components/Loading";
import { Notice } from "@web/components/Notice";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";

const SummarySection = ({
  heading,
  hint,
  lines,
  startsExpanded,
}: ImportSection): ReactNode =>
  lines.length === 0 ? (
    <p className="muted">{heading}</p>
  ) : (
    <details open={startsExpanded}>
      <summary>{heading}</summary>
      {hint && <p className="muted">{hint}</p>}
      <ul>
        {lines.map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </details>
  );

interface ImportDialogProps {
  scheduleImport: ScheduleImport;
  onPickAnother: () => void;
  onClose: () => void;
}

export const ImportDialog = ({
  scheduleImport,
  onPickAnother,
  onClose,
}: ImportDialogProps): ReactNode => {
  const { t } = useTranslation();
  const { summary, isUploading, error, refusalCode } = useStore(
    scheduleImport.store,
  );
  const isImporting = isUploading && summary !== null;

  return (
    <Dialog
      title={t("schedule.import.title")}
      onClose={() => {
        // Closing would not cancel the import, and would hide its failure.
        if (!isImporting) onClose();
      }}
    >
      <p className="muted">{scheduleImport.fileName}</p>
      {isUploading && !summary && (
        <Loading message={t("schedule.import.checking")} />
      )}
      <Notice tone="error" message={error ? describeError(error, t) : null} />
      {refusalCode === "not_a_schedule" && (
        <p>{t("schedule.import.formatHint")}</p>
      )}
      {summary && (
        <>
          <div className="import-summary">
            {describeImport(summary, t).map((section) => (
              <SummarySection key={section.outcome} {...section} />
            ))}
          </div>
          <p className="muted">{t("schedule.import.unconfirmed")}</p>
        </>
      )}
      <div className="dialog-actions">
        <button
          type="button"
          className="button"
          disabled={isUploading}
          onClick={onPickAnother}
        >
          {t("schedule.import.chooseAnother")}
        </button>
        {!refusalCode && (
          <button
            type="button"
            className="button primary"
            disabled={isUploading}
            onClick={scheduleImport.runStep}
          >
            {t(error ? "common.retry" : "schedule.import.confirm")}
          </button>
        )}
      </div>
    </Dialog>
  );
};
