import type { Status } from "../schemas/records/notes";
import { INTERVALS } from "../stats/periods";
import type { Chart, ChartControl } from "./chart";
import {
  createChart,
  OPEN_CRITERIA,
  type ChartContext,
  type LazyNotes,
} from "./chartContext";
import { BACKLOG_SCOPES, MEASURES, SPLITS, type ChartView } from "./chartView";
import {
  createAxisFormatter,
  formatDateLabel,
  formatPeriodLabel,
} from "./periodLabels";
import { listStatusSeries, type Series } from "./series";
import {
  createSeveritySplit,
  createSplitRow,
  createStatusSplit,
} from "./splits";
import { createStageSplit } from "./stageChart";

const SPLIT_FACTORIES = {
  severity: createSeveritySplit,
  stage: createStageSplit,
  status: createStatusSplit,
};

const createIntervalControl = ({ stats, t }: ChartContext): ChartControl => ({
  label: t("stats.interval.label"),
  options: INTERVALS.map((interval) => ({
    label: t(`stats.interval.${interval}`),
    changes: { interval },
    isSelected: interval === stats.interval,
  })),
});

export const buildRaisedChart = (
  context: ChartContext,
  view: ChartView,
): Chart => {
  const { stats, language, t } = context;
  const {
    split: selectedSplit = "severity",
    measure: selectedMeasure = "count",
  } = view;
  const noteSplit = SPLIT_FACTORIES[selectedSplit](context);
  const formatAxisLabel = createAxisFormatter(stats, language);
  return createChart(context, {
    id: "raised",
    kind: "columns",
    categoryLabel: t(`stats.interval.${stats.interval}`),
    series: noteSplit.series,
    showsPercentages: selectedMeasure === "percentage",
    controls: [
      createIntervalControl(context),
      {
        label: t("stats.split"),
        options: SPLITS.map((split) => ({
          label: t(`common.fields.${split}`),
          changes: { split },
          isSelected: split === selectedSplit,
        })),
      },
      {
        label: t("stats.measure.label"),
        options: MEASURES.map((measure) => ({
          label: t(`stats.measure.${measure}`),
          changes: { measure },
          isSelected: measure === selectedMeasure,
        })),
      },
    ],
    rows: stats.periods.map(({ fromDate, toDate, raised }) => {
      const period = { fromDate, toDate };
      const group = {
        key: toDate,
        label: formatPeriodLabel(period, language),
        notes: raised,
        criteria: period,
      };
      return {
        axisLabel: formatAxisLabel(fromDate),
        ...createSplitRow(context, group, noteSplit),
      };
    }),
  });
};

export const buildBacklogChart = (
  context: ChartContext,
  { backlog: selectedScope = "all" }: ChartView,
): Chart => {
  const { stats, language, t, createMark } = context;
  // Closed notes pile up over the years, and dwarf the unresolved ones.
  const statusSeries = listStatusSeries(t).filter(
    ({ key }) =>
      selectedScope === "all" || OPEN_CRITERIA.statuses?.includes(key),
  );
  const formatAxisLabel = createAxisFormatter(stats, language);
  return createChart(context, {
    id: "backlog",
    kind: "columns",
    categoryLabel: t("stats.periodEnd"),
    series: statusSeries,
    controls: [
      createIntervalControl(context),
      {
        label: t("stats.backlog.label"),
        options: BACKLOG_SCOPES.map((backlog) => ({
          label: t(`stats.backlog.${backlog}`),
          changes: { backlog },
          isSelected: backlog === selectedScope,
        })),
      },
    ],
    rows: stats.periods.map(({ toDate, backlog }, periodIndex) => {
      const label = formatDateLabel(toDate, language);
      const getNotes = (seriesList: Series<Status>[]): LazyNotes => ({
        length: seriesList.reduce((sum, { key }) => sum + backlog[key], 0),
        list: () =>
          seriesList.flatMap(({ key }) =>
            stats.listBacklogNotes(periodIndex, key),
          ),
      });
      return {
        key: toDate,
        label,
        axisLabel: formatAxisLabel(toDate),
        total: createMark(
          label,
          getNotes(statusSeries),
          selectedScope === "all" ? { toDate } : undefined,
        ),
        segments: statusSeries.map((series) => ({
          series,
          ...createMark(`${label} · ${series.label}`, getNotes([series])),
        })),
      };
    }),
  });
};
