import isEqual from "fast-deep-equal";
import { createIdInterner } from "../records/internIds";
import { createRecordIndex, type RecordReader } from "../records/recordIndex";
import { applyOperation } from "../rules/applyOperation";
import type { Operation } from "../schemas/operations";
import {
  COLLECTIONS,
  flattenRecords,
  type Collection,
  type RecordEntry,
  type Records,
  type SyncedRecord,
} from "../schemas/records/collections";

/** The active project in memory: confirmed records, with pending operations on top. */
export interface ProjectRecords {
  /** Returns a new object each time, so that a store's subscribers see a change. */
  createReader: () => RecordReader;
  mergeConfirmed: (records: Records) => void;
  setPendingOperations: (operations: Operation[]) => void;
}

interface UndoStep {
  collection: Collection;
  id: string;
  replacedRecord: SyncedRecord | undefined;
}

/** Conflicts are the server's to decide; until then a pending edit stays visible. */
const rebaseOperation = (
  operation: Operation,
  records: RecordReader,
): Operation => {
  switch (operation.type) {
    case "note.update":
      return {
        ...operation,
        payload: {
          ...operation.payload,
          previous: records.get("notes", operation.payload.id),
        },
      };
    case "photo.save":
      return {
        ...operation,
        payload: {
          ...operation.payload,
          previous: records.get("notePhotos", operation.payload.id),
        },
      };
    default:
      return operation;
  }
};

export const createProjectRecords = (userId: string): ProjectRecords => {
  const index = createRecordIndex();
  const internIds = createIdInterner();
  const undoLog: UndoStep[] = [];
  let pendingOperations: Operation[] = [];

  /** @param earlierResults - Reused when equal, so that unaffected rows don't render again. */
  const applyPending = (
    operations: Operation[],
    earlierResults: RecordEntry[] = [],
  ): void => {
    const context = { records: index, userId, now: new Date().toISOString() };
    for (const operation of operations) {
      const { changed } = applyOperation(
        rebaseOperation(operation, index),
        context,
      );
      for (const { collection, record } of flattenRecords(changed)) {
        undoLog.push({
          collection,
          id: record.id,
          replacedRecord: index.get(collection, record.id),
        });
        index.put(collection, record);
      }
    }
    for (const { collection, record } of earlierResults) {
      if (isEqual(record, index.get(collection, record.id)))
        index.put(collection, record);
    }
  };

  /** Returns the records as they were with the pending operations applied. */
  const undoPending = (): RecordEntry[] => {
    const results = undoLog.flatMap(({ collection, id }) => {
      const record = index.get(collection, id);
      return record ? [{ collection, record }] : [];
    });
    for (const { collection, id, replacedRecord } of undoLog
      .splice(0)
      .reverse()) {
      if (replacedRecord) index.put(collection, replacedRecord);
      else index.remove(collection, id);
    }
    return results;
  };

  return {
    createReader: () => ({
      get: index.get,
      getAll: index.getAll,
      getDeleted: index.getDeleted,
      getByNote: index.getByNote,
    }),
    mergeConfirmed: (records) => {
      const earlierResults = undoPending();
      for (const collection of COLLECTIONS) {
        for (const record of records[collection] ?? []) {
          if (
            record.version <= (index.get(collection, record.id)?.version ?? 0)
          )
            continue;
          internIds(record);
          index.put(collection, record);
        }
      }
      applyPending(pendingOperations, earlierResults);
    },
    setPendingOperations: (operations) => {
      const isAppend = pendingOperations.every(
        (operation, position) => operation === operations[position],
      );
      if (isAppend) applyPending(operations.slice(pendingOperations.length));
      else applyPending(operations, undoPending());
      pendingOperations = operations;
    },
  };
};
