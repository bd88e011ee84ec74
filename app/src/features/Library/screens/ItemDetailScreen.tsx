import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { EmptyState } from "@app/components/EmptyState";
import { IconLabel } from "@app/components/IconLabel";
import { ListRow } from "@app/components/ListRow";
import { Notice } from "@app/components/Notice";
import { Screen } from "@app/components/Screen";
import { Section } from "@app/components/Section";
import { SeverityChip } from "@app/components/SeverityChip";
import { useProject } from "@app/context/ProjectContext";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatDateTime } from "@chalkline/common/format/dates";
import { formatCitation, formatCode } from "@chalkline/common/format/library";
import { getItemScope } from "@chalkline/common/library/filterItems";
import { listStandards } from "@chalkline/common/library/templates";
import { canManageProject } from "@chalkline/common/rules/permissions";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { Text } from "react-native-paper";
import { AttachmentCard } from "../components/detail/AttachmentCard";
import { CitingNotes } from "../components/detail/CitingNotes";
import { ItemActions } from "../components/detail/ItemActions";
import { ItemText } from "../components/detail/ItemText";
import { HighlightedText } from "../components/HighlightedText";
import { KIND_ICONS } from "../components/kindIcons";
import { useItemRestore } from "../hooks/useLibraryActions";
import { useLibrarySearch } from "../hooks/useLibrarySearch";
import { useLibraryStyles } from "../styles/useLibraryStyles";

const SCOPE_ICONS = {
  project: "office-building-outline",
  organization: "domain",
};

export const ItemDetailScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"LibraryItem">): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  const { project, actor } = useProject();
  const records = useReplica((state) => state.records);
  const { search } = useLibrarySearch(params.query ?? "");
  const { matchedWords } = search;
  const restore = useItemRestore(params.itemId);
  const item = records.get("libraryItems", params.itemId);
  const isManager = canManageProject(actor);

  if (!item) {
    return (
      <Screen title={t("common.tabs.library")}>
        <EmptyState
          icon="book-search-outline"
          title={t("library.detail.missing")}
        />
      </Screen>
    );
  }

  const scope = getItemScope(item);
  const standards = listStandards(records, item.standardIds);
  return (
    <Screen
      title={t(`library.kinds.${item.kind}`)}
      subtitle={project.name}
      actions={isManager && !item.deletedAt && <ItemActions item={item} />}
    >
      <ScrollView contentContainerStyle={shared.content}>
        <Notice
          tone="warning"
          message={item.deletedAt && t("library.deletion.notice")}
        >
          {isManager && (
            <Button
              mode="text"
              label={t("common.restore")}
              isLoading={restore.isRunning}
              onPress={restore.run}
            />
          )}
        </Notice>
        <View style={shared.tightColumn}>
          <HighlightedText
            selectable
            variant="titleMedium"
            style={styles.accentText}
            text={formatCode(item)}
            matchedWords={matchedWords}
          />
          <HighlightedText
            selectable
            variant="titleLarge"
            text={item.title}
            matchedWords={matchedWords}
          />
          <View style={shared.wrappingRow}>
            {item.defaultSeverity && (
              <SeverityChip severity={item.defaultSeverity} />
            )}
            <IconLabel
              icon={SCOPE_ICONS[scope]}
              label={t(`library.scopes.${scope}`)}
            />
            <IconLabel
              icon="history"
              label={t("library.detail.changedAt", {
                date: formatDateTime(
                  item.updatedAt,
                  project.timeZone,
                  language,
                ),
              })}
            />
          </View>
        </View>
        <AttachmentCard item={item} />
        <ItemText item={item} search={search} />
        {item.stageTags.length > 0 && (
          <Section title={t("library.fields.stageTags")}>
            <View style={shared.wrappingRow}>
              {item.stageTags.map((tag) => (
                <Text key={tag} variant="labelLarge" style={styles.tag}>
                  {tag}
                </Text>
              ))}
            </View>
          </Section>
        )}
        {standards.length > 0 && (
          <Section title={t("library.fields.standardIds")}>
            <Card isPadded={false}>
              {standards.map((standard) => (
                <ListRow
                  key={standard.id}
                  icon={KIND_ICONS[standard.kind]}
                  title={formatCitation(standard)}
                  onPress={() => {
                    navigation.push("LibraryItem", { itemId: standard.id });
                  }}
                />
              ))}
            </Card>
          </Section>
        )}
        <CitingNotes item={item} />
      </ScrollView>
    </Screen>
  );
};
