import type { WifiCredentials, WifiFailure } from '@lintel/domain';
import type { DiscoveryTarget } from '../cameras/onvif/discovery';

/** The hub's Wi-Fi radio, which is either a hotspot or a client. */
export interface WifiAdapter {
  /** Waits for the network to start, then tells whether any interface is connected. */
  hasNetworkConnection(signal: AbortSignal): Promise<boolean>;
  startHotspot(credentials: WifiCredentials): Promise<void>;
  stopHotspot(): Promise<void>;
  /** Resolves to null after joining. */
  joinNetwork(credentials: WifiCredentials): Promise<WifiFailure | null>;
  forgetNetwork(): Promise<void>;
}

/** What pairing needs from the machine. The entry point passes it in. */
export interface PairingEnvironment {
  hubName: string;
  wifi: WifiAdapter;
  hotspotAddress: { host: string; port: number };
  discoveryTarget: DiscoveryTarget;
  showPairingCode(pairingCode: string): Promise<void> | void;
}
