import type { StackScreenProps } from "@app/app/routes";
import { FormScreen } from "@app/components/FormScreen";
import { Notice } from "@app/components/Notice";
import { SubmitButton } from "@app/components/SubmitButton";
import { showToast } from "@app/components/Toast";
import { useRuntime } from "@app/context/RuntimeContext";
import { useUser } from "@app/context/SessionContext";
import { CodeForm } from "@app/features/Auth/components/CodeForm";
import { PasswordField } from "@app/features/Auth/components/PasswordField";
import { useDiscardGuard } from "@app/hooks/useDiscardGuard";
import { useForm } from "@app/hooks/useForm";
import {
  passwordRequestSchema,
  type Session,
} from "@chalkline/common/schemas/account";
import { MIN_PASSWORD_LENGTH } from "@chalkline/common/schemas/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { savePassword } from "../services/savePassword";

export const PasswordScreen = ({
  navigation,
}: StackScreenProps<"Password">): ReactNode => {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const user = useUser();
  const [isAwaitingCode, setIsAwaitingCode] = useState(false);
  const title = t(
    user.hasPassword ? "profile.changePassword" : "profile.setPassword",
  );

  const form = useForm({
    initialValues: { password: "" },
    schema: passwordRequestSchema,
    onSubmit: async ({ password }) => {
      if ((await savePassword(runtime, user, password)) === "codeSent") {
        setIsAwaitingCode(true);
        return;
      }
      showToast(t("profile.passwordSaved"));
      navigation.goBack();
    },
  });
  useDiscardGuard(form);

  const submitWithFreshSession = async (session: Session): Promise<void> => {
    await runtime.signIn(session);
    setIsAwaitingCode(false);
    form.submit();
  };

  if (isAwaitingCode) {
    return (
      <FormScreen title={title}>
        <Text variant="bodyLarge">
          {t("profile.confirmWithCode", { email: user.email })}
        </Text>
        <CodeForm email={user.email} onVerified={submitWithFreshSession} />
      </FormScreen>
    );
  }
  return (
    <FormScreen
      title={title}
      footer={<SubmitButton label={t("common.save")} form={form} />}
    >
      <PasswordField
        autoFocus
        label={t("profile.newPassword")}
        hint={t("profile.passwordHint", { limit: MIN_PASSWORD_LENGTH })}
        autoComplete="new-password"
        onSubmitEditing={form.submit}
        {...form.getFieldProps("password")}
      />
      <Notice tone="info" message={t("profile.passwordNotice")} />
    </FormScreen>
  );
};
