import { X } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const RemovableEntry = ({
  name,
  onRemove,
}: {
  name: string;
  onRemove: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <span className="library-entry">
      {name}
      <button
        type="button"
        className="button icon"
        aria-label={t("library.editor.removeEntry", { name })}
        onClick={onRemove}
      >
        <X />
      </button>
    </span>
  );
};
