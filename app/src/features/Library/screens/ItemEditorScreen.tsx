import type { StackScreenProps } from "@app/app/routes";
import { Button } from "@app/components/Button";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { showToast } from "@app/components/Toast";
import { useProject } from "@app/context/ProjectContext";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import { useIsOnline, useRecord } from "@app/hooks/useReplica";
import {
  findEditConflict,
  type ItemFormValues,
} from "@chalkline/common/library/itemForm";
import { libraryItemInputSchema } from "@chalkline/common/schemas/library";
import isEqual from "fast-deep-equal";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { AttachmentField } from "../components/editor/AttachmentField";
import { ItemFields } from "../components/editor/ItemFields";
import { ScopeField } from "../components/editor/ScopeField";
import { useAttachmentUpload } from "../hooks/useAttachmentUpload";

const VALIDATED_FIELDS = [
  "title",
  "code",
  "edition",
  "body",
  "stageTags",
  "standardIds",
] as const;

export const ItemEditorScreen = ({
  route: { params },
  navigation,
}: StackScreenProps<"LibraryItemEditor">): ReactNode => {
  const { t } = useTranslation();
  const { project } = useProject();
  const isOnline = useIsOnline();
  const [itemId] = useState(() => params.itemId ?? createUuid());
  const [baseValues, setBaseValues] = useState(params.initialValues);
  const [submittedVersion, setSubmittedVersion] = useState<number | null>();
  const storedItem = useRecord("libraryItems", itemId);
  const { pickFile, saveItemWithFile, progress } = useAttachmentUpload(itemId);

  const form = useForm({
    initialValues: params.initialValues,
    schema: libraryItemInputSchema,
    onSubmit: async (input) => {
      setSubmittedVersion(input.baseVersion);
      await saveItemWithFile(input);
      showToast(t("library.editor.saved"));
      if (!navigation.isFocused()) return;
      if (params.itemId) navigation.goBack();
      else navigation.replace("LibraryItem", { itemId });
    },
  });
  // Leaving during an upload would lose the form, so the question stays until it ends.
  useDiscardGuard({
    isDirty: !isEqual(form.values, baseValues),
    isSubmitting: form.isSubmitting && progress === null,
  });

  // During a save, the newer version may be this editor's own.
  const conflict = form.isSubmitting
    ? null
    : findEditConflict(storedItem, baseValues, form.values, t);
  const isShared = baseValues.scope === "organization";

  const renderFooter = (): ReactNode => {
    if (conflict) {
      const resolveConflict = (values: ItemFormValues): void => {
        setBaseValues(conflict.latestValues);
        form.setValues(values);
      };
      return (
        <>
          <Notice tone="warning" message={conflict.message} />
          <Button
            label={t("library.conflict.keepMine")}
            onPress={() => {
              resolveConflict(conflict.mergedValues);
            }}
          />
          <Button
            mode="text"
            label={t("library.conflict.useTheirs")}
            onPress={() => {
              resolveConflict(conflict.latestValues);
            }}
          />
        </>
      );
    }
    const hasFieldErrors = VALIDATED_FIELDS.some(
      (name) => form.getFieldProps(name).error,
    );
    // A failure no longer applies once its conflict is resolved.
    const errorMessage =
      submittedVersion === baseValues.baseVersion ? form.errorMessage : null;
    return (
      <>
        {isOnline ? (
          <Notice
            tone="error"
            message={
              hasFieldErrors ? t("library.editor.checkFields") : errorMessage
            }
          />
        ) : (
          <Notice tone="warning" message={t("library.editor.offline")} />
        )}
        <Button
          label={
            progress === null
              ? t("common.save")
              : t("library.file.uploading", {
                  percent: Math.round(progress * 100),
                })
          }
          isLoading={form.isSubmitting}
          onPress={form.submit}
        />
      </>
    );
  };

  return (
    <FormScreen
      title={t(params.itemId ? "library.editor.editTitle" : "library.newItem")}
      subtitle={isShared ? t("library.scopes.organization") : project.name}
      footer={renderFooter()}
    >
      <ItemFields form={form} />
      <AttachmentField form={form} pickFile={pickFile} />
      {!isShared && <ScopeField form={form} />}
    </FormScreen>
  );
};
