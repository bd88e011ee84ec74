import type { Operation } from "@chalkline/common/schemas/operations";
import type { Project } from "@chalkline/common/schemas/records/projects";
import type { OperationResult } from "@chalkline/common/schemas/sync";
import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { isAnyId } from "../../database/readRecords";
import { appliedOperations } from "../../database/schema/records";

export type ConfirmedResult = Exclude<OperationResult, { status: "rejected" }>;

/** Returns the results of those `operations` that an earlier request committed. */
export const loadEarlierResults = (
  database: Database,
  projectId: string,
  operations: Operation[],
): Promise<ConfirmedResult[]> =>
  database
    .select({ id: appliedOperations.id, status: appliedOperations.status })
    .from(appliedOperations)
    .where(
      and(
        isAnyId(
          appliedOperations.id,
          operations.map(({ id }) => id),
        ),
        eq(appliedOperations.projectId, projectId),
      ),
    );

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
