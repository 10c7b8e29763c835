import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import {
  buildDetections,
  buildEventReport,
  connectPhone,
  createArmedHousehold,
  getEvent,
  listEventIds,
  reportEvent,
} from '../../../test/support/events';
import { setMode } from '../../../test/support/household';
import { connectScriptedHub } from '../../../test/support/scriptedHub';
import { useTestServer } from '../../../test/support/useTestServer';
import { revokePlan } from '../plans/planService';
import { MAX_REPORTS_PER_WINDOW, ReportLimiter } from './reportLimiter';

const server = await useTestServer();

describe('reports', () => {
  test('an event sent three times across a restart makes one row and one push', async () => {
    const home = await createArmedHousehold(server);
    const { eventId: id } = await reportEvent(home);
    await reportEvent(home, { id });
    await server.restart();
    const hub = await connectScriptedHub(server.url, home.hubToken);
    await reportEvent({ ...home, hub }, { id });

    const phone = await connectPhone(home.owner);
    expect(await listEventIds(home.owner)).toEqual([id]);
    expect(await phone.listPushes()).toHaveLength(1);
  });

  test('an older revision does not overwrite a newer one', async () => {
    const home = await createArmedHousehold(server);
    const { eventId: id } = await reportEvent(home, {
      revision: 3,
      durationSec: 10,
    });
    await reportEvent(home, { id, revision: 2, durationSec: 5 });
    expect((await getEvent(home.owner, id)).durationSec).toBe(10);
  });

  test("the start and the expiry come from the server's clock and the event's age", async () => {
    const home = await createArmedHousehold(server);
    const earliestMs = server.clock.now().getTime() - HOUR_MS;
    const { eventId } = await reportEvent(home, { ageMs: HOUR_MS });
    const latestMs = server.clock.now().getTime() - HOUR_MS;

    const { startedAt, expiresAt } = await getEvent(home.owner, eventId);
    expect(Date.parse(startedAt)).toBeGreaterThanOrEqual(earliestMs);
    expect(Date.parse(startedAt)).toBeLessThanOrEqual(latestMs);
    expect(Date.parse(expiresAt) - Date.parse(startedAt)).toBe(30 * DAY_MS);
  });

  test.each([31 * DAY_MS, Number.MAX_SAFE_INTEGER])(
    'an event that is %i ms old is discarded',
    async ageMs => {
      const home = await createArmedHousehold(server);
      expect((await reportEvent(home, { ageMs })).discard).toBe(true);
    },
  );

  test("a report for another hub's device is discarded", async () => {
    const home = await createArmedHousehold(server);
    const other = await createArmedHousehold(server);
    const ack = await reportEvent(other, { deviceId: home.deviceId });
    expect(ack.discard).toBe(true);
    expect(await listEventIds(home.owner)).toEqual([]);
  });

  test("a report with the id of another household's event is discarded", async () => {
    const home = await createArmedHousehold(server);
    const other = await createArmedHousehold(server);
    const { eventId: id } = await reportEvent(home);
    const ack = await reportEvent(other, { id, revision: 2, durationSec: 99 });
    expect(ack.discard).toBe(true);
    expect((await getEvent(home.owner, id)).durationSec).toBe(0);
  });

  test('a late event is judged by the mode at its start', async () => {
    const home = await createArmedHousehold(server);
    server.clock.advance(2 * MINUTE_MS);
    await setMode(home.owner, home.location, 'disarmed');
    const { eventId } = await reportEvent(home, { ageMs: MINUTE_MS });
    expect((await getEvent(home.owner, eventId)).notification).toMatchObject({
      reason: 'sounded',
      modeName: 'Armed Away',
    });
  });

  test('without a plan a person is plain motion, with no clip', async () => {
    const home = await createArmedHousehold(server);
    await revokePlan(server.context, home.owner.user.id);
    const { eventId } = await reportEvent(home);
    expect(await getEvent(home.owner, eventId)).toMatchObject({
      labels: ['motion'],
      clipState: 'none',
      clipKey: null,
    });
  });

  test('a clip that the hub withdraws is no longer shown as uploading', async () => {
    const home = await createArmedHousehold(server);
    const { eventId: id } = await reportEvent(home);
    await reportEvent(home, { id, revision: 2, hasClip: false });
    expect((await getEvent(home.owner, id)).clipState).toBe('none');
  });
});

describe.each([
  ['motion', { detections: buildDetections('motion') }],
  ['late events', { ageMs: HOUR_MS }],
])('after a hub has used its limit on %s', (_name, overrides) => {
  const report = buildEventReport(randomUUID(), overrides);

  test.each([
    ['one more is deferred', 'hub', report, false],
    ['a person is accepted', 'hub', buildEventReport(report.deviceId), true],
    ['another hub is accepted', 'otherHub', report, true],
  ])('%s', async (_title, hubId, nextReport, expected) => {
    const limiter = new ReportLimiter();
    for (let count = 0; count < MAX_REPORTS_PER_WINDOW; count++) {
      await limiter.tryConsume('hub', report);
    }
    expect(await limiter.tryConsume(hubId, nextReport)).toBe(expected);
  });
});

describe('deletion and expiry', () => {
  async function createDeletedEvent() {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    await home.owner.call('deleteEvent', { params: { eventId } });
    return { home, eventId };
  }

  test('a resend does not restore a deleted event', async () => {
    const { home, eventId } = await createDeletedEvent();
    await server.runSweeps();
    const ack = await reportEvent(home, { id: eventId, revision: 2 });
    expect(ack.discard).toBe(true);
    expect(await listEventIds(home.owner)).toEqual([]);
  });

  test('a deletion is written to the history', async () => {
    const { home } = await createDeletedEvent();
    const { items } = await home.owner.call('listHistory', {
      params: { locationId: home.locationId },
      query: {},
    });
    expect(items[0]?.text).toMatch(
      /^Deleted the person event at Front Door from /,
    );
  });

  test('an event leaves the Feed when it is 30 days old', async () => {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home, {
      ageMs: 30 * DAY_MS - 50 * SECOND_MS,
    });
    expect(await listEventIds(home.owner)).toEqual([eventId]);
    server.clock.advance(50 * SECOND_MS);
    expect(await listEventIds(home.owner)).toEqual([]);
  });

  test("a removed device's events are invisible at once", async () => {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    await home.owner.call('deleteDevice', {
      params: { deviceId: home.deviceId },
    });
    expect(await listEventIds(home.owner)).toEqual([]);
    expect(
      (await home.owner.send('getEvent', { params: { eventId } })).status,
    ).toBe(404);
  });
});
