import type { MediaKind } from "@chalkline/common/schemas/media";
import { integer, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { createOrganizationIdColumn } from "./records";

export const media = pgTable("media", {
  id: uuid().primaryKey(),
  organizationId: createOrganizationIdColumn(),
  /** `null` once the file belongs to a company-wide library item. */
  projectId: uuid(),
  /** A `report` is a PDF that the `responsible` role may not read. */
  kind: text().$type<MediaKind | "report">().notNull(),
  /** Random per upload, so that a repeated upload never overwrites stored bytes. */
  storageKey: uuid().notNull(),
  mimeType: text().notNull(),
  fileName: text().notNull(),
  byteCount: integer().notNull(),
  createdBy: uuid().notNull(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});
export type MediaRow = typeof media.$inferSelect;
