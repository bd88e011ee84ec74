import { z } from "zod";
import { MAX_ANNOTATION_POINTS, MAX_ANNOTATION_SHAPES } from "./limits";

const fractionSchema = z.number().min(0).max(1);

/**
 * One shape of photo markup. A point is `[x, y]`, as fractions of the photo's
 * width and height. An arrow runs from its first point to its last; a circle
 * is the ellipse inside the box that those two points span.
 */
const annotationSchema = z.object({
  type: z.enum(["arrow", "circle", "freehand"]),
  points: z.array(z.tuple([fractionSchema, fractionSchema])).min(2),
});
export type Annotation = z.infer<typeof annotationSchema>;

export const annotationsSchema = z
  .array(annotationSchema)
  .max(MAX_ANNOTATION_SHAPES)
  .refine(
    (shapes) =>
      shapes.flatMap((shape) => shape.points).length <= MAX_ANNOTATION_POINTS,
    `pointCount exceeds MAX_ANNOTATION_POINTS (${MAX_ANNOTATION_POINTS})`,
  );
