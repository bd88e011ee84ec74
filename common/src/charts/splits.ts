import type { NoteFilter } from "../schemas/noteFilter";
import type { Note } from "../schemas/records/notes";
import { groupNotes } from "../stats/groupNotes";
import type { ChartRow } from "./chart";
import type { ChartContext } from "./chartContext";
import { listSeveritySeries, listStatusSeries, type Series } from "./series";

/** A way to divide a row's notes into series. */
export interface Split {
  series: (Series & { criteria?: NoteFilter })[];
  getSeriesKey: (note: Note) => string;
}

/** The notes of one row. Each of them meets `criteria`. */
export interface NoteGroup {
  key: string;
  label: string;
  notes: Note[];
  criteria?: NoteFilter;
}

export const createSeveritySplit = ({ t }: ChartContext): Split => ({
  series: listSeveritySeries(t).map((series) => ({
    ...series,
    criteria: { severities: [series.key] },
  })),
  getSeriesKey: (note) => note.severity,
});

export const createStatusSplit = ({ t }: ChartContext): Split => ({
  series: listStatusSeries(t).map((series) => ({
    ...series,
    criteria: { statuses: [series.key] },
  })),
  getSeriesKey: (note) => note.status,
});

export const createSplitRow = (
  { createMark }: ChartContext,
  { key, label, notes, criteria }: NoteGroup,
  split: Split,
): ChartRow => {
  const notesBySeries = groupNotes(notes, split.getSeriesKey);
  return {
    key,
    label,
    total: createMark(label, notes, criteria),
    segments: split.series.map((series) => ({
      series,
      ...createMark(
        `${label} · ${series.label}`,
        notesBySeries.get(series.key) ?? [],
        criteria && series.criteria && { ...criteria, ...series.criteria },
      ),
    })),
  };
};
