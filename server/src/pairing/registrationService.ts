import { addMilliseconds, HOUR_MS, type HubRegistration } from '@lintel/domain';
import { hubConfigChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { RateLimit } from '../core/rateLimiter';
import { hashToken } from '../core/tokens';
import {
  deleteExcessUnclaimedHubs,
  deleteUnclaimedHubs,
  insertHub,
} from './pairingQueries';

export const MAX_UNCLAIMED_HUBS = 10_000;
/** A deleted hub registers again when it next connects. */
const UNCLAIMED_HUB_TTL_MS = HOUR_MS;

export const REGISTRATION_LIMIT: RateLimit = {
  name: 'hubRegistration',
  maxCount: 120,
  windowMs: HOUR_MS,
  message: 'Too many hubs were registered from this network.',
};

/** Anyone can register, so the rate, the total and the lifetime of unclaimed hubs are limited. */
export async function registerHub(
  { db, bus, clock, rateLimiter }: Context,
  { token, claimToken, ...registration }: HubRegistration,
  clientAddress: string,
): Promise<void> {
  await rateLimiter.consume(REGISTRATION_LIMIT, clientAddress);
  const hub = {
    ...registration,
    tokenHash: hashToken(token),
    claimTokenHash: hashToken(claimToken),
  };
  await insertHub(db, hub, clock.now());
  // Refusing the new hub instead would let hubs that stay connected block all pairing.
  for (const deletedHub of await deleteExcessUnclaimedHubs(
    db,
    MAX_UNCLAIMED_HUBS,
  )) {
    bus.publish(hubConfigChanged, deletedHub);
  }
}

export function purgeUnclaimedHubs({ db, clock }: Context): Promise<void> {
  return deleteUnclaimedHubs(
    db,
    addMilliseconds(clock.now(), -UNCLAIMED_HUB_TTL_MS),
  );
}
