import type { NotificationTarget } from "@chalkline/common/schemas/push";

export const MAX_MESSAGES_PER_REQUEST = 100;
export const MAX_MESSAGE_BYTES = 4_096;

export interface PushContent {
  title: string;
  body: string;
  data: NotificationTarget;
  /**
   * Replaces a notification with the same id on iOS; at most 64 bytes. An
   * offline Android phone is kept only four distinct ones.
   */
  collapseId?: string;
  /** Replaces a notification with the same tag on Android. */
  tag?: string;
  /** Seconds for which delivery is retried; four weeks by default. */
  ttl?: number;
}

export interface PushMessage extends PushContent {
  /** A push token. */
  to: string;
}

/** `errorCode` is the push service's, such as `DeviceNotRegistered`. */
export type PushTicket = { receiptId: string } | { errorCode: string };

export interface PushSender {
  /** Sends at most MAX_MESSAGES_PER_REQUEST. Each ticket has its message's index. */
  send: (messages: PushMessage[]) => Promise<PushTicket[]>;
  /** Returns the `errorCode` of each failed delivery, by receipt id. */
  getDeliveryErrors: (receiptIds: string[]) => Promise<Map<string, string>>;
}
