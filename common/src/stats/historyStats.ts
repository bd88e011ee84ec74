import { millisecondsInDay } from "date-fns/constants";
import type { RecordReader } from "../records/recordIndex";
import { getStatusHistory, isOpen } from "../rules/noteState";
import { STATUSES, type Note, type Status } from "../schemas/records/notes";
import type { Period } from "./periods";

interface PeriodStats extends Period {
  /** The notes created in the period. */
  raised: Note[];
  /** The number of notes in each status at the period's end. */
  backlog: Record<Status, number>;
}

export interface HistoryStats {
  periods: PeriodStats[];
  /** Returns the notes that `periods[periodIndex].backlog[status]` counts. */
  listBacklogNotes: (periodIndex: number, status: Status) => Note[];
  /** From creation to the latest resolution, over the notes that are now resolved or closed. */
  medianResolutionDays: number | null;
}

/** `note` had `status` at the end of each period from `startIndex` up to, but excluding, `endIndex`. */
interface StatusSpan {
  note: Note;
  status: Status;
  startIndex: number;
  endIndex: number;
}

const getMedian = (values: number[]): number | null => {
  const sortedValues = new Float64Array(values).sort();
  const lower = sortedValues[Math.ceil(values.length / 2) - 1];
  const upper = sortedValues[Math.floor(values.length / 2)];
  return lower === undefined || upper === undefined
    ? null
    : (lower + upper) / 2;
};

/** Fills in each period's `backlog`, as a prefix sum of the spans' starts and ends. */
const countBacklog = (periods: PeriodStats[], spans: StatusSpan[]): void => {
  for (const { status, startIndex, endIndex } of spans) {
    const startPeriod = periods[startIndex];
    const endPeriod = periods[endIndex];
    if (startPeriod) startPeriod.backlog[status] += 1;
    if (endPeriod) endPeriod.backlog[status] -= 1;
  }
  for (const status of STATUSES) {
    let runningCount = 0;
    for (const { backlog } of periods) {
      runningCount += backlog[status];
      backlog[status] = runningCount;
    }
  }
};

/** Replays each note's status history over `datePeriods`. */
export const computeHistoryStats = (
  notes: readonly Note[],
  records: RecordReader,
  datePeriods: Period[],
  getPeriodIndex: (time: number) => number,
): HistoryStats => {
  const periods = datePeriods.map((period): PeriodStats => ({
    ...period,
    raised: [],
    backlog: { open: 0, in_progress: 0, resolved: 0, closed: 0 },
  }));
  const spans: StatusSpan[] = [];
  const resolutionDays: number[] = [];

  for (const note of notes) {
    const creationTime = Date.parse(note.createdAt);
    let resolutionTime: number | undefined;
    let status: Status = "open";
    let startIndex = getPeriodIndex(creationTime);
    periods[startIndex]?.raised.push(note);

    for (const change of getStatusHistory(records, note.id)) {
      if (change.from === "draft") continue;
      const changeTime = Date.parse(change.at);
      // Phones' clocks differ, so a change may be dated before the one that it follows.
      const endIndex = Math.max(getPeriodIndex(changeTime), startIndex);
      if (endIndex > startIndex)
        spans.push({ note, status, startIndex, endIndex });
      if (change.to === "resolved") resolutionTime = changeTime;
      status = change.to;
      startIndex = endIndex;
    }
    spans.push({ note, status, startIndex, endIndex: periods.length });

    if (resolutionTime !== undefined && !isOpen(note))
      resolutionDays.push(
        Math.max(resolutionTime - creationTime, 0) / millisecondsInDay,
      );
  }
  countBacklog(periods, spans);

  return {
    periods,
    listBacklogNotes: (periodIndex, status) =>
      spans
        .filter(
          (span) =>
            span.startIndex <= periodIndex &&
            periodIndex < span.endIndex &&
            span.status === status,
        )
        .map(({ note }) => note),
    medianResolutionDays: getMedian(resolutionDays),
  };
};
