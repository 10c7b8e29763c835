import { rm } from 'node:fs/promises';
import type { Location, ModeKind } from '@lintel/domain';
import { loadHubIdentity } from '../../hub/src/pairing/hubIdentity';
import { ApiClient, type UserClient } from '../api/apiClient';
import { getModeId } from '../api/householdCalls';
import { addCamera, claimHub } from '../cameras/pairingClient';
import type { SimulatedHome } from '../homes/sampleHomes';
import {
  type SimulatedHubOptions,
  startSimulatedHub,
} from '../homes/simulatedHub';
import type { PlannedEvent } from './seedEvents';

const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
const WEEKDAYS = [1, 2, 3, 4, 5];
const SCHEDULE: { days: number[]; startTime: string; kind: ModeKind }[] = [
  { days: EVERY_DAY, startTime: '07:00', kind: 'disarmed' },
  { days: WEEKDAYS, startTime: '09:00', kind: 'away' },
  { days: WEEKDAYS, startTime: '17:30', kind: 'disarmed' },
  { days: EVERY_DAY, startTime: '22:00', kind: 'home' },
];

/** Paused, so that it does not change the mode in the middle of a trial. */
export async function seedSchedule(
  owner: UserClient,
  location: Location,
): Promise<void> {
  const params = { locationId: location.id };
  await owner.call('setScheduleEnabled', { params, body: { enabled: false } });
  for (const { kind, ...rule } of SCHEDULE) {
    await owner.call('createScheduleRule', {
      params,
      body: { ...rule, modeId: getModeId(location, kind) },
    });
  }
}

/** Runs the home's hub just long enough to pair it. Returns the events that its cameras should have. */
export async function pairHome(
  owner: UserClient,
  location: Location,
  home: SimulatedHome,
  hubOptions: Pick<SimulatedHubOptions, 'detection' | 'logger'>,
): Promise<PlannedEvent[]> {
  const { serverUrl } = owner;
  const { dataDirectory } = home;
  await rm(dataDirectory, { recursive: true, force: true });
  const hub = await startSimulatedHub({
    ...hubOptions,
    serverUrl,
    dataDirectory,
    hubName: home.hubName,
  });
  try {
    const claimedHub = await claimHub(owner, hub.pairingCode);
    const hubClient = new ApiClient(
      serverUrl,
      (await loadHubIdentity(dataDirectory)).token,
    );
    const plannedEvents: PlannedEvent[] = [];
    for (const {
      camera,
      name,
      type,
      placement,
      scene,
      events,
    } of home.cameras) {
      const device = await addCamera(owner, claimedHub, camera.login, {
        locationId: location.id,
        name,
        type,
        placement,
      });
      plannedEvents.push(
        ...events.map(event => ({ ...event, scene, device, hubClient })),
      );
    }
    return plannedEvents;
  } finally {
    await hub.close();
  }
}
