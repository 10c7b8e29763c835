import { setTimeout as sleep } from 'node:timers/promises';
import {
  type CameraLogin,
  type CameraProbe,
  deriveClaimToken,
  type Device,
  type Hub,
  sealCameraLogin,
} from '@lintel/domain';
import type { ApiClient } from '../api/apiClient';

const CLAIM_TIMEOUT_MS = 30_000;
const CLAIM_INTERVAL_MS = 25;

/** Claims a started hub through the API, as Add Device does, and waits until it is online. */
export async function claimHub(
  owner: ApiClient,
  pairingCode: string,
): Promise<Hub> {
  const request = { body: { claimToken: deriveClaimToken(pairingCode) } };
  const deadlineMs = performance.now() + CLAIM_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const isRegistered = (await owner.send('claimHub', request)).status !== 404;
    const hub = isRegistered ? await owner.call('claimHub', request) : null;
    if (hub?.online) {
      return hub;
    }
    await sleep(CLAIM_INTERVAL_MS);
  }
  throw new Error(`The hub did not connect within ${CLAIM_TIMEOUT_MS} ms.`);
}

export function requestCameraProbe(
  owner: ApiClient,
  hub: Hub,
  login: CameraLogin,
): Promise<CameraProbe> {
  return owner.call('probeCamera', {
    params: { hubId: hub.id },
    body: { sealedLogin: sealCameraLogin(hub.publicKey, login) },
  });
}

export async function addCamera(
  owner: ApiClient,
  hub: Hub,
  login: CameraLogin,
  device: Pick<Device, 'locationId' | 'type' | 'name' | 'placement'>,
): Promise<Device> {
  const { probeId } = await requestCameraProbe(owner, hub, login);
  return owner.call('createDevice', {
    params: { locationId: device.locationId },
    body: { ...device, hubId: hub.id, probeId },
  });
}
