import { createTransport } from 'nodemailer';
import { ApiError } from '../errors.js';

const SMTP_TIMEOUT_MS = 8000;

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted `mail`. Throws `mail_unavailable` otherwise. */
  send(to: string, mail: Mail): Promise<void>;
}

export function createMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async send(to, mail) {
      try {
        await transport.sendMail({ from, to: { name: '', address: to }, ...mail });
      } catch (cause) {
        throw new ApiError('mail_unavailable', undefined, { cause });
      }
    },
  };
}
