import { describeError } from "@chalkline/common/translations/describeError";
import { EmptyState } from "@web/components/EmptyState";
import { TriangleAlert } from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useRouteError } from "react-router-dom";

export const FailurePage = (): ReactNode => {
  const { t } = useTranslation();
  return (
    <EmptyState icon={TriangleAlert} title={describeError(useRouteError(), t)}>
      <button
        type="button"
        className="button primary"
        onClick={() => {
          location.reload();
        }}
      >
        {t("common.retry")}
      </button>
    </EmptyState>
  );
};
