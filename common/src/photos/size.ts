import { MAX_PHOTO_EDGE_PX } from "../schemas/limits";

export interface Size {
  width: number;
  height: number;
}

/** Returns the largest size with the proportions of `size` that fits in `bounds`. */
export const fitSize = (size: Size, bounds: Size): Size => {
  const scale = Math.min(
    bounds.width / size.width,
    bounds.height / size.height,
  );
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
};

/** Limits the long edge to `maxEdgePx`; a smaller photo keeps its size. */
export const getDownscaledSize = (
  { width, height }: Size,
  maxEdgePx = MAX_PHOTO_EDGE_PX,
): Size =>
  fitSize(
    { width, height },
    {
      width: Math.min(width, maxEdgePx),
      height: Math.min(height, maxEdgePx),
    },
  );
