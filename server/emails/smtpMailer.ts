import { createTransport } from "nodemailer";
import { z } from "zod";
import { MailRejectedError, type Mailer } from "./mailer";

// A 5xx reply to AUTH, STARTTLS or MAIL FROM is a fault of our settings instead.
const rejectionSchema = z.object({
  responseCode: z.number().min(500),
  command: z.enum(["RCPT TO", "DATA"]),
});

/** Never sends in plain text: an `smtp://` server must offer STARTTLS. */
export const createSmtpMailer = (smtpUrl: string, from: string): Mailer => {
  const url = new URL(smtpUrl);
  url.searchParams.set("requireTLS", "true");
  url.searchParams.set("pool", "true");
  const transport = createTransport(url.href, { from });

  return {
    send: async (email) => {
      try {
        await transport.sendMail(email);
      } catch (error) {
        const rejection = rejectionSchema.safeParse(error);
        throw rejection.success
          ? new MailRejectedError(
              rejection.data.responseCode,
              rejection.data.command,
            )
          : error;
      }
    },
    close: () => {
      transport.close();
    },
  };
};
