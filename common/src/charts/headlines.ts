import { formatDecimal } from "../format/numbers";
import type { NoteFilter } from "../schemas/noteFilter";
import type { Note } from "../schemas/records/notes";
import type { Mark } from "./chart";
import { OPEN_CRITERIA, type ChartContext } from "./chartContext";

export interface Headline {
  id: "total" | "open" | "overdue" | "serious" | "median";
  label: string;
  valueText: string;
  caption: string;
  /** The figure should be zero, and is not. */
  isAlert: boolean;
  /** The notes behind the figure. */
  mark: Mark;
}

export const buildHeadlines = ({
  stats,
  language,
  t,
  createMark,
}: ChartContext): Headline[] => {
  const createCountHeadline = (
    id: Headline["id"],
    notes: Note[],
    criteria?: NoteFilter,
  ): Headline => {
    const mark = createMark(t(`stats.headlines.${id}`), notes, criteria);
    return {
      id,
      label: mark.label,
      valueText: mark.countText,
      caption: t("stats.headlines.share", { percentage: mark.percentText }),
      isAlert: (id === "overdue" || id === "serious") && mark.count > 0,
      mark,
    };
  };
  const resolvedMark = createMark(
    t("stats.headlines.resolved"),
    [...stats.byStatus.resolved, ...stats.byStatus.closed],
    { statuses: ["resolved", "closed"] },
  );

  return [
    {
      ...createCountHeadline("total", stats.notes),
      caption: t("stats.headlines.resolvedShare", {
        percentage: resolvedMark.percentText,
      }),
    },
    createCountHeadline("open", stats.open, OPEN_CRITERIA),
    createCountHeadline("overdue", stats.overdue, { shortcut: "overdue" }),
    createCountHeadline("serious", stats.openSeriousOrUrgent, {
      ...OPEN_CRITERIA,
      severities: ["serious", "urgent"],
    }),
    {
      id: "median",
      label: t("stats.headlines.median"),
      valueText:
        stats.medianResolutionDays === null
          ? "–"
          : formatDecimal(stats.medianResolutionDays, language),
      caption: t("stats.headlines.resolvedCount", {
        count: resolvedMark.count,
      }),
      isAlert: false,
      mark: resolvedMark,
    },
  ];
};
