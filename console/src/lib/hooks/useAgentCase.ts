import { type AgentCase, SECOND_MS } from '@lintel/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { callApi } from '../apiClient';
import { useQueue } from './useQueue';

/** For what the queue does not announce: the mode, the cameras, and a case that has ended. */
const REFRESH_INTERVAL_MS = 3 * SECOND_MS;

export function useAgentCase(caseId: string): UseQueryResult<AgentCase> {
  const version = useQueue().cases.find(({ id }) => id === caseId)?.version;
  const query = useQuery({
    queryKey: ['case', caseId],
    queryFn: () => callApi('getAgentCase', { params: { caseId } }),
    refetchInterval: ({ state }) =>
      state.data !== undefined && REFRESH_INTERVAL_MS,
    // The household's details are not kept once the agent leaves the page.
    gcTime: 0,
  });
  const { refetch } = query;
  useEffect(() => {
    void refetch();
  }, [refetch, version]);
  return query;
}
