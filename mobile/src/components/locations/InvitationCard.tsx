import type { Invitation } from '@lintel/domain';
import type { ReactElement } from 'react';
import { useInvitationActions } from '../../hooks/locations/useInvitationActions';
import { PromptCard } from '../common';

export function InvitationCard({
  invitation,
}: {
  invitation: Invitation;
}): ReactElement {
  const { accept, decline } = useInvitationActions(invitation);
  const roleName = invitation.role === 'owner' ? 'an owner' : 'a member';
  return (
    <PromptCard
      icon="group-add"
      title={`Join ${invitation.locationName}`}
      message={`${invitation.inviterName} invited you as ${roleName}.`}
      accept={{
        label: 'Accept',
        loading: accept.isPending,
        onPress: () => void accept.run(),
      }}
      dismiss={{
        label: 'Decline',
        loading: decline.isPending,
        onPress: () => void decline.run(),
      }}
    />
  );
}
