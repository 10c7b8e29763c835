import type { EmergencyCase } from '@lintel/domain';
import { caseService } from '../../api/services/caseService';
import type { QueryResult } from '../useApiCall';

const PAGE_SIZE = 10;

interface CaseHistory extends QueryResult<EmergencyCase[]> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

export function useCaseHistory(locationId: string): CaseHistory {
  const query = caseService.useListCasesInfiniteQuery({
    params: { locationId },
    query: { limit: PAGE_SIZE },
  });
  return { ...query, data: query.data?.pages.flatMap(page => page.items) };
}
