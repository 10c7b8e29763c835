import type { HistoryEntry, Page, PageQuery } from '@lintel/domain';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { ApiError } from '../core/errors';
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

export async function listHistory(
  { db }: Context,
  locationId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<HistoryEntry>> {
  const beforeOrder = cursor ? Number(cursor) : Number.MAX_SAFE_INTEGER;
  if (!Number.isSafeInteger(beforeOrder)) {
    throw new ApiError(
      'validation',
      'The cursor is not a nextCursor of this list.',
      { field: 'cursor' },
    );
  }
  const rows = await selectHistoryEntries(
    db,
    locationId,
    beforeOrder,
    limit + 1,
  );
  return {
    items: rows.slice(0, limit).map(({ creationOrder, ...entry }) => entry),
    nextCursor:
      rows.length > limit ? String(rows[limit - 1]?.creationOrder) : undefined,
  };
}
