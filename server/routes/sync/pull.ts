import assert from "node:assert";
import type { Collection } from "@chalkline/common/schemas/records/collections";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../database/connection";
import { organizations } from "../../database/schema/records";
import { formatCursor, parseCursor } from "./cursor";

// Ends a page early when its records are large, such as long library items.
const MAX_PAGE_BYTES = 8 * 1024 * 1024;

interface PageRow extends Record<string, unknown> {
  collection: Collection;
  json: string;
  lastVersion: string;
  hasMore: boolean;
}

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

  const selectScope = (scopeId: string): SQL => sql`
    select collection, version, data from records
    where scope_id = ${scopeId} and version > ${afterVersion}
    order by version limit ${limit + 1}`;

  const { rows } = await database.execute<PageRow>(sql`
    with changes as materialized (
      select collection, version, data::text as json
      from ((${selectScope(project.id)}) union all (${selectScope(project.organizationId)})) scopes
    ), numbered as (
      select *, row_number() over earlier as position,
        sum(octet_length(json)) over earlier - octet_length(json) as byte_offset
      from changes window earlier as (order by version)
    )
    select collection, string_agg(json, ',') as json, max(version) as "lastVersion",
      max(position) < (select count(*) from changes) as "hasMore"
    from numbered
    where position <= ${limit} and byte_offset < ${MAX_PAGE_BYTES}
    group by collection`);

  const cursor = formatCursor(
    organization.epoch,
    Math.max(
      afterVersion,
      ...rows.map(({ lastVersion }) => Number(lastVersion)),
    ),
  );
  const hasMore = rows.length > 0 && rows.every((row) => row.hasMore);
  const collections = rows.map(
    ({ collection, json }) => `"${collection}":[${json}]`,
  );
  return `{"cursor":"${cursor}","hasMore":${String(hasMore)},"records":{${collections.join(",")}}}`;
};
