import { pipeline } from 'node:stream/promises';
import { MINUTE_MS } from '@lintel/domain';
import type { Request, Response } from 'express';
import { ApiError } from '../core/errors';
import type { ByteRange, MediaStorage } from '../core/storage/storage';
import type { StoredFile } from './fileQueries';
import { countBytes, readFiles } from './fileService';

/** Frees the file behind a paused player, which resumes with a Range request. */
const IDLE_TIMEOUT_MS = MINUTE_MS;
const UNSATISFIABLE_RANGE = -1;

/** Returns undefined, meaning the whole file, unless the request names exactly one byte range. */
function parseRange(
  request: Request,
  response: Response,
  byteCount: number,
): ByteRange | undefined {
  const ranges = request.range(byteCount, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${byteCount}`);
    throw new ApiError('invalidRange', `The file has ${byteCount} bytes.`);
  }
  return Array.isArray(ranges) && ranges.type === 'bytes' && ranges.length === 1
    ? ranges[0]
    : undefined;
}

/** Answers with the concatenation of `files`, or with the requested range of it. */
export async function sendFiles(
  storage: MediaStorage,
  files: StoredFile[],
  headers: Record<string, string>,
  request: Request,
  response: Response,
): Promise<void> {
  const byteCount = countBytes(files);
  const range = parseRange(request, response, byteCount);
  const content = readFiles(storage, files, range);
  // Read before the headers are sent, so that a storage failure can still get an error status.
  const { value: firstBytes } = await content.next();

  response.setTimeout(IDLE_TIMEOUT_MS);
  // A truncated file then fails the download instead of stalling it.
  response.strictContentLength = true;
  response.writeHead(range ? 206 : 200, {
    ...headers,
    'Accept-Ranges': 'bytes',
    'Content-Length': range ? range.end - range.start + 1 : byteCount,
    ...(range && {
      'Content-Range': `bytes ${range.start}-${range.end}/${byteCount}`,
    }),
    // Otherwise nginx would buffer the whole file and keep serving it after a revocation.
    'X-Accel-Buffering': 'no',
  });
  try {
    response.write(firstBytes);
    await pipeline(request.method === 'HEAD' ? [] : content, response);
  } catch (error) {
    // Players routinely close a response before its end.
    if (
      (error as NodeJS.ErrnoException).code !== 'ERR_STREAM_PREMATURE_CLOSE'
    ) {
      throw error;
    }
  } finally {
    await content.return(null);
  }
}
