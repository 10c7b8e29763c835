import { once } from 'node:events';
import {
  type DeviceConfig,
  type DeviceStatus,
  HUB_SOCKET_PATH,
  type HubToServerMessage,
  type ServerToHubMessage,
  serverToHubMessageSchema,
} from '@lintel/domain';
import { WebSocket } from 'ws';
import { ApiClient } from '../../dev/api/apiClient';
import { TestSocket } from './testSocket';

export function buildDeviceStatus(
  config: DeviceConfig,
  overrides?: Partial<DeviceStatus>,
): DeviceStatus {
  return {
    deviceId: config.deviceId,
    configVersion: config.version,
    motion: config.motion,
    record: config.record,
    online: true,
    batteryPct: null,
    recordingFailed: false,
    objectDetectionAvailable: true,
    ...overrides,
  };
}

/** Speaks the hub protocol without cameras. It confirms every configuration unless `isConfirming` is false. */
export class ScriptedHub extends TestSocket<
  ServerToHubMessage,
  HubToServerMessage
> {
  readonly api: ApiClient;
  isConfirming = true;
  configs: DeviceConfig[] = [];
  private readonly statusOverrides = new Map<string, Partial<DeviceStatus>>();

  constructor(serverUrl: string, token: string) {
    super(
      new WebSocket(serverUrl + HUB_SOCKET_PATH, {
        headers: { Authorization: `Bearer ${token}` },
      }),
      serverToHubMessageSchema,
    );
    this.api = new ApiClient(serverUrl, token);
    this.onMessage(message => {
      if (message.type === 'config' && this.isConfirming) {
        this.configs = message.devices;
        this.sendStatuses();
      }
    });
  }

  setDeviceStatus(deviceId: string, overrides: Partial<DeviceStatus>) {
    this.statusOverrides.set(deviceId, overrides);
    this.sendStatuses();
  }

  private sendStatuses() {
    this.send({
      type: 'status',
      devices: this.configs.map(config =>
        buildDeviceStatus(config, this.statusOverrides.get(config.deviceId)),
      ),
    });
  }
}

export async function connectScriptedHub(serverUrl: string, token: string) {
  const hub = new ScriptedHub(serverUrl, token);
  await once(hub.socket, 'open');
  await hub.waitForMessage('config');
  return hub;
}
