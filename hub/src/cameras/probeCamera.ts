import type { CameraDescription, CameraLogin } from '@lintel/domain';
import type { CameraConnection, CameraFeatures } from './cameraConnection';
import { CameraError } from './cameraError';
import type { Credentials } from './credentials';
import { formatModelName } from './onvif/discovery';
import { inspectOnvifDevice } from './onvif/inspectOnvifDevice';
import { hasBackchannel, verifyVideoStream } from './rtsp/probeStream';
import { probeVendorApi } from './vendors/vendors';

export interface ProbedCamera {
  connection: CameraConnection;
  description: CameraDescription;
}

/** Returns the first two of `urls` that work. Without any, rejects with the first one's error. */
async function selectStreams(
  urls: string[],
  credentials: Credentials,
): Promise<Pick<CameraConnection, 'mainStreamUrl' | 'subStreamUrl'>> {
  const results = await Promise.allSettled(
    urls.map(url => verifyVideoStream(url, credentials)),
  );
  const [mainStreamUrl, subStreamUrl = null] = urls.filter(
    (_url, index) => results[index]?.status === 'fulfilled',
  );
  if (!mainStreamUrl) {
    const failure = results.find(result => result.status === 'rejected');
    throw failure?.reason ?? new CameraError('streamNotFound', 'No profiles');
  }
  return { mainStreamUrl, subStreamUrl };
}

/** Finds a camera's streams and features. Rejects with a CameraError that names the cause. */
export async function probeCamera({
  address,
  ...credentials
}: CameraLogin): Promise<ProbedCamera> {
  if (!URL.canParse(address)) {
    throw new CameraError('unreachable', 'Invalid host or port');
  }
  const device = address.startsWith('rtsp')
    ? null
    : await inspectOnvifDevice(address, credentials);
  const streams = await selectStreams(
    device?.streamUrls ?? [address],
    credentials,
  );
  const [talk, vendor] = await Promise.all([
    hasBackchannel(streams.mainStreamUrl, credentials),
    device && probeVendorApi(device, credentials),
  ]);
  const features: CameraFeatures = {
    talk,
    siren: false,
    light: false,
    battery: false,
    ring: device?.hasRingTopic ?? false,
    panTilt: device?.hasPanTilt ?? false,
    ...vendor?.features,
  };

  return {
    connection: {
      ...credentials,
      ...streams,
      onvifUrl: device?.deviceUrl ?? null,
      vendorApi: vendor?.endpoint ?? null,
      features,
    },
    description: {
      model: device
        ? formatModelName(device.manufacturer, device.model)
        : 'RTSP camera',
      firmware: device?.firmware ?? '',
      supportsZones: !features.panTilt,
      supportsRing: features.ring,
      capabilities: { talk, siren: features.siren, light: features.light },
    },
  };
}
