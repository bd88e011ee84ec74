import { randomUUID } from "node:crypto";
import type {
  PushMessage,
  PushSender,
} from "@chalkline/server/push/pushSender";

export interface FakePushSender extends PushSender {
  sentPushes: PushMessage[];
}

/** Prints each push instead of sending it. */
export const createFakePushSender = (
  printLine: (line: string) => void,
): FakePushSender => {
  const sentPushes: PushMessage[] = [];

  return {
    sentPushes,
    send: (messages) => {
      sentPushes.push(...messages);
      for (const { to, title, body } of messages)
        printLine(`Push to ${to}: ${title}: ${body}`);
      return Promise.resolve(messages.map(() => ({ receiptId: randomUUID() })));
    },
    getDeliveryErrors: () => Promise.resolve(new Map()),
  };
};
