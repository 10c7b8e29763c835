import type { MediaUrl } from '@lintel/domain';
import type { Context } from '../core/context';
import { ApiError, createNotFoundError, requireFound } from '../core/errors';
import { findEventMedia } from './clipQueries';
import { ensureRemuxedClip } from './clipRemuxService';
import {
  type LatestClipFile,
  selectLatestClipFile,
} from './clipVersionQueries';
import { requireMediaAccess } from './mediaAccessService';
import { parseMediaKey } from './mediaKeys';
import {
  type ClipVersion,
  createMediaUrl,
  type MediaViewer,
} from './mediaUrls';
import { hideEventWithMissingClip } from './missingClipService';
import { waitForUpload } from './pendingUpload';

/** Bounds the storage that the viewers of one uploading clip can use. */
const MAX_REMUXES_PER_CLIP = 30;

async function getLatestClipFile(
  context: Context,
  eventId: string,
): Promise<LatestClipFile> {
  const { db, storage } = context;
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
  if (!(await storage.hasFile(file.name))) {
    await hideEventWithMissingClip(context, eventId);
    throw createNotFoundError('clip');
  }
  return file;
}

/**
 * An uploading clip is remuxed for its viewer, because Android's player cannot seek in bare
 * fragments. When that would have to wait, or fails, the viewer gets the fragments.
 */
async function getClipVersion(
  context: Context,
  eventId: string,
): Promise<ClipVersion> {
  const { kind, chunkIndex, isUploading, remuxCount } = await getLatestClipFile(
    context,
    eventId,
  );
  const shouldRemux =
    kind === 'chunk' &&
    isUploading &&
    remuxCount < MAX_REMUXES_PER_CLIP &&
    context.remuxer.limitConcurrency.pendingCount === 0;
  try {
    if (
      shouldRemux &&
      (await ensureRemuxedClip(context, eventId, chunkIndex))
    ) {
      return { kind: 'clip', chunkIndex };
    }
  } catch (err) {
    context.logger.warn({ err, eventId }, 'Could not remux an uploading clip');
  }
  return { kind, chunkIndex };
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
