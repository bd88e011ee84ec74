import { formatUserName } from "../format/notes";
import type { NoteFilter } from "../schemas/noteFilter";
import { fromEpochDay, toEpochDay } from "../stats/epochDays";
import type { Chart } from "./chart";
import {
  createChart,
  createUnsplitRow,
  OPEN_CRITERIA,
  type ChartContext,
} from "./chartContext";
import { listDueSeries, listSeveritySeries, listStatusSeries } from "./series";

const MAX_RANKED_ROWS = 10;

export const buildSeverityChart = (context: ChartContext): Chart => {
  const { stats, t, createMark } = context;
  return createChart(context, {
    id: "severity",
    kind: "donut",
    categoryLabel: t("common.fields.severity"),
    rows: listSeveritySeries(t).map(({ key, label, ...fill }) =>
      createUnsplitRow(
        key,
        createMark(label, stats.bySeverity[key], { severities: [key] }),
        fill,
      ),
    ),
  });
};

export const buildStatusChart = (context: ChartContext): Chart => {
  const { stats, t, createMark } = context;
  return createChart(context, {
    id: "status",
    kind: "donut",
    categoryLabel: t("common.fields.status"),
    rows: listStatusSeries(t).map(({ key, label, ...fill }) =>
      createUnsplitRow(
        key,
        createMark(label, stats.byStatus[key], { statuses: [key] }),
        fill,
      ),
    ),
  });
};

export const buildAssigneeChart = (context: ChartContext): Chart => {
  const { stats, records, t, createMark } = context;
  const dueSeries = listDueSeries(t);
  return createChart(context, {
    id: "assignee",
    kind: "bars",
    categoryLabel: t("common.fields.assignee"),
    emptyMessage: t("stats.empty.open"),
    series: dueSeries,
    rows: stats.openByAssignee.map((group) => {
      const label = formatUserName(records, group.assigneeId, t);
      const assigneeIds = [group.assigneeId];
      const overdueCriteria: NoteFilter = { assigneeIds, shortcut: "overdue" };
      return {
        key: group.assigneeId ?? "none",
        label,
        alert:
          group.overdue.length > 0
            ? t("stats.overdueCount", { count: group.overdue.length })
            : undefined,
        total: createMark(label, group.notes, {
          ...OPEN_CRITERIA,
          assigneeIds,
        }),
        segments: dueSeries.map((series) => ({
          series,
          ...createMark(
            `${label} · ${series.label}`,
            group[series.key],
            series.key === "overdue" ? overdueCriteria : undefined,
          ),
        })),
      };
    }),
  });
};

export const buildAgeChart = (context: ChartContext): Chart => {
  const { stats, t, createMark } = context;
  const getDateBefore = (dayCount: number): string =>
    fromEpochDay(toEpochDay(stats.today) - dayCount);
  const rows = stats.openByAge.map(({ minDays, maxDays, notes }) => {
    const criteria = {
      ...OPEN_CRITERIA,
      ...(minDays > 0 && { toDate: getDateBefore(minDays) }),
    };
    const mark =
      maxDays === Infinity
        ? createMark(
            t("stats.age.over", { days: minDays - 1 }),
            notes,
            criteria,
          )
        : createMark(
            t("stats.age.range", { min: minDays, max: maxDays }),
            notes,
            { ...criteria, fromDate: getDateBefore(maxDays) },
          );
    return createUnsplitRow(String(minDays), mark);
  });
  return createChart(context, {
    id: "age",
    kind: "bars",
    categoryLabel: t("stats.age.label"),
    emptyMessage: t("stats.empty.open"),
    rows: stats.open.length > 0 ? rows : [],
  });
};

export const buildLibraryItemChart = (context: ChartContext): Chart => {
  const { stats, t, createMark } = context;
  return createChart(context, {
    id: "libraryItem",
    kind: "bars",
    categoryLabel: t("notes.filters.libraryItem"),
    emptyMessage: t("stats.empty.libraryItem"),
    rows: stats.byLibraryItem
      .slice(0, MAX_RANKED_ROWS)
      .map(({ libraryItemId, code, title, notes }) =>
        createUnsplitRow(
          libraryItemId,
          createMark(code ? `${code} ${title}` : title, notes, {
            libraryItemId,
          }),
        ),
      ),
  });
};

export const buildLocationChart = (context: ChartContext): Chart => {
  const { stats, t, createMark } = context;
  return createChart(context, {
    id: "location",
    kind: "bars",
    categoryLabel: t("common.fields.location"),
    emptyMessage: t("stats.empty.location"),
    rows: stats.byLocation
      .slice(0, MAX_RANKED_ROWS)
      .map(({ location, notes }) =>
        createUnsplitRow(location, createMark(location, notes)),
      ),
  });
};
