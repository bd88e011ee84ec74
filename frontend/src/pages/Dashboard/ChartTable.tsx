import type { Chart } from "@chalkline/common/charts/chart";
import { buildChartTable } from "@chalkline/common/charts/chartTable";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MarkFigures } from "./MarkButtons";

const ROW_COUNT_STEP = 100;

export const ChartTable = ({ chart }: { chart: Chart }): ReactNode => {
  const { t } = useTranslation();
  const [rowLimit, setRowLimit] = useState(ROW_COUNT_STEP);
  const { headings, rows } = buildChartTable(chart, t);
  const nextRowCount = Math.min(rows.length - rowLimit, ROW_COUNT_STEP);
  return (
    <div className="chart-table">
      <table className="table" aria-label={chart.title}>
        <thead>
          <tr>
            <th scope="col">{chart.categoryLabel}</th>
            {headings.map((heading, index) => (
              <th key={index} scope="col" className="number">
                {heading}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {rows.slice(0, rowLimit).map(({ key, label, cells }) => (
            <tr key={key}>
              <th scope="row">{label}</th>
              {cells.map((mark, index) => (
                <td key={index} className="number">
                  <MarkFigures mark={mark} />
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
      {nextRowCount > 0 && (
        <button
          type="button"
          className="button text"
          onClick={() => {
            setRowLimit(rowLimit + nextRowCount);
          }}
        >
          {t("stats.showMore", { count: nextRowCount })}
        </button>
      )}
    </div>
  );
};
