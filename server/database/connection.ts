import { fileURLToPath } from "node:url";
import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type { PgDatabase } from "drizzle-orm/pg-core";
import { Pool } from "pg";
import type { Logger } from "pino";

// The same directory from `server/database` and from `server/dist`.
const MIGRATIONS_URL = new URL("../database/migrations", import.meta.url);
const MAX_CONNECTIONS = 20;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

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
  return { database: drizzle(pool, { casing: "snake_case" }), pool };
};
