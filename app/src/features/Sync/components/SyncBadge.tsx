import { IconLabel } from "@app/components/IconLabel";
import { useColors } from "@app/theme/themes";
import type { SyncState } from "@chalkline/common/client/outbox/syncState";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

const APPEARANCES = {
  local: { icon: "cellphone", color: "mutedText" },
  pending: { icon: "cloud-upload-outline", color: "warning" },
  synced: { icon: "cloud-check-outline", color: "success" },
  failed: { icon: "cloud-alert-outline", color: "error" },
} as const;

export const SyncBadge = ({ state }: { state: SyncState }): ReactNode => {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, color } = APPEARANCES[state];
  return (
    <IconLabel
      icon={icon}
      color={colors[color]}
      label={t(`common.syncStates.${state}`)}
    />
  );
};
