import type { Membership, Page, Role } from '@lintel/domain';
import type { LocationCaller } from '../access/callers';
import { findUserByEmail } from '../accounts/accountQueries';
import { accessRevoked, locationChanged, userChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError, requireFound } from '../core/errors';
import { recordHistory } from '../history/historyService';
import { selectLocation } from '../locations/locationQueries';
import { runLocationTransaction } from '../locations/locationTransaction';
import {
  reportHubTransfers,
  transferHubs,
} from '../pairing/hubTransferService';
import {
  deleteMembership,
  deleteSentInvitations,
  selectMemberships,
  updateMemberRole,
} from './memberQueries';

export const ROLE_PHRASES: Record<Role, string> = {
  owner: 'an owner',
  member: 'a member',
};

export async function publishMembershipChange(
  tx: Transaction,
  { locationId, invitedEmail }: Membership,
): Promise<void> {
  tx.publish(locationChanged, { locationId, topics: ['members'] });
  const user = await findUserByEmail(tx, invitedEmail);
  if (user) {
    tx.publish(userChanged, {
      userId: user.id,
      topics: ['invitations', 'locations'],
    });
  }
}

/** The membership of the location's `ownerId` is fixed, because their plan covers the location. */
async function getEditableMembership(
  tx: Transaction,
  caller: LocationCaller,
  matches: (membership: Membership) => boolean,
  now: Date,
): Promise<Membership> {
  const memberships = await selectMemberships(tx, caller.locationId);
  const membership = requireFound(memberships.find(matches), 'member');
  const location = await selectLocation(tx, caller, now);
  if (membership.userId === location.ownerId) {
    throw new ApiError(
      'conflict',
      `${membership.displayName} created ${location.name} and always stays its owner.`,
    );
  }
  return membership;
}

/** A pending invitation to another address of theirs would give a former owner the role back. */
async function revokeOwnerRights(
  tx: Transaction,
  membership: Membership,
  now: Date,
): Promise<void> {
  const { userId, locationId, role } = membership;
  if (!userId || role !== 'owner') {
    return;
  }
  for (const invitation of await deleteSentInvitations(tx, membership)) {
    await publishMembershipChange(tx, invitation);
  }
  const hubs = await transferHubs(tx, userId, locationId);
  await reportHubTransfers(tx, userId, hubs, now);
}

async function revokeMembership(
  tx: Transaction,
  membership: Membership,
  now: Date,
): Promise<void> {
  const { id, userId, locationId } = membership;
  await revokeOwnerRights(tx, membership, now);
  await deleteMembership(tx, id);
  await publishMembershipChange(tx, membership);
  if (userId) {
    tx.publish(accessRevoked, { userId, locationId });
  }
}

export async function listMembers(
  { db }: Context,
  locationId: string,
): Promise<Page<Membership>> {
  return { items: await selectMemberships(db, locationId) };
}

export function setMemberRole(
  context: Context,
  caller: LocationCaller,
  membershipId: string,
  role: Role,
): Promise<Membership> {
  return runLocationTransaction(context, caller.locationId, async (tx, now) => {
    const stored = await getEditableMembership(
      tx,
      caller,
      ({ id }) => id === membershipId,
      now,
    );
    if (stored.role === role) {
      return stored;
    }
    const membership = { ...stored, role };
    await updateMemberRole(tx, membershipId, role);
    if (role === 'member') {
      await revokeOwnerRights(tx, stored, now);
    }
    await recordHistory(
      tx,
      caller,
      'member',
      `Made ${stored.displayName ?? stored.invitedEmail} ${ROLE_PHRASES[role]}`,
      now,
    );
    await publishMembershipChange(tx, membership);
    return membership;
  });
}

export function removeMember(
  context: Context,
  caller: LocationCaller,
  membershipId: string,
): Promise<void> {
  return runLocationTransaction(context, caller.locationId, async (tx, now) => {
    const membership = await getEditableMembership(
      tx,
      caller,
      ({ id }) => id === membershipId,
      now,
    );
    await revokeMembership(tx, membership, now);
    const text = membership.userId
      ? `Removed ${membership.displayName}`
      : `Withdrew the invitation to ${membership.invitedEmail}`;
    await recordHistory(tx, caller, 'member', text, now);
  });
}

export function leaveLocation(
  context: Context,
  caller: LocationCaller,
): Promise<void> {
  return runLocationTransaction(context, caller.locationId, async (tx, now) => {
    const membership = await getEditableMembership(
      tx,
      caller,
      ({ userId }) => userId === caller.userId,
      now,
    );
    await revokeMembership(tx, membership, now);
    await recordHistory(tx, caller, 'member', 'Left the household', now);
  });
}
