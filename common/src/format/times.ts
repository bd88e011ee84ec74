import { TZDate } from "@date-fns/tz";
import { format } from "date-fns/format";

/** Formats an instant as "14:05" in `timeZone`. */
export const formatTime = (instant: string, timeZone: string): string =>
  format(new TZDate(instant, timeZone), "HH:mm");
