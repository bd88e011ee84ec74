export const LOGO_VIEW_SIZE = 100;

/** A chalk line between two pins, the lifted string above it, and its dust. Drawn with round caps. */
export const LOGO_STROKES = [
  { d: "M22 68 L41 30 L78 40", strokeWidth: 2.5, opacity: 0.55 },
  { d: "M22 68 L78 40", strokeWidth: 7, opacity: 1 },
  { d: "M22 68 h0.01 M78 40 h0.01", strokeWidth: 14, opacity: 1 },
  {
    d: "M41 70 h0.01 M52 66 h0.01 M62 59 h0.01 M51 74 h0.01 M63 68 h0.01 M71 57 h0.01",
    strokeWidth: 3,
    opacity: 0.7,
  },
];
