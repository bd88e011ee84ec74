import { hasUnsavedChanges } from "@chalkline/common/client/reportAutosave";
import { ConfirmDialog } from "@web/components/ConfirmDialog";
import { useEffect, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBeforeUnload, useBlocker } from "react-router-dom";
import { useAutosave, useAutosaveState } from "./AutosaveContext";

/** Holds a navigation until the edits are saved, and asks when they cannot be. */
export const UnsavedChangesGuard = (): ReactNode => {
  const { t } = useTranslation();
  const { stop } = useAutosave();
  const isUnsaved = useAutosaveState(hasUnsavedChanges);
  const hasSaveFailed = useAutosaveState(
    ({ refusal, isRetrying }) => refusal !== null || isRetrying,
  );
  const blocker = useBlocker(isUnsaved);

  useBeforeUnload((event) => {
    if (isUnsaved) event.preventDefault();
  });
  useEffect(() => {
    if (!isUnsaved) blocker.proceed?.();
  }, [blocker, isUnsaved]);

  if (blocker.state !== "blocked" || !hasSaveFailed) return null;
  return (
    <ConfirmDialog
      title={t("common.unsavedChanges.title")}
      message={t("common.unsavedChanges.message")}
      confirmLabel={t("common.discard")}
      isDestructive
      onClose={blocker.reset}
      onConfirm={async () => {
        await stop();
        blocker.proceed();
      }}
    />
  );
};
