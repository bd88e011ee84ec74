import { tz } from "@date-fns/tz";
import { parseISO } from "date-fns/parseISO";
import type { AlertDelivery } from "../schemas/alerts";
import type { Activity } from "../schemas/records/schedule";
import {
  createDayConverter,
  fromEpochDay,
  toEpochDay,
} from "../stats/epochDays";
import { groupBy } from "./groupBy";

const ALERT_TIME = "08:00";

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

// The server plans every member's alerts each minute, and a TZDate takes several Intl calls.
const alertTimeCache: Record<string, number> = {};

/** Counts calendar days, not 24-hour periods, so a daylight-saving change doesn't shift the hour. */
const getAlertTime = (
  start: string,
  leadDays: number,
  timeZone: string,
): number => {
  const date = fromEpochDay(toEpochDay(start) - leadDays);
  return (alertTimeCache[`${date} ${timeZone}`] ??= parseISO(
    `${date}T${ALERT_TIME}`,
    { in: tz(timeZone) },
  ).getTime());
};

/** Returns the alerts that a user has yet to get for one project, earliest first. */
export const planAlerts = ({
  activities,
  deliveries,
  leadDays,
  timeZone,
  now,
}: AlertInputs): Alert[] => {
  const toDay = createDayConverter(timeZone);
  const currentDay = toDay(now.getTime());
  const today = fromEpochDay(currentDay);
  const sentDays = new Map(
    deliveries.map(({ activityId, start, sentAt }) => [
      `${activityId}/${start}`,
      toDay(sentAt.getTime()),
    ]),
  );
  const getSentDay = ({ id, start }: Activity): number | undefined =>
    sentDays.get(`${id}/${start}`);

  const upcoming = activities.filter(({ start }) => start >= today);
  const unsent = upcoming.filter(
    (activity) => getSentDay(activity) === undefined,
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
    (activity) => (getSentDay(activity) ?? 0) >= currentDay,
  );
  const alerts: Alert[] = [];
  for (const [time, newActivities] of [...unsentByTime].sort(
    ([a], [b]) => a - b,
  )) {
    const at = new Date(time);
    const date = fromEpochDay(toDay(time));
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
