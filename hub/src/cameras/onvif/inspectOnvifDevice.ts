import { z } from 'zod';
import { CameraError, type CameraFailure } from '../cameraError';
import type { Credentials } from '../credentials';
import { createOnvifClient, type OnvifClient } from './onvifClient';
import { RING_TOPIC_PATTERN } from './ringSubscription';

const DEVICE_SERVICE_PATH = '/onvif/device_service';
/** Reolink, TP-Link and others serve ONVIF away from port 80. */
const ALTERNATIVE_PORTS = [8000, 2020, 8080, 8899];
const FAILURES_BY_SPECIFICITY: CameraFailure[] = [
  'wrongPassword',
  'onvifUnavailable',
];

const deviceInformationSchema = z.object({
  manufacturer: z.coerce
    .string()
    .default('')
    // Some firmware reports the field's name as its value.
    .transform(name => (name === 'Manufacturer' ? '' : name)),
  model: z.coerce.string().default(''),
  firmwareVersion: z.coerce.string().default(''),
});

const profileSchema = z.object({
  $: z.object({ token: z.coerce.string() }),
  videoSourceConfiguration: z
    .object({ sourceToken: z.coerce.string() })
    .optional()
    .catch(undefined),
  videoEncoderConfiguration: z
    .object({ resolution: z.object({ width: z.number(), height: z.number() }) })
    .optional()
    .catch(undefined),
  PTZConfiguration: z.unknown().optional(),
});
type Profile = z.infer<typeof profileSchema>;

export interface VideoStream {
  url: string;
  pixelCount: number;
}

export interface OnvifDevice {
  deviceUrl: string;
  manufacturer: string;
  model: string;
  firmware: string;
  /** The streams of the first video source, from the highest resolution to the lowest. */
  streams: VideoStream[];
  hasPanTilt: boolean;
  hasRingTopic: boolean;
}

/** An address without a port or a path stands for the usual locations of the device service. */
export function listDeviceServiceUrls(address: string): string[] {
  const { href, origin, hostname, protocol, port, pathname } = new URL(address);
  if (pathname !== '/') {
    return [href];
  }
  const otherOrigins =
    port || protocol === 'https:'
      ? []
      : ALTERNATIVE_PORTS.map(otherPort => `http://${hostname}:${otherPort}`);
  return [origin, ...otherOrigins].map(base => base + DEVICE_SERVICE_PATH);
}

async function connectToDevice(
  address: string,
  credentials: Credentials,
): Promise<{ deviceUrl: string; client: OnvifClient }> {
  const attempts = listDeviceServiceUrls(address).map(async deviceUrl => {
    const client = createOnvifClient(deviceUrl, credentials);
    await client.callOperation(camera => camera.connect(), z.unknown());
    return { deviceUrl, client };
  });
  try {
    return await Promise.any(attempts);
  } catch (aggregate) {
    const errors: CameraError[] = (aggregate as AggregateError).errors;
    const [mostSpecific] = FAILURES_BY_SPECIFICITY.flatMap(failure =>
      errors.filter(error => error.failure === failure),
    );
    throw mostSpecific ?? errors[0];
  }
}

function countPixels({ videoEncoderConfiguration }: Profile): number {
  const { width = 0, height = 0 } = videoEncoderConfiguration?.resolution ?? {};
  return width * height;
}

/** A recorder or a multi-lens camera has several sources, whose streams must not be mixed. */
export function selectVideoProfiles(profiles: Profile[]): Profile[] {
  const videoProfiles = profiles.filter(profile => countPixels(profile) > 0);
  const sourceToken = videoProfiles[0]?.videoSourceConfiguration?.sourceToken;
  return videoProfiles
    .filter(
      profile => profile.videoSourceConfiguration?.sourceToken === sourceToken,
    )
    .sort((first, second) => countPixels(second) - countPixels(first));
}

/** Keeps the reported port and path, but not the host: it is wrong behind NAT, and would receive the password. */
export function resolveStreamUrl(
  reportedUri: string,
  deviceUrl: string,
): string {
  const url = URL.parse(reportedUri);
  if (!url || !/^rtsps?:$/.test(url.protocol)) {
    throw new CameraError('streamNotFound', 'The stream URI is not RTSP');
  }
  url.hostname = new URL(deviceUrl).hostname;
  url.username = '';
  url.password = '';
  return url.href;
}

async function fetchStreamUri(
  client: OnvifClient,
  profileToken: string,
): Promise<string> {
  const { uri } = await client.callOperation(
    // The library's promise types lose the overload that takes options.
    (camera: { getStreamUri(options: object): Promise<unknown> }) =>
      camera.getStreamUri({ profileToken }),
    z.object({ uri: z.string() }),
  );
  return uri;
}

/** Skips a profile that the camera lists but refuses, such as a disabled third stream. */
export async function fetchStreams(
  client: OnvifClient,
  profiles: Profile[],
  deviceUrl: string,
): Promise<VideoStream[]> {
  const streams: VideoStream[] = [];
  for (const profile of profiles) {
    try {
      const uri = await fetchStreamUri(client, profile.$.token);
      const url = resolveStreamUrl(uri, deviceUrl);
      streams.push({ url, pixelCount: countPixels(profile) });
    } catch (error) {
      if ((error as CameraError).failure !== 'onvifUnavailable') {
        throw error;
      }
    }
  }
  return streams;
}

export async function inspectOnvifDevice(
  address: string,
  credentials: Credentials,
): Promise<OnvifDevice> {
  const { deviceUrl, client } = await connectToDevice(address, credentials);
  const { manufacturer, model, firmwareVersion } = await client.callOperation(
    camera => camera.getDeviceInformation(),
    deviceInformationSchema,
  );
  const profiles = selectVideoProfiles(
    await client.callOperation(
      camera => camera.getProfiles(),
      z.array(profileSchema),
    ),
  );
  const streams = await fetchStreams(client, profiles, deviceUrl);
  // The event service is optional.
  const eventProperties = await client
    .callOperation(camera => camera.getEventProperties(), z.unknown())
    .catch(() => null);

  return {
    deviceUrl,
    manufacturer,
    model,
    firmware: firmwareVersion,
    streams,
    // A fixed camera with a zoom lens also has a PTZConfiguration, but without pan-tilt spaces.
    hasPanTilt: /PanTilt/i.test(JSON.stringify(profiles[0]?.PTZConfiguration)),
    hasRingTopic: RING_TOPIC_PATTERN.test(JSON.stringify(eventProperties)),
  };
}
