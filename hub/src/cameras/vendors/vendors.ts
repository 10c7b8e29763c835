import type { CameraFeatures, VendorEndpoint } from '../cameraConnection';
import type { Credentials } from '../credentials';
import type { OnvifDevice } from '../onvif/inspectOnvifDevice';
import { createDahuaApi } from './dahuaApi';
import { createReolinkApi } from './reolinkApi';
import type { VendorApi } from './vendorApi';

const REOLINK_ONVIF_PORT = '8000';
const API_FACTORIES = { reolink: createReolinkApi, dahua: createDahuaApi };

export function createVendorApi(
  { vendor, origin }: VendorEndpoint,
  credentials: Credentials,
): VendorApi {
  return API_FACTORIES[vendor](origin, credentials);
}

/** The endpoints to try, in order of preference. */
export function listVendorEndpoints({
  deviceUrl,
  manufacturer,
  model,
}: Pick<
  OnvifDevice,
  'deviceUrl' | 'manufacturer' | 'model'
>): VendorEndpoint[] {
  const { origin, hostname, port } = new URL(deviceUrl);
  if (/amcrest|dahua|lorex/i.test(manufacturer)) {
    return [{ vendor: 'dahua', origin }];
  }
  // Some of Reolink's firmware names no manufacturer.
  const isReolink = manufacturer
    ? /reolink/i.test(manufacturer)
    : port === REOLINK_ONVIF_PORT;
  if (isReolink || /reolink/i.test(model)) {
    const origins =
      port === REOLINK_ONVIF_PORT
        ? [`https://${hostname}`, `http://${hostname}`]
        : [origin];
    return origins.map(apiOrigin => ({ vendor: 'reolink', origin: apiOrigin }));
  }
  return [];
}

/** Returns null for other manufacturers, and when the interface is turned off. */
export async function probeVendorApi(
  device: OnvifDevice,
  credentials: Credentials,
): Promise<{
  endpoint: VendorEndpoint;
  features: Partial<CameraFeatures>;
} | null> {
  for (const endpoint of listVendorEndpoints(device)) {
    const features = await createVendorApi(endpoint, credentials)
      .detectFeatures()
      .catch(() => null);
    if (features) {
      return { endpoint, features };
    }
  }
  return null;
}
