/** `undetermined` while the system's prompt can still be shown. */
export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  /** A notification replaces an earlier one, local or pushed, with the same id. */
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
}

export interface ScheduledNotification extends LocalNotification {
  at: Date;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** False while Android may delay a scheduled notification: the default since Android 14. */
  hasExactTiming: () => Promise<boolean>;
  /** Opens Android's "Alarms & reminders" setting, and resolves with its new state. */
  requestExactTiming: () => Promise<boolean>;
  /** Returns `null` where push is unavailable, as in Expo Go. */
  getPushToken: () => Promise<string | null>;
  showNow: (notification: LocalNotification) => Promise<void>;
  /** Returns those that the system has yet to show, including overdue ones. */
  listScheduledIds: () => Promise<string[]>;
  /** Replaces all scheduled notifications. Calls take effect in order. */
  setScheduled: (notifications: ScheduledNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onTap: (listener: (data: unknown) => void) => () => void;
}
