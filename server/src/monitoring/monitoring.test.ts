import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import {
  createMonitoredHousehold,
  createZone,
  DISPATCH_INPUT,
  enableMonitoring,
  getLatestCase,
  listCases,
  signInStaff,
} from '../../../test/support/cases';
import {
  buildDetections,
  connectPhone,
  reportEvent,
} from '../../../test/support/events';
import {
  createHousehold,
  getModeId,
  type Household,
  LOCATION_INPUT,
  setMode,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import type { FeatureHost } from '../featureHost';
import { revokePlan } from '../plans/planService';
import { findSafeWordHash } from './monitoringQueries';
import { registerMonitoring } from './monitoringRoutes';

const server = await useTestServer();

async function createAlarm() {
  const home = await createMonitoredHousehold(server);
  const { eventId } = await reportEvent(home);
  return { ...home, ...(await getLatestCase(home)), eventId };
}

function readStatus({ owner, locationId }: Household) {
  return owner.call('getMonitoringStatus', { params: { locationId } });
}

describe('opening an alarm', () => {
  test('later person events attach to the open case', async () => {
    const alarm = await createAlarm();
    await reportEvent(alarm);
    expect(await listCases(alarm)).toMatchObject([
      {
        type: 'alarm',
        status: 'requested',
        events: [{}, {}],
        timeline: [{ kind: 'detected' }],
      },
    ]);
  });

  test('a person after 5 quiet minutes alerts the household again', async () => {
    const alarm = await createAlarm();
    const phone = await connectPhone(alarm.owner);
    await server.advanceTime(5 * MINUTE_MS);
    await reportEvent(alarm);
    expect(
      await phone.waitForPush(({ body }) => body.startsWith('New activity')),
    ).toMatchObject({ sound: true });
  });

  test('a report that an outage delayed does not end the quiet period', async () => {
    const alarm = await createAlarm();
    server.clock.advance(10 * MINUTE_MS);
    await reportEvent(alarm, {
      id: alarm.eventId,
      revision: 2,
      ageMs: 10 * MINUTE_MS,
      ended: true,
    });
    await reportEvent(alarm);
    const { timeline } = await alarm.readCase();
    expect(timeline.map(entry => entry.kind)).toContain('renewed');
  });

  test.each<[string, (home: Household) => Promise<unknown>]>([
    ['Armed Home', home => setMode(home.owner, home.location, 'home')],
    ['monitoring off', home => enableMonitoring(home, { enabled: false })],
    [
      'an excluded camera',
      home => enableMonitoring(home, { excludedDeviceIds: [home.deviceId] }),
    ],
    ['a lapsed plan', home => revokePlan(server.context, home.owner.user.id)],
  ])('%s opens no case', async (_name, arrange) => {
    const home = await createMonitoredHousehold(server);
    await arrange(home);
    await reportEvent(home);
    expect(await listCases(home)).toEqual([]);
  });

  test('an animal opens no case', async () => {
    const home = await createMonitoredHousehold(server);
    await reportEvent(home, { detections: buildDetections('animal') });
    expect(await listCases(home)).toEqual([]);
  });

  test('exit delay 60 s, person at 20 s: still Away, event kept, no case', async () => {
    const home = await createMonitoredHousehold(server);
    await enableMonitoring(home, { exitDelaySec: 60 });
    await server.advanceTime(20 * SECOND_MS);
    const { eventId } = await reportEvent(home);
    expect(await home.owner.call('getDashboard')).toMatchObject({
      locations: [{ currentModeId: getModeId(home.location, 'away') }],
      latestEvents: [{ id: eventId }],
      openCases: [],
    });
  });

  test.each([
    ['first seen after the exit delay opens a case', 'motion', 1],
    ['seen since before it ended opens none', 'person', 0],
  ] as const)(
    'in an event that began during the exit delay, a person %s',
    async (_name, firstLabel, expectedCount) => {
      const home = await createMonitoredHousehold(server);
      await enableMonitoring(home, { exitDelaySec: 60 });
      const { eventId: id } = await reportEvent(home, {
        detections: buildDetections(firstLabel),
      });
      server.clock.advance(90 * SECOND_MS);
      await reportEvent(home, {
        id,
        revision: 2,
        durationSec: 90,
        detections: buildDetections(firstLabel),
      });
      await reportEvent(home, { id, revision: 3, durationSec: 90 });
      expect(await listCases(home)).toHaveLength(expectedCount);
    },
  );

  test('the alarm sounds although the member has snoozed the home and turned people off', async () => {
    const home = await createMonitoredHousehold(server);
    const { owner, locationId } = home;
    await owner.call('startSnooze', {
      params: { locationId },
      body: { durationMinutes: 60 },
    });
    await owner.call('setNotificationPref', {
      params: { label: 'person' },
      body: { enabled: false },
    });
    await reportEvent(home);
    expect(await (await connectPhone(owner)).listPushes()).toMatchObject([
      { category: 'case', sound: true },
    ]);
  });

  test('applying Away again does not restart the exit delay', async () => {
    const home = await createMonitoredHousehold(server);
    await enableMonitoring(home, { exitDelaySec: 60 });
    await server.advanceTime(MINUTE_MS);
    await setMode(home.owner, home.location, 'away');
    await reportEvent(home);
    expect(await listCases(home)).toHaveLength(1);
  });

  test('with "only inside zones", the case opens when the person enters one', async () => {
    const home = await createMonitoredHousehold(server);
    await enableMonitoring(home, { zonesOnly: true });
    const zoneId = await createZone(home);
    const { eventId } = await reportEvent(home);
    expect(await listCases(home)).toEqual([]);
    await reportEvent(home, {
      id: eventId,
      revision: 2,
      detections: [{ label: 'person', zoneIds: [zoneId] }],
    });
    expect(await listCases(home)).toHaveLength(1);
  });

  test('a later report of the same event does not reopen a cancelled alarm', async () => {
    const alarm = await createAlarm();
    await alarm.owner.call('cancelCase', { params: alarm.params });
    await reportEvent(alarm, { id: alarm.eventId, revision: 2 });
    expect(await listCases(alarm)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('an open alarm keeps its event and its camera from being deleted', async () => {
    const { owner, eventId, deviceId } = await createAlarm();
    expect(
      (await owner.send('deleteEvent', { params: { eventId } })).status,
    ).toBe(409);
    expect(
      (await owner.send('deleteDevice', { params: { deviceId } })).status,
    ).toBe(409);
  });
});

describe('disarming', () => {
  test.each([
    [10, 'cancelled'],
    [31, 'requested'],
  ])('after %d s leaves the alarm %s', async (delaySec, expected) => {
    const { owner, location, readCase } = await createAlarm();
    server.clock.advance(delaySec * SECOND_MS);
    await setMode(owner, location, 'disarmed');
    expect((await readCase()).status).toBe(expected);
  });

  test('does not cancel a dispatched alarm', async () => {
    const { owner, location, params, readCase } = await createAlarm();
    const agent = await signInStaff(server);
    await agent.call('claimCase', { params });
    await agent.call('dispatchCase', { params, body: DISPATCH_INPUT });
    await setMode(owner, location, 'disarmed');
    expect((await readCase()).status).toBe('dispatched');
  });

  test('by schedule does not cancel the alarm', async () => {
    server.clock.setTime(
      `${server.clock.now().getUTCFullYear() + 1}-01-15T11:59:45Z`,
    );
    const { owner, location, locationId } = await createAlarm();
    const modeId = getModeId(location, 'disarmed');
    await owner.call('createScheduleRule', {
      params: { locationId },
      body: { days: [0, 1, 2, 3, 4, 5, 6], startTime: '07:00', modeId },
    });
    await server.advanceTime(15 * SECOND_MS);
    expect(await owner.call('getDashboard')).toMatchObject({
      locations: [{ currentModeId: modeId }],
      openCases: [{ type: 'alarm' }],
    });
  });

  test.each([
    [10, 0],
    [40, 1],
  ])(
    '%d s after a person who is reported late leaves %d cases',
    async (delaySec, expectedCount) => {
      const home = await createMonitoredHousehold(server);
      server.clock.advance(MINUTE_MS);
      await setMode(home.owner, home.location, 'disarmed');
      await reportEvent(home, { ageMs: delaySec * SECOND_MS });
      expect(await listCases(home)).toHaveLength(expectedCount);
    },
  );
});

describe('settings and status', () => {
  test('switching on needs a contact', async () => {
    await expect(
      enableMonitoring(await createHousehold(server), { contacts: [] }),
    ).rejects.toThrow(/400.*contacts/);
  });

  test('switching on needs a plan', async () => {
    const home = await createHousehold(server);
    await revokePlan(server.context, home.owner.user.id);
    await expect(enableMonitoring(home)).rejects.toThrow(/403.*entitlement/);
  });

  test('a lapsed plan shows as paused', async () => {
    const home = await createMonitoredHousehold(server);
    await revokePlan(server.context, home.owner.user.id);
    expect((await readStatus(home)).state).toBe('paused');
  });

  test.each([
    [{ online: false }, 'camerasOffline'],
    [{ objectDetectionAvailable: false }, 'noDetection'],
    [{ motion: false }, 'noDetection'],
  ])(
    'a camera with %o is reported once as not protecting, and so is its recovery',
    async (deviceStatus, problem) => {
      const home = await createMonitoredHousehold(server);
      const phone = await connectPhone(home.owner);
      home.hub.setDeviceStatus(home.deviceId, deviceStatus);
      await expect
        .poll(() => readStatus(home))
        .toEqual({ state: 'notProtecting', problem });
      await server.runSweeps();
      await server.advanceTime(2 * MINUTE_MS);
      await phone.waitForPush(({ title }) => title.startsWith('Monitoring'));
      await server.advanceTime(2 * MINUTE_MS);
      home.hub.setDeviceStatus(home.deviceId, {});
      await expect
        .poll(() => readStatus(home))
        .toEqual({ state: 'active', problem: null });
      await server.runSweeps();
      const titles = (await phone.listPushes()).map(push => push.title);
      expect(titles.filter(title => title.startsWith('Monitoring'))).toEqual([
        'Monitoring is not protecting Maple Street',
        'Monitoring is protecting Maple Street again',
      ]);
    },
  );

  test('a loss of protection is reported before the next audit of all locations', async () => {
    const sweeps = new Map();
    registerMonitoring({
      context: server.context,
      handleRoute: () => {},
      addSweep: sweep => sweeps.set(sweep.name, sweep),
    } as FeatureHost);
    const home = await createMonitoredHousehold(server);
    const phone = await connectPhone(home.owner);
    await sweeps.get('monitoringProtection').run();

    home.hub.setDeviceStatus(home.deviceId, { online: false });
    await expect
      .poll(() => readStatus(home))
      .toMatchObject({ state: 'notProtecting' });
    await sweeps.get('monitoringProtection').run();
    server.clock.advance(2 * MINUTE_MS);
    await sweeps.get('monitoringProtection').run();

    const titles = (await phone.listPushes()).map(push => push.title);
    expect(titles).toContain('Monitoring is not protecting Maple Street');
  });
});

describe('safe word', () => {
  async function createSafeWordCheck() {
    const { owner, locationId, params } = await createAlarm();
    await owner.call('setSafeWord', {
      params: { locationId },
      body: { safeWord: 'Café Otter' },
    });
    const agent = await signInStaff(server);
    await agent.call('claimCase', { params });
    const checkWord = async (safeWord: string) =>
      (await agent.call('checkSafeWord', { params, body: { safeWord } }))
        .matches;
    return { locationId, checkWord };
  }

  test.each([
    [' CAFE-otter ', true],
    ['cafe otters', false],
  ])('"%s" matches "Café Otter": %s', async (safeWord, expected) => {
    const { checkWord } = await createSafeWordCheck();
    expect(await checkWord(safeWord)).toBe(expected);
  });

  test('the eleventh guess is refused', async () => {
    const { checkWord } = await createSafeWordCheck();
    await Promise.all(Array.from({ length: 10 }, () => checkWord('guess')));
    await expect(checkWord('Café Otter')).rejects.toThrow('429');
  });

  test('is not stored or logged in clear, and neither is the address logged', async () => {
    const { locationId, checkWord } = await createSafeWordCheck();
    await checkWord('Café Otter');
    const text = [
      await findSafeWordHash(server.context.db, locationId),
      ...server.logLines,
    ].join();
    expect(text).not.toMatch(
      new RegExp(`otter|${LOCATION_INPUT.dispatchAddress}`, 'i'),
    );
  });
});
