import type { Database } from "./connection";

/**
 * Calls `prepareQuery` once per `database`. For a query that every request
 * runs, building and planning it take longer than executing it.
 */
export const cachePreparedQuery = <Query>(
  prepareQuery: (database: Database) => Query,
): ((database: Database) => Query) => {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
};
