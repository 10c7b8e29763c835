import type {
  ArmingResult,
  Location,
  Membership,
  ModeKind,
  Role,
} from '@lintel/domain';
import type { ApiClient, UserClient } from './apiClient';

export function getModeId(location: Location, kind: ModeKind): string {
  return location.modes.find(mode => mode.kind === kind)!.id;
}

export function setMode(
  client: ApiClient,
  location: Location,
  kind: ModeKind,
): Promise<ArmingResult> {
  return client.call('setLocationMode', {
    params: { locationId: location.id },
    body: { modeId: getModeId(location, kind) },
  });
}

/** Invites `invitee` and accepts the invitation. */
export async function addMember(
  owner: ApiClient,
  location: Location,
  invitee: UserClient,
  role: Role = 'member',
): Promise<Membership> {
  const membership = await owner.call('inviteMember', {
    params: { locationId: location.id },
    body: { email: invitee.user.email, role },
  });
  await invitee.call('acceptInvitation', {
    params: { invitationId: membership.id },
  });
  return membership;
}
