import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from "@app/device/notifications";

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission;
  pushToken: string | null;
  scheduled: LocalNotification[];
  emitTap: (data: unknown) => void;
}

export const createFakeNotifications = (
  pushToken: string | null,
): FakeNotifications => {
  const tapListeners = new Set<(data: unknown) => void>();
  const fake: FakeNotifications = {
    permission: "undetermined",
    promptAnswer: "granted",
    pushToken,
    scheduled: [],
    emitTap: (data) => {
      for (const listener of tapListeners) listener(data);
    },
    getPermission: () => Promise.resolve(fake.permission),
    requestPermission: () => {
      if (fake.permission === "undetermined")
        fake.permission = fake.promptAnswer;
      return Promise.resolve(fake.permission);
    },
    getPushToken: () => Promise.resolve(fake.pushToken),
    setScheduled: (notifications) => {
      fake.scheduled = notifications;
      return Promise.resolve();
    },
    onTap: (listener) => {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
  };
  return fake;
};
