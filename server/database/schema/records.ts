import type {
  Collection,
  SyncedRecord,
} from "@chalkline/common/schemas/records/collections";
import type { NoteVersion } from "@chalkline/common/schemas/records/notes";
import { sql, type NotNull } from "drizzle-orm";
import {
  bigint,
  bigserial,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
  type PgUUIDBuilderInitial,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";

export const organizations = pgTable("organizations", {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  ownerId: uuid()
    .notNull()
    .references(() => users.id),
  ownedSince: timestamp({ withTimezone: true }).notNull().defaultNow(),
  /** The counter from which each written record takes its `version`. */
  lastVersion: bigint({ mode: "number" }).notNull().default(0),
  /** Part of every cursor; a restore from backup changes it. */
  epoch: uuid().notNull().defaultRandom(),
});

export const createOrganizationIdColumn = (): NotNull<
  PgUUIDBuilderInitial<"">
> =>
  uuid()
    .notNull()
    .references(() => organizations.id, { onDelete: "cascade" });

// Queries must repeat these conditions literally to use the partial indexes.
export const IS_MEMBERSHIP = sql`collection = 'memberships'`;
export const IS_ACTIVITY = sql`collection = 'activities'`;
export const IS_OPEN_NOTE = sql`collection = 'notes' and data->>'status' in ('open', 'in_progress') and data->>'isVoided' = 'false'`;

/** Every synced record, as the JSON that clients receive. Written by `writeRecords` alone. */
export const records = pgTable(
  "records",
  {
    id: uuid().notNull(),
    collection: text().$type<Collection>().notNull(),
    organizationId: createOrganizationIdColumn(),
    /** The project's id, or the organization's for a company-wide library item. */
    scopeId: uuid().notNull(),
    noteId: uuid(),
    version: bigint({ mode: "number" }).notNull(),
    data: jsonb().$type<SyncedRecord>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.id, table.collection] }),
    index().on(table.scopeId, table.version),
    index().on(table.scopeId, table.collection),
    index()
      .on(table.noteId)
      .where(sql`note_id is not null`),
    index("records_membership_user_index")
      .on(sql`(data->>'userId')`)
      .where(IS_MEMBERSHIP),
    index("records_activity_start_index")
      .on(sql`(data->>'start')`)
      .where(IS_ACTIVITY),
    index("records_open_note_index").on(table.scopeId).where(IS_OPEN_NOTE),
  ],
);

export const noteCounters = pgTable("note_counters", {
  projectId: uuid().primaryKey(),
  organizationId: createOrganizationIdColumn(),
  lastNoteNumber: integer().notNull(),
});

/** Makes a repeated operation return its first result. */
export const appliedOperations = pgTable(
  "applied_operations",
  {
    id: uuid().notNull(),
    projectId: uuid().notNull(),
    organizationId: createOrganizationIdColumn(),
    status: text().$type<"applied" | "superseded">().notNull(),
  },
  (table) => [primaryKey({ columns: [table.id, table.projectId] })],
);

export const noteVersions = pgTable(
  "note_versions",
  {
    id: bigserial({ mode: "number" }).primaryKey(),
    organizationId: createOrganizationIdColumn(),
    noteId: uuid().notNull(),
    data: jsonb().$type<NoteVersion>().notNull(),
  },
  (table) => [index().on(table.noteId)],
);
