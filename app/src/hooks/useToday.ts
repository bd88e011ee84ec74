import { useProject } from "@app/context/ProjectContext";
import { useDevice } from "@app/context/RuntimeContext";
import { getDateInZone } from "@chalkline/common/format/dates";
import { millisecondsInMinute } from "date-fns/constants";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** Returns an instant of today in the project's time zone, replaced when that date changes. */
export const useDailyNow = (): Date => {
  const { getNow } = useDevice();
  const { timeZone } = useProject().project;
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const checkDate = (): void => {
      if (getDateInZone(getNow(), timeZone) !== getDateInZone(now, timeZone))
        setNow(getNow());
    };
    const timer = setInterval(checkDate, millisecondsInMinute);
    // Timers stop in the background, where a tab may stay mounted for days.
    const subscription = AppState.addEventListener("change", checkDate);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [getNow, timeZone, now]);

  return now;
};

/** Returns today's calendar date in the active project's time zone. */
export const useToday = (): string =>
  getDateInZone(useDailyNow(), useProject().project.timeZone);
