import { SPACING } from "@app/theme/metrics";
import { useColors } from "@app/theme/themes";
import type { ReactNode } from "react";
import { AccessibilityInfo, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
} from "react-native-toast-message";
import { useOverlayStyles } from "./styles/useOverlayStyles";

// Within reach of the thumb, but clear of the tab bar and the floating button.
const BOTTOM_OFFSET = 148;

export interface ToastAction {
  label: string;
  onPress: () => void;
}

const ToastContent = ({
  icon,
  text,
  action,
}: {
  icon: string;
  text?: string;
  action?: ToastAction;
}): ReactNode => {
  const styles = useOverlayStyles();
  const colors = useColors();
  if (!text) return null;
  return (
    <View style={styles.toast}>
      <Icon source={icon} size={20} color={colors.background} />
      <Text variant="bodyMedium" style={styles.toastText}>
        {text}
      </Text>
      {action && (
        <TouchableRipple
          role="button"
          style={styles.toastAction}
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="labelLarge" style={styles.toastActionText}>
            {action.label}
          </Text>
        </TouchableRipple>
      )}
    </View>
  );
};

const TOAST_CONFIG: ToastConfig = {
  success: ({
    text1,
    isVisible,
    props,
  }: ToastConfigParams<{ action?: ToastAction }>) => (
    <ToastContent
      icon="check-circle-outline"
      text={text1}
      action={isVisible ? props.action : undefined}
    />
  ),
  error: ({ text1 }) => (
    <ToastContent icon="alert-circle-outline" text={text1} />
  ),
};

export const ToastHost = (): ReactNode => {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      topOffset={insets.top + SPACING.xs}
      bottomOffset={insets.bottom + BOTTOM_OFFSET}
    />
  );
};

export const showToast = (
  text: string,
  type: "success" | "error" = "success",
  action?: ToastAction,
  position: ToastPosition = "bottom",
): void => {
  Toast.show({
    position,
    type,
    text1: text,
    props: { action },
    visibilityTime: action || type === "error" ? 8_000 : 2_500,
  });
  AccessibilityInfo.announceForAccessibility(text);
};
