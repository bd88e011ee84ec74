import { SIGN_IN_CODE_LENGTH } from "@chalkline/common/schemas/limits";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import { Text } from "react-native-paper";
import { useAuthStyles } from "../styles/useAuthStyles";

/** Six boxes over one input, so that paste and the system's code autofill work. */
export const CodeInput = ({
  value,
  onChange,
}: {
  value: string;
  onChange: (code: string) => void;
}): ReactNode => {
  const { t } = useTranslation();
  const styles = useAuthStyles();
  return (
    <View>
      <View aria-hidden style={styles.codeBoxes}>
        {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            style={[
              styles.codeBox,
              index === value.length && styles.activeCodeBox,
            ]}
          >
            <Text variant="headlineSmall">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        autoFocus
        caretHidden
        value={value}
        accessibilityLabel={t("auth.code")}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.codeInput}
        onChangeText={(text) => {
          onChange(text.replace(/\D/g, "").slice(0, SIGN_IN_CODE_LENGTH));
        }}
      />
    </View>
  );
};
