import type { RecordReader } from "../../records/recordIndex";
import { findMembership } from "../../rules/members";
import type { Operation, OperationInput } from "../../schemas/operations";
import {
  getNoteFields,
  type Note,
  type NoteFields,
  type NotePhoto,
} from "../../schemas/records/notes";

/** One project, as the phone last saw it and as the restored server has it. */
export interface RestoreDiff {
  previous: RecordReader;
  restored: RecordReader;
}

/** Returns the user's photos of a note whose bytes the restored server lacks. */
export const listLostPhotos = (
  { previous, restored }: RestoreDiff,
  noteId: string,
  userId: string,
): NotePhoto[] =>
  previous.getByNote("notePhotos", noteId).filter(({ id, createdBy }) => {
    const restoredPhoto = restored.get("notePhotos", id);
    return (
      createdBy === userId &&
      !restoredPhoto?.remoteUrl &&
      !restoredPhoto?.deletedAt
    );
  });

export const rebuildPhotoSave = (photo: NotePhoto): OperationInput => {
  const { id, noteId, kind, width, height, capturedAt, caption, annotations } =
    photo;
  const editTimes = Object.values(photo.fieldEdits ?? {}).map(({ at }) => at);
  return {
    type: "photo.save",
    payload: {
      id,
      noteId,
      kind,
      width,
      height,
      capturedAt,
      caption,
      annotations,
      updatedAt: editTimes.sort().at(-1),
    },
  };
};

/** Returns the operations that create `note` again, with its latest content, `photos` and links. */
export const rebuildNote = (
  { previous, restored }: RestoreDiff,
  note: Note,
  photos: NotePhoto[],
): OperationInput[] => {
  const { id, createdAt, updatedAt } = note;
  const { isVoided, ...fields } = getNoteFields(note);
  const operations: OperationInput[] = [
    { type: "note.create", payload: { ...fields, id, createdAt } },
    ...photos.map(rebuildPhotoSave),
    ...previous
      .getByNote("noteLinks", id)
      .filter(({ libraryItemId }) =>
        restored.get("libraryItems", libraryItemId),
      )
      .map((link) => ({ type: "link.save" as const, payload: link })),
  ];
  if (isVoided)
    operations.push({
      type: "note.update",
      payload: { id, changes: { isVoided }, updatedAt },
    });
  return operations;
};

/** Removes a stage or assignee that was added after the backup, since the server would reject it. */
export const dropLostReferences = (
  operation: Operation,
  restored: RecordReader,
): Operation => {
  const dropFromFields = <Fields extends Partial<NoteFields>>(
    fields: Fields,
  ): Fields => {
    const { stageId, assigneeId } = fields;
    const result = { ...fields };
    if (stageId && !restored.get("stages", stageId)) result.stageId = null;
    if (
      assigneeId &&
      !findMembership(restored.getAll("memberships"), assigneeId)
    )
      result.assigneeId = null;
    return result;
  };

  switch (operation.type) {
    case "note.create":
      return { ...operation, payload: dropFromFields(operation.payload) };
    case "note.update":
      return {
        ...operation,
        payload: {
          ...operation.payload,
          changes: dropFromFields(operation.payload.changes),
        },
      };
    default:
      return operation;
  }
};
