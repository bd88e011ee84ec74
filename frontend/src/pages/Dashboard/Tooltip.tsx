import type { ChartRow, Mark } from "@chalkline/common/charts/chart";
import { useEffect, type DOMAttributes, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { create } from "zustand";
import { useMarkActions } from "./markActions";
import { Swatch } from "./Textures";

interface TooltipTarget {
  row: ChartRow;
  mark: Mark;
  /** Viewport coordinates. */
  x: number;
  y: number;
}

const POINTER_GAP = "14px";

// A store of its own, so that a pointer move renders only the tooltip.
const useTooltipStore = create<{ target: TooltipTarget | null }>(() => ({
  target: null,
}));

const hideTooltip = (): void => {
  useTooltipStore.setState({ target: null });
};

/** Returns a function that gives a drawn mark its tooltip and its click. */
export const useMarkHandlers = (): ((
  row: ChartRow,
  mark: Mark,
) => DOMAttributes<Element>) => {
  const { toggleMark } = useMarkActions();
  return (row, mark) => ({
    onPointerMove: ({ clientX, clientY }) => {
      useTooltipStore.setState({
        target: { row, mark, x: clientX, y: clientY },
      });
    },
    onFocus: ({ currentTarget }) => {
      if (!currentTarget.matches(":focus-visible")) return;
      const { x, y, width, height } = currentTarget.getBoundingClientRect();
      useTooltipStore.setState({
        target: { row, mark, x: x + width / 2, y: y + height / 2 },
      });
    },
    onPointerLeave: hideTooltip,
    onBlur: hideTooltip,
    onClick: () => {
      hideTooltip();
      toggleMark(mark);
    },
  });
};

/** Moves the tooltip to the side of the pointer that has more room. */
const getOffset = (position: number, viewportSize: number): string =>
  position < viewportSize / 2 ? POINTER_GAP : `calc(-100% - ${POINTER_GAP})`;

export const Tooltip = (): ReactNode => {
  const { t } = useTranslation();
  const { isSelected } = useMarkActions();
  const target = useTooltipStore((state) => state.target);

  useEffect(() => {
    const listeners = new AbortController();
    for (const type of ["wheel", "keydown"])
      addEventListener(type, hideTooltip, {
        capture: true,
        passive: true,
        signal: listeners.signal,
      });
    return () => {
      listeners.abort();
      hideTooltip();
    };
  }, []);

  if (!target) return null;
  const { row, mark, x, y } = target;
  const renderLine = (lineMark: Mark, name: ReactNode): ReactNode => (
    <div className={lineMark === mark ? "tooltip-line active" : "tooltip-line"}>
      {name}
      <b>{lineMark.countText}</b>
      <span className="percentage">{lineMark.percentText}</span>
    </div>
  );
  const isSplit = row.segments.length > 1;

  return (
    <div
      role="tooltip"
      className="chart-tooltip no-print"
      style={{
        left: x,
        top: y,
        translate: `${getOffset(x, innerWidth)} ${getOffset(y, innerHeight)}`,
      }}
    >
      <strong>{row.label}</strong>
      {isSplit &&
        row.segments.map((segment) => (
          <div key={segment.series.key}>
            {renderLine(
              segment,
              <>
                <Swatch fill={segment.series} />
                <span className="truncated">{segment.series.label}</span>
              </>,
            )}
          </div>
        ))}
      {renderLine(row.total, t(isSplit ? "stats.total" : "stats.notes"))}
      {mark.count > 0 && (
        <small className="muted">
          {t(
            isSelected(mark)
              ? "stats.dashboard.unfilterHint"
              : "stats.dashboard.filterHint",
          )}
        </small>
      )}
    </div>
  );
};
