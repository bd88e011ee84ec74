import type { AttachmentUpload } from "@chalkline/common/client/libraryActions";
import {
  findEditConflict,
  type ItemFormValues,
} from "@chalkline/common/library/itemForm";
import { libraryItemInputSchema } from "@chalkline/common/schemas/library";
import { describeFieldErrors } from "@chalkline/common/translations/describeError";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import { useReplica } from "@web/context/SessionContext";
import { useAction } from "@web/hooks/useAction";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Link, Navigate, useLocation } from "react-router-dom";
import { v4 as createUuid } from "uuid";
import { AttachmentField } from "./AttachmentField";
import { DiscardGuard } from "./DiscardGuard";
import { ItemFields, ScopeField } from "./ItemFields";
import { useLibraryActions } from "./useLibraryActions";

/** Without `editedItemId`, the editor creates an item. */
export const ItemEditor = ({
  editedItemId,
  initialValues,
}: {
  editedItemId?: string;
  initialValues: ItemFormValues;
}): ReactNode => {
  const { t } = useTranslation();
  const { pathname } = useLocation();
  const { records, basePath } = useProject();
  const isOnline = useReplica((state) => state.isOnline);
  const { uploadAttachment, saveItem } = useLibraryActions();
  const [itemId] = useState(() => editedItemId ?? createUuid());
  const [baseValues, setBaseValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [upload, setUpload] = useState<AttachmentUpload<File> | null>(null);
  const [progress, setProgress] = useState(0);
  const [submittedVersion, setSubmittedVersion] = useState<number | null>(null);
  const [isSaved, setIsSaved] = useState(false);

  const save = useAction(async () => {
    setSubmittedVersion(values.baseVersion);
    const { data: input } = libraryItemInputSchema.safeParse(values);
    if (!input) return;
    if (upload?.fileUrl === values.fileUrl)
      await uploadAttachment(upload, setProgress);
    setUpload(null);
    await saveItem(itemId, input);
    setIsSaved(true);
  });
  if (isSaved) return <Navigate replace to={`${basePath}/library/${itemId}`} />;

  const changeValues = (changes: Partial<ItemFormValues>): void => {
    setValues((current) => ({ ...current, ...changes }));
  };
  const validationError =
    submittedVersion === null
      ? undefined
      : libraryItemInputSchema.safeParse(values).error;
  // During a save, the newer version may be this editor's own.
  const conflict = save.isRunning
    ? null
    : findEditConflict(
        records.get("libraryItems", itemId),
        baseValues,
        values,
        t,
      );

  const renderNotice = (): ReactNode => {
    if (conflict) {
      const renderChoice = (
        label: string,
        newValues: ItemFormValues,
      ): ReactNode => (
        <button
          type="button"
          className="button"
          onClick={() => {
            setBaseValues(conflict.latestValues);
            setValues(newValues);
          }}
        >
          {label}
        </button>
      );
      return (
        <Notice tone="warning" message={conflict.message}>
          {renderChoice(t("library.conflict.keepMine"), conflict.mergedValues)}
          {renderChoice(t("library.conflict.useTheirs"), conflict.latestValues)}
        </Notice>
      );
    }
    if (!isOnline)
      return <Notice tone="warning" message={t("library.editor.offline")} />;
    if (validationError)
      return <Notice tone="error" message={t("library.editor.checkFields")} />;
    return (
      submittedVersion === values.baseVersion && (
        <Notice tone="error" message={save.errorMessage} />
      )
    );
  };

  return (
    <form
      className="card library-pane"
      onSubmit={(event) => {
        event.preventDefault();
        save.run();
      }}
    >
      <h2>
        {t(editedItemId ? "library.editor.editTitle" : "library.newItem")}
      </h2>
      <ItemFields
        values={values}
        errors={describeFieldErrors(validationError, t)}
        onChange={changeValues}
      />
      <AttachmentField
        file={values.file}
        onChange={(newUpload) => {
          setUpload(newUpload);
          changeValues({
            fileUrl: newUpload?.fileUrl ?? null,
            file: newUpload?.file ?? null,
          });
        }}
      />
      {baseValues.scope === "project" && (
        <ScopeField values={values} onChange={changeValues} />
      )}
      <footer className="column library-form-footer">
        {renderNotice()}
        <div className="dialog-actions">
          <Link className="button" to={pathname}>
            {t("common.cancel")}
          </Link>
          <button
            className="button primary"
            disabled={save.isRunning || conflict !== null}
          >
            {save.isRunning && upload
              ? t("library.file.uploading", {
                  percent: Math.round(progress * 100),
                })
              : t("common.save")}
          </button>
        </div>
      </footer>
      {values !== baseValues && <DiscardGuard />}
    </form>
  );
};
