import type { Operation } from "@chalkline/common/schemas/operations";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { OperationResult } from "@chalkline/common/schemas/sync";
import { sql } from "drizzle-orm";
import type { Database } from "../../database/connection";

export type ConfirmedResult = Exclude<OperationResult, { status: "rejected" }>;

/** Returns the results of those `operations` that an earlier request committed. */
export const loadEarlierResults = async (
  database: Database,
  projectId: string,
  operations: Operation[],
): Promise<ConfirmedResult[]> => {
  const { rows } = await database.execute<ConfirmedResult>(sql`
    select id, status from applied_operations
    where id = any(${sql.param(operations.map(({ id }) => id))}::uuid[]) and project_id = ${projectId}`);
  return rows;
};

export const storeResults = async (
  transaction: Database,
  project: Project,
  results: ConfirmedResult[],
): Promise<void> => {
  if (results.length === 0) return;
  await transaction.execute(sql`
    insert into applied_operations (id, project_id, organization_id, status)
    select id, ${project.id}, ${project.organizationId}, status
    from json_to_recordset(${JSON.stringify(results)}) as (id uuid, status text)`);
};
