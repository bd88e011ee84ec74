import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { PropsWithChildren, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useContentStyles } from "./styles/useContentStyles";

interface EmptyStateProps extends PropsWithChildren {
  icon: string;
  title: string;
  message?: string;
}

/** Fills the space of a list that has nothing to show. Its children are buttons. */
export const EmptyState = ({
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode => {
  const styles = useContentStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  return (
    <ScrollView
      contentContainerStyle={styles.emptyState}
      keyboardShouldPersistTaps="handled"
    >
      <View style={styles.emptyIcon}>
        <Icon source={icon} size={40} color={colors.onAccentSurface} />
      </View>
      <Text variant="titleLarge" style={shared.centeredText}>
        {title}
      </Text>
      {message && (
        <Text
          variant="bodyLarge"
          style={[shared.centeredText, shared.mutedText]}
        >
          {message}
        </Text>
      )}
      {children}
    </ScrollView>
  );
};
