import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { Sheet } from "@app/components/Sheet";
import { TextField } from "@app/components/TextField";
import { useGuardedClose } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { createTextSchema } from "@chalkline/common/schemas/fields";
import { MAX_MESSAGE_LENGTH } from "@chalkline/common/schemas/limits";
import type { Note } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useNoteActions } from "../../hooks/useNoteActions";

const reopenSchema = z.object({
  reason: createTextSchema(MAX_MESSAGE_LENGTH).min(1),
});

export const ReopenSheet = ({
  note,
  onClose,
}: {
  note: Note;
  onClose: () => void;
}): ReactNode => {
  const { t } = useTranslation();
  const { changeStatus } = useNoteActions(note);
  const form = useForm({
    initialValues: { reason: "" },
    schema: reopenSchema,
    onSubmit: async ({ reason }) => {
      await changeStatus("open", reason);
      onClose();
    },
  });
  const requestClose = useGuardedClose(form.isDirty, onClose);
  return (
    <Sheet
      title={t("notes.detail.reopen")}
      onClose={requestClose}
      footer={<Button label={t("notes.detail.reopen")} onPress={form.submit} />}
    >
      <TextField
        autoFocus
        multiline
        label={t("notes.detail.reopenReason")}
        {...form.getFieldProps("reason")}
      />
      <Notice tone="error" message={form.errorMessage} />
    </Sheet>
  );
};
