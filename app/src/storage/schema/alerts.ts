import { sqliteTable, text } from "drizzle-orm/sqlite-core";

/** The alerts that this phone has shown or scheduled, as an array of LocalDelivery. */
export const localAlerts = sqliteTable("local_alerts", {
  projectId: text().primaryKey(),
  deliveries: text({ mode: "json" }).notNull(),
});
