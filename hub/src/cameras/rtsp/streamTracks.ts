import { parse as parseSdp, parsePayloads } from 'sdp-transform';
import type { RtspClient } from './rtspClient';
import { getHeader } from './rtspMessage';

/** Payload types that need no `rtpmap` line (RFC 3551). */
const STATIC_ENCODINGS: Partial<Record<number, string>> = {
  0: 'PCMU/8000',
  8: 'PCMA/8000',
  26: 'JPEG/90000',
};

/** One encoding that a track of a stream offers. */
export interface TrackFormat {
  mediaType: string;
  direction: string | undefined;
  controlUrl: string;
  payloadType: number;
  /** Name and clock rate in upper case, such as `H264/90000`. */
  encoding: string | undefined;
}

interface StreamDescription {
  /** The URL of PLAY and TEARDOWN. */
  sessionUrl: string;
  formats: TrackFormat[];
}

/** Cameras expect a relative control to be appended, even after a query string. */
function resolveControlUrl(baseUrl: string, control = '*'): string {
  if (control === '*') {
    return baseUrl;
  }
  return /^rtsps?:\/\//i.test(control)
    ? control
    : `${baseUrl.replace(/\/$/, '')}/${control}`;
}

export function parseStreamDescription(
  sdp: string,
  baseUrl: string,
): StreamDescription {
  const session = parseSdp(sdp);
  const formats = session.media.flatMap(track =>
    parsePayloads(track.payloads ?? '').map(payloadType => {
      const rtpMap = track.rtp.find(({ payload }) => payload === payloadType);
      return {
        mediaType: track.type,
        direction: track.direction,
        controlUrl: resolveControlUrl(baseUrl, track.control),
        payloadType,
        encoding: rtpMap
          ? `${rtpMap.codec}/${rtpMap.rate}`.toUpperCase()
          : STATIC_ENCODINGS[payloadType],
      };
    }),
  );
  return { sessionUrl: resolveControlUrl(baseUrl, session.control), formats };
}

export async function describeStream(
  client: RtspClient,
  url: string,
  headers: Record<string, string> = {},
): Promise<StreamDescription> {
  const response = await client.sendRequest('DESCRIBE', url, {
    Accept: 'application/sdp',
    ...headers,
  });
  const baseUrl = getHeader(response, 'content-base') ?? url;
  return parseStreamDescription(response.body, baseUrl);
}
