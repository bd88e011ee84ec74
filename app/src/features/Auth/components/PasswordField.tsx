import { TextField } from "@app/components/TextField";
import { useState, type ComponentProps, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { TextInput } from "react-native-paper";

export const PasswordField = (
  props: ComponentProps<typeof TextField>,
): ReactNode => {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      right={
        <TextInput.Icon
          icon={isVisible ? "eye-off-outline" : "eye-outline"}
          accessibilityLabel={t(
            isVisible ? "profile.hidePassword" : "profile.showPassword",
          )}
          onPress={() => {
            setIsVisible(!isVisible);
          }}
        />
      }
      {...props}
    />
  );
};
