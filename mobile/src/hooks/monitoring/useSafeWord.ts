import { monitoringService } from '../../api/services/monitoringService';
import { useApiCall } from '../useApiCall';
import type { AsyncAction } from '../useAsyncAction';
import { useConfirmedAction } from '../useConfirmedAction';

interface SafeWordActions {
  saveSafeWord(body: { safeWord: string }): Promise<void>;
  removal: AsyncAction;
}

export function useSafeWord(locationId: string): SafeWordActions {
  const setSafeWord = useApiCall(monitoringService.endpoints.setSafeWord);
  const deleteSafeWord = useApiCall(monitoringService.endpoints.deleteSafeWord);
  const params = { locationId };
  return {
    saveSafeWord: body => setSafeWord({ params, body }),
    removal: useConfirmedAction(
      {
        title: 'Remove the safe word?',
        message: 'Agents will have no way to check who answers their call.',
        confirmLabel: 'Remove',
        failureTitle: 'Could not remove the safe word',
      },
      async () => {
        await deleteSafeWord({ params });
      },
    ),
  };
}
