import type { StackScreenProps } from "@app/app/routes";
import { EmptyState } from "@app/components/EmptyState";
import { Screen } from "@app/components/Screen";
import { useProject } from "@app/context/ProjectContext";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { NoteList } from "../components/list/NoteList";
import { useFilteredNotes } from "../hooks/useNoteFilter";

/** The notes behind a figure, a stage or a library item. It leaves the tab's filter as it is. */
export const FilteredNotesScreen = ({
  route: { params },
}: StackScreenProps<"FilteredNotes">): ReactNode => {
  const { t } = useTranslation();
  const { project } = useProject();
  const notes = useFilteredNotes(params.filter);
  return (
    <Screen title={params.title} subtitle={project.name}>
      <NoteList
        notes={notes}
        emptyState={
          <EmptyState
            icon="clipboard-search-outline"
            title={t("notes.list.noMatch")}
          />
        }
      />
    </Screen>
  );
};
