import type { Status } from "@chalkline/common/schemas/records/notes";
import { STATUS_COLORS } from "@chalkline/common/theme/colors";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconLabel } from "./IconLabel";

export const STATUS_ICONS: Record<Status, string> = {
  open: "circle-outline",
  in_progress: "circle-slice-4",
  resolved: "check-circle-outline",
  closed: "check-circle",
};

export const StatusLabel = ({ status }: { status: Status }): ReactNode => {
  const { t } = useTranslation();
  return (
    <IconLabel
      icon={STATUS_ICONS[status]}
      iconColor={STATUS_COLORS[status]}
      label={t(`common.statuses.${status}`)}
    />
  );
};
