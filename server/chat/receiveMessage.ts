import {
  messageRequestSchema,
  type MessageRequest,
} from "@chalkline/common/schemas/chat";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { messages } from "../database/schema/chat";
import { runTransaction } from "../database/transaction";
import { requireProjectMedia } from "../media/mediaRows";
import { enqueueNotePush } from "../push/notePushes";
import { describeClientError, HttpError } from "../routes/errors";
import type { Connection } from "../websocket/socketHub";
import { postMessage } from "./postMessage";
import { findMessage } from "./readMessages";
import { isInThread, requireThread, type Thread } from "./threads";

const frameIdSchema = z.object({ id: z.string() });

/** Notifies a note's author and assignee, and whoever has written in its thread. */
const enqueueMessagePush = async (
  context: ServerContext,
  transaction: Database,
  thread: Thread,
  { id, authorId }: { id: string; authorId: string },
): Promise<void> => {
  const { note } = thread;
  if (!note) return;
  const participants = await transaction
    .selectDistinct({ userId: messages.authorId })
    .from(messages)
    .where(isInThread(thread));
  const userIds = [
    note.authorId,
    note.assigneeId,
    ...participants.map(({ userId }) => userId),
  ]
    .filter((userId) => userId !== null)
    .filter((userId) => userId !== authorId);
  await enqueueNotePush(context, transaction, {
    kind: "message",
    note,
    actorId: authorId,
    userIds,
    messageId: id,
  });
};

const acceptMessage = async (
  context: ServerContext,
  { userId, send }: Connection,
  { id, chatId, text, pdfUrl = null }: MessageRequest,
): Promise<void> => {
  const { database } = context;
  const thread = await requireThread(database, userId, chatId);
  if (pdfUrl)
    await requireProjectMedia(database, thread.project, pdfUrl, "pdf");

  const message = {
    id,
    project: thread.project,
    chatId,
    authorId: userId,
    text,
    pdfUrl,
  };
  const isNew = await runTransaction(database, async (transaction) => {
    if (!(await postMessage(context, transaction, message))) return false;
    await enqueueMessagePush(context, transaction, thread, message);
    return true;
  });
  // The broadcast of a new message is also its acknowledgement.
  if (isNew) return;

  const storedMessage = await findMessage(database, id);
  if (storedMessage?.authorId !== userId || storedMessage.chatId !== chatId)
    throw new HttpError(
      409,
      "id_in_use",
      `id ${id} belongs to another message`,
    );
  send("message:new", storedMessage);
};

/** Handles `message:send`. A fault of ours closes the socket, so the client sends again. */
export const receiveMessage = async (
  context: ServerContext,
  connection: Connection,
  data: unknown,
): Promise<void> => {
  try {
    await acceptMessage(context, connection, messageRequestSchema.parse(data));
  } catch (error) {
    const clientError = describeClientError(error);
    if (!clientError) throw error;
    connection.send("message:rejected", {
      id: frameIdSchema.safeParse(data).data?.id ?? null,
      error: { code: clientError.code, message: clientError.message },
    });
  }
};
