import type { Severity, Status } from "@chalkline/common/schemas/records/notes";
import { SEVERITY_COLORS, STATUS_COLORS } from "@chalkline/common/theme/colors";
import {
  CheckCheck,
  Circle,
  CircleCheck,
  Contrast,
  type LucideIcon,
} from "lucide-react";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const STATUS_ICONS: Record<Status, LucideIcon> = {
  open: Circle,
  in_progress: Contrast,
  resolved: CircleCheck,
  closed: CheckCheck,
};

export const SeverityChip = ({
  severity,
}: {
  severity: Severity;
}): ReactNode => {
  const { t } = useTranslation();
  const { fill, text } = SEVERITY_COLORS[severity];
  return (
    <span className="severity-chip" style={{ background: fill, color: text }}>
      {t(`common.severities.${severity}`)}
    </span>
  );
};

export const StatusLabel = ({ status }: { status: Status }): ReactNode => {
  const { t } = useTranslation();
  const Icon = STATUS_ICONS[status];
  return (
    <span className="status-label">
      <Icon color={STATUS_COLORS[status]} />
      {t(`common.statuses.${status}`)}
    </span>
  );
};
