export type NotificationPermission = "granted" | "denied" | "undetermined";

export interface LocalNotification {
  /** A notification replaces an earlier one, local or pushed, with the same id. */
  id: string;
  title: string;
  body: string;
  data: Record<string, unknown>;
  at: Date;
}

export interface Notifications {
  getPermission: () => Promise<NotificationPermission>;
  requestPermission: () => Promise<NotificationPermission>;
  /** Returns `null` where push is unavailable, as in Expo Go. */
  getPushToken: () => Promise<string | null>;
  /** Replaces all scheduled notifications. */
  setScheduled: (notifications: LocalNotification[]) => Promise<void>;
  /** Also reports the tap that launched the app. Returns the function that unsubscribes. */
  onTap: (listener: (data: unknown) => void) => () => void;
}
