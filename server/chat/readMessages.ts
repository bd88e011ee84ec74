import { and, eq, getTableColumns, gt, type SQL } from "drizzle-orm";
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

/** Returns the first `limit` messages that meet `condition` and follow the sequence `after`. */
export const readMessagePage = async (
  database: Database,
  condition: SQL,
  { after, limit }: { after: number; limit: number },
): Promise<{ messages: StoredMessage[]; hasMore: boolean }> => {
  const rows = await database
    .select(MESSAGE_COLUMNS)
    .from(messages)
    .where(and(condition, gt(messages.sequence, after)))
    .orderBy(messages.sequence)
    .limit(limit + 1);
  return {
    messages: rows.slice(0, limit),
    hasMore: rows.length > limit,
  };
};
