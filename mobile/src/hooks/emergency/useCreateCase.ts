import type { CaseRequest, EmergencyCase } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';
import { useApiCall } from '../useApiCall';
import { useAppDispatch } from '../useStore';

/** The response is cached, so Case status shows it even if the connection then fails. */
export function useCreateCase(): (body: CaseRequest) => Promise<EmergencyCase> {
  const dispatch = useAppDispatch();
  const createCase = useApiCall(caseService.endpoints.createCase);
  return async body => {
    const emergencyCase = await createCase({ body });
    const params = { caseId: emergencyCase.id };
    await dispatch(
      caseService.util.upsertQueryData('getCase', { params }, emergencyCase),
    );
    return emergencyCase;
  };
}
