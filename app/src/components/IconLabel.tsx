import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useContentStyles } from "./styles/useContentStyles";

interface IconLabelProps {
  icon: string;
  label: string;
  color?: string;
  iconColor?: string;
}

/** One line of secondary information. */
export const IconLabel = ({
  icon,
  label,
  color,
  iconColor = color,
}: IconLabelProps): ReactNode => {
  const styles = useContentStyles();
  const { mutedText } = useColors();
  return (
    <View style={styles.iconLabel}>
      <Icon source={icon} size={16} color={iconColor ?? mutedText} />
      <Text
        numberOfLines={1}
        style={[styles.iconLabelText, { color: color ?? mutedText }]}
      >
        {label}
      </Text>
    </View>
  );
};
