import type { Config } from '../config.js';

const SMTP_TIMEOUT_MS = 5000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. Errors never contain its data. */
  sendMail(message: MailMessage): Promise<void>;
}

/** An SMTP reply often quotes the recipient, so only the error's codes are kept. */
function throwRedactedError(error: { code?: string; responseCode?: number }): never {
  throw new Error(`SMTP delivery failed: code ${error.code}, responseCode ${error.responseCode}`);
}

export function createMailer({ SMTP_URL, MAIL_FROM, PUBLIC_URL }: Config): Mailer {
  const from = MAIL_FROM ?? `Balladry <no-reply@${new URL(PUBLIC_URL).hostname}>`;
  return {
    async sendMail(message) {
      if (!SMTP_URL) throw new Error('SMTP_URL is not set');
      const { createTransport } = await import('nodemailer');
      const transport = createTransport({
        url: SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      await transport.sendMail({ from, ...message }).catch(throwRedactedError);
    },
  };
}
