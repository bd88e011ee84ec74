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

type NoteLists = Map<string, readonly SyncedRecord[]>;

interface Table {
  byId: Map<string, SyncedRecord>;
  /** Built on first use, which keeps it out of the time to open a project. */
  byNoteId: NoteLists | null;
  cachedList: readonly SyncedRecord[] | null;
}

const NO_RECORDS: readonly SyncedRecord[] = [];

/** Replaces, appends or (when `isListed` is false) removes `record` in its note's list. */
const updateNoteList = (
  byNoteId: NoteLists,
  record: SyncedRecord,
  isListed: boolean,
): void => {
  if (!("noteId" in record)) return;
  const siblings = byNoteId.get(record.noteId) ?? NO_RECORDS;
  const index = siblings.findIndex(({ id }) => id === record.id);
  const replacement = isListed ? [record] : [];
  byNoteId.set(
    record.noteId,
    index === -1
      ? siblings.concat(replacement)
      : siblings.slice(0, index).concat(replacement, siblings.slice(index + 1)),
  );
};

const getNoteLists = (table: Table): NoteLists => {
  if (!table.byNoteId) {
    table.byNoteId = new Map();
    for (const record of table.byId.values())
      updateNoteList(table.byNoteId, record, record.deletedAt === null);
  }
  return table.byNoteId;
};

export const createRecordIndex = (
  initialRecords: Records = {},
): RecordIndex => {
  const tables: Partial<Record<Collection, Table>> = {};

  const getTable = (collection: Collection): Table =>
    (tables[collection] ??= {
      byId: new Map(),
      byNoteId: null,
      cachedList: null,
    });

  const put = (collection: Collection, record: SyncedRecord): void => {
    const table = getTable(collection);
    table.byId.set(record.id, record);
    table.cachedList = null;
    if (table.byNoteId)
      updateNoteList(table.byNoteId, record, record.deletedAt === null);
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
      if (table.byNoteId) updateNoteList(table.byNoteId, record, false);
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
      (getNoteLists(getTable(collection)).get(noteId) ??
        NO_RECORDS) as readonly RecordOf<Name>[],
  };
};
