import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { SelectRow } from "@app/components/SelectRow";
import { useDevice } from "@app/context/RuntimeContext";
import { useUser } from "@app/context/SessionContext";
import { useNotificationPermission } from "@app/features/Notifications/hooks/useNotificationPermission";
import { useProfileUpdate } from "@app/features/Profile/hooks/useProfileUpdate";
import { useAction } from "@app/hooks/useAction";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { MAX_ALERT_LEAD_DAYS } from "@chalkline/common/schemas/limits";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";

const ExactTimingNotice = (): ReactNode => {
  const { t } = useTranslation();
  const { notifications, reportError } = useDevice();
  const [isExact, setIsExact] = useState(true);
  const request = useAction(
    () => notifications.requestExactTiming().then(setIsExact),
    "toast",
  );
  useEffect(() => {
    notifications.hasExactTiming().then(setIsExact, reportError);
  }, [notifications, reportError]);

  return (
    <Notice tone="info" message={isExact ? null : t("schedule.alerts.inexact")}>
      <Button
        mode="text"
        label={t("schedule.alerts.allowExact")}
        onPress={request.run}
      />
    </Notice>
  );
};

const PermissionNotice = (): ReactNode => {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const request = useAction(requestPermission, "toast");
  if (!permission) return null;
  if (permission === "granted") return <ExactTimingNotice />;
  return (
    <Notice tone="warning" message={t("schedule.alerts.denied")}>
      <Button
        mode="text"
        label={t(
          permission === "denied"
            ? "common.openSettings"
            : "schedule.alerts.allow",
        )}
        onPress={request.run}
      />
    </Notice>
  );
};

/** Profile's notification preferences. */
export const AlertSettings = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const user = useUser();
  const profileUpdate = useAction(useProfileUpdate(), "toast");
  const options = Array.from(
    { length: MAX_ALERT_LEAD_DAYS + 1 },
    (_, count) => ({
      value: count,
      label: t("schedule.alerts.lead", { count }),
    }),
  );

  return (
    <Section title={t("schedule.alerts.settings")}>
      <PermissionNotice />
      <Card isPadded={false}>
        <SelectRow
          icon="bell-outline"
          title={t("schedule.alerts.leadDays")}
          value={user.alertLeadDays}
          options={options}
          onChange={(alertLeadDays) => {
            profileUpdate.run({ alertLeadDays });
          }}
        />
      </Card>
      <Text variant="bodySmall" style={shared.mutedText}>
        {t("schedule.alerts.leadHint")}
      </Text>
    </Section>
  );
};
