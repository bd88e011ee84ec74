import type { StackScreenProps } from "@app/app/routes";
import { Chip } from "@app/components/Chip";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { SubmitButton } from "@app/components/SubmitButton";
import { TextField } from "@app/components/TextField";
import { NoteGate } from "@app/features/Notes/components/NoteGate";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import { formatNoteLabel } from "@chalkline/common/format/notes";
import { CHANNEL_CHOICES } from "@chalkline/common/forward/form";
import { getForwardRefusal } from "@chalkline/common/forward/rules";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { PdfPreviewCard } from "../components/PdfPreviewCard";
import { RecipientFields } from "../components/RecipientFields";
import { useForwardForm } from "../hooks/useForwardForm";

const ForwardSheet = ({
  note,
  earlierForwardId,
}: {
  note: Note;
  earlierForwardId?: string;
}): ReactNode => {
  const { t } = useTranslation();
  const shared = useSharedStyles();
  const form = useForwardForm(note, earlierForwardId);
  const { values, setValues, errors } = form;
  const refusal = getForwardRefusal(note);
  useDiscardGuard(form);

  return (
    <FormScreen
      title={t("forward.form.title")}
      subtitle={formatNoteLabel(note)}
      footer={
        <>
          <Notice tone="warning" message={refusal && t(`errors.${refusal}`)} />
          <Notice
            tone="error"
            message={
              Object.keys(errors).length > 0
                ? t("notes.editor.checkFields")
                : null
            }
          />
          <SubmitButton
            label={t("forward.form.send")}
            form={form}
            isDisabled={refusal !== null}
          />
        </>
      }
    >
      <RecipientFields form={form} />
      <Section title={t("forward.form.channel")}>
        <View style={shared.chipRow}>
          {CHANNEL_CHOICES.map((channelChoice) => (
            <Chip
              key={channelChoice}
              label={t(`forward.form.channelChoices.${channelChoice}`)}
              isSelected={channelChoice === values.channelChoice}
              onPress={() => {
                setValues({ channelChoice });
              }}
            />
          ))}
        </View>
        <Notice tone="error" message={errors.channelChoice ?? null} />
      </Section>
      <TextField
        multiline
        label={t("forward.form.message")}
        value={values.message}
        error={errors.message}
        onChange={(message) => {
          setValues({ message });
        }}
      />
      {!refusal && <PdfPreviewCard note={note} />}
    </FormScreen>
  );
};

export const ForwardScreen = ({
  route: { params },
}: StackScreenProps<"Forward">): ReactNode => (
  <NoteGate noteId={params.noteId}>
    {(note) => (
      <ForwardSheet
        key={note.id}
        note={note}
        earlierForwardId={params.earlierForwardId}
      />
    )}
  </NoteGate>
);
