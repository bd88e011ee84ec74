import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import {
  ActivityIndicator,
  Icon,
  Text,
  TouchableRipple,
} from "react-native-paper";
import { useChatStyles } from "../styles/useChatStyles";

const ICON_SIZE = 28;

interface PdfRowProps extends PropsWithChildren {
  name: string;
  isLoading?: boolean;
  onPress?: () => void;
}

/** A PDF's icon and name. Its child is an `IconButton`. */
export const PdfRow = ({
  name,
  isLoading,
  onPress,
  children,
}: PdfRowProps): ReactNode => {
  const styles = useChatStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  return (
    <View style={styles.pdf}>
      <TouchableRipple
        role={onPress && "button"}
        aria-label={name}
        style={shared.fill}
        onPress={onPress}
      >
        <View style={[shared.row, styles.pdfLabel]}>
          {isLoading ? (
            <ActivityIndicator size={ICON_SIZE} />
          ) : (
            <Icon
              source="file-pdf-box"
              size={ICON_SIZE}
              color={colors.accent}
            />
          )}
          <Text variant="labelLarge" numberOfLines={2} style={shared.fill}>
            {name}
          </Text>
        </View>
      </TouchableRipple>
      {children}
    </View>
  );
};
