import type { Language } from "@chalkline/common/schemas/account";
import type { Role } from "@chalkline/common/schemas/records/projects";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { Button, Text } from "react-email";
import type { EmailContent } from "./mailer";
import { renderEmail } from "./renderEmail";
import { styles } from "./styles";

interface Invitation {
  language: Language;
  inviterName: string;
  projectName: string;
  role: Role;
  publicUrl: string;
}

export const renderInvitationEmail = ({
  language,
  inviterName,
  projectName,
  role,
  publicUrl,
}: Invitation): Promise<EmailContent> => {
  const t = getTranslator(language);
  return renderEmail(
    language,
    t("emails.invitation.subject", { inviterName, projectName }),
    <>
      <Text style={styles.heading}>
        {t("emails.invitation.heading", { projectName })}
      </Text>
      <Text style={styles.paragraph}>
        {t("emails.invitation.instruction", {
          inviterName,
          role: t(`common.roles.${role}`),
        })}
      </Text>
      <Button style={styles.button} href={publicUrl}>
        {t("emails.invitation.open")}
      </Button>
      <Text style={styles.footnote}>{t("emails.invitation.footnote")}</Text>
    </>,
  );
};
