import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Defaults to a check mark while selected. */
  icon?: string;
}

/** A filter or choice. Unlike Paper's chip, it has a 48-point touch target. */
export const Chip = ({
  label,
  onPress,
  isSelected = false,
  icon = isSelected ? "check" : undefined,
}: ChipProps): ReactNode => {
  const styles = useControlStyles();
  const colors = useColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={isSelected}
      style={({ pressed }) => [styles.chipTarget, pressed && styles.pressed]}
      onPress={() => {
        onPress();
      }}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {icon && (
          <Icon
            source={icon}
            size={18}
            color={isSelected ? colors.onAccentSurface : colors.mutedText}
          />
        )}
        <Text
          variant="labelLarge"
          numberOfLines={1}
          style={isSelected ? styles.selectedChipLabel : styles.chipLabel}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
};
