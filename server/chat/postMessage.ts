import assert from "node:assert";
import { getMediaId } from "@chalkline/common/schemas/media";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { publishEvents } from "../database/eventBus";
import { messageCounters, messages } from "../database/schema/chat";
import { findMedia } from "../media/mediaRows";
import { findMessage } from "./readMessages";

export const MESSAGE_TOPIC = {
  name: "message",
  schema: z.object({ messageId: z.string() }),
};

interface NewMessage {
  id: string;
  project: Pick<Project, "id" | "organizationId">;
  chatId: string;
  authorId: string;
  text: string;
  pdfUrl: string | null;
}

/**
 * The counter row stays locked until the transaction ends, so sequences commit
 * in order and a catch-up by `after` cannot skip one.
 */
const takeNextSequence = async (
  transaction: Database,
  project: NewMessage["project"],
): Promise<number> => {
  const [counter] = await transaction
    .insert(messageCounters)
    .values({
      projectId: project.id,
      organizationId: project.organizationId,
      lastSequence: 1,
    })
    .onConflictDoUpdate({
      target: messageCounters.projectId,
      set: { lastSequence: sql`${messageCounters.lastSequence} + 1` },
    })
    .returning();
  assert(counter);
  return counter.lastSequence;
};

/**
 * Adds a message to its thread, and sends `message:new` when `transaction`
 * commits. Returns `false`, and adds nothing, when the id is already stored.
 * The caller checks permissions and enqueues any push.
 */
export const postMessage = async (
  { getNow }: ServerContext,
  transaction: Database,
  { project, ...message }: NewMessage,
): Promise<boolean> => {
  if (await findMessage(transaction, message.id)) return false;
  const pdf = message.pdfUrl
    ? await findMedia(transaction, getMediaId(message.pdfUrl))
    : undefined;
  const { rowCount } = await transaction
    .insert(messages)
    .values({
      ...message,
      organizationId: project.organizationId,
      projectId: project.id,
      pdfName: pdf?.fileName,
      sequence: await takeNextSequence(transaction, project),
      createdAt: getNow(),
    })
    .onConflictDoNothing({ target: messages.id });
  if (rowCount === 0) return false;
  await publishEvents(transaction, MESSAGE_TOPIC, [{ messageId: message.id }]);
  return true;
};
