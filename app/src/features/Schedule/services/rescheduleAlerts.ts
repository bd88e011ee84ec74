import type { AppSession } from "@app/app/session";
import type { ScheduledNotification } from "@app/device/notifications";
import { createRecordIndex } from "@chalkline/common/records/recordIndex";
import {
  createAlertFormatter,
  getAlertId,
} from "@chalkline/common/schedule/alertContent";
import {
  listDeliveries,
  planAlerts,
  type Alert,
} from "@chalkline/common/schedule/planAlerts";
import type { Language, User } from "@chalkline/common/schemas/account";
import type { AlertDelivery } from "@chalkline/common/schemas/alerts";
import type { ProjectSummary } from "@chalkline/common/schemas/projects";
import { Mutex } from "async-mutex";
import {
  fetchPushedDeliveries,
  readShownDeliveries,
  storeLocalDeliveries,
  type LocalDelivery,
} from "./alertDeliveries";

// iOS keeps at most 64 pending notifications, so schedule the earliest MAX_LOCAL_ALERTS.
const MAX_LOCAL_ALERTS = 60;

// Two overlapping runs would each show the same due alert.
const rescheduleLock = new Mutex();

type AlertPreferences = Pick<User, "alertLeadDays" | "language">;

interface ProjectPlan {
  project: ProjectSummary;
  /** Those that were shown or pushed. */
  deliveries: AlertDelivery[];
  alerts: Alert[];
}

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

  const plan = buildPlan(await readShownDeliveries(session, project.id, now));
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

const listLocalDeliveries = (
  { project, deliveries, alerts }: ProjectPlan,
  now: Date,
): LocalDelivery[] => [
  ...deliveries,
  ...alerts.flatMap((alert) => {
    const scheduledId =
      alert.at > now ? getAlertId(project.id, alert.date) : undefined;
    return listDeliveries(alert).map((delivery) => ({
      ...delivery,
      scheduledId,
    }));
  }),
];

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
    ...plans.map((plan) =>
      storeLocalDeliveries(
        session,
        plan.project.id,
        listLocalDeliveries(plan, now),
      ),
    ),
  ]);
};

/** Shows the due alerts of all the user's projects, and schedules the next ones. Works offline. */
export const rescheduleAlerts = (
  session: AppSession,
  preferences: AlertPreferences,
): Promise<void> =>
  rescheduleLock.runExclusive(() => updateNotifications(session, preferences));
