import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { createOrganizationIdColumn } from "./records";

/** All threads of a project share one sequence, so one cursor catches up with them all. */
export const messageCounters = pgTable("message_counters", {
  projectId: uuid().primaryKey(),
  organizationId: createOrganizationIdColumn(),
  lastSequence: integer().notNull(),
});

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    organizationId: createOrganizationIdColumn(),
    projectId: uuid().notNull(),
    /** The id of a note or of the project. */
    chatId: uuid().notNull(),
    sequence: integer().notNull(),
    authorId: uuid().notNull(),
    text: text().notNull(),
    pdfUrl: text(),
    pdfName: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    uniqueIndex().on(table.projectId, table.sequence),
    index().on(table.chatId, table.sequence),
  ],
);

/** The `sequence` up to which a user has read a thread. */
export const readMarkers = pgTable(
  "read_markers",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    organizationId: createOrganizationIdColumn(),
    projectId: uuid().notNull(),
    chatId: uuid().notNull(),
    sequence: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.projectId, table.chatId] }),
  ],
);
