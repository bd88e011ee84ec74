import { tzOffset } from "@date-fns/tz";
import {
  millisecondsInDay,
  millisecondsInMinute,
  millisecondsInWeek,
} from "date-fns/constants";

/** Returns the number of days from 1970-01-01 to a calendar date. */
export const toEpochDay = (calendarDate: string): number =>
  Date.parse(calendarDate) / millisecondsInDay;

/** The inverse of `toEpochDay`. */
export const fromEpochDay = (epochDay: number): string =>
  new Date(epochDay * millisecondsInDay).toISOString().slice(0, 10);

/** A zone's UTC offsets, in minutes, during one week. They differ if the clocks change in it. */
interface WeekOffsets {
  before: number;
  after: number;
  transitionTime: number;
}

const findWeekOffsets = (weekIndex: number, timeZone: string): WeekOffsets => {
  const getOffset = (time: number): number =>
    tzOffset(timeZone, new Date(time));
  let lowTime = weekIndex * millisecondsInWeek;
  let highTime = lowTime + millisecondsInWeek;
  const before = getOffset(lowTime);
  const after = getOffset(highTime);
  while (before !== after && highTime - lowTime > 1) {
    const middleTime = Math.floor((lowTime + highTime) / 2);
    if (getOffset(middleTime) === before) lowTime = middleTime;
    else highTime = middleTime;
  }
  return { before, after, transitionTime: highTime };
};

const offsetCacheByZone: Record<string, Map<number, WeekOffsets>> = {};

/**
 * Returns a function from a time in milliseconds to its epoch day in `timeZone`.
 * An offset lookup goes through Intl, which is a slow polyfill on Hermes, so
 * offsets are looked up once per week instead of once per note.
 */
export const createDayConverter = (
  timeZone: string,
): ((time: number) => number) => {
  const offsetsByWeek = (offsetCacheByZone[timeZone] ??= new Map<
    number,
    WeekOffsets
  >());
  return (time) => {
    const weekIndex = Math.floor(time / millisecondsInWeek);
    let offsets = offsetsByWeek.get(weekIndex);
    if (!offsets) {
      offsets = findWeekOffsets(weekIndex, timeZone);
      offsetsByWeek.set(weekIndex, offsets);
    }
    const offset =
      time < offsets.transitionTime ? offsets.before : offsets.after;
    return Math.floor(
      (time + offset * millisecondsInMinute) / millisecondsInDay,
    );
  };
};
