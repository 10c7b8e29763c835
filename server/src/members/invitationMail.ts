import type { Context } from '../core/context';
import { defineJob } from '../core/jobs/jobRunner';
import { findInvitation } from './memberQueries';

/** It holds no address, because a job that has failed permanently is kept. */
interface InvitationMailPayload {
  invitationId: string;
}

export const invitationMailJob =
  defineJob<InvitationMailPayload>('sendInvitationMail');

/** Sends nothing when the invitation has been answered or withdrawn meanwhile. */
export async function sendInvitationMail(
  { db, mailer, config }: Context,
  { invitationId }: InvitationMailPayload,
): Promise<void> {
  const invitation = await findInvitation(db, invitationId);
  if (!invitation) {
    return;
  }
  const { email, inviterName, locationName } = invitation;
  const summary = `${inviterName} invited you to ${locationName} on Lintel`;
  await mailer.sendMail({
    to: email,
    subject: summary,
    text: [
      `${summary}. You will be able to arm the home, watch its cameras and get its alerts.`,
      `To accept, open the Lintel app, set its server to ${config.PUBLIC_URL}, and sign in as ${email}.`,
      'If you do not know the sender, you can ignore this email.',
    ].join('\n\n'),
  });
}
