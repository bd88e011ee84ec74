import { buildDashboard } from "@chalkline/common/charts/buildDashboard";
import {
  isMarkSelected,
  toggleMarkFilter,
} from "@chalkline/common/charts/crossFilter";
import { listDatePresets } from "@chalkline/common/charts/datePresets";
import { formatDate } from "@chalkline/common/format/dates";
import { describeFilter } from "@chalkline/common/format/filter";
import { EmptyState } from "@web/components/EmptyState";
import { Page } from "@web/components/Page";
import { useProject } from "@web/context/ProjectContext";
import { FilterBar } from "@web/filters/FilterBar";
import { useUrlFilter } from "@web/filters/useUrlFilter";
import { useLanguage } from "@web/services/language";
import { ChartColumn } from "lucide-react";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, useNavigate } from "react-router-dom";
import { ChartCard } from "./ChartCard";
import { ExportButtons } from "./ExportButtons";
import { Headlines } from "./Headlines";
import { MarkActionsContext, type MarkActions } from "./markActions";
import { SegmentedControl } from "./SegmentedControl";
import { Tooltip } from "./Tooltip";
import { useChartView } from "./useChartView";
import "./index.css";
import "./charts.css";

export const DashboardPage = (): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigate = useNavigate();
  const openProject = useProject();
  const { filter, setFilter, getFilteredLink } = useUrlFilter();
  const [view, changeView] = useChartView();
  const dashboard = useMemo(
    () => buildDashboard(filter, view, openProject, language),
    [filter, view, openProject, language],
  );
  const { stats, headlines, charts, emptyMessage } = dashboard;
  const noteCount = stats.notes.length;
  const filterText = describeFilter(filter, openProject.records, language);
  const caption = [
    openProject.project.name,
    formatDate(stats.today, language),
    filterText,
  ].join(" · ");

  const markActions: MarkActions = {
    isSelected: (mark) => isMarkSelected(filter, mark),
    toggleMark: (mark) => {
      if (mark.count > 0) setFilter(toggleMarkFilter(filter, mark));
    },
    openMark: (mark) =>
      void navigate(getFilteredLink("notes", mark.getFilter())),
  };

  return (
    <div className="dashboard">
      <Page
        title={t("stats.dashboard.title")}
        subtitle={caption}
        actions={noteCount > 0 && <ExportButtons dashboard={dashboard} />}
      >
        <FilterBar>
          <SegmentedControl
            label={t("stats.range.label")}
            options={listDatePresets(filter, stats.today, t)}
            onSelect={(preset) => {
              setFilter(preset.filter);
            }}
          />
        </FilterBar>
        {noteCount === 0 ? (
          <EmptyState
            icon={ChartColumn}
            title={t("stats.noData")}
            message={emptyMessage}
          />
        ) : (
          <MarkActionsContext value={markActions}>
            <Headlines headlines={headlines} />
            <div className="chart-grid">
              {charts.map((chart) => (
                <ChartCard
                  key={chart.id}
                  chart={chart}
                  caption={caption}
                  onViewChange={changeView}
                />
              ))}
            </div>
            <small className="muted">
              {t("stats.footnote", { count: noteCount })}
            </small>
            {Object.keys(filter).length > 0 && (
              <div className="selection-bar no-print">
                <span role="status" className="truncated">
                  {filterText}
                </span>
                <button
                  type="button"
                  className="button text"
                  onClick={() => {
                    setFilter({});
                  }}
                >
                  {t("common.clear")}
                </button>
                <Link
                  className="button primary nowrap"
                  to={getFilteredLink("notes", stats.filter)}
                >
                  {t("stats.dashboard.viewNotes", { count: noteCount })}
                </Link>
              </div>
            )}
            <Tooltip />
          </MarkActionsContext>
        )}
      </Page>
    </div>
  );
};
