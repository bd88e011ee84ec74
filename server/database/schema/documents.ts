import type { BlockDocument } from "@chalkline/common/documents/blocks";
import { index, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { media } from "./media";

/** The blocks from which a stored PDF was rendered. */
export const pdfDocuments = pgTable(
  "pdf_documents",
  {
    mediaId: uuid()
      .primaryKey()
      .references(() => media.id, { onDelete: "cascade" }),
    document: jsonb().$type<BlockDocument>().notNull(),
    /** The users whose names the document prints. */
    userIds: uuid().array().notNull(),
  },
  (table) => [index().using("gin", table.userIds)],
);
