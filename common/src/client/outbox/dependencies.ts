import { getReferencedIds } from "../../rules/references";
import type { Operation } from "../../schemas/operations";
import {
  getEntryNoteIds,
  getUnconfirmedOperations,
  isSaveEntry,
  type OutboxEntry,
  type SaveEntry,
} from "./entries";

const isOperationDependent = (
  later: Operation,
  earlier: Operation,
): boolean => {
  switch (earlier.type) {
    case "note.changeStatus":
      return later.type === "note.changeStatus";
    case "note.update":
      // Only the assignee may start or resolve a note.
      return (
        later.type === "note.changeStatus" &&
        earlier.payload.changes.assigneeId !== undefined
      );
    case "photo.save":
    case "link.save":
      return getReferencedIds(later).includes(earlier.payload.id);
    default:
      return false;
  }
};

/** Tells whether `later` is meaningless unless `earlier` is confirmed. */
const isEntryDependent = (later: OutboxEntry, earlier: SaveEntry): boolean => {
  if (
    later.sequence <= earlier.sequence ||
    !getEntryNoteIds(later).includes(earlier.noteId)
  )
    return false;
  const operations = getUnconfirmedOperations(earlier);
  if (operations.some(({ type }) => type === "note.create")) return true;
  if (later.kind === "forward") return operations.length > 0;
  return (
    isSaveEntry(later) &&
    getUnconfirmedOperations(later).some((laterOperation) =>
      operations.some((operation) =>
        isOperationDependent(laterOperation, operation),
      ),
    )
  );
};

/** Returns `roots` and every entry that depends on one, directly or not. */
export const collectDependents = (
  entries: readonly OutboxEntry[],
  roots: readonly OutboxEntry[],
): Set<OutboxEntry> => {
  const collected = new Set(roots);
  const collectedSavesByNoteId = new Map<string, SaveEntry[]>();
  const getCollectedSaves = (noteId: string): SaveEntry[] =>
    collectedSavesByNoteId.get(noteId) ?? [];
  if (roots.length === 0) return collected;

  for (const entry of entries) {
    if (
      getEntryNoteIds(entry)
        .flatMap(getCollectedSaves)
        .some((save) => isEntryDependent(entry, save))
    )
      collected.add(entry);
    if (collected.has(entry) && isSaveEntry(entry)) {
      collectedSavesByNoteId.set(entry.noteId, [
        ...getCollectedSaves(entry.noteId),
        entry,
      ]);
    }
  }
  return collected;
};

/** Returns the entries that have not failed and depend on none that has. */
export const getUnblockedEntries = (
  entries: readonly OutboxEntry[],
): OutboxEntry[] => {
  const blockedEntries = collectDependents(
    entries,
    entries.filter(({ failure }) => failure),
  );
  return entries.filter((entry) => !blockedEntries.has(entry));
};
