import type { TFunction } from "i18next";
import type { NoteFilter } from "../schemas/noteFilter";
import { fromEpochDay, toEpochDay } from "../stats/epochDays";

const PRESET_DAY_COUNTS = [7, 30, 90];

interface DatePreset {
  label: string;
  isSelected: boolean;
  /** The given filter with the preset's dates. */
  filter: NoteFilter;
}

/** Returns the whole project and the last 7, 30 and 90 days, which include `today`. */
export const listDatePresets = (
  filter: NoteFilter,
  today: string,
  t: TFunction,
): DatePreset[] => {
  const createPreset = (label: string, fromDate?: string): DatePreset => ({
    label,
    isSelected: filter.fromDate === fromDate && !filter.toDate,
    filter: { ...filter, fromDate, toDate: undefined },
  });
  return [
    createPreset(t("stats.range.all")),
    ...PRESET_DAY_COUNTS.map((days) =>
      createPreset(
        t("stats.range.days", { days }),
        fromEpochDay(toEpochDay(today) - days + 1),
      ),
    ),
  ];
};
