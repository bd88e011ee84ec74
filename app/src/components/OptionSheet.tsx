import { SPACING } from "@app/theme/metrics";
import type { FilterOption } from "@chalkline/common/search/filterOptions";
import { normalizeText } from "@chalkline/common/search/normalizeText";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { ListRow } from "./ListRow";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { useOverlayStyles } from "./styles/useOverlayStyles";

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_INDENT_DEPTH = 5;

export type Option<Value> = FilterOption<Value>;

export interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValues: readonly Value[];
  onSelect: (value: Value) => void;
  onClose: () => void;
  /** Defaults to whether the list is long. */
  isSearchable?: boolean;
  footer?: ReactNode;
}

export const OptionSheet = <Value extends string | number | null>({
  options,
  selectedValues,
  onSelect,
  isSearchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode => {
  const { t } = useTranslation();
  const styles = useOverlayStyles();
  const [query, setQuery] = useState("");
  const terms = normalizeText(query).split(/\s+/).filter(Boolean);
  const isSearching = terms.length > 0;

  const matchesQuery = ({
    label,
    description = "",
    ancestorLabels = [],
  }: Option<Value>): boolean => {
    const text = normalizeText(
      [label, description, ...ancestorLabels].join(" "),
    );
    return terms.every((term) => text.includes(term));
  };

  const renderOption = ({
    value,
    label,
    description,
    ancestorLabels = [],
  }: Option<Value>): ReactElement => (
    <ListRow
      key={String(value)}
      title={label}
      description={
        description ?? (isSearching ? ancestorLabels.join(" › ") : undefined)
      }
      isSelected={selectedValues.includes(value)}
      style={
        !isSearching && {
          marginLeft:
            Math.min(ancestorLabels.length, MAX_INDENT_DEPTH) * SPACING.xl,
        }
      }
      onPress={() => {
        onSelect(value);
      }}
    />
  );

  if (!isSearchable)
    return (
      <Sheet {...sheetProps} layout="rows">
        {options.map(renderOption)}
      </Sheet>
    );
  return (
    <Sheet {...sheetProps} layout="list">
      <View style={styles.sheetSearch}>
        <SearchField
          label={t("common.search")}
          value={query}
          onChange={setQuery}
        />
      </View>
      <FlatList
        data={isSearching ? options.filter(matchesQuery) : options}
        keyExtractor={({ value }) => String(value)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        renderItem={({ item }) => renderOption(item)}
        ListEmptyComponent={<ListRow title={t("common.noResults")} />}
      />
    </Sheet>
  );
};
