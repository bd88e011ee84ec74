import { createInstance, type i18n, type TFunction } from "i18next";
import type { Language } from "../schemas/account";
import { english } from "./en";
import { spanish } from "./es";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

export const createI18n = (language: Language): i18n => {
  const instance = createInstance({
    lng: language,
    fallbackLng: "en",
    resources: { en: { translation: english }, es: { translation: spanish } },
    initAsync: false,
    // React and the PDF renderers escape text themselves.
    interpolation: { escapeValue: false },
  });
  void instance.init();
  return instance;
};

let sharedInstance: i18n | undefined;

/** Returns `t` for a fixed language, for e-mails, PDFs and notifications. */
export const getTranslator = (language: Language): TFunction => {
  sharedInstance ??= createI18n(language);
  return sharedInstance.getFixedT(language);
};
