import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { SubmitButton } from "@app/components/SubmitButton";
import { TextField } from "@app/components/TextField";
import { useRuntime } from "@app/context/RuntimeContext";
import { useForm } from "@app/hooks/useForm";
import { useLanguage } from "@app/hooks/useLanguage";
import {
  requestSignInCode,
  signInWithPassword,
} from "@chalkline/common/client/account";
import {
  codeRequestSchema,
  loginRequestSchema,
} from "@chalkline/common/schemas/account";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AuthLayout } from "../components/AuthLayout";
import { CodeForm } from "../components/CodeForm";
import { PasswordField } from "../components/PasswordField";

export const SignInScreen = (): ReactNode => {
  const { t } = useTranslation();
  const { anonymousApi, signIn, store } = useRuntime();
  const language = useLanguage();
  const isSessionExpired = useStore(store, (state) => state.isSessionExpired);
  const [usesPassword, setUsesPassword] = useState(false);
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  const form = useForm<
    { email: string; password: string },
    { email: string; password?: string }
  >({
    initialValues: { email: "", password: "" },
    schema: usesPassword ? loginRequestSchema : codeRequestSchema,
    onSubmit: async ({ email, password }) => {
      if (password) {
        await signIn(
          await signInWithPassword(anonymousApi, { email, password }),
        );
      } else {
        await requestSignInCode(anonymousApi, { email, language });
        setCodeRecipient(email);
      }
    },
  });

  if (codeRecipient) {
    return (
      <AuthLayout
        title={t("auth.checkEmail")}
        message={t("auth.codeSent", { email: codeRecipient })}
      >
        <CodeForm email={codeRecipient} onVerified={signIn} />
        <Button
          mode="text"
          label={t("auth.changeEmail")}
          onPress={() => {
            setCodeRecipient(null);
          }}
        />
      </AuthLayout>
    );
  }

  return (
    <AuthLayout
      title={t("auth.signIn")}
      message={t(usesPassword ? "auth.passwordIntro" : "auth.codeIntro")}
    >
      <Notice
        tone="info"
        message={isSessionExpired ? t("auth.sessionExpired") : null}
      />
      <TextField
        label={t("auth.email")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={form.submit}
        {...form.getFieldProps("email")}
      />
      {usesPassword && (
        <PasswordField
          label={t("auth.password")}
          autoComplete="current-password"
          onSubmitEditing={form.submit}
          {...form.getFieldProps("password")}
        />
      )}
      <SubmitButton
        label={t(usesPassword ? "auth.signIn" : "auth.sendCode")}
        form={form}
      />
      <Button
        mode="text"
        label={t(usesPassword ? "auth.useCode" : "auth.usePassword")}
        onPress={() => {
          setUsesPassword(!usesPassword);
        }}
      />
    </AuthLayout>
  );
};
