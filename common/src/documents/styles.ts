import { LIGHT_COLORS as colors } from "@chalkline/common/theme/colors";

// All lengths are in points.
const A4_WIDTH = 595.28;
export const PAGE_MARGIN = 44;
export const FOOTER_HEIGHT = 56;
export const CONTENT_WIDTH = A4_WIDTH - 2 * PAGE_MARGIN;
export const COLUMN_GAP = 14;
export const BLOCK_GAP = 6;
export const CELL_PADDING = 4;
export const HEADING_TOP_MARGINS = { 1: 0, 2: 16, 3: 14, 4: 6 };

export interface TextStyle {
  fontSize: number;
  color: string;
  isBold?: boolean;
}

export const TEXT_STYLES = {
  heading1: { fontSize: 19, color: colors.text, isBold: true },
  heading2: { fontSize: 14, color: colors.accent, isBold: true },
  heading3: { fontSize: 12, color: colors.text, isBold: true },
  heading4: { fontSize: 10, color: colors.accent, isBold: true },
  body: { fontSize: 10, color: colors.text },
  cell: { fontSize: 8.5, color: colors.text },
  columnLabel: { fontSize: 8.5, color: colors.mutedText, isBold: true },
  caption: { fontSize: 8.5, color: colors.mutedText },
  label: { fontSize: 8, color: colors.mutedText },
} satisfies Record<string, TextStyle>;
