import {
  discoverCamerasCommand,
  MINUTE_MS,
  probeCameraCommand,
  routes,
} from '@lintel/domain';
import type { FeatureHost } from '../featureHost';
import { getClientAddress } from '../http/clientAddress';
import {
  addDevice,
  reconnectDevice,
  sendOwnerCommand,
} from './cameraSetupService';
import { claimHub, listHubs, releaseHub } from './hubOwnershipService';
import { purgeUnclaimedHubs, registerHub } from './registrationService';

export function registerPairing(host: FeatureHost): void {
  const { context, handleRoute, addSweep } = host;

  handleRoute(routes.registerHub, ({ body, request }) =>
    registerHub(context, body, getClientAddress(request)),
  );
  handleRoute(routes.claimHub, ({ caller, body }) =>
    claimHub(context, caller, body.claimToken),
  );
  handleRoute(routes.listHubs, ({ caller }) => listHubs(context, caller));
  handleRoute(routes.deleteHub, ({ caller, params }) =>
    releaseHub(context, caller, params.hubId),
  );

  handleRoute(routes.discoverCameras, async ({ caller, params }) => ({
    items: await sendOwnerCommand(
      host,
      caller,
      params.hubId,
      discoverCamerasCommand,
      {},
    ),
  }));
  handleRoute(routes.probeCamera, ({ caller, params, body }) =>
    sendOwnerCommand(host, caller, params.hubId, probeCameraCommand, body),
  );
  handleRoute(routes.createDevice, ({ caller, body }) =>
    addDevice(host, caller, body),
  );
  handleRoute(routes.reconnectDevice, ({ caller, params, body }) =>
    reconnectDevice(host, caller, params.deviceId, body.probeId),
  );

  addSweep({
    name: 'unclaimedHubs',
    intervalMs: 10 * MINUTE_MS,
    run: () => purgeUnclaimedHubs(context),
  });
}
