import type { ProjectSummary } from "@chalkline/common/schemas/projects";
import type { Collection } from "@chalkline/common/schemas/records/collections";
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

export const records = sqliteTable(
  "records",
  {
    projectId: text().notNull(),
    collection: text().$type<Collection>().notNull(),
    id: text().notNull(),
    version: integer().notNull(),
    json: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.projectId, table.collection, table.id] }),
    // Reads a collection in file order; the primary key would visit pages at random.
    index("records_collection_index").on(table.projectId, table.collection),
  ],
);

export const cursors = sqliteTable("cursors", {
  projectId: text().primaryKey(),
  cursor: text().notNull(),
});

/** Has one row: the last response of `GET /projects`. */
export const projectLists = sqliteTable("project_lists", {
  id: integer().primaryKey(),
  projects: text({ mode: "json" }).$type<ProjectSummary[]>().notNull(),
});

/** The files that the photo cache may evict. */
export const cachedPhotos = sqliteTable("cached_photos", {
  path: text().primaryKey(),
  projectId: text().notNull(),
  byteCount: integer().notNull(),
  lastUsedAt: integer().notNull(),
});
