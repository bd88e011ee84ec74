import { useSession, useUser } from "@app/context/SessionContext";
import { useNotificationPermission } from "@app/features/Notifications/hooks/useNotificationPermission";
import { useReplica } from "@app/hooks/useReplica";
import { createRetryingTask } from "@chalkline/common/client/retryingTask";
import { useEffect } from "react";
import { AppState } from "react-native";
import { rescheduleAlerts } from "../services/rescheduleAlerts";

const ALERT_COLLECTIONS = [
  "stages",
  "activities",
  "libraryItems",
  "activityGuidance",
] as const;

/** Reschedules whenever an input changes. Foreground covers a new time zone, and tops the alerts up. */
export const useLocalAlerts = (): void => {
  const session = useSession();
  const { alertLeadDays, language } = useUser();
  const { permission } = useNotificationPermission();
  const projectListKey = useReplica(({ projects }) =>
    projects?.map(({ id, name }) => id + name).join(),
  );

  useEffect(() => {
    const task = createRetryingTask(
      () => rescheduleAlerts(session, { alertLeadDays, language }),
      session.device.reportError,
    );
    void task.trigger();

    const unsubscribeFromRecords = session.client.onRecordsStored((records) => {
      if (ALERT_COLLECTIONS.some((name) => records[name]?.length))
        void task.trigger();
    });
    const appStateSubscription = AppState.addEventListener(
      "change",
      (state) => {
        if (state === "active") void task.trigger();
      },
    );
    return () => {
      unsubscribeFromRecords();
      appStateSubscription.remove();
      void task.stop();
    };
  }, [session, alertLeadDays, language, permission, projectListKey]);
};
