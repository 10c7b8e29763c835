import type { Logger } from 'pino';
import type { CameraConnection } from './cameraConnection';
import type { CameraDriver } from './cameraDriver';
import { CameraError } from './cameraError';
import { addCredentialsToUrl } from './credentials';
import { type EventWatcher, startEventWatchers } from './eventWatcher';
import { createOnvifRingWatcher } from './onvif/ringSubscription';
import { openBackchannel } from './rtsp/backchannel';
import type { VendorApi } from './vendors/vendorApi';
import { createVendorApi } from './vendors/vendors';

function rejectControl(): Promise<never> {
  return Promise.reject(new CameraError('unsupportedControl'));
}

function listEventWatchers(
  connection: CameraConnection,
  vendorApi: VendorApi | null,
): EventWatcher[] {
  const { features, onvifUrl } = connection;
  const watchers: EventWatcher[] = [];
  if (features.ring && onvifUrl) {
    watchers.push(
      vendorApi?.watchRings ?? createOnvifRingWatcher(onvifUrl, connection),
    );
  }
  if (features.battery && vendorApi?.watchBattery) {
    watchers.push(vendorApi.watchBattery);
  }
  return watchers;
}

/** Combines the protocols that the probe found: RTSP, then ONVIF, then the manufacturer's own. */
export function createCameraDriver(
  connection: CameraConnection,
  logger: Logger,
): CameraDriver {
  const { mainStreamUrl, subStreamUrl } = connection;
  const { talk, siren, light } = connection.features;
  const vendorApi =
    connection.vendorApi && createVendorApi(connection.vendorApi, connection);
  const watchers = listEventWatchers(connection, vendorApi);

  return {
    mainStreamUrl: addCredentialsToUrl(mainStreamUrl, connection),
    subStreamUrl: subStreamUrl && addCredentialsToUrl(subStreamUrl, connection),
    capabilities: { talk, siren, light },
    subscribeToEvents: listener =>
      startEventWatchers(watchers, listener, logger),
    setSiren: on =>
      siren && vendorApi ? vendorApi.setSiren(on) : rejectControl(),
    setLight: on =>
      light && vendorApi ? vendorApi.setLight(on) : rejectControl(),
    openTalkChannel: () =>
      talk ? openBackchannel(mainStreamUrl, connection) : rejectControl(),
  };
}
