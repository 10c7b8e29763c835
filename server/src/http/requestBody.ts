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

/** A null property counts as omitted. No request schema has a nullable field. */
export async function readJsonBody(request: Request): Promise<unknown> {
  const text = await readTextBody(request);
  try {
    return JSON.parse(text, (_key, value: unknown) => value ?? undefined);
  } catch {
    throw new ApiError('validation', 'The request body is not valid JSON.');
  }
}

export async function readBinaryBody(
  request: Request,
  contentType: string,
  maxBytes: number,
): Promise<Buffer> {
  const bytes = await readBytes(request, maxBytes);
  if (bytes.length === 0 || !request.is(contentType)) {
    throw new ApiError(
      'validation',
      `Expected a body with Content-Type ${contentType}.`,
    );
  }
  return bytes;
}
