import type { AppSession } from "@app/app/session";
import { fetchLogo } from "@app/features/Projects/services/logoFiles";
import { getCachePath } from "@app/storage/photoCache";
import { TransientError } from "@chalkline/common/client/errors";
import { getDownscaledSize } from "@chalkline/common/photos/size";
import { PHOTO_JPEG_QUALITY } from "@chalkline/common/schemas/limits";
import { VARIANT_EDGES_PX } from "@chalkline/common/schemas/media";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { InlineImages } from "./renderHtml";

/** Downloads the photos that the phone lacks. One that fails stays missing. */
export const downloadPhotos = async (
  { photoCache }: AppSession,
  photos: NotePhoto[],
  onProgress: (fraction: number) => void,
): Promise<void> => {
  const uploadedPhotos = photos.filter(({ remoteUrl }) => remoteUrl);
  const controller = new AbortController();
  let settledCount = 0;
  await Promise.all(
    uploadedPhotos.map(async (photo) => {
      try {
        await photoCache.fetchPhoto(photo, "print", controller.signal);
      } catch (error) {
        if (!(error instanceof TransientError)) throw error;
        // On a stalled connection, each remaining photo would time out in turn.
        if (error.code === "timeout") controller.abort();
      }
      settledCount += 1;
      onProgress(settledCount / uploadedPhotos.length);
    }),
  );
};

export const findLocalPhotos = async (
  { photoCache }: AppSession,
  photos: NotePhoto[],
): Promise<NotePhoto[]> => {
  const paths = await Promise.all(
    photos.map((photo) => photoCache.findPhoto(photo, "print")),
  );
  return photos.filter((_, index) => paths[index] !== null);
};

/** A photo taken on this phone exists only as its original, which is shrunk first. */
const readPrintVariant = async (
  { device: { files, camera }, photoCache }: AppSession,
  photo: NotePhoto,
): Promise<string | null> => {
  // Looked up again, because a finished upload moves the file.
  const path = await photoCache.findPhoto(photo, "print");
  const printPath = getCachePath(photo, "print");
  if (path === printPath) return files.readBase64(path);

  const originalUri = path && (await files.getMediaUri(path));
  if (!originalUri) return null;
  const { uri } = await camera.convertToJpeg(
    originalUri,
    (size) => getDownscaledSize(size, VARIANT_EDGES_PX.print),
    PHOTO_JPEG_QUALITY,
  );
  const temporaryPath = `${printPath}.tmp`;
  await files.importFile(uri, temporaryPath);
  try {
    return await files.readBase64(temporaryPath);
  } finally {
    await files.deleteFile(temporaryPath);
  }
};

export const readInlineImages = async (
  session: AppSession,
  { id, logoUrl }: Project,
  photos: NotePhoto[],
): Promise<InlineImages> => {
  const jpegsByPhotoId = new Map<string, string>();
  // One at a time, because a decoded original takes 8 MB.
  for (const photo of photos) {
    const jpeg = await readPrintVariant(session, photo);
    if (jpeg) jpegsByPhotoId.set(photo.id, jpeg);
  }
  // A logo that cannot be fetched is left out.
  const logoPath =
    logoUrl && (await fetchLogo(session, id, logoUrl).catch(() => null));
  return {
    jpegsByPhotoId,
    logoPng: logoPath && (await session.device.files.readBase64(logoPath)),
  };
};
