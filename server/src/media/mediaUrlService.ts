import { addMilliseconds, type MediaUrl, MINUTE_MS } from '@lintel/domain';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import { ApiError, createNotFoundError, requireFound } from '../core/errors';
import { findEventMedia } from './clipQueries';
import {
  claimClipRecheck,
  selectLatestClipFile,
  updateClipRecheckTime,
} from './clipVersionQueries';
import { requireMediaAccess } from './mediaAccessService';
import { parseMediaKey } from './mediaKeys';
import {
  type ClipVersion,
  createMediaUrl,
  type MediaViewer,
} from './mediaUrls';
import { waitForUpload } from './pendingUpload';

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

async function getClipVersion(
  context: Context,
  eventId: string,
): Promise<ClipVersion> {
  const { db, storage, clock } = context;
  const [file] = await waitForUpload(context, eventId, () =>
    selectLatestClipFile(db, eventId),
  );
  if (!file) {
    throw (await findEventMedia(db, eventId))?.clipState === 'uploading'
      ? new ApiError(
          'conflict',
          'The video has not arrived from the camera yet.',
        )
      : createNotFoundError('clip');
  }
  const { name, ...version } = file;
  if (!(await storage.hasFile(name))) {
    // The event is hidden, not deleted: the volume may only be unmounted.
    await setClipRecheckTime(
      context,
      eventId,
      addMilliseconds(clock.now(), RECHECK_INTERVAL_MS),
    );
    throw createNotFoundError('clip');
  }
  return version;
}

export async function issueMediaUrl(
  context: Context,
  key: string,
  viewer: MediaViewer,
): Promise<MediaUrl> {
  const subject = requireFound(parseMediaKey(key), 'file');
  await requireMediaAccess(context, viewer, subject);
  const clipVersion =
    subject.kind === 'clip'
      ? await getClipVersion(context, subject.id)
      : undefined;
  return createMediaUrl(context, key, { viewer, clipVersion });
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
