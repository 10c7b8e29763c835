import type { CameraDescription, CameraLogin } from '@lintel/domain';
import type { CameraConnection, CameraFeatures } from './cameraConnection';
import { CameraError } from './cameraError';
import { exceedsFfmpegLimit } from './credentials';
import { formatModelName } from './onvif/discovery';
import { inspectOnvifDevice } from './onvif/inspectOnvifDevice';
import { hasBackchannel } from './rtsp/probeStream';
import { filterWorkingStreams, selectStreams } from './streamSelection';
import { probeVendorApi } from './vendors/vendors';

export interface ProbedCamera {
  connection: CameraConnection;
  description: CameraDescription;
}

/** Finds a camera's streams and features. Rejects with a CameraError that names the cause. */
export async function probeCamera({
  address,
  ...credentials
}: CameraLogin): Promise<ProbedCamera> {
  if (!URL.canParse(address)) {
    throw new CameraError('unreachable', 'Invalid host or port');
  }
  if (exceedsFfmpegLimit(credentials)) {
    throw new CameraError('passwordTooLong');
  }
  const device = address.startsWith('rtsp')
    ? null
    : await inspectOnvifDevice(address, credentials);
  const candidates = device?.streams ?? [{ url: address, pixelCount: 0 }];
  const streams = selectStreams(
    await filterWorkingStreams(candidates, credentials),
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
