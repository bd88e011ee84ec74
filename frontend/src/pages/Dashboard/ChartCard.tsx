import type { ChartProps } from "@chalkline/common/charts/chart";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useAction } from "@web/hooks/useAction";
import { saveFile } from "@web/services/saveFile";
import { ChartColumn, ChevronRight, ImageDown, Table2 } from "lucide-react";
import { Fragment, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BarChart } from "./BarChart";
import { ChartTable } from "./ChartTable";
import { ColumnChart } from "./ColumnChart";
import { DonutChart } from "./DonutChart";
import { renderChartPng } from "./renderChartPng";
import { SegmentedControl } from "./SegmentedControl";
import { Swatch } from "./Textures";

const CHART_COMPONENTS = {
  donut: DonutChart,
  bars: BarChart,
  columns: ColumnChart,
};

const Breadcrumbs = ({ chart, onViewChange }: ChartProps): ReactNode => (
  <nav className="row breadcrumbs" aria-label={chart.categoryLabel}>
    {chart.breadcrumbs.map(({ label, changes, isSelected }, index) => (
      <Fragment key={index}>
        {index > 0 && <ChevronRight />}
        <button
          type="button"
          className="truncated"
          aria-current={isSelected}
          onClick={() => {
            onViewChange(changes);
          }}
        >
          {label}
        </button>
      </Fragment>
    ))}
  </nav>
);

const ChartWithLegend = (props: ChartProps): ReactNode => {
  const { kind, series } = props.chart;
  const ChartComponent = CHART_COMPONENTS[kind];
  return (
    <>
      {series.length > 0 && (
        <ul className="legend">
          {series.map((entry) => (
            <li key={entry.key} title={entry.label}>
              <Swatch fill={entry} />
              <span className="truncated">{entry.label}</span>
            </li>
          ))}
        </ul>
      )}
      <ChartComponent {...props} />
    </>
  );
};

interface ChartCardProps extends ChartProps {
  /** Says in a downloaded picture which notes it shows. */
  caption: string;
}

export const ChartCard = ({
  chart,
  caption,
  onViewChange,
}: ChartCardProps): ReactNode => {
  const { t } = useTranslation();
  const { project } = useProject();
  const cardRef = useRef<HTMLElement>(null);
  const [isTable, setIsTable] = useState(false);
  const download = useAction(async () => {
    if (cardRef.current)
      saveFile(
        await renderChartPng(cardRef.current, caption),
        `${chart.title} - ${project.name}.png`,
      );
  });
  const Content = isTable ? ChartTable : ChartWithLegend;
  const toggleLabel = t(isTable ? "stats.showChart" : "stats.showTable");
  const hasRows = chart.rows.length > 0;

  return (
    <section
      ref={cardRef}
      className="card chart-card"
      data-chart={chart.id}
      aria-label={chart.title}
    >
      <header>
        <div className="chart-titles">
          <h2>{chart.title}</h2>
          <small className="muted">{chart.description}</small>
        </div>
        {chart.controls.length > 0 && (
          <div className="row no-print">
            {chart.controls.map((control) => (
              <SegmentedControl
                key={control.label}
                {...control}
                onSelect={({ changes }) => {
                  onViewChange(changes);
                }}
              />
            ))}
          </div>
        )}
        {hasRows && (
          <div className="chart-actions no-print">
            <button
              type="button"
              className="button icon"
              aria-label={toggleLabel}
              title={toggleLabel}
              onClick={() => {
                setIsTable(!isTable);
              }}
            >
              {isTable ? <ChartColumn /> : <Table2 />}
            </button>
            <button
              type="button"
              className="button icon"
              aria-label={t("stats.dashboard.downloadPng")}
              title={t("stats.dashboard.downloadPng")}
              disabled={download.isRunning}
              onClick={download.run}
            >
              <ImageDown />
            </button>
          </div>
        )}
      </header>
      <Notice tone="error" message={download.errorMessage} />
      {chart.breadcrumbs.length > 0 && (
        <Breadcrumbs chart={chart} onViewChange={onViewChange} />
      )}
      {hasRows ? (
        <Content chart={chart} onViewChange={onViewChange} />
      ) : (
        <p className="muted chart-empty">{chart.emptyMessage}</p>
      )}
    </section>
  );
};
