import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import {
  claimClipRecheck,
  selectLatestClipFile,
  updateClipRecheckTime,
} from './clipVersionQueries';

const RECHECK_INTERVAL_MS = 10 * MINUTE_MS;

async function setClipRecheckTime(
  { db, bus }: Context,
  eventId: string,
  recheckAt: Date | null,
): Promise<void> {
  const event = await updateClipRecheckTime(db, eventId, recheckAt);
  if (event) {
    bus.publish(locationChanged, { ...event, topics: ['events'] });
  }
}

/** The event is hidden, not deleted, because the storage volume may only be unmounted. */
export function hideEventWithMissingClip(
  context: Context,
  eventId: string,
): Promise<void> {
  const recheckAt = addMilliseconds(context.clock.now(), RECHECK_INTERVAL_MS);
  return setClipRecheckTime(context, eventId, recheckAt);
}

/** Shows one hidden event again if its clip is back in storage. Resolves to false when none is due. */
export async function recheckMissingClip(context: Context): Promise<boolean> {
  const { db, storage, clock } = context;
  const now = clock.now();
  const event = await claimClipRecheck(
    db,
    addMilliseconds(now, RECHECK_INTERVAL_MS),
    now,
  );
  if (!event) {
    return false;
  }
  const [file] = await selectLatestClipFile(db, event.id);
  if (file && (await storage.hasFile(file.name))) {
    await setClipRecheckTime(context, event.id, null);
  }
  return true;
}
