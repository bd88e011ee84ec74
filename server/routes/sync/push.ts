import { describeValidationError } from "@chalkline/common/schemas/errors";
import {
  operationSchema,
  type Operation,
} from "@chalkline/common/schemas/operations";
import {
  groupRecords,
  type RecordEntry,
} from "@chalkline/common/schemas/records/collections";
import type {
  OperationResult,
  PushRequest,
  PushResponse,
} from "@chalkline/common/schemas/sync";
import { z } from "zod";
import type { ServerContext } from "../../context";
import { findProjectAccess } from "../access";
import { loadEarlierResults } from "./appliedOperations";
import { correctOperationTimes } from "./clock";
import { commitBatch, type BatchOutcome } from "./commitBatch";

interface ProjectBatch {
  operations: Operation[];
  /** Each operation's index in the request. */
  requestIndexes: number[];
}

const rawIdSchema = z.object({ id: z.string() });

const pushProjectBatch = async (
  context: ServerContext,
  userId: string,
  projectId: string,
  operations: Operation[],
  cursor: string | undefined,
): Promise<BatchOutcome> => {
  const access = await findProjectAccess(context.database, userId, projectId);
  if (access) return commitBatch(context, access, operations, cursor);
  const error = {
    code: "not_a_member",
    message: `user is not an active member of project ${projectId}`,
  };
  // An operation may have committed before the removal, with its reply lost.
  const earlierResults = await loadEarlierResults(
    context.database,
    projectId,
    operations,
  );
  const resultsById = new Map(
    earlierResults.map((result) => [result.id, result]),
  );
  return {
    results: operations.map(
      ({ id }) => resultsById.get(id) ?? { id, status: "rejected", error },
    ),
    entries: [],
  };
};

/** Applies the operations of `POST /sync`, with one transaction per project. */
export const pushOperations = async (
  context: ServerContext,
  userId: string,
  { sentAt, cursor, operations: rawOperations }: PushRequest,
): Promise<PushResponse> => {
  const now = context.getNow();
  const results: OperationResult[] = [];
  const batchesByProjectId = new Map<string, ProjectBatch>();

  for (const [requestIndex, rawOperation] of rawOperations.entries()) {
    const parsed = operationSchema.safeParse(rawOperation);
    if (!parsed.success) {
      const id = rawIdSchema.safeParse(rawOperation).data?.id ?? null;
      results[requestIndex] = {
        id,
        status: "rejected",
        error: describeValidationError(parsed.error),
      };
      continue;
    }
    const batch = batchesByProjectId.get(parsed.data.projectId) ?? {
      operations: [],
      requestIndexes: [],
    };
    batch.operations.push(correctOperationTimes(parsed.data, sentAt, now));
    batch.requestIndexes.push(requestIndex);
    batchesByProjectId.set(parsed.data.projectId, batch);
  }

  const entries: RecordEntry[] = [];
  for (const [
    projectId,
    { operations, requestIndexes },
  ] of batchesByProjectId) {
    const outcome = await pushProjectBatch(
      context,
      userId,
      projectId,
      operations,
      cursor ?? undefined,
    );
    entries.push(...outcome.entries);
    for (const [batchIndex, requestIndex] of requestIndexes.entries()) {
      const result = outcome.results[batchIndex];
      if (result) results[requestIndex] = result;
    }
  }
  return { results, records: groupRecords(entries) };
};
