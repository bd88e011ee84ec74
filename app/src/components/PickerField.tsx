import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Icon, Text, TouchableRipple } from "react-native-paper";
import { IconButton } from "./IconButton";
import { useControlStyles } from "./styles/useControlStyles";

interface PickerFieldProps {
  label: string;
  icon: string;
  /** The chosen value in the user's words. */
  text: string | undefined;
  onPress: () => void;
  onClear?: () => void;
}

/** A field that opens a picker instead of the keyboard. */
export const PickerField = ({
  label,
  icon,
  text,
  onPress,
  onClear,
}: PickerFieldProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useControlStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const isClearable = text !== undefined && onClear !== undefined;
  return (
    <View style={styles.picker}>
      <TouchableRipple
        role="button"
        aria-label={label}
        aria-valuetext={text}
        style={shared.fill}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <View style={styles.pickerContent}>
          <View style={shared.fill}>
            <Text
              variant={text ? "bodySmall" : "bodyLarge"}
              style={shared.mutedText}
            >
              {label}
            </Text>
            {text && (
              <Text variant="bodyLarge" numberOfLines={2}>
                {text}
              </Text>
            )}
          </View>
          {!isClearable && (
            <Icon source={icon} size={24} color={colors.mutedText} />
          )}
        </View>
      </TouchableRipple>
      {isClearable && (
        <IconButton
          icon="close"
          label={t("common.clearField", { label })}
          onPress={onClear}
        />
      )}
    </View>
  );
};
