import { createStyles } from "@app/theme/createStyles";
import { CONTROL_RADIUS, SPACING, TOUCH_TARGET } from "@app/theme/metrics";

export const useNoteStyles = createStyles((colors) => ({
  titleInput: { minHeight: 56 },
  severityOption: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CONTROL_RADIUS,
    borderWidth: 1,
    borderBottomWidth: 4,
    backgroundColor: colors.surface,
  },
  severityLabel: { fontWeight: "700" },
  suggestions: { gap: SPACING.sm },
  fact: { flexDirection: "row", gap: SPACING.md },
  factLabel: { width: 92, color: colors.mutedText },
  historyItem: { flexDirection: "row", gap: SPACING.md },
  historyText: { flex: 1, gap: 2 },
  historyDetail: {
    marginTop: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: CONTROL_RADIUS,
    backgroundColor: colors.background,
  },
  historyAction: { alignSelf: "flex-start" },
}));
