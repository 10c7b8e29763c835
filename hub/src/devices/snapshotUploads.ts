import { HOUR_MS } from '@lintel/domain';
import { waitBeforeRetry } from '../backoff';
import type { MediaClient } from '../uplink/mediaClient';
import type { Uplink } from '../uplink/uplink';
import type { DeviceManager } from './deviceManager';
import type { DeviceWorker } from './deviceWorker';

const IDLE_SNAPSHOT_INTERVAL_MS = HOUR_MS;
const UPLOAD_BACKOFF = { initialDelayMs: 100, maxDelayMs: 60_000 };

/** Uploads a snapshot when a camera comes online, when the server asks, and hourly. */
export function startSnapshotUploads(
  devices: DeviceManager,
  uplink: Uplink,
  mediaClient: MediaClient,
  signal: AbortSignal,
): void {
  const onlineDeviceIds = new Set<string>();
  const uploadingDeviceIds = new Set<string>();

  async function attemptUpload(worker: DeviceWorker): Promise<boolean> {
    try {
      const jpeg = await worker.encodeSnapshot();
      if (jpeg) {
        await mediaClient.uploadSnapshot(worker.deviceId, jpeg);
      }
      return jpeg !== null;
    } catch (error) {
      worker.logger.debug({ err: error }, 'Snapshot upload failed');
      return false;
    }
  }

  /** Retries, because a camera comes online just before its first frame has been read. */
  async function uploadSnapshot(deviceId: string): Promise<void> {
    const worker = devices.findWorker(deviceId);
    if (
      !worker ||
      !onlineDeviceIds.has(deviceId) ||
      uploadingDeviceIds.has(deviceId)
    ) {
      return;
    }
    uploadingDeviceIds.add(deviceId);
    let failureCount = 0;
    while (
      onlineDeviceIds.has(deviceId) &&
      !worker.signal.aborted &&
      !(await attemptUpload(worker))
    ) {
      await waitBeforeRetry(failureCount++, UPLOAD_BACKOFF, worker.signal);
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
