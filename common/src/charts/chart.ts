import type { NoteFilter } from "../schemas/noteFilter";
import type { ChartView } from "./chartView";
import type { Series } from "./series";

/** A figure that stands for a set of notes: a bar, a slice or a table cell. */
export interface Mark {
  /** Names the notes without the chart around it, such as "Foundations · Urgent". */
  label: string;
  count: number;
  countText: string;
  percentText: string;
  /** What the mark adds to the current filter; empty if a filter has no criterion for it. */
  criteria: NoteFilter;
  /** Returns a filter that lists exactly the counted notes. */
  getFilter: () => NoteFilter;
}

export interface Segment extends Mark {
  series: Series;
}

/** A button that changes the view. */
export interface ViewOption {
  label: string;
  changes: ChartView;
  isSelected?: boolean;
}

export interface ChartControl {
  label: string;
  options: ViewOption[];
}

/** One bar, column or slice. */
export interface ChartRow {
  key: string;
  label: string;
  /** A short form of `label`, for a time axis. */
  axisLabel?: string;
  total: Mark;
  /** One per series of the chart; a single one if the chart has no series. */
  segments: Segment[];
  /** Shown beside the label, such as "3 overdue". */
  alert?: string;
  drillDown?: ViewOption;
}

/** All that a chart says. The phone and the web workspace only draw it. */
export interface Chart {
  id:
    | "severity"
    | "status"
    | "stage"
    | "raised"
    | "backlog"
    | "assignee"
    | "age"
    | "libraryItem"
    | "location";
  kind: "donut" | "bars" | "columns";
  title: string;
  description: string;
  /** The heading of the row labels in the table view. */
  categoryLabel: string;
  /** What each row is split into; empty if the rows are not split. */
  series: Series[];
  rows: ChartRow[];
  /** Replaces the chart when `rows` is empty. */
  emptyMessage: string;
  /** The number of notes in the filter. */
  totalCount: number;
  showsPercentages: boolean;
  controls: ChartControl[];
  /** The way back up from a drill-down; the last entry is the current level. */
  breadcrumbs: ViewOption[];
}

export interface ChartProps {
  chart: Chart;
  onViewChange: (changes: ChartView) => void;
}

/** Returns "Urgent: 1, 25.0%", for screen readers. */
export const describeMark = ({ label, countText, percentText }: Mark): string =>
  `${label}: ${countText}, ${percentText}`;
