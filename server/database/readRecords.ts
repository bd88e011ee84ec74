import type {
  Collection,
  RecordEntry,
  RecordOf,
} from "@chalkline/common/schemas/records/collections";
import type { Membership } from "@chalkline/common/schemas/records/projects";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import type { PgColumn } from "drizzle-orm/pg-core";
import type { Database } from "./connection";
import { IS_MEMBERSHIP, records } from "./schema/records";

export interface RecordRow extends RecordEntry {
  scopeId: string;
  organizationId: string;
}

/** The start of a statement whose rows are `RecordRow`s. */
export const SELECT_RECORD_ROWS = `select collection, data as record, scope_id as "scopeId", organization_id as "organizationId" from records`;

/** As `inArray`, but with one parameter however many `ids` there are. */
export const isAnyId = (column: PgColumn, ids: string[]): SQL =>
  sql`${column} = any(${sql.param(ids)}::uuid[])`;

/** Returns the rows that meet `condition`, deleted records included. */
export const selectRecordRows = async (
  database: Database,
  condition: SQL | undefined,
): Promise<RecordRow[]> => {
  const { rows } = await database.execute<RecordRow & Record<string, unknown>>(
    sql`${sql.raw(SELECT_RECORD_ROWS)} where ${condition}`,
  );
  return rows;
};

/** Returns a collection's records that meet `condition`, deleted ones included. */
export const selectRecords = async <Name extends Collection>(
  database: Database,
  collection: Name,
  condition: SQL | undefined,
): Promise<RecordOf<Name>[]> => {
  const rows = await selectRecordRows(
    database,
    and(eq(records.collection, collection), condition),
  );
  return rows.map(({ record }) => record as RecordOf<Name>);
};

/** Looks in every project, and returns a deleted record too. */
export const findRecord = async <Name extends Collection>(
  database: Database,
  collection: Name,
  id: string,
): Promise<RecordOf<Name> | undefined> => {
  const [record] = await selectRecords(
    database,
    collection,
    eq(records.id, id),
  );
  return record;
};

/** Returns the records, not deleted, of the given projects or organizations. */
export const listRecords = async <Name extends Collection>(
  database: Database,
  collection: Name,
  ...scopeIds: string[]
): Promise<RecordOf<Name>[]> => {
  const found = await selectRecords(
    database,
    collection,
    inArray(records.scopeId, scopeIds),
  );
  return found.filter(({ deletedAt }) => deletedAt === null);
};

/** Returns a user's memberships of every status, in every organization. */
export const listUserMemberships = async (
  database: Database,
  userId: string,
): Promise<{ membership: Membership; organizationId: string }[]> => {
  const rows = await selectRecordRows(
    database,
    and(IS_MEMBERSHIP, sql`data->>'userId' = ${userId}`),
  );
  return rows.map(({ record, organizationId }) => ({
    membership: record as Membership,
    organizationId,
  }));
};
