import { X } from "lucide-react";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";

const showModal = (dialog: HTMLDialogElement): (() => void) => {
  dialog.showModal();
  return () => {
    dialog.close();
  };
};

/** A modal dialog, open while it is mounted. Put its buttons in `.dialog-actions`. */
export const Dialog = ({
  title,
  onClose,
  children,
}: PropsWithChildren<{ title: string; onClose: () => void }>): ReactNode => {
  const { t } = useTranslation();
  return (
    <dialog
      ref={showModal}
      className="dialog"
      aria-label={title}
      onKeyDown={(event) => {
        if (event.key !== "Escape") return;
        // The owner decides whether to close; it may first ask about unsaved input.
        event.preventDefault();
        event.stopPropagation();
        onClose();
      }}
    >
      <div className="column">
        <header className="page-header">
          <h2>{title}</h2>
          <button
            type="button"
            className="button icon"
            aria-label={t("common.close")}
            onClick={onClose}
          >
            <X />
          </button>
        </header>
        {children}
      </div>
    </dialog>
  );
};
