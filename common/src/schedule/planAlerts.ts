import { TZDate } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import { getDateInZone } from "../format/dates";
import type { AlertDelivery } from "../schemas/alerts";
import type { Activity } from "../schemas/records/schedule";
import { groupBy } from "./groupBy";

const ALERT_HOUR = 8;

export interface Alert {
  /** `now` for an alert that is due. */
  at: Date;
  /** The calendar date of `at` in the user's time zone. */
  date: string;
  /** The activities whose delivery this alert records. */
  newActivities: Activity[];
  /** With those of earlier alerts on `date`, which this one replaces in the tray. */
  activities: Activity[];
}

interface AlertInputs {
  /** Those of one project. */
  activities: readonly Activity[];
  /** Those of one user. */
  deliveries: readonly AlertDelivery[];
  leadDays: number;
  timeZone: string;
  now: Date;
}

/** Counts calendar days, not 24-hour periods, so a daylight-saving change doesn't shift the hour. */
const getAlertTime = (
  start: string,
  leadDays: number,
  timeZone: string,
): number => {
  const day = parseISO(start);
  return new TZDate(
    day.getFullYear(),
    day.getMonth(),
    day.getDate() - leadDays,
    ALERT_HOUR,
    timeZone,
  ).getTime();
};

/** Returns the alerts that a user has yet to get for one project, earliest first. */
export const planAlerts = ({
  activities,
  deliveries,
  leadDays,
  timeZone,
  now,
}: AlertInputs): Alert[] => {
  const today = getDateInZone(now, timeZone);
  const midnight = new TZDate(now, timeZone).setHours(0, 0, 0, 0);
  const sentTimes = new Map(
    deliveries.map(({ activityId, start, sentAt }) => [
      `${activityId}/${start}`,
      sentAt.getTime(),
    ]),
  );
  const getSentTime = ({ id, start }: Activity): number | undefined =>
    sentTimes.get(`${id}/${start}`);

  const upcoming = activities.filter(({ start }) => start >= today);
  const unsent = upcoming.filter(
    (activity) => getSentTime(activity) === undefined,
  );
  const alertTimesByStart = new Map(
    [...new Set(unsent.map(({ start }) => start))].map((start) => [
      start,
      getAlertTime(start, leadDays, timeZone),
    ]),
  );
  const unsentByTime = groupBy(unsent, ({ start }) =>
    Math.max(alertTimesByStart.get(start) ?? 0, now.getTime()),
  );

  const todaysActivities = upcoming.filter(
    (activity) => (getSentTime(activity) ?? 0) >= midnight,
  );
  const alerts: Alert[] = [];
  for (const [time, newActivities] of [...unsentByTime].sort(
    ([a], [b]) => a - b,
  )) {
    const at = new Date(time);
    const date = getDateInZone(at, timeZone);
    if (date === today) todaysActivities.push(...newActivities);
    alerts.push({
      at,
      date,
      newActivities,
      activities: date === today ? [...todaysActivities] : newActivities,
    });
  }
  return alerts;
};

export const listDeliveries = ({ newActivities, at }: Alert): AlertDelivery[] =>
  newActivities.map(({ id, start }) => ({ activityId: id, start, sentAt: at }));
