import type { Chart, ChartRow, Segment } from "./chart";

interface StackedSegment {
  segment: Segment;
  /** The sum of the counts before the segment. */
  offset: number;
}

interface BarBlock {
  segment: Segment;
  /** SVG lengths, as percentages of the longest bar. */
  x: string;
  width: string;
}

/** Returns a row's segments that have notes. */
export const stackSegments = ({ segments }: ChartRow): StackedSegment[] => {
  const stack: StackedSegment[] = [];
  let offset = 0;
  for (const segment of segments) {
    if (segment.count > 0) stack.push({ segment, offset });
    offset += segment.count;
  }
  return stack;
};

export const getMaxCount = ({ rows }: Chart): number =>
  rows.reduce((maxCount, { total }) => Math.max(maxCount, total.count), 0);

export const layoutBar = (chart: Chart, row: ChartRow): BarBlock[] => {
  const maxCount = getMaxCount(chart);
  const toLength = (count: number): string => `${(count / maxCount) * 100}%`;
  return stackSegments(row).map(({ segment, offset }) => ({
    segment,
    x: toLength(offset),
    width: toLength(segment.count),
  }));
};
