import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { afterEach } from 'vitest';
import { addCamera, claimHub } from '../../dev/cameras/pairingClient';
import { startTestCamera } from '../support/cameras';
import { createLocation, listDevices } from '../support/household';
import type { TestServer } from '../support/testServer';
import { useHomes } from '../support/useHomes';

export const DEVICE = {
  type: 'doorbell',
  name: 'Front Door',
  placement: 'outdoor',
} as const;

/** Starts real hubs, each with a new owner, that close when their test ends. */
export function useClaimedHubs(server: TestServer) {
  const homes = useHomes(server.url);
  afterEach(() => homes.close());

  async function startClaimedHub() {
    const logLines: string[] = [];
    const logger = pino(
      { level: 'debug' },
      { write: line => logLines.push(line) },
    );
    const { hub: hubProcess, dataDirectory } = await homes.startUnpairedHub({
      cameras: [],
      logger,
    });
    const owner = await server.signIn();
    const hub = await claimHub(owner, hubProcess.pairingCode);
    return { hubProcess, dataDirectory, logLines, owner, hub };
  }

  async function startHubWithDevice(cameraOptions?) {
    const camera = await startTestCamera(cameraOptions);
    const claimed = await startClaimedHub();
    const { owner, hub, dataDirectory } = claimed;
    const location = await createLocation(owner);
    const device = await addCamera(owner, hub, camera.login, {
      ...DEVICE,
      locationId: location.id,
    });
    const fetchDevice = async () => (await listDevices(owner, location))[0];
    const readStoredCameras = () =>
      readFile(join(dataDirectory, 'cameras.json'), 'utf8');
    return { ...claimed, camera, device, fetchDevice, readStoredCameras };
  }

  return { startClaimedHub, startHubWithDevice };
}
