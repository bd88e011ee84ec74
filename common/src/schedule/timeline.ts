import { parseISO } from "date-fns/parseISO";
import { subDays } from "date-fns/subDays";
import { toCalendarDate } from "../format/dates";
import { isOpen } from "../rules/noteState";
import type { Note } from "../schemas/records/notes";
import type { Activity, Stage } from "../schemas/records/schedule";
import { groupBy } from "./groupBy";

// An activity that spans the project, such as site supervision, would otherwise always be the current one.
const RECENT_START_DAYS = 30;

export type DateRange = Pick<Activity, "start" | "finish">;

interface BaseRow {
  id: string;
  /** The stages above the row, from the top level down. */
  ancestorIds: string[];
}

export interface TimelineStage extends BaseRow {
  type: "stage";
  stage: Stage;
  hasChildren: boolean;
  /** These two cover the sub-stages too. `dates` is `null` without activities. */
  dates: DateRange | null;
  openNoteCount: number;
}

export interface TimelineActivity extends BaseRow {
  type: "activity";
  activity: Activity;
}

export type TimelineRow = TimelineStage | TimelineActivity;

export const compareByStart = (a: Activity, b: Activity): number =>
  a.start.localeCompare(b.start) || a.order - b.order;

const listActivities = (rows: TimelineRow[]): Activity[] =>
  rows.flatMap((row) => (row.type === "activity" ? row.activity : []));

const mergeRanges = (a: DateRange | null, b: DateRange): DateRange => ({
  start: a && a.start < b.start ? a.start : b.start,
  finish: a && a.finish > b.finish ? a.finish : b.finish,
});

/** Returns each stage followed by its contents, in the order of the imported file. */
export const buildTimeline = (
  stages: readonly Stage[],
  activities: readonly Activity[],
  notes: readonly Note[],
): TimelineRow[] => {
  const openNotesByStageId = groupBy(
    notes.filter(isOpen),
    ({ stageId }) => stageId,
  );
  const childrenByStageId = groupBy(
    [...stages, ...activities].sort((a, b) => a.order - b.order),
    (child) => ("start" in child ? child.stageId : child.parentId),
  );

  const listRows = (ancestorIds: string[]): TimelineRow[] =>
    (childrenByStageId.get(ancestorIds.at(-1) ?? null) ?? []).flatMap(
      (child): TimelineRow[] => {
        const { id } = child;
        if ("start" in child)
          return [{ type: "activity", id, ancestorIds, activity: child }];
        const descendants = listRows([...ancestorIds, id]);
        const row: TimelineStage = {
          type: "stage",
          id,
          ancestorIds,
          stage: child,
          hasChildren: descendants.length > 0,
          dates: listActivities(descendants).reduce<DateRange | null>(
            mergeRanges,
            null,
          ),
          openNoteCount: [child, ...descendants].reduce(
            (count, { id: rowId }) =>
              count + (openNotesByStageId.get(rowId)?.length ?? 0),
            0,
          ),
        };
        return [row, ...descendants];
      },
    );

  return listRows([]);
};

export const listVisibleRows = (
  rows: TimelineRow[],
  collapsedIds: readonly string[],
): TimelineRow[] => {
  const collapsed = new Set(collapsedIds);
  return rows.filter(
    ({ ancestorIds }) => !ancestorIds.some((id) => collapsed.has(id)),
  );
};

export const listTopStageIds = (rows: TimelineRow[]): string[] =>
  rows
    .filter(
      ({ type, ancestorIds }) => type === "stage" && ancestorIds.length === 0,
    )
    .map(({ id }) => id);

/** Of the unfinished activities: the first that started recently, else the next to start, else the first. */
const findCurrentActivity = (
  activities: Activity[],
  today: string,
): Activity | undefined => {
  const minStart = toCalendarDate(subDays(parseISO(today), RECENT_START_DAYS));
  const unfinished = activities.filter(({ finish }) => finish >= today);
  return (
    unfinished.find(({ start }) => start >= minStart && start <= today) ??
    unfinished.filter(({ start }) => start > today).sort(compareByStart)[0] ??
    unfinished[0]
  );
};

/**
 * Returns the index at which the list opens: the current activity's, else 0.
 * Stage headings directly above it stay in view.
 */
export const findTodayIndex = (rows: TimelineRow[], today: string): number => {
  const activity = findCurrentActivity(listActivities(rows), today);
  let index = Math.max(
    0,
    rows.findIndex(({ id }) => id === activity?.id),
  );
  const ancestorIds = rows[index]?.ancestorIds ?? [];
  while (ancestorIds.includes(rows[index - 1]?.id ?? "")) index -= 1;
  return index;
};

type Timing = "past" | "current" | "future";

export const getTiming = (
  { start, finish }: DateRange,
  today: string,
): Timing => {
  if (finish < today) return "past";
  return start > today ? "future" : "current";
};
