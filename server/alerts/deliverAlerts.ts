import { getDateInZone } from "@chalkline/common/format/dates";
import { groupBy } from "@chalkline/common/schedule/groupBy";
import {
  listDeliveries,
  planAlerts,
  type Alert,
} from "@chalkline/common/schedule/planAlerts";
import { alertDataSchema } from "@chalkline/common/schemas/alerts";
import { MAX_ALERT_LEAD_DAYS } from "@chalkline/common/schemas/limits";
import type { Project } from "@chalkline/common/schemas/records/projects";
import { addDays } from "date-fns/addDays";
import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { publishEvents } from "../database/eventBus";
import { selectRecords } from "../database/readRecords";
import { alertDeliveries } from "../database/schema/alerts";
import { IS_ACTIVITY, records } from "../database/schema/records";
import { writeRecords } from "../database/writeRecords";
import { enqueueJob } from "../queue/jobQueue";
import {
  listRecipients,
  loadAlertFormatter,
  type Recipient,
} from "./projectData";
import { ALERT_PUSH_JOB } from "./pushAlerts";

export const ALERT_TOPIC = {
  name: "alert",
  schema: z.object({
    userId: z.string(),
    content: z.object({
      id: z.string(),
      title: z.string(),
      body: z.string(),
      data: alertDataSchema,
    }),
  }),
};

/** Returns the start dates that can be due, with a day's margin for every time zone. */
const getStartRange = (now: Date): { first: string; last: string } => ({
  first: getDateInZone(addDays(now, -1), "UTC"),
  last: getDateInZone(addDays(now, MAX_ALERT_LEAD_DAYS + 1), "UTC"),
});

const isUpcomingActivity = (now: Date): SQL => {
  const { first, last } = getStartRange(now);
  return sql`${IS_ACTIVITY} and data->>'start' between ${first} and ${last} and data->>'deletedAt' is null`;
};

const findDueAlerts = async (
  database: Database,
  project: Project,
  now: Date,
): Promise<(Alert & Recipient)[]> => {
  const activities = await selectRecords(
    database,
    "activities",
    and(eq(records.scopeId, project.id), isUpcomingActivity(now)),
  );
  const deliveriesByUserId = groupBy(
    await database
      .select()
      .from(alertDeliveries)
      .where(eq(alertDeliveries.projectId, project.id)),
    ({ userId }) => userId,
  );
  return (await listRecipients(database, project)).flatMap((recipient) => {
    const deliveries = deliveriesByUserId.get(recipient.userId) ?? [];
    const [alert] = planAlerts({ ...recipient, activities, deliveries, now });
    return alert && alert.at <= now ? { ...alert, ...recipient } : [];
  });
};

/** Records the deliveries, publishes the events and enqueues the pushes in one transaction. */
const deliverProjectAlerts = async (
  context: ServerContext,
  project: Project,
): Promise<void> => {
  const { database } = context;
  const { id: projectId, organizationId } = project;
  const now = context.getNow();
  if ((await findDueAlerts(database, project, now)).length === 0) return;
  const formatAlert = await loadAlertFormatter(database, project);

  await writeRecords(
    database,
    organizationId,
    async ({ transaction, storeRecords }) => {
      // Read again under the lock: another server may have delivered them meanwhile.
      const alerts = await findDueAlerts(transaction, project, now);
      const deliveries = alerts.flatMap((alert) =>
        listDeliveries(alert).map((delivery) => ({
          ...delivery,
          userId: alert.userId,
        })),
      );
      // One JSON parameter, since a statement takes at most 65,535.
      await transaction.execute(sql`
        insert into alert_deliveries (project_id, organization_id, user_id, activity_id, start, sent_at)
        select ${projectId}, ${organizationId}, *
        from jsonb_to_recordset(${JSON.stringify(deliveries)})
          as ("userId" uuid, "activityId" uuid, start date, "sentAt" timestamptz)`);
      await publishEvents(
        transaction,
        ALERT_TOPIC,
        alerts.map((alert) => ({
          userId: alert.userId,
          content: formatAlert(alert, alert.language),
        })),
      );
      await enqueueJob(context, transaction, ALERT_PUSH_JOB, {
        projectId,
        alertsByUserId: Object.fromEntries(
          alerts.map(({ userId, date, activities }) => [
            userId,
            { date, activityIds: activities.map(({ id }) => id) },
          ]),
        ),
      });
      await storeRecords({
        activities: [
          ...new Set(alerts.flatMap(({ newActivities }) => newActivities)),
        ]
          .filter(({ alertSentAt }) => alertSentAt === null)
          .map((activity) => ({ ...activity, alertSentAt: now.toISOString() })),
      });
    },
  );
};

/** Delivers the alerts that are due in one project or, without `projectId`, in all. */
export const deliverAlerts = async (
  context: ServerContext,
  projectId?: string,
): Promise<void> => {
  const { database, logger } = context;
  const now = context.getNow();
  // Waiting for rows that `pushAlerts` is updating could deadlock with it.
  await database.execute(sql`
    delete from alert_deliveries where ctid in (
      select ctid from alert_deliveries
      where start < ${getStartRange(now).first} for update skip locked)`);

  const projectIds = projectId
    ? [projectId]
    : database
        .selectDistinct({ id: records.scopeId })
        .from(records)
        .where(isUpcomingActivity(now));
  for (const project of await selectRecords(
    database,
    "projects",
    inArray(records.id, projectIds),
  )) {
    // The next check repeats a failed project, which must not delay the others.
    await deliverProjectAlerts(context, project).catch((error: unknown) => {
      logger.error({ error, projectId: project.id }, "Alert delivery failed");
    });
  }
};
