import { CircleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState";

export const LoadFailure = ({
  title,
  message,
  onRetry,
}: {
  title: string;
  message: string;
  onRetry: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <EmptyState icon={CircleAlert} title={title} message={message}>
      <button type="button" className="button" onClick={onRetry}>
        {t("common.retry")}
      </button>
    </EmptyState>
  );
};
