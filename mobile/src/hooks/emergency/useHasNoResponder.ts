import { SECOND_MS } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';
import { useIsScreenVisible } from '../useIsScreenVisible';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** True when the server reports that neither an agent nor an alarm receiver would get a case. */
export function useHasNoResponder(): boolean {
  // Android's push service keeps timers running in the background.
  const isVisible = useIsScreenVisible();
  const { data } = caseService.useGetResponderAvailabilityQuery(undefined, {
    pollingInterval: isVisible ? POLL_INTERVAL_MS : 0,
    refetchOnMountOrArgChange: true,
  });
  return data !== undefined && !data.agentOnDuty && !data.receiverAvailable;
}
