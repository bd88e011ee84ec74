import { format } from "date-fns/format";
import { isLastDayOfMonth } from "date-fns/isLastDayOfMonth";
import { parseISO } from "date-fns/parseISO";
import { DATE_LOCALES } from "../format/dates";
import type { Language } from "../schemas/account";
import type { Interval, Period } from "../stats/periods";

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

export const formatAxisLabel = (
  calendarDate: string,
  interval: Interval,
  language: Language,
): string =>
  formatDateLabel(
    calendarDate,
    language,
    interval === "month" ? "MMM ’yy" : DAY_PATTERN,
  );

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
