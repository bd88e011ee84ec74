import type { ExecuteSql } from "@app/device/services";
import { Mutex } from "async-mutex";
import { eq, sql } from "drizzle-orm";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import { drizzle } from "drizzle-orm/sqlite-proxy";
import migrations from "./migrations/statements.json";
import { PROJECT_TABLES } from "./schema";
import { projectLists } from "./schema/replica";

export type Transaction = BaseSQLiteDatabase<"async", unknown>;

export interface LocalDatabase {
  /**
   * Runs `work` in a transaction. Calls run one at a time: on the single
   * connection, a write would otherwise join another caller's transaction.
   */
  runTransaction: <Result>(
    work: (transaction: Transaction) => Promise<Result>,
  ) => Promise<Result>;
  deleteProject: (projectId: string) => Promise<void>;
  deleteAll: () => Promise<void>;
}

/** `user_version` holds the number of migrations applied. */
const migrateDatabase = async (transaction: Transaction): Promise<void> => {
  const [row] = await transaction.values<[number]>(sql`pragma user_version`);
  for (const statement of migrations.slice(row?.[0]).flat())
    await transaction.run(sql.raw(statement));
  await transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
};

export const createLocalDatabase = (executeSql: ExecuteSql): LocalDatabase => {
  const connection = drizzle(
    async (query, params) => ({ rows: await executeSql(query, params) }),
    undefined,
    { casing: "snake_case" },
  );
  const lock = new Mutex();
  let isMigrated = false;

  const runTransaction: LocalDatabase["runTransaction"] = (work) =>
    lock.runExclusive(async () => {
      if (!isMigrated) {
        // A note takes over 1 kB, so the default of 4 kB wastes space and writes.
        // It applies only to a new file, and before the switch to WAL.
        await connection.run(sql`pragma page_size = 16384`);
        await connection.run(sql`pragma journal_mode = wal`);
        // 32 MB, so that a large project's primary key stays in memory during a pull.
        await connection.run(sql`pragma cache_size = -32000`);
        await connection.transaction(migrateDatabase);
        isMigrated = true;
      }
      return connection.transaction(work);
    });

  return {
    runTransaction,
    deleteProject: (projectId) =>
      runTransaction(async (transaction) => {
        for (const table of PROJECT_TABLES)
          await transaction.delete(table).where(eq(table.projectId, projectId));
      }),
    deleteAll: () =>
      runTransaction(async (transaction) => {
        for (const table of [...PROJECT_TABLES, projectLists])
          await transaction.delete(table);
      }),
  };
};
