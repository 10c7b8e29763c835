import {
  addMilliseconds,
  DAY_MS,
  type HistoryEntry,
  type Page,
  type PageQuery,
} from '@lintel/domain';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { readNewestFirstPage } from '../core/pagination';
import {
  deleteOldHistoryEntries,
  deleteOldModeChanges,
  insertHistoryEntries,
  selectHistoryEntries,
} from './historyQueries';

const HISTORY_RETENTION_MS = 365 * DAY_MS;
const EXPIRY_BATCH_SIZE = 1000;

/** Who acted, and where. A LocationCaller fits. */
interface HistoryActor {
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

/** Deletes one batch of entries and one of mode changes. Resolves to true when more may remain. */
export async function expireHistory({ db, clock }: Context): Promise<boolean> {
  const cutoff = addMilliseconds(clock.now(), -HISTORY_RETENTION_MS);
  const entryCount = await deleteOldHistoryEntries(
    db,
    cutoff,
    EXPIRY_BATCH_SIZE,
  );
  const changeCount = await deleteOldModeChanges(db, cutoff, EXPIRY_BATCH_SIZE);
  return Math.max(entryCount, changeCount) === EXPIRY_BATCH_SIZE;
}
