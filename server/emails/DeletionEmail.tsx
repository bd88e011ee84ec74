import { getTranslator } from "@chalkline/common/translations/i18n";
import { Text } from "react-email";
import type { DeletionDetails } from "../database/schema/deletion";
import type { EmailContent } from "./mailer";
import { renderEmail } from "./renderEmail";
import { styles } from "./styles";

export const renderDeletionEmail = ({
  language,
  deletedOrganizationNames,
}: DeletionDetails): Promise<EmailContent> => {
  const t = getTranslator(language);
  const subject = t("deletion.email.subject");
  return renderEmail(
    language,
    subject,
    <>
      <Text style={styles.heading}>{subject}</Text>
      <Text style={styles.paragraph}>{t("deletion.email.removed")}</Text>
      {deletedOrganizationNames.map((name, index) => (
        <Text key={index} style={styles.paragraph}>
          {t("deletion.email.companyDeleted", { name })}
        </Text>
      ))}
      <Text style={styles.paragraph}>{t("deletion.email.kept")}</Text>
      <Text style={styles.footnote}>{t("deletion.email.footnote")}</Text>
    </>,
  );
};
