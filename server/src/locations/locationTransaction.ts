import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { requireFound } from '../core/errors';
import { lockLocations } from './locationQueries';

/**
 * Runs `work` while holding the location's row lock. Every change to a location's
 * modes, devices, zones, schedule or members takes it, which serializes them.
 */
export function runLocationTransaction<Result>(
  { db, clock }: Context,
  locationId: string,
  work: (tx: Transaction, now: Date) => Promise<Result>,
): Promise<Result> {
  return db.runTransaction(async tx => {
    const [lockedId] = await lockLocations(tx, [locationId]);
    requireFound(lockedId, 'location');
    return work(tx, clock.now());
  });
}
