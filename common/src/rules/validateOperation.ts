import type { RecordReader } from "../records/recordIndex";
import type { ErrorBody } from "../schemas/errors";
import { MAX_PHOTOS_PER_NOTE } from "../schemas/limits";
import type { Operation, PayloadOf } from "../schemas/operations";
import type { Note } from "../schemas/records/notes";
import { findMembership } from "./members";
import { getStatusHistory } from "./noteState";
import {
  canEditNote,
  canEditPhoto,
  canInspect,
  getAllowedStatuses,
  type Actor,
} from "./permissions";
import { getNoteId } from "./references";

interface Subject {
  actor: Actor;
  note: Note;
  records: RecordReader;
}

const requirePermission = (
  isPermitted: boolean,
  actor: Actor,
): ErrorBody | null =>
  isPermitted
    ? null
    : {
        code: "forbidden",
        message: `role ${actor.role} does not permit this operation on the note`,
      };

const validateStatusChange = (
  { from, to, previousChangeId }: PayloadOf<"note.changeStatus">,
  { actor, note, records }: Subject,
): ErrorBody | null => {
  if (note.isVoided)
    return { code: "note_voided", message: `note ${note.id} is voided` };
  if (
    previousChangeId &&
    previousChangeId !== getStatusHistory(records, note.id).at(-1)?.id
  ) {
    return {
      code: records.get("statusChanges", previousChangeId)
        ? "status_changed"
        : "previous_change_missing",
      message: `previousChangeId ${previousChangeId} is not the note's latest status change`,
    };
  }
  if (note.status !== from) {
    return {
      code: "status_changed",
      message: `from is ${from}, but the note's status is ${note.status}`,
    };
  }
  if (!getAllowedStatuses(actor, note).includes(to)) {
    return {
      code: "transition_forbidden",
      message: `transition ${from} -> ${to} is not permitted for this user`,
    };
  }
  return null;
};

const validatePhotoSave = (
  payload: PayloadOf<"photo.save">,
  { actor, note, records }: Subject,
): ErrorBody | null => {
  const existingPhoto = records.get("notePhotos", payload.id);
  if (existingPhoto && existingPhoto.noteId !== note.id) {
    return {
      code: "id_in_use",
      message: `photo ${payload.id} belongs to another note`,
    };
  }
  const photoCount = records.getByNote("notePhotos", note.id).length + 1;
  if (!existingPhoto && photoCount > MAX_PHOTOS_PER_NOTE) {
    return {
      code: "too_many_photos",
      message: `photoCount ${photoCount} exceeds MAX_PHOTOS_PER_NOTE (${MAX_PHOTOS_PER_NOTE})`,
    };
  }
  const photo = existingPhoto ?? {
    kind: payload.kind ?? "finding",
    createdBy: actor.userId,
  };
  return requirePermission(canEditPhoto(actor, note, photo), actor);
};

const validateLinkSave = (
  payload: PayloadOf<"link.save">,
  { actor, note, records }: Subject,
): ErrorBody | null => {
  const existingLink = records.get("noteLinks", payload.id);
  if (existingLink && existingLink.noteId !== note.id) {
    return {
      code: "id_in_use",
      message: `link ${payload.id} belongs to another note`,
    };
  }
  // A deleted item is accepted: the link may have been made offline before.
  if (!records.get("libraryItems", payload.libraryItemId)) {
    return {
      code: "invalid_reference",
      message: `libraryItemId ${payload.libraryItemId} is not in this project's library`,
    };
  }
  const photo = payload.photoId
    ? records.get("notePhotos", payload.photoId)
    : undefined;
  if (photo && photo.noteId !== note.id) {
    return {
      code: "invalid_reference",
      message: `photoId ${photo.id} belongs to another note`,
    };
  }
  return requirePermission(canEditNote(actor, note), actor);
};

/** A deleted stage or removed member passes; `applyOperation` drops it. */
const validateNoteReferences = (
  {
    stageId,
    assigneeId,
  }: { stageId?: string | null; assigneeId?: string | null },
  records: RecordReader,
): ErrorBody | null => {
  if (stageId && !records.get("stages", stageId)) {
    return {
      code: "invalid_reference",
      message: `stageId ${stageId} is not a stage of this project`,
    };
  }
  if (
    assigneeId &&
    !findMembership(records.getAll("memberships"), assigneeId)
  ) {
    return {
      code: "invalid_reference",
      message: `assigneeId ${assigneeId} is not a member of this project`,
    };
  }
  return null;
};

const validateNoteCreate = (
  payload: PayloadOf<"note.create">,
  actor: Actor,
  records: RecordReader,
): ErrorBody | null => {
  const existingNote = records.get("notes", payload.id);
  if (existingNote && existingNote.authorId !== actor.userId) {
    return {
      code: "id_in_use",
      message: `note ${payload.id} has another author`,
    };
  }
  return (
    requirePermission(canInspect(actor), actor) ??
    validateNoteReferences(payload, records)
  );
};

/**
 * Checks permissions and rules, at Save and again on the server.
 *
 * @param records - The records of `operation.projectId` alone.
 * @returns The reason for rejection, or `null` when the operation is valid.
 */
export const validateOperation = (
  operation: Operation,
  userId: string,
  records: RecordReader,
): ErrorBody | null => {
  const actor = findMembership(records.getAll("memberships"), userId);
  if (actor?.status !== "active") {
    return {
      code: "not_a_member",
      message: `user is not an active member of project ${operation.projectId}`,
    };
  }
  if (operation.type === "note.create")
    return validateNoteCreate(operation.payload, actor, records);

  const noteId = getNoteId(operation, records);
  const note = noteId ? records.get("notes", noteId) : undefined;
  if (!note)
    return {
      code: "not_found",
      message: `the target of ${operation.type} is not in this project`,
    };

  const subject = { actor, note, records };
  switch (operation.type) {
    case "note.update":
      return (
        requirePermission(canEditNote(actor, note), actor) ??
        validateNoteReferences(operation.payload.changes, records)
      );
    case "note.changeStatus":
      return validateStatusChange(operation.payload, subject);
    case "photo.save":
      return validatePhotoSave(operation.payload, subject);
    case "photo.delete": {
      const photo = records.get("notePhotos", operation.payload.id);
      return requirePermission(
        photo !== undefined && canEditPhoto(actor, note, photo),
        actor,
      );
    }
    case "link.save":
      return validateLinkSave(operation.payload, subject);
    case "link.delete":
      return requirePermission(canEditNote(actor, note), actor);
  }
};
