import alawmulaw from 'alawmulaw';
import type { TalkChannel } from '../cameraDriver';
import { CameraError } from '../cameraError';
import type { Credentials } from '../credentials';
import { createRtpPacketizer } from './rtpPacketizer';
import { RtspClient } from './rtspClient';
import { getHeader } from './rtspMessage';
import { createSampleBatcher } from './sampleBatcher';
import { describeStream, type TrackFormat } from './streamTracks';

export const BACKCHANNEL_HEADERS = {
  Require: 'www.onvif.org/ver20/backchannel',
};

/** Cameras end a session after 30 to 60 s without a request. */
const KEEPALIVE_INTERVAL_MS = 15_000;

/** In order of preference. */
const TALK_CODECS = [
  { encoding: 'PCMU/8000', encode: alawmulaw.mulaw.encode },
  { encoding: 'PCMA/8000', encode: alawmulaw.alaw.encode },
];

interface BackchannelFormat extends TrackFormat {
  encode(samples: Int16Array): Uint8Array;
}

export function findBackchannelFormat(
  formats: TrackFormat[],
): BackchannelFormat | undefined {
  const sendOnly = formats.filter(format => format.direction === 'sendonly');
  // A server that marks its video `sendonly` describes its own direction, not the client's.
  if (sendOnly.some(format => format.mediaType === 'video')) {
    return undefined;
  }
  return TALK_CODECS.flatMap(({ encoding, encode }) =>
    sendOnly
      .filter(format => format.encoding === encoding)
      .map(format => ({ ...format, encode })),
  )[0];
}

/**
 * Also sets up the camera's own tracks, whose packets are discarded. GStreamer's server
 * puts a session into an error state when one of its sources has no receiver.
 */
async function setUpTracks(
  client: RtspClient,
  formats: TrackFormat[],
  backchannel: TrackFormat,
): Promise<{ sessionId: string | undefined; channel: number }> {
  const cameraFormats = formats.filter(
    ({ direction, mediaType }) =>
      direction !== 'sendonly' && ['video', 'audio'].includes(mediaType),
  );
  const controlUrls = new Set(
    [...cameraFormats, backchannel].map(format => format.controlUrl),
  );
  let sessionId: string | undefined;
  let channel = 0;
  for (const [index, controlUrl] of [...controlUrls].entries()) {
    const requestedChannel = 2 * index;
    const response = await client.sendRequest('SETUP', controlUrl, {
      ...BACKCHANNEL_HEADERS,
      Session: sessionId,
      Transport: `RTP/AVP/TCP;unicast;interleaved=${requestedChannel}-${requestedChannel + 1}`,
    });
    sessionId = getHeader(response, 'session')?.split(';')[0] ?? sessionId;
    // The camera may assign other channels than the requested ones.
    const transport = getHeader(response, 'transport') ?? '';
    channel = Number(
      /interleaved=(\d+)/.exec(transport)?.[1] ?? requestedChannel,
    );
  }
  return { sessionId, channel };
}

async function startSession(
  client: RtspClient,
  url: string,
): Promise<TalkChannel> {
  const stream = await describeStream(client, url, BACKCHANNEL_HEADERS);
  const format = findBackchannelFormat(stream.formats);
  if (!format) {
    throw new CameraError('unsupportedControl', 'No G.711 backchannel');
  }
  const { sessionId, channel } = await setUpTracks(
    client,
    stream.formats,
    format,
  );
  const packetize = createRtpPacketizer(channel, format.payloadType);
  const sendSessionRequest = (method: string): Promise<unknown> =>
    client.sendRequest(method, stream.sessionUrl, {
      ...BACKCHANNEL_HEADERS,
      Session: sessionId,
    });

  await sendSessionRequest('PLAY');
  const keepalive = setInterval(() => {
    sendSessionRequest('OPTIONS').catch(() => client.close());
  }, KEEPALIVE_INTERVAL_MS);
  const closed = client.closed.then(() => clearInterval(keepalive));
  const batcher = createSampleBatcher((samples, timestamp) =>
    client.sendPacket(
      packetize(format.encode(samples), timestamp, timestamp === 0),
    ),
  );

  return {
    writeSamples: batcher.writeSamples,
    closed,
    async close() {
      batcher.flushSamples();
      // Closing the socket also ends the session, so a failed TEARDOWN is harmless.
      await sendSessionRequest('TEARDOWN').catch(() => undefined);
      client.close();
      await closed;
    },
  };
}

/** Opens the audio backchannel of the ONVIF Streaming Specification, section 5.3. */
export async function openBackchannel(
  url: string,
  credentials: Credentials,
): Promise<TalkChannel> {
  const client = new RtspClient(url, credentials);
  try {
    return await startSession(client, url);
  } catch (error) {
    client.close();
    throw error;
  }
}
