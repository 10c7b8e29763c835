import type { EmergencyCase } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';
import { useAppDispatch } from '../useStore';

/** Returns a function that caches a mutation's response, so that Case status shows it even if the connection then fails. */
export function useCacheCase(): (emergencyCase: EmergencyCase) => void {
  const dispatch = useAppDispatch();
  return emergencyCase => {
    const params = { caseId: emergencyCase.id };
    dispatch(
      caseService.util.upsertQueryEntries(
        [{ endpointName: 'getCase', arg: { params }, value: emergencyCase }],
        { ignoreEarlierFetches: true },
      ),
    );
  };
}
