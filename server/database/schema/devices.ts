import { pgTable, text, timestamp, uuid } from "drizzle-orm/pg-core";
import { sessions } from "./accounts";

/** The phone of a session. Whatever ends the session deletes the row. */
export const devices = pgTable("devices", {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  pushToken: text().unique("devices_push_token_unique"),
  timeZone: text().notNull(),
  registeredAt: timestamp({ withTimezone: true }).notNull(),
});
