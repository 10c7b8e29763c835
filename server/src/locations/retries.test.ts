import { expect, test } from 'vitest';
import { enableMonitoring } from '../../../test/support/cases';
import {
  addMember,
  createHousehold,
  createLocation,
  getModeId,
  type Household,
  LOCATION_INPUT,
  setMode,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

const KEYED_INPUT = { ...LOCATION_INPUT, idempotencyKey: 'first-form' };
const POLYGON = [
  { x: 0, y: 0 },
  { x: 1 / 3, y: 0 },
  { x: 0, y: 1 },
];

async function countHistoryEntries({ owner, locationId }: Household) {
  const { items } = await owner.call('listHistory', {
    params: { locationId },
    query: {},
  });
  return items.length;
}

test.each<
  [string, (home: Household, membershipId: string) => Promise<unknown>]
>([
  ['arming', home => setMode(home.owner, home.location, 'away')],
  ['monitoring switch', home => enableMonitoring(home)],
  [
    'location edit',
    ({ owner, locationId }) =>
      owner.call('updateLocation', {
        params: { locationId },
        body: { ...LOCATION_INPUT, name: 'Lake Cabin' },
      }),
  ],
  [
    'mode edit',
    ({ owner, location, locationId, deviceId }) =>
      owner.call('updateMode', {
        params: { locationId, modeId: getModeId(location, 'away') },
        body: {
          name: 'Armed Away',
          deviceRules: [
            { deviceId, motion: true, record: true, notify: false },
          ],
        },
      }),
  ],
  [
    'zone edit',
    ({ owner, deviceId }) =>
      owner.call('replaceZones', {
        params: { deviceId },
        body: { zones: [{ name: 'Porch', polygon: POLYGON }] },
      }),
  ],
  [
    'new schedule rule',
    ({ owner, location, locationId }) =>
      owner.call('createScheduleRule', {
        params: { locationId },
        body: {
          days: [1],
          startTime: '22:00',
          modeId: getModeId(location, 'home'),
        },
      }),
  ],
  [
    'schedule pause',
    ({ owner, locationId }) =>
      owner.call('setScheduleEnabled', {
        params: { locationId },
        body: { enabled: false },
      }),
  ],
  [
    'role change',
    ({ owner, locationId }, membershipId) =>
      owner.call('setMemberRole', {
        params: { locationId, membershipId },
        body: { role: 'owner' },
      }),
  ],
])('a retried %s is in the history once', async (_name, sendRequest) => {
  const home = await createHousehold(server);
  const { id } = await addMember(
    home.owner,
    home.location,
    await server.signIn(),
  );
  const earlierCount = await countHistoryEntries(home);
  await sendRequest(home, id);
  await sendRequest(home, id);
  expect(await countHistoryEntries(home)).toBe(earlierCount + 1);
});

test('concurrent requests with one idempotency key create one location', async () => {
  const owner = await server.signIn();
  await Promise.all(
    [1, 2, 3].map(() => owner.call('createLocation', { body: KEYED_INPUT })),
  );
  expect((await owner.call('listLocations')).items).toHaveLength(1);
});

test('a retry with a corrected address updates the location that was created', async () => {
  const owner = await server.signIn();
  const { id } = await owner.call('createLocation', { body: KEYED_INPUT });
  const dispatchAddress = '9 Other Road';
  await owner.call('createLocation', {
    body: { ...KEYED_INPUT, dispatchAddress },
  });
  expect((await owner.call('listLocations')).items).toMatchObject([
    { id, dispatchAddress },
  ]);
});

test("an idempotency key does not match another account's location", async () => {
  const [owner, stranger] = [await server.signIn(), await server.signIn()];
  await owner.call('createLocation', { body: KEYED_INPUT });
  const { ownerId } = await stranger.call('createLocation', {
    body: KEYED_INPUT,
  });
  expect(ownerId).toBe(stranger.user.id);
});

test('a retried acceptance of an invitation returns the location', async () => {
  const [owner, member] = [await server.signIn(), await server.signIn()];
  const location = await createLocation(owner);
  const { id: invitationId } = await addMember(owner, location, member);
  expect(
    await member.call('acceptInvitation', { params: { invitationId } }),
  ).toMatchObject({ id: location.id });
});
