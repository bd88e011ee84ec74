import type { Language } from "@chalkline/common/schemas/account";
import { getTranslator } from "@chalkline/common/translations/i18n";
import type { ReactNode } from "react";
import {
  Body,
  Container,
  Head,
  Html,
  render,
  Text,
  toPlainText,
} from "react-email";
import type { EmailContent } from "./mailer";
import { styles } from "./styles";

/** Puts `content` in the layout of all e-mails, as HTML and as plain text. */
export const renderEmail = async (
  language: Language,
  subject: string,
  content: ReactNode,
): Promise<EmailContent> => {
  const t = getTranslator(language);
  const html = await render(
    <Html lang={language}>
      <Head />
      <Body style={styles.body}>
        <Container style={styles.card}>
          <Text style={styles.brand}>{t("common.appName")}</Text>
          {content}
        </Container>
      </Body>
    </Html>,
  );
  return {
    subject: subject.replace(/\s+/g, " "),
    html,
    text: toPlainText(html),
  };
};
