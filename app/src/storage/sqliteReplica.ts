import type { Replica } from "@chalkline/common/client/replica";
import {
  COLLECTIONS,
  type Records,
} from "@chalkline/common/schemas/records/collections";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { LocalDatabase, Transaction } from "./database";
import { PROJECT_TABLES } from "./schema";
import { cachedPhotos, cursors, projectLists, records } from "./schema/replica";

const upsertRecords = async (
  transaction: Transaction,
  projectId: string,
  newRecords: Records,
  cursor?: string,
): Promise<void> => {
  for (const collection of COLLECTIONS.filter(
    (name) => newRecords[name]?.length,
  )) {
    // SQLite needs the `where` to tell `on conflict` from a join's `on`.
    await transaction.run(sql`
          insert into records (project_id, collection, id, version, json)
          select ${projectId}, ${collection}, value ->> 'id', value ->> 'version', value
          from json_each(${JSON.stringify(newRecords[collection])}) where true
          on conflict do update set version = excluded.version, json = excluded.json
          where excluded.version > records.version`);
  }
  if (cursor) {
    await transaction
      .insert(cursors)
      .values({ projectId, cursor })
      .onConflictDoUpdate({ target: cursors.projectId, set: { cursor } });
  }
};

/** Records cross to and from SQLite as one JSON array per collection, not row by row. */
export const createSqliteReplica = ({
  runTransaction,
  deleteProject,
}: LocalDatabase): Replica => ({
  isPersistent: true,
  deleteProject,

  getProjects: async () => {
    const [row] = await runTransaction((transaction) =>
      transaction.select().from(projectLists),
    );
    return row?.projects ?? null;
  },

  setProjects: async (projects) => {
    await runTransaction((transaction) =>
      transaction
        .insert(projectLists)
        .values({ id: 1, projects })
        .onConflictDoUpdate({ target: projectLists.id, set: { projects } }),
    );
  },

  getCursor: async (projectId) => {
    const [row] = await runTransaction((transaction) =>
      transaction
        .select()
        .from(cursors)
        .where(eq(cursors.projectId, projectId)),
    );
    return row?.cursor ?? null;
  },

  getRecords: async (
    projectId,
    collections = COLLECTIONS,
  ): Promise<Records> => {
    const rows = await runTransaction((transaction) =>
      transaction
        .select({
          collection: records.collection,
          json: sql<string>`'[' || group_concat(${records.json}) || ']'`,
        })
        .from(records)
        .where(
          and(
            eq(records.projectId, projectId),
            inArray(records.collection, collections),
          ),
        )
        .groupBy(records.collection),
    );
    return Object.fromEntries(
      rows.map(({ collection, json }) => [collection, JSON.parse(json)]),
    );
  },

  putRecords: (projectId, newRecords, cursor) =>
    runTransaction((transaction) =>
      upsertRecords(transaction, projectId, newRecords, cursor),
    ),

  replaceRecords: (projectId, newRecords, cursor) =>
    runTransaction(async (transaction) => {
      // Other copies of server data, such as chat history, are outdated too; photo files never are.
      for (const table of PROJECT_TABLES) {
        if (table !== cachedPhotos)
          await transaction.delete(table).where(eq(table.projectId, projectId));
      }
      await upsertRecords(transaction, projectId, newRecords, cursor);
    }),
});
