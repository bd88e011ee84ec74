import { IconLabel } from "@app/components/IconLabel";
import { useProject } from "@app/context/ProjectContext";
import { hasDraftChanges } from "@chalkline/common/drafts/draft";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useDraftStore } from "../../hooks/useDraft";
import { NoteCardLayout } from "./NoteCardLayout";

/** The active project's drafts. */
export const DraftCards = (): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { project } = useProject();
  const drafts = useStore(useDraftStore().store);

  return [...drafts]
    .filter(
      ([, draft]) => draft.projectId === project.id && hasDraftChanges(draft),
    )
    .reverse()
    .map(
      ([
        key,
        {
          kind,
          noteId,
          content: { fields, photos },
        },
      ]) => (
        <NoteCardLayout
          key={key}
          title={fields.title.trim() || t("notes.list.untitled")}
          stageId={fields.stageId}
          location={fields.location}
          photo={photos[0]}
          syncState="local"
          labels={
            <IconLabel
              icon="pencil-outline"
              label={t(`notes.list.draftKinds.${kind}`)}
            />
          }
          onPress={() => {
            navigation.navigate(
              kind === "resolution" ? "ResolveNote" : "NoteEditor",
              { noteId },
            );
          }}
        />
      ),
    );
};
