import type { Transaction } from '../core/db/database';
import { ApiError } from '../core/errors';
import { findLocationWithOpenCase, hasHeldEvents } from './caseQueries';

// Whoever holds a member's phone must not be able to erase an emergency or its evidence.
// Callers hold the locations' locks, so no case can open between the check and the deletion.

export async function requireNoOpenCase(
  tx: Transaction,
  locationIds: string[],
): Promise<void> {
  const location = await findLocationWithOpenCase(tx, locationIds);
  if (location) {
    throw new ApiError(
      'conflict',
      `${location.name} has an open emergency case. Cancel it, or wait until an agent closes it.`,
    );
  }
}

export async function requireNoHeldEvents(
  tx: Transaction,
  device: { id: string; name: string },
): Promise<void> {
  if (await hasHeldEvents(tx, device.id)) {
    throw new ApiError(
      'conflict',
      `An open alarm uses video from ${device.name}. Cancel it, or wait until an agent closes it.`,
    );
  }
}
