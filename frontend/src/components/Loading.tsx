import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const Loading = ({ message }: { message?: string }): ReactNode => {
  const { t } = useTranslation();
  return (
    <label className="empty-state muted">
      <progress />
      {message ?? t("common.loading")}
    </label>
  );
};
