import { ConfirmDialog } from "@web/components/ConfirmDialog";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useBeforeUnload, useBlocker } from "react-router-dom";

/** While it is mounted, asks before the user leaves the page. */
export const DiscardGuard = (): ReactNode => {
  const { t } = useTranslation();
  const blocker = useBlocker(true);
  useBeforeUnload((event) => {
    event.preventDefault();
  });
  return (
    blocker.state === "blocked" && (
      <ConfirmDialog
        isDestructive
        title={t("common.unsavedChanges.title")}
        message={t("common.unsavedChanges.message")}
        confirmLabel={t("common.discard")}
        onConfirm={() => {
          blocker.proceed();
          return Promise.resolve();
        }}
        onClose={blocker.reset}
      />
    )
  );
};
