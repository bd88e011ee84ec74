import type { Chart } from "@chalkline/common/charts/chart";
import { getFillUrl } from "@chalkline/common/charts/fills";
import { layoutDonut } from "@chalkline/common/charts/layoutDonut";
import { formatCount } from "@chalkline/common/format/numbers";
import { useLanguage } from "@web/services/language";
import { useId, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MarkFigures, MarkLabel } from "./MarkButtons";
import { Swatch, Textures } from "./Textures";
import { useMarkHandlers } from "./Tooltip";

const DIAMETER = 140;

export const DonutChart = ({ chart }: { chart: Chart }): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const scope = useId();
  const getHandlers = useMarkHandlers();
  const { viewBox, slices } = layoutDonut(chart, DIAMETER);

  return (
    <div className="donut-chart">
      <div className="donut" aria-hidden>
        <svg width={DIAMETER} height={DIAMETER} viewBox={viewBox}>
          <Textures fills={slices.map(({ series }) => series)} scope={scope} />
          {slices.map(
            ({ row, series, path }) =>
              path && (
                <path
                  key={row.key}
                  className="mark"
                  d={path}
                  fill={getFillUrl(series, scope)}
                  {...getHandlers(row, row.total)}
                />
              ),
          )}
        </svg>
        <p>
          <b>{formatCount(chart.totalCount, language)}</b>
          <small className="muted">
            {t("stats.unit", { count: chart.totalCount })}
          </small>
        </p>
      </div>
      <ul>
        {slices.map(({ row, series }) => (
          <li key={row.key} className="mark-line">
            <MarkLabel mark={row.total}>
              <Swatch fill={series} />
            </MarkLabel>
            <MarkFigures mark={row.total} />
          </li>
        ))}
      </ul>
    </div>
  );
};
