import { describeMark, type Chart } from "@chalkline/common/charts/chart";
import { getFillUrl } from "@chalkline/common/charts/fills";
import {
  findFocusIndex,
  LABEL_FONT_SIZE,
  layoutColumns,
} from "@chalkline/common/charts/layoutColumns";
import { useLanguage } from "@web/services/language";
import { ChevronLeft, ChevronRight } from "lucide-react";
import { useId, useState, type KeyboardEvent, type ReactNode } from "react";
import { flushSync } from "react-dom";
import { useTranslation } from "react-i18next";
import { useMarkActions } from "./markActions";
import { Textures } from "./Textures";
import { useMarkHandlers } from "./Tooltip";
import { useElementWidth } from "./useElementWidth";

const HEIGHT = 240;
const STEP_BY_KEY: Partial<Record<string, number>> = {
  ArrowLeft: -1,
  ArrowRight: 1,
};

/** The columns share one tab stop: the arrow keys move between them, and Enter or Space filters. */
const Columns = ({
  chart,
  width,
}: {
  chart: Chart;
  width: number;
}): ReactNode => {
  const { t } = useTranslation();
  const scope = useId();
  const { toggleMark } = useMarkActions();
  const getHandlers = useMarkHandlers();
  const [focusKey, setFocusKey] = useState<string>();
  const focusIndex = findFocusIndex(chart, focusKey);
  const focusRow = chart.rows[focusIndex];
  const { columns, gridPath, labels, earlierRow, laterRow } = layoutColumns(
    chart,
    focusIndex,
    { width, height: HEIGHT },
    useLanguage(),
  );

  const handleKeyDown = (event: KeyboardEvent<SVGElement>): void => {
    const step = STEP_BY_KEY[event.key];
    if (step) {
      flushSync(() => {
        setFocusKey((chart.rows[focusIndex + step] ?? focusRow)?.key);
      });
      event.currentTarget.querySelector<SVGElement>("[tabindex='0']")?.focus();
    } else if (focusRow && (event.key === "Enter" || event.key === " ")) {
      event.preventDefault();
      toggleMark(focusRow.total);
    }
  };

  return (
    <>
      <svg
        className="columns"
        role="group"
        aria-label={chart.title}
        viewBox={`0 0 ${width} ${HEIGHT}`}
        onKeyDown={handleKeyDown}
      >
        <Textures fills={chart.series} scope={scope} />
        <path className="grid-lines" d={gridPath} />
        <g aria-hidden fontSize={LABEL_FONT_SIZE}>
          {labels.map(({ text, ...position }, index) => (
            <text key={index} {...position}>
              {text}
            </text>
          ))}
        </g>
        {columns.map(({ row, slot, blocks }) => (
          <g key={row.key}>
            <rect
              className="slot"
              {...slot}
              rx={3}
              role="button"
              aria-label={describeMark(row.total)}
              aria-disabled={row.total.count === 0}
              tabIndex={row === focusRow ? 0 : -1}
              {...getHandlers(row, row.total)}
            />
            {blocks.map(({ segment, box }) => (
              <rect
                key={segment.series.key}
                className="mark"
                {...box}
                fill={getFillUrl(segment.series, scope)}
                {...getHandlers(row, segment)}
              />
            ))}
          </g>
        ))}
      </svg>
      {(earlierRow ?? laterRow) && (
        <div className="chart-footer no-print">
          <button
            type="button"
            className="button text"
            disabled={!earlierRow}
            onClick={() => {
              setFocusKey(earlierRow?.key);
            }}
          >
            <ChevronLeft />
            {t("stats.earlier")}
          </button>
          <button
            type="button"
            className="button text"
            disabled={!laterRow}
            onClick={() => {
              setFocusKey(laterRow?.key);
            }}
          >
            {t("stats.later")}
            <ChevronRight />
          </button>
        </div>
      )}
    </>
  );
};

export const ColumnChart = ({ chart }: { chart: Chart }): ReactNode => {
  const [width, observeElement] = useElementWidth();
  return (
    <div ref={observeElement}>
      {width > 0 && <Columns chart={chart} width={width} />}
    </div>
  );
};
