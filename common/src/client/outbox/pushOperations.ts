import type { ErrorBody } from "../../schemas/errors";
import { MAX_SYNC_OPERATIONS } from "../../schemas/limits";
import type { Operation } from "../../schemas/operations";
import { pushResponseSchema } from "../../schemas/sync";
import { RefusalError, toErrorBody, TransientError } from "../errors";
import { getUnblockedEntries } from "./dependencies";
import {
  getUnconfirmedOperations,
  isSaveEntry,
  type SaveEntry,
} from "./entries";
import type { SenderContext } from "./senderContext";

const BATCH_GROWTH_FACTOR = 2;

interface Batch {
  /** The entry of the first operation. A batch holds one project's operations. */
  firstEntry: SaveEntry;
  operations: Operation[];
}

/** Returns a function that pushes queued operations, in order, until none is left. */
export const createOperationPusher = ({
  api,
  outbox,
  replicaClient,
  getNow,
  runAttempt,
}: SenderContext): (() => Promise<void>) => {
  /** Notes with an operation that fails even alone; they go after the others. */
  const deferredNoteIds = new Set<string>();
  let batchSize = MAX_SYNC_OPERATIONS;
  let internalErrorCount = 0;

  const takeBatch = (): Batch | null => {
    const saves = getUnblockedEntries(outbox.getEntries())
      .filter(isSaveEntry)
      .filter((entry) => getUnconfirmedOperations(entry).length > 0);
    if (saves.every(({ noteId }) => deferredNoteIds.has(noteId)))
      deferredNoteIds.clear();
    const readySaves = saves.filter(
      ({ noteId }) => !deferredNoteIds.has(noteId),
    );
    const [firstEntry] = readySaves;
    if (!firstEntry) return null;
    const operations = readySaves
      .filter(({ projectId }) => projectId === firstEntry.projectId)
      .flatMap(getUnconfirmedOperations)
      .slice(0, batchSize);
    return { firstEntry, operations };
  };

  /** @param errorsByOperationId - `null` for a confirmed operation. */
  const recordResults = (
    errorsByOperationId: Map<string | null, ErrorBody | null>,
  ): Promise<void> =>
    outbox.updateEntries((entry) => {
      if (!isSaveEntry(entry)) return entry;
      const answeredIds = entry.operations
        .map(({ id }) => id)
        .filter((id) => errorsByOperationId.has(id));
      if (answeredIds.length === 0) return entry;
      return {
        ...entry,
        confirmedOperationIds: [
          ...entry.confirmedOperationIds,
          ...answeredIds.filter((id) => !errorsByOperationId.get(id)),
        ],
        failure:
          answeredIds.map((id) => errorsByOperationId.get(id)).find(Boolean) ??
          entry.failure,
      };
    });

  const sendBatch = async ({
    firstEntry,
    operations,
  }: Batch): Promise<void> => {
    const cursor = await replicaClient.readCursor(firstEntry.projectId);
    const { results, records } = await api.request({
      method: "POST",
      path: "/sync",
      body: { sentAt: getNow().toISOString(), cursor, operations },
      schema: pushResponseSchema.refine((response) =>
        operations.every(({ id }, index) => response.results[index]?.id === id),
      ),
    });
    await replicaClient.storeRecords(firstEntry.projectId, records);
    await recordResults(
      new Map(
        results.map((result) => [
          result.id,
          result.status === "rejected" ? result.error : null,
        ]),
      ),
    );
  };

  /** Narrows the batch when its content may be the cause; otherwise rethrows. */
  const handleFailure = async (
    { firstEntry, operations }: Batch,
    error: unknown,
  ): Promise<void> => {
    if (error instanceof RefusalError && error.code === "cursor_invalid") {
      // The pull queues what the restored server has lost, ahead of this batch.
      void replicaClient.refresh();
      throw new TransientError("server_error", error.message, error.status);
    }
    const isRefused =
      error instanceof RefusalError &&
      (error.status === 400 || error.status === 413);
    const isTimeout =
      error instanceof TransientError && error.code === "timeout";
    const isInternalError =
      error instanceof TransientError && error.status === 500;
    internalErrorCount = isInternalError ? internalErrorCount + 1 : 0;
    if (!isRefused && !isTimeout && internalErrorCount < 2) throw error;

    if (operations.length > 1) {
      batchSize = Math.ceil(operations.length / 2);
    } else if (isRefused) {
      await recordResults(
        new Map(operations.map(({ id }) => [id, toErrorBody(error)])),
      );
    } else {
      deferredNoteIds.add(firstEntry.noteId);
      throw error;
    }
  };

  const sendBatches = async (): Promise<void> => {
    for (let batch = takeBatch(); batch; batch = takeBatch()) {
      try {
        await sendBatch(batch);
        batchSize = Math.min(
          MAX_SYNC_OPERATIONS,
          batchSize * BATCH_GROWTH_FACTOR,
        );
      } catch (error) {
        await handleFailure(batch, error);
      }
    }
    batchSize = MAX_SYNC_OPERATIONS;
    internalErrorCount = 0;
  };

  return () => runAttempt(sendBatches);
};
