import { useSession } from "@app/context/SessionContext";
import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { capturePhotos } from "../services/capturePhotos";
import { useDraftStore } from "./useDraft";

/** Loads the drafts, and reopens the one whose camera was open when the app was ended. */
export const useDraftRecovery = (): void => {
  const session = useSession();
  const drafts = useDraftStore();
  const navigation = useNavigation();

  useEffect(() => {
    const recoverDrafts = async (): Promise<void> => {
      await drafts.load();
      const draft = [...drafts.store.getState().values()].find(
        ({ isAwaitingPhoto }) => isAwaitingPhoto,
      );
      if (!draft) return;
      await capturePhotos(
        session,
        drafts,
        draft,
        session.device.camera.getInterruptedResult,
      );
      if (draft.projectId === session.client.store.getState().activeProjectId) {
        navigation.navigate(
          draft.kind === "resolution" ? "ResolveNote" : "NoteEditor",
          { noteId: draft.noteId },
        );
      }
    };
    recoverDrafts().catch(session.device.reportError);
  }, [session, drafts, navigation]);
};
