import type { Context } from '../core/context';
import { defineJob } from '../core/jobs/jobRunner';
import { selectInvitations } from './memberQueries';

interface InvitationMailPayload {
  invitationId: string;
  email: string;
}

export const invitationMailJob =
  defineJob<InvitationMailPayload>('sendInvitationMail');

/** Sends nothing when the invitation has been answered or withdrawn meanwhile. */
export async function sendInvitationMail(
  { db, mailer, config }: Context,
  { invitationId, email }: InvitationMailPayload,
): Promise<void> {
  const invitation = (await selectInvitations(db, email)).find(
    ({ id }) => id === invitationId,
  );
  if (!invitation) {
    return;
  }
  const summary = `${invitation.inviterName} invited you to ${invitation.locationName} on Lintel`;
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
