import { randomUUID } from "node:crypto";
import path from "node:path";
import { canManageProject } from "@chalkline/common/rules/permissions";
import { sanitizeText } from "@chalkline/common/schemas/fields";
import {
  getMediaUrl,
  uploadFieldsSchema,
  type UploadResponse,
} from "@chalkline/common/schemas/media";
import type { Records } from "@chalkline/common/schemas/records/collections";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import type { ServerContext } from "../../context";
import type { Database } from "../../database/connection";
import { findRecord } from "../../database/readRecords";
import { media, type MediaRow } from "../../database/schema/media";
import { writeRecords } from "../../database/writeRecords";
import { deleteMediaFiles, findMedia } from "../../media/mediaRows";
import {
  requirePermission,
  requireProjectAccess,
  type ProjectAccess,
} from "../access";
import { HttpError } from "../errors";
import type { UploadedFile } from "../multipart";
import { storeContent } from "./storeContent";

const cleanFileName = (fileName: string): string =>
  path.posix
    .basename(sanitizeText(fileName).replaceAll("\\", "/"))
    .replace(/\p{Cc}+/gu, " ")
    .normalize() || "file";

/** A photo's bytes are accepted after its metadata, and from its creator only. */
const requireOwnPhoto = async (
  database: Database,
  { project, actor }: ProjectAccess,
  photoId: string,
): Promise<NotePhoto> => {
  const photo = await findRecord(database, "notePhotos", photoId);
  if (photo?.projectId !== project.id)
    throw new HttpError(
      404,
      "not_found",
      `photo ${photoId} is not in this project; send photo.save first`,
    );
  if (photo.createdBy !== actor.userId)
    throw new HttpError(
      403,
      "forbidden",
      `photo ${photoId} was created by another user`,
    );
  if (photo.deletedAt)
    throw new HttpError(422, "photo_deleted", `photo ${photoId} is deleted`);
  return photo;
};

/** Inserts the row unless this is a repeated upload, and sets a photo's `remoteUrl`. */
const registerUpload = (
  database: Database,
  access: ProjectAccess,
  row: MediaRow,
): Promise<{ isRepeat: boolean; records: Records }> =>
  writeRecords(
    database,
    row.organizationId,
    async ({ transaction, storeRecord }) => {
      const { rowCount } = await transaction
        .insert(media)
        .values(row)
        .onConflictDoNothing();
      const isRepeat = rowCount === 0;
      if (isRepeat) {
        const existingRow = await findMedia(transaction, row.id);
        const isSameUpload =
          existingRow?.createdBy === row.createdBy &&
          existingRow.kind === row.kind &&
          (existingRow.projectId ?? row.projectId) === row.projectId;
        if (!isSameUpload)
          throw new HttpError(
            409,
            "id_in_use",
            `media ${row.id} is another upload`,
          );
      }
      if (row.kind !== "photo") return { isRepeat, records: {} };

      const photo = await requireOwnPhoto(transaction, access, row.id);
      const uploadedPhoto = photo.remoteUrl
        ? photo
        : await storeRecord("notePhotos", {
            ...photo,
            remoteUrl: getMediaUrl(row.id),
          });
      return { isRepeat, records: { notePhotos: [uploadedPhoto] } };
    },
  );

/** Stores an upload. A repeat with the same id succeeds, and keeps the first bytes. */
export const acceptUpload = async (
  { database, mediaStore, getNow }: ServerContext,
  userId: string,
  file: UploadedFile,
): Promise<UploadResponse> => {
  const {
    id,
    projectId,
    kind,
    fileName = file.fileName,
  } = uploadFieldsSchema.parse(file.fields);
  const access = await requireProjectAccess(database, userId, projectId);
  if (kind === "attachment" || kind === "logo")
    requirePermission(access.actor, canManageProject);
  if (kind === "photo") await requireOwnPhoto(database, access, id);
  else if (await findRecord(database, "notePhotos", id))
    throw new HttpError(409, "id_in_use", `id ${id} belongs to a photo`);

  const storageKey = randomUUID();
  try {
    const { isRepeat, records } = await registerUpload(database, access, {
      ...(await storeContent(mediaStore, storageKey, kind, file)),
      id,
      projectId,
      kind,
      storageKey,
      organizationId: access.project.organizationId,
      fileName: cleanFileName(fileName),
      createdBy: userId,
      createdAt: getNow(),
    });
    if (isRepeat) await deleteMediaFiles(mediaStore, storageKey);
    return { url: getMediaUrl(id), records };
  } catch (error) {
    // After any other error the row may have committed; the cleanup job decides.
    if (error instanceof HttpError)
      await deleteMediaFiles(mediaStore, storageKey);
    throw error;
  }
};
