import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Device, LocationInput } from '@lintel/domain';
import { pino } from 'pino';
import type { UserClient } from '../../dev/api/apiClient';
import { addCamera, claimHub } from '../../dev/cameras/pairingClient';
import {
  type SimulatedCameraOptions,
  startSimulatedCamera,
} from '../../dev/cameras/simulatedCamera';
import {
  type SimulatedHubOptions,
  startSimulatedHub,
} from '../../dev/homes/simulatedHub';
import type { DetectionEngine } from '../../hub/src/detection';
import { createLocation, listDevices } from './household';
import { DEFAULT_TIMEOUT_MS, waitUntil } from './waitUntil';

/** A camera takes seconds to start, and each poll costs the server a request. */
const CAMERA_POLL_INTERVAL_MS = 100;

type CameraSpec = SimulatedCameraOptions &
  Partial<Pick<Device, 'name' | 'type' | 'placement'>>;

interface HubSpec extends Partial<SimulatedHubOptions> {
  cameras?: CameraSpec[];
}

export type HomeFactory = ReturnType<typeof createHomeFactory>;

/** Starts real hubs with simulated cameras, and closes them together. */
export function createHomeFactory(
  serverUrl: string,
  detection: DetectionEngine,
) {
  const logger = pino({
    level: process.env.PRINT_HUB_LOG ? 'debug' : 'silent',
  });
  const closeHandlers: (() => Promise<void>)[] = [];

  async function startUnpairedHub({
    cameras: specs = [{}],
    ...options
  }: HubSpec = {}) {
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'lintel-hub-'));
    const hub = await startSimulatedHub({
      serverUrl,
      dataDirectory,
      detection,
      logger,
      ...options,
    });
    closeHandlers.push(async () => {
      await hub.close();
      await rm(dataDirectory, { recursive: true });
    });
    const cameras = await Promise.all(
      specs.map(spec => startSimulatedCamera(spec)),
    );
    hub.network.cameras.push(...cameras);
    return { hub, cameras, camera: cameras[0]!, dataDirectory };
  }

  /** A disarmed location whose cameras are paired through the API, online and confirmed. */
  async function startHome(
    owner: UserClient,
    {
      location: locationInput,
      streamUrls = [],
      ...spec
    }: HubSpec & {
      location?: Partial<LocationInput>;
      /** RTSP streams to add after the simulated cameras. */
      streamUrls?: string[];
    } = {},
  ) {
    const location = await createLocation(owner, locationInput);
    const started = await startUnpairedHub(spec);
    const claimedHub = await claimHub(owner, started.hub.pairingCode);
    const logins = [
      ...started.cameras.map(camera => camera.login),
      ...streamUrls.map(address => ({ address, username: '', password: '' })),
    ];
    for (const [index, login] of logins.entries()) {
      const {
        name = 'Front Door',
        type = 'camera',
        placement = 'outdoor',
      } = spec.cameras?.[index] ?? {};
      await addCamera(owner, claimedHub, login, {
        locationId: location.id,
        name,
        type,
        placement,
      });
    }
    await waitUntil(
      'the cameras are online with a snapshot',
      async () =>
        (await listDevices(owner, location)).every(
          device => device.confirmed && device.snapshot,
        ),
      DEFAULT_TIMEOUT_MS,
      CAMERA_POLL_INTERVAL_MS,
    );
    const devices = await listDevices(owner, location);
    return {
      ...started,
      location,
      locationId: location.id,
      devices,
      deviceId: devices[0]!.id,
    };
  }

  return {
    startUnpairedHub,
    startHome,
    close: () => Promise.all(closeHandlers.splice(0).map(close => close())),
  };
}
