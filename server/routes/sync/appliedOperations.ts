import type { Operation } from "@chalkline/common/schemas/operations";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { OperationResult } from "@chalkline/common/schemas/sync";
import type { Database } from "../../database/connection";
import { runPreparedQuery } from "../../database/preparedQuery";

export type ConfirmedResult = Exclude<OperationResult, { status: "rejected" }>;

/** Returns the results of those `operations` that an earlier request committed. */
export const loadEarlierResults = async (
  database: Database,
  projectId: string,
  operations: Operation[],
): Promise<ConfirmedResult[]> => {
  const { rows } = await runPreparedQuery<ConfirmedResult>(
    database,
    "select id, status from applied_operations where id = any($1) and project_id = $2",
    [operations.map(({ id }) => id), projectId],
  );
  return rows;
};

export const storeResults = async (
  transaction: Database,
  project: Project,
  results: ConfirmedResult[],
): Promise<void> => {
  if (results.length === 0) return;
  await runPreparedQuery(
    transaction,
    `insert into applied_operations (id, project_id, organization_id, status)
    select id, $1, $2, status from json_to_recordset($3) as (id uuid, status text)`,
    [project.id, project.organizationId, JSON.stringify(results)],
  );
};
