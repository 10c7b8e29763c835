import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import {
  createHousehold,
  createLocation,
  getModeId,
  LOCATION_INPUT,
  setMode,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { waitUntil } from '../../../test/support/waitUntil';
import { lockLocations } from './locationQueries';

const server = await useTestServer();

describe('locations', () => {
  it('starts disarmed with the three built-in modes', async () => {
    const location = await createLocation(await server.signIn());
    expect(location).toMatchObject({
      currentModeId: getModeId(location, 'disarmed'),
      modes: [
        { name: 'Armed Away' },
        { name: 'Armed Home' },
        { name: 'Disarmed' },
      ],
    });
  });

  it('cleans input as people type it', async () => {
    const input = {
      name: '  Cafe\u0301  House\n',
      timeZone: ' america/new_york',
      countryCode: 'us ',
    };
    expect(await createLocation(await server.signIn(), input)).toMatchObject({
      name: 'Café House',
      timeZone: 'America/New_York',
      countryCode: 'US',
    });
  });

  it.each([
    ['name', '   '],
    ['name', 'x'.repeat(41)],
    ['timeZone', 'Mars/Olympus'],
    ['timeZone', '+05:00'],
    ['timeZone', 'PST'],
    ['timeZone', 'est'],
    ['countryCode', 'ZZ'],
  ])('names the field when %s is %j', async (field, value) => {
    const owner = await server.signIn();
    const response = await owner.send('createLocation', {
      body: { ...LOCATION_INPUT, [field]: value },
    });
    expect(await response.json()).toMatchObject({
      error: { reason: 'validation', field },
    });
  });

  it('reads null as an omitted field', async () => {
    const response = await (
      await server.signIn()
    ).send('createLocation', {
      body: { ...LOCATION_INPUT, dispatchAddress: null },
    });
    expect(await response.json()).toMatchObject({ dispatchAddress: '' });
  });

  it("takes a deleted location's devices off the hub", async () => {
    const { owner, locationId, hub } = await createHousehold(server);
    await owner.call('deleteLocation', { params: { locationId } });
    await expect.poll(() => hub.configs).toEqual([]);
  });

  it('repeats a transaction that a deadlock has aborted', async () => {
    const owner = await server.signIn();
    const [first, second] = [
      await createLocation(owner),
      await createLocation(owner),
    ];
    let attemptCount = 0;
    let lockCount = 0;
    const lockInOrder = (firstId: string, secondId: string) =>
      server.context.db.runTransaction(async tx => {
        if (++attemptCount <= 2) {
          await lockLocations(tx, [firstId]);
          lockCount++;
          await waitUntil('both hold a lock', () => lockCount === 2);
          await lockLocations(tx, [secondId]);
        }
      });
    await Promise.all([
      lockInOrder(first.id, second.id),
      lockInOrder(second.id, first.id),
    ]);
    expect(attemptCount).toBe(3);
  });

  it('pages through the history without gaps', async () => {
    const { owner, location, locationId } = await createHousehold(server);
    await setMode(owner, location, 'away');
    const first = await owner.call('listHistory', {
      params: { locationId },
      query: { limit: 2 },
    });
    const second = await owner.call('listHistory', {
      params: { locationId },
      query: { limit: 2, cursor: first.nextCursor },
    });
    expect([...first.items, ...second.items].map(entry => entry.text)).toEqual([
      'Set Armed Away',
      'Added Front Door',
      'Created Maple Street',
    ]);
  });
});

describe('modes', () => {
  async function createHomeWithCustomMode() {
    const household = await createHousehold(server);
    const { owner, locationId, deviceId } = household;
    const mode = await owner.call('createMode', {
      params: { locationId },
      body: {
        name: 'Night',
        deviceRules: [{ deviceId, motion: true, record: false, notify: true }],
      },
    });
    return { ...household, params: { locationId, modeId: mode.id } };
  }

  it("sends a custom mode's rules to the hub", async () => {
    const { owner, params, hub } = await createHomeWithCustomMode();
    await owner.call('setLocationMode', { params, body: params });
    expect(hub.configs).toMatchObject([{ motion: true, record: false }]);
  });

  it('sends an edit of the current mode to the hub', async () => {
    const { owner, location, locationId, deviceId, hub } =
      await createHousehold(server);
    await owner.call('updateMode', {
      params: { locationId, modeId: location.currentModeId },
      body: {
        name: 'Disarmed',
        deviceRules: [{ deviceId, motion: true, record: true, notify: false }],
      },
    });
    await expect.poll(() => hub.configs).toMatchObject([{ motion: true }]);
  });

  it('refuses a name that differs from another only in letter case', async () => {
    const { owner, params } = await createHomeWithCustomMode();
    await expect(
      owner.call('createMode', {
        params,
        body: { name: 'night', deviceRules: [] },
      }),
    ).rejects.toThrow('already has that name');
  });

  it('deletes an unused custom mode', async () => {
    const { owner, params } = await createHomeWithCustomMode();
    await owner.call('deleteMode', { params });
    expect((await owner.call('listLocations')).items[0]!.modes).toHaveLength(3);
  });

  it('refuses to delete the current mode', async () => {
    const { owner, params } = await createHomeWithCustomMode();
    await owner.call('setLocationMode', { params, body: params });
    await expect(owner.call('deleteMode', { params })).rejects.toThrow(
      'Night is the current mode',
    );
  });

  it('refuses to delete a scheduled mode', async () => {
    const { owner, params } = await createHomeWithCustomMode();
    await owner.call('createScheduleRule', {
      params,
      body: { days: [1], startTime: '22:00', modeId: params.modeId },
    });
    await expect(owner.call('deleteMode', { params })).rejects.toThrow(
      'The schedule uses Night',
    );
  });
});

describe('devices', () => {
  it('lets a doorbell record while disarmed', async () => {
    const { hub } = await createHousehold(server, {
      devices: [{ type: 'doorbell' }],
    });
    expect(hub.configs).toMatchObject([{ motion: false, record: true }]);
  });

  it('turns a camera off in Armed Home when it moves indoors', async () => {
    const { owner, location, deviceId, hub } = await createHousehold(server);
    await setMode(owner, location, 'home');
    await owner.call('updateDevice', {
      params: { deviceId },
      body: { name: 'Hall', placement: 'indoor' },
    });
    await expect
      .poll(() => hub.configs)
      .toMatchObject([{ motion: false, record: false }]);
  });

  it('takes a removed device off the hub', async () => {
    const { owner, deviceId, hub } = await createHousehold(server);
    await owner.call('deleteDevice', { params: { deviceId } });
    await expect.poll(() => hub.configs).toEqual([]);
  });
});

describe('zones', () => {
  const createZone = (...points: number[][]) => ({
    name: 'Path',
    polygon: points.map(([x, y]) => ({ x: x!, y: y! })),
  });
  const TRIANGLE = createZone([0, 0], [1, 0], [0, 1]);
  const SAVED_TRIANGLE = { ...TRIANGLE, id: randomUUID() };

  it('sends saved zones to the hub', async () => {
    const { owner, deviceId, hub } = await createHousehold(server);
    await owner.call('replaceZones', {
      params: { deviceId },
      body: { zones: [TRIANGLE] },
    });
    await expect
      .poll(() => hub.configs[0]!.zones)
      .toMatchObject([{ polygon: TRIANGLE.polygon }]);
  });

  it.each([
    ['at most 3 zones', [TRIANGLE, TRIANGLE, TRIANGLE, TRIANGLE]],
    ['at least 3 points', [createZone([0, 0], [1, 1])]],
    [
      'at most 8 points',
      [
        createZone(
          ...Array.from({ length: 9 }, (_, index) => [
            index / 9,
            (index / 9) ** 2,
          ]),
        ),
      ],
    ],
    ['inside the picture', [createZone([0, 0], [1.5, 0], [0, 1])]],
    ['must not cross', [createZone([0, 0], [1, 1], [1, 0], [0, 1])]],
    ['each zone once', [SAVED_TRIANGLE, SAVED_TRIANGLE]],
  ])('refuses zones with the message "%s"', async (message, zones) => {
    const { owner, deviceId } = await createHousehold(server);
    await expect(
      owner.call('replaceZones', { params: { deviceId }, body: { zones } }),
    ).rejects.toThrow(message);
  });

  it('refuses zones on an unsupported model', async () => {
    const { owner, deviceId } = await createHousehold(server, {
      devices: [{ supportsZones: false }],
    });
    await expect(
      owner.call('replaceZones', {
        params: { deviceId },
        body: { zones: [TRIANGLE] },
      }),
    ).rejects.toThrow('does not support');
  });
});
