import { createStyles } from "@app/theme/createStyles";
import { SPACING } from "@app/theme/metrics";

export const useReportStyles = createStyles((colors) => ({
  stageHeading: {
    color: colors.accent,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  progressBar: { height: 6, borderRadius: 3 },
}));
