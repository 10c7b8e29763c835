import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import {
  createAlarm,
  createMonitoredHousehold,
  createZone,
  DISPATCH_INPUT,
  enableMonitoring,
  listCases,
  signInStaff,
} from '../../../test/support/cases';
import {
  buildDetections,
  connectPhone,
  reportEvent,
} from '../../../test/support/events';
import {
  getModeId,
  type Household,
  setMode,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { revokePlan } from '../plans/planService';

const server = await useTestServer();

describe('opening an alarm', () => {
  test('later person events attach to the open case', async () => {
    const alarm = await createAlarm(server);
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
    const alarm = await createAlarm(server);
    const phone = await connectPhone(alarm.owner);
    await server.advanceTime(5 * MINUTE_MS);
    await reportEvent(alarm);
    expect(
      await phone.waitForPush(({ body }) => body.startsWith('New activity')),
    ).toMatchObject({ sound: true });
  });

  test('a report that an outage delayed does not end the quiet period', async () => {
    const alarm = await createAlarm(server);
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
    const alarm = await createAlarm(server);
    await alarm.owner.call('cancelCase', { params: alarm.params });
    await reportEvent(alarm, { id: alarm.eventId, revision: 2 });
    expect(await listCases(alarm)).toMatchObject([{ status: 'cancelled' }]);
  });

  test('an open alarm keeps its event and its camera from being deleted', async () => {
    const { owner, eventId, deviceId } = await createAlarm(server);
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
    const { owner, location, readCase } = await createAlarm(server);
    server.clock.advance(delaySec * SECOND_MS);
    await setMode(owner, location, 'disarmed');
    expect((await readCase()).status).toBe(expected);
  });

  test('does not cancel a dispatched alarm', async () => {
    const { owner, location, params, readCase } = await createAlarm(server);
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
    const { owner, location, locationId } = await createAlarm(server);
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
