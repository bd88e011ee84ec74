import type { ErrorBody } from "../../schemas/errors";
import { uploadResponseSchema } from "../../schemas/media";
import type { NotePhoto } from "../../schemas/records/notes";
import { RefusalError, toErrorBody, TransientError } from "../errors";
import {
  getConfirmedPhotoFiles,
  isSaveEntry,
  type OutboxEntry,
  type PhotoFile,
  type SaveEntry,
} from "./entries";
import type { SenderContext } from "./senderContext";

const MAX_CONCURRENT_UPLOADS = 2;

/** The device's files, by path relative to the documents directory. */
export interface PhotoStorage {
  hasFile: (path: string) => Promise<boolean>;
  deleteFile: (path: string) => Promise<void>;
  /** Takes over a file that the server now has, to cache or delete it. */
  releaseFile: (file: PhotoFile, projectId: string) => Promise<void>;
  /** Takes the best copy of a photo back for upload; `null` when the device has none. */
  reclaimFile: (photo: NotePhoto) => Promise<PhotoFile | null>;
}

interface Upload {
  entry: SaveEntry;
  file: PhotoFile;
}

/** A photo's bytes follow once its metadata is confirmed. */
const listReadyUploads = (entries: readonly OutboxEntry[]): Upload[] =>
  entries.filter(isSaveEntry).flatMap((entry) =>
    getConfirmedPhotoFiles(entry)
      .filter(({ isRefused }) => !isRefused)
      .map((file) => ({ entry, file })),
  );

/** Returns a function that uploads queued photos until none is left or one fails. */
export const createPhotoUploader = (
  { api, outbox, replicaClient, runAttempt }: SenderContext,
  photoStorage: PhotoStorage,
): (() => Promise<void>) => {
  const failureCounts = new Map<string, number>();
  let concurrency = MAX_CONCURRENT_UPLOADS;

  /** Photos of a queued forward go first; one that keeps failing goes last. */
  const listPrioritizedUploads = (): Upload[] => {
    const entries = outbox.getEntries();
    const forwardedNoteIds = new Set(
      entries.flatMap((entry) =>
        entry.kind === "forward" ? [entry.noteId] : [],
      ),
    );
    const getRank = ({ entry, file }: Upload): number =>
      (failureCounts.get(file.photoId) ?? 0) +
      (forwardedNoteIds.has(entry.noteId) ? 0 : 1);
    return listReadyUploads(entries).sort((a, b) => getRank(a) - getRank(b));
  };

  const setProgress = (photoId: string, fraction: number | null): void => {
    const uploadProgress = new Map(outbox.store.getState().uploadProgress);
    if (fraction === null) uploadProgress.delete(photoId);
    else uploadProgress.set(photoId, fraction);
    outbox.store.setState({ uploadProgress });
  };

  /** Resolves with the refusal, or with `null` when the bytes need no further attempt. */
  const sendPhoto = async ({
    entry: { projectId },
    file,
  }: Upload): Promise<ErrorBody | null> => {
    if (!(await photoStorage.hasFile(file.path))) {
      return {
        code: "photo_missing",
        message: `photo file ${file.path} does not exist`,
      };
    }
    try {
      const { records } = await api.upload({
        path: "/media",
        fields: { id: file.photoId, projectId, kind: "photo" },
        file: file.path,
        mimeType: "image/jpeg",
        schema: uploadResponseSchema,
        onProgress: (fraction) => {
          setProgress(file.photoId, fraction);
        },
      });
      await replicaClient.storeRecords(projectId, records);
      return null;
    } catch (error) {
      if (!(error instanceof RefusalError)) throw error;
      return error.code === "photo_deleted" ? null : toErrorBody(error);
    } finally {
      setProgress(file.photoId, null);
    }
  };

  const uploadPhoto = async (upload: Upload): Promise<void> => {
    const failure = await sendPhoto(upload);
    await outbox.updateEntries((entry) => {
      if (!isSaveEntry(entry) || entry.sequence !== upload.entry.sequence)
        return entry;
      const photoFiles = entry.photoFiles.filter(
        ({ photoId }) => photoId !== upload.file.photoId,
      );
      return failure
        ? {
            ...entry,
            failure,
            photoFiles: [...photoFiles, { ...upload.file, isRefused: true }],
          }
        : { ...entry, photoFiles };
    });
    // Discard deletes the file, also during its upload.
    if (!failure && (await photoStorage.hasFile(upload.file.path)))
      await photoStorage.releaseFile(upload.file, upload.entry.projectId);
  };

  const recordFailure = ({ photoId }: PhotoFile, error: unknown): void => {
    if (error instanceof TransientError && error.code === "timeout")
      concurrency = 1;
    // Without a connection every photo fails, which says nothing about this one.
    if (replicaClient.socket.isOpen())
      failureCounts.set(photoId, (failureCounts.get(photoId) ?? 0) + 1);
  };

  return async () => {
    const transfers = new Map<string, Promise<void>>();
    const errors: unknown[] = [];

    const startTransfers = (): void => {
      const waitingUploads = listPrioritizedUploads().filter(
        ({ file }) => !transfers.has(file.photoId),
      );
      for (const upload of waitingUploads.slice(
        0,
        concurrency - transfers.size,
      )) {
        const transfer = runAttempt(() => uploadPhoto(upload))
          .catch((error: unknown) => {
            recordFailure(upload.file, error);
            errors.push(error);
          })
          .finally(() => transfers.delete(upload.file.photoId));
        transfers.set(upload.file.photoId, transfer);
      }
    };

    startTransfers();
    while (transfers.size > 0) {
      await Promise.race(transfers.values());
      if (errors.length === 0) startTransfers();
    }
    if (errors.length > 0) throw errors[0];
    concurrency = MAX_CONCURRENT_UPLOADS;
    failureCounts.clear();
  };
};
