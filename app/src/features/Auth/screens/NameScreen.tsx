import { Button } from "@app/components/Button";
import { SubmitButton } from "@app/components/SubmitButton";
import { useRuntime } from "@app/context/RuntimeContext";
import { NameField } from "@app/features/Profile/components/NameField";
import { useProfileUpdate } from "@app/features/Profile/hooks/useProfileUpdate";
import { useAction } from "@app/hooks/useAction";
import { useForm } from "@app/hooks/useForm";
import { profileRequestSchema } from "@chalkline/common/schemas/account";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { AuthLayout } from "../components/AuthLayout";

/** Follows the first sign-in of a new account. */
export const NameScreen = (): ReactNode => {
  const { t } = useTranslation();
  const signOut = useAction(useRuntime().signOut, "toast");
  const form = useForm({
    initialValues: { displayName: "" },
    schema: profileRequestSchema,
    onSubmit: useProfileUpdate(),
  });

  return (
    <AuthLayout title={t("auth.nameTitle")} message={t("auth.nameIntro")}>
      <NameField form={form} />
      <SubmitButton label={t("auth.continue")} form={form} />
      <Button mode="text" label={t("auth.changeEmail")} onPress={signOut.run} />
    </AuthLayout>
  );
};
