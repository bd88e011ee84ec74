import { Button } from "@app/components/Button";
import { Notice } from "@app/components/Notice";
import { showToast } from "@app/components/Toast";
import { useRuntime } from "@app/context/RuntimeContext";
import { useAction } from "@app/hooks/useAction";
import { useLanguage } from "@app/hooks/useLanguage";
import {
  requestSignInCode,
  verifySignInCode,
} from "@chalkline/common/client/account";
import { RefusalError } from "@chalkline/common/client/errors";
import type { Session } from "@chalkline/common/schemas/account";
import { SIGN_IN_CODE_LENGTH } from "@chalkline/common/schemas/limits";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CodeInput } from "./CodeInput";

interface CodeFormProps {
  /** The address to which a code has been sent. */
  email: string;
  onVerified: (session: Session) => Promise<void>;
}

export const CodeForm = ({ email, onVerified }: CodeFormProps): ReactNode => {
  const { t } = useTranslation();
  const { anonymousApi } = useRuntime();
  const language = useLanguage();
  const [code, setCode] = useState("");

  const verification = useAction(async (fullCode: string) => {
    try {
      await onVerified(
        await verifySignInCode(anonymousApi, {
          email,
          code: fullCode,
          language,
        }),
      );
    } catch (error) {
      // A full input ignores typing, paste and autofill.
      if (error instanceof RefusalError) setCode("");
      throw error;
    }
  });

  const resending = useAction(async () => {
    await requestSignInCode(anonymousApi, { email, language });
    setCode("");
    showToast(t("auth.codeResent"));
  }, "toast");

  const handleCodeChange = (newCode: string): void => {
    setCode(newCode);
    if (newCode !== code && newCode.length === SIGN_IN_CODE_LENGTH)
      verification.run(newCode);
  };

  return (
    <>
      <CodeInput value={code} onChange={handleCodeChange} />
      <Notice tone="error" message={verification.errorMessage} />
      <Button
        label={t("auth.continue")}
        isLoading={verification.isRunning}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH}
        onPress={() => {
          verification.run(code);
        }}
      />
      <Button
        mode="text"
        label={t("auth.resendCode")}
        isLoading={resending.isRunning}
        onPress={resending.run}
      />
    </>
  );
};
