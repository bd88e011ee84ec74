import type {
  LocalNotification,
  ScheduledNotification,
  NotificationPermission,
  Notifications,
} from "@app/device/notifications";

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  /** What the user answers to the system's prompt. */
  promptAnswer: NotificationPermission;
  pushToken: string | null;
  isExactTimingAllowed: boolean;
  shown: LocalNotification[];
  scheduled: ScheduledNotification[];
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
    isExactTimingAllowed: true,
    shown: [],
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
    hasExactTiming: () => Promise.resolve(fake.isExactTimingAllowed),
    requestExactTiming: () => {
      fake.isExactTimingAllowed = true;
      return Promise.resolve(true);
    },
    showNow: (notification) => {
      fake.shown.push(notification);
      return Promise.resolve();
    },
    listScheduledIds: () => Promise.resolve(fake.scheduled.map(({ id }) => id)),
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
