import type { Annotation } from "../schemas/annotations";
import type { Size } from "./size";

type Point = [x: number, y: number];

const STROKE_WIDTH_RATIO = 0.008;
const ARROW_HEAD_RATIO = 0.045;
const ARROW_HEAD_ANGLE = Math.PI / 7;

export interface MarkupStroke {
  /** SVG path data, in the photo's pixels. Draw it unfilled, with round caps and joins. */
  d: string;
  stroke: string;
  strokeWidth: number;
}

const formatPoint = ([x, y]: Point): string =>
  `${x.toFixed(1)} ${y.toFixed(1)}`;

const buildPolyline = (points: Point[]): string =>
  `M${points.map(formatPoint).join("L")}`;

const buildArrow = (start: Point, tip: Point, headLength: number): string => {
  const angle = Math.atan2(start[1] - tip[1], start[0] - tip[0]);
  const getBarb = (offset: number): Point => [
    tip[0] + headLength * Math.cos(angle + offset),
    tip[1] + headLength * Math.sin(angle + offset),
  ];
  return (
    buildPolyline([start, tip]) +
    buildPolyline([getBarb(-ARROW_HEAD_ANGLE), tip, getBarb(ARROW_HEAD_ANGLE)])
  );
};

const buildEllipse = (corner: Point, oppositeCorner: Point): string => {
  const centerY = (corner[1] + oppositeCorner[1]) / 2;
  const start = formatPoint([corner[0], centerY]);
  const arc = `A${formatPoint([Math.abs(oppositeCorner[0] - corner[0]) / 2, Math.abs(oppositeCorner[1] - corner[1]) / 2])} 0 0 1 `;
  return `M${start}${arc}${formatPoint([oppositeCorner[0], centerY])}${arc}${start}Z`;
};

const buildShape = (
  { type, points: fractions }: Annotation,
  { width, height }: Size,
): string => {
  const points = fractions.map(([x, y]): Point => [x * width, y * height]);
  const [first] = points;
  const last = points.at(-1);
  if (!first || !last) return "";
  if (type === "arrow")
    return buildArrow(first, last, Math.max(width, height) * ARROW_HEAD_RATIO);
  return type === "circle" ? buildEllipse(first, last) : buildPolyline(points);
};

/** Returns a photo's markup as a red line over a white one, which shows on any surface. */
export const getMarkupStrokes = (
  photo: Size & { annotations: Annotation[] },
): MarkupStroke[] => {
  if (photo.annotations.length === 0) return [];
  const d = photo.annotations
    .map((annotation) => buildShape(annotation, photo))
    .join("");
  const strokeWidth = Math.max(photo.width, photo.height) * STROKE_WIDTH_RATIO;
  return [
    { d, stroke: "#FFFFFF", strokeWidth: strokeWidth * 1.8 },
    { d, stroke: "#EF1D1D", strokeWidth },
  ];
};
