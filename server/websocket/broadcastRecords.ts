import { MAX_SOCKET_RECORDS } from "@chalkline/common/schemas/limits";
import { groupRecords } from "@chalkline/common/schemas/records/collections";
import { and, eq, gt, lte, sql } from "drizzle-orm";
import type { z } from "zod";
import type { ServerContext } from "../context";
import { isAnyId, selectRecordRows } from "../database/readRecords";
import { IS_MEMBERSHIP, records } from "../database/schema/records";
import type { RECORDS_TOPIC } from "../database/writeRecords";

export type Commit = z.infer<typeof RECORDS_TOPIC.schema>;

/**
 * Sends `note:updated` for a commit to the active members of each project that
 * it concerns. Members are read per event, so a removal takes effect at once.
 *
 * @returns How long the socket writes took, in milliseconds.
 */
export const broadcastRecords = async (
  { database, sockets }: ServerContext,
  { organizationId, scopeIds, afterVersion, lastVersion }: Commit,
): Promise<number> => {
  if (!sockets.hasConnections()) return 0;

  const isInAffectedProject = scopeIds.includes(organizationId)
    ? eq(records.organizationId, organizationId)
    : isAnyId(records.scopeId, scopeIds);
  const audiences = await database
    .select({
      projectId: records.scopeId,
      userIds: sql<string[]>`json_agg(data->'userId')`,
    })
    .from(records)
    .where(
      and(IS_MEMBERSHIP, isInAffectedProject, sql`data->>'status' = 'active'`),
    )
    .groupBy(records.scopeId);

  const rows =
    lastVersion - afterVersion > MAX_SOCKET_RECORDS
      ? null
      : await selectRecordRows(
          database,
          and(
            isAnyId(records.scopeId, [
              organizationId,
              ...audiences.map(({ projectId }) => projectId),
            ]),
            gt(records.version, afterVersion),
            lte(records.version, lastVersion),
          ),
        );

  const startTime = performance.now();
  for (const { projectId, userIds } of audiences) {
    const projectRows = rows?.filter(
      ({ scopeId }) => scopeId === projectId || scopeId === organizationId,
    );
    if (projectRows?.length === 0) continue;
    sockets.sendToUsers(userIds, "note:updated", {
      projectId,
      records: projectRows && groupRecords(projectRows),
    });
  }

  // A removed member gets no `note:updated`, but must delete the project's replica.
  for (const { status, userId, projectId } of groupRecords(rows ?? [])
    .memberships ?? []) {
    if (status === "removed")
      sockets.sendToUsers([userId], "project:removed", { projectId });
  }
  return performance.now() - startTime;
};
