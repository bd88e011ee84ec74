import type { FileStore } from "@app/device/services";
import type { JsonApi } from "@chalkline/common/client/api";
import type { PhotoStorage } from "@chalkline/common/client/outbox/uploadPhotos";
import {
  getMediaUrl,
  type MediaVariant,
} from "@chalkline/common/schemas/media";
import type { NotePhoto } from "@chalkline/common/schemas/records/notes";
import { Semaphore } from "async-mutex";
import { eq, inArray, sql } from "drizzle-orm";
import type { LocalDatabase } from "./database";
import { downloadMedia } from "./downloadMedia";
import { getPendingPhotoPath, getProjectMediaDirectory } from "./paths";
import { cachedPhotos } from "./schema/replica";

const MAX_CACHE_BYTES = 500 * 1024 * 1024;
const MAX_CONCURRENT_DOWNLOADS = 4;

export type PhotoVariant = MediaVariant | "original";
const VARIANTS_BY_SIZE: PhotoVariant[] = ["thumbnail", "print", "original"];

export type PhotoRef = Pick<NotePhoto, "id" | "projectId">;

interface PhotoCacheOptions {
  api: JsonApi;
  files: FileStore;
  database: LocalDatabase;
  userId: string;
  maxBytes?: number;
}

/** Least recently used files are evicted. Pending uploads are outside the cache. */
export interface PhotoCache extends PhotoStorage {
  /** Returns the path of a file on the phone that is at least as large as `variant`. */
  findPhoto: (photo: PhotoRef, variant: PhotoVariant) => Promise<string | null>;
  /**
   * As `findPhoto`, but downloads a missing file; rejects when that fails.
   * Resolves with `null` when `signal` aborts before the download's turn.
   */
  fetchPhoto: (
    photo: PhotoRef,
    variant: PhotoVariant,
    signal?: AbortSignal,
  ) => Promise<string | null>;
}

export const getCachePath = (
  { id, projectId }: PhotoRef,
  variant: PhotoVariant,
): string =>
  `${getProjectMediaDirectory(projectId)}/photos/${id}.${variant}.jpg`;

export const createPhotoCache = ({
  api,
  files,
  database,
  userId,
  maxBytes = MAX_CACHE_BYTES,
}: PhotoCacheOptions): PhotoCache => {
  const downloadSlots = new Semaphore(MAX_CONCURRENT_DOWNLOADS);

  const hasFile = async (path: string): Promise<boolean> =>
    (await files.getByteCount(path)) !== null;

  const evictExcessFiles = (): Promise<void> =>
    database.runTransaction(async (transaction) => {
      const rows = await transaction.values<[string]>(sql`
        select path from (
          select path, sum(byte_count) over (order by last_used_at desc, rowid desc) as total from cached_photos
        ) where total > ${maxBytes}`);
      const paths = rows.flat();
      if (paths.length === 0) return;
      await Promise.all(paths.map(files.deleteFile));
      await transaction
        .delete(cachedPhotos)
        .where(inArray(cachedPhotos.path, paths));
    });

  const registerFile = async (
    path: string,
    projectId: string,
  ): Promise<void> => {
    const usage = {
      byteCount: (await files.getByteCount(path)) ?? 0,
      lastUsedAt: Date.now(),
    };
    await database.runTransaction((transaction) =>
      transaction
        .insert(cachedPhotos)
        .values({ path, projectId, ...usage })
        .onConflictDoUpdate({ target: cachedPhotos.path, set: usage }),
    );
    await evictExcessFiles();
  };

  const findPhoto: PhotoCache["findPhoto"] = async (photo, variant) => {
    const cachePaths = VARIANTS_BY_SIZE.slice(
      VARIANTS_BY_SIZE.indexOf(variant),
    ).map((candidate) => getCachePath(photo, candidate));
    for (const path of [getPendingPhotoPath(userId, photo.id), ...cachePaths]) {
      if (await hasFile(path)) return path;
    }
    return null;
  };

  const downloadPhoto: PhotoCache["fetchPhoto"] = (photo, variant, signal) =>
    downloadSlots.runExclusive(async () => {
      if (signal?.aborted) return null;
      const path = getCachePath(photo, variant);
      const query = variant === "original" ? "" : `?variant=${variant}`;
      await downloadMedia({
        api,
        files,
        mediaUrl: getMediaUrl(photo.id) + query,
        path,
      });
      await registerFile(path, photo.projectId);
      return path;
    });

  return {
    hasFile,
    findPhoto,
    deleteFile: files.deleteFile,
    releaseFile: async ({ photoId, path }, projectId) => {
      const cachePath = getCachePath({ id: photoId, projectId }, "original");
      await files.moveFile(path, cachePath);
      await registerFile(cachePath, projectId);
    },
    // The transaction keeps an eviction from deleting the file before it has moved.
    reclaimFile: (photo) =>
      database.runTransaction(async (transaction) => {
        const sourcePath =
          (await findPhoto(photo, "original")) ??
          (await findPhoto(photo, "print")) ??
          (await findPhoto(photo, "thumbnail"));
        if (!sourcePath) return null;
        const path = getPendingPhotoPath(userId, photo.id);
        if (sourcePath !== path) await files.moveFile(sourcePath, path);
        await transaction
          .delete(cachedPhotos)
          .where(eq(cachedPhotos.path, sourcePath));
        return { photoId: photo.id, path };
      }),
    fetchPhoto: async (photo, variant, signal) => {
      const path = await findPhoto(photo, variant);
      if (!path) return downloadPhoto(photo, variant, signal);
      await database.runTransaction((transaction) =>
        transaction
          .update(cachedPhotos)
          .set({ lastUsedAt: Date.now() })
          .where(eq(cachedPhotos.path, path)),
      );
      return path;
    },
  };
};
