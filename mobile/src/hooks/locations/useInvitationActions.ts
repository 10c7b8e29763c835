import type { Invitation } from '@lintel/domain';
import { locationService } from '../../api/services/locationService';
import { useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';
import { usePreference } from '../usePreference';

export function useInvitationActions(
  invitation: Invitation,
): Record<'accept' | 'decline', AsyncAction> {
  const confirm = useConfirm();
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
    decline: useAsyncAction('Could not decline the invitation', async () => {
      const isConfirmed = await confirm({
        title: 'Decline this invitation?',
        message: `To join ${invitation.locationName} later, you will need a new one.`,
        confirmLabel: 'Decline invitation',
        destructive: true,
      });
      if (isConfirmed) {
        await declineInvitation({ params });
      }
    }),
  };
}
