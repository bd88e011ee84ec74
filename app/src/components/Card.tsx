import type { PropsWithChildren, ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { TouchableRipple } from "react-native-paper";
import { useContentStyles } from "./styles/useContentStyles";

interface CardProps extends PropsWithChildren {
  onPress?: () => void;
  /** False for content that brings its own padding, such as `ListRow`s. */
  isPadded?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({
  children,
  onPress,
  isPadded = true,
  style,
}: CardProps): ReactNode => {
  const styles = useContentStyles();
  const content = (
    <View style={isPadded && styles.cardPadding}>{children}</View>
  );
  return (
    <View style={[styles.card, style]}>
      {onPress ? (
        <TouchableRipple
          role="button"
          onPress={() => {
            onPress();
          }}
        >
          {content}
        </TouchableRipple>
      ) : (
        content
      )}
    </View>
  );
};
