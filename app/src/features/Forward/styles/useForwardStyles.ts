import { createStyles } from "@app/theme/createStyles";

export const useForwardStyles = createStyles((colors) => ({
  buttonHint: { width: "100%", textAlign: "right", color: colors.mutedText },
}));
