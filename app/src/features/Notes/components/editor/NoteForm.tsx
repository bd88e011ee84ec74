import { Button } from "@app/components/Button";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useDevice } from "@app/context/RuntimeContext";
import { useForwardOffer } from "@app/features/Forward/hooks/useForwardOffer";
import { LinksField } from "@app/features/Library/components/links/LinksField";
import { useAction } from "@app/hooks/useAction";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { Draft, DraftFields } from "@chalkline/common/drafts/draft";
import { MAX_PHOTOS_PER_NOTE } from "@chalkline/common/schemas/limits";
import { noteInputSchema } from "@chalkline/common/schemas/operations";
import { describeFieldErrors } from "@chalkline/common/translations/describeError";
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ComponentRef,
  type ReactNode,
} from "react";
import { useTranslation } from "react-i18next";
import { View, type TextInput } from "react-native";
import { useDraft, useDraftStore } from "../../hooks/useDraft";
import { usePhotoCapture } from "../../hooks/usePhotoCapture";
import { DiscardDraftButton } from "./DiscardDraftButton";
import { NoteFields } from "./NoteFields";
import { PhotoField } from "./PhotoField";

interface NoteFormProps {
  pristineDraft: Draft;
  opensCamera: boolean;
  onSaved: () => void;
  onSavedForNext: (fields: DraftFields) => void;
}

export const NoteForm = ({
  pristineDraft,
  opensCamera,
  onSaved,
  onSavedForNext,
}: NoteFormProps): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const device = useDevice();
  const drafts = useDraftStore();
  const { project } = useProject();
  const {
    draft: currentDraft,
    updateDraft,
    storageErrorMessage,
  } = useDraft(pristineDraft);
  const getForwardOffer = useForwardOffer();
  const capture = usePhotoCapture(pristineDraft);
  const titleRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [showsErrors, setShowsErrors] = useState(false);
  // Stays on screen while the editor closes, when the stored draft is already gone.
  const [savedDraft, setSavedDraft] = useState<Draft | null>(null);

  const draft = savedDraft ?? currentDraft;
  const { fields, photos } = draft.content;
  const validationError = showsErrors
    ? noteInputSchema.safeParse(fields).error
    : undefined;

  const takePhoto = useEffectEvent(capture.takePhoto);
  useEffect(() => {
    if (opensCamera) takePhoto();
  }, [opensCamera]);

  const save = useAction(async (nextStep: "close" | "newNote") => {
    const { error } = noteInputSchema.safeParse(fields);
    setShowsErrors(true);
    // The title is usually off the screen by now; focus scrolls to it.
    if (describeFieldErrors(error, t).title) titleRef.current?.focus();
    if (savedDraft || error) return;
    await drafts.submitDraft(pristineDraft);
    setSavedDraft(draft);
    device.playSuccessHaptic();
    showToast(
      t("notes.editor.saved"),
      "success",
      getForwardOffer({ id: draft.noteId, severity: fields.severity }),
      // At the bottom, "Forward now" would cover the next note's severity buttons.
      nextStep === "newNote" ? "top" : "bottom",
    );
    if (nextStep === "newNote") onSavedForNext(fields);
    else onSaved();
  });

  return (
    <FormScreen
      title={t(
        draft.kind === "new" ? "notes.newNote" : "notes.editor.editTitle",
      )}
      subtitle={project.name}
      actions={<DiscardDraftButton draft={draft} />}
      footer={
        <>
          <Notice
            tone="error"
            message={
              validationError
                ? t("notes.editor.checkFields")
                : (save.errorMessage ?? storageErrorMessage)
            }
          />
          <View style={shared.wrappingRow}>
            {draft.kind === "new" && (
              <Button
                mode="outlined"
                label={t("notes.editor.saveAndNext")}
                style={shared.grow}
                isDisabled={capture.isCapturing}
                onPress={() => {
                  save.run("newNote");
                }}
              />
            )}
            <Button
              label={t("common.save")}
              style={shared.grow}
              isDisabled={capture.isCapturing}
              onPress={() => {
                save.run("close");
              }}
            />
          </View>
        </>
      }
    >
      <PhotoField
        pristineDraft={pristineDraft}
        photos={photos}
        remainingCount={MAX_PHOTOS_PER_NOTE - photos.length}
        capture={capture}
      />
      <LinksField draft={draft} updateDraft={updateDraft} />
      <NoteFields
        fields={fields}
        errors={describeFieldErrors(validationError, t)}
        titleRef={titleRef}
        updateDraft={updateDraft}
      />
    </FormScreen>
  );
};
