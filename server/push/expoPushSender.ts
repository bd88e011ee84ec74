import { Expo, type ExpoPushErrorReceipt } from "expo-server-sdk";
import type { PushSender } from "./pushSender";

// The receipt's `message` quotes the push token, so only the code is passed on.
const getErrorCode = ({ details }: ExpoPushErrorReceipt): string =>
  details?.error ?? "Unknown";

export const createExpoPushSender = (
  accessToken: string | undefined,
): PushSender => {
  const expo = new Expo({ accessToken });

  return {
    send: async (messages) => {
      const tickets = await expo.sendPushNotificationsAsync(
        messages.map((message) => ({
          ...message,
          priority: "high",
          sound: "default",
          channelId: "default",
        })),
      );
      return tickets.map((ticket) =>
        ticket.status === "ok"
          ? { receiptId: ticket.id }
          : { errorCode: getErrorCode(ticket) },
      );
    },
    getDeliveryErrors: async (receiptIds) => {
      const receipts = await expo.getPushNotificationReceiptsAsync(receiptIds);
      const errorCodes = new Map<string, string>();
      for (const [receiptId, receipt] of Object.entries(receipts)) {
        if (receipt.status === "error")
          errorCodes.set(receiptId, getErrorCode(receipt));
      }
      return errorCodes;
    },
  };
};
