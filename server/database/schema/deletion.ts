import type { Language } from "@chalkline/common/schemas/account";
import type { DeletionRequest } from "@chalkline/common/schemas/deletion";
import { jsonb, pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";

export interface DeletionDetails {
  email: string;
  language: Language;
  deletedOrganizationNames: string[];
}

export const deletionRequests = pgTable("deletion_requests", {
  id: uuid().primaryKey(),
  /** No foreign key, since the request outlives the user. */
  userId: uuid().notNull(),
  requestedAt: timestamp({ withTimezone: true }).notNull(),
  state: text().$type<DeletionRequest["state"]>().notNull(),
  /** What the job needs; `null` once it is done. */
  details: jsonb().$type<DeletionDetails>(),
});
