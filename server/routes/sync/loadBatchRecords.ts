import {
  createRecordIndex,
  type RecordIndex,
} from "@chalkline/common/records/recordIndex";
import { getReferencedIds } from "@chalkline/common/rules/references";
import type { Operation } from "@chalkline/common/schemas/operations";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { Database } from "../../database/connection";
import { runPreparedQuery } from "../../database/preparedQuery";
import { SELECT_RECORD_ROWS, type RecordRow } from "../../database/readRecords";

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
  const { rows: referencedRows } = await runPreparedQuery<RecordRow>(
    transaction,
    `${SELECT_RECORD_ROWS}
    where id = any($1)
      or (collection = 'memberships' and scope_id = $2 and data->>'userId' = any($3))`,
    [referencedIds, project.id, userIds],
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
    const { rows: noteRows } = await runPreparedQuery<RecordRow>(
      transaction,
      `${SELECT_RECORD_ROWS}
      where (id = any($1) or note_id = any($1)) and collection <> 'dispatches'`,
      [[...noteIds]],
    );
    for (const { collection, record, scopeId } of noteRows) {
      if (scopeId === project.id) index.put(collection, record);
    }
  }
  return { index, foreignIds };
};
