import { arc, pie } from "d3-shape";
import type { Segment } from "./chart";

const INNER_RADIUS_RATIO = 0.64;
const PAD_ANGLE = 0.025;

interface DonutLayout {
  viewBox: string;
  /** An SVG path for each segment that has notes. */
  slices: { segment: Segment; path: string }[];
}

const computeAngles = pie<Segment>()
  .sortValues(null)
  .padAngle(PAD_ANGLE)
  .value(({ count }) => count);
const createArcPath = arc().cornerRadius(2);

export const layoutDonut = (
  segments: Segment[],
  diameter: number,
): DonutLayout => {
  const outerRadius = diameter / 2;
  const innerRadius = outerRadius * INNER_RADIUS_RATIO;
  return {
    viewBox: `${-outerRadius} ${-outerRadius} ${diameter} ${diameter}`,
    slices: computeAngles(segments.filter(({ count }) => count > 0)).map(
      (angles) => ({
        segment: angles.data,
        path: createArcPath({ ...angles, innerRadius, outerRadius }) ?? "",
      }),
    ),
  };
};
