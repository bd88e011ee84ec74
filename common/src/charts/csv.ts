import { TZDate } from "@date-fns/tz";
import { stringify } from "csv-stringify/browser/esm/sync";
import { format } from "date-fns/format";
import type { TFunction } from "i18next";
import { formatStagePath, formatUserName } from "../format/notes";
import { getPercentage } from "../format/numbers";
import type { Note } from "../schemas/records/notes";
import type { FilterContext } from "../search/filterNotes";
import type { Dashboard } from "./buildDashboard";

type Cell = string | number | null;

/** Returns one row per figure, a shape that a pivot table takes as it is. */
export const listFigureRows = (
  { stats, headlines, charts }: Dashboard,
  t: TFunction,
): Cell[][] => {
  const getValues = (count: number): Cell[] => [
    count,
    getPercentage(count, stats.notes.length),
  ];
  const medianDays =
    stats.medianResolutionDays &&
    Math.round(stats.medianResolutionDays * 10) / 10;
  return [
    (["chart", "group", "series", "value", "percentage"] as const).map(
      (column) => t(`stats.csv.${column}`),
    ),
    ...headlines.map(({ id, label, mark }) => [
      t("stats.headlines.label"),
      label,
      null,
      ...(id === "median" ? [medianDays, null] : getValues(mark.count)),
    ]),
    ...charts.flatMap(({ title, series, rows }) =>
      rows.flatMap((row) =>
        row.segments.map((segment) => [
          title,
          row.label,
          series.length > 0 ? segment.series.label : null,
          ...getValues(segment.count),
        ]),
      ),
    ),
  ];
};

/** Dates are written year first, the one order that Excel reads the same in every region. */
export const listNoteRows = (
  notes: Note[],
  { records, timeZone }: FilterContext,
  t: TFunction,
): Cell[][] => {
  const columns: [heading: string, getCell: (note: Note) => Cell][] = [
    [t("stats.csv.number"), (note) => note.noteNumber],
    [t("common.fields.title"), (note) => note.title],
    [
      t("common.fields.severity"),
      (note) => t(`common.severities.${note.severity}`),
    ],
    [t("common.fields.status"), (note) => t(`common.statuses.${note.status}`)],
    [
      t("common.fields.stage"),
      (note) => formatStagePath(records, note.stageId, t),
    ],
    [t("common.fields.location"), (note) => note.location],
    [
      t("common.fields.assignee"),
      (note) => formatUserName(records, note.assigneeId, t),
    ],
    [t("common.fields.dueDate"), (note) => note.dueDate],
    [
      t("common.fields.author"),
      (note) => formatUserName(records, note.authorId, t),
    ],
    [
      t("stats.csv.createdAt"),
      (note) =>
        format(new TZDate(note.createdAt, timeZone), "yyyy-MM-dd HH:mm"),
    ],
    [
      t("stats.csv.libraryItems"),
      (note) =>
        [
          ...new Set(
            records.getByNote("noteLinks", note.id).map(({ title }) => title),
          ),
        ].join("\n"),
    ],
    [t("common.fields.body"), (note) => note.body],
  ];
  return [
    columns.map(([heading]) => heading),
    ...notes.map((note) => columns.map(([, getCell]) => getCell(note))),
  ];
};

/**
 * Returns CSV for Excel, which needs the byte order mark to read UTF-8, and
 * expects semicolons between cells where the decimal separator is a comma.
 *
 * @param locale - The user's regional format, such as "es-MX".
 */
export const formatCsv = (rows: Cell[][], locale: string): string => {
  const hasDecimalComma = (0.5).toLocaleString(locale).includes(",");
  return stringify(rows, {
    bom: true,
    delimiter: hasDecimalComma ? ";" : ",",
    record_delimiter: "windows",
    quoted_string: true,
    escape_formulas: true,
    cast: {
      number: (value) =>
        String(value).replace(".", hasDecimalComma ? "," : "."),
    },
  });
};
