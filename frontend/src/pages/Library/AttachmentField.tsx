import {
  requireValidAttachmentSize,
  type AttachmentUpload,
} from "@chalkline/common/client/libraryActions";
import { formatFileSize } from "@chalkline/common/format/library";
import { getMediaUrl } from "@chalkline/common/schemas/media";
import type { AttachmentFile } from "@chalkline/common/schemas/records/library";
import { describeError } from "@chalkline/common/translations/describeError";
import { Field } from "@web/components/Field";
import { Paperclip } from "lucide-react";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { v4 as createUuid } from "uuid";
import { RemovableEntry } from "./RemovableEntry";

interface AttachmentFieldProps {
  file: AttachmentFile | null;
  /** Takes `null` when the attachment is removed. */
  onChange: (upload: AttachmentUpload<File> | null) => void;
}

export const AttachmentField = ({
  file,
  onChange,
}: AttachmentFieldProps): ReactNode => {
  const { t } = useTranslation();
  const inputRef = useRef<HTMLInputElement>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  const attachFile = (source: File): void => {
    try {
      requireValidAttachmentSize(source.size);
    } catch (error) {
      setErrorMessage(describeError(error, t));
      return;
    }
    setErrorMessage(undefined);
    onChange({
      source,
      fileUrl: getMediaUrl(createUuid()),
      file: {
        name: source.name,
        mimeType: source.type,
        byteCount: source.size,
      },
    });
  };

  return (
    <Field
      label={t("library.fields.fileUrl")}
      error={errorMessage}
      hint={t("library.file.limit")}
    >
      {(props) => (
        <div className="row">
          <input
            {...props}
            hidden
            ref={inputRef}
            type="file"
            onChange={({ target }) => {
              if (target.files?.[0]) attachFile(target.files[0]);
              // Otherwise, choosing the same file again would raise no event.
              target.value = "";
            }}
          />
          {file ? (
            <RemovableEntry
              name={`${file.name} (${formatFileSize(file.byteCount, t)})`}
              onRemove={() => {
                onChange(null);
              }}
            />
          ) : (
            <button
              type="button"
              className="button"
              aria-describedby={props["aria-describedby"]}
              onClick={() => inputRef.current?.click()}
            >
              <Paperclip />
              {t("library.file.attach")}
            </button>
          )}
        </div>
      )}
    </Field>
  );
};
