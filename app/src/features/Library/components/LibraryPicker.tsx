import { Chip } from "@app/components/Chip";
import { EmptyState } from "@app/components/EmptyState";
import { SearchField } from "@app/components/SearchField";
import { Sheet } from "@app/components/Sheet";
import { SkeletonList } from "@app/components/SkeletonList";
import { useSession } from "@app/context/SessionContext";
import {
  suggestItems,
  type SuggestionGroup,
} from "@chalkline/common/library/suggestions";
import {
  LIBRARY_KINDS,
  type LibraryItem,
  type LibraryKind,
} from "@chalkline/common/schemas/records/library";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Divider, Text, TouchableRipple } from "react-native-paper";
import { useLibrarySearch } from "../hooks/useLibrarySearch";
import { useLibraryStyles } from "../styles/useLibraryStyles";
import { ChipBar } from "./ChipBar";
import { ItemSummary } from "./ItemSummary";
import { ResultList } from "./ResultList";

interface PickerListProps {
  kinds?: readonly LibraryKind[];
  /** Items whose tags match this stage are suggested first. */
  stageId?: string | null;
  onSelect: (item: LibraryItem) => void;
}

/** A group's heading, or an item. */
type PickerRow = SuggestionGroup["reason"] | LibraryItem;

const RowSeparator = (): ReactNode => <Divider />;

const PickerList = ({
  kinds = LIBRARY_KINDS,
  stageId = null,
  onSelect,
}: PickerListProps): ReactNode => {
  const { t } = useTranslation();
  const { client } = useSession();
  const styles = useLibraryStyles();
  const [query, setQuery] = useState("");
  const [chosenKind, setChosenKind] = useState<LibraryKind | null>(null);
  const { search, isLoading } = useLibrarySearch(query);
  const { items, matchedWords } = search;

  // Citations are not subscribed to, so that rows don't move under the thumb as notes sync.
  const rows = useMemo((): PickerRow[] => {
    const offeredItems = items.filter(({ kind }) =>
      chosenKind ? kind === chosenKind : kinds.includes(kind),
    );
    if (matchedWords.size > 0) return offeredItems;
    const groups = suggestItems(
      offeredItems,
      client.store.getState().records,
      stageId,
    );
    return groups.flatMap((group, index) =>
      group.reason === "other" && index === 0
        ? group.items
        : [group.reason, ...group.items],
    );
  }, [items, matchedWords, kinds, chosenKind, client, stageId]);

  const renderRow = (row: PickerRow): ReactElement =>
    typeof row === "string" ? (
      <Text role="heading" variant="titleSmall" style={styles.groupHeading}>
        {t(`library.picker.groups.${row}`)}
      </Text>
    ) : (
      <TouchableRipple
        role="button"
        testID="library-item"
        onPress={() => {
          onSelect(row);
        }}
      >
        <ItemSummary showsKind item={row} search={search} />
      </TouchableRipple>
    );

  // The library may have items of the kinds that are not listed.
  const emptyKind =
    chosenKind ?? (kinds.includes("template") ? null : "standard");
  const emptyState = query ? (
    <EmptyState icon="book-search-outline" title={t("common.noResults")} />
  ) : (
    <EmptyState
      icon="bookshelf"
      title={t(
        emptyKind ? `library.list.emptyTab.${emptyKind}` : "library.list.empty",
      )}
      message={t("library.list.emptyHint")}
    />
  );

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t("library.search")}
          value={query}
          onChange={setQuery}
        />
      </View>
      <ChipBar>
        {kinds.map((kind) => (
          <Chip
            key={kind}
            label={t(`library.tabs.${kind}`)}
            isSelected={kind === chosenKind}
            onPress={() => {
              setChosenKind(kind === chosenKind ? null : kind);
            }}
          />
        ))}
      </ChipBar>
      <ResultList
        scrollResetKey={[chosenKind, query].join()}
        data={rows}
        keyExtractor={(row) => (typeof row === "string" ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) => renderRow(item)}
        ItemSeparatorComponent={RowSeparator}
        ListEmptyComponent={isLoading ? <SkeletonList /> : emptyState}
      />
    </>
  );
};

/** A sheet that searches the library, with suggestions first. It closes on a selection. */
export const LibraryPicker = ({
  title,
  onSelect,
  onClose,
  ...listProps
}: PickerListProps & { title?: string; onClose: () => void }): ReactNode => {
  const { t } = useTranslation();
  return (
    <Sheet
      title={title ?? t("library.picker.title")}
      layout="list"
      onClose={onClose}
    >
      <PickerList
        {...listProps}
        onSelect={(item) => {
          onClose();
          onSelect(item);
        }}
      />
    </Sheet>
  );
};
