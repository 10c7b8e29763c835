import { addMilliseconds, MAX_CLIP_BYTES, MINUTE_MS } from '@lintel/domain';
import type { Context } from '../core/context';
import { ApiError, requireFound } from '../core/errors';
import { FileMissingError } from '../core/storage/storage';
import {
  addUploadedChunk,
  deleteUpload,
  findHubEventMedia,
  lockEventMedia,
} from './clipQueries';
import { finalizeClip, setClipState } from './clipRemuxService';
import { storeFile } from './fileService';
import { consumeUploadQuota } from './uploadQuotaService';

/** A hub that sends no chunk for this long may have been destroyed. */
const UPLOAD_TIMEOUT_MS = MINUTE_MS;

/** On 409 the hub starts again from chunk 0. */
function createMissingChunkError(index: number): ApiError {
  return new ApiError('conflict', `Expected chunk ${index} of this clip.`);
}

export async function storeClipChunk(
  context: Context,
  hubId: string,
  { eventId, index }: { eventId: string; index: number },
  chunk: Buffer,
): Promise<void> {
  const media = requireFound(
    await findHubEventMedia(context.db, hubId, eventId),
    'event',
  );
  if (index < media.chunkCount) {
    return;
  }
  if (media.clipState === 'none' || media.isCompleted) {
    throw new ApiError('gone', 'This event accepts no more video.');
  }
  if (index > media.chunkCount) {
    throw createMissingChunkError(media.chunkCount);
  }
  if (media.byteCount + chunk.length > MAX_CLIP_BYTES) {
    throw new ApiError('tooLarge', `The clip exceeds ${MAX_CLIP_BYTES} bytes.`);
  }

  await consumeUploadQuota(context, media, chunk.length);
  const role = { kind: 'chunk', id: eventId, chunkIndex: index } as const;
  await storeFile(context, role, chunk, async tx => {
    const locked = requireFound(await lockEventMedia(tx, eventId), 'event');
    if (locked.chunkCount !== index) {
      return false;
    }
    const timeoutAt = addMilliseconds(context.clock.now(), UPLOAD_TIMEOUT_MS);
    await addUploadedChunk(tx, eventId, chunk.length, timeoutAt);
    await setClipState(tx, locked, 'uploading');
    return true;
  });
}

/** Resolves only when the final clip is stored, because the hub then deletes its copy. */
export async function completeClip(
  context: Context,
  hubId: string,
  { eventId, chunkCount }: { eventId: string; chunkCount: number },
): Promise<void> {
  const { db } = context;
  const media = requireFound(
    await findHubEventMedia(db, hubId, eventId),
    'event',
  );
  if (media.clipState === 'none' || media.isCompleted) {
    return;
  }
  if (chunkCount > media.chunkCount) {
    throw createMissingChunkError(media.chunkCount);
  }
  try {
    await finalizeClip(context, eventId, { isCompleted: true });
  } catch (error) {
    if (!(error instanceof FileMissingError)) {
      throw error;
    }
    await db.runTransaction(async tx => {
      await lockEventMedia(tx, eventId);
      await deleteUpload(tx, eventId);
    });
    throw createMissingChunkError(0);
  }
}
