import type { Language } from "@chalkline/common/schemas/account";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { Text } from "react-email";
import type { EmailContent } from "./mailer";
import { renderEmail } from "./renderEmail";
import { styles } from "./styles";

export const renderSignInCodeEmail = (
  code: string,
  language: Language,
): Promise<EmailContent> => {
  const t = getTranslator(language);
  return renderEmail(
    language,
    t("emails.code.subject", { code }),
    <>
      <Text style={styles.heading}>{t("emails.code.heading")}</Text>
      <Text style={styles.paragraph}>{t("emails.code.instruction")}</Text>
      <Text style={styles.code}>{code}</Text>
      <Text style={styles.footnote}>{t("emails.code.footnote")}</Text>
    </>,
  );
};
