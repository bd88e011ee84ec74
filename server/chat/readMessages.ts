import { eq, getTableColumns } from "drizzle-orm";
import type { Database } from "../database/connection";
import { messages } from "../database/schema/chat";

/** Serializes to the message that clients receive. */
export type StoredMessage = Omit<
  typeof messages.$inferSelect,
  "organizationId"
>;

const { organizationId: _, ...MESSAGE_COLUMNS } = getTableColumns(messages);

export const findMessage = async (
  database: Database,
  id: string,
): Promise<StoredMessage | undefined> => {
  const [message] = await database
    .select(MESSAGE_COLUMNS)
    .from(messages)
    .where(eq(messages.id, id));
  return message;
};
