import { formatCitation } from "@chalkline/common/format/library";
import { suggestTags } from "@chalkline/common/library/suggestions";
import {
  isAttachable,
  listStandards,
} from "@chalkline/common/library/templates";
import { deduplicateTags, parseTags } from "@chalkline/common/rules/stageTags";
import { MAX_STAGE_NAME_LENGTH } from "@chalkline/common/schemas/limits";
import { toggleValue } from "@chalkline/common/search/toggleValue";
import { Field } from "@web/components/Field";
import { useProject } from "@web/context/ProjectContext";
import { useId, useMemo, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { RemovableEntry } from "./RemovableEntry";

interface ListFieldProps {
  values: string[];
  error?: string;
  onChange: (values: string[]) => void;
}

/** Typed text becomes tags on Enter, and when the focus leaves the input. */
export const TagsField = ({
  values,
  error,
  onChange,
}: ListFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const listId = useId();
  const [text, setText] = useState("");
  const suggestions = useMemo(
    () => suggestTags(records.getAll("stages"), records.getAll("libraryItems")),
    [records],
  );
  const addTypedTags = (): void => {
    if (text !== "")
      onChange(deduplicateTags([...values, ...parseTags(text, suggestions)]));
    setText("");
  };

  return (
    <Field
      label={t("library.fields.stageTags")}
      error={error}
      hint={t("library.editor.tagsHint")}
    >
      {(props) => (
        <div className="row">
          {values.map((tag) => (
            <RemovableEntry
              key={tag}
              name={tag}
              onRemove={() => {
                onChange(toggleValue(values, tag));
              }}
            />
          ))}
          <input
            {...props}
            list={listId}
            className="library-tag-input"
            maxLength={MAX_STAGE_NAME_LENGTH}
            placeholder={t("library.editor.findTag")}
            value={text}
            onChange={({ target }) => {
              setText(target.value);
            }}
            onBlur={addTypedTags}
            onKeyDown={(event) => {
              if (event.key !== "Enter") return;
              event.preventDefault();
              addTypedTags();
            }}
          />
          <datalist id={listId}>
            {suggestions
              .filter((tag) => !values.includes(tag))
              .map((tag) => (
                <option key={tag} value={tag} />
              ))}
          </datalist>
        </div>
      )}
    </Field>
  );
};

export const StandardsField = ({
  values,
  error,
  onChange,
}: ListFieldProps): ReactNode => {
  const { t } = useTranslation();
  const { records } = useProject();
  const items = records.getAll("libraryItems");
  const options = useMemo(
    () =>
      items
        .filter((item) => isAttachable(item) && !values.includes(item.id))
        .map((item) => ({ id: item.id, label: formatCitation(item) }))
        .sort((a, b) => a.label.localeCompare(b.label))
        .map(({ id, label }) => (
          <option key={id} value={id}>
            {label}
          </option>
        )),
    [items, values],
  );

  return (
    <Field label={t("library.fields.standardIds")} error={error}>
      {(props) => (
        <div className="row">
          {listStandards(records, values).map((standard) => (
            <RemovableEntry
              key={standard.id}
              name={formatCitation(standard)}
              onRemove={() => {
                onChange(toggleValue(values, standard.id));
              }}
            />
          ))}
          <select
            {...props}
            value=""
            onChange={({ target }) => {
              onChange([...values, target.value]);
            }}
          >
            <option value="" disabled>
              {t("library.editor.addStandard")}
            </option>
            {options}
          </select>
        </div>
      )}
    </Field>
  );
};
