import type { CameraConnection } from './cameraConnection';
import { CameraError } from './cameraError';
import type { Credentials } from './credentials';
import type { VideoStream } from './onvif/inspectOnvifDevice';
import { verifyVideoStream } from './rtsp/probeStream';

/** Enough for detection. A larger sub-stream costs CPU and does not help a slow uplink. */
const PREFERRED_SUB_STREAM_PIXELS = 640 * 360;

/** When none of `streams` works, rejects with the first one's error. */
export async function filterWorkingStreams(
  streams: VideoStream[],
  credentials: Credentials,
): Promise<VideoStream[]> {
  const results = await Promise.allSettled(
    streams.map(({ url }) => verifyVideoStream(url, credentials)),
  );
  const workingStreams = streams.filter(
    (_stream, index) => results[index]?.status === 'fulfilled',
  );
  if (workingStreams.length === 0 && results[0]?.status === 'rejected') {
    throw results[0].reason;
  }
  return workingStreams;
}

/** `streams` are ordered from the highest resolution to the lowest. */
export function selectStreams(
  streams: VideoStream[],
): Pick<CameraConnection, 'mainStreamUrl' | 'subStreamUrl'> {
  const [main, ...others] = streams;
  if (!main) {
    throw new CameraError('streamNotFound', 'No profiles');
  }
  const smaller = others.filter(
    ({ pixelCount }) => pixelCount < main.pixelCount,
  );
  const sub =
    smaller.findLast(
      ({ pixelCount }) => pixelCount >= PREFERRED_SUB_STREAM_PIXELS,
    ) ??
    smaller[0] ??
    others[0];
  return { mainStreamUrl: main.url, subStreamUrl: sub?.url ?? null };
}
