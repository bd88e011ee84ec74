import { v4 as createUuid } from "uuid";
import type { RecordReader } from "../../records/recordIndex";
import { findMembership } from "../../rules/members";
import type { Operation } from "../../schemas/operations";
import {
  getNoteFields,
  type Note,
  type NoteFields,
  type NotePhoto,
} from "../../schemas/records/notes";

/** One project, as the phone of `userId` last saw it and as the restored server has it. */
export interface RestoreDiff {
  previous: RecordReader;
  restored: RecordReader;
  userId: string;
}

/** Returns the user's photos of a note whose bytes the restored server lacks. */
export const listLostPhotos = (
  { previous, restored, userId }: RestoreDiff,
  noteId: string,
): NotePhoto[] =>
  previous.getByNote("notePhotos", noteId).filter(({ id, createdBy }) => {
    const restoredPhoto = restored.get("notePhotos", id);
    return (
      createdBy === userId &&
      !restoredPhoto?.remoteUrl &&
      !restoredPhoto?.deletedAt
    );
  });

/** @param restoredPhoto - The server's version, if it has one. */
export const rebuildPhotoSave = (
  photo: NotePhoto,
  restoredPhoto?: NotePhoto,
): Operation => {
  const { id, noteId, kind, width, height, capturedAt, caption, annotations } =
    photo;
  const editTimes = Object.values(photo.fieldEdits ?? {}).map(({ at }) => at);
  return {
    id: createUuid(),
    projectId: photo.projectId,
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
      previous: restoredPhoto,
      updatedAt: editTimes.sort().at(-1),
    },
  };
};

/** Returns the operations for `photos` and, on its author's phone, for `note` and its links if they are lost. */
export const rebuildRecords = (
  { previous, restored, userId }: RestoreDiff,
  note: Note,
  photos: NotePhoto[],
): Operation[] => {
  const { projectId, createdAt } = note;
  const operations = photos.map((photo) => rebuildPhotoSave(photo));
  if (note.authorId !== userId) return operations;

  if (!restored.get("notes", note.id)) {
    const payload = { ...getNoteFields(note), id: note.id, createdAt };
    operations.unshift({
      id: createUuid(),
      projectId,
      type: "note.create",
      payload,
    });
  }
  for (const link of previous.getByNote("noteLinks", note.id)) {
    if (
      !restored.get("noteLinks", link.id) &&
      restored.get("libraryItems", link.libraryItemId)
    )
      operations.push({
        id: createUuid(),
        projectId,
        type: "link.save",
        payload: link,
      });
  }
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
