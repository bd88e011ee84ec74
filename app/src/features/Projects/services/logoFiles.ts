import type { AppSession } from "@app/app/session";
import { downloadMedia } from "@app/storage/downloadMedia";
import { getProjectMediaDirectory } from "@app/storage/paths";
import {
  RefusalError,
  throwStorageError,
} from "@chalkline/common/client/errors";
import { MAX_PHOTO_BYTES } from "@chalkline/common/schemas/limits";
import {
  getMediaId,
  uploadResponseSchema,
} from "@chalkline/common/schemas/media";
import { v4 as createUuid } from "uuid";

const getLogoPath = (projectId: string, mediaId: string): string =>
  `${getProjectMediaDirectory(projectId)}/logos/${mediaId}.png`;

/** Uploads a picked image, and returns its media URL. The server converts it to PNG. */
export const uploadLogo = async (
  { api, device: { files } }: AppSession,
  projectId: string,
  sourceUri: string,
): Promise<string> => {
  const id = createUuid();
  const path = getLogoPath(projectId, id);
  await files.importFile(sourceUri, path).catch(throwStorageError);
  try {
    const byteCount = (await files.getByteCount(path)) ?? 0;
    if (byteCount > MAX_PHOTO_BYTES)
      throw new RefusalError({
        code: "logo_too_large",
        message: `byteCount ${byteCount} exceeds MAX_PHOTO_BYTES (${MAX_PHOTO_BYTES})`,
      });
    const { url } = await api.upload({
      path: "/media",
      fields: { id, projectId, kind: "logo" },
      file: path,
      mimeType: "application/octet-stream",
      schema: uploadResponseSchema,
    });
    return url;
  } finally {
    await files.deleteFile(path);
  }
};

/** Returns the logo's path on the phone, downloading it on first use. */
export const fetchLogo = async (
  { api, device: { files } }: AppSession,
  projectId: string,
  mediaUrl: string,
): Promise<string> => {
  const path = getLogoPath(projectId, getMediaId(mediaUrl));
  await downloadMedia({ api, files, mediaUrl, path });
  return path;
};
