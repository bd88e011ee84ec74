import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import { getTiming, type DateRange } from "../schedule/timeline";
import type { Language } from "../schemas/account";
import { MAX_ALERT_LEAD_DAYS } from "../schemas/limits";
import {
  IMPORT_OUTCOMES,
  type ImportOutcome,
  type ImportSummary,
} from "../schemas/scheduleImport";
import { formatDate } from "./dates";

const MAX_EXPANDED_LINES = 5;

export const formatDateRange = (
  { start, finish }: DateRange,
  language: Language,
): string =>
  start === finish
    ? formatDate(start, language)
    : `${formatDate(start, language)} – ${formatDate(finish, language)}`;

const countDaysUntil = (date: string, today: string): number =>
  differenceInCalendarDays(parseISO(date), parseISO(today));

/** Returns "Ended", "Under way", "Starts tomorrow" and so on. */
export const describeTiming = (
  dates: DateRange,
  today: string,
  t: TFunction,
): string => {
  if (dates.start === today) return t("schedule.timing.today");
  return t(`schedule.timing.${getTiming(dates, today)}`, {
    count: countDaysUntil(dates.start, today),
  });
};

/** As `describeTiming`, but `null` for work that has ended or is over two weeks away. */
export const describeNearTiming = (
  dates: DateRange,
  today: string,
  t: TFunction,
): string | null =>
  dates.finish >= today &&
  countDaysUntil(dates.start, today) <= MAX_ALERT_LEAD_DAYS
    ? describeTiming(dates, today, t)
    : null;

/** Appends "and 3 more" when `entries` are only the first of `totalCount`. */
export const appendOmittedCount = (
  entries: string[],
  totalCount: number,
  t: TFunction,
): string[] =>
  totalCount > entries.length
    ? [...entries, t("schedule.more", { count: totalCount - entries.length })]
    : entries;

export interface ImportSection {
  outcome: ImportOutcome;
  heading: string;
  hint: string | undefined;
  lines: string[];
  /** A short list of skipped or removed tasks; a long one would push the other counts out of view. */
  startsExpanded: boolean;
}

export const describeImport = (
  summary: ImportSummary,
  t: TFunction,
): ImportSection[] => {
  const { taskNames, skippedTasks } = summary;
  const skippedLines = skippedTasks
    .slice(0, taskNames.skipped.length)
    .map(({ reason }, index) => {
      const name = taskNames.skipped[index];
      return t(`schedule.import.skipReasons.${reason}`, {
        name: name
          ? t("schedule.import.namedTask", { name })
          : t("schedule.import.unnamedTask"),
      });
    });

  return IMPORT_OUTCOMES.map((outcome) => {
    const count = summary[outcome];
    return {
      outcome,
      heading: t(`schedule.import.outcomes.${outcome}`, { count }),
      hint:
        outcome === "removed" && count > 0
          ? t("schedule.import.removedHint")
          : undefined,
      lines: appendOmittedCount(
        outcome === "skipped" ? skippedLines : taskNames[outcome],
        count,
        t,
      ),
      startsExpanded:
        count > 0 &&
        count <= MAX_EXPANDED_LINES &&
        (outcome === "skipped" || outcome === "removed"),
    };
  });
};
