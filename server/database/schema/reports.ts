import type { Language } from "@chalkline/common/schemas/account";
import type { NoteFilter } from "@chalkline/common/schemas/noteFilter";
import type { Report } from "@chalkline/common/schemas/reports";
import type { RichTextNode } from "@chalkline/common/schemas/richText";
import {
  boolean,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createOrganizationIdColumn } from "./records";

/** Not synced records: every member receives those, and the `responsible` role may not read reports. */
export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    organizationId: createOrganizationIdColumn(),
    projectId: uuid().notNull(),
    reportNumber: integer().notNull(),
    version: integer().notNull().default(1),
    filter: jsonb().$type<NoteFilter>().notNull(),
    language: text().$type<Language>().notNull(),
    webEditable: boolean().notNull(),
    title: text(),
    introduction: jsonb().$type<RichTextNode[]>().notNull(),
    conclusion: jsonb().$type<RichTextNode[]>().notNull(),
    noteIds: uuid().array().notNull(),
    noteOverrides: jsonb().$type<Report["noteOverrides"]>().notNull(),
    pdfState: text().$type<Report["pdfState"]>().notNull().default("none"),
    /** The last PDF rendered. It is out of date unless `pdfState` is `ready`. */
    pdfMediaId: uuid(),
    /** Names the one job that may store its PDF. An edit or a later request replaces it. */
    renderId: uuid(),
    createdBy: uuid().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    updatedBy: uuid().notNull(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
    issuedBy: uuid(),
    issuedAt: timestamp({ withTimezone: true }),
    /** A deleted report keeps its row, so that its number is never reused. */
    deletedAt: timestamp({ withTimezone: true }),
  },
  (table) => [uniqueIndex().on(table.projectId, table.reportNumber)],
);
export type ReportRow = typeof reports.$inferSelect;
