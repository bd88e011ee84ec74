import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { EmptyState } from "@app/components/EmptyState";
import { SearchField } from "@app/components/SearchField";
import { SkeletonList } from "@app/components/SkeletonList";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import {
  EMPTY_LIBRARY_FILTER,
  filterItemsByKind,
  getVisibleKind,
  type TabChoice,
} from "@chalkline/common/library/filterItems";
import { canManageProject } from "@chalkline/common/rules/permissions";
import { useNavigation } from "@react-navigation/native";
import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLibrarySearch } from "../../hooks/useLibrarySearch";
import { useLibraryStyles } from "../../styles/useLibraryStyles";
import { ItemSummary } from "../ItemSummary";
import { ResultList } from "../ResultList";
import { KindTabs } from "./KindTabs";
import { LibraryFilterBar } from "./LibraryFilterBar";
import { NewItemButton } from "./NewItemButton";
import { StarterTemplatesButton } from "./StarterTemplatesButton";

export const LibraryBrowser = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  const { actor } = useProject();
  const refresh = useAction(useSession().client.refresh);
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(EMPTY_LIBRARY_FILTER);
  const [tabChoice, setTabChoice] = useState<TabChoice>({ kind: "standard" });
  const { search, isLoading } = useLibrarySearch(query);
  const itemsByKind = useMemo(
    () => filterItemsByKind(search.items, filter),
    [search, filter],
  );

  const searchKey = JSON.stringify([query, filter]);
  const kind = getVisibleKind(itemsByKind, tabChoice, searchKey);

  const renderEmptyState = (): ReactElement => {
    if (isLoading) return <SkeletonList />;
    if (query || filter.tag || filter.scope) {
      return (
        <EmptyState
          icon="book-search-outline"
          title={t("library.list.noMatch")}
          message={t("library.list.noMatchHint")}
        >
          <Button
            mode="outlined"
            label={t("library.list.clearFilters")}
            onPress={() => {
              setQuery("");
              setFilter(EMPTY_LIBRARY_FILTER);
            }}
          />
        </EmptyState>
      );
    }
    return (
      <EmptyState icon="bookshelf" title={t(`library.list.emptyTab.${kind}`)}>
        {kind === "template" && canManageProject(actor) && (
          <StarterTemplatesButton />
        )}
      </EmptyState>
    );
  };

  return (
    <>
      <View style={styles.searchRow}>
        <SearchField
          label={t("library.search")}
          value={query}
          onChange={setQuery}
        />
      </View>
      <LibraryFilterBar filter={filter} onChange={setFilter} />
      <KindTabs
        itemsByKind={itemsByKind}
        selectedKind={kind}
        onSelect={(selectedKind) => {
          setTabChoice({ kind: selectedKind, searchKey });
        }}
      />
      <ResultList
        scrollResetKey={kind + searchKey}
        data={itemsByKind[kind]}
        keyExtractor={({ id }) => id}
        contentContainerStyle={[shared.listContent, styles.listContent]}
        refreshing={refresh.isRunning}
        onRefresh={refresh.run}
        ListEmptyComponent={renderEmptyState()}
        renderItem={({ item }) => (
          <View testID="library-item" style={styles.cardSpacing}>
            <Card
              isPadded={false}
              onPress={() => {
                navigation.navigate("LibraryItem", { itemId: item.id, query });
              }}
            >
              <ItemSummary item={item} search={search} />
            </Card>
          </View>
        )}
      />
      <NewItemButton kind={kind} />
    </>
  );
};
