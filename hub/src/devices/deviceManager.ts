import { EventEmitter } from 'node:events';
import { join } from 'node:path';
import {
  deviceConfigSchema,
  type DeviceConfig,
  type DeviceStatus,
} from '@lintel/domain';
import PQueue from 'p-queue';
import { z } from 'zod';
import type { CameraRegistry } from '../cameras/cameraRegistry';
import { createJsonFile, type JsonFile } from '../storage/jsonFile';
import { CommandError } from '../uplink/commandRegistry';
import { DeviceWorker, type DeviceServices } from './deviceWorker';

const CONFIG_WRITE_RETRY_MS = 10_000;

interface DeviceManagerOptions extends DeviceServices {
  dataDirectory: string;
  cameras: Pick<CameraRegistry, 'createDriver'>;
}

function createOfflineStatus({
  deviceId,
  version,
}: DeviceConfig): DeviceStatus {
  return {
    deviceId,
    configVersion: version,
    online: false,
    batteryPct: null,
    motion: false,
    record: false,
    recordingFailed: false,
    objectDetectionAvailable: false,
  };
}

/** Stores the desired configuration, and runs one worker for each device in it. */
export class DeviceManager extends EventEmitter<{
  status: [DeviceStatus[]];
}> {
  private readonly workers = new Map<string, DeviceWorker>();
  private readonly updates = new PQueue({ concurrency: 1 });
  private readonly configFile: JsonFile<DeviceConfig[]>;
  private readonly unsubscribeFromDetection: () => void;
  private configs: DeviceConfig[] = [];
  private writeRetryTimer: NodeJS.Timeout | undefined;

  constructor(private readonly options: DeviceManagerOptions) {
    super();
    this.configFile = createJsonFile({
      path: join(options.dataDirectory, 'config.json'),
      version: 1,
      schema: z.array(deviceConfigSchema),
    });
    options.spool.on('writableChange', () => this.reportStatus(this.configs));
    this.unsubscribeFromDetection = options.detection.onAvailabilityChange(() =>
      this.reportStatus(this.configs),
    );
  }

  /** Resumes the last mode without waiting for the server. */
  async restoreConfig(): Promise<void> {
    const configs = await this.configFile.read().catch((error: unknown) => {
      this.options.logger.error(
        { err: error },
        'Cannot read the stored config',
      );
    });
    await this.reconcileWorkers(configs ?? []);
  }

  applyConfig(configs: DeviceConfig[]): Promise<void> {
    return this.updates.add(async () => {
      await this.storeConfig(configs);
      await this.reconcileWorkers(configs);
    });
  }

  /** Applies a changed camera address or password. */
  restartWorker(deviceId: string): Promise<void> {
    return this.updates.add(async () => {
      await this.workers.get(deviceId)?.close();
      this.workers.delete(deviceId);
      await this.reconcileWorkers(this.configs);
    });
  }

  findWorker(deviceId: string): DeviceWorker | undefined {
    return this.workers.get(deviceId);
  }

  requireWorker(deviceId: string): DeviceWorker {
    const worker = this.findWorker(deviceId);
    if (!worker) {
      throw new CommandError(
        'The hub does not know this camera. Remove it and add it again.',
      );
    }
    return worker;
  }

  requireOnlineWorker(deviceId: string): DeviceWorker {
    const worker = this.requireWorker(deviceId);
    if (!worker.getStatus().online) {
      throw new CommandError('The camera is offline.');
    }
    return worker;
  }

  close(): Promise<void> {
    this.unsubscribeFromDetection();
    return this.updates.add(() => {
      clearTimeout(this.writeRetryTimer);
      return this.reconcileWorkers([]);
    });
  }

  /**
   * Never rejects, because a full disk must not prevent arming. It retries instead, or a
   * restart without the server would resume an older mode.
   */
  private async storeConfig(configs: DeviceConfig[]): Promise<void> {
    clearTimeout(this.writeRetryTimer);
    try {
      await this.configFile.write(configs);
    } catch (error) {
      this.options.logger.error({ err: error }, 'Cannot store the config');
      await this.options.spool.checkWritable();
      this.writeRetryTimer = setTimeout(
        () => void this.retryStoreConfig(configs),
        CONFIG_WRITE_RETRY_MS,
      );
    }
  }

  private retryStoreConfig(configs: DeviceConfig[]): Promise<void> {
    return this.updates.add(async () => {
      if (configs === this.configs) {
        await this.storeConfig(configs);
      }
    });
  }

  private async reconcileWorkers(configs: DeviceConfig[]): Promise<void> {
    this.configs = configs;
    for (const config of configs) {
      const worker = this.workers.get(config.deviceId);
      if (worker) {
        worker.setConfig(config);
      } else {
        this.startWorker(config);
      }
    }
    this.reportStatus(configs);

    const removedWorkers = [...this.workers.values()].filter(
      worker => !configs.some(({ deviceId }) => deviceId === worker.deviceId),
    );
    removedWorkers.forEach(({ deviceId }) => this.workers.delete(deviceId));
    await Promise.all(removedWorkers.map(worker => worker.close()));
  }

  private startWorker(config: DeviceConfig): void {
    const driver = this.options.cameras.createDriver(config.deviceId);
    if (driver) {
      const worker = new DeviceWorker(config, driver, this.options, () =>
        this.reportStatus([config]),
      );
      this.workers.set(config.deviceId, worker);
    }
  }

  private reportStatus(configs: DeviceConfig[]): void {
    const statuses = configs.map(
      config =>
        this.workers.get(config.deviceId)?.getStatus() ??
        createOfflineStatus(config),
    );
    this.emit('status', statuses);
  }
}
