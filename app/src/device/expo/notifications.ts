import Constants from "expo-constants";
import * as ExpoNotifications from "expo-notifications";
import { z } from "zod";
import type { NotificationPermission, Notifications } from "../notifications";

const CHANNEL_ID = "default";

const easExtraSchema = z.object({ eas: z.object({ projectId: z.string() }) });

const toPermission = ({
  granted,
  status,
}: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) return "granted";
  return status === ExpoNotifications.PermissionStatus.UNDETERMINED
    ? "undetermined"
    : "denied";
};

/** Android shows neither the permission prompt nor a notification without a channel. */
const createChannel = async (): Promise<void> => {
  await ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Chalkline",
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
};

export const createExpoNotifications = (): Notifications => {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: false,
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
    getPushToken: async () => {
      const projectId = easExtraSchema.safeParse(Constants.expoConfig?.extra)
        .data?.eas.projectId;
      if (!projectId || Constants.expoGoConfig) return null;
      await createChannel();
      return (await ExpoNotifications.getExpoPushTokenAsync({ projectId }))
        .data;
    },
    setScheduled: async (notifications) => {
      await createChannel();
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      for (const { id, at, ...content } of notifications) {
        await ExpoNotifications.scheduleNotificationAsync({
          identifier: id,
          content,
          trigger: {
            type: ExpoNotifications.SchedulableTriggerInputTypes.DATE,
            date: at,
            channelId: CHANNEL_ID,
          },
        });
      }
    },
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
