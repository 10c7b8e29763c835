import { randomBytes } from 'node:crypto';
import path from 'node:path';
import { z } from 'zod';
import { createJsonFile } from '../../hub/src/storage/jsonFile';
import { CAMERA_PORT_COUNT } from '../homes/sampleHomes';
import { findFreePort } from '../network/freePort';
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

function findCameraPorts(): Promise<number[]> {
  return Promise.all(
    Array.from({ length: CAMERA_PORT_COUNT }, () => findFreePort()),
  );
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
