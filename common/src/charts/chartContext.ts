import type { TFunction } from "i18next";
import { formatCount, formatPercentage } from "../format/numbers";
import type { RecordReader } from "../records/recordIndex";
import type { Language } from "../schemas/account";
import type { NoteFilter } from "../schemas/noteFilter";
import type { Note } from "../schemas/records/notes";
import { filterNotes, type FilterContext } from "../search/filterNotes";
import type { Stats } from "../stats/computeStats";
import { getTranslator } from "../translations/i18n";
import type { Chart, ChartRow, Mark } from "./chart";
import { PLAIN_FILL } from "./series";

export const OPEN_CRITERIA: NoteFilter = { statuses: ["open", "in_progress"] };

/** Notes that are counted at once but listed only on demand. */
export interface LazyNotes {
  length: number;
  list: () => Note[];
}

/** What every chart is built from. */
export interface ChartContext {
  stats: Stats;
  records: RecordReader;
  language: Language;
  t: TFunction;
  /** Every one of `notes` must meet `criteria`. */
  createMark: (
    label: string,
    notes: Note[] | LazyNotes,
    criteria?: NoteFilter,
  ) => Mark;
}

export const createChartContext = (
  stats: Stats,
  filterContext: FilterContext,
  language: Language,
): ChartContext => {
  // Years of daily marks share a few counts, and Intl is slow on Hermes.
  const textsByCount: Record<
    number,
    Pick<Mark, "countText" | "percentText">
  > = {};

  return {
    stats,
    records: filterContext.records,
    language,
    t: getTranslator(language),
    createMark: (label, notes, criteria = {}) => {
      const count = notes.length;
      const { countText, percentText } = (textsByCount[count] ??= {
        countText: formatCount(count, language),
        percentText: formatPercentage(count, stats.notes.length, language),
      });
      const getFilter = (): NoteFilter => {
        // It lists a superset of `notes`, so equal counts mean equal sets.
        const narrowedFilter = { ...stats.filter, ...criteria };
        if (filterNotes(narrowedFilter, filterContext).length === count)
          return narrowedFilter;
        const listedNotes = Array.isArray(notes) ? notes : notes.list();
        return { ...stats.filter, noteIds: listedNotes.map(({ id }) => id) };
      };
      return { label, count, countText, percentText, criteria, getFilter };
    },
  };
};

export const createChart = (
  { t, stats }: ChartContext,
  fields: Pick<Chart, "id" | "kind" | "categoryLabel" | "rows"> &
    Partial<Chart>,
): Chart => ({
  title: t(`stats.charts.${fields.id}.title`),
  description: t(`stats.charts.${fields.id}.description`, {
    period: t(`stats.interval.${stats.interval}`).toLowerCase(),
  }),
  series: [],
  emptyMessage: t("stats.noData"),
  totalCount: stats.notes.length,
  showsPercentages: false,
  controls: [],
  breadcrumbs: [],
  ...fields,
});

/** Returns a row of a chart that has no series. */
export const createUnsplitRow = (
  key: string,
  total: Mark,
  fill = PLAIN_FILL,
): ChartRow => ({
  key,
  label: total.label,
  total,
  segments: [{ ...total, series: { ...fill, key, label: total.label } }],
});
