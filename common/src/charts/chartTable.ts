import type { TFunction } from "i18next";
import type { Chart, Mark } from "./chart";

interface ChartTable {
  /** The headings of `cells`. */
  headings: string[];
  rows: { key: string; label: string; cells: Mark[] }[];
}

/** Returns a chart's table view: each row's total, then its series. Periods are listed newest first. */
export const buildChartTable = (
  { kind, series, rows }: Chart,
  t: TFunction,
): ChartTable => {
  const isSplit = series.length > 0;
  const tableRows = rows.map(({ key, label, total, segments }) => ({
    key,
    label,
    cells: isSplit ? [total, ...segments] : [total],
  }));
  return {
    headings: [
      t(isSplit ? "stats.total" : "stats.notes"),
      ...series.map(({ label }) => label),
    ],
    rows: kind === "columns" ? tableRows.reverse() : tableRows,
  };
};
