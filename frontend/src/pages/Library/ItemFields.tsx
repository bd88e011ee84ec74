import {
  describeSharing,
  type ItemFormValues,
} from "@chalkline/common/library/itemForm";
import {
  LIBRARY_KINDS,
  type LibraryKind,
} from "@chalkline/common/schemas/records/library";
import { SEVERITIES } from "@chalkline/common/schemas/records/notes";
import type { FieldErrors } from "@chalkline/common/translations/describeError";
import { Field } from "@web/components/Field";
import { Notice } from "@web/components/Notice";
import { useProject } from "@web/context/ProjectContext";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StandardsField, TagsField } from "./ListFields";

interface ValuesProps {
  values: ItemFormValues;
  onChange: (changes: Partial<ItemFormValues>) => void;
}

export const ItemFields = ({
  values,
  errors,
  onChange,
}: ValuesProps & { errors: FieldErrors }): ReactNode => {
  const { t } = useTranslation();
  const isTemplate = values.kind === "template";
  const renderInput = (name: "title" | "code" | "edition"): ReactNode => (
    <Field label={t(`library.fields.${name}`)} error={errors[name]}>
      {(props) => (
        <input
          {...props}
          autoFocus={name === "title"}
          value={values[name]}
          onChange={({ target }) => {
            onChange({ [name]: target.value });
          }}
        />
      )}
    </Field>
  );

  return (
    <>
      {renderInput("title")}
      <div className="library-field-row">
        <Field label={t("library.fields.kind")}>
          {(props) => (
            <select
              {...props}
              value={values.kind}
              onChange={({ target }) => {
                onChange({ kind: target.value as LibraryKind });
              }}
            >
              {LIBRARY_KINDS.map((kind) => (
                <option key={kind} value={kind}>
                  {t(`library.kinds.${kind}`)}
                </option>
              ))}
            </select>
          )}
        </Field>
        {renderInput("code")}
        {renderInput("edition")}
      </div>
      <Field
        label={t("library.fields.body")}
        error={errors.body}
        hint={isTemplate ? t("library.editor.templateHint") : undefined}
      >
        {(props) => (
          <textarea
            {...props}
            rows={8}
            value={values.body}
            onChange={({ target }) => {
              onChange({ body: target.value });
            }}
          />
        )}
      </Field>
      <TagsField
        values={values.stageTags}
        error={errors.stageTags}
        onChange={(stageTags) => {
          onChange({ stageTags });
        }}
      />
      {isTemplate && (
        <>
          <Field label={t("library.fields.defaultSeverity")}>
            {(props) => (
              <select
                {...props}
                value={values.defaultSeverity ?? ""}
                onChange={({ target }) => {
                  onChange({
                    defaultSeverity:
                      SEVERITIES.find(
                        (severity) => severity === target.value,
                      ) ?? null,
                  });
                }}
              >
                <option value="">{t("library.editor.noSeverity")}</option>
                {SEVERITIES.map((severity) => (
                  <option key={severity} value={severity}>
                    {t(`common.severities.${severity}`)}
                  </option>
                ))}
              </select>
            )}
          </Field>
          <StandardsField
            values={values.standardIds}
            error={errors.standardIds}
            onChange={(standardIds) => {
              onChange({ standardIds });
            }}
          />
        </>
      )}
    </>
  );
};

export const ScopeField = ({ values, onChange }: ValuesProps): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const isShared = values.scope === "organization";
  return (
    <>
      <label className="row">
        <input
          type="checkbox"
          checked={isShared}
          onChange={({ target }) => {
            onChange({ scope: target.checked ? "organization" : "project" });
          }}
        />
        {t("library.sharing.action")}
      </label>
      <Notice
        tone="info"
        message={
          isShared ? describeSharing(records, values.standardIds, t) : null
        }
      />
    </>
  );
};
