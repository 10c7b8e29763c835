import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { CameraLogin, Location } from '@lintel/domain';
import type { UserClient } from '../../dev/api/apiClient';
import { addCamera, claimHub } from '../../dev/cameras/pairingClient';
import { loadHubIdentity } from '../../hub/src/pairing/hubIdentity';
import { type BackgroundProcess, startProcess } from './childProcess';
import { createLocation, listDevices } from './household';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 120_000;

interface HubProcessOptions {
  owner: UserClient;
  serverUrl: string;
  logins: CameraLogin[];
}

interface HubProcess {
  pid: number;
  location: Location;
  deviceIds: string[];
  dataDirectory: string;
  /** Sends SIGKILL. */
  kill(): Promise<unknown>;
  start(): Promise<void>;
  close(): Promise<void>;
}

/** Pairs a hub and its cameras with a new location, and resolves when every camera is online. */
export async function startHubProcess({
  owner,
  serverUrl,
  logins,
}: HubProcessOptions): Promise<HubProcess> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'lintel-hub-'));
  const { pairingCode } = await loadHubIdentity(dataDirectory);
  const spawnHub = (): Promise<BackgroundProcess> =>
    startProcess(process.execPath, [
      '--import',
      'tsx',
      path.join(import.meta.dirname, 'hubMain.ts'),
      serverUrl,
      dataDirectory,
    ]);
  let child = await spawnHub();

  await waitUntil(
    'the hub has started',
    () => existsSync(path.join(dataDirectory, 'spool')),
    START_TIMEOUT_MS,
  );

  const location = await createLocation(owner);
  const hub = await claimHub(owner, pairingCode);
  for (const [index, login] of logins.entries()) {
    await addCamera(owner, hub, login, {
      locationId: location.id,
      name: `Camera ${index + 1}`,
      type: 'camera',
      placement: 'outdoor',
    });
  }
  await waitUntil('every camera is online', async () =>
    (await listDevices(owner, location)).every(device => device.confirmed),
  );

  return {
    get pid() {
      return child.pid;
    },
    location,
    deviceIds: (await listDevices(owner, location)).map(({ id }) => id),
    dataDirectory,
    kill: () => child.kill('SIGKILL'),
    async start() {
      child = await spawnHub();
    },
    async close() {
      await child.close();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
