import { createStyles } from "@app/theme/createStyles";
import { CONTROL_RADIUS, SPACING, TOUCH_TARGET } from "@app/theme/metrics";
import { StyleSheet } from "react-native";

export const useStatsStyles = createStyles((colors) => ({
  presets: { flexGrow: 0, flexShrink: 0 },
  presetsContent: {
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  filterSummary: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { padding: SPACING.lg, paddingTop: SPACING.xs, gap: SPACING.md },
  headlines: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  headline: {
    flexGrow: 1,
    flexBasis: "40%",
    padding: SPACING.md,
    justifyContent: "flex-start",
  },
  cardHeader: {
    flexDirection: "row",
    alignItems: "center",
    marginTop: -SPACING.xs,
    marginRight: -SPACING.md,
  },
  markButton: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    borderRadius: CONTROL_RADIUS,
  },
  pressedMark: { backgroundColor: colors.mutedSurface },
  count: { fontWeight: "700", fontVariant: ["tabular-nums"] },
  percentage: {
    minWidth: 58,
    textAlign: "right",
    color: colors.mutedText,
    fontVariant: ["tabular-nums"],
  },
  donut: {
    alignItems: "center",
    justifyContent: "center",
    marginRight: SPACING.md,
  },
  donutCenter: {
    position: "absolute",
    alignItems: "center",
    pointerEvents: "none",
  },
  donutFigures: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
  barRow: { gap: 6, paddingVertical: SPACING.sm },
  expandableRow: {
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACING.md,
  },
  bar: {
    height: 14,
    overflow: "hidden",
    borderRadius: 3,
    pointerEvents: "none",
    backgroundColor: colors.background,
  },
  breakdown: {
    paddingHorizontal: SPACING.md,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  legend: {
    flexDirection: "row",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  legendEntry: { flexDirection: "row", alignItems: "center", gap: SPACING.xs },
  columnTarget: { position: "absolute", top: 0, bottom: 0 },
  stepper: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginHorizontal: -SPACING.md,
  },
  tableRow: {
    flexDirection: "row",
    alignItems: "center",
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  tableLabel: { width: 104, flexGrow: 1, paddingVertical: SPACING.sm },
  tableCell: {
    width: 64,
    paddingLeft: SPACING.xs,
    alignItems: "flex-end",
    textAlign: "right",
  },
}));
