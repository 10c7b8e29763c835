import type { Invitation } from '@lintel/domain';
import { locationService } from '../../api/services/locationService';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';
import { usePreference } from '../usePreference';

export function useInvitationActions(
  invitation: Invitation,
): Record<'accept' | 'decline', AsyncAction> {
  const [, setLocationSelection] = usePreference('locationSelection');
  const acceptInvitation = useApiCall(
    locationService.endpoints.acceptInvitation,
  );
  const declineInvitation = useApiCall(
    locationService.endpoints.declineInvitation,
  );
  const params = { invitationId: invitation.id };

  return {
    accept: useAsyncAction('Could not accept the invitation', async () => {
      const location = await acceptInvitation({ params });
      setLocationSelection(location.id);
    }),
    decline: useConfirmedAction(
      {
        title: 'Decline this invitation?',
        message: `To join ${invitation.locationName} later, you will need a new one.`,
        confirmLabel: 'Decline invitation',
        failureTitle: 'Could not decline the invitation',
      },
      async () => {
        await declineInvitation({ params });
      },
    ),
  };
}
