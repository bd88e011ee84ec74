import { findMembership, isAssignable } from "@chalkline/common/rules/members";
import { getMediaId } from "@chalkline/common/schemas/media";
import type {
  Dispatch,
  FailureReason,
} from "@chalkline/common/schemas/records/dispatches";
import type { Membership } from "@chalkline/common/schemas/records/projects";
import { postMessage } from "../chat/postMessage";
import type { ServerContext } from "../context";
import { listRecords } from "../database/readRecords";
import type { ForwardPdf } from "../database/schema/forwards";
import { enqueueNotePush } from "../push/notePushes";
import { enqueueJob } from "../queue/jobQueue";
import type { ForwardWriter } from "./forwardRows";
import { DISPATCH_EMAIL_JOB } from "./jobs";

export const isQueued = ({ state }: Dispatch): boolean => state === "queued";

/** A member may be removed, or an address deleted, while a forward is queued. */
export const isRecipientRemoved = (
  { recipient, recipientUserId }: Dispatch,
  memberships: Membership[],
): boolean =>
  recipient === "" ||
  (recipientUserId !== null &&
    !isAssignable(findMembership(memberships, recipientUserId)));

const notifyUsers = (
  context: ServerContext,
  { transaction, forward }: ForwardWriter,
  kind: "forwarded" | "dispatchFailed",
  userIds: string[],
): Promise<void> =>
  enqueueNotePush(context, transaction, {
    kind,
    userIds,
    note: { id: forward.noteId, projectId: forward.projectId },
    actorId: forward.senderId,
  });

export const markSent = async (
  { updateDispatches }: ForwardWriter,
  dispatches: Dispatch[],
  pdf: ForwardPdf,
): Promise<void> => {
  await updateDispatches(dispatches, {
    state: "sent",
    isDelayed: false,
    awaitedPhotoCount: 0,
    pdfUrl: pdf.url,
    pdfName: pdf.fileName,
    pdfContentHash: pdf.contentHash,
  });
};

/** The sender is notified of a forward's first failure only. */
export const markFailed = async (
  context: ServerContext,
  writer: ForwardWriter,
  dispatches: Dispatch[],
  failureReason: FailureReason,
): Promise<void> => {
  if (dispatches.length === 0) return;
  await writer.updateDispatches(dispatches, {
    state: "failed",
    failureReason,
    isDelayed: false,
    awaitedPhotoCount: 0,
  });
  const isFirstFailure = writer.dispatches.every(
    ({ state }) => state !== "failed",
  );
  if (isFirstFailure)
    await notifyUsers(context, writer, "dispatchFailed", [
      writer.forward.senderId,
    ]);
};

const sendByChat = async (
  context: ServerContext,
  writer: ForwardWriter,
  dispatches: Dispatch[],
  pdf: ForwardPdf,
): Promise<void> => {
  if (dispatches.length === 0) return;
  const { projectId, organizationId, noteId, senderId, message } =
    writer.forward;
  await postMessage(context, writer.transaction, {
    // With the PDF's id, a retried dispatch posts no second message.
    id: getMediaId(pdf.url),
    project: { id: projectId, organizationId },
    chatId: noteId,
    authorId: senderId,
    text: message ?? "",
    pdfUrl: pdf.url,
  });
  await markSent(writer, dispatches, pdf);
  await notifyUsers(
    context,
    writer,
    "forwarded",
    dispatches
      .map(({ recipient }) => recipient)
      .filter((userId) => userId !== senderId),
  );
};

/**
 * Posts the chat message and enqueues the e-mails. A queued dispatch is
 * released once: when its PDF is stored, or else by the retry that queues it.
 */
export const releaseDispatches = async (
  context: ServerContext,
  writer: ForwardWriter,
  dispatches: Dispatch[],
  pdf: ForwardPdf,
): Promise<void> => {
  const memberships = await listRecords(
    writer.transaction,
    "memberships",
    writer.forward.projectId,
  );
  const undeliverable = dispatches.filter((dispatch) =>
    isRecipientRemoved(dispatch, memberships),
  );
  const deliverable = dispatches.filter(
    (dispatch) => !undeliverable.includes(dispatch),
  );
  const emails = deliverable.filter(({ channel }) => channel === "email");

  await markFailed(context, writer, undeliverable, "recipient_removed");
  await sendByChat(
    context,
    writer,
    deliverable.filter(({ channel }) => channel === "chat"),
    pdf,
  );
  await writer.updateDispatches(
    emails.filter(({ awaitedPhotoCount }) => awaitedPhotoCount > 0),
    { awaitedPhotoCount: 0 },
  );
  for (const { id } of emails)
    await enqueueJob(context, writer.transaction, DISPATCH_EMAIL_JOB, {
      dispatchId: id,
    });
};
