import assert from "node:assert";
import { randomUUID } from "node:crypto";
import type {
  MediaKind,
  UploadResponse,
} from "@chalkline/common/schemas/media";
import type {
  OperationInput,
  PayloadOf,
} from "@chalkline/common/schemas/operations";
import {
  COLLECTIONS,
  flattenRecords,
  groupRecords,
  type RecordEntry,
  type Records,
} from "@chalkline/common/schemas/records/collections";
import type { Note, NotePhoto } from "@chalkline/common/schemas/records/notes";
import {
  pullResponseSchema,
  type PushResponse,
} from "@chalkline/common/schemas/sync";
import type { AxiosResponse } from "axios";
import sharp from "sharp";
import { encodeMultipartForm, requireSuccess } from "./http";
import type { TestUser } from "./serverControl";

type Input<Type extends OperationInput["type"]> = Extract<
  OperationInput,
  { type: Type }
>;

export const buildNoteCreate = (
  fields: Partial<PayloadOf<"note.create">> = {},
): Input<"note.create"> => ({
  type: "note.create",
  payload: {
    id: randomUUID(),
    title: "Crack in beam",
    body: "",
    severity: "medium",
    createdAt: new Date().toISOString(),
    ...fields,
  },
});

export const buildPhotoSave = (
  noteId: string,
  fields: Partial<PayloadOf<"photo.save">> = {},
): Input<"photo.save"> => ({
  type: "photo.save",
  payload: {
    id: randomUUID(),
    noteId,
    width: 400,
    height: 300,
    capturedAt: new Date().toISOString(),
    ...fields,
  },
});

/** Sends one `POST /sync`; the results may include rejections. */
export const pushOperations = (
  user: TestUser,
  projectId: string,
  inputs: OperationInput[],
): Promise<PushResponse> =>
  requireSuccess(
    user.http.post("/sync", {
      sentAt: new Date().toISOString(),
      operations: inputs.map((input) => ({
        id: randomUUID(),
        projectId,
        ...input,
      })),
    }),
  );

/** As `pushOperations`, for setup: throws on a rejection. */
export const applyOperations = async (
  user: TestUser,
  projectId: string,
  inputs: OperationInput[],
): Promise<Records> => {
  const { results, records } = await pushOperations(user, projectId, inputs);
  const rejection = results.find((result) => result.status === "rejected");
  if (rejection)
    throw new Error(`Operation was rejected: ${rejection.error.message}`);
  return records;
};

/** Pulls the whole project; an empty collection is `[]`. */
export const pullRecords = async (
  user: TestUser,
  projectId: string,
): Promise<Required<Records>> => {
  const entries: RecordEntry[] = [];
  let since: string | undefined;
  for (let hasMore = true; hasMore;) {
    const page = pullResponseSchema.parse(
      await requireSuccess(
        user.http.get("/sync", { params: { projectId, since } }),
      ),
    );
    entries.push(...flattenRecords(page.records));
    ({ cursor: since, hasMore } = page);
  }
  const records = groupRecords(entries);
  return Object.fromEntries(
    COLLECTIONS.map((collection) => [collection, records[collection] ?? []]),
  ) as Required<Records>;
};

export const createNote = async (
  user: TestUser,
  projectId: string,
  fields?: Partial<PayloadOf<"note.create">>,
): Promise<Note> => {
  const { notes: [note] = [] } = await applyOperations(user, projectId, [
    buildNoteCreate(fields),
  ]);
  assert(note);
  return note;
};

export const createJpeg = (width = 400, height = 300): Promise<Buffer> =>
  sharp({ create: { width, height, channels: 3, background: "#9CA3AF" } })
    .jpeg()
    .toBuffer();

export const uploadMedia = (
  user: TestUser,
  {
    id = randomUUID(),
    ...fields
  }: { id?: string; projectId: string; kind: MediaKind },
  file: Parameters<typeof encodeMultipartForm>[1],
): Promise<AxiosResponse<UploadResponse>> =>
  user.http.request({
    method: "POST",
    url: "/media",
    ...encodeMultipartForm({ id, ...fields }, file),
  });

/** Saves a photo's metadata, and uploads `bytes` or else a plain JPEG. */
export const addPhoto = async (
  user: TestUser,
  note: Note,
  fields?: Partial<PayloadOf<"photo.save">>,
  bytes?: Uint8Array,
): Promise<NotePhoto> => {
  const operation = buildPhotoSave(note.id, fields);
  const { id, width, height } = operation.payload;
  await applyOperations(user, note.projectId, [operation]);
  const { records } = await requireSuccess(
    uploadMedia(
      user,
      { id, projectId: note.projectId, kind: "photo" },
      { bytes: bytes ?? (await createJpeg(width, height)) },
    ),
  );
  assert(records.notePhotos?.[0]);
  return records.notePhotos[0];
};
