import { setTimeout as sleep } from 'node:timers/promises';
import type { WifiCredentials, WifiFailure } from '@lintel/domain';
import type { WifiAdapter } from '../../hub/src/pairing/pairingEnvironment';

/** The only network in range. */
export const HOME_WIFI: WifiCredentials = {
  ssid: 'Home Wi-Fi',
  password: 'porch-light',
};

const JOIN_DURATION_MS = 300;

export class SimulatedWifi implements WifiAdapter {
  hotspot: WifiCredentials | null = null;

  constructor(
    public isConnected: boolean,
    private readonly onConnectionChange?: (isConnected: boolean) => void,
  ) {}

  async hasNetworkConnection(): Promise<boolean> {
    return this.isConnected;
  }

  async startHotspot(credentials: WifiCredentials): Promise<void> {
    this.hotspot = credentials;
  }

  async stopHotspot(): Promise<void> {
    this.hotspot = null;
  }

  async joinNetwork({
    ssid,
    password,
  }: WifiCredentials): Promise<WifiFailure | null> {
    await sleep(JOIN_DURATION_MS);
    if (ssid !== HOME_WIFI.ssid) {
      return 'networkNotFound';
    }
    this.setConnected(password === HOME_WIFI.password);
    return this.isConnected ? null : 'wrongPassword';
  }

  async forgetNetwork(): Promise<void> {
    this.setConnected(false);
  }

  private setConnected(isConnected: boolean): void {
    this.isConnected = isConnected;
    this.onConnectionChange?.(isConnected);
  }
}
