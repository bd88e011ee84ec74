import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { createAlertFormatter } from "@chalkline/common/schedule/alertContent";
import type { Language } from "@chalkline/common/schemas/account";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { eq, sql } from "drizzle-orm";
import type { Database } from "../database/connection";
import { isAnyId, listRecords } from "../database/readRecords";
import { sessions, users } from "../database/schema/accounts";
import { devices } from "../database/schema/devices";

export interface Recipient {
  userId: string;
  language: Language;
  leadDays: number;
  timeZone: string;
}

/** Returns the active members, each in the time zone of their latest phone, or else the project's. */
export const listRecipients = async (
  database: Database,
  project: Project,
): Promise<Recipient[]> => {
  const memberships = await listRecords(database, "memberships", project.id);
  const userIds = memberships
    .filter(({ status }) => status === "active")
    .map(({ userId }) => userId);
  const rows = await database
    .selectDistinctOn([users.id], {
      userId: users.id,
      language: users.language,
      leadDays: users.alertLeadDays,
      timeZone: devices.timeZone,
    })
    .from(users)
    .leftJoin(sessions, eq(sessions.userId, users.id))
    .leftJoin(devices, eq(devices.sessionId, sessions.id))
    .where(isAnyId(users.id, userIds))
    .orderBy(users.id, sql`${devices.registeredAt} desc nulls last`);
  return rows.map((row) => ({
    ...row,
    timeZone: row.timeZone ?? project.timeZone,
  }));
};

export const loadAlertFormatter = async (
  database: Database,
  project: Project,
): Promise<ReturnType<typeof createAlertFormatter>> =>
  createAlertFormatter(
    project,
    createRecordIndex({
      stages: await listRecords(database, "stages", project.id),
      activityGuidance: await listRecords(
        database,
        "activityGuidance",
        project.id,
      ),
      libraryItems: await listRecords(
        database,
        "libraryItems",
        project.id,
        project.organizationId,
      ),
    }),
  );
