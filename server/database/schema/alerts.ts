import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";
import { users } from "./accounts";
import { createOrganizationIdColumn } from "./records";

/** Keeps a restart or a second server from repeating an alert. Rows are deleted once `start` has passed. */
export const alertDeliveries = pgTable(
  "alert_deliveries",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: "cascade" }),
    activityId: uuid().notNull(),
    start: date().notNull(),
    projectId: uuid().notNull(),
    organizationId: createOrganizationIdColumn(),
    sentAt: timestamp({ withTimezone: true }).notNull(),
    /** False until the push service has the alert, and for a user without a push token. */
    isPushed: boolean().notNull().default(false),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.activityId, table.start] }),
    index().on(table.projectId),
  ],
);
