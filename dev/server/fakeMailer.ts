import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import type { Email, Mailer } from "@chalkline/server/emails/mailer";
import { createTransport } from "nodemailer";

export const DEV_MAIL_FROM = "Chalkline <no-reply@chalkline.test>";

export interface StoredEmail extends Omit<Email, "attachments"> {
  /** The `.eml` file. */
  filePath: string;
}

export interface FakeMailer extends Mailer {
  sentEmails: StoredEmail[];
}

/** Writes each e-mail and its attachments to `outputDirectory` instead of sending it. */
export const createFakeMailer = (
  outputDirectory: string,
  printLine: (line: string) => void,
): FakeMailer => {
  const transport = createTransport(
    { streamTransport: true, buffer: true },
    { from: DEV_MAIL_FROM },
  );
  const sentEmails: StoredEmail[] = [];
  let emailCount = 0;

  return {
    sentEmails,
    send: async ({ attachments = [], ...email }) => {
      emailCount += 1;
      const pathPrefix = path.join(
        outputDirectory,
        `${Date.now()}-${emailCount}`,
      );
      const { message } = await transport.sendMail({ ...email, attachments });
      await mkdir(outputDirectory, { recursive: true });
      await writeFile(`${pathPrefix}.eml`, message);
      for (const { filename, content } of attachments)
        await writeFile(`${pathPrefix}-${path.basename(filename)}`, content);
      sentEmails.push({ ...email, filePath: `${pathPrefix}.eml` });
      printLine(`E-mail to ${email.to}: ${email.subject}`);
    },
    close: () => {
      transport.close();
    },
  };
};
