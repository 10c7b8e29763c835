import { type EmergencyCase, SECOND_MS } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';
import { type QueryResult, useApiCall } from '../useApiCall';
import { type AsyncAction, useAsyncAction } from '../useAsyncAction';
import { useConfirm } from '../useConfirm';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useCacheCase } from './useCacheCase';

const POLL_INTERVAL_MS = 3 * SECOND_MS;

/** Polls while visible, so that the status does not depend on the socket. */
export function useCase(caseId: string): QueryResult<EmergencyCase> {
  const isVisible = useIsScreenVisible();
  const query = caseService.useGetCaseQuery(
    { params: { caseId } },
    { pollingInterval: isVisible ? POLL_INTERVAL_MS : 0 },
  );
  // `data` would hold the previous case while another one loads.
  return { ...query, data: query.currentData };
}

export function useCancelCase({
  id: caseId,
  practice,
}: EmergencyCase): AsyncAction {
  const confirm = useConfirm();
  const cancelCase = useApiCall(caseService.endpoints.cancelCase);
  const cacheCase = useCacheCase();
  return useAsyncAction('Could not cancel', async () => {
    const isConfirmed =
      practice ||
      (await confirm({
        title: 'Is everyone safe?',
        message: 'Cancel only if you are sure that no help is needed.',
        confirmLabel: 'Yes, cancel it',
        cancelLabel: 'Keep it open',
        destructive: true,
      }));
    if (isConfirmed) {
      cacheCase(await cancelCase({ params: { caseId } }));
    }
  });
}
