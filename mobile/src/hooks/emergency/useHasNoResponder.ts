import { SECOND_MS } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';

const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** True when the server reports that neither an agent nor an alarm receiver would get a case. */
export function useHasNoResponder(): boolean {
  const { data } = caseService.useGetResponderAvailabilityQuery(undefined, {
    pollingInterval: POLL_INTERVAL_MS,
    refetchOnMountOrArgChange: true,
  });
  return data !== undefined && !data.agentOnDuty && !data.receiverAvailable;
}
