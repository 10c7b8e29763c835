import type { HistoryEntry } from '@lintel/domain';
import { startOfDay } from 'date-fns/startOfDay';
import { historyService } from '../../api/services/historyService';
import type { QueryResult } from '../useApiCall';

export interface HistoryDay {
  dayStartMs: number;
  entries: HistoryEntry[];
}

interface History extends QueryResult<HistoryDay[]> {
  hasNextPage: boolean;
  fetchNextPage(): unknown;
}

function groupByDay(entries: HistoryEntry[]): HistoryDay[] {
  const days: HistoryDay[] = [];
  for (const entry of entries) {
    const dayStartMs = startOfDay(entry.at).getTime();
    const lastDay = days.at(-1);
    if (lastDay?.dayStartMs === dayStartMs) {
      lastDay.entries.push(entry);
    } else {
      days.push({ dayStartMs, entries: [entry] });
    }
  }
  return days;
}

export function useHistory(locationId: string): History {
  const query = historyService.useListHistoryInfiniteQuery({
    params: { locationId },
    query: {},
  });
  const entries = query.data?.pages.flatMap(page => page.items);
  return { ...query, data: entries && groupByDay(entries) };
}
