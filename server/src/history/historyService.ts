import type { HistoryEntry, Page, PageQuery } from '@lintel/domain';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { readNewestFirstPage } from '../core/pagination';
import { insertHistoryEntries, selectHistoryEntries } from './historyQueries';

/** Who acted, and where. A LocationCaller fits. */
export interface HistoryActor {
  locationId: string;
  displayName: string;
}

export async function recordHistory(
  tx: Transaction,
  { locationId, displayName }: HistoryActor,
  category: HistoryEntry['category'],
  text: string,
  now: Date,
): Promise<void> {
  await insertHistoryEntries(
    tx,
    [{ locationId, actorName: displayName, category, text }],
    now,
  );
  tx.publish(locationChanged, { locationId, topics: ['history'] });
}

export function listHistory(
  { db }: Context,
  locationId: string,
  query: PageQuery,
): Promise<Page<HistoryEntry>> {
  return readNewestFirstPage(query, (beforeOrder, limit) =>
    selectHistoryEntries(db, locationId, beforeOrder, limit),
  );
}
