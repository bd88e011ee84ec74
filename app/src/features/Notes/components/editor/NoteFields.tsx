import { DateField } from "@app/components/DateField";
import { SelectField } from "@app/components/SelectField";
import { TextField } from "@app/components/TextField";
import {
  useAssigneeOptions,
  useStageOptions,
} from "@app/hooks/useRecordOptions";
import {
  setDraftFields,
  type DraftFields,
} from "@chalkline/common/drafts/draft";
import type { FieldErrors } from "@chalkline/common/translations/describeError";
import type { ComponentRef, ReactNode, RefObject } from "react";
import { useTranslation } from "react-i18next";
import type { TextInput } from "react-native";
import type { UpdateDraft } from "../../hooks/useDraft";
import { useNoteStyles } from "../../styles/useNoteStyles";
import { LocationField } from "./LocationField";
import { SeverityField } from "./SeverityField";

interface NoteFieldsProps {
  fields: DraftFields;
  errors: FieldErrors;
  titleRef: RefObject<ComponentRef<typeof TextInput> | null>;
  updateDraft: UpdateDraft;
}

export const NoteFields = ({
  fields,
  errors,
  titleRef,
  updateDraft,
}: NoteFieldsProps): ReactNode => {
  const { t } = useTranslation();
  const styles = useNoteStyles();
  const stageOptions = useStageOptions();
  const assigneeOptions = useAssigneeOptions(
    (userId) => userId === fields.assigneeId,
  );
  const setFields = (changes: Partial<DraftFields>): void => {
    updateDraft((draft) => setDraftFields(draft, changes));
  };

  return (
    <>
      {/* Multiline only so that a long title wraps; it holds no line break. */}
      <TextField
        ref={titleRef}
        multiline
        submitBehavior="blurAndSubmit"
        returnKeyType="done"
        contentStyle={styles.titleInput}
        label={t("common.fields.title")}
        value={fields.title}
        error={errors.title}
        onChange={(text) => {
          setFields({ title: text.replace(/[\r\n]+/g, " ") });
        }}
      />
      <SeverityField
        value={fields.severity}
        onChange={(severity) => {
          updateDraft((draft) => ({
            ...setDraftFields(draft, { severity }),
            isSeverityChosen: true,
          }));
        }}
      />
      <TextField
        multiline
        label={t("common.fields.body")}
        value={fields.body}
        error={errors.body}
        onChange={(body) => {
          setFields({ body });
        }}
      />
      <LocationField
        value={fields.location ?? ""}
        error={errors.location}
        onChange={(location) => {
          setFields({ location: location || null });
        }}
      />
      <SelectField
        isSearchable
        label={t("common.fields.stage")}
        options={stageOptions}
        value={fields.stageId}
        onChange={(stageId) => {
          setFields({ stageId });
        }}
      />
      <SelectField
        label={t("common.fields.assignee")}
        options={assigneeOptions}
        value={fields.assigneeId}
        onChange={(assigneeId) => {
          setFields({ assigneeId });
        }}
      />
      <DateField
        label={t("common.fields.dueDate")}
        value={fields.dueDate}
        onChange={(dueDate) => {
          setFields({ dueDate });
        }}
        onClear={() => {
          setFields({ dueDate: null });
        }}
      />
    </>
  );
};
