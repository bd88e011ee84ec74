import { INTERVALS } from "../stats/periods";
import type { Chart, ChartControl } from "./chart";
import { createChart, type ChartContext } from "./chartContext";
import { MEASURES, SPLITS, type ChartView } from "./chartView";
import {
  formatAxisLabel,
  formatDateLabel,
  formatPeriodLabel,
} from "./periodLabels";
import { listStatusSeries } from "./series";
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
  const noteSplit = SPLIT_FACTORIES[selectedSplit](context, view);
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
        axisLabel: formatAxisLabel(fromDate, stats.interval, language),
        ...createSplitRow(context, group, noteSplit),
      };
    }),
  });
};

export const buildBacklogChart = (context: ChartContext): Chart => {
  const { stats, language, t, createMark } = context;
  const statusSeries = listStatusSeries(t);
  return createChart(context, {
    id: "backlog",
    kind: "columns",
    categoryLabel: t("stats.periodEnd"),
    series: statusSeries,
    controls: [createIntervalControl(context)],
    rows: stats.periods.map(({ toDate, backlog }, periodIndex) => {
      const label = formatDateLabel(toDate, language);
      const totalCount = Object.values(backlog).reduce(
        (sum, count) => sum + count,
      );
      return {
        key: toDate,
        label,
        axisLabel: formatAxisLabel(toDate, stats.interval, language),
        total: createMark(
          label,
          {
            length: totalCount,
            list: () => stats.listBacklogNotes(periodIndex),
          },
          { toDate },
        ),
        segments: statusSeries.map((series) => ({
          series,
          ...createMark(`${label} · ${series.label}`, {
            length: backlog[series.key],
            list: () => stats.listBacklogNotes(periodIndex, series.key),
          }),
        })),
      };
    }),
  });
};
