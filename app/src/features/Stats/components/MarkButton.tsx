import { describeMark, type Mark } from "@chalkline/common/charts/chart";
import type { PropsWithChildren, ReactNode } from "react";
import { Pressable, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { useOpenMark } from "../hooks/useOpenMark";
import { useStatsStyles } from "../styles/useStatsStyles";

interface MarkButtonProps extends PropsWithChildren {
  mark: Mark;
  /** Read by screen readers. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

/** Opens the notes behind `mark`; disabled if there are none. */
export const MarkButton = ({
  mark,
  label = describeMark(mark),
  style,
  children,
}: MarkButtonProps): ReactNode => {
  const styles = useStatsStyles();
  const openMark = useOpenMark();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={mark.count === 0}
      style={({ pressed }) => [
        styles.markButton,
        style,
        pressed && styles.pressedMark,
      ]}
      onPress={() => {
        openMark(mark);
      }}
    >
      {children}
    </Pressable>
  );
};

export const MarkFigures = ({ mark }: { mark: Mark }): ReactNode => {
  const styles = useStatsStyles();
  return (
    <>
      <Text variant="bodyMedium" style={styles.count}>
        {mark.countText}
      </Text>
      <Text variant="bodyMedium" style={styles.percentage}>
        {mark.percentText}
      </Text>
    </>
  );
};
