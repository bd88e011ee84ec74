import type { BlockDocument, Fact } from "@chalkline/common/documents/blocks";
import { EMPTY_VALUE } from "@chalkline/common/documents/noteBlocks";
import { SEVERITY_COLORS } from "@chalkline/common/theme/colors";
import { getTranslator } from "@chalkline/common/translations/i18n";
import { Fragment, type ReactNode } from "react";
import { Hr, Text } from "react-email";
import type { EmailContent } from "./mailer";
import { renderEmail } from "./renderEmail";
import { styles } from "./styles";

const MAX_EXCERPT_LENGTH = 600;

interface ForwardedNote {
  /** The attached PDF's blocks, so that the e-mail and the PDF always agree. */
  document: BlockDocument;
  subject: string;
  /** `undefined` once the sender's data has been deleted. */
  senderName: string | undefined;
  message: string | null;
}

/** Outlook ignores `white-space`, so line breaks are elements. */
const Lines = ({ text }: { text: string }): ReactNode =>
  text.split("\n").map((line, index) => (
    <Fragment key={index}>
      {index > 0 && <br />}
      {line}
    </Fragment>
  ));

const FactLine = ({ label, value: [span] }: Fact): ReactNode => {
  if (!span || span.text === EMPTY_VALUE) return null;
  const chipColors = span.severity && SEVERITY_COLORS[span.severity];
  return (
    <Text style={styles.fact}>
      <span style={styles.factLabel}>{`${label}: `}</span>
      <span
        style={
          chipColors && {
            ...styles.chip,
            color: chipColors.text,
            backgroundColor: chipColors.fill,
          }
        }
      >
        {span.text}
      </span>
    </Text>
  );
};

const getBodyExcerpt = ({ blocks }: BlockDocument): string => {
  const body =
    blocks.find((block) => block.type === "paragraph")?.spans[0]?.text ?? "";
  const excerpt = Array.from(body).slice(0, MAX_EXCERPT_LENGTH).join("");
  return excerpt === body ? body : `${excerpt}…`;
};

export const renderForwardEmail = ({
  document,
  subject,
  senderName,
  message,
}: ForwardedNote): Promise<EmailContent> => {
  const t = getTranslator(document.language);
  const facts =
    document.blocks.find((block) => block.type === "facts")?.facts ?? [];
  const excerpt = getBodyExcerpt(document);
  return renderEmail(
    document.language,
    subject,
    <>
      <Text style={styles.paragraph}>
        {t("forward.email.introduction", {
          senderName: senderName ?? t("common.formerMember"),
          projectName: document.header.projectName,
        })}{" "}
        {t("forward.email.attachment")}
      </Text>
      {message && (
        <Text dir="auto" style={styles.quote}>
          <Lines text={message} />
        </Text>
      )}
      <Text style={styles.heading}>{document.title}</Text>
      {facts.map((fact) => (
        <FactLine key={fact.label} {...fact} />
      ))}
      <Hr style={styles.divider} />
      {excerpt && (
        <Text dir="auto" style={styles.paragraph}>
          <Lines text={excerpt} />
        </Text>
      )}
      {senderName && (
        <Text style={styles.footnote}>
          {t("forward.email.reply", { senderName })}
        </Text>
      )}
    </>,
  );
};
