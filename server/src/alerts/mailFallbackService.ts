import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import type { Context } from '../core/context';
import { formatLocalTime } from '../core/localTime';
import type { Mail } from '../core/mail';
import {
  claimDueMails,
  claimLimitedMail,
  type DueMail,
} from './mailFallbackQueries';
import { cancelAlertMail } from './outboxQueries';
import { recordDelivery } from './outboxService';

/** Also the number of concurrent SMTP connections. */
const BATCH_SIZE = 5;
const LIMITED_MAIL_INTERVAL_MINUTES = 15;

function buildMail({
  email,
  title,
  body,
  createdAt,
  timeZone,
  isLimited,
}: DueMail): Mail {
  const time = timeZone ? `\n${formatLocalTime(createdAt, timeZone)}` : '';
  const paragraphs = [
    `${title}\n${body}${time}`,
    'Open the Lintel app for details.',
    'You are getting this email because none of your phones confirmed the notification.',
  ];
  if (isLimited) {
    paragraphs.push(
      `Vehicles, animals and motion at this location are emailed at most once in ${LIMITED_MAIL_INTERVAL_MINUTES} minutes. The Feed has every event.`,
    );
  }
  return { to: email, subject: title, text: paragraphs.join('\n\n') };
}

async function sendAlertMail(
  { db, mailer }: Context,
  mail: DueMail,
  now: Date,
): Promise<void> {
  const { alertId, isLimited } = mail;
  const windowStart = addMilliseconds(
    now,
    -LIMITED_MAIL_INTERVAL_MINUTES * MINUTE_MS,
  );
  if (isLimited && !(await claimLimitedMail(db, alertId, windowStart, now))) {
    await cancelAlertMail(db, alertId);
    return;
  }
  await mailer.sendMail(buildMail(mail));
  await recordDelivery(db, alertId, 'email');
}

/** Mails one batch of unacknowledged alerts. Resolves to true when more may be due. */
export async function mailUnacknowledgedAlerts(
  context: Context,
): Promise<boolean> {
  const now = context.clock.now();
  const mails = await claimDueMails(context.db, BATCH_SIZE, now);
  await Promise.all(
    mails.map(mail =>
      sendAlertMail(context, mail, now).catch((err: unknown) =>
        context.logger.warn(
          { err, alertId: mail.alertId },
          'Alert mail failed and will be retried',
        ),
      ),
    ),
  );
  return mails.length === BATCH_SIZE;
}
