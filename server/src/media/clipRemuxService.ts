import { addMilliseconds, MINUTE_MS } from '@lintel/domain';
import { locationChanged } from '../core/changes';
import type { Context } from '../core/context';
import type { Transaction } from '../core/db/database';
import { FileMissingError } from '../core/storage/storage';
import {
  claimTimedOutUpload,
  type EventMedia,
  findEventMedia,
  lockEventMedia,
  settleUpload,
  updateClipState,
} from './clipQueries';
import { selectFiles } from './fileQueries';
import { countBytes, readFiles, storeFile } from './fileService';
import { MAX_URL_LIFETIME_MS } from './mediaUrls';

const RETRY_DELAY_MS = 2 * MINUTE_MS;

export async function setClipState(
  tx: Transaction,
  { eventId, locationId, clipState }: EventMedia,
  newState: EventMedia['clipState'],
): Promise<void> {
  if (newState !== clipState) {
    await updateClipState(tx, eventId, newState);
    tx.publish(locationChanged, { locationId, topics: ['events'] });
  }
}

async function readChunks(
  { db, storage }: Context,
  eventId: string,
  chunkIndex: number,
): Promise<ArrayBuffer> {
  const chunks = await selectFiles(db, {
    kind: 'chunk',
    id: eventId,
    chunkIndex,
  });
  const content = new Uint8Array(countBytes(chunks));
  let offset = 0;
  for await (const bytes of readFiles(storage, chunks)) {
    content.set(bytes, offset);
    offset += bytes.length;
  }
  return content.buffer;
}

/** Stores chunks 0 to `chunkIndex` as one seekable MP4. Resolves to false when they are malformed. */
export function ensureRemuxedClip(
  context: Context,
  eventId: string,
  chunkIndex: number,
): Promise<boolean> {
  const { db, remuxer, logger } = context;
  const role = { kind: 'clip', id: eventId, chunkIndex } as const;
  return remuxer.limitConcurrency(async () => {
    if ((await selectFiles(db, role)).length > 0) {
      return true;
    }
    const result = await remuxer.remuxClip(
      await readChunks(context, eventId, chunkIndex),
    );
    if ('failure' in result) {
      logger.warn(
        { eventId, ...result },
        'Remux failed, so the clip is served as uploaded',
      );
      return false;
    }
    await storeFile(
      context,
      role,
      new Uint8Array(result),
      async tx =>
        (await lockEventMedia(tx, eventId)) !== null &&
        (await selectFiles(tx, role)).length === 0,
    );
    return true;
  });
}

export async function finalizeClip(
  context: Context,
  eventId: string,
  { isCompleted }: { isCompleted: boolean },
): Promise<void> {
  const { db, clock } = context;
  const chunkCount = (await findEventMedia(db, eventId))?.chunkCount ?? 0;
  if (chunkCount > 0) {
    await ensureRemuxedClip(context, eventId, chunkCount - 1);
  }
  await db.runTransaction(async tx => {
    const media = await lockEventMedia(tx, eventId);
    // The count differs when the hub resumed the upload during the remux.
    if (media?.chunkCount === chunkCount) {
      const expiresAt = addMilliseconds(clock.now(), MAX_URL_LIFETIME_MS);
      await settleUpload(tx, eventId, isCompleted, expiresAt);
      await setClipState(tx, media, chunkCount > 0 ? 'ready' : 'none');
    }
  });
}

/** Finalizes one clip whose hub has stopped uploading. Resolves to false when there is none. */
export async function finalizeTimedOutClip(context: Context): Promise<boolean> {
  const now = context.clock.now();
  const upload = await claimTimedOutUpload(
    context.db,
    addMilliseconds(now, RETRY_DELAY_MS),
    now,
  );
  if (!upload) {
    return false;
  }
  try {
    await finalizeClip(context, upload.eventId, { isCompleted: false });
  } catch (err) {
    if (!(err instanceof FileMissingError)) {
      throw err;
    }
    // It is retried later. Ending the sweep here would delay every clip behind it.
    context.logger.warn({ err, ...upload }, 'A stored chunk is missing');
  }
  return true;
}
