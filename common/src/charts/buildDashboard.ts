import type { Language } from "../schemas/account";
import type { NoteFilter } from "../schemas/noteFilter";
import type { FilterContext } from "../search/filterNotes";
import { computeStats, type Stats } from "../stats/computeStats";
import {
  buildAgeChart,
  buildAssigneeChart,
  buildLibraryItemChart,
  buildLocationChart,
  buildSeverityChart,
  buildStatusChart,
} from "./categoryCharts";
import type { Chart } from "./chart";
import { createChartContext } from "./chartContext";
import type { ChartView } from "./chartView";
import { buildHeadlines, type Headline } from "./headlines";
import { buildStageChart } from "./stageChart";
import { buildBacklogChart, buildRaisedChart } from "./timeCharts";

export interface Dashboard {
  stats: Stats;
  headlines: Headline[];
  charts: Chart[];
  /** What to do next when the filter has no notes. */
  emptyMessage: string;
}

/** Returns the content of the phone's Stats screen and of the web dashboard, in display order. */
export const buildDashboard = (
  filter: NoteFilter,
  view: ChartView,
  filterContext: FilterContext,
  language: Language,
): Dashboard => {
  const stats = computeStats(filter, filterContext, view.interval);
  const context = createChartContext(stats, filterContext, language);
  const hasNotes = context.records
    .getAll("notes")
    .some(({ isVoided }) => !isVoided);
  return {
    stats,
    emptyMessage: context.t(
      hasNotes ? "stats.noMatchHint" : "stats.noDataHint",
    ),
    headlines: buildHeadlines(context),
    charts: [
      buildAssigneeChart(context),
      buildStageChart(context, view),
      buildSeverityChart(context),
      buildStatusChart(context),
      buildAgeChart(context),
      buildRaisedChart(context, view),
      buildBacklogChart(context, view),
      buildLibraryItemChart(context),
      buildLocationChart(context),
    ],
  };
};
