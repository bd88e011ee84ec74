import type { Records } from "@chalkline/common/schemas/records/collections";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { enqueueJob } from "../queue/jobQueue";
import { NOTE_PUSH_JOB, type NotePush } from "./notePushes";

interface NoteChanges {
  projectId: string;
  actorId: string;
  changed: Records;
  /** By id: each changed note before the batch; `undefined` for a new one. */
  previousNotes: Map<string, Note | undefined>;
}

const isFinished = (note: Note | undefined): boolean =>
  note?.status === "resolved" || note?.status === "closed";

/** Compares the ends of a batch, so a change that the batch undoes notifies nobody. */
const classifyChange = (
  note: Note,
  previous: Note | undefined,
): { kind: NotePush["kind"]; userIds: (string | null)[] } | null => {
  if (note.isVoided) return null;
  if (isFinished(note))
    return isFinished(previous)
      ? null
      : { kind: "resolved", userIds: [note.authorId] };
  if (isFinished(previous))
    return { kind: "reopened", userIds: [note.authorId, note.assigneeId] };
  return note.assigneeId === previous?.assigneeId
    ? null
    : { kind: "assigned", userIds: [note.assigneeId] };
};

/** Enqueues at most one job for a sync batch, with one push per recipient and kind. */
export const enqueueNoteChangePushes = async (
  context: ServerContext,
  transaction: Database,
  { projectId, actorId, changed, previousNotes }: NoteChanges,
): Promise<void> => {
  const pushesByKey = new Map<string, NotePush>();
  for (const note of changed.notes ?? []) {
    const change = classifyChange(note, previousNotes.get(note.id));
    if (!change) continue;
    for (const userId of new Set(change.userIds)) {
      if (userId === null || userId === actorId) continue;
      const key = `${change.kind}/${userId}`;
      const push = pushesByKey.get(key);
      if (push) push.noteCount += 1;
      else
        pushesByKey.set(key, {
          kind: change.kind,
          userId,
          noteId: note.id,
          noteCount: 1,
        });
    }
  }
  if (pushesByKey.size === 0) return;
  await enqueueJob(context, transaction, NOTE_PUSH_JOB, {
    projectId,
    actorId,
    pushes: [...pushesByKey.values()],
  });
};
