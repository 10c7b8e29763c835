import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { type CaughtMail, findSignInCode } from './caughtMail';

export interface MailCatcher {
  smtpUrl: string;
  /** Oldest first. */
  mails: CaughtMail[];
  /** While true, every mail is refused with a temporary failure. */
  isRejecting: boolean;
  getSignInCode(email: string): string;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it receives in memory. */
export async function startMailCatcher(): Promise<MailCatcher> {
  async function storeMail(
    stream: Readable,
    recipients: { address: string }[],
  ): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(
      await buffer(stream),
    );
    const receivedAt = new Date().toISOString();
    catcher.mails.push(
      ...recipients.map(({ address }) => ({
        to: address,
        subject,
        text,
        receivedAt,
      })),
    );
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: (_address, _session, done) =>
      done(
        catcher.isRejecting
          ? Object.assign(new Error('Try again later'), { responseCode: 451 })
          : null,
      ),
    onData(stream, { envelope }, done) {
      storeMail(stream, envelope.rcptTo).then(() => done(), done);
    },
  });
  // A sender that is killed mid-mail resets its connection.
  smtpServer.on('error', () => {});
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');

  const catcher: MailCatcher = {
    smtpUrl: `smtp://127.0.0.1:${(smtpServer.server.address() as AddressInfo).port}`,
    mails: [],
    isRejecting: false,
    getSignInCode(email) {
      const codes = catcher.mails
        .filter(mail => mail.to === email)
        .map(findSignInCode);
      const code = codes.findLast(Boolean);
      if (!code) {
        throw new Error(`No sign-in code was mailed to ${email}`);
      }
      return code;
    },
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
  return catcher;
}
