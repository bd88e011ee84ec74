import { and, lte } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import { isAnyId } from "../database/readRecords";
import { devices } from "../database/schema/devices";
import { enqueueJob, startJobWorker } from "../queue/jobQueue";
import type { PushTicket } from "./pushSender";

const RECEIPT_DELAY_SECONDS = 15 * 60;

const RECEIPTS_JOB = {
  name: "read-push-receipts",
  schema: z.object({
    sentAt: z.string(),
    tickets: z.array(
      z.object({ sessionId: z.string(), receiptId: z.string() }),
    ),
  }),
};

const handleFailures = async (
  { database, logger }: ServerContext,
  failures: { sessionId: string; errorCode: string }[],
  sentAt: Date,
): Promise<void> => {
  const unregisteredSessionIds: string[] = [];
  for (const { sessionId, errorCode } of failures) {
    if (errorCode === "DeviceNotRegistered")
      unregisteredSessionIds.push(sessionId);
    else logger.warn({ errorCode }, "Push was not delivered");
  }
  if (unregisteredSessionIds.length === 0) return;
  // A token that was registered after `sentAt` is not the one that failed.
  await database
    .update(devices)
    .set({ pushToken: null })
    .where(
      and(
        isAnyId(devices.sessionId, unregisteredSessionIds),
        lte(devices.registeredAt, sentAt),
      ),
    );
};

/** Acts on the refused messages of a request, and has the others' receipts read later. */
export const handleTickets = async (
  context: ServerContext,
  tickets: (PushTicket & { sessionId: string })[],
  sentAt: Date,
): Promise<void> => {
  await handleFailures(
    context,
    tickets.filter((ticket) => "errorCode" in ticket),
    sentAt,
  );
  const acceptedTickets = tickets.filter((ticket) => "receiptId" in ticket);
  if (acceptedTickets.length === 0) return;
  await enqueueJob(
    context,
    context.database,
    RECEIPTS_JOB,
    { sentAt: sentAt.toISOString(), tickets: acceptedTickets },
    { startAfter: RECEIPT_DELAY_SECONDS },
  );
};

export const startReceiptWorker = (context: ServerContext): Promise<void> =>
  startJobWorker(context, RECEIPTS_JOB, async ({ sentAt, tickets }) => {
    const errorCodes = await context.pushSender.getDeliveryErrors(
      tickets.map(({ receiptId }) => receiptId),
    );
    const failures = tickets.flatMap(({ sessionId, receiptId }) => {
      const errorCode = errorCodes.get(receiptId);
      return errorCode ? [{ sessionId, errorCode }] : [];
    });
    await handleFailures(context, failures, new Date(sentAt));
  });
