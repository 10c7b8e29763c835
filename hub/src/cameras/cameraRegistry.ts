import { join } from 'node:path';
import type { Logger } from 'pino';
import { z } from 'zod';
import {
  type CameraConnection,
  cameraConnectionSchema,
} from './cameraConnection';
import type { CameraDriver } from './cameraDriver';
import { createCameraDriver } from './createCameraDriver';
import { readSecretFile, writeSecretFile } from './secretFile';

const camerasFileSchema = z.object({
  version: z.literal(1),
  connections: z.record(z.string(), cameraConnectionSchema),
});

/** The hub's camera connections, by device id. */
export interface CameraRegistry {
  /** Returns null when no connection is stored for `deviceId`. */
  createDriver(deviceId: string): CameraDriver | null;
  getConnections(): ReadonlyMap<string, CameraConnection>;
  saveConnection(deviceId: string, connection: CameraConnection): Promise<void>;
  /** Deletes the connections, and so the passwords, of devices that are not in `deviceIds`. */
  retainConnections(deviceIds: string[]): Promise<void>;
}

export async function openCameraRegistry(
  dataDirectory: string,
  logger: Logger,
): Promise<CameraRegistry> {
  const path = join(dataDirectory, 'cameras.json');
  const stored = await readSecretFile(path, camerasFileSchema);
  const connections = new Map(Object.entries(stored?.connections ?? {}));
  // A connection is saved before the server creates its device, so a config
  // that was sent between the two steps must not delete it.
  const unlistedDeviceIds = new Set<string>();

  function writeConnections(): Promise<void> {
    return writeSecretFile(path, {
      version: 1,
      connections: Object.fromEntries(connections),
    });
  }

  return {
    createDriver(deviceId) {
      const connection = connections.get(deviceId);
      return connection
        ? createCameraDriver(connection, logger.child({ deviceId }))
        : null;
    },

    getConnections: () => connections,

    async saveConnection(deviceId, connection) {
      if (!connections.has(deviceId)) {
        unlistedDeviceIds.add(deviceId);
      }
      connections.set(deviceId, connection);
      await writeConnections();
    },

    async retainConnections(deviceIds) {
      deviceIds.forEach(deviceId => unlistedDeviceIds.delete(deviceId));
      const removedIds = [...connections.keys()].filter(
        id => !deviceIds.includes(id) && !unlistedDeviceIds.has(id),
      );
      if (removedIds.length > 0) {
        removedIds.forEach(deviceId => connections.delete(deviceId));
        await writeConnections();
      }
    },
  };
}
