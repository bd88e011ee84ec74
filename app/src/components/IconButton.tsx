import { formatBadgeCount } from "@chalkline/common/format/numbers";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge, IconButton as PaperIconButton } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

interface IconButtonProps {
  icon: string;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  badgeCount?: number;
  color?: string;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  badgeCount = 0,
  color,
  isDisabled,
}: IconButtonProps): ReactNode => {
  const styles = useControlStyles();
  return (
    <View>
      <PaperIconButton
        icon={icon}
        iconColor={color}
        accessibilityLabel={label}
        disabled={isDisabled}
        style={styles.iconButton}
        onPress={() => {
          onPress();
        }}
      />
      {badgeCount > 0 && (
        <Badge style={styles.badge}>{formatBadgeCount(badgeCount)}</Badge>
      )}
    </View>
  );
};
