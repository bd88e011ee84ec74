import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { useContentStyles } from "./styles/useContentStyles";

export const Section = ({
  title,
  children,
}: PropsWithChildren<{ title: string }>): ReactNode => {
  const styles = useContentStyles();
  const shared = useSharedStyles();
  return (
    <View style={styles.section}>
      <Text role="heading" variant="titleSmall" style={shared.mutedText}>
        {title}
      </Text>
      {children}
    </View>
  );
};
