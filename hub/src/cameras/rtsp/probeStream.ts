import { CameraError } from '../cameraError';
import type { Credentials } from '../credentials';
import { BACKCHANNEL_HEADERS, findBackchannelFormat } from './backchannel';
import { RtspClient } from './rtspClient';
import { describeStream, type TrackFormat } from './streamTracks';

const SUPPORTED_VIDEO_PATTERN = /^(H264|H265)\//;

async function fetchTrackFormats(
  url: string,
  credentials: Credentials,
  headers?: Record<string, string>,
): Promise<TrackFormat[]> {
  const client = new RtspClient(url, credentials);
  try {
    return (await describeStream(client, url, headers)).formats;
  } finally {
    client.close();
  }
}

/** Rejects with a CameraError unless `url` offers video that the hub can record. */
export async function verifyVideoStream(
  url: string,
  credentials: Credentials,
): Promise<void> {
  const formats = await fetchTrackFormats(url, credentials);
  const video = formats.find(format => format.mediaType === 'video');
  if (!video) {
    throw new CameraError('streamNotFound', 'No video track');
  }
  if (!SUPPORTED_VIDEO_PATTERN.test(video.encoding ?? '')) {
    throw new CameraError('unsupportedCodec');
  }
}

/** A camera without a backchannel answers 551, ignores the header, or drops the connection. */
export async function hasBackchannel(
  url: string,
  credentials: Credentials,
): Promise<boolean> {
  return fetchTrackFormats(url, credentials, BACKCHANNEL_HEADERS).then(
    formats => findBackchannelFormat(formats) !== undefined,
    () => false,
  );
}
