import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import { FAB } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

/** The "+" button of a list. `label` is read by screen readers. */
export const Fab = ({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}): ReactNode => {
  const styles = useControlStyles();
  const colors = useColors();
  return (
    <FAB
      icon="plus"
      customSize={64}
      color={colors.onAccent}
      accessibilityLabel={label}
      style={styles.fab}
      onPress={() => {
        onPress();
      }}
    />
  );
};
