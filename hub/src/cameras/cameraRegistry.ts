import { join } from 'node:path';
import type { Logger } from 'pino';
import { z } from 'zod';
import { createJsonFile } from '../storage/jsonFile';
import {
  type CameraConnection,
  cameraConnectionSchema,
} from './cameraConnection';
import type { CameraDriver } from './cameraDriver';
import { createCameraDriver } from './createCameraDriver';

/** The hub's camera connections, by device id. */
export interface CameraRegistry {
  /** Returns null when no connection is stored for `deviceId`. */
  createDriver(deviceId: string): CameraDriver | null;
  hasOnvifDevice(deviceUrl: string): boolean;
  saveConnection(deviceId: string, connection: CameraConnection): Promise<void>;
  /** Deletes the connections, and so the passwords, of devices that are not in `deviceIds`. */
  retainConnections(deviceIds: string[]): Promise<void>;
}

export async function openCameraRegistry(
  dataDirectory: string,
  logger: Logger,
): Promise<CameraRegistry> {
  const file = createJsonFile({
    path: join(dataDirectory, 'cameras.json'),
    version: 1,
    schema: z.record(z.string(), cameraConnectionSchema),
  });
  const connections = new Map(Object.entries((await file.read()) ?? {}));
  // A connection is saved before the server creates its device, so a config
  // that was sent between the two steps must not delete it.
  const unlistedDeviceIds = new Set<string>();

  return {
    createDriver(deviceId) {
      const connection = connections.get(deviceId);
      return connection
        ? createCameraDriver(connection, logger.child({ deviceId }))
        : null;
    },

    hasOnvifDevice: deviceUrl =>
      [...connections.values()].some(({ onvifUrl }) => onvifUrl === deviceUrl),

    async saveConnection(deviceId, connection) {
      if (!connections.has(deviceId)) {
        unlistedDeviceIds.add(deviceId);
      }
      connections.set(deviceId, connection);
      await file.write(Object.fromEntries(connections));
    },

    async retainConnections(deviceIds) {
      deviceIds.forEach(deviceId => unlistedDeviceIds.delete(deviceId));
      const removedIds = [...connections.keys()].filter(
        id => !deviceIds.includes(id) && !unlistedDeviceIds.has(id),
      );
      if (removedIds.length > 0) {
        removedIds.forEach(deviceId => connections.delete(deviceId));
        await file.write(Object.fromEntries(connections));
      }
    },
  };
}
