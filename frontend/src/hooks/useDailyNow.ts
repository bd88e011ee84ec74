import { getDateInZone } from "@chalkline/common/format/dates";
import { useEffect, useState } from "react";

// Polled, since a timeout set for midnight is delayed while the computer sleeps.
const POLL_INTERVAL_MS = 2_000;

/** Returns the time of mounting, and a new time whenever the date changes in `timeZone`. */
export const useDailyNow = (timeZone: string): Date => {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const today = getDateInZone(now, timeZone);
    const timer = setInterval(() => {
      const currentTime = new Date();
      if (getDateInZone(currentTime, timeZone) !== today) setNow(currentTime);
    }, POLL_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [now, timeZone]);

  return now;
};
