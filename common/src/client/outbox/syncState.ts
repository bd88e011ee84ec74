import { isSaveEntry, type OutboxEntry, type SaveEntry } from "./entries";

/** `local` is a draft, which is not in the outbox. */
export type SyncState = "local" | "pending" | "synced" | "failed";

const NO_ENTRIES: readonly SaveEntry[] = [];
const indexCache = new WeakMap<
  readonly OutboxEntry[],
  Map<string, SaveEntry[]>
>();

const indexByNoteId = (
  entries: readonly OutboxEntry[],
): Map<string, SaveEntry[]> => {
  const index = new Map<string, SaveEntry[]>();
  for (const entry of entries.filter(isSaveEntry))
    index.set(entry.noteId, [...(index.get(entry.noteId) ?? []), entry]);
  indexCache.set(entries, index);
  return index;
};

/** Returns a note's queued saves; the same array while `entries` is the same. */
export const getNoteSaves = (
  entries: readonly OutboxEntry[],
  noteId: string,
): readonly SaveEntry[] =>
  (indexCache.get(entries) ?? indexByNoteId(entries)).get(noteId) ?? NO_ENTRIES;

export const getSyncState = (
  entries: readonly OutboxEntry[],
  noteId: string,
): SyncState => {
  const saves = getNoteSaves(entries, noteId);
  if (saves.some(({ failure }) => failure)) return "failed";
  return saves.length > 0 ? "pending" : "synced";
};
