import { createStyles } from "@app/theme/createStyles";
import { SPACING } from "@app/theme/metrics";
import { StyleSheet } from "react-native";

export const useScreenStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: {
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  headerRow: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACING.xs,
  },
  titles: {
    flex: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  titlesAfterButton: { paddingLeft: SPACING.xs },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    backgroundColor: colors.surface,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
  },
  tabLabel: { fontSize: 12, fontWeight: "600" },
}));
