import { Pool, type PoolClient } from "pg";
import { createDatabase, type Database } from "./connection";

const databasesByClient = new WeakMap<PoolClient, Database>();

const getClientDatabase = (client: PoolClient): Database => {
  const database = databasesByClient.get(client) ?? createDatabase(client);
  databasesByClient.set(client, database);
  return database;
};

/** Runs `work` in a transaction. When `database` is one already, `work` joins it. */
export const runTransaction = async <Result>(
  database: Database,
  work: (transaction: Database) => Promise<Result>,
): Promise<Result> => {
  if (!(database.$client instanceof Pool)) return work(database);
  const client = await database.$client.connect();
  try {
    await client.query("begin");
    const result = await work(getClientDatabase(client));
    await client.query("commit");
    return result;
  } catch (error) {
    await client.query("rollback");
    throw error;
  } finally {
    client.release();
  }
};
