import { HOUR_MS } from '@lintel/domain';
import type { MediaClient } from '../uplink/mediaClient';
import type { Uplink } from '../uplink/uplink';
import type { DeviceManager } from './deviceManager';

const IDLE_SNAPSHOT_INTERVAL_MS = HOUR_MS;

/** Uploads a snapshot when a camera comes online, when the server asks, and hourly. */
export function startSnapshotUploads(
  devices: DeviceManager,
  uplink: Uplink,
  mediaClient: MediaClient,
  signal: AbortSignal,
): void {
  const onlineDeviceIds = new Set<string>();
  const uploadingDeviceIds = new Set<string>();

  async function uploadSnapshot(deviceId: string): Promise<void> {
    const worker = devices.findWorker(deviceId);
    if (!worker || uploadingDeviceIds.has(deviceId)) {
      return;
    }
    uploadingDeviceIds.add(deviceId);
    try {
      const jpeg = await worker.encodeSnapshot();
      if (jpeg) {
        await mediaClient.uploadSnapshot(deviceId, jpeg);
      }
    } catch (error) {
      worker.logger.warn({ err: error }, 'Snapshot upload failed');
    }
    uploadingDeviceIds.delete(deviceId);
  }

  function uploadSnapshots(deviceIds: Iterable<string>): void {
    for (const deviceId of deviceIds) {
      void uploadSnapshot(deviceId);
    }
  }

  devices.on('status', statuses => {
    for (const { deviceId, online } of statuses) {
      if (!online) {
        onlineDeviceIds.delete(deviceId);
      } else if (uplink.isConnected && !onlineDeviceIds.has(deviceId)) {
        onlineDeviceIds.add(deviceId);
        void uploadSnapshot(deviceId);
      }
    }
  });
  uplink.on('disconnect', () => onlineDeviceIds.clear());
  uplink.on('requestSnapshots', ({ deviceIds }) => uploadSnapshots(deviceIds));

  const timer = setInterval(
    () => uploadSnapshots(onlineDeviceIds),
    IDLE_SNAPSHOT_INTERVAL_MS,
  );
  signal.addEventListener('abort', () => clearInterval(timer));
}
