import { randomUUID } from 'node:crypto';
import type { Location, LocationInput } from '@lintel/domain';
import sql from 'sql-template-tag';
import type { UserClient } from '../../dev/api/apiClient';
import { generateToken, hashToken } from '../../server/src/core/tokens';
import type { NewDevice } from '../../server/src/devices/deviceQueries';
import { createDevice } from '../../server/src/devices/deviceService';
import { connectScriptedHub } from './scriptedHub';
import type { TestServer } from './testServer';
import { waitUntil } from './waitUntil';

export { addMember, getModeId, setMode } from '../../dev/api/householdCalls';

export const LOCATION_INPUT: LocationInput = {
  name: 'Maple Street',
  timeZone: 'America/New_York',
  countryCode: 'US',
  dispatchAddress: '100 Example Street, Springfield',
};

export function createLocation(
  owner: UserClient,
  overrides?: Partial<LocationInput>,
) {
  return owner.call('createLocation', {
    body: { ...LOCATION_INPUT, ...overrides },
  });
}

export async function listDevices(client: UserClient, location: Location) {
  return (
    await client.call('listDevices', { params: { locationId: location.id } })
  ).items;
}

/** Stores a claimed hub and its devices directly, without pairing. */
export async function insertHubWithDevices(
  { context }: Pick<TestServer, 'context'>,
  { user }: UserClient,
  location: Location,
  devices: Partial<NewDevice>[],
) {
  const hubToken = generateToken();
  const { hubId } = await context.db.queryOne<{ hubId: string }>(sql`
    INSERT INTO hubs (owner_id, token_hash, created_at)
    VALUES (${user.id}, ${hashToken(hubToken)}, ${context.clock.now()}) RETURNING id AS "hubId"`);
  const caller = {
    ...user,
    userId: user.id,
    sessionId: randomUUID(),
    locationId: location.id,
    role: 'owner',
    entitled: true,
  } as const;
  for (const device of devices) {
    await createDevice(context, caller, {
      id: randomUUID(),
      hubId,
      type: 'camera',
      name: 'Front Door',
      placement: 'outdoor',
      model: 'Test camera',
      firmware: '1.0',
      supportsZones: true,
      capabilities: { talk: true, siren: true, light: true },
      ...device,
    });
  }
  return { hubId, hubToken };
}

export type Household = Awaited<ReturnType<typeof createHousehold>>;

/** A new owner with one disarmed location and a connected scripted hub whose devices have confirmed. */
export async function createHousehold(
  server: Pick<TestServer, 'url' | 'context' | 'signIn'>,
  options: {
    location?: Partial<LocationInput>;
    devices?: Partial<NewDevice>[];
  } = {},
) {
  const owner = await server.signIn();
  const location = await createLocation(owner, options.location);
  const { hubId, hubToken } = await insertHubWithDevices(
    server,
    owner,
    location,
    options.devices ?? [{}],
  );
  const hub = await connectScriptedHub(server.url, hubToken);
  await waitUntil('the devices confirm', async () =>
    (await listDevices(owner, location)).every(device => device.confirmed),
  );
  const devices = await listDevices(owner, location);
  return {
    owner,
    location,
    locationId: location.id,
    hub,
    hubId,
    hubToken,
    devices,
    deviceId: devices[0]!.id,
  };
}
