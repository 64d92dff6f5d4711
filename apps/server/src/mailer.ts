import { Refusal } from '@fam/domain/refusal';
import { createTransport } from 'nodemailer';
import { isLoopback } from './network';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** What the console shows instead, where no SMTP server is set. */
  consoleLine: string;
}

export type Mailer = (mail: Mail) => Promise<void>;

const TIMEOUT_MS = 8_000;

export function createMailer({ smtpUrl, mailFrom }: Settings, print: (line: string) => void): Mailer {
  if (!smtpUrl) return async ({ consoleLine }) => print(consoleLine);

  const local = isLoopback(new URL(smtpUrl).hostname);
  const transport = createTransport({
    url: smtpUrl,
    // Sign-in codes leave this machine only under TLS. A relay on it rarely has a valid certificate.
    requireTLS: !local,
    ignoreTLS: local,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return async ({ to, subject, text }) => {
    try {
      await transport.sendMail({ from: mailFrom ?? 'fixed-assets@localhost', to, subject, text });
    } catch (cause) {
      const message =
        'The e-mail could not be sent, because the mail server did not take it. Try again in a moment.';
      throw Object.assign(new Refusal('unavailable', message), { cause });
    }
  };
}
