import { createStyles } from "@app/theme/createStyles";
import { SPACING, TOUCH_TARGET } from "@app/theme/metrics";

export const useSyncStyles = createStyles(() => ({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  progress: { height: 6, borderRadius: 3 },
}));
