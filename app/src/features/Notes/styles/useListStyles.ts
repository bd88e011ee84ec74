import { createStyles } from "@app/theme/createStyles";
import { CONTROL_RADIUS, SPACING } from "@app/theme/metrics";

const THUMBNAIL_SIZE = 76;

export const useListStyles = createStyles((colors) => ({
  searchRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  shortcuts: { flexGrow: 0, flexShrink: 0 },
  shortcutsContent: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 2,
  },
  listContent: { paddingTop: SPACING.xs },
  listHeader: { gap: SPACING.sm },
  countRow: {
    minHeight: 36,
    flexDirection: "row",
    alignItems: "center",
    marginRight: -SPACING.md,
  },
  cardSpacing: { paddingBottom: SPACING.sm },
  cardContent: { gap: SPACING.sm, padding: SPACING.md },
  cardBody: { flexDirection: "row", gap: SPACING.md },
  cardText: { flex: 1, gap: 2 },
  cardFooter: {
    flexDirection: "row",
    alignItems: "center",
    flexWrap: "wrap",
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  syncBadge: { marginLeft: "auto" },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.mutedSurface,
  },
}));
