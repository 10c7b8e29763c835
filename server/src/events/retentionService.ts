import type { Context } from '../core/context';
import {
  deleteExpiredDeletionMarkers,
  deleteExpiredEvents,
  deleteFinishedPurges,
  deletePurgedEvents,
} from './retentionQueries';

const BATCH_SIZE = 1000;

/** Deletes one batch. Resolves to true when more may remain. */
export async function expireEvents({ db, clock }: Context): Promise<boolean> {
  const now = clock.now();
  if ((await deleteExpiredEvents(db, BATCH_SIZE, now)) === BATCH_SIZE) {
    return true;
  }
  await deleteExpiredDeletionMarkers(db, now);
  return false;
}

/** Deletes one batch of deleted devices' events. Resolves to true when more may remain. */
export async function purgeEvents({ db }: Context): Promise<boolean> {
  if ((await deletePurgedEvents(db, BATCH_SIZE)) === BATCH_SIZE) {
    return true;
  }
  await deleteFinishedPurges(db);
  return false;
}
