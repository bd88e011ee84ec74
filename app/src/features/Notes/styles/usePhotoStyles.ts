import { createStyles } from "@app/theme/createStyles";
import { CARD_RADIUS, CONTROL_RADIUS, SPACING } from "@app/theme/metrics";
import { DARK_COLORS } from "@chalkline/common/theme/colors";

const STAGE_COLOR = "#020617";

export const usePhotoStyles = createStyles((colors) => ({
  frame: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xs,
    backgroundColor: colors.mutedSurface,
  },
  layer: {
    position: "absolute",
    top: 0,
    left: 0,
    width: "100%",
    height: "100%",
  },
  untouchable: { pointerEvents: "none" },
  strip: { gap: SPACING.sm },
  stripPhoto: { width: 104, height: 104, borderRadius: CONTROL_RADIUS },
  editBadge: {
    position: "absolute",
    right: 6,
    bottom: 6,
    padding: 5,
    borderRadius: 16,
    backgroundColor: colors.surface,
  },
  pressed: { opacity: 0.7 },
  galleryItem: { gap: SPACING.sm },
  galleryFrame: {
    overflow: "hidden",
    alignItems: "center",
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.mutedSurface,
  },
  stage: {
    flex: 1,
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: STAGE_COLOR,
  },
  viewer: { flex: 1, backgroundColor: STAGE_COLOR },
  viewerPage: {
    overflow: "hidden",
    alignItems: "center",
    justifyContent: "center",
  },
  viewerHeader: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    padding: SPACING.xs,
  },
  viewerText: { color: DARK_COLORS.text },
  viewerCaption: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    padding: SPACING.lg,
    color: DARK_COLORS.text,
    backgroundColor: "rgba(2, 6, 23, 0.75)",
  },
}));
