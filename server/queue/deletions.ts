import { differenceInDays } from "date-fns/differenceInDays";
import { eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import {
  deletionRequests,
  type DeletionDetails,
} from "../database/schema/deletion";
import { anonymizePdfs, eraseUser } from "../deletion/eraseUser";
import { renderDeletionEmail } from "../emails/DeletionEmail";
import { MailRejectedError } from "../emails/mailer";
import { enqueueJob, startJobWorker } from "./jobQueue";

// After this long without a mail server, the address is erased unconfirmed.
const MAX_CONFIRMATION_DAYS = 7;

const PDF_RECHECK_DELAY_SECONDS = 20 * 60;

/** Covers a PDF that was being rendered, and so was not stored yet, during the deletion. */
const PDF_RECHECK_JOB = {
  name: "recheck-deleted-user-pdfs",
  schema: z.object({ userId: z.string() }),
};

export const DELETION_JOB = {
  name: "delete-user",
  schema: z.object({ requestId: z.string() }),
  // pg-boss has no unlimited retry; hourly attempts reach this limit after a century.
  queueOptions: { retryLimit: 1_000_000 },
};

/** Apart from DELETION_JOB, whose repetition would erase what was sent to the address since. */
const CONFIRMATION_JOB = { ...DELETION_JOB, name: "confirm-deletion" };

interface PendingRequest {
  userId: string;
  requestedAt: Date;
  details: DeletionDetails;
}

const findPendingRequest = async (
  database: Database,
  requestId: string,
): Promise<PendingRequest | null> => {
  const [request] = await database
    .select()
    .from(deletionRequests)
    .where(eq(deletionRequests.id, requestId));
  return request?.details ? { ...request, details: request.details } : null;
};

const sendConfirmation = async (
  { mailer, logger, getNow }: ServerContext,
  { details, requestedAt }: PendingRequest,
): Promise<void> => {
  try {
    await mailer.send({
      ...(await renderDeletionEmail(details)),
      to: details.email,
    });
  } catch (error) {
    const isFinal =
      error instanceof MailRejectedError ||
      differenceInDays(getNow(), requestedAt) >= MAX_CONFIRMATION_DAYS;
    if (!isFinal) throw error;
    logger.warn({ error }, "Deletion confirmation was not sent");
  }
};

const processRequest = async (
  context: ServerContext,
  requestId: string,
): Promise<void> => {
  const { database } = context;
  const request = await findPendingRequest(database, requestId);
  if (!request) return;

  const { userId, details } = request;
  await eraseUser(context, userId, details.email);
  await enqueueJob(
    context,
    database,
    PDF_RECHECK_JOB,
    { userId },
    { startAfter: PDF_RECHECK_DELAY_SECONDS },
  );
  await enqueueJob(context, database, CONFIRMATION_JOB, { requestId });
};

const confirmRequest = async (
  context: ServerContext,
  requestId: string,
): Promise<void> => {
  const { database } = context;
  const request = await findPendingRequest(database, requestId);
  if (!request) return;

  await sendConfirmation(context, request);
  await database
    .update(deletionRequests)
    .set({ state: "done", details: null })
    .where(eq(deletionRequests.id, requestId));
};

export const startDeletionWorkers = async (
  context: ServerContext,
): Promise<void> => {
  await startJobWorker(context, PDF_RECHECK_JOB, ({ userId }) =>
    anonymizePdfs(context, userId),
  );
  await startJobWorker(context, CONFIRMATION_JOB, ({ requestId }) =>
    confirmRequest(context, requestId),
  );
  await startJobWorker(context, DELETION_JOB, ({ requestId }) =>
    processRequest(context, requestId),
  );
};
