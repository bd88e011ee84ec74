import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";
import { enGB } from "date-fns/locale/en-GB";
import { es } from "date-fns/locale/es";
import { parseISO } from "date-fns/parseISO";
import type { Language } from "../schemas/account";

export const DATE_LOCALES = { en: enGB, es } as const;

/** Returns the `YYYY-MM-DD` of `date`, in the device's zone for a plain Date. */
export const toCalendarDate = (date: Date): string =>
  format(date, "yyyy-MM-dd");

/** Returns the calendar date on which `instant` falls in `timeZone`. */
export const getDateInZone = (
  instant: Date | string,
  timeZone: string,
): string => toCalendarDate(new TZDate(new Date(instant), timeZone));

/** Formats a calendar date as "1 Mar 2027", the same in every time zone. */
export const formatDate = (calendarDate: string, language: Language): string =>
  format(parseISO(calendarDate), "d MMM yyyy", {
    locale: DATE_LOCALES[language],
  });

/** Formats an instant as "1 Mar 2027, 14:05" in `timeZone`. */
export const formatDateTime = (
  instant: string,
  timeZone: string,
  language: Language,
): string =>
  format(new TZDate(instant, timeZone), "d MMM yyyy, HH:mm", {
    locale: DATE_LOCALES[language],
  });
