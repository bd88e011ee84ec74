import type { StackScreenProps } from "@app/app/routes";
import { useProject } from "@app/context/ProjectContext";
import { useSession } from "@app/context/SessionContext";
import {
  createEditDraft,
  createNewDraft,
  getDraftKey,
  type Draft,
} from "@chalkline/common/drafts/draft";
import { useState, type ReactNode } from "react";
import { v7 as createOrderedUuid } from "uuid";
import { NoteForm } from "../components/editor/NoteForm";
import { useDraftStore } from "../hooks/useDraft";

export const NoteEditorScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"NoteEditor">): ReactNode => {
  const { client } = useSession();
  const { project } = useProject();
  const drafts = useDraftStore();

  const createFirstDraft = (): Draft => {
    const { noteId = createOrderedUuid(), stageId = null } = params;
    const { records } = client.store.getState();
    const note = records.get("notes", noteId);
    const storedNewDraft = drafts.store
      .getState()
      .get(getDraftKey({ kind: "new", noteId }));
    if (note && !storedNewDraft) return createEditDraft(note, records);
    return createNewDraft(
      project.id,
      noteId,
      storedNewDraft?.base.fields ?? { stageId },
    );
  };

  const [pristineDraft, setPristineDraft] = useState(createFirstDraft);
  const [opensCamera, setOpensCamera] = useState(false);

  return (
    <NoteForm
      key={pristineDraft.noteId}
      pristineDraft={pristineDraft}
      opensCamera={opensCamera}
      onSaved={() => {
        navigation.goBack();
      }}
      onSavedForNext={({ stageId, location, assigneeId }) => {
        setPristineDraft(
          createNewDraft(project.id, createOrderedUuid(), {
            stageId,
            location,
            assigneeId,
          }),
        );
        setOpensCamera(true);
      }}
    />
  );
};
