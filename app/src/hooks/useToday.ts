import { useProject } from "@app/context/ProjectContext";
import { useDevice } from "@app/context/RuntimeContext";
import { getDateInZone } from "@chalkline/common/format/dates";

/** Returns today's calendar date in the active project's time zone. */
export const useToday = (): string =>
  getDateInZone(useDevice().getNow(), useProject().project.timeZone);
