import { createStyles } from "@app/theme/createStyles";
import {
  CARD_RADIUS,
  CONTROL_RADIUS,
  SPACING,
  TOUCH_TARGET,
} from "@app/theme/metrics";

export const useOverlayStyles = createStyles((colors) => ({
  dialog: { borderRadius: CARD_RADIUS },
  dialogActions: { flexWrap: "wrap", rowGap: SPACING.sm },
  sheetLayer: { flex: 1, justifyContent: "flex-end" },
  backdrop: {
    position: "absolute",
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: "rgba(2, 6, 23, 0.6)",
  },
  sheet: {
    maxHeight: "88%",
    overflow: "hidden",
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
    backgroundColor: colors.surface,
  },
  tallSheet: { height: "88%" },
  sheetHeader: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  sheetSearch: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  sheetContent: {
    gap: SPACING.lg,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  toast: {
    maxWidth: "92%",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.text,
  },
  toastAction: {
    minHeight: TOUCH_TARGET,
    justifyContent: "center",
    marginVertical: -SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
  toastActionText: {
    fontWeight: "700",
    textDecorationLine: "underline",
    color: colors.background,
  },
  toastText: { flexShrink: 1, color: colors.background },
}));
