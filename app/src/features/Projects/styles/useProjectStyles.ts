import { createStyles } from "@app/theme/createStyles";
import { CONTROL_RADIUS, SPACING, TOUCH_TARGET } from "@app/theme/metrics";
import { LIGHT_COLORS } from "@chalkline/common/theme/colors";

export const useProjectStyles = createStyles((colors) => ({
  activeCard: { borderLeftWidth: 4, borderColor: colors.accent },
  cardHeading: { gap: 2, paddingRight: TOUCH_TARGET - SPACING.sm },
  detailsButton: { position: "absolute", top: SPACING.xs, right: SPACING.xs },
  fieldHint: { paddingHorizontal: SPACING.md, color: colors.mutedText },
  // White in both themes, like the page on which the logo is printed.
  logoFrame: {
    width: 112,
    height: 72,
    alignItems: "center",
    justifyContent: "center",
    padding: SPACING.sm,
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: LIGHT_COLORS.surface,
  },
  logo: { width: "100%", height: "100%" },
}));
