import { Button } from "@app/components/Button";
import { Card } from "@app/components/Card";
import { Notice } from "@app/components/Notice";
import { Section } from "@app/components/Section";
import { useAction } from "@app/hooks/useAction";
import type { Form } from "@app/hooks/useForm";
import { formatFileSize } from "@chalkline/common/format/library";
import type { ItemFormValues } from "@chalkline/common/library/itemForm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { AttachmentUploader } from "../../hooks/useAttachmentUpload";
import { RemovableRow } from "../RemovableRow";

interface AttachmentFieldProps extends Pick<AttachmentUploader, "pickFile"> {
  form: Form<ItemFormValues>;
}

export const AttachmentField = ({
  form,
  pickFile,
}: AttachmentFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { file } = form.values;
  const picking = useAction(async () => {
    const pickedFile = await pickFile();
    if (pickedFile)
      form.setValues({ fileUrl: pickedFile.fileUrl, file: pickedFile.file });
  });
  return (
    <Section title={t("library.fields.fileUrl")}>
      <Notice tone="error" message={picking.errorMessage} />
      {file ? (
        <Card isPadded={false}>
          <RemovableRow
            icon="paperclip"
            title={file.name}
            description={formatFileSize(file.byteCount, t)}
            onRemove={() => {
              form.setValues({ fileUrl: null, file: null });
            }}
          />
        </Card>
      ) : (
        <Button
          mode="outlined"
          icon="paperclip"
          label={t("library.file.attach")}
          isLoading={picking.isRunning}
          onPress={picking.run}
        />
      )}
    </Section>
  );
};
