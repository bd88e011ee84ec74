import { Mutex } from "async-mutex";
import { v4 as createUuid } from "uuid";
import type { OperationInput } from "../../schemas/operations";
import { RefusalError } from "../errors";
import { collectDependents } from "./dependencies";
import {
  clearFailure,
  getConfirmedPhotoFiles,
  isSaveEntry,
  type NewEntry,
  type OutboxEntry,
  type PhotoFile,
  type RequestEntry,
  type SaveEntry,
} from "./entries";
import { prepareOperations } from "./prepareOperations";
import type { SenderContext } from "./senderContext";
import type { PhotoStorage } from "./uploadPhotos";

export interface NoteSave {
  noteId: string;
  operations: OperationInput[];
  /** The files of new photos, already in the documents directory. */
  photoFiles?: PhotoFile[];
}

/** What a user does to the outbox. */
export interface OutboxActions {
  /**
   * Validates and durably queues changes to one note of the active project.
   * Rejects, and queues nothing, when a rule or the storage refuses them.
   */
  saveNote: (save: NoteSave) => Promise<void>;
  /** Durably queues a forward, a chat message or a report. */
  enqueueRequest: (entry: NewEntry<RequestEntry>) => Promise<void>;
  /** Queues a failed entry again, with the entries that depend on it. */
  retryEntry: (sequence: number) => Promise<void>;
  /** Deletes an entry, the entries that depend on it, and their photo files. */
  discardEntry: (sequence: number) => Promise<void>;
}

export const createOutboxActions = (
  { outbox, replicaClient, getNow }: SenderContext,
  userId: string,
  photoStorage: PhotoStorage,
): OutboxActions => {
  const saveLock = new Mutex();

  const findProjectName = (projectId: string): string | undefined =>
    replicaClient.store.getState().projects?.find(({ id }) => id === projectId)
      ?.name;

  const addEntry = (entry: NewEntry): Promise<void> =>
    outbox.addEntry({
      ...entry,
      projectName: findProjectName(entry.projectId) ?? "",
      queuedAt: getNow().toISOString(),
    });

  const getWithDependents = (sequence: number): Map<number, OutboxEntry> => {
    const entries = outbox.getEntries();
    const collected = collectDependents(
      entries,
      entries.filter((entry) => entry.sequence === sequence),
    );
    return new Map([...collected].map((entry) => [entry.sequence, entry]));
  };

  /** The server has these photos' metadata, and would wait for their bytes forever. */
  const enqueuePhotoDeletion = async (entry: SaveEntry): Promise<void> => {
    const { projectId, noteId, title } = entry;
    const operations = getConfirmedPhotoFiles(entry).map(({ photoId }) => ({
      id: createUuid(),
      projectId,
      type: "photo.delete" as const,
      payload: { id: photoId },
    }));
    if (operations.length === 0 || !findProjectName(projectId)) return;
    await addEntry({
      kind: "save",
      projectId,
      noteId,
      title,
      operations,
      confirmedOperationIds: [],
      photoFiles: [],
    });
  };

  return {
    enqueueRequest: addEntry,
    saveNote: ({ noteId, operations: inputs, photoFiles = [] }) =>
      saveLock.runExclusive(async () => {
        const { activeProjectId: projectId, records } =
          replicaClient.store.getState();
        if (!projectId)
          throw new RefusalError({
            code: "not_a_member",
            message: "activeProjectId is null",
          });
        const { operations, title } = prepareOperations(inputs, {
          projectId,
          noteId,
          userId,
          records,
          now: getNow().toISOString(),
        });
        if (operations.length === 0) return;
        const newFiles = photoFiles.filter(
          ({ photoId }) => !records.get("notePhotos", photoId),
        );
        await addEntry({
          kind: "save",
          projectId,
          noteId,
          title,
          operations,
          confirmedOperationIds: [],
          photoFiles: newFiles,
        });
      }),
    retryEntry: (sequence) => {
      const retriedEntries = getWithDependents(sequence);
      return outbox.updateEntries((entry) =>
        retriedEntries.has(entry.sequence) ? clearFailure(entry) : entry,
      );
    },
    discardEntry: async (sequence) => {
      const discardedEntries = getWithDependents(sequence);
      await outbox.updateEntries((entry) =>
        discardedEntries.has(entry.sequence) ? null : entry,
      );
      for (const entry of discardedEntries.values()) {
        if (entry.kind === "message" && entry.pdfPath)
          await photoStorage.deleteFile(entry.pdfPath);
        if (!isSaveEntry(entry)) continue;
        await enqueuePhotoDeletion(entry);
        await Promise.all(
          entry.photoFiles.map(({ path }) => photoStorage.deleteFile(path)),
        );
      }
    },
  };
};
