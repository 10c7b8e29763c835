import type { CaseRequest, EmergencyCase } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';
import { useApiCall } from '../useApiCall';
import { useCacheCase } from './useCacheCase';

export function useCreateCase(): (body: CaseRequest) => Promise<EmergencyCase> {
  const createCase = useApiCall(caseService.endpoints.createCase);
  const cacheCase = useCacheCase();
  return async body => {
    const emergencyCase = await createCase({ body });
    cacheCase(emergencyCase);
    return emergencyCase;
  };
}
