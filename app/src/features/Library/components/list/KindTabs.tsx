import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ItemsByKind } from "@chalkline/common/library/filterItems";
import {
  LIBRARY_KINDS,
  type LibraryKind,
} from "@chalkline/common/schemas/records/library";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text, TouchableRipple } from "react-native-paper";
import { useLibraryStyles } from "../../styles/useLibraryStyles";

interface KindTabsProps {
  itemsByKind: ItemsByKind;
  selectedKind: LibraryKind;
  onSelect: (kind: LibraryKind) => void;
}

export const KindTabs = ({
  itemsByKind,
  selectedKind,
  onSelect,
}: KindTabsProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  return (
    <View role="tablist" style={styles.tabs}>
      {LIBRARY_KINDS.map((kind) => {
        const label = t(`library.tabs.${kind}`);
        const count = itemsByKind[kind].length;
        const isSelected = kind === selectedKind;
        const textStyle = isSelected ? styles.accentText : shared.mutedText;
        return (
          <TouchableRipple
            key={kind}
            role="tab"
            aria-label={`${label}, ${count}`}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selectedTab]}
            onPress={() => {
              onSelect(kind);
            }}
          >
            <View style={styles.tabContent}>
              <Text variant="labelLarge" numberOfLines={1} style={textStyle}>
                {label}
              </Text>
              <Text variant="labelMedium" style={[styles.tabCount, textStyle]}>
                {count}
              </Text>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
};
