import { v4 as createUuid } from "uuid";
import {
  createRecordIndex,
  type RecordReader,
} from "../../records/recordIndex";
import { applyOperation } from "../../rules/applyOperation";
import { validateOperation } from "../../rules/validateOperation";
import { describeValidationError } from "../../schemas/errors";
import {
  operationSchema,
  type Operation,
  type OperationInput,
} from "../../schemas/operations";
import { RefusalError } from "../errors";

interface PrepareContext {
  projectId: string;
  noteId: string;
  userId: string;
  records: RecordReader;
  now: string;
}

/**
 * Runs the server's checks over one save, without changing `records`.
 * Operations that change nothing, as after a second tap on Save, are dropped.
 *
 * @returns The operations, and the note's title after them.
 * @throws RefusalError for the first invalid operation.
 */
export const prepareOperations = (
  inputs: OperationInput[],
  { projectId, noteId, userId, records, now }: PrepareContext,
): { operations: Operation[]; title: string } => {
  const noteRecords = createRecordIndex({
    notePhotos: [...records.getByNote("notePhotos", noteId)],
    noteLinks: [...records.getByNote("noteLinks", noteId)],
  });
  const reader: RecordReader = {
    ...records,
    get: (collection, id) =>
      noteRecords.get(collection, id) ?? records.get(collection, id),
    getByNote: noteRecords.getByNote,
  };

  const operations: Operation[] = [];
  for (const input of inputs) {
    const parsed = operationSchema.safeParse({
      ...input,
      id: createUuid(),
      projectId,
    });
    if (!parsed.success)
      throw new RefusalError(describeValidationError(parsed.error));
    const error = validateOperation(parsed.data, userId, reader);
    if (error) throw new RefusalError(error);

    const { changed } = applyOperation(parsed.data, {
      records: reader,
      userId,
      now,
    });
    noteRecords.putAll(changed);
    if (Object.keys(changed).length > 0) operations.push(parsed.data);
  }
  return { operations, title: reader.get("notes", noteId)?.title ?? "" };
};
