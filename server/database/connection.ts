import { fileURLToPath } from "node:url";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Pool, type PoolClient } from "pg";
import type { Logger } from "pino";

// The same directory from `server/database` and from `server/dist`.
const MIGRATIONS_URL = new URL("../database/migrations", import.meta.url);
const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool, or the connection of a `runTransaction` call. */
export type Database = Omit<NodePgDatabase, "transaction"> & {
  $client: Pool | PoolClient;
};

export const createDatabase = (client: Pool | PoolClient): Database =>
  drizzle(client, { casing: "snake_case" });

const migrateDatabase = async (pool: Pool): Promise<void> => {
  const client = await pool.connect();
  try {
    // Servers that start together migrate one after the other.
    await client.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(drizzle(client), {
      migrationsFolder: fileURLToPath(MIGRATIONS_URL),
    });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
};

export const connectDatabase = async (
  connectionString: string,
  logger: Logger,
): Promise<{ database: Database; pool: Pool }> => {
  const pool = new Pool({
    connectionString,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 300_000,
  });
  const logConnectionError = (error: Error): void => {
    logger.warn({ error }, "Database connection failed");
  };
  // Without listeners, a PostgreSQL restart would end the process.
  pool.on("error", logConnectionError);
  pool.on("connect", (client) => client.on("error", logConnectionError));
  await migrateDatabase(pool);
  return { database: createDatabase(pool), pool };
};
