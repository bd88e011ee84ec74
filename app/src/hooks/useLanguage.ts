import type { Language } from "@chalkline/common/schemas/account";
import { useTranslation } from "react-i18next";

export const useLanguage = (): Language =>
  useTranslation().i18n.language as Language;
