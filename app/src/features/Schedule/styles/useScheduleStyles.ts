import { createStyles } from "@app/theme/createStyles";
import { SPACING } from "@app/theme/metrics";
import { StyleSheet, type ViewStyle } from "react-native";

// Deeper rows are not indented further, so that their names keep some width.
const MAX_INDENTED_DEPTH = 4;
const MARKER_COLUMN_WIDTH = 24;
const DOT_SIZE = 12;

export const getIndentStyle = (depth: number): ViewStyle => ({
  paddingLeft: SPACING.md * (1 + Math.min(depth, MAX_INDENTED_DEPTH)),
});

export const useScheduleStyles = createStyles((colors) => ({
  stageRow: {
    flexDirection: "row",
    alignItems: "center",
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  topStageRow: { backgroundColor: colors.mutedSurface },
  activityRow: { paddingRight: SPACING.lg, backgroundColor: colors.surface },
  rowContent: { minHeight: 56, flexDirection: "row", gap: SPACING.sm },
  rowText: { flex: 1, justifyContent: "center", paddingVertical: SPACING.sm },
  rowDetails: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACING.sm },
  markerColumn: {
    width: MARKER_COLUMN_WIDTH,
    alignItems: "center",
    justifyContent: "center",
  },
  line: {
    position: "absolute",
    top: 0,
    bottom: 0,
    width: 2,
    backgroundColor: colors.divider,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    borderWidth: 2,
  },
  pastDot: { borderColor: colors.outline, backgroundColor: colors.outline },
  currentDot: { borderColor: colors.accent, backgroundColor: colors.accent },
  futureDot: { borderColor: colors.outline, backgroundColor: colors.surface },
  timingText: { color: colors.accent, fontWeight: "600" },
  openNotesText: { color: colors.warning, fontWeight: "600" },
  summaryRow: {
    minHeight: 48,
    paddingHorizontal: 0,
    paddingVertical: SPACING.xs,
  },
  summaryLines: {
    gap: SPACING.md,
    paddingLeft: MARKER_COLUMN_WIDTH + SPACING.lg,
    paddingBottom: SPACING.sm,
  },
}));
