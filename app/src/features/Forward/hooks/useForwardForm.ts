import { showToast } from "@app/components/Toast";
import { useSession } from "@app/context/SessionContext";
import { useAction } from "@app/hooks/useAction";
import type { Form } from "@app/hooks/useForm";
import {
  useCollection,
  useIsOnline,
  useNoteRecords,
} from "@app/hooks/useReplica";
import {
  describeForwardErrors,
  getInitialValues,
  toRequestFields,
  type ForwardErrors,
  type ForwardValues,
} from "@chalkline/common/forward/form";
import { forwardRequestSchema } from "@chalkline/common/schemas/forward";
import type { Note } from "@chalkline/common/schemas/records/notes";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";

export interface ForwardForm extends Omit<
  Form<ForwardValues>,
  "getFieldProps"
> {
  /** Empty until the first submit. */
  errors: ForwardErrors;
}

export const useForwardForm = (
  note: Note,
  earlierForwardId?: string,
): ForwardForm => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { client, device } = useSession();
  const isOnline = useIsOnline();
  const memberships = useCollection("memberships");
  const dispatches = useNoteRecords("dispatches", note.id);
  const [initialValues] = useState(() =>
    getInitialValues(
      note,
      memberships,
      dispatches.filter(({ forwardId }) => forwardId === earlierForwardId),
    ),
  );
  const [values, replaceValues] = useState(initialValues);
  const [showsErrors, setShowsErrors] = useState(false);
  const errors = describeForwardErrors(values, memberships, t);

  const submission = useAction(async () => {
    // A second tap while the screen closes sends nothing.
    if (!navigation.isFocused()) return;
    setShowsErrors(true);
    if (Object.keys(errors).length > 0) return;
    await client.enqueueRequest({
      kind: "forward",
      projectId: note.projectId,
      noteId: note.id,
      title: note.title,
      request: forwardRequestSchema.parse({
        id: createUuid(),
        ...toRequestFields(values),
      }),
    });
    device.playSuccessHaptic();
    showToast(t(isOnline ? "forward.list.sending" : "forward.list.offline"));
    navigation.goBack();
  });

  return {
    values,
    setValues: (changes) => {
      replaceValues((current) => ({ ...current, ...changes }));
    },
    errors: showsErrors ? errors : {},
    isDirty:
      values.message !== "" || values.addressText !== initialValues.addressText,
    submit: submission.run,
    isSubmitting: submission.isRunning,
    errorMessage: submission.errorMessage,
  };
};
