import assert from "node:assert";
import type { Collection } from "@chalkline/common/schemas/records/collections";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { organizations } from "../../database/schema/records";
import { formatCursor, parseCursor } from "./cursor";

// Ends a page early when its records are large, such as long library items.
const MAX_PAGE_BYTES = 8 * 1024 * 1024;
const MAX_NEXT_CURSORS = 2;

interface CollectionRow extends Record<string, unknown> {
  collection: Collection;
  /** The records, joined with commas. */
  json: string;
  recordCount: number;
  lastVersion: string;
}

/** Selects the project's and its organization's first `limit` records after `afterVersion`. */
const selectChanges = (
  project: Project,
  afterVersion: number,
  limit: number,
): SQL => {
  const selectScope = (scopeId: string): SQL => sql`
    select collection, version, data from records
    where scope_id = ${scopeId} and version > ${afterVersion}
    order by version limit ${limit}`;
  return sql`
    (${selectScope(project.id)}) union all (${selectScope(project.organizationId)})
    order by version limit ${limit}`;
};

const readCollections = async (
  database: Database,
  project: Project,
  afterVersion: number,
  limit: number,
): Promise<CollectionRow[]> => {
  const { rows } = await database.execute<CollectionRow>(sql`
    with texts as (
      select collection, version, data::text as json
      from (${selectChanges(project, afterVersion, limit)}) changes
      order by version
    ), measured as (
      select *, sum(octet_length(json)) over earlier - octet_length(json) as byte_offset
      from texts window earlier as (order by version rows unbounded preceding)
    )
    select collection, string_agg(json, ',') as json, count(*)::int as "recordCount", max(version) as "lastVersion"
    from measured where byte_offset < ${MAX_PAGE_BYTES}
    group by collection`);
  return rows;
};

/** Returns the last version of each page of `limit` records after `afterVersion`, for a few pages. */
const listLaterPageEnds = async (
  database: Database,
  project: Project,
  afterVersion: number,
  limit: number,
): Promise<number[]> => {
  const { rows } = await database.execute<{ version: string }>(sql`
    with paged as (
      select version, (row_number() over (order by version) - 1) / ${limit} as page_index
      from (${selectChanges(project, afterVersion, limit * MAX_NEXT_CURSORS + 1)}) changes
    )
    select max(version) as version from paged group by page_index order by page_index`);
  return rows.map(({ version }) => Number(version));
};

/**
 * Returns the JSON text of one page of `GET /sync`. PostgreSQL concatenates
 * the stored JSON, so that the server neither parses nor serializes records.
 */
export const readChangePage = async (
  database: Database,
  project: Project,
  since: string | undefined,
  limit: number,
): Promise<string> => {
  const [organization] = await database
    .select({
      epoch: organizations.epoch,
      lastVersion: organizations.lastVersion,
    })
    .from(organizations)
    .where(eq(organizations.id, project.organizationId));
  assert(organization);
  const afterVersion = parseCursor(since, organization);

  const rows = await readCollections(database, project, afterVersion, limit);
  const lastVersion = Math.max(
    afterVersion,
    ...rows.map((row) => Number(row.lastVersion)),
  );
  const laterPageEnds =
    rows.length > 0
      ? await listLaterPageEnds(database, project, lastVersion, limit)
      : [];
  const hasMore = laterPageEnds.length > 0;
  // After a page that MAX_PAGE_BYTES has cut, the next one is likely to end early too.
  const isFull = rows.reduce((sum, row) => sum + row.recordCount, 0) === limit;
  const nextCursors = (isFull ? laterPageEnds.slice(0, -1) : []).map(
    (version) => formatCursor(organization.epoch, version),
  );

  const collections = rows.map(
    ({ collection, json }) => `"${collection}":[${json}]`,
  );
  const fields = [
    `"cursor":"${formatCursor(organization.epoch, lastVersion)}"`,
    `"hasMore":${String(hasMore)}`,
    ...(hasMore ? [`"nextCursors":${JSON.stringify(nextCursors)}`] : []),
    `"records":{${collections.join(",")}}`,
  ];
  return `{${fields.join(",")}}`;
};
