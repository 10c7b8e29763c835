import {
  DAY_MS,
  type Invitation,
  type InvitationInput,
  type Location,
  MAX_MEMBERS_PER_LOCATION,
  type Membership,
  type Page,
} from '@lintel/domain';
import type { LocationCaller, UserCaller } from '../access/callers';
import { accessGranted } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, createNotFoundError, requireFound } from '../core/errors';
import { enqueueJob } from '../core/jobs/jobQueries';
import type { RateLimit } from '../core/rateLimiter';
import { recordHistory } from '../history/historyService';
import { selectLocation } from '../locations/locationQueries';
import { runLocationTransaction } from '../locations/locationTransaction';
import { invitationMailJob } from './invitationMail';
import {
  activateMembership,
  deleteMembership,
  findInvitedMembership,
  insertMembership,
  selectInvitations,
  selectMemberships,
} from './memberQueries';
import { publishMembershipChange, ROLE_PHRASES } from './memberService';

const INVITATION_LIMIT: RateLimit = {
  name: 'invitation',
  maxCount: 200,
  windowMs: DAY_MS,
  message: 'You have sent too many invitations.',
};

export async function inviteMember(
  context: Context,
  caller: LocationCaller,
  { email, role }: InvitationInput,
): Promise<Membership> {
  const { locationId } = caller;
  await context.rateLimiter.consume(INVITATION_LIMIT, caller.userId);
  return runLocationTransaction(context, locationId, async (tx, now) => {
    const memberships = await selectMemberships(tx, locationId);
    if (memberships.some(({ invitedEmail }) => invitedEmail === email)) {
      throw new ApiError(
        'conflict',
        'That person is already a member or invited.',
        { field: 'email' },
      );
    }
    if (memberships.length >= MAX_MEMBERS_PER_LOCATION) {
      throw new ApiError(
        'conflict',
        `A location can have at most ${MAX_MEMBERS_PER_LOCATION} members.`,
      );
    }
    const membership = await insertMembership(tx, {
      locationId,
      userId: null,
      email,
      role,
      inviterId: caller.userId,
    });
    await enqueueJob(tx, invitationMailJob, {
      invitationId: membership.id,
    });
    await recordHistory(
      tx,
      caller,
      'member',
      `Invited ${email} as ${ROLE_PHRASES[role]}`,
      now,
    );
    await publishMembershipChange(tx, membership);
    return membership;
  });
}

export async function listInvitations(
  { db }: Context,
  email: string,
): Promise<Page<Invitation>> {
  return { items: await selectInvitations(db, email) };
}

async function answerInvitation<Result>(
  context: Context,
  { email }: UserCaller,
  invitationId: string,
  answer: (
    tx: Transaction,
    membership: Membership,
    now: Date,
  ) => Promise<Result>,
): Promise<Result> {
  const { locationId } = requireFound(
    await findInvitedMembership(context.db, invitationId, email),
    'invitation',
  );
  return runLocationTransaction(context, locationId, async (tx, now) => {
    // Read again under the lock: an owner may have withdrawn it or changed its role.
    const membership = requireFound(
      await findInvitedMembership(tx, invitationId, email),
      'invitation',
    );
    await publishMembershipChange(tx, membership);
    return answer(tx, membership, now);
  });
}

export function acceptInvitation(
  context: Context,
  caller: UserCaller,
  invitationId: string,
): Promise<Location> {
  const { userId, displayName } = caller;
  return answerInvitation(
    context,
    caller,
    invitationId,
    async (tx, membership, now) => {
      const { locationId } = membership;
      // A retry finds the membership active.
      if (membership.status === 'pending') {
        await activateMembership(tx, membership.id, userId);
        await recordHistory(
          tx,
          { locationId, displayName },
          'member',
          `Joined as ${ROLE_PHRASES[membership.role]}`,
          now,
        );
        tx.publish(accessGranted, { userId, locationId });
      }
      return selectLocation(tx, { userId, locationId }, now);
    },
  );
}

export function declineInvitation(
  context: Context,
  caller: UserCaller,
  invitationId: string,
): Promise<void> {
  return answerInvitation(
    context,
    caller,
    invitationId,
    async (tx, { id, locationId, status }, now) => {
      if (status !== 'pending') {
        throw createNotFoundError('invitation');
      }
      await deleteMembership(tx, id);
      await recordHistory(
        tx,
        { locationId, displayName: caller.email },
        'member',
        'Declined the invitation',
        now,
      );
    },
  );
}
