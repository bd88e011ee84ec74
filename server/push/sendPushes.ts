import assert from "node:assert";
import type { ServerContext } from "../context";
import type { PushDevice } from "./devices";
import {
  MAX_MESSAGE_BYTES,
  MAX_MESSAGES_PER_REQUEST,
  type PushContent,
  type PushMessage,
} from "./pushSender";
import { handleTickets } from "./receipts";

// MAX_MESSAGE_BYTES also covers the fields that the push service adds.
const MAX_CONTENT_BYTES = MAX_MESSAGE_BYTES / 2;
const TRUNCATION_RATIO = 0.9;

export interface DevicePush extends PushContent {
  device: Pick<PushDevice, "sessionId" | "pushToken">;
}

/** Truncates `body` until the message fits MAX_CONTENT_BYTES. */
const buildMessage = ({ device, ...content }: DevicePush): PushMessage => {
  const message = { ...content, to: device.pushToken };
  let codePoints = Array.from(content.body);
  while (
    codePoints.length > 0 &&
    Buffer.byteLength(JSON.stringify(message)) > MAX_CONTENT_BYTES
  ) {
    codePoints = codePoints.slice(
      0,
      Math.floor(codePoints.length * TRUNCATION_RATIO),
    );
    message.body = `${codePoints.join("")}…`;
  }
  return message;
};

/** Throws when the push service fails, so call it from a job, outside any transaction. */
export const sendPushes = async (
  context: ServerContext,
  pushes: DevicePush[],
): Promise<void> => {
  for (
    let offset = 0;
    offset < pushes.length;
    offset += MAX_MESSAGES_PER_REQUEST
  ) {
    const chunk = pushes.slice(offset, offset + MAX_MESSAGES_PER_REQUEST);
    const sentAt = context.getNow();
    const tickets = await context.pushSender.send(chunk.map(buildMessage));
    const deviceTickets = chunk.map(({ device }, index) => {
      const ticket = tickets[index];
      assert(ticket, `pushSender returned no ticket at index ${index}`);
      return { ...ticket, sessionId: device.sessionId };
    });
    await handleTickets(context, deviceTickets, sentAt);
  }
};
