import { Mutex } from "async-mutex";
import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import * as ExpoNotifications from "expo-notifications";
import { z } from "zod";
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from "../notifications";

const CHANNEL_ID = "default";
// iOS rounds a trigger's date down to the second, and throws unless it is in the future.
const MIN_TRIGGER_DELAY_MS = 3_000;

const easExtraSchema = z.object({ eas: z.object({ projectId: z.string() }) });

/** Ignores `status`, which Android 13 and later report as denied before the first prompt. */
const toPermission = ({
  granted,
  canAskAgain,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
};

/** Android shows neither the permission prompt nor a notification without a channel. */
const createChannel = async (): Promise<void> => {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Chalkline",
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
};

const scheduleNotification = async (
  { id, title, body, data }: LocalNotification,
  trigger: ExpoNotifications.NotificationTriggerInput,
): Promise<void> => {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data, sound: true },
    trigger,
  });
};

export const createExpoNotifications = (): Notifications => {
  const scheduleLock = new Mutex();
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        // Android shows no banner without it.
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    getPermission: async () =>
      toPermission(await ExpoNotifications.getPermissionsAsync()),
    requestPermission: async () => {
      await createChannel();
      return toPermission(await ExpoNotifications.requestPermissionsAsync());
    },
    hasExactTiming: async () =>
      (await ExpoNotifications.getExactAlarmPermissionsAsync()).granted,
    requestExactTiming: async () =>
      (await ExpoNotifications.requestExactAlarmPermissionsAsync()).granted,
    getPushToken: async () => {
      const projectId = easExtraSchema.safeParse(Constants.expoConfig?.extra)
        .data?.eas.projectId;
      if (!projectId || isRunningInExpoGo()) return null;
      await createChannel();
      return (await ExpoNotifications.getExpoPushTokenAsync({ projectId }))
        .data;
    },
    showNow: (notification) =>
      scheduleLock.runExclusive(async () => {
        await createChannel();
        await scheduleNotification(notification, { channelId: CHANNEL_ID });
      }),
    listScheduledIds: async () =>
      (await ExpoNotifications.getAllScheduledNotificationsAsync()).map(
        ({ identifier }) => identifier,
      ),
    setScheduled: (notifications) =>
      scheduleLock.runExclusive(async () => {
        await createChannel();
        await ExpoNotifications.cancelAllScheduledNotificationsAsync();
        for (const notification of notifications) {
          await scheduleNotification(notification, {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: Math.max(
              notification.at.getTime(),
              Date.now() + MIN_TRIGGER_DELAY_MS,
            ),
            channelId: CHANNEL_ID,
          });
        }
      }),
    onTap: (listener) => {
      const reportTap = (
        response: ExpoNotifications.NotificationResponse | null,
      ): void => {
        if (!response) return;
        ExpoNotifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      };
      reportTap(ExpoNotifications.getLastNotificationResponse());
      const subscription =
        ExpoNotifications.addNotificationResponseReceivedListener(reportTap);
      return () => {
        subscription.remove();
      };
    },
  };
};
