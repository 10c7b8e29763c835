import type { ReactNode } from 'react';
import { type CaughtMail, findSignInCode } from '../../mail/caughtMail';
import type { SimulatorState } from '../simulatorApi';

function MailItem({ mail }: { mail: CaughtMail }): ReactNode {
  const code = findSignInCode(mail);
  return (
    <article className="item">
      <h3>{mail.subject}</h3>
      <p className="muted">
        To {mail.to} · {new Date(mail.receivedAt).toLocaleTimeString()}
      </p>
      {code ? (
        <code className="sign-in-code">{code}</code>
      ) : (
        <p className="mail-text">{mail.text}</p>
      )}
    </article>
  );
}

export function Inbox({
  accounts,
  mails,
}: Pick<SimulatorState, 'accounts' | 'mails'>): ReactNode {
  return (
    <>
      <section>
        <h2>Sign in as</h2>
        <dl>
          {accounts.map(({ role, email }) => (
            <div key={email}>
              <dt>{role}</dt>
              <dd>
                <code>{email}</code>
              </dd>
            </div>
          ))}
        </dl>
        <p className="muted">
          Any other address starts a new account. Arm a home, then make
          something happen at one of its cameras.
        </p>
      </section>
      <section className="inbox" aria-label="Inbox" tabIndex={0}>
        <h2>Inbox</h2>
        {mails.length === 0 && (
          <p className="muted">Sign-in codes and all other mail arrive here.</p>
        )}
        {mails.map(mail => (
          <MailItem key={mail.receivedAt + mail.to} mail={mail} />
        ))}
      </section>
    </>
  );
}
