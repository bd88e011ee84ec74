import { LANGUAGES } from "@chalkline/common/schemas/account";
import { createI18n } from "@chalkline/common/translations/i18n";
import { useMemo, type PropsWithChildren, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import { useStore } from "zustand";
import { useRuntime } from "./RuntimeContext";

/** Uses the account's language; before sign-in, the device's. */
export const LanguageProvider = ({
  children,
}: PropsWithChildren): ReactNode => {
  const { user, device } = useRuntime();
  const accountLanguage = useStore(user.store, (state) => state?.language);
  const language =
    accountLanguage ??
    LANGUAGES.find((code) => code === device.getLanguageCode()) ??
    "en";
  const i18n = useMemo(() => createI18n(language), [language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};
