import { requestSignInCode } from "@chalkline/common/client/account";
import {
  codeRequestSchema,
  loginRequestSchema,
} from "@chalkline/common/schemas/account";
import { useLanguage } from "@web/services/language";
import { anonymousApi, signIn } from "@web/services/session";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { EntryForm } from "./EntryForm";

const codeFormSchema = z.object({ code: z.string().trim().min(1) });

export const SignInPage = (): ReactNode => {
  const { t } = useTranslation();
  const language = useLanguage();
  const [usesPassword, setUsesPassword] = useState(false);
  const [codeRecipient, setCodeRecipient] = useState<string | null>(null);

  if (codeRecipient) {
    return (
      <EntryForm
        key="code"
        title={t("auth.checkEmail")}
        message={t("auth.codeSent", { email: codeRecipient })}
        inputs={[
          {
            name: "code",
            label: t("auth.code"),
            inputMode: "numeric",
            autoComplete: "one-time-code",
            maxLength: 20,
          },
        ]}
        schema={codeFormSchema}
        submitLabel={t("auth.continue")}
        onSubmit={({ code }) =>
          signIn("/auth/verify", { email: codeRecipient, code, language })
        }
      >
        <button
          type="button"
          className="button text"
          onClick={() => {
            setCodeRecipient(null);
          }}
        >
          {t("web.requestAnotherCode")}
        </button>
      </EntryForm>
    );
  }

  const emailInput = {
    name: "email",
    label: t("auth.email"),
    type: "email",
    autoComplete: "username",
  };
  const passwordInput = {
    name: "password",
    label: t("auth.password"),
    type: "password",
    autoComplete: "current-password",
  };

  const sendCode = async ({ email }: { email: string }): Promise<void> => {
    await requestSignInCode(anonymousApi, { email, language });
    setCodeRecipient(email);
  };

  return (
    <EntryForm<{ email: string }>
      title={t("auth.signIn")}
      message={t(usesPassword ? "auth.passwordIntro" : "auth.codeIntro")}
      inputs={usesPassword ? [emailInput, passwordInput] : [emailInput]}
      schema={usesPassword ? loginRequestSchema : codeRequestSchema}
      submitLabel={t(usesPassword ? "auth.signIn" : "auth.sendCode")}
      onSubmit={
        usesPassword
          ? (credentials) => signIn("/auth/login", credentials)
          : sendCode
      }
    >
      <button
        type="button"
        className="button text"
        onClick={() => {
          setUsesPassword(!usesPassword);
        }}
      >
        {t(usesPassword ? "auth.useCode" : "auth.usePassword")}
      </button>
    </EntryForm>
  );
};
