import { millisecondsInDay } from "date-fns/constants";
import { fromEpochDay } from "./epochDays";

export const INTERVALS = ["day", "week", "month"] as const;
export type Interval = (typeof INTERVALS)[number];

/** Inclusive calendar dates, as in a `NoteFilter`. */
export interface Period {
  fromDate: string;
  toDate: string;
}

/** Inclusive epoch days. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

export interface Timeline {
  interval: Interval;
  periods: Period[];
  /** Returns `periods.length` for a day after the range, and 0 for one before it. */
  getPeriodIndex: (epochDay: number) => number;
}

const MAX_DEFAULT_PERIODS = 31;
/** Epoch day 0 is a Thursday, three days after the start of its week. */
const EPOCH_WEEKDAY = 3;

const getDefaultInterval = ({ firstDay, lastDay }: DayRange): Interval => {
  const dayCount = lastDay - firstDay + 1;
  if (dayCount <= MAX_DEFAULT_PERIODS) return "day";
  return dayCount <= MAX_DEFAULT_PERIODS * 7 ? "week" : "month";
};

const getNextPeriodStart = (epochDay: number, interval: Interval): number => {
  switch (interval) {
    case "day":
      return epochDay + 1;
    case "week":
      return (
        (Math.floor((epochDay + EPOCH_WEEKDAY) / 7) + 1) * 7 - EPOCH_WEEKDAY
      );
    case "month": {
      const date = new Date(epochDay * millisecondsInDay);
      return date.setUTCMonth(date.getUTCMonth() + 1, 1) / millisecondsInDay;
    }
  }
};

/** Divides `range` into periods. Weeks start on Monday, and the outer periods are cut to the range. */
export const createTimeline = (
  range: DayRange,
  interval = getDefaultInterval(range),
): Timeline => {
  const periods: Period[] = [];
  const periodIndexByDay: number[] = [];
  let startDay = range.firstDay;
  while (startDay <= range.lastDay) {
    const endDay = Math.min(
      getNextPeriodStart(startDay, interval) - 1,
      range.lastDay,
    );
    for (let day = startDay; day <= endDay; day += 1)
      periodIndexByDay.push(periods.length);
    periods.push({
      fromDate: fromEpochDay(startDay),
      toDate: fromEpochDay(endDay),
    });
    startDay = endDay + 1;
  }
  return {
    interval,
    periods,
    getPeriodIndex: (epochDay) =>
      periodIndexByDay[Math.max(epochDay - range.firstDay, 0)] ??
      periods.length,
  };
};
