import { IconLabel } from "@app/components/IconLabel";
import { SeverityChip } from "@app/components/SeverityChip";
import { useColors } from "@app/theme/themes";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatCode, formatFileSize } from "@chalkline/common/format/library";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { getExcerpt } from "@chalkline/common/search/highlight";
import type { LibrarySearchResult } from "@chalkline/common/search/searchLibrary";
import { memo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Icon } from "react-native-paper";
import { useLibraryStyles } from "../styles/useLibraryStyles";
import { HighlightedText } from "./HighlightedText";
import { KIND_ICONS } from "./kindIcons";

interface ItemSummaryProps {
  item: LibraryItem;
  search: LibrarySearchResult;
  /** For a list that mixes kinds: names the item's kind instead of its scope. */
  showsKind?: boolean;
}

/** The content of a search result. */
export const ItemSummary = memo(function ItemSummary({
  item,
  search,
  showsKind = false,
}: ItemSummaryProps): ReactNode {
  const { t } = useTranslation();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  const colors = useColors();
  const { matchedWords } = search;
  const overline = [
    showsKind && t(`library.kinds.${item.kind}`),
    formatCode(item),
  ]
    .filter(Boolean)
    .join(" · ");
  return (
    <View style={styles.summary}>
      {showsKind && (
        <View style={styles.kindIcon}>
          <Icon
            source={KIND_ICONS[item.kind]}
            size={20}
            color={colors.onAccentSurface}
          />
        </View>
      )}
      <View style={styles.summaryText}>
        <View>
          <HighlightedText
            variant="labelLarge"
            numberOfLines={1}
            style={styles.accentText}
            text={overline}
            matchedWords={matchedWords}
          />
          <HighlightedText
            variant="titleMedium"
            numberOfLines={3}
            text={item.title}
            matchedWords={matchedWords}
          />
        </View>
        <HighlightedText
          variant="bodyMedium"
          numberOfLines={2}
          style={shared.mutedText}
          text={getExcerpt(item, search)}
          matchedWords={matchedWords}
        />
        <View style={shared.wrappingRow}>
          {item.defaultSeverity && (
            <SeverityChip severity={item.defaultSeverity} />
          )}
          {item.stageTags.length > 0 && (
            <View style={styles.tags}>
              <Icon source="tag-outline" size={16} color={colors.mutedText} />
              <HighlightedText
                numberOfLines={1}
                style={styles.tagsText}
                text={item.stageTags.join(", ")}
                matchedWords={matchedWords}
              />
            </View>
          )}
          {item.file && (
            <IconLabel
              icon="paperclip"
              label={formatFileSize(item.file.byteCount, t)}
            />
          )}
          {!showsKind && item.projectId === null && (
            <IconLabel icon="domain" label={t("library.scopes.organization")} />
          )}
        </View>
      </View>
    </View>
  );
});
