import { randomBytes, randomInt } from 'node:crypto';
import path from 'node:path';
import getPort, { portNumbers } from 'get-port';
import { z } from 'zod';
import { createJsonFile } from '../../hub/src/storage/jsonFile';
import { CAMERA_PORT_COUNT } from '../homes/sampleHomes';
import { PROJECT_DIRECTORY } from '../paths';

/** Deleting this directory starts the development environment afresh. */
export const DEV_DATA_DIRECTORY = path.join(PROJECT_DIRECTORY, '.data/dev');

const devStateSchema = z.object({
  /** Unique, so that two checkouts do not share a database. */
  databaseName: z.string(),
  secretKey: z.string(),
  cameraPorts: z.array(z.int()),
  /** The sample owner that the hubs in DEV_DATA_DIRECTORY are paired with. */
  seededOwnerId: z.string().nullable(),
});
export type DevState = z.infer<typeof devStateSchema>;

const stateFile = createJsonFile({
  path: path.join(DEV_DATA_DIRECTORY, 'state.json'),
  version: 1,
  schema: devStateSchema,
});

async function findCameraPorts(): Promise<number[]> {
  // Below the ephemeral range, so that outgoing connections leave them free between runs.
  const firstPort = randomInt(20_000, 30_000);
  const ports: number[] = [];
  while (ports.length < CAMERA_PORT_COUNT) {
    ports.push(
      await getPort({
        host: '127.0.0.1',
        port: portNumbers(firstPort, firstPort + 1000),
      }),
    );
  }
  return ports;
}

export function saveDevState(state: DevState): Promise<void> {
  return stateFile.write(state);
}

export async function loadDevState(): Promise<DevState> {
  const state = (await stateFile.read()) ?? {
    databaseName: `lintel_dev_${randomBytes(3).toString('hex')}`,
    secretKey: randomBytes(32).toString('hex'),
    cameraPorts: await findCameraPorts(),
    seededOwnerId: null,
  };
  await saveDevState(state);
  return state;
}
