/** The side of a texture's square tile. */
export const TEXTURE_SIZE = 6;
export const TEXTURE_STROKE = {
  fill: "none",
  strokeWidth: 1.2,
  strokeOpacity: 0.45,
  strokeLinecap: "round",
} as const;

/** SVG paths, stroked over a series' color so that it can be told apart without color. */
export const TEXTURE_PATHS = {
  solid: "M0 0",
  rising: "M-1 1L1 -1M0 6L6 0M5 7L7 5",
  dots: "M1.3 1.5h0.4M4.3 4.5h0.4",
  falling: "M-1 5L1 7M0 0L6 6M5 -1L7 1",
  horizontal: "M0 3H6",
  grid: "M0 3H6M3 0V6",
};

export interface Fill {
  /** In the form `#RRGGBB`. */
  color: string;
  texture: keyof typeof TEXTURE_PATHS;
}

/**
 * Returns the id of the SVG pattern that draws `fill`.
 *
 * @param scope - Keeps ids apart on a web page, where all SVG elements share them.
 */
export const getFillId = ({ color, texture }: Fill, scope = ""): string =>
  `${scope}${texture}-${color.slice(1)}`;

export const getFillUrl = (fill: Fill, scope?: string): string =>
  `url(#${getFillId(fill, scope)})`;
