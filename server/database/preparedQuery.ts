import type { QueryResult, QueryResultRow } from "pg";
import type { Database } from "./connection";

const statementNamesByText = new Map<string, string>();

/**
 * Runs a statement that PostgreSQL parses and plans once per connection. Use it
 * for those that every save or request runs, where building and planning take
 * longer than executing. `text` must be a constant: a statement is never freed.
 */
export const runPreparedQuery = <Row extends QueryResultRow>(
  database: Database,
  text: string,
  values?: unknown[],
): Promise<QueryResult<Row>> => {
  const name =
    statementNamesByText.get(text) ?? `statement_${statementNamesByText.size}`;
  statementNamesByText.set(text, name);
  return database.$client.query<Row>({ name, text, values });
};
