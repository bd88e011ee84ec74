import { subDays } from "date-fns/subDays";
import { and, eq, gt } from "drizzle-orm";
import type { ServerContext } from "../context";
import { isAnyId } from "../database/readRecords";
import { sessions, users, type UserRow } from "../database/schema/accounts";
import { devices } from "../database/schema/devices";
import { SESSION_IDLE_DAYS } from "../routes/auth/sessions";

export interface PushDevice {
  sessionId: string;
  pushToken: string;
  timeZone: string;
  user: Pick<UserRow, "id" | "language" | "alertLeadDays">;
}

/** Returns the users' signed-in phones that have a push token. */
export const listPushDevices = async (
  { database, getNow }: ServerContext,
  userIds: string[],
): Promise<PushDevice[]> => {
  const rows = await database
    .select({
      sessionId: devices.sessionId,
      pushToken: devices.pushToken,
      timeZone: devices.timeZone,
      user: {
        id: users.id,
        language: users.language,
        alertLeadDays: users.alertLeadDays,
      },
    })
    .from(devices)
    .innerJoin(sessions, eq(sessions.id, devices.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        isAnyId(sessions.userId, userIds),
        gt(sessions.lastUsedAt, subDays(getNow(), SESSION_IDLE_DAYS)),
      ),
    );
  return rows.filter((row): row is PushDevice => row.pushToken !== null);
};
