import { useSharedStyles } from "@app/theme/useSharedStyles";
import { useNavigation, useNavigationState } from "@react-navigation/native";
import { type PropsWithChildren, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { useScreenStyles } from "./styles/useScreenStyles";

export interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** `IconButton`s at the end of the header. */
  actions?: ReactNode;
  /** The main buttons, in a bar that stays above the keyboard. */
  footer?: ReactNode;
  onFooterHeightChange?: (height: number) => void;
}

/** The frame of every signed-in screen: header, safe areas and footer. */
export const Screen = ({
  title,
  subtitle,
  actions,
  footer,
  onFooterHeightChange,
  children,
}: ScreenProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useScreenStyles();
  const shared = useSharedStyles();
  const insets = useSafeAreaInsets();
  const isTab = useNavigationState((state) => state.type === "tab");
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <View style={styles.headerRow}>
          {!isTab && (
            <IconButton
              icon="arrow-left"
              label={t("common.back")}
              onPress={() => {
                navigation.goBack();
              }}
            />
          )}
          <View style={[styles.titles, !isTab && styles.titlesAfterButton]}>
            <Text role="heading" variant="titleLarge" numberOfLines={1}>
              {title}
            </Text>
            {subtitle && (
              <Text
                variant="bodySmall"
                numberOfLines={1}
                style={shared.mutedText}
              >
                {subtitle}
              </Text>
            )}
          </View>
          {actions}
        </View>
      </View>
      <View style={[shared.fill, !footer && { marginBottom: bottomInset }]}>
        {children}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            style={[
              styles.footer,
              { paddingBottom: bottomInset + styles.footer.paddingVertical },
            ]}
            onLayout={({ nativeEvent }) =>
              onFooterHeightChange?.(nativeEvent.layout.height - bottomInset)
            }
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
};
