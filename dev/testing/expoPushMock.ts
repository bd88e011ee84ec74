import { randomUUID } from "node:crypto";
import http from "node:http";
import express from "express";
import { startListening } from "../network/proxy";

const MAX_MESSAGES_PER_REQUEST = 100;
const MAX_MESSAGE_BYTES = 4_096;

interface AcceptedMessage {
  to: string;
  tag?: string;
  receiptId: string;
  /** The request's header. */
  authorization: string | undefined;
}

export interface ExpoPushMock {
  /** The value for EXPO_BASE_URL. */
  url: string;
  acceptedMessages: AcceptedMessage[];
  /** Error codes to report, by push token. */
  ticketErrors: Map<string, string>;
  receiptErrors: Map<string, string>;
  /** Tokens of another Expo project, which no request may mix with the rest. */
  foreignTokens: Set<string>;
  /** Each send request takes the first, and fails with it unless it is 200. */
  queuedStatuses: number[];
  close: () => Promise<void>;
}

const buildError = (pushToken: string, error: string): object => ({
  status: "error",
  message: `"${pushToken}" failed with ${error}`,
  details: { error, expoPushToken: pushToken },
});

/** Expo's push service on loopback, as the types of expo-server-sdk describe it. */
export const startExpoPushMock = async (): Promise<ExpoPushMock> => {
  const acceptedMessages: AcceptedMessage[] = [];
  const ticketErrors = new Map<string, string>();
  const receiptErrors = new Map<string, string>();
  const foreignTokens = new Set<string>();
  const queuedStatuses: number[] = [];

  const issueTicket = (
    message: { to: string },
    authorization: string | undefined,
  ): object => {
    const error =
      Buffer.byteLength(JSON.stringify(message)) > MAX_MESSAGE_BYTES
        ? "MessageTooBig"
        : ticketErrors.get(message.to);
    if (error) return buildError(message.to, error);
    const receiptId = randomUUID();
    acceptedMessages.push({ ...message, receiptId, authorization });
    return { status: "ok", id: receiptId };
  };

  const app = express()
    .use(express.json({ limit: "1mb" }))
    .post("/--/api/v2/push/send", (request, response) => {
      const messages = request.body as { to: string }[];
      const status =
        messages.length > MAX_MESSAGES_PER_REQUEST
          ? 400
          : queuedStatuses.shift();
      const isMixed =
        new Set(messages.map(({ to }) => foreignTokens.has(to))).size > 1;
      if (status && status !== 200) response.sendStatus(status);
      else if (isMixed)
        response
          .status(400)
          .json({ errors: [{ code: "PUSH_TOO_MANY_EXPERIENCE_IDS" }] });
      else
        response.json({
          data: messages.map((message) =>
            issueTicket(message, request.headers.authorization),
          ),
        });
    })
    .post("/--/api/v2/push/getReceipts", (request, response) => {
      const { ids } = request.body as { ids: string[] };
      const receipts = acceptedMessages
        .filter(({ receiptId }) => ids.includes(receiptId))
        .map(({ receiptId, to }) => {
          const error = receiptErrors.get(to);
          return [
            receiptId,
            error ? buildError(to, error) : { status: "ok" },
          ] as const;
        });
      response.json({ data: Object.fromEntries(receipts) });
    });

  const server = http.createServer(app);
  return {
    url: `http://127.0.0.1:${await startListening(server)}`,
    acceptedMessages,
    ticketErrors,
    receiptErrors,
    foreignTokens,
    queuedStatuses,
    close: async () => {
      await new Promise((resolve) => server.close(resolve));
    },
  };
};
