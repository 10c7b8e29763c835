import { randomUUID } from 'node:crypto';
import type {
  CaseRequest,
  LocationInput,
  MonitoringSettings,
  StaffInput,
} from '@lintel/domain';
import { ApiClient, type UserClient } from '../../dev/api/apiClient';
import { TEST_STAFF } from '../../dev/console/testStaff';
import { addStaffMember } from '../../server/src/staff/staffService';
import { openStaffSession } from '../../server/src/staff/staffSessionService';
import { createArmedHousehold, reportEvent } from './events';
import { createLocation } from './household';
import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

interface OwnedLocation {
  owner: UserClient;
  locationId: string;
}

export const DISPATCH_INPUT = {
  agency: 'Springfield Police',
  reference: 'SP-2041',
};

export const MONITORING_SETTINGS: MonitoringSettings = {
  enabled: true,
  exitDelaySec: 0,
  zonesOnly: false,
  excludedDeviceIds: [],
  contacts: [{ name: 'Ana Silva', phone: '(212) 555-0123' }],
  entryNotes: 'The side gate is unlocked.',
};

/** Creates a staff member, by default an agent, and skips the mailed code. */
export async function signInStaff(
  { url, context }: Pick<TestServer, 'url' | 'context'>,
  overrides?: Partial<StaffInput>,
) {
  const staffMember = await addStaffMember(context, {
    ...TEST_STAFF.agent,
    email: `${randomUUID()}@example.com`,
    ...overrides,
  });
  const client = new ApiClient(
    url,
    await openStaffSession(context, staffMember.id),
  );
  return Object.assign(client, { staffMember });
}

export function enableMonitoring(
  { owner, locationId }: OwnedLocation,
  overrides?: Partial<MonitoringSettings>,
) {
  return owner.call('setMonitoring', {
    params: { locationId },
    body: { ...MONITORING_SETTINGS, ...overrides },
  });
}

export async function createMonitoredHousehold(
  ...parameters: Parameters<typeof createArmedHousehold>
) {
  const household = await createArmedHousehold(...parameters);
  await enableMonitoring(household);
  return household;
}

/** Returns the id of the device's only zone, once the hub has confirmed it. */
export async function createZone({
  owner,
  deviceId,
}: {
  owner: UserClient;
  deviceId: string;
}) {
  const polygon = [
    { x: 0, y: 0 },
    { x: 1, y: 0 },
    { x: 0, y: 1 },
  ];
  const { items } = await owner.call('replaceZones', {
    params: { deviceId },
    body: { zones: [{ name: 'Porch', polygon }] },
  });
  await waitUntil('the hub confirms the zone', async () =>
    (await owner.call('getDashboard')).devices.some(
      device => device.id === deviceId && device.confirmed,
    ),
  );
  return items[0]!.id;
}

function createCaseHandle(owner: UserClient, caseId: string) {
  const params = { caseId };
  return { caseId, params, readCase: () => owner.call('getCase', { params }) };
}

/** Opens a case, by default a real police request. */
export async function requestHelp(
  { owner, locationId }: OwnedLocation,
  overrides?: Partial<CaseRequest>,
) {
  const { id } = await owner.call('createCase', {
    body: { locationId, type: 'police', ...overrides },
  });
  return createCaseHandle(owner, id);
}

export async function listCases({ owner, locationId }: OwnedLocation) {
  return (await owner.call('listCases', { params: { locationId }, query: {} }))
    .items;
}

export async function getLatestCase(home: OwnedLocation) {
  const [latestCase] = await listCases(home);
  return createCaseHandle(home.owner, latestCase!.id);
}

/** A new owner with one location and no devices. */
export async function createOwnedLocation(
  server: TestServer,
  overrides?: Partial<LocationInput>,
) {
  const owner = await server.signIn();
  const location = await createLocation(owner, overrides);
  return { owner, location, locationId: location.id };
}

export async function createClaimedCase(
  server: TestServer,
  request?: Partial<CaseRequest>,
) {
  const home = await createOwnedLocation(server);
  const handle = await requestHelp(home, request);
  const agent = await signInStaff(server);
  await agent.call('claimCase', { params: handle.params });
  return { ...home, ...handle, agent };
}

/** A monitored household whose person event has opened a case. */
export async function createAlarm(server: TestServer) {
  const home = await createMonitoredHousehold(server);
  const { eventId } = await reportEvent(home);
  return { ...home, ...(await getLatestCase(home)), eventId };
}
