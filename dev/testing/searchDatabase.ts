import { escapeLiteral } from "pg";
import { runQuery } from "../database";

/** Returns the tables, of every schema, with a row whose JSON contains one of `texts`, ignoring case. */
export const findTablesContaining = async (
  databaseUrl: string,
  texts: string[],
): Promise<string[]> => {
  const tables = await runQuery<{ name: string }>(
    databaseUrl,
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const searches = tables.map(
    ({ name }) => `
      select ${escapeLiteral(name)} as name
      from ${name} as stored, unnest($1::text[]) as searched (value)
      where strpos(lower(to_jsonb(stored)::text), lower(searched.value)) > 0`,
  );
  const matches = await runQuery<{ name: string }>(
    databaseUrl,
    `${searches.join(" union ")} order by name`,
    [texts],
  );
  return matches.map(({ name }) => name);
};
