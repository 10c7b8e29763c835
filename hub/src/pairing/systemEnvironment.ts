import { hostname } from 'node:os';
import {
  formatPairingCode,
  formatPairingQrText,
  HOTSPOT_ADDRESS,
  MAX_HUB_NAME_LENGTH,
} from '@lintel/domain';
import qrcode from 'qrcode';
import { MULTICAST_DISCOVERY_TARGET } from '../cameras/onvif/discovery';
import { createNetworkManagerAdapter, runProgram } from './networkManager';
import type { PairingEnvironment } from './pairingEnvironment';

export async function renderPairingCode(pairingCode: string): Promise<string> {
  const qrCode = await qrcode.toString(formatPairingQrText(pairingCode), {
    type: 'terminal',
    small: true,
  });
  return [
    'In the Lintel app, choose Add device and scan this code:',
    qrCode,
    `Or type it: ${formatPairingCode(pairingCode)}`,
  ].join('\n');
}

export function createSystemPairingEnvironment(): PairingEnvironment {
  return {
    hubName: hostname().slice(0, MAX_HUB_NAME_LENGTH),
    wifi: createNetworkManagerAdapter(runProgram),
    hotspotAddress: HOTSPOT_ADDRESS,
    discoveryTarget: MULTICAST_DISCOVERY_TARGET,
    async showPairingCode(pairingCode) {
      // stdout carries the JSON log.
      console.error(await renderPairingCode(pairingCode));
    },
  };
}
