import { scaleLinear } from "d3-scale";
import { formatCount, formatPercentage } from "../format/numbers";
import type { Language } from "../schemas/account";
import type { Chart, ChartRow, Segment } from "./chart";
import { getMaxCount, stackSegments } from "./layoutBars";

export const LABEL_FONT_SIZE = 12;
const CHARACTER_WIDTH = 7.5;
const LABEL_GAP = 6;
const PLOT_TOP = 20;
const AXIS_HEIGHT = 24;
const TICK_COUNT = 4;
const MIN_SLOT_WIDTH = 6;
const MAX_COLUMN_WIDTH = 56;
const COLUMN_WIDTH_RATIO = 0.74;
/** The widest value axis that paging allows for. */
const MAX_AXIS_WIDTH = 56;
/** A percentage axis counts tenths of a percent, so that its integer ticks have one decimal. */
const PERMILLE = 1000;

interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

interface Label {
  text: string;
  x: number;
  y: number;
  textAnchor: "middle" | "end";
}

interface Column {
  row: ChartRow;

  /** The column's full-height share of the plot. */
  slot: Box;
  blocks: { segment: Segment; box: Box }[];
}

interface ColumnLayout {
  columns: Column[];
  /** An SVG path of the horizontal grid lines. */
  gridPath: string;
  /** The labels of both axes and, where they fit, the columns' totals. */
  labels: Label[];
  /** The rows just outside this page, if there are any. */
  earlierRow: ChartRow | undefined;
  laterRow: ChartRow | undefined;
}

const estimateMaxWidth = (texts: string[]): number =>
  Math.max(...texts.map(({ length }) => length)) * CHARACTER_WIDTH;

/** Returns the bounds of the page that has `focusIndex`. Pages are counted back from the latest row. */
const getPageBounds = (
  rowCount: number,
  focusIndex: number,
  width: number,
): { startIndex: number; endIndex: number } => {
  const maxPageSize = Math.max(
    Math.floor((width - MAX_AXIS_WIDTH) / MIN_SLOT_WIDTH),
    1,
  );
  const pageSize = Math.ceil(rowCount / Math.ceil(rowCount / maxPageSize));
  const endIndex =
    rowCount - Math.floor((rowCount - 1 - focusIndex) / pageSize) * pageSize;
  return { startIndex: Math.max(endIndex - pageSize, 0), endIndex };
};

/** Labels every nth column, leaving out a label that would cross the right edge. */
const layoutPeriodLabels = (columns: Column[], width: number): Label[] => {
  const getText = ({ row }: Column): string => row.axisLabel ?? row.label;
  const labelWidth = estimateMaxWidth(columns.map(getText));
  return columns.flatMap((column, index) => {
    const { slot } = column;
    const x = Math.max(slot.x + slot.width / 2, labelWidth / 2);
    const step = Math.ceil((labelWidth + 2 * LABEL_GAP) / slot.width);
    if (index % step !== 0 || x + labelWidth / 2 > width) return [];
    return {
      text: getText(column),
      x,
      y: slot.height + LABEL_FONT_SIZE + LABEL_GAP,
      textAnchor: "middle",
    };
  });
};

/** Labels all the columns or, if one label would not fit, none. */
const layoutTotalLabels = (
  columns: Column[],
  showsPercentages: boolean,
): Label[] => {
  const labels = columns.flatMap(({ row: { total }, slot, blocks }): Label[] =>
    blocks.slice(-1).map(({ box }) => ({
      text: showsPercentages ? total.percentText : total.countText,
      x: slot.x + slot.width / 2,
      y: box.y - LABEL_GAP,
      textAnchor: "middle",
    })),
  );
  const labelWidth =
    estimateMaxWidth(labels.map(({ text }) => text)) + LABEL_GAP / 2;
  return columns.every(({ slot }) => slot.width >= labelWidth) ? labels : [];
};

/**
 * Lays out a chart over time. When its periods do not fit in `width`, it lays
 * out the page that has the row at `focusIndex`; all pages share one scale.
 */
export const layoutColumns = (
  chart: Chart,
  focusIndex: number,
  { width, height }: Pick<Box, "width" | "height">,
  language: Language,
): ColumnLayout => {
  const { rows, showsPercentages, totalCount } = chart;
  const toValue = (count: number): number =>
    showsPercentages ? (count * PERMILLE) / totalCount : count;
  const formatTick = (value: number): string =>
    showsPercentages
      ? formatPercentage(value, PERMILLE, language)
      : formatCount(value, language);
  const plotBottom = height - AXIS_HEIGHT;
  const scale = scaleLinear(
    [0, Math.max(toValue(getMaxCount(chart)), 1)],
    [plotBottom, PLOT_TOP],
  ).nice(TICK_COUNT);
  const ticks = scale.ticks(TICK_COUNT).filter(Number.isInteger);
  const plotLeft = estimateMaxWidth(ticks.map(formatTick)) + 2 * LABEL_GAP;

  const { startIndex, endIndex } = getPageBounds(
    rows.length,
    focusIndex,
    width,
  );
  const slotWidth = Math.max(width - plotLeft, 1) / (endIndex - startIndex);
  const columnWidth = Math.min(
    slotWidth * COLUMN_WIDTH_RATIO,
    MAX_COLUMN_WIDTH,
  );
  const columns = rows
    .slice(startIndex, endIndex)
    .map((row, pageOffset): Column => {
      const slotLeft = plotLeft + pageOffset * slotWidth;
      return {
        row,

        slot: { x: slotLeft, y: 0, width: slotWidth, height: plotBottom },
        blocks: stackSegments(row).map(({ segment, offset }) => {
          const y = scale(toValue(offset + segment.count));
          return {
            segment,
            box: {
              x: slotLeft + (slotWidth - columnWidth) / 2,
              y,
              width: columnWidth,
              height: scale(toValue(offset)) - y,
            },
          };
        }),
      };
    });

  return {
    columns,
    gridPath: ticks
      .map((tick) => `M${plotLeft} ${Math.round(scale(tick)) + 0.5}H${width}`)
      .join(""),
    labels: [
      ...ticks.map((tick): Label => ({
        text: formatTick(tick),
        x: plotLeft - LABEL_GAP,
        y: scale(tick) + LABEL_FONT_SIZE / 3,
        textAnchor: "end",
      })),
      ...layoutPeriodLabels(columns, width),
      ...layoutTotalLabels(columns, showsPercentages),
    ],
    earlierRow: rows[startIndex - 1],
    laterRow: rows[endIndex],
  };
};

/** Returns the index of the row with `key`, or else of the latest row that has notes. */
export const findFocusIndex = (
  { rows }: Chart,
  key: string | undefined,
): number => {
  const index = rows.findIndex((row) => row.key === key);
  if (index !== -1) return index;
  return Math.max(
    rows.map(({ total }) => total.count > 0).lastIndexOf(true),
    0,
  );
};
