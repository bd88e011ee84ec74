import type { Language } from "@chalkline/common/schemas/account";
import {
  index,
  integer,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { createOrganizationIdColumn } from "./records";

/** What all dispatches of a forward send, however the note changes later. */
export interface ForwardPdf {
  url: string;
  fileName: string;
  contentHash: string;
  emailSubject: string;
}

/** One forward request. Its recipients are in its Dispatch records. */
export const forwards = pgTable(
  "forwards",
  {
    id: uuid().primaryKey(),
    organizationId: createOrganizationIdColumn(),
    projectId: uuid().notNull(),
    noteId: uuid().notNull(),
    senderId: uuid().notNull(),
    language: text().$type<Language>().notNull(),
    message: text(),
    emailCount: integer().notNull(),
    /** The note's photos that were not uploaded at the request. */
    awaitedPhotoIds: uuid().array().notNull(),
    photoDeadline: timestamp({ withTimezone: true }).notNull(),
    /** `null` until rendered. */
    pdf: jsonb().$type<ForwardPdf>(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.senderId, table.createdAt)],
);
export type ForwardRow = typeof forwards.$inferSelect;
