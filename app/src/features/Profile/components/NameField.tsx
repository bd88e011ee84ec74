import { TextField } from "@app/components/TextField";
import type { Form } from "@app/hooks/useForm";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";

export const NameField = ({
  form,
  hint,
}: {
  form: Form<{ displayName: string }>;
  hint?: string;
}): ReactNode => {
  const { t } = useTranslation();
  return (
    <TextField
      autoFocus
      label={t("auth.name")}
      hint={hint}
      autoComplete="name"
      autoCapitalize="words"
      onSubmitEditing={form.submit}
      {...form.getFieldProps("displayName")}
    />
  );
};
