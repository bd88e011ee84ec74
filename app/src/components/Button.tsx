import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { Button as PaperButton } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

interface ButtonProps {
  label: string;
  onPress: () => void;
  mode?: "contained" | "contained-tonal" | "outlined" | "text";
  icon?: string;
  isLoading?: boolean;
  isDisabled?: boolean;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Button = ({
  label,
  onPress,
  mode = "contained",
  icon,
  isLoading,
  isDisabled,
  isDestructive,
  style,
}: ButtonProps): ReactNode => {
  const styles = useControlStyles();
  const colors = useColors();
  return (
    <PaperButton
      mode={mode}
      icon={icon}
      loading={isLoading}
      disabled={isDisabled}
      accessibilityLabel={label}
      theme={isDestructive ? { colors: { primary: colors.error } } : undefined}
      style={[styles.button, style]}
      contentStyle={styles.buttonContent}
      labelStyle={styles.buttonLabel}
      onPress={() => {
        onPress();
      }}
    >
      {label}
    </PaperButton>
  );
};
