import type { ChangeTopic } from '@lintel/domain';
import { defineChannel } from './db/bus';

/** Makes the open apps of the location's members fetch `topics` again. */
export const locationChanged = defineChannel<{
  locationId: string;
  topics: ChangeTopic[];
}>('locationChanged');

/** Makes one user's open apps fetch `topics` again. */
export const userChanged = defineChannel<{
  userId: string;
  topics: ChangeTopic[];
}>('userChanged');

export const accessGranted = defineChannel<{
  userId: string;
  locationId: string;
}>('accessGranted');

/**
 * Ends a user's open sockets and streams. `sessionId` or `locationId` narrows
 * it to one phone or one location; with neither, the account is gone.
 */
export const accessRevoked = defineChannel<{
  userId: string;
  sessionId?: string;
  locationId?: string;
}>('accessRevoked');

/** Makes the server that holds the hub's socket send it the stored configuration. */
export const hubConfigChanged = defineChannel<{ hubId: string }>(
  'hubConfigChanged',
);
