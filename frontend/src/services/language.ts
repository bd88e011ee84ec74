import { LANGUAGES, type Language } from "@chalkline/common/schemas/account";
import { createI18n } from "@chalkline/common/translations/i18n";
import { useTranslation } from "react-i18next";

export const i18n = createI18n("en");

export const setLanguage = (language: Language): void => {
  document.documentElement.lang = language;
  void i18n.changeLanguage(language);
};

// The browser's language applies until the account's is known.
setLanguage(
  LANGUAGES.find((code) => navigator.language.startsWith(code)) ?? "en",
);

export const useLanguage = (): Language =>
  useTranslation().i18n.language as Language;
