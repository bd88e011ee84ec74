import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";
import { throwStorageError } from "../errors";
import { readValuesByPrefix, type KeyValueStore } from "../keyValueStore";
import {
  getUnconfirmedOperations,
  isSaveEntry,
  outboxEntrySchema,
  type NewEntry,
  type OutboxEntry,
} from "./entries";

const SEQUENCE_DIGITS = 12;

export interface OutboxState {
  /** In the order in which they were queued. */
  entries: readonly OutboxEntry[];
  /** By photo id, from 0 to 1, for the uploads in flight. */
  uploadProgress: ReadonlyMap<string, number>;
}

/** Returns the changed entry, the same entry to keep it, or `null` to delete it. */
type EntryUpdater = (entry: OutboxEntry) => OutboxEntry | null;

type UnnumberedEntry = NewEntry & Pick<OutboxEntry, "projectName" | "queuedAt">;

export interface Outbox {
  store: StoreApi<OutboxState>;
  getEntries: () => readonly OutboxEntry[];
  /** @param onError - Receives the error of each entry that cannot be parsed. */
  load: (onError: (error: unknown) => void) => Promise<void>;
  /** Stores the entry in one write; rejects, and queues nothing, when that fails. */
  addEntry: (entry: UnnumberedEntry) => Promise<void>;
  /** Queues entries ahead of all others, under negative sequence numbers. */
  prependEntries: (entries: UnnumberedEntry[]) => Promise<void>;
  /** Also deletes a save that has nothing left to send. */
  updateEntries: (updateEntry: EntryUpdater) => Promise<void>;
}

const isComplete = (entry: OutboxEntry): boolean =>
  isSaveEntry(entry) &&
  entry.photoFiles.length === 0 &&
  getUnconfirmedOperations(entry).length === 0;

/** One account's queue. Memory changes only after the storage write succeeded. */
export const createOutbox = (
  storage: KeyValueStore,
  userId: string,
): Outbox => {
  const keyPrefix = `outbox/${userId}/`;
  const store = createStore<OutboxState>(() => ({
    entries: [],
    uploadProgress: new Map(),
  }));
  const writeLock = new Mutex();
  let lastSequence = 0;

  const getEntries = (): readonly OutboxEntry[] => store.getState().entries;
  const getKey = ({ sequence }: OutboxEntry): string =>
    keyPrefix + String(sequence).padStart(SEQUENCE_DIGITS, "0");
  const writeEntry = (entry: OutboxEntry): Promise<void> =>
    storage
      .setItem(getKey(entry), JSON.stringify(entry))
      .catch(throwStorageError);
  const writeNewEntry = async (
    newEntry: UnnumberedEntry,
    sequence: number,
  ): Promise<OutboxEntry> => {
    const entry = outboxEntrySchema.parse({
      ...newEntry,
      sequence,
      failure: null,
    });
    await writeEntry(entry);
    return entry;
  };

  return {
    store,
    getEntries,
    load: async (onError) => {
      const entries = await readValuesByPrefix(
        storage,
        keyPrefix,
        outboxEntrySchema,
        onError,
      );
      entries.sort((a, b) => a.sequence - b.sequence);
      lastSequence = Math.max(0, entries.at(-1)?.sequence ?? 0);
      store.setState({ entries });
    },
    addEntry: (newEntry) =>
      writeLock.runExclusive(async () => {
        lastSequence += 1;
        const entry = await writeNewEntry(newEntry, lastSequence);
        store.setState({ entries: [...getEntries(), entry] });
      }),
    prependEntries: (newEntries) =>
      writeLock.runExclusive(async () => {
        const firstSequence =
          Math.min(0, getEntries()[0]?.sequence ?? 0) - newEntries.length;
        const entries = await Promise.all(
          newEntries.map((entry, index) =>
            writeNewEntry(entry, firstSequence + index),
          ),
        );
        store.setState({ entries: [...entries, ...getEntries()] });
      }),
    updateEntries: (updateEntry) =>
      writeLock.runExclusive(async () => {
        const entries: OutboxEntry[] = [];
        const changedEntries: OutboxEntry[] = [];
        const deletedKeys: string[] = [];
        for (const entry of getEntries()) {
          const updatedEntry = updateEntry(entry);
          if (updatedEntry === entry) {
            entries.push(entry);
          } else if (!updatedEntry || isComplete(updatedEntry)) {
            deletedKeys.push(getKey(entry));
          } else {
            entries.push(updatedEntry);
            changedEntries.push(updatedEntry);
          }
        }
        // Deleting first frees space for the writes on a full disk.
        if (deletedKeys.length > 0) await storage.multiRemove(deletedKeys);
        await Promise.all(changedEntries.map(writeEntry));
        store.setState({ entries });
      }),
  };
};
