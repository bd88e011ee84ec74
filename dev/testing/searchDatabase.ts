import { Client } from "pg";

/** Returns the tables, of every schema, with a row whose JSON contains one of `texts`, ignoring case. */
export const findTablesContaining = async (
  databaseUrl: string,
  texts: string[],
): Promise<string[]> => {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    const { rows: tables } = await client.query<{ name: string }>(`
      select format('%I.%I', schemaname, tablename) as name from pg_tables
      where schemaname not in ('pg_catalog', 'information_schema') order by name`);
    const matchingNames = [];
    for (const { name } of tables) {
      const { rowCount } = await client.query(
        `select from ${name} as stored, unnest($1::text[]) as searched (value)
        where strpos(lower(to_jsonb(stored)::text), lower(searched.value)) > 0 limit 1`,
        [texts],
      );
      if (rowCount) matchingNames.push(name);
    }
    return matchingNames;
  } finally {
    await client.end();
  }
};
