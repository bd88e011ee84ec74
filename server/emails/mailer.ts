export interface EmailContent {
  subject: string;
  html: string;
  text: string;
}

export interface Email extends EmailContent {
  /** One recipient, so that a rejection concerns the whole e-mail. */
  to: string;
  replyTo?: string;
  messageId?: string;
  attachments?: { filename: string; content: Buffer; contentType: string }[];
}

/** The mail server refused this e-mail with a 5xx reply; a retry would too. */
export class MailRejectedError extends Error {
  constructor(
    readonly responseCode: number,
    readonly command: "RCPT TO" | "DATA",
  ) {
    super(`SMTP server answered ${command} with responseCode ${responseCode}`);
  }
}

export interface Mailer {
  /**
   * Resolves when the mail server has accepted the e-mail. Any error other
   * than `MailRejectedError` is temporary.
   */
  send: (email: Email) => Promise<void>;
  close: () => void;
}
