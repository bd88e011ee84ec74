import { daysInYear } from "date-fns/constants";
import { format } from "date-fns/format";
import { isLastDayOfMonth } from "date-fns/isLastDayOfMonth";
import { parseISO } from "date-fns/parseISO";
import { DATE_LOCALES } from "../format/dates";
import type { Language } from "../schemas/account";
import type { Stats } from "../stats/computeStats";
import { toEpochDay } from "../stats/epochDays";
import type { Period } from "../stats/periods";

const DAY_PATTERN = "d MMM";
const DATE_PATTERN = "d MMM yyyy";

// A redraw by day needs the same thousands of labels again.
const labelCache: Record<string, string> = {};

export const formatDateLabel = (
  calendarDate: string,
  language: Language,
  pattern = DATE_PATTERN,
): string =>
  (labelCache[`${calendarDate} ${language} ${pattern}`] ??= format(
    parseISO(calendarDate),
    pattern,
    { locale: DATE_LOCALES[language] },
  ));

/** Returns the formatter of a time axis. It gives a day's year only if the axis spans over a year. */
export const createAxisFormatter = (
  { interval, periods, today }: Stats,
  language: Language,
): ((calendarDate: string) => string) => {
  const dayCount =
    toEpochDay(periods.at(-1)?.toDate ?? today) -
    toEpochDay(periods[0]?.fromDate ?? today);
  const dayPattern = dayCount < daysInYear ? DAY_PATTERN : "d MMM ’yy";
  return (calendarDate) =>
    formatDateLabel(
      calendarDate,
      language,
      interval === "month" ? "MMM ’yy" : dayPattern,
    );
};

/** Returns "5 Oct 2026", "5 Oct – 11 Oct 2026" or, for a whole month, "October 2026". */
export const formatPeriodLabel = (
  { fromDate, toDate }: Period,
  language: Language,
): string => {
  if (fromDate === toDate) return formatDateLabel(toDate, language);
  if (fromDate.endsWith("-01") && isLastDayOfMonth(parseISO(toDate)))
    return formatDateLabel(toDate, language, "LLLL yyyy");
  return `${formatDateLabel(fromDate, language, DAY_PATTERN)} – ${formatDateLabel(toDate, language)}`;
};
