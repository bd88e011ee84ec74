import type { Note } from "@chalkline/common/schemas/records/notes";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { enqueueJob } from "../queue/jobQueue";

const notePushSchema = z.object({
  kind: z.enum([
    "forwarded",
    "dispatchFailed",
    "message",
    "assigned",
    "resolved",
    "reopened",
  ]),
  userId: z.string(),
  /** The first of the `noteCount` notes that the push covers. */
  noteId: z.string(),
  noteCount: z.number(),
});
export type NotePush = z.infer<typeof notePushSchema>;

export const NOTE_PUSH_JOB = {
  name: "send-note-pushes",
  schema: z.object({
    projectId: z.string(),
    actorId: z.string(),
    messageId: z.string().optional(),
    pushes: z.array(notePushSchema),
  }),
  concurrency: 2,
};

interface NoteEvent {
  kind: NotePush["kind"];
  note: Pick<Note, "id" | "projectId">;
  /** Who caused the event. */
  actorId: string;
  /** The recipients; those who are not active members when it is sent get nothing. */
  userIds: string[];
  /** The chat message that a push of kind `message` quotes. */
  messageId?: string;
}

/** Enqueues through `transaction`, so the push is sent only if that commits. */
export const enqueueNotePush = async (
  context: ServerContext,
  transaction: Database,
  { kind, note, actorId, userIds, messageId }: NoteEvent,
): Promise<void> => {
  if (userIds.length === 0) return;
  await enqueueJob(context, transaction, NOTE_PUSH_JOB, {
    projectId: note.projectId,
    actorId,
    messageId,
    pushes: [...new Set(userIds)].map((userId) => ({
      kind,
      userId,
      noteId: note.id,
      noteCount: 1,
    })),
  });
};
