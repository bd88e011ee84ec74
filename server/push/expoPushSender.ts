import { Expo, type ExpoPushErrorReceipt } from "expo-server-sdk";
import { z } from "zod";
import type { PushSender } from "./pushSender";

/** Expo refuses a whole request whose tokens belong to more than one Expo project. */
const mixedProjectsErrorSchema = z.object({
  code: z.literal("PUSH_TOO_MANY_EXPERIENCE_IDS"),
});

// The receipt's `message` quotes the push token, so only the code is passed on.
const getErrorCode = ({ details }: ExpoPushErrorReceipt): string =>
  details?.error ?? "Unknown";

export const createExpoPushSender = (
  accessToken: string | undefined,
): PushSender => {
  const expo = new Expo({ accessToken });

  const sendRequest: PushSender["send"] = async (messages) => {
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
  };

  return {
    send: async (messages) => {
      try {
        return await sendRequest(messages);
      } catch (error) {
        if (!mixedProjectsErrorSchema.safeParse(error).success) throw error;
        const tickets = await Promise.all(
          messages.map((message) => sendRequest([message])),
        );
        return tickets.flat();
      }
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
