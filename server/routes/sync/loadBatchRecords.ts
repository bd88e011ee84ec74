import {
  createRecordIndex,
  type RecordIndex,
} from "@chalkline/common/records/recordIndex";
import { getReferencedIds } from "@chalkline/common/rules/references";
import type { Operation } from "@chalkline/common/schemas/operations";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { and, eq, ne, or, sql } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { isAnyId, selectRecordRows } from "../../database/readRecords";
import { IS_MEMBERSHIP, records } from "../../database/schema/records";

export interface BatchRecords {
  index: RecordIndex;
  /** The ids that the batch names and another project owns. */
  foreignIds: Set<string>;
}

const getAssigneeId = ({
  type,
  payload,
}: Operation): string | null | undefined => {
  if (type === "note.create") return payload.assigneeId;
  return type === "note.update" ? payload.changes.assigneeId : null;
};

/** Loads what `validateOperation` and `applyOperation` read for `operations`. */
export const loadBatchRecords = async (
  transaction: Database,
  project: Project,
  userId: string,
  operations: Operation[],
): Promise<BatchRecords> => {
  const referencedIds = [...new Set(operations.flatMap(getReferencedIds))];
  const userIds = [
    ...new Set([userId, ...operations.map(getAssigneeId)]),
  ].filter(Boolean);
  const referencedRows = await selectRecordRows(
    transaction,
    or(
      isAnyId(records.id, referencedIds),
      and(
        IS_MEMBERSHIP,
        sql`data->>'userId' = any(${sql.param(userIds)})`,
        eq(records.scopeId, project.id),
      ),
    ),
  );

  const index = createRecordIndex();
  const foreignIds = new Set<string>();
  const noteIds = new Set<string>();
  for (const { collection, record, scopeId } of referencedRows) {
    if (scopeId !== project.id && scopeId !== project.organizationId) {
      foreignIds.add(record.id);
      continue;
    }
    index.put(collection, record);
    if (collection === "notes") noteIds.add(record.id);
    if ("noteId" in record) noteIds.add(record.noteId);
  }

  if (noteIds.size > 0) {
    const noteRows = await selectRecordRows(
      transaction,
      and(
        or(
          isAnyId(records.id, [...noteIds]),
          isAnyId(records.noteId, [...noteIds]),
        ),
        ne(records.collection, "dispatches"),
      ),
    );
    for (const { collection, record, scopeId } of noteRows) {
      if (scopeId === project.id) index.put(collection, record);
    }
  }
  return { index, foreignIds };
};
