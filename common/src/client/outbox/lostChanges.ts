import { v4 as createUuid } from "uuid";
import { diffFields } from "../../drafts/buildDraftOperations";
import { getStatusHistory } from "../../rules/noteState";
import { groupBy } from "../../schedule/groupBy";
import type { Operation, PayloadOf } from "../../schemas/operations";
import {
  getNoteFields,
  type EditTracking,
  type Note,
} from "../../schemas/records/notes";
import {
  getCreationFields,
  getPhotoIdentity,
  type RestoreDiff,
} from "./lostRecords";
import { listLostReferences } from "./lostReferences";

interface Change {
  at: string;
  operation: Operation;
}

interface LostEdit<Fields> {
  at: string;
  changes: Partial<Fields>;
  /** The restored server's values; absent when it lacks the record. */
  previous: Partial<Fields> | undefined;
}

/** Returns the user's edits of `record` that are later than those of `restoredRecord`. */
const listLostEdits = <Fields extends EditTracking>(
  record: Fields,
  restoredRecord: Fields | undefined,
  userId: string,
  skippedFields: string[] = [],
): LostEdit<Fields>[] => {
  const edits = Object.entries(record.fieldEdits ?? {}).filter(
    ([field, { at, byUserId }]) =>
      byUserId === userId &&
      at > (restoredRecord?.fieldEdits?.[field]?.at ?? "") &&
      !skippedFields.includes(field),
  );
  return [...groupBy(edits, ([, { at }]) => at)].map(([at, fieldEdits]) => {
    const pickFields = (source: Fields): Partial<Fields> =>
      Object.fromEntries(
        fieldEdits.map(([field]) => [field, source[field as keyof Fields]]),
      ) as Partial<Fields>;
    return {
      at,
      changes: pickFields(record),
      previous: restoredRecord && pickFields(restoredRecord),
    };
  });
};

const buildUpdate = (
  { id, projectId }: Note,
  at: string,
  fields: Pick<PayloadOf<"note.update">, "changes" | "previous">,
): Change => ({
  at,
  operation: {
    id: createUuid(),
    projectId,
    type: "note.update",
    payload: { ...fields, id, updatedAt: at },
  },
});

const listNoteEdits = (
  { previous, restored, userId }: RestoreDiff,
  note: Note,
): Change[] => {
  const restoredNote = restored.get("notes", note.id);
  if (!restoredNote && note.authorId === userId) {
    const fields = diffFields(
      getCreationFields(previous, note),
      getNoteFields(note),
    );
    return Object.keys(fields.changes).length > 0
      ? [buildUpdate(note, note.updatedAt, fields)]
      : [];
  }
  return listLostEdits(
    note,
    restoredNote,
    userId,
    listLostReferences(note, restored),
  ).map(({ at, ...fields }) => buildUpdate(note, at, fields));
};

const listPhotoEdits = (
  { previous, restored, userId }: RestoreDiff,
  { id: noteId, projectId }: Note,
): Change[] =>
  previous.getByNote("notePhotos", noteId).flatMap((photo) => {
    const restoredPhoto = restored.get("notePhotos", photo.id);
    if (restoredPhoto?.deletedAt !== null) return [];
    return listLostEdits(photo, restoredPhoto, userId).map((edit): Change => {
      const payload = {
        ...getPhotoIdentity(photo),
        ...edit.changes,
        previous: edit.previous,
        updatedAt: edit.at,
      };
      return {
        at: edit.at,
        operation: { id: createUuid(), projectId, type: "photo.save", payload },
      };
    });
  });

/**
 * A StatusChange has the id of its operation, so sending it twice applies it
 * once. `previousChangeId` keeps the changes of several phones in their order.
 */
const listStatusChanges = (
  { previous, restored, userId }: RestoreDiff,
  note: Note,
): Change[] =>
  getStatusHistory(previous, note.id).flatMap(
    (change, index, history): Change[] => {
      const { id, projectId, noteId, byUserId, from, to, at, comment } = change;
      if (
        byUserId !== userId ||
        from === "draft" ||
        restored.get("statusChanges", id)
      )
        return [];
      // The first change is the note's creation, which gets a new id if it is sent again.
      const previousChangeId = index > 1 ? history[index - 1]?.id : undefined;
      const payload = { noteId, from, to, at, comment, previousChangeId };
      return [
        {
          at,
          operation: { id, projectId, type: "note.changeStatus", payload },
        },
      ];
    },
  );

/** Returns the user's edits and status changes of `note` that the restored server lacks, oldest first. */
export const rebuildChanges = (diff: RestoreDiff, note: Note): Operation[] =>
  [
    ...listStatusChanges(diff, note),
    ...listNoteEdits(diff, note),
    ...listPhotoEdits(diff, note),
  ]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(({ operation }) => operation);
