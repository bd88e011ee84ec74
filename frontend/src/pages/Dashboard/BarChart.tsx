import type { ChartProps, ChartRow } from "@chalkline/common/charts/chart";
import { getFillUrl } from "@chalkline/common/charts/fills";
import { layoutBar } from "@chalkline/common/charts/layoutBars";
import { ChevronRight } from "lucide-react";
import { useId, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MarkFigures, MarkLabel } from "./MarkButtons";
import { Textures } from "./Textures";
import { useMarkHandlers } from "./Tooltip";

const COLLAPSED_ROW_COUNT = 10;

const Bar = ({
  chart,
  row,
  onViewChange,
}: ChartProps & { row: ChartRow }): ReactNode => {
  const { t } = useTranslation();
  const scope = useId();
  const getHandlers = useMarkHandlers();
  const blocks = layoutBar(chart, row);
  const { drillDown } = row;
  return (
    <li>
      <div className="mark-line">
        <div>
          <MarkLabel mark={row.total} />
          {drillDown && (
            <button
              type="button"
              className="drill-button no-print"
              aria-label={drillDown.label}
              onClick={() => {
                onViewChange(drillDown.changes);
              }}
            >
              {t("stats.stages.subStages")}
              <ChevronRight />
            </button>
          )}
          {row.alert && (
            <small className="error-text nowrap">{row.alert}</small>
          )}
        </div>
        <MarkFigures mark={row.total} />
      </div>
      <svg className="bar" aria-hidden>
        <Textures
          fills={blocks.map(({ segment }) => segment.series)}
          scope={scope}
        />
        {blocks.map(({ segment, ...extent }) => (
          <rect
            key={segment.series.key}
            className="mark"
            {...extent}
            height="100%"
            fill={getFillUrl(segment.series, scope)}
            {...getHandlers(row, segment)}
          />
        ))}
      </svg>
    </li>
  );
};

export const BarChart = (props: ChartProps): ReactNode => {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { rows } = props.chart;
  const hiddenRowCount = rows.length - COLLAPSED_ROW_COUNT;
  return (
    <>
      <ul className="bars">
        {(isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)).map((row) => (
          <Bar key={row.key} row={row} {...props} />
        ))}
      </ul>
      {hiddenRowCount > 0 && (
        <div className="chart-footer">
          <small className="muted">
            {t("stats.dashboard.shownRows", {
              count: isExpanded ? rows.length : COLLAPSED_ROW_COUNT,
              total: rows.length,
            })}
          </small>
          <button
            type="button"
            className="button text no-print"
            aria-expanded={isExpanded}
            onClick={() => {
              setIsExpanded(!isExpanded);
            }}
          >
            {isExpanded
              ? t("stats.showFewer")
              : t("stats.showMore", { count: hiddenRowCount })}
          </button>
        </div>
      )}
    </>
  );
};
