import type { AppSession } from "@app/app/session";
import { localAlerts } from "@app/storage/schema/alerts";
import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import { createAlertFormatter } from "@chalkline/common/schedule/alertContent";
import {
  listDeliveries,
  planAlerts,
  type Alert,
} from "@chalkline/common/schedule/planAlerts";
import type { Language, User } from "@chalkline/common/schemas/account";
import {
  alertDeliveryListSchema,
  type AlertDelivery,
} from "@chalkline/common/schemas/alerts";
import type { ProjectSummary } from "@chalkline/common/schemas/projects";
import type { ScheduledNotification } from "@app/device/notifications";
import { Mutex } from "async-mutex";
import { eq } from "drizzle-orm";

// iOS keeps at most 64 pending notifications, so schedule the earliest MAX_LOCAL_ALERTS.
const MAX_LOCAL_ALERTS = 60;

// Two overlapping runs would each show the same due alert.
const rescheduleLock = new Mutex();

type AlertPreferences = Pick<User, "alertLeadDays" | "language">;

interface ProjectPlan {
  project: ProjectSummary;
  /** Those whose time has passed. */
  deliveries: AlertDelivery[];
  alerts: Alert[];
}

/** A scheduled alert whose time has passed was shown by the system. */
const readLocalDeliveries = async (
  { database }: AppSession,
  projectId: string,
  now: Date,
): Promise<AlertDelivery[]> => {
  const [row] = await database.runTransaction((transaction) =>
    transaction
      .select()
      .from(localAlerts)
      .where(eq(localAlerts.projectId, projectId)),
  );
  return row
    ? alertDeliveryListSchema
        .parse(row)
        .deliveries.filter(({ sentAt }) => sentAt <= now)
    : [];
};

const storeLocalDeliveries = async (
  { database }: AppSession,
  projectId: string,
  deliveries: AlertDelivery[],
): Promise<void> => {
  await database.runTransaction((transaction) =>
    transaction
      .insert(localAlerts)
      .values({ projectId, deliveries })
      .onConflictDoUpdate({
        target: localAlerts.projectId,
        set: { deliveries },
      }),
  );
};

/** Returns none while offline: a repeated alert does less harm than a missed one. */
const fetchPushedDeliveries = async (
  { api }: AppSession,
  projectId: string,
): Promise<AlertDelivery[]> => {
  try {
    return (
      await api.request({
        method: "GET",
        path: `/projects/${projectId}/pushed-alerts`,
        schema: alertDeliveryListSchema,
      })
    ).deliveries;
  } catch {
    return [];
  }
};

const planProject = async (
  session: AppSession,
  project: ProjectSummary,
  leadDays: number,
  now: Date,
): Promise<ProjectPlan> => {
  const activities = createRecordIndex(
    await session.client.readRecords(project.id, ["activities"]),
  ).getAll("activities");
  const timeZone = session.device.getTimeZone();
  const buildPlan = (deliveries: AlertDelivery[]): ProjectPlan => ({
    project,
    deliveries,
    alerts: planAlerts({ activities, deliveries, leadDays, timeZone, now }),
  });

  const plan = buildPlan(await readLocalDeliveries(session, project.id, now));
  if (plan.alerts.every(({ at }) => at > now)) return plan;
  // The server may have pushed the due alert while the app was closed.
  return buildPlan([
    ...plan.deliveries,
    ...(await fetchPushedDeliveries(session, project.id)),
  ]);
};

const buildNotifications = async (
  { client }: AppSession,
  { project, alerts }: ProjectPlan,
  language: Language,
): Promise<ScheduledNotification[]> => {
  if (alerts.length === 0) return [];
  const records = await client.readRecords(project.id, [
    "stages",
    "libraryItems",
    "activityGuidance",
  ]);
  const formatAlert = createAlertFormatter(project, createRecordIndex(records));
  return alerts.map((alert) => ({
    ...formatAlert(alert, language),
    at: alert.at,
  }));
};

const keepEarliestAlerts = (
  plans: ProjectPlan[],
  maxCount: number,
): ProjectPlan[] => {
  const earliest = new Set(
    plans
      .flatMap(({ alerts }) => alerts)
      .sort((a, b) => a.at.getTime() - b.at.getTime())
      .slice(0, maxCount),
  );
  return plans.map((plan) => ({
    ...plan,
    alerts: plan.alerts.filter((alert) => earliest.has(alert)),
  }));
};

const updateNotifications = async (
  session: AppSession,
  { alertLeadDays, language }: AlertPreferences,
): Promise<void> => {
  const { api, client, device } = session;
  // Without the permission nothing is shown, so nothing may count as delivered.
  const maxCount =
    (await device.notifications.getPermission()) === "granted"
      ? MAX_LOCAL_ALERTS
      : 0;
  const now = device.getNow();
  const projects = client.store.getState().projects ?? [];
  const plans = keepEarliestAlerts(
    await Promise.all(
      projects.map((project) =>
        planProject(session, project, alertLeadDays, now),
      ),
    ),
    maxCount,
  );
  const notifications = (
    await Promise.all(
      plans.map((plan) => buildNotifications(session, plan, language)),
    )
  ).flat();

  // Every write starts before the next await, so a sign-out's clean-up follows them all.
  if (api.signal.aborted) return;
  await Promise.all([
    ...notifications
      .filter(({ at }) => at <= now)
      .map((notification) => device.notifications.showNow(notification)),
    device.notifications.setScheduled(
      notifications.filter(({ at }) => at > now),
    ),
    ...plans.map(({ project, deliveries, alerts }) =>
      storeLocalDeliveries(session, project.id, [
        ...deliveries,
        ...alerts.flatMap(listDeliveries),
      ]),
    ),
  ]);
};

/** Shows the due alerts of all the user's projects, and schedules the next ones. Works offline. */
export const rescheduleAlerts = (
  session: AppSession,
  preferences: AlertPreferences,
): Promise<void> =>
  rescheduleLock.runExclusive(() => updateNotifications(session, preferences));
