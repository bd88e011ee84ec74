import { Button } from "@app/components/Button";
import { EmptyState } from "@app/components/EmptyState";
import { Fab } from "@app/components/Fab";
import { Screen } from "@app/components/Screen";
import { SkeletonList } from "@app/components/SkeletonList";
import { useProject } from "@app/context/ProjectContext";
import { PermissionPrompt } from "@app/features/Notifications/components/PermissionPrompt";
import { SyncBanner } from "@app/features/Sync/components/SyncBanner";
import { useReplica } from "@app/hooks/useReplica";
import { canInspect } from "@chalkline/common/rules/permissions";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteFilterBar } from "../components/filters/NoteFilterBar";
import { DraftCards } from "../components/list/DraftCards";
import { ListActions } from "../components/list/ListActions";
import { LostEditNotice } from "../components/list/LostEditNotice";
import { NoteList } from "../components/list/NoteList";
import { useFilteredNotes, useNoteFilter } from "../hooks/useNoteFilter";

const NotesEmptyState = ({
  onClearFilter,
}: {
  onClearFilter: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const { actor } = useProject();
  const hasListedNotes = useReplica(({ records }) =>
    records.getAll("notes").some(({ isVoided }) => !isVoided),
  );
  const isDownloading = useReplica(
    ({ loadState, isOnline }) => loadState !== "ready" && isOnline,
  );

  if (isDownloading) return <SkeletonList />;
  if (hasListedNotes) {
    return (
      <EmptyState
        icon="clipboard-search-outline"
        title={t("notes.list.noMatch")}
        message={t("notes.list.noMatchHint")}
      >
        <Button
          mode="outlined"
          label={t("notes.filters.clear")}
          onPress={onClearFilter}
        />
      </EmptyState>
    );
  }
  if (canInspect(actor))
    return (
      <EmptyState icon="clipboard-text-outline" title={t("notes.list.empty")} />
    );
  return (
    <EmptyState
      icon="clipboard-text-outline"
      title={t("notes.list.emptyForResponsible")}
      message={t("notes.list.emptyHintForResponsible")}
    />
  );
};

export const NotesListScreen = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project, actor } = useProject();
  const [filter, setFilter] = useNoteFilter();
  const notes = useFilteredNotes(filter);

  return (
    <Screen
      title={t("common.tabs.notes")}
      subtitle={project.name}
      actions={<ListActions />}
    >
      <SyncBanner />
      <NoteFilterBar filter={filter} onChange={setFilter} />
      <NoteList
        notes={notes}
        header={
          <>
            <PermissionPrompt />
            <LostEditNotice />
            <DraftCards />
          </>
        }
        countAction={
          canInspect(actor) &&
          !filter.isVoided && (
            <Button
              mode="text"
              icon="file-document-outline"
              label={t("reports.fromFilter")}
              onPress={() => {
                navigation.navigate("ReportPreview");
              }}
            />
          )
        }
        emptyState={
          <NotesEmptyState
            onClearFilter={() => {
              setFilter({});
            }}
          />
        }
      />
      {canInspect(actor) && (
        <Fab
          label={t("notes.newNote")}
          onPress={() => {
            navigation.navigate("NoteEditor", {});
          }}
        />
      )}
    </Screen>
  );
};
