import {
  hasUnsavedChanges,
  type AutosaveState,
} from "@chalkline/common/client/reportAutosave";
import { describeError } from "@chalkline/common/translations/describeError";
import { Notice } from "@web/components/Notice";
import { useAction } from "@web/hooks/useAction";
import { CloudAlert, CloudCheck, CloudOff, CloudUpload } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useAutosave, useAutosaveState } from "./AutosaveContext";

const STATE_ICONS = {
  saved: CloudCheck,
  saving: CloudUpload,
  retrying: CloudOff,
  refused: CloudAlert,
};

const getSaveState = (state: AutosaveState): keyof typeof STATE_ICONS => {
  if (state.refusal) return "refused";
  if (!hasUnsavedChanges(state)) return "saved";
  return state.isRetrying ? "retrying" : "saving";
};

/** Stays in view while the page scrolls. */
export const SaveStatus = (): ReactNode => {
  const { t } = useTranslation();
  const saveState = useAutosaveState(getSaveState);
  const refusal = useAutosaveState((state) => state.refusal);
  const reloading = useAction(useAutosave().reload);
  const isConflict = refusal?.code === "stale_version";
  const Icon = STATE_ICONS[saveState];

  return (
    <div className="save-status">
      <p role="status" className={`status-label ${saveState}`}>
        <Icon />
        {t(`reports.editor.saveStates.${saveState}`)}
      </p>
      {refusal && (
        <Notice
          tone="error"
          message={
            isConflict
              ? t("reports.editor.conflict")
              : describeError(refusal, t)
          }
        >
          {isConflict && (
            <button
              type="button"
              className="button primary"
              onClick={() => {
                reloading.run("keep");
              }}
            >
              {t("reports.editor.keepMine")}
            </button>
          )}
          <button
            type="button"
            className="button"
            onClick={() => {
              reloading.run("discard");
            }}
          >
            {t("reports.editor.discardMine")}
          </button>
        </Notice>
      )}
      <Notice tone="error" message={reloading.errorMessage} />
    </div>
  );
};
