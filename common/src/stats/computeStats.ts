import { isOpen, isOverdue, isSeriousOrUrgent } from "../rules/noteState";
import type { NoteFilter } from "../schemas/noteFilter";
import type { Note, Severity, Status } from "../schemas/records/notes";
import { filterNotes, type FilterContext } from "../search/filterNotes";
import { getSortedNotes } from "../search/sortNotes";
import { createDayConverter, fromEpochDay, toEpochDay } from "./epochDays";
import { groupBySeverity, groupByStatus } from "./groupNotes";
import { computeHistoryStats, type HistoryStats } from "./historyStats";
import {
  groupByAge,
  groupByAssignee,
  type AgeGroup,
  type AssigneeGroup,
} from "./openNotes";
import { createTimeline, type DayRange, type Interval } from "./periods";
import {
  groupByLibraryItem,
  groupByLocation,
  type LibraryItemGroup,
  type LocationGroup,
} from "./recurringDefects";
import { groupByStage, type StageStats } from "./stageGroups";

/** A figure is the length of its list of notes, so it always agrees with the list that it opens. */
export interface Stats extends HistoryStats {
  /** The filter that was applied: the given one without `isVoided`. */
  filter: NoteFilter;
  /** The calendar date in the project's time zone. */
  today: string;
  interval: Interval;
  /** Every note in the filter. Its length is the denominator of all percentages. */
  notes: Note[];
  open: Note[];
  overdue: Note[];
  openSeriousOrUrgent: Note[];
  bySeverity: Record<Severity, Note[]>;
  byStatus: Record<Status, Note[]>;
  byStage: StageStats;
  openByAssignee: AssigneeGroup[];
  openByAge: AgeGroup[];
  byLibraryItem: LibraryItemGroup[];
  byLocation: LocationGroup[];
}

/** Bounds the empty periods before the first note, which a mistyped year would make countless. */
const MAX_LEADING_EMPTY_DAYS = 366;

/** Returns the filter's dates, which default to the project's start and today. */
const getDayRange = (
  { fromDate, toDate }: NoteFilter,
  { records, timeZone, now }: FilterContext,
): DayRange => {
  const toDay = createDayConverter(timeZone);
  const today = toDay(now.getTime());
  const getCreationDay = (note: Note | undefined): number =>
    note ? toDay(Date.parse(note.createdAt)) : today;
  const projectNotes = getSortedNotes(records.getAll("notes"));
  const oldestNoteDay = getCreationDay(projectNotes.at(-1));
  const projectFirstDay = Math.min(
    oldestNoteDay,
    ...records.getAll("projects").map(({ startDate }) => toEpochDay(startDate)),
  );
  const projectLastDay = Math.max(getCreationDay(projectNotes[0]), today);
  return {
    firstDay: Math.max(
      fromDate ? toEpochDay(fromDate) : projectFirstDay,
      oldestNoteDay - MAX_LEADING_EMPTY_DAYS,
    ),
    lastDay: Math.min(
      toDate ? toEpochDay(toDate) : projectLastDay,
      projectLastDay,
    ),
  };
};

/**
 * The source of every figure on the phone, on the web and in reports. Voided
 * notes never count.
 *
 * @param interval - Defaults to the shortest one that suits the date range.
 */
export const computeStats = (
  noteFilter: NoteFilter,
  context: FilterContext,
  interval?: Interval,
): Stats => {
  const { isVoided, ...filter } = noteFilter;
  const { records, timeZone, now } = context;
  const toDay = createDayConverter(timeZone);
  const currentDay = toDay(now.getTime());
  const today = fromEpochDay(currentDay);
  const timeline = createTimeline(getDayRange(filter, context), interval);
  const notes = filterNotes(filter, context);
  const open = notes.filter(isOpen);

  return {
    filter,
    today,
    interval: timeline.interval,
    notes,
    open,
    overdue: open.filter((note) => isOverdue(note, today)),
    openSeriousOrUrgent: open.filter(isSeriousOrUrgent),
    bySeverity: groupBySeverity(notes),
    byStatus: groupByStatus(notes),
    byStage: groupByStage(notes, records.getAll("stages")),
    openByAssignee: groupByAssignee(open, today),
    openByAge: groupByAge(
      open,
      (note) => currentDay - toDay(Date.parse(note.createdAt)),
    ),
    byLibraryItem: groupByLibraryItem(notes, records),
    byLocation: groupByLocation(notes),
    ...computeHistoryStats(notes, records, timeline.periods, (time) =>
      timeline.getPeriodIndex(toDay(time)),
    ),
  };
};
