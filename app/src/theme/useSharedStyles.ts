import { createStyles } from "./createStyles";
import { SPACING } from "./metrics";

const FAB_CLEARANCE = 96;

/** Layout and text styles that most screens need. */
export const useSharedStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  wrappingRow: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
  /** A chip's touch target already spaces the lines. */
  chipRow: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  column: { gap: SPACING.md },
  tightColumn: { gap: SPACING.xs },
  padded: { padding: SPACING.lg },
  /** For a ScrollView's content. */
  content: { padding: SPACING.lg, gap: SPACING.lg },
  /** For a list's content; its end scrolls clear of the floating button. */
  listContent: { padding: SPACING.lg, paddingBottom: FAB_CLEARANCE },
  listItem: { marginBottom: SPACING.md },
  mutedText: { color: colors.mutedText },
  errorText: { color: colors.error },
  centeredText: { textAlign: "center" },
}));
