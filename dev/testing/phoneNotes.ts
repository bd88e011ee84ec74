import assert from "node:assert";
import { getPendingPhotoPath } from "@app/storage/paths";
import type {
  OutboxEntry,
  PhotoFile,
} from "@chalkline/common/client/outbox/entries";
import {
  getSyncState,
  type SyncState,
} from "@chalkline/common/client/outbox/syncState";
import { diffFields } from "@chalkline/common/drafts/buildDraftOperations";
import type {
  OperationInput,
  PayloadOf,
} from "@chalkline/common/schemas/operations";
import {
  getNoteFields,
  type Note,
  type NoteFields,
  type Status,
} from "@chalkline/common/schemas/records/notes";
import { buildNoteCreate, buildPhotoSave } from "./notes";
import type { TestPhone } from "./phone";

const getPhoneTime = ({ device }: TestPhone): string =>
  device.getNow().toISOString();

/** Returns the note as the phone shows it, with pending changes. */
export const getPhoneNote = (
  { client }: TestPhone,
  noteId: string,
): Note | undefined => client.store.getState().records.get("notes", noteId);

export const getOutboxEntries = ({
  client,
}: TestPhone): readonly OutboxEntry[] => client.outbox.getEntries();

export const getPhoneSyncState = (
  phone: TestPhone,
  noteId: string,
): SyncState => getSyncState(getOutboxEntries(phone), noteId);

/** Stores each image as the editor does, and returns its part of a save. */
export const preparePhotos = async (
  phone: TestPhone,
  noteId: string,
  images: Uint8Array[],
  fields: Partial<PayloadOf<"photo.save">> = {},
): Promise<{ operations: OperationInput[]; photoFiles: PhotoFile[] }> => {
  const { device, session } = phone;
  const operations: OperationInput[] = [];
  const photoFiles: PhotoFile[] = [];
  for (const image of images) {
    const operation = buildPhotoSave(noteId, {
      capturedAt: getPhoneTime(phone),
      ...fields,
    });
    const photoId = operation.payload.id;
    const path = getPendingPhotoPath(session.userId, photoId);
    await device.files.importFile(await device.writeCacheFile(image), path);
    operations.push(operation);
    photoFiles.push({ photoId, path });
  }
  return { operations, photoFiles };
};

/** Saves a new note on the phone, and returns its id. */
export const saveNewNote = async (
  phone: TestPhone,
  fields: Partial<PayloadOf<"note.create">> = {},
  images: Uint8Array[] = [],
): Promise<string> => {
  const creation = buildNoteCreate({
    createdAt: getPhoneTime(phone),
    ...fields,
  });
  const noteId = creation.payload.id;
  const { operations, photoFiles } = await preparePhotos(phone, noteId, images);
  await phone.client.saveNote({
    noteId,
    operations: [creation, ...operations],
    photoFiles,
  });
  return noteId;
};

export const saveEdit = (
  phone: TestPhone,
  noteId: string,
  values: Partial<NoteFields>,
): Promise<void> => {
  const note = getPhoneNote(phone, noteId);
  assert(note);
  const payload = {
    ...diffFields(getNoteFields(note), values),
    id: noteId,
    updatedAt: getPhoneTime(phone),
  };
  return phone.client.saveNote({
    noteId,
    operations: [{ type: "note.update", payload }],
  });
};

export const saveStatus = (
  phone: TestPhone,
  noteId: string,
  to: Status,
  comment?: string,
): Promise<void> => {
  const note = getPhoneNote(phone, noteId);
  assert(note);
  const payload = {
    noteId,
    from: note.status,
    to,
    comment,
    at: getPhoneTime(phone),
  };
  return phone.client.saveNote({
    noteId,
    operations: [{ type: "note.changeStatus", payload }],
  });
};
