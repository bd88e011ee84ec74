import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { SkeletonList } from "@app/components/SkeletonList";
import { useSession } from "@app/context/SessionContext";
import { useIsOnline } from "@app/hooks/useReplica";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

/** Refreshes first, since a push can arrive before the activities that it names. */
export const MissingActivity = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client } = useSession();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(true);
  useEffect(() => {
    void client.refresh().then(() => {
      setIsRefreshing(false);
    });
  }, [client]);

  if (isRefreshing) return <SkeletonList />;
  return (
    <EmptyState
      icon="calendar-remove-outline"
      title={t("schedule.activity.missing")}
      message={t(
        isOnline ? "schedule.activity.missingHint" : "errors.unreachable",
      )}
    >
      <Button
        label={t("schedule.activity.openSchedule")}
        onPress={() => {
          navigation.navigate("Tabs", { screen: "Schedule" }, { pop: true });
        }}
      />
    </EmptyState>
  );
};
