import { createStyles } from "@app/theme/createStyles";
import { CARD_RADIUS, CONTROL_RADIUS, SPACING } from "@app/theme/metrics";

export const useContentStyles = createStyles((colors) => ({
  card: {
    overflow: "hidden",
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
    boxShadow: "0 1px 3px rgba(2, 6, 23, 0.16)",
  },
  cardPadding: { padding: SPACING.lg, gap: SPACING.md },
  emptyState: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.md,
    padding: SPACING.xl,
  },
  emptyIcon: {
    padding: SPACING.lg,
    borderRadius: 40,
    backgroundColor: colors.accentSurface,
  },
  notice: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: CONTROL_RADIUS,
  },
  noticeMessage: { flexDirection: "row", gap: SPACING.sm },
  noticeActions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    marginBottom: -SPACING.sm,
  },
  skeletonCard: {
    flexDirection: "row",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  skeletonImage: {
    width: 64,
    height: 64,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.mutedSurface,
  },
  skeletonLines: { flex: 1, justifyContent: "space-evenly" },
  skeletonLine: {
    height: 14,
    borderRadius: 4,
    backgroundColor: colors.mutedSurface,
  },
  shortSkeletonLine: { width: "55%" },
  severityChip: {
    alignSelf: "center",
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: 4,
  },
  severityText: { fontWeight: "700", letterSpacing: 0.2 },
  iconLabel: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
  },
  iconLabelText: { flexShrink: 1, fontSize: 13, lineHeight: 18 },
  section: { gap: SPACING.sm },
}));
