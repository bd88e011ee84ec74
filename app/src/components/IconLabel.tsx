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
  /** 0 shows the whole label. */
  numberOfLines?: number;
}

/** Secondary information, by default on one line. */
export const IconLabel = ({
  icon,
  label,
  color,
  iconColor = color,
  numberOfLines = 1,
}: IconLabelProps): ReactNode => {
  const styles = useContentStyles();
  const { mutedText } = useColors();
  return (
    <View style={styles.iconLabel}>
      <Icon source={icon} size={16} color={iconColor ?? mutedText} />
      <Text
        numberOfLines={numberOfLines}
        style={[styles.iconLabelText, { color: color ?? mutedText }]}
      >
        {label}
      </Text>
    </View>
  );
};
