import type { RecordReader } from "../records/recordIndex";
import type { Operation, OperationOf } from "../schemas/operations";
import type { Records } from "../schemas/records/collections";
import {
  getNoteFields,
  type Note,
  type NoteFields,
  type NotePhoto,
  type NoteVersion,
} from "../schemas/records/notes";
import { findMembership, isAssignable } from "./members";
import { mergeEdit } from "./mergeEdit";

interface ApplyContext {
  records: RecordReader;
  userId: string;
  now: string;
}

interface Outcome {
  changed: Records;
  versions?: NoteVersion[];
  /** At least one field lost to a later edit. */
  isSuperseded?: boolean;
}

const UNCHANGED: Outcome = { changed: {} };

const getLaterTime = (a: string, b: string): string => (a > b ? a : b);

/** Replaces a deleted stage and a removed assignee with `null`. */
const dropStaleReferences = <Fields extends Partial<NoteFields>>(
  fields: Fields,
  records: RecordReader,
): Fields => {
  const { stageId, assigneeId } = fields;
  const result = { ...fields };
  if (stageId && records.get("stages", stageId)?.deletedAt)
    result.stageId = null;
  if (
    assigneeId &&
    !isAssignable(findMembership(records.getAll("memberships"), assigneeId))
  ) {
    result.assigneeId = null;
  }
  return result;
};

const createNote = (
  { id, projectId, payload }: OperationOf<"note.create">,
  { records, userId }: ApplyContext,
): Outcome => {
  if (records.get("notes", payload.id)) return UNCHANGED;
  const note: Note = {
    id: payload.id,
    version: 0,
    deletedAt: null,
    projectId,
    title: payload.title,
    body: payload.body,
    severity: payload.severity,
    stageId: payload.stageId ?? null,
    assigneeId: payload.assigneeId ?? null,
    dueDate: payload.dueDate ?? null,
    location: payload.location ?? null,
    isVoided: false,
    fieldEdits: null,
    lostEdits: null,
    noteNumber: null,
    authorId: userId,
    status: "open",
    createdAt: payload.createdAt,
    updatedAt: payload.createdAt,
  };
  return {
    changed: {
      notes: [dropStaleReferences(note, records)],
      statusChanges: [
        {
          id,
          version: 0,
          deletedAt: null,
          projectId,
          noteId: note.id,
          from: "draft",
          to: "open",
          byUserId: userId,
          at: note.createdAt,
          comment: null,
        },
      ],
    },
  };
};

const updateNote = (
  { payload }: OperationOf<"note.update">,
  { records, userId, now }: ApplyContext,
): Outcome => {
  const note = records.get("notes", payload.id);
  if (!note) return UNCHANGED;
  const { merged, versions, isSuperseded } = mergeEdit({
    current: getNoteFields(note),
    tracking: note,
    creation: { at: note.createdAt, byUserId: note.authorId },
    changes: dropStaleReferences(payload.changes, records),
    previous: payload.previous ?? {},
    edit: { at: payload.updatedAt, byUserId: userId },
    now,
  });
  if (versions.length === 0) return UNCHANGED;
  const updatedAt = getLaterTime(note.updatedAt, payload.updatedAt);
  return {
    changed: { notes: [{ ...note, ...merged, updatedAt }] },
    versions: versions.map(({ fields, ...version }) => ({
      ...fields,
      ...version,
      noteId: note.id,
      photo: null,
    })),
    isSuperseded,
  };
};

const changeStatus = (
  { id, projectId, payload }: OperationOf<"note.changeStatus">,
  { records, userId }: ApplyContext,
): Outcome => {
  const { noteId, from, to, comment = null } = payload;
  const note = records.get("notes", noteId);
  if (note?.status !== from || records.get("statusChanges", id))
    return UNCHANGED;
  // Clocks differ between devices, but a note's history must not run backwards.
  const at = records
    .getByNote("statusChanges", noteId)
    .map((change) => change.at)
    .reduce(getLaterTime, payload.at);
  return {
    changed: {
      notes: [
        { ...note, status: to, updatedAt: getLaterTime(note.updatedAt, at) },
      ],
      statusChanges: [
        {
          id,
          version: 0,
          deletedAt: null,
          projectId,
          noteId,
          from,
          to,
          byUserId: userId,
          at,
          comment,
        },
      ],
    },
  };
};

const createPhoto = (
  { projectId, payload }: OperationOf<"photo.save">,
  userId: string,
): NotePhoto => {
  const edit = payload.updatedAt
    ? { at: payload.updatedAt, byUserId: userId }
    : null;
  return {
    id: payload.id,
    version: 0,
    deletedAt: null,
    projectId,
    caption: payload.caption ?? null,
    annotations: payload.annotations ?? [],
    fieldEdits: edit && { caption: edit, annotations: edit },
    lostEdits: null,
    noteId: payload.noteId,
    kind: payload.kind ?? "finding",
    width: payload.width,
    height: payload.height,
    remoteUrl: null,
    capturedAt: payload.capturedAt,
    createdBy: userId,
  };
};

const savePhoto = (
  operation: OperationOf<"photo.save">,
  { records, userId, now }: ApplyContext,
): Outcome => {
  const { payload } = operation;
  const note = records.get("notes", payload.noteId);
  const photo = records.get("notePhotos", payload.id);
  if (!note) return UNCHANGED;
  if (!photo)
    return { changed: { notePhotos: [createPhoto(operation, userId)] } };

  const { merged, versions, isSuperseded } = mergeEdit({
    current: { caption: photo.caption, annotations: photo.annotations },
    tracking: photo,
    creation: { at: photo.capturedAt, byUserId: photo.createdBy },
    changes: { caption: payload.caption, annotations: payload.annotations },
    previous: payload.previous ?? {},
    edit: { at: payload.updatedAt ?? payload.capturedAt, byUserId: userId },
    now,
  });
  if (versions.length === 0) return UNCHANGED;
  return {
    changed: { notePhotos: [{ ...photo, ...merged }] },
    versions: versions.map(({ fields, ...version }) => ({
      ...getNoteFields(note),
      ...version,
      noteId: note.id,
      photo: { ...fields, id: photo.id },
    })),
    isSuperseded,
  };
};

const deletePhoto = (
  photoId: string,
  { records, now }: ApplyContext,
): Outcome => {
  const photo = records.get("notePhotos", photoId);
  if (!photo || photo.deletedAt) return UNCHANGED;
  // The photo's links remain, as links of the whole note.
  const noteLinks = records
    .getByNote("noteLinks", photo.noteId)
    .filter((link) => link.photoId === photoId)
    .map((link) => ({ ...link, photoId: null }));
  return { changed: { notePhotos: [{ ...photo, deletedAt: now }], noteLinks } };
};

const saveLink = (
  { projectId, payload }: OperationOf<"link.save">,
  { records }: ApplyContext,
): Outcome => {
  const { id, noteId, libraryItemId, clause = null } = payload;
  const link = records.get("noteLinks", id);
  // An existing link keeps the citation that it copied when it was made.
  const citation =
    link?.libraryItemId === libraryItemId
      ? link
      : records.get("libraryItems", libraryItemId);
  if (!citation || link?.deletedAt) return UNCHANGED;
  const photo = payload.photoId
    ? records.get("notePhotos", payload.photoId)
    : undefined;
  const photoId = photo && !photo.deletedAt ? photo.id : null;
  const { kind, title, code, edition } = citation;
  return {
    changed: {
      noteLinks: [
        {
          id,
          version: link?.version ?? 0,
          deletedAt: null,
          projectId,
          kind,
          title,
          code,
          edition,
          noteId,
          libraryItemId,
          photoId,
          clause,
        },
      ],
    },
  };
};

const deleteLink = (
  linkId: string,
  { records, now }: ApplyContext,
): Outcome => {
  const link = records.get("noteLinks", linkId);
  if (!link || link.deletedAt) return UNCHANGED;
  return { changed: { noteLinks: [{ ...link, deletedAt: now }] } };
};

/**
 * Returns the records that a valid operation changes, without storing them.
 * Applying an operation to its own result leaves the content as it is.
 */
export const applyOperation = (
  operation: Operation,
  context: ApplyContext,
): Outcome => {
  switch (operation.type) {
    case "note.create":
      return createNote(operation, context);
    case "note.update":
      return updateNote(operation, context);
    case "note.changeStatus":
      return changeStatus(operation, context);
    case "photo.save":
      return savePhoto(operation, context);
    case "photo.delete":
      return deletePhoto(operation.payload.id, context);
    case "link.save":
      return saveLink(operation, context);
    case "link.delete":
      return deleteLink(operation.payload.id, context);
  }
};
