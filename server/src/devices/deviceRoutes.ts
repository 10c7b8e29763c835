import { routes } from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { editDevice, listDevices, removeDevice } from './deviceService';
import { storeDeviceStatuses } from './deviceStateService';

export function registerDevices({
  context,
  hubs,
  handleRoute,
}: FeatureHost): void {
  handleRoute(routes.listDevices, ({ caller }) => listDevices(context, caller));
  handleRoute(routes.updateDevice, ({ caller, params, body }) =>
    editDevice(context, caller, params.deviceId, body),
  );
  handleRoute(routes.deleteDevice, ({ caller, params }) =>
    removeDevice(context, caller, params.deviceId),
  );
  hubs.handleMessage('status', (connection, { devices }) =>
    storeDeviceStatuses(context, connection, devices),
  );
}
