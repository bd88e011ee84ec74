import { createStyles } from "@app/theme/createStyles";
import { CONTROL_RADIUS, SPACING, TOUCH_TARGET } from "@app/theme/metrics";
import { StyleSheet } from "react-native";

export const useLibraryStyles = createStyles((colors) => ({
  searchRow: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  filters: { flexGrow: 0, flexShrink: 0 },
  filtersContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: 2,
  },
  tabs: {
    flexDirection: "row",
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    borderBottomWidth: 3,
    borderColor: "transparent",
  },
  selectedTab: { borderColor: colors.accent },
  tabContent: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    justifyContent: "center",
    columnGap: SPACING.xs,
    paddingHorizontal: 2,
  },
  tabCount: { fontWeight: "400" },
  accentText: { color: colors.accent },
  listContent: { paddingTop: SPACING.md },
  cardSpacing: { paddingBottom: SPACING.sm },
  summary: {
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  summaryText: { flex: 1, gap: SPACING.xs, justifyContent: "center" },
  tags: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  tagsText: {
    flexShrink: 1,
    fontSize: 13,
    lineHeight: 18,
    color: colors.mutedText,
  },
  kindIcon: {
    alignSelf: "flex-start",
    padding: SPACING.sm,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.accentSurface,
  },
  match: {
    fontWeight: "700",
    color: colors.warning,
    backgroundColor: colors.warningSurface,
  },
  groupHeading: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    color: colors.mutedText,
    backgroundColor: colors.background,
  },
  rowWithButton: {
    flexDirection: "row",
    alignItems: "center",
    paddingRight: SPACING.xs,
  },
  rowBeforeButton: { paddingRight: 0 },
  progressTrack: { height: 4 },
  tag: {
    overflow: "hidden",
    maxWidth: "100%",
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: 4,
    backgroundColor: colors.mutedSurface,
  },
  fieldRow: { flexDirection: "row", gap: SPACING.sm },
  edgeToEdge: { marginHorizontal: -SPACING.lg },
  thumbnail: { width: 56, height: 56, borderRadius: CONTROL_RADIUS },
}));
