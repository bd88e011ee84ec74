import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { HelperText, TextInput } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

interface TextFieldProps extends Omit<
  ComponentProps<typeof TextInput>,
  "label" | "error" | "onChange"
> {
  label: string;
  value: string;
  onChange: (value: string) => void;
  error?: string;
  hint?: string;
}

export const TextField = ({
  label,
  onChange,
  error,
  hint,
  ...inputProps
}: TextFieldProps): ReactNode => {
  const styles = useControlStyles();
  const shared = useSharedStyles();
  const helperText = error ?? hint;
  return (
    <View>
      <TextInput
        mode="outlined"
        label={label}
        accessibilityLabel={label}
        error={error !== undefined}
        style={styles.input}
        contentStyle={inputProps.multiline && styles.multilineInput}
        outlineStyle={styles.inputOutline}
        onChangeText={onChange}
        {...inputProps}
      />
      {helperText && (
        <HelperText
          type={error ? "error" : "info"}
          aria-live="polite"
          style={!error && shared.mutedText}
        >
          {helperText}
        </HelperText>
      )}
    </View>
  );
};
