import { createStyles } from "@app/theme/createStyles";
import {
  CARD_RADIUS,
  CONTROL_RADIUS,
  SPACING,
  TOUCH_TARGET,
} from "@app/theme/metrics";

export const useChatStyles = createStyles((colors) => ({
  buttonBadge: { top: -SPACING.sm, right: -SPACING.xs },
  list: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  message: { gap: SPACING.xs, paddingVertical: SPACING.xs },
  bubble: {
    maxWidth: "88%",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: CARD_RADIUS,
    backgroundColor: colors.surface,
  },
  ownBubble: { alignSelf: "flex-end", backgroundColor: colors.accentSurface },
  wideBubble: { width: "88%" },
  author: { color: colors.accent },
  messageFooter: { alignSelf: "flex-end" },
  day: {
    paddingVertical: SPACING.sm,
    textAlign: "center",
    color: colors.mutedText,
  },
  pdf: {
    flexDirection: "row",
    alignItems: "center",
    overflow: "hidden",
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  pdfLabel: { minHeight: TOUCH_TARGET, padding: SPACING.sm },
  composer: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACING.xs,
    marginHorizontal: -SPACING.md,
  },
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 120,
    paddingHorizontal: SPACING.md,
    // iOS ignores `paddingVertical` on a multiline input.
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    borderWidth: 1,
    borderRadius: CONTROL_RADIUS,
    borderColor: colors.outline,
    fontSize: 16,
    color: colors.text,
  },
}));
