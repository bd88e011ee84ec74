import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

export const messages = sqliteTable(
  "messages",
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    chatId: text().notNull(),
    sequence: integer().notNull(),
    authorId: text().notNull(),
    text: text().notNull(),
    pdfUrl: text(),
    pdfName: text(),
    createdAt: text().notNull(),
  },
  (table) => [index("messages_thread_index").on(table.chatId, table.sequence)],
);

/** Every message of the project up to `sequence` is stored; later ones may have gaps. */
export const messageCursors = sqliteTable("message_cursors", {
  projectId: text().primaryKey(),
  sequence: integer().notNull(),
});

export const readMarkers = sqliteTable(
  "read_markers",
  {
    projectId: text().notNull(),
    chatId: text().notNull(),
    sequence: integer().notNull(),
    /** The server's value; below `sequence` while the marker is unsent. */
    confirmedSequence: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.projectId, table.chatId] })],
);
