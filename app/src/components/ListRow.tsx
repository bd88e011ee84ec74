import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

export interface ListRowProps {
  title: string;
  description?: string;
  icon?: string;
  /** Shown at the end of the row. */
  accessory?: ReactNode;
  onPress?: () => void;
  isSelected?: boolean;
  isDestructive?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const ListRow = ({
  title,
  description,
  icon,
  accessory,
  onPress,
  isSelected,
  isDestructive,
  style,
}: ListRowProps): ReactNode => {
  const styles = useControlStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const content = (
    <View style={[styles.listRow, style]}>
      {icon && (
        <Icon
          source={icon}
          size={24}
          color={isDestructive ? colors.error : colors.mutedText}
        />
      )}
      <View style={shared.fill}>
        <Text variant="bodyLarge" style={isDestructive && shared.errorText}>
          {title}
        </Text>
        {description ? (
          <Text variant="bodyMedium" style={shared.mutedText}>
            {description}
          </Text>
        ) : null}
      </View>
      {accessory}
      {isSelected && <Icon source="check" size={24} color={colors.accent} />}
    </View>
  );
  if (!onPress) return content;
  return (
    <TouchableRipple
      role="button"
      aria-label={title}
      accessibilityHint={description}
      aria-selected={isSelected}
      onPress={() => {
        onPress();
      }}
    >
      {content}
    </TouchableRipple>
  );
};
