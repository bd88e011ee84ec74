import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { Searchbar } from "react-native-paper";
import { useControlStyles } from "./styles/useControlStyles";

interface SearchFieldProps {
  /** The placeholder, and the name for screen readers. */
  label: string;
  value: string;
  onChange: (value: string) => void;
  onFocus?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = ({
  label,
  value,
  onChange,
  onFocus,
  style,
}: SearchFieldProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useControlStyles();
  return (
    <Searchbar
      value={value}
      placeholder={label}
      accessibilityLabel={label}
      clearAccessibilityLabel={t("common.clear")}
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={200}
      style={[styles.search, style]}
      inputStyle={styles.searchInput}
      onChangeText={onChange}
      onFocus={onFocus}
    />
  );
};
