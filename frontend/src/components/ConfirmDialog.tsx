import { useAction } from "@web/hooks/useAction";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "./Dialog";
import { Notice } from "./Notice";

interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  /** Its failure is shown in the dialog. On success, the owner closes the dialog. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode => {
  const { t } = useTranslation();
  const confirmation = useAction(onConfirm);
  return (
    <Dialog title={title} onClose={onClose}>
      <p>{message}</p>
      <Notice tone="error" message={confirmation.errorMessage} />
      <div className="dialog-actions">
        <button type="button" className="button" onClick={onClose}>
          {t("common.cancel")}
        </button>
        <button
          type="button"
          className={`button ${isDestructive ? "danger" : "primary"}`}
          disabled={confirmation.isRunning}
          onClick={confirmation.run}
        >
          {confirmLabel}
        </button>
      </div>
    </Dialog>
  );
};
