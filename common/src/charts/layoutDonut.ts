import { arc, pie } from "d3-shape";
import type { Chart, ChartRow } from "./chart";
import type { Series } from "./series";

const INNER_RADIUS_RATIO = 0.64;
const PAD_ANGLE = 0.015;

interface Slice {
  row: ChartRow;
  series: Series;
  /** An SVG path; `null` for a row without notes, which only the legend shows. */
  path: string | null;
}

const computeAngles = pie<ChartRow>()
  .sortValues(null)
  .value(({ total }) => total.count);
const createArcPath = arc().cornerRadius(2).padAngle(PAD_ANGLE);

export const layoutDonut = (
  { rows }: Chart,
  diameter: number,
): { viewBox: string; slices: Slice[] } => {
  const outerRadius = diameter / 2;
  const innerRadius = outerRadius * INNER_RADIUS_RATIO;
  return {
    viewBox: `${-outerRadius} ${-outerRadius} ${diameter} ${diameter}`,
    slices: computeAngles(rows).flatMap(({ data: row, startAngle, endAngle }) =>
      row.segments.map(({ series, count }) => ({
        row,
        series,
        path:
          count > 0
            ? createArcPath({ startAngle, endAngle, innerRadius, outerRadius })
            : null,
      })),
    ),
  };
};
