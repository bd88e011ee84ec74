import { randomUUID } from "node:crypto";
import { Client, escapeIdentifier, type QueryResultRow } from "pg";

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  "postgres://postgres:postgres@localhost:5432/chalkline_dev";

const MISSING_DATABASE_CODE = "3D000";

const replaceDatabaseName = (databaseUrl: string, name: string): string => {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
};

/** Runs one statement on its own connection. */
export const runQuery = async <Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  params?: unknown[],
): Promise<Row[]> => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    return (await client.query<Row>(sql, params)).rows;
  } finally {
    await client.end();
  }
};

const runAdminQuery = async (sql: string): Promise<void> => {
  await runQuery(replaceDatabaseName(DATABASE_URL, "postgres"), sql);
};

const createSetupError = (cause: unknown): Error => {
  const { message, code } = cause as NodeJS.ErrnoException;
  return new Error(
    `PostgreSQL is unreachable (${message || String(code)}): start it, or set DATABASE_URL.`,
    { cause },
  );
};

/** Creates the database that DATABASE_URL names, unless it exists. */
export const ensureDevDatabase = async (): Promise<void> => {
  try {
    await runQuery(DATABASE_URL, "select 1");
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== MISSING_DATABASE_CODE)
      throw createSetupError(error);
    await runAdminQuery(
      `create database ${escapeIdentifier(decodeURIComponent(new URL(DATABASE_URL).pathname.slice(1)))}`,
    );
  }
};

/** Creates an empty database on the server that DATABASE_URL names. */
export const createTemporaryDatabase = async (): Promise<{
  url: string;
  drop: () => Promise<void>;
}> => {
  const name = `chalkline_test_${randomUUID().replaceAll("-", "")}`;
  await runAdminQuery(
    `create database ${name} template template0 encoding 'UTF8'`,
  ).catch((error: unknown) => {
    throw createSetupError(error);
  });
  return {
    url: replaceDatabaseName(DATABASE_URL, name),
    drop: () => runAdminQuery(`drop database ${name} with (force)`),
  };
};
