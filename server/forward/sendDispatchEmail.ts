import type {
  Dispatch,
  FailureReason,
} from "@chalkline/common/schemas/records/dispatches";
import { eq } from "drizzle-orm";
import type { ServerContext } from "../context";
import { findRecord, listRecords } from "../database/readRecords";
import { users } from "../database/schema/accounts";
import type { ForwardPdf, ForwardRow } from "../database/schema/forwards";
import { renderForwardEmail } from "../emails/ForwardEmail";
import { MailRejectedError, type Email } from "../emails/mailer";
import { readStoredPdf } from "../pdf/storedPdfs";
import { findForward, writeForward, type ForwardWriter } from "./forwardRows";
import {
  isQueued,
  isRecipientRemoved,
  markFailed,
  markSent,
} from "./transitions";

const STORAGE_EXCEEDED_CODE = 552;

const getFailureReason = ({
  responseCode,
  command,
}: MailRejectedError): FailureReason => {
  if (responseCode === STORAGE_EXCEEDED_CODE) return "mailbox_full";
  return command === "RCPT TO" ? "address_rejected" : "mail_rejected";
};

const buildEmail = async (
  context: ServerContext,
  { senderId, message }: ForwardRow,
  pdf: ForwardPdf,
  dispatch: Dispatch,
): Promise<Email> => {
  const [{ bytes, document }, [sender]] = await Promise.all([
    readStoredPdf(context, pdf.url),
    context.database.select().from(users).where(eq(users.id, senderId)),
  ]);
  return {
    ...(await renderForwardEmail({
      document,
      subject: pdf.emailSubject,
      senderName: sender?.displayName ?? sender?.email,
      message,
    })),
    to: dispatch.recipient,
    replyTo: sender?.email,
    // The same on every attempt, so that mail clients drop a duplicate.
    messageId: `<${dispatch.id}@${new URL(context.publicUrl).hostname}>`,
    attachments: [
      {
        filename: pdf.fileName,
        content: bytes,
        contentType: "application/pdf",
      },
    ],
  };
};

/** Handles DISPATCH_EMAIL_JOB. Throws after a temporary failure, so that the job is retried. */
export const sendDispatchEmail = async (
  context: ServerContext,
  dispatchId: string,
  isLastAttempt: boolean,
): Promise<void> => {
  const { database, mailer } = context;
  const dispatch = await findRecord(database, "dispatches", dispatchId);
  if (!dispatch || !isQueued(dispatch)) return;
  const forward = await findForward(database, dispatch.forwardId);
  const pdf = forward?.pdf;
  if (!pdf) return;

  const writeDispatch = (
    update: (writer: ForwardWriter, current: Dispatch[]) => Promise<unknown>,
  ): Promise<unknown> =>
    writeForward(database, forward, (writer) =>
      update(
        writer,
        writer.dispatches
          .filter(isQueued)
          .filter(({ id }) => id === dispatchId),
      ),
    );
  const failDispatch = (reason: FailureReason): Promise<unknown> =>
    writeDispatch((writer, current) =>
      markFailed(context, writer, current, reason),
    );

  if (
    isRecipientRemoved(
      dispatch,
      await listRecords(database, "memberships", dispatch.projectId),
    )
  ) {
    await failDispatch("recipient_removed");
    return;
  }
  try {
    await mailer.send(await buildEmail(context, forward, pdf, dispatch));
  } catch (error) {
    if (error instanceof MailRejectedError) {
      await failDispatch(getFailureReason(error));
      return;
    }
    if (isLastAttempt) await failDispatch("mail_unavailable");
    else if (!dispatch.isDelayed)
      await writeDispatch((writer, current) =>
        writer.updateDispatches(current, { isDelayed: true }),
      );
    throw error;
  }
  await writeDispatch((writer, current) => markSent(writer, current, pdf));
};
