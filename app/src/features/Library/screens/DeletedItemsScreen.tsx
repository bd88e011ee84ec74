import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { EmptyState } from "@app/components/EmptyState";
import { ListRow } from "@app/components/ListRow";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import { useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatCitation } from "@chalkline/common/format/library";
import { listDeletedItems } from "@chalkline/common/library/filterItems";
import type { LibraryItem } from "@chalkline/common/schemas/records/library";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useItemRestore } from "../hooks/useLibraryActions";
import { useLibraryStyles } from "../styles/useLibraryStyles";

const DeletedItemCard = ({ item }: { item: LibraryItem }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  const restore = useItemRestore(item.id);
  return (
    <Card isPadded={false} style={shared.listItem}>
      <View style={styles.rowWithButton}>
        <View style={shared.fill}>
          <ListRow
            title={formatCitation(item)}
            description={t(`library.kinds.${item.kind}`)}
            style={styles.rowBeforeButton}
            onPress={() => {
              navigation.navigate("LibraryItem", { itemId: item.id });
            }}
          />
        </View>
        <Button
          mode="text"
          label={t("common.restore")}
          isLoading={restore.isRunning}
          onPress={restore.run}
        />
      </View>
    </Card>
  );
};

export const DeletedItemsScreen = (): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const { project } = useProject();
  const items = listDeletedItems(useReplica((state) => state.records));
  return (
    <Screen title={t("library.deletion.list")} subtitle={project.name}>
      {items.length > 0 ? (
        <FlashList
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <DeletedItemCard item={item} />}
          contentContainerStyle={shared.padded}
        />
      ) : (
        <EmptyState
          icon="delete-restore"
          title={t("library.deletion.empty")}
          message={t("library.deletion.emptyHint")}
        />
      )}
    </Screen>
  );
};
