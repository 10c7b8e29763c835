import type { PairingEnvironment } from '../../hub/src/pairing/pairingEnvironment';
import { startDiscoveryResponder } from '../cameras/onvif/discoveryResponder';
import type { SimulatedCamera } from '../cameras/simulatedCamera';
import { findFreePort } from '../network/freePort';
import { startShapedLink } from '../network/shapedLink';
import { startHotspotProxy } from './hotspotProxy';
import { SimulatedWifi } from './simulatedWifi';

const LOOPBACK_HOST = '127.0.0.1';

export interface HomeNetworkOptions {
  serverUrl: string;
  hubName?: string;
  /** The hub starts offline and opens its hotspot. By default it is on a cable. */
  needsWifi?: boolean;
  hotspotPort?: number;
}

/** A home's network for one hub, entirely on loopback. */
export interface HomeNetwork {
  /** Spread these into the dependencies of `startHub`. */
  hubDependencies: {
    serverUrl: string;
    pairingEnvironment: PairingEnvironment;
  };
  /** The cameras that discovery finds. Callers add to it. */
  cameras: SimulatedCamera[];
  wifi: SimulatedWifi;
  hotspotUrl: string;
  close(): Promise<void>;
}

export async function startHomeNetwork({
  serverUrl,
  hubName = 'Simulated hub',
  needsWifi = false,
  hotspotPort,
}: HomeNetworkOptions): Promise<HomeNetwork> {
  const cameras: SimulatedCamera[] = [];
  const discovery = await startDiscoveryResponder(() => cameras);
  const link = needsWifi
    ? await startShapedLink(Number(new URL(serverUrl).port))
    : null;
  link?.setConnected(false);
  const wifi = new SimulatedWifi(!needsWifi, link?.setConnected);
  const hotspotAddress = {
    host: LOOPBACK_HOST,
    port: await findFreePort(),
  };
  const hotspotProxy = await startHotspotProxy(hotspotAddress, hotspotPort);

  return {
    hubDependencies: {
      serverUrl: link?.url ?? serverUrl,
      pairingEnvironment: {
        hubName,
        wifi,
        hotspotAddress,
        discoveryTarget: {
          ...discovery.address,
          getLocalAddresses: () => [LOOPBACK_HOST],
        },
        showPairingCode() {},
      },
    },
    cameras,
    wifi,
    hotspotUrl: hotspotProxy.url,
    async close() {
      hotspotProxy.close();
      await Promise.all([link?.close(), discovery.close()]);
    },
  };
}
