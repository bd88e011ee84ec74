import { Card } from "@app/components/Card";
import { EmptyState } from "@app/components/EmptyState";
import { IconButton } from "@app/components/IconButton";
import { Notice } from "@app/components/Notice";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import { NoteFilterButton } from "@app/features/Notes/components/filters/NoteFilterButton";
import { NoteCard } from "@app/features/Notes/components/list/NoteCard";
import {
  useFilteredNotes,
  useNoteFilter,
} from "@app/features/Notes/hooks/useNoteFilter";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useLanguage } from "@app/hooks/useLanguage";
import { useReplica } from "@app/hooks/useReplica";
import { useToday } from "@app/hooks/useToday";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { describeFilter } from "@chalkline/common/format/filter";
import { formatStagePath } from "@chalkline/common/format/notes";
import {
  getInitialNoteIds,
  groupNotesByStage,
} from "@chalkline/common/rules/reports";
import { MAX_REPORT_NOTES } from "@chalkline/common/schemas/limits";
import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useMemo, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { ReportFooter } from "../components/ReportFooter";
import { MAX_PHOTOS_ON_PHONE } from "../services/generateReportPdf";
import { useReportStyles } from "../styles/useReportStyles";

export const ReportPreviewScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const styles = useReportStyles();
  const shared = useSharedStyles();
  const { project } = useProject();
  const today = useToday();
  const records = useReplica((state) => state.records);
  const [filter, setFilter] = useNoteFilter();
  const notes = useFilteredNotes(filter);
  const noteIds = useMemo(() => getInitialNoteIds(notes), [notes]);
  // Each stage's group serves as its heading row.
  const rows = useMemo(
    () =>
      groupNotesByStage(noteIds, records).flatMap((group) => [
        group,
        ...group.notes,
      ]),
    [noteIds, records],
  );
  const photoCount = noteIds.flatMap((noteId) =>
    records.getByNote("notePhotos", noteId),
  ).length;

  const footer =
    noteIds.length > MAX_REPORT_NOTES ? (
      <Notice
        tone="warning"
        message={t("reports.tooManyNotes", {
          limit: MAX_REPORT_NOTES,
          noteCount: noteIds.length,
        })}
      />
    ) : (
      <ReportFooter filter={filter} noteIds={noteIds} />
    );

  return (
    <Screen
      title={t("reports.preview.title")}
      subtitle={project.name}
      actions={
        <>
          <NoteFilterButton filter={filter} onChange={setFilter} />
          <IconButton
            icon="file-document-multiple-outline"
            label={t("reports.title")}
            onPress={() => {
              navigation.navigate("Reports", undefined, { pop: true });
            }}
          />
        </>
      }
      footer={noteIds.length > 0 && footer}
    >
      <SyncBanner />
      {noteIds.length === 0 ? (
        <EmptyState
          icon="file-search-outline"
          title={t("reports.preview.empty")}
          message={t("reports.preview.emptyHint")}
        />
      ) : (
        <FlashList
          testID="report-preview"
          data={rows}
          keyExtractor={(row) =>
            "notes" in row ? String(row.stageId) : row.id
          }
          getItemType={(row) => ("notes" in row ? "stage" : "note")}
          contentContainerStyle={shared.padded}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <Card>
              <Text variant="titleMedium">
                {[
                  t("sync.counts.note", { count: noteIds.length }),
                  t("sync.counts.photo", { count: photoCount }),
                ].join(" · ")}
              </Text>
              <Text variant="bodyMedium" style={shared.mutedText}>
                {describeFilter(filter, records, language)}
              </Text>
              {photoCount > MAX_PHOTOS_ON_PHONE && (
                <Notice
                  tone="info"
                  message={t("reports.preview.serverRenders", {
                    limit: MAX_PHOTOS_ON_PHONE,
                  })}
                />
              )}
            </Card>
          }
          renderItem={({ item }) =>
            "notes" in item ? (
              <Text
                role="heading"
                variant="titleSmall"
                style={styles.stageHeading}
              >
                {formatStagePath(records, item.stageId, t)}
              </Text>
            ) : (
              <NoteCard note={item} today={today} />
            )
          }
        />
      )}
    </Screen>
  );
};
