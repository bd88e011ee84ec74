import { Logo } from "@app/components/Logo";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { PropsWithChildren, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Text } from "react-native-paper";
import { SafeAreaView } from "react-native-safe-area-context";
import { useAuthStyles } from "../styles/useAuthStyles";

// Keeps the button under the focused field above the keyboard.
const KEYBOARD_CLEARANCE = 120;

export const AuthLayout = ({
  title,
  message,
  children,
}: PropsWithChildren<{ title: string; message: string }>): ReactNode => {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  const shared = useSharedStyles();
  return (
    <SafeAreaView style={shared.fill}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo size={56} />
          <View style={shared.fill}>
            <Text variant="headlineSmall">{t("common.appName")}</Text>
            <Text variant="bodyMedium" style={shared.mutedText}>
              {t("auth.tagline")}
            </Text>
          </View>
        </View>
        <View style={shared.tightColumn}>
          <Text role="heading" variant="titleLarge">
            {title}
          </Text>
          <Text variant="bodyLarge" style={shared.mutedText}>
            {message}
          </Text>
        </View>
        {children}
      </KeyboardAwareScrollView>
    </SafeAreaView>
  );
};
