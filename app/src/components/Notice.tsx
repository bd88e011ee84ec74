import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { PropsWithChildren, ReactNode } from "react";
import { View } from "react-native";
import { Icon, Text } from "react-native-paper";
import { useContentStyles } from "./styles/useContentStyles";

const TONES = {
  info: {
    icon: "information-outline",
    text: "onAccentSurface",
    fill: "accentSurface",
  },
  warning: { icon: "alert-outline", text: "warning", fill: "warningSurface" },
  error: { icon: "alert-circle-outline", text: "error", fill: "errorSurface" },
} as const;

interface NoticeProps extends PropsWithChildren {
  tone: keyof typeof TONES;
  /** Nothing is rendered while this is `null`. */
  message: string | null;
}

/** An inline message. Its children are text buttons. */
export const Notice = ({ tone, message, children }: NoticeProps): ReactNode => {
  const styles = useContentStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  if (message === null) return null;
  const { icon, text, fill } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }]}
    >
      <View style={styles.noticeMessage}>
        <Icon source={icon} size={20} color={colors[text]} />
        <Text
          variant="bodyMedium"
          style={[shared.fill, { color: colors[text] }]}
        >
          {message}
        </Text>
      </View>
      {children ? <View style={styles.noticeActions}>{children}</View> : null}
    </View>
  );
};
