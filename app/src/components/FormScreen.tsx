import { SPACING } from "@app/theme/metrics";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { useState, type ReactNode } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { Screen, type ScreenProps } from "./Screen";

/** A scrolling screen on which the keyboard covers neither the focused field nor the footer. */
export const FormScreen = ({
  children,
  ...screenProps
}: ScreenProps): ReactNode => {
  const shared = useSharedStyles();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen {...screenProps} onFooterHeightChange={setFooterHeight}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + SPACING.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={shared.content}
      >
        {children}
      </KeyboardAwareScrollView>
    </Screen>
  );
};
