import { SelectField } from "@app/components/SelectField";
import { TextField } from "@app/components/TextField";
import type { Form } from "@app/hooks/useForm";
import { useSharedStyles } from "@app/theme/useSharedStyles";
import type { ItemFormValues } from "@chalkline/common/library/itemForm";
import { LIBRARY_KINDS } from "@chalkline/common/schemas/records/library";
import { SEVERITIES } from "@chalkline/common/schemas/records/notes";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useLibraryStyles } from "../../styles/useLibraryStyles";
import { StandardsField } from "./StandardsField";
import { TagsField } from "./TagsField";

export const ItemFields = ({
  form: { values, getFieldProps },
}: {
  form: Form<ItemFormValues>;
}): ReactNode => {
  const { t } = useTranslation();
  const styles = useLibraryStyles();
  const shared = useSharedStyles();
  const isTemplate = values.kind === "template";
  return (
    <>
      <SelectField
        label={t("library.fields.kind")}
        options={LIBRARY_KINDS.map((kind) => ({
          value: kind,
          label: t(`library.kinds.${kind}`),
        }))}
        {...getFieldProps("kind")}
      />
      <TextField
        label={t("library.fields.title")}
        {...getFieldProps("title")}
      />
      <View style={styles.fieldRow}>
        <View style={shared.fill}>
          <TextField
            label={t("library.fields.code")}
            autoCapitalize="characters"
            autoCorrect={false}
            {...getFieldProps("code")}
          />
        </View>
        <View style={shared.fill}>
          <TextField
            label={t("library.fields.edition")}
            autoCorrect={false}
            {...getFieldProps("edition")}
          />
        </View>
      </View>
      <TextField
        multiline
        label={t("library.fields.body")}
        hint={isTemplate ? t("library.editor.templateHint") : undefined}
        {...getFieldProps("body")}
      />
      <TagsField {...getFieldProps("stageTags")} />
      {isTemplate && (
        <>
          <SelectField
            label={t("library.fields.defaultSeverity")}
            options={[
              { value: null, label: t("library.editor.noSeverity") },
              ...SEVERITIES.map((severity) => ({
                value: severity,
                label: t(`common.severities.${severity}`),
              })),
            ]}
            {...getFieldProps("defaultSeverity")}
          />
          <StandardsField {...getFieldProps("standardIds")} />
        </>
      )}
    </>
  );
};
