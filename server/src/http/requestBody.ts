import { MAX_CLIP_CHUNK_BYTES, MAX_IMAGE_BYTES } from '@lintel/domain';
import type { Request } from 'express';
// Unlike Express's parsers, raw-body rejects at the limit without draining the rest first.
import readRawBody from 'raw-body';
import { ApiError } from '../core/errors';

const MAX_JSON_BYTES = 64 * 1024;

function readBytes(request: Request, limit: number): Promise<Buffer> {
  return readRawBody(request, {
    limit,
    length: request.headers['content-length'],
  });
}

export async function readTextBody(request: Request): Promise<string> {
  return new TextDecoder().decode(await readBytes(request, MAX_JSON_BYTES));
}

export async function readJsonBody(request: Request): Promise<unknown> {
  const text = await readTextBody(request);
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('validation', 'The request body is not valid JSON.');
  }
}

export async function readBinaryBody(
  request: Request,
  contentType: string,
): Promise<Buffer> {
  const bytes = await readBytes(
    request,
    contentType.startsWith('image/') ? MAX_IMAGE_BYTES : MAX_CLIP_CHUNK_BYTES,
  );
  if (bytes.length === 0 || !request.is(contentType)) {
    throw new ApiError(
      'validation',
      `Expected a body with Content-Type ${contentType}.`,
    );
  }
  return bytes;
}
