import { SECOND_MS } from '@lintel/domain';
import type { Request, Response } from 'express';
import type { Context } from '../core/context';
import { ApiError, createNotFoundError, requireFound } from '../core/errors';
import { FileMissingError } from '../core/storage/storage';
import { type FileRole, selectFiles, type StoredFile } from './fileQueries';
import { sendFiles } from './fileResponse';
import { requireMediaAccess } from './mediaAccessService';
import { parseMediaKey } from './mediaKeys';
import { verifyUrlSignature } from './mediaUrls';
import { waitForUpload } from './pendingUpload';

const ACCESS_CHECK_INTERVAL_MS = SECOND_MS;

const CLIP_HEADERS = {
  'Content-Type': 'video/mp4',
  'Cache-Control': 'no-store',
};
const IMAGE_HEADERS = {
  'Content-Type': 'image/jpeg',
  'Cache-Control': 'private, max-age=300',
};

function listFiles(context: Context, role: FileRole): Promise<StoredFile[]> {
  return role.kind === 'thumbnail'
    ? waitForUpload(context, role.id, () => selectFiles(context.db, role))
    : selectFiles(context.db, role);
}

export async function downloadMedia(
  context: Context,
  { key, signature }: { key: string; signature: string },
  request: Request,
  response: Response,
): Promise<void> {
  const claims = verifyUrlSignature(context, key, signature);
  if (!claims) {
    throw new ApiError('forbidden', 'This link has expired.');
  }
  const subject = requireFound(parseMediaKey(key), 'file');
  await requireMediaAccess(context, claims.viewer, subject);
  const files = await listFiles(context, { ...subject, ...claims.clipVersion });
  if (files.length === 0) {
    throw createNotFoundError(subject.kind);
  }

  const accessTimer = setInterval(() => {
    // A reset also discards the bytes that the kernel has yet to send.
    requireMediaAccess(context, claims.viewer, subject).catch(() =>
      response.socket?.resetAndDestroy(),
    );
  }, ACCESS_CHECK_INTERVAL_MS);
  try {
    const headers = subject.kind === 'clip' ? CLIP_HEADERS : IMAGE_HEADERS;
    await sendFiles(context.storage, files, headers, request, response);
  } catch (error) {
    throw error instanceof FileMissingError
      ? createNotFoundError(subject.kind)
      : error;
  } finally {
    clearInterval(accessTimer);
  }
}
