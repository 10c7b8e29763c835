import { addAbortListener } from 'node:events';
import { buildRoutePath, routes, type Route } from '@lintel/domain';
import type { ServerCredentials } from './serverSocket';

const UPLOAD_TIMEOUT_MS = 60_000;

export class UploadError extends Error {
  constructor(
    route: Route,
    readonly status: number,
  ) {
    super(`${route.method} ${route.path} returned status ${status}.`);
  }
}

export function hasUploadStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof UploadError && statuses.includes(error.status);
}

export interface MediaClient {
  uploadSnapshot(deviceId: string, jpeg: Buffer): Promise<void>;
  uploadThumbnail(eventId: string, jpeg: Buffer): Promise<void>;
  uploadClipChunk(eventId: string, index: number, chunk: Buffer): Promise<void>;
  completeClip(eventId: string, chunkCount: number): Promise<void>;
}

export function createMediaClient(
  { serverUrl, token }: ServerCredentials,
  signal: AbortSignal,
): MediaClient {
  async function sendRequest(
    route: Route,
    params: Record<string, unknown>,
    body: Buffer | string,
  ): Promise<void> {
    // AbortSignal.any is avoided: on Node 20 it leaks an entry per call on a long-lived signal.
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), UPLOAD_TIMEOUT_MS);
    const abortListener = addAbortListener(signal, () => controller.abort());
    try {
      const response = await fetch(
        serverUrl + buildRoutePath(route, { params }),
        {
          method: route.method,
          headers: {
            authorization: `Bearer ${token}`,
            'content-type': route.binaryBody ?? 'application/json',
          },
          body,
          signal: controller.signal,
        },
      );
      await response.arrayBuffer();
      if (!response.ok) {
        throw new UploadError(route, response.status);
      }
    } finally {
      clearTimeout(timer);
      abortListener[Symbol.dispose]();
    }
  }

  return {
    uploadSnapshot: (deviceId, jpeg) =>
      sendRequest(routes.uploadSnapshot, { deviceId }, jpeg),
    uploadThumbnail: (eventId, jpeg) =>
      sendRequest(routes.uploadThumbnail, { eventId }, jpeg),
    uploadClipChunk: (eventId, index, chunk) =>
      sendRequest(routes.uploadClipChunk, { eventId, index }, chunk),
    completeClip: (eventId, chunkCount) =>
      sendRequest(
        routes.completeClip,
        { eventId },
        JSON.stringify({ chunkCount }),
      ),
  };
}
