import type { RecordReader } from "@chalkline/common/records/recordIndex";
import { applyOperation } from "@chalkline/common/rules/applyOperation";
import {
  getNoteId,
  getReferencedIds,
} from "@chalkline/common/rules/references";
import { validateOperation } from "@chalkline/common/rules/validateOperation";
import type { Operation } from "@chalkline/common/schemas/operations";
import {
  COLLECTIONS,
  flattenRecords,
  groupRecords,
  type RecordEntry,
  type Records,
} from "@chalkline/common/schemas/records/collections";
import type {
  Note,
  NoteVersion,
} from "@chalkline/common/schemas/records/notes";
import type { OperationResult } from "@chalkline/common/schemas/sync";
import type { ConfirmedResult } from "./appliedOperations";
import type { BatchRecords } from "./loadBatchRecords";

interface Batch extends BatchRecords {
  operations: Operation[];
  earlierResults: ConfirmedResult[];
  userId: string;
  now: string;
}

export interface Evaluation {
  /** One per operation, in order. */
  results: OperationResult[];
  /** The results of the operations that this batch applied for the first time. */
  newResults: ConfirmedResult[];
  changed: Records;
  /** Current records of repeated and no-op operations, which the client may lack. */
  unchanged: RecordEntry[];
  versions: NoteVersion[];
  /** By id: each changed note before this batch; `undefined` for a new one. */
  previousNotes: Map<string, Note | undefined>;
}

const getEntryKey = ({ collection, record }: RecordEntry): string =>
  `${collection}/${record.id}`;

const listReferencedEntries = (
  operation: Operation,
  records: RecordReader,
): RecordEntry[] =>
  getReferencedIds(operation).flatMap((id) =>
    COLLECTIONS.flatMap((collection) => {
      const record = records.get(collection, id);
      return record && collection !== "libraryItems"
        ? [{ collection, record }]
        : [];
    }),
  );

/** Runs a project's operations in order, in memory; each one sees the effect of those before. */
export const evaluateBatch = ({
  operations,
  earlierResults,
  index,
  foreignIds,
  userId,
  now,
}: Batch): Evaluation => {
  const resultsById = new Map(
    earlierResults.map((result) => [result.id, result]),
  );
  const changedEntries = new Map<string, RecordEntry>();
  const previousNotes = new Map<string, Note | undefined>();
  const ineffectiveOperations: Operation[] = [];
  const newResults: ConfirmedResult[] = [];
  const versions: NoteVersion[] = [];

  const evaluateOperation = (operation: Operation): OperationResult => {
    const { id } = operation;
    const earlierResult = resultsById.get(id);
    if (earlierResult) {
      ineffectiveOperations.push(operation);
      return earlierResult;
    }

    const foreignId = getReferencedIds(operation).find((referencedId) =>
      foreignIds.has(referencedId),
    );
    const error =
      validateOperation(operation, userId, index) ??
      (foreignId
        ? {
            code: "id_in_use",
            message: `id ${foreignId} belongs to another project`,
          }
        : null);
    if (error) return { id, status: "rejected", error };

    const noteId = getNoteId(operation, index);
    if (noteId && !previousNotes.has(noteId))
      previousNotes.set(noteId, index.get("notes", noteId));

    const outcome = applyOperation(operation, { records: index, userId, now });
    const entries = flattenRecords(outcome.changed);
    if (entries.length === 0) ineffectiveOperations.push(operation);
    for (const entry of entries) changedEntries.set(getEntryKey(entry), entry);
    index.putAll(outcome.changed);
    versions.push(...(outcome.versions ?? []));

    const result: ConfirmedResult = {
      id,
      status: outcome.isSuperseded ? "superseded" : "applied",
    };
    resultsById.set(id, result);
    newResults.push(result);
    return result;
  };

  const results = operations.map(evaluateOperation);
  const unchangedEntries = new Map(
    ineffectiveOperations
      .flatMap((operation) => listReferencedEntries(operation, index))
      .map((entry) => [getEntryKey(entry), entry]),
  );
  const unchanged = [...unchangedEntries.values()].filter(
    (entry) => !changedEntries.has(getEntryKey(entry)),
  );
  return {
    results,
    newResults,
    changed: groupRecords(changedEntries.values()),
    unchanged,
    versions,
    previousNotes,
  };
};
