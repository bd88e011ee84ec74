import { ProjectContext } from "@app/context/ProjectContext";
import { FADE_DURATION_MS } from "@app/theme/metrics";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  use,
  useEffect,
  useEffectEvent,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Pressable, ScrollView, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Portal, Text } from "react-native-paper";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "./IconButton";
import { useOverlayStyles } from "./styles/useOverlayStyles";
import { useScreenStyles } from "./styles/useScreenStyles";

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** `form` scrolls and pads its children, `rows` only scrolls them, and `list` gives a list full height. */
  layout?: "form" | "rows" | "list";
}

/** A bottom sheet that stays above the keyboard. It is open while it is mounted. */
export const Sheet = ({
  title,
  onClose,
  footer,
  layout = "form",
  children,
}: SheetProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const screenStyles = useScreenStyles();
  const shared = useSharedStyles();
  const insets = useSafeAreaInsets();
  // A Portal renders outside the ProjectGate, so the context is passed on.
  const activeProject = use(ProjectContext);

  // Subscribes once: the latest subscriber gets the press, and must be the top sheet or dialog.
  const closeSheet = useEffectEvent(onClose);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        closeSheet();
        return true;
      },
    );
    return () => {
      subscription.remove();
    };
  }, []);

  return (
    <Portal>
      <ProjectContext value={activeProject}>
        <Animated.View
          entering={FadeIn.duration(FADE_DURATION_MS)}
          style={shared.fill}
        >
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={styles.sheetLayer}
          >
            <Pressable
              accessible={false}
              style={styles.backdrop}
              onPress={onClose}
            />
            <View
              aria-modal
              testID="sheet"
              style={[
                styles.sheet,
                layout === "list" && styles.tallSheet,
                { paddingBottom: insets.bottom },
              ]}
            >
              <View style={styles.sheetHeader}>
                <Text
                  role="heading"
                  variant="titleLarge"
                  numberOfLines={2}
                  style={shared.fill}
                >
                  {title}
                </Text>
                <IconButton
                  icon="close"
                  label={t("common.close")}
                  onPress={onClose}
                />
              </View>
              {layout === "list" ? (
                <View style={shared.fill}>{children}</View>
              ) : (
                <ScrollView
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={
                    layout === "form" && styles.sheetContent
                  }
                >
                  {children}
                </ScrollView>
              )}
              {footer ? (
                <View style={screenStyles.footer}>{footer}</View>
              ) : null}
            </View>
          </KeyboardAvoidingView>
        </Animated.View>
      </ProjectContext>
    </Portal>
  );
};
