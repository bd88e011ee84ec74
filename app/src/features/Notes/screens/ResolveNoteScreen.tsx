import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { TextField } from "@app/components/TextField";
import { useDevice } from "@app/context/RuntimeContext";
import { useAction } from "@app/hooks/useAction";
import { useNoteRecords } from "@app/hooks/useReplica";
import {
  createResolutionDraft,
  setDraftContent,
} from "@chalkline/common/drafts/draft";
import { formatNoteLabel } from "@chalkline/common/format/notes";
import {
  MAX_MESSAGE_LENGTH,
  MAX_PHOTOS_PER_NOTE,
} from "@chalkline/common/schemas/limits";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { DiscardDraftButton } from "../components/editor/DiscardDraftButton";
import { PhotoField } from "../components/editor/PhotoField";
import { NoteGate } from "../components/NoteGate";
import { useDraft, useDraftStore } from "../hooks/useDraft";
import { usePhotoCapture } from "../hooks/usePhotoCapture";

const ResolutionForm = ({ note }: { note: Note }): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();
  const drafts = useDraftStore();
  const [pristineDraft] = useState(() => createResolutionDraft(note));
  const { draft, updateDraft, storageErrorMessage } = useDraft(pristineDraft);
  const capture = usePhotoCapture(pristineDraft);
  const savedPhotoCount = useNoteRecords("notePhotos", note.id).length;
  const { photos, comment } = draft.content;

  const resolution = useAction(async () => {
    await drafts.submitDraft(pristineDraft);
    device.playSuccessHaptic();
    navigation.goBack();
  });

  return (
    <FormScreen
      title={t("notes.resolution.title")}
      subtitle={formatNoteLabel(note)}
      actions={<DiscardDraftButton draft={draft} />}
      footer={
        <>
          <Notice
            tone="error"
            message={resolution.errorMessage ?? storageErrorMessage}
          />
          <Button
            icon="check"
            label={t("notes.resolution.submit")}
            isDisabled={capture.isCapturing}
            onPress={resolution.run}
          />
        </>
      }
    >
      <Section title={t("notes.resolution.photos")}>
        <PhotoField
          pristineDraft={pristineDraft}
          photos={photos}
          remainingCount={MAX_PHOTOS_PER_NOTE - savedPhotoCount - photos.length}
          capture={capture}
        />
      </Section>
      <TextField
        multiline
        label={t("notes.resolution.comment")}
        maxLength={MAX_MESSAGE_LENGTH}
        value={comment}
        onChange={(text) => {
          updateDraft((current) => setDraftContent(current, { comment: text }));
        }}
      />
    </FormScreen>
  );
};

export const ResolveNoteScreen = ({
  route,
}: StackScreenProps<"ResolveNote">): ReactNode => (
  <NoteGate noteId={route.params.noteId}>
    {(note) => <ResolutionForm note={note} />}
  </NoteGate>
);
