import type { IncomingHttpHeaders } from 'node:http';
import { HLS_CONTENT_TYPE } from '@lintel/domain';
import { ApiError, requireFound } from '../core/errors';
import type { LiveRelay } from './liveRelay';
import { buildPlainPlaylist } from './playlists';

/** Set by the reverse proxy to the protocol that the client uses, such as `HTTP/2.0`. */
export const CLIENT_PROTOCOL_HEADER = 'x-forwarded-http-version';
const MAX_SEGMENTS_AHEAD = 2;

export interface LiveFile {
  contentType: string;
  /** Shared with other viewers, so a slow viewer costs no copy. */
  chunks: Buffer[];
}

interface FileRequest {
  fileName: string;
  query: { _HLS_msn?: number; _HLS_part?: number };
  headers: IncomingHttpHeaders;
}

export function createPlaylistFile(playlist: string): LiveFile {
  return {
    contentType: HLS_CONTENT_TYPE,
    chunks: [Buffer.from(playlist)],
  };
}

/** Apple's players accept Low-Latency HLS only over HTTP/2 or later. */
function supportsLowLatency(headers: IncomingHttpHeaders): boolean {
  const isApplePlayer = headers['user-agent']?.includes('AppleCoreMedia');
  return (
    !isApplePlayer ||
    /^HTTP\/[23]/.test(String(headers[CLIENT_PROTOCOL_HEADER]))
  );
}

async function readMediaPlaylist(
  relay: LiveRelay,
  { query, headers }: FileRequest,
): Promise<string> {
  const { index } = relay;
  if (!supportsLowLatency(headers)) {
    return buildPlainPlaylist(index);
  }

  const { _HLS_msn: segmentNumber, _HLS_part: partIndex } = query;
  if (segmentNumber !== undefined) {
    if (segmentNumber > index.currentSegment.number + MAX_SEGMENTS_AHEAD) {
      throw new ApiError(
        'validation',
        `_HLS_msn is more than ${MAX_SEGMENTS_AHEAD} segments ahead.`,
      );
    }
    await relay.waitForIndex(() => index.hasReached(segmentNumber, partIndex));
  } else if (partIndex !== undefined) {
    throw new ApiError('validation', '_HLS_part requires _HLS_msn.');
  }
  return relay.getLowLatencyPlaylist();
}

async function readMediaChunks(
  relay: LiveRelay,
  fileName: string,
): Promise<Buffer[]> {
  const [kind, number] = fileName.split(/[-.]/);
  if (kind === 'init') {
    return [Buffer.from(relay.description.initSegment, 'base64')];
  }
  if (kind === 'part') {
    return [await relay.readPart(Number(number))];
  }
  const segment = relay.index.completeSegments.find(
    candidate => candidate.number === Number(number),
  );
  return Promise.all(
    requireFound(segment, 'segment').parts.map(({ id }) => relay.readPart(id)),
  );
}

export async function readLiveFile(
  relay: LiveRelay,
  request: FileRequest,
): Promise<LiveFile> {
  relay.recordViewerRequest();
  return request.fileName === 'media.m3u8'
    ? createPlaylistFile(await readMediaPlaylist(relay, request))
    : {
        contentType: 'video/mp4',
        chunks: await readMediaChunks(relay, request.fileName),
      };
}
