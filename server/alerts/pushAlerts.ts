import type { AlertDelivery } from "@chalkline/common/schemas/alerts";
import { and, eq, sql } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../context";
import type { Database } from "../database/connection";
import { findRecord, listRecords } from "../database/readRecords";
import { alertDeliveries } from "../database/schema/alerts";
import { listPushDevices } from "../push/devices";
import { sendPushes } from "../push/sendPushes";
import { listRecipients, loadAlertFormatter } from "./projectData";

// A phone that was offline for longer has shown its local copy.
const PUSH_TTL_SECONDS = 12 * 60 * 60;

export const ALERT_PUSH_JOB = {
  name: "push-alerts",
  schema: z.object({
    projectId: z.string(),
    alertsByUserId: z.record(
      z.string(),
      z.object({ date: z.string(), activityIds: z.array(z.string()) }),
    ),
  }),
  queueOptions: { retryLimit: 10 },
};

/** Reads members and activities again, since a retry may run much later. */
export const pushAlerts = async (
  context: ServerContext,
  { projectId, alertsByUserId }: z.infer<typeof ALERT_PUSH_JOB.schema>,
): Promise<void> => {
  const { database } = context;
  const project = await findRecord(database, "projects", projectId);
  if (!project) return;
  const recipients = await listRecipients(database, project);
  const devices = await listPushDevices(
    context,
    recipients.map(({ userId }) => userId),
  );
  if (devices.length === 0) return;

  const allActivities = await listRecords(database, "activities", projectId);
  const deviceAlerts = devices.flatMap((device) => {
    const alert = alertsByUserId[device.user.id];
    const activities = allActivities.filter(({ id }) =>
      alert?.activityIds.includes(id),
    );
    return alert && activities.length > 0
      ? { ...alert, activities, device }
      : [];
  });

  const formatAlert = await loadAlertFormatter(database, project);
  await sendPushes(
    context,
    deviceAlerts.map(({ device, ...alert }) => {
      const { id, ...content } = formatAlert(alert, device.user.language);
      return {
        ...content,
        device,
        collapseId: id,
        tag: id,
        ttl: PUSH_TTL_SECONDS,
      };
    }),
  );
  const pushedDeliveries = deviceAlerts.flatMap(({ device, activityIds }) =>
    activityIds.map((activityId) => ({ userId: device.user.id, activityId })),
  );
  await database.execute(sql`
    update alert_deliveries set is_pushed = true
    from jsonb_to_recordset(${JSON.stringify(pushedDeliveries)}) as ("userId" uuid, "activityId" uuid)
    where project_id = ${projectId} and user_id = "userId" and activity_id = "activityId"`);
};

export const listPushedDeliveries = (
  database: Database,
  projectId: string,
  userId: string,
): Promise<AlertDelivery[]> =>
  database
    .select({
      activityId: alertDeliveries.activityId,
      start: alertDeliveries.start,
      sentAt: alertDeliveries.sentAt,
    })
    .from(alertDeliveries)
    .where(
      and(
        eq(alertDeliveries.userId, userId),
        eq(alertDeliveries.projectId, projectId),
        eq(alertDeliveries.isPushed, true),
      ),
    );
