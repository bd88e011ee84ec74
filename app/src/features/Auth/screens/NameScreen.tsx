import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { TextField } from "@app/components/TextField";
import { useRuntime } from "@app/context/RuntimeContext";
import { useSession } from "@app/context/SessionContext";
import { useForm } from "@app/hooks/useForm";
import { updateProfile } from "@chalkline/common/client/account";
import { profileRequestSchema } from "@chalkline/common/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "../components/AuthLayout";

/** Follows the first sign-in of a new account. */
export const NameScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { user } = useRuntime();
  const { api } = useSession();
  const form = useForm({
    initialValues: { displayName: "" },
    schema: profileRequestSchema,
    onSubmit: async (changes) => user.set(await updateProfile(api, changes)),
  });

  return (
    <AuthLayout title={t("auth.nameTitle")} message={t("auth.nameIntro")}>
      <TextField
        autoFocus
        label={t("auth.name")}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={form.submit}
        {...form.getFieldProps("displayName")}
      />
      <Notice tone="error" message={form.errorMessage} />
      <Button
        label={t("auth.continue")}
        isLoading={form.isSubmitting}
        onPress={form.submit}
      />
    </AuthLayout>
  );
};
