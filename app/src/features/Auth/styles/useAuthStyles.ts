import { createStyles } from "@app/theme/createStyles";
import { CONTROL_RADIUS, SPACING } from "@app/theme/metrics";

export const useAuthStyles = createStyles((colors) => ({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  brand: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginBottom: SPACING.lg,
  },
  codeBoxes: { flexDirection: "row", gap: SPACING.sm },
  codeBox: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  activeCodeBox: { borderWidth: 2, borderColor: colors.accent },
  // iOS ignores touches on a view whose opacity is under 0.01.
  codeInput: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: 0.02,
    color: "transparent",
  },
}));
