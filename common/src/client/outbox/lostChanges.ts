import { v4 as createUuid } from "uuid";
import { getStatusHistory } from "../../rules/noteState";
import { groupBy } from "../../schedule/groupBy";
import type { Operation } from "../../schemas/operations";
import type {
  EditTracking,
  Note,
  NoteFields,
} from "../../schemas/records/notes";
import { rebuildPhotoSave, type RestoreDiff } from "./lostRecords";

interface Change {
  at: string;
  operation: Operation;
}

/** Returns the user's edits of `record` that are later than those of `restoredRecord`. */
const listLostEdits = (
  record: EditTracking,
  restoredRecord: EditTracking,
  userId: string,
): { field: string; at: string }[] =>
  Object.entries(record.fieldEdits ?? {})
    .filter(([, { byUserId }]) => byUserId === userId)
    .map(([field, { at }]) => ({ field, at }))
    .filter(
      ({ field, at }) => at > (restoredRecord.fieldEdits?.[field]?.at ?? ""),
    );

const buildUpdate = (
  note: Note,
  restoredFields: NoteFields,
  fields: string[],
  at: string,
): Change => {
  const pickFields = (source: NoteFields): Partial<NoteFields> =>
    Object.fromEntries(
      fields.map((field) => [field, source[field as keyof NoteFields]]),
    );
  return {
    at,
    operation: {
      id: createUuid(),
      projectId: note.projectId,
      type: "note.update",
      payload: {
        id: note.id,
        changes: pickFields(note),
        previous: pickFields(restoredFields),
        updatedAt: at,
      },
    },
  };
};

const listNoteEdits = (
  { restored, userId }: RestoreDiff,
  note: Note,
): Change[] => {
  const restoredNote = restored.get("notes", note.id);
  // The author creates a lost note again with every field but `isVoided`.
  if (!restoredNote)
    return note.isVoided && note.authorId === userId
      ? [
          buildUpdate(
            note,
            { ...note, isVoided: false },
            ["isVoided"],
            note.updatedAt,
          ),
        ]
      : [];
  const editsByTime = groupBy(
    listLostEdits(note, restoredNote, userId),
    ({ at }) => at,
  );
  return [...editsByTime].map(([at, edits]) =>
    buildUpdate(
      note,
      restoredNote,
      edits.map(({ field }) => field),
      at,
    ),
  );
};

const listPhotoEdits = (
  { previous, restored, userId }: RestoreDiff,
  note: Note,
): Change[] =>
  previous.getByNote("notePhotos", note.id).flatMap((photo) => {
    const restoredPhoto = restored.get("notePhotos", photo.id);
    if (restoredPhoto?.deletedAt !== null) return [];
    const [edit] = listLostEdits(photo, restoredPhoto, userId);
    return edit
      ? { at: edit.at, operation: rebuildPhotoSave(photo, restoredPhoto) }
      : [];
  });

/** A StatusChange has the id of its operation, so sending it twice applies it once. */
const listStatusChanges = (
  { previous, restored, userId }: RestoreDiff,
  note: Note,
): Change[] =>
  getStatusHistory(previous, note.id).flatMap((change): Change[] => {
    const { id, projectId, noteId, byUserId, from, to, at, comment } = change;
    if (
      byUserId !== userId ||
      from === "draft" ||
      restored.get("statusChanges", id)
    )
      return [];
    const payload = { noteId, from, to, at, comment };
    return [
      { at, operation: { id, projectId, type: "note.changeStatus", payload } },
    ];
  });

/** Returns the user's edits and status changes of `note` that the restored server lacks, oldest first. */
export const rebuildChanges = (diff: RestoreDiff, note: Note): Operation[] =>
  [
    ...listStatusChanges(diff, note),
    ...listNoteEdits(diff, note),
    ...listPhotoEdits(diff, note),
  ]
    .sort((a, b) => Date.parse(a.at) - Date.parse(b.at))
    .map(({ operation }) => operation);
