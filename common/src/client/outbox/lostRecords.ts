import { v4 as createUuid } from "uuid";
import type { RecordReader } from "../../records/recordIndex";
import { findMembership } from "../../rules/members";
import { getStatusHistory } from "../../rules/noteState";
import { canEditNote } from "../../rules/permissions";
import type {
  Operation,
  OperationInput,
  PayloadOf,
} from "../../schemas/operations";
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

/** Returns the fields that every `photo.save` of `photo` repeats. */
export const getPhotoIdentity = ({
  id,
  noteId,
  kind,
  width,
  height,
  capturedAt,
}: NotePhoto): PayloadOf<"photo.save"> => ({
  id,
  noteId,
  kind,
  width,
  height,
  capturedAt,
});

const rebuildPhotoSave = (photo: NotePhoto): OperationInput => {
  const { caption, annotations } = photo;
  const editTimes = Object.values(photo.fieldEdits ?? {}).map(({ at }) => at);
  return {
    type: "photo.save",
    payload: {
      ...getPhotoIdentity(photo),
      caption,
      annotations,
      updatedAt: editTimes.sort().at(-1),
    },
  };
};

/** Returns the latest fields of `note`, except those that would prevent its status changes. */
export const getCreationFields = (
  previous: RecordReader,
  note: Note,
): NoteFields => {
  const start = getStatusHistory(previous, note.id).find(
    ({ to }) => to === "in_progress",
  );
  return {
    ...getNoteFields(note),
    assigneeId: start?.byUserId ?? note.assigneeId,
    isVoided: false,
  };
};

/** A link does not record who made it, so everyone who may edit the note sends it. */
const rebuildLinks = (
  { previous, restored, userId }: RestoreDiff,
  note: Note,
): OperationInput[] => {
  const actor = findMembership(restored.getAll("memberships"), userId);
  if (!actor || !canEditNote(actor, note)) return [];
  return previous
    .getByNote("noteLinks", note.id)
    .filter(
      ({ id, libraryItemId }) =>
        !restored.get("noteLinks", id) &&
        restored.get("libraryItems", libraryItemId),
    )
    .map((link) => ({ type: "link.save", payload: link }));
};

/** Returns the operations for `photos` and lost links and, on its author's phone, for a lost `note`. */
export const rebuildRecords = (
  diff: RestoreDiff,
  note: Note,
  photos: NotePhoto[],
): Operation[] => {
  const { id, projectId, createdAt } = note;
  const isOnServer = diff.restored.get("notes", id) !== undefined;
  const isRecreated = !isOnServer && note.authorId === diff.userId;

  const inputs = photos.map(rebuildPhotoSave);
  if (isRecreated)
    inputs.unshift({
      type: "note.create",
      payload: { ...getCreationFields(diff.previous, note), id, createdAt },
    });
  if (isOnServer || isRecreated) inputs.push(...rebuildLinks(diff, note));
  return inputs.map((input) => ({ ...input, id: createUuid(), projectId }));
};
