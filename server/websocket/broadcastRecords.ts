import assert from "node:assert";
import { MAX_SOCKET_RECORDS } from "@chalkline/common/schemas/limits";
import {
  groupRecords,
  type RecordEntry,
} from "@chalkline/common/schemas/records/collections";
import { and, eq } from "drizzle-orm";
import type { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { runPreparedQuery } from "../database/preparedQuery";
import { IS_MEMBERSHIP, records } from "../database/schema/records";
import type { RECORDS_TOPIC } from "../database/writeRecords";

export type Commit = z.infer<typeof RECORDS_TOPIC.schema>;

interface ProjectEvent {
  activeUserIds: string[];
  entries: RecordEntry[];
}

const listAffectedProjectIds = async (
  database: Database,
  { organizationId, scopeIds }: Commit,
): Promise<string[]> => {
  if (!scopeIds.includes(organizationId)) return [...new Set(scopeIds)];
  const rows = await database
    .selectDistinct({ projectId: records.scopeId })
    .from(records)
    .where(and(IS_MEMBERSHIP, eq(records.organizationId, organizationId)));
  return rows.map(({ projectId }) => projectId);
};

const readProjectEvent = async (
  database: Database,
  projectId: string,
  { organizationId, afterVersion, lastVersion }: Commit,
  includesEntries: boolean,
): Promise<ProjectEvent> => {
  const {
    rows: [event],
  } = await runPreparedQuery<ProjectEvent>(
    database,
    `select
      (select coalesce(json_agg(data->'userId'), '[]') from records
        where scope_id = $1 and collection = 'memberships' and data->>'status' = 'active') as "activeUserIds",
      (select coalesce(json_agg(json_build_object('collection', collection, 'record', data)), '[]') from records
        where scope_id in ($1, $2) and version > $3 and version <= $4 and $5) as entries`,
    [projectId, organizationId, afterVersion, lastVersion, includesEntries],
  );
  assert(event);
  return event;
};

/**
 * Sends `note:updated` for a commit to the active members of each project that
 * it concerns. Members are read per event, so a removal takes effect at once.
 *
 * @returns How long the socket writes took, in milliseconds.
 */
export const broadcastRecords = async (
  { database, sockets }: ServerContext,
  commit: Commit,
): Promise<number> => {
  if (!sockets.hasConnections()) return 0;
  const fitsInEvent =
    commit.lastVersion - commit.afterVersion <= MAX_SOCKET_RECORDS;

  let writeMs = 0;
  for (const projectId of await listAffectedProjectIds(database, commit)) {
    const { activeUserIds, entries } = await readProjectEvent(
      database,
      projectId,
      commit,
      fitsInEvent,
    );
    if (fitsInEvent && entries.length === 0) continue;
    const changed = groupRecords(entries);

    const startTime = performance.now();
    sockets.sendToUsers(activeUserIds, "note:updated", {
      projectId,
      records: fitsInEvent ? changed : undefined,
    });
    writeMs += performance.now() - startTime;

    // A removed member gets no `note:updated`, but must delete the project's replica.
    for (const { status, userId } of changed.memberships ?? []) {
      if (status === "removed")
        sockets.sendToUsers([userId], "project:removed", { projectId });
    }
  }
  return writeMs;
};
