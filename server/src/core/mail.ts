import { createTransport } from 'nodemailer';
import type { Config } from './config';

/** Plain text only, so that names typed by users need no escaping. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Resolves when the SMTP server has accepted the mail. */
  sendMail(mail: Mail): Promise<void>;
}

/** Below the app's request timeout, so that the user sees the real cause. */
const SMTP_TIMEOUT_MS = 6000;

/** Mail clients would decode a name like `=?utf-8?Q?…?=`. An invisible word joiner keeps it as text. */
function escapeEncodedWords(subject: string): string {
  return subject.replaceAll('=?', '=\u2060?');
}

export function createSmtpMailer(
  config: Pick<Config, 'SMTP_URL' | 'MAIL_FROM'>,
): Mailer {
  const url = new URL(config.SMTP_URL);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
  }
  const transport = createTransport(url.href, { from: config.MAIL_FROM });
  return {
    async sendMail(mail) {
      await transport.sendMail({
        ...mail,
        subject: escapeEncodedWords(mail.subject),
      });
    },
  };
}
