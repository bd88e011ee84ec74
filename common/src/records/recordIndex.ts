import {
  flattenRecords,
  type Collection,
  type RecordOf,
  type Records,
  type SyncedRecord,
} from "../schemas/records/collections";

/** The collections whose records have a `noteId`. */
export type NoteCollection =
  "notePhotos" | "noteLinks" | "statusChanges" | "dispatches";

/**
 * Read access to one project's records. A returned array keeps its identity
 * until one of its records changes, so callers can memoize on it.
 */
export interface RecordReader {
  /** Returns a deleted record too; check `deletedAt`. */
  get: <Name extends Collection>(
    collection: Name,
    id: string,
  ) => RecordOf<Name> | undefined;
  /** Returns the records that are not deleted. */
  getAll: <Name extends Collection>(
    collection: Name,
  ) => readonly RecordOf<Name>[];
  /** Returns a new array on every call. */
  getDeleted: <Name extends Collection>(collection: Name) => RecordOf<Name>[];
  /** Returns a note's records that are not deleted. */
  getByNote: <Name extends NoteCollection>(
    collection: Name,
    noteId: string,
  ) => readonly RecordOf<Name>[];
}

export interface RecordIndex extends RecordReader {
  put: (collection: Collection, record: SyncedRecord) => void;
  putAll: (records: Records) => void;
  remove: (collection: Collection, id: string) => void;
}

interface Table {
  byId: Map<string, SyncedRecord>;
  byNoteId: Map<string, readonly SyncedRecord[]>;
  cachedList: readonly SyncedRecord[] | null;
}

const NO_RECORDS: readonly SyncedRecord[] = [];

/** Replaces, appends or (when `isListed` is false) removes `record` in its note's list. */
const updateNoteList = (
  table: Table,
  record: SyncedRecord,
  isListed: boolean,
): void => {
  if (!("noteId" in record)) return;
  const siblings = table.byNoteId.get(record.noteId) ?? NO_RECORDS;
  const index = siblings.findIndex(({ id }) => id === record.id);
  const replacement = isListed ? [record] : [];
  table.byNoteId.set(
    record.noteId,
    index === -1
      ? siblings.concat(replacement)
      : siblings.slice(0, index).concat(replacement, siblings.slice(index + 1)),
  );
};

export const createRecordIndex = (
  initialRecords: Records = {},
): RecordIndex => {
  const tables: Partial<Record<Collection, Table>> = {};

  const getTable = (collection: Collection): Table =>
    (tables[collection] ??= {
      byId: new Map(),
      byNoteId: new Map(),
      cachedList: null,
    });

  const put = (collection: Collection, record: SyncedRecord): void => {
    const table = getTable(collection);
    table.byId.set(record.id, record);
    table.cachedList = null;
    updateNoteList(table, record, record.deletedAt === null);
  };

  const putAll = (records: Records): void => {
    for (const { collection, record } of flattenRecords(records))
      put(collection, record);
  };

  putAll(initialRecords);

  return {
    put,
    putAll,
    remove: (collection, id) => {
      const table = getTable(collection);
      const record = table.byId.get(id);
      if (!record) return;
      table.byId.delete(id);
      table.cachedList = null;
      updateNoteList(table, record, false);
    },
    get: <Name extends Collection>(collection: Name, id: string) =>
      getTable(collection).byId.get(id) as RecordOf<Name> | undefined,
    getAll: <Name extends Collection>(collection: Name) => {
      const table = getTable(collection);
      table.cachedList ??= [...table.byId.values()].filter(
        (record) => record.deletedAt === null,
      );
      return table.cachedList as readonly RecordOf<Name>[];
    },
    getDeleted: <Name extends Collection>(collection: Name) =>
      [...getTable(collection).byId.values()].filter(
        (record) => record.deletedAt !== null,
      ) as RecordOf<Name>[],
    getByNote: <Name extends NoteCollection>(
      collection: Name,
      noteId: string,
    ) =>
      (getTable(collection).byNoteId.get(noteId) ??
        NO_RECORDS) as readonly RecordOf<Name>[],
  };
};
