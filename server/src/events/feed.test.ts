import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import {
  buildDetections,
  createArmedHousehold,
  getEvent,
  listEventIds,
  reportEvent,
} from '../../../test/support/events';
import { addMember } from '../../../test/support/household';
import { connectApp } from '../../../test/support/testSocket';
import { useTestServer } from '../../../test/support/useTestServer';

const server = await useTestServer();

describe('the Feed', async () => {
  const home = await createArmedHousehold(server, {
    devices: [{}, { name: 'Garage' }],
  });
  const cabin = await createArmedHousehold(server);
  await addMember(cabin.owner, cabin.location, home.owner);
  const cameras = [home, { ...home, deviceId: home.devices[1]!.id }, cabin];
  const labels = ['person', 'animal'] as const;

  /** Newest first, each with the filter values that it matches. */
  const events: { id: string; [filter: string]: unknown }[] = [];
  for (let index = 0; index < 24; index++) {
    const camera = cameras[index % cameras.length]!;
    const label = labels[index % labels.length]!;
    const { eventId } = await reportEvent(camera, {
      ageMs: index * HOUR_MS,
      detections: buildDetections(label),
    });
    const missed = index % 5 !== 0;
    if (!missed) {
      await home.owner.call('setEventReviewed', {
        params: { eventId },
        body: { reviewed: true },
      });
    }
    events.push({
      id: eventId,
      location: camera.locationId,
      device: camera.deviceId,
      label,
      missed,
    });
  }

  const filters = [
    {},
    { location: home.locationId },
    { device: home.deviceId },
    { location: cabin.locationId, device: home.deviceId },
  ]
    .flatMap(filter => [filter, { ...filter, label: 'animal' as const }])
    .flatMap(filter => [filter, { ...filter, missed: true }]);

  async function listAllPages(client: typeof home.owner, filter: object) {
    const ids: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await client.call('listEvents', {
        query: { ...filter, cursor, limit: 3 },
      });
      ids.push(...page.items.map(event => event.id));
      cursor = page.nextCursor;
    } while (cursor);
    return ids;
  }

  test.each(filters.map(filter => [Object.keys(filter), filter]))(
    'pages through the matches of filters %j',
    async (_names, filter) => {
      const expected = events.filter(event =>
        Object.entries(filter).every(([name, value]) => event[name] === value),
      );
      expect(await listAllPages(home.owner, filter)).toEqual(
        expected.map(event => event.id),
      );
    },
  );

  test('lists events that share a start time once each', async () => {
    const other = await createArmedHousehold(server);
    const acks = await Promise.all(
      Array.from({ length: 7 }, () => reportEvent(other)),
    );
    await server.context.db.query(
      sql`UPDATE events SET started_at = ${server.clock.now()} WHERE device_id = ${other.deviceId}`,
    );
    expect((await listAllPages(other.owner, {})).sort()).toEqual(
      acks.map(ack => ack.eventId).sort(),
    );
  });

  test('is empty for a location that is not shared with the user', async () => {
    expect(
      await listEventIds(cabin.owner, { location: home.locationId }),
    ).toEqual([]);
  });

  test.each([
    { location: '', device: '', label: '', missed: '' },
    { label: ' Person', missed: 'TRUE' },
  ])('accepts the query %o', async query => {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    const response = await home.owner.send('listEvents', { query });
    expect(await response.json()).toMatchObject({ items: [{ id: eventId }] });
  });

  test('refuses a malformed cursor', async () => {
    const response = await home.owner.send('listEvents', {
      query: { cursor: `soon_${randomUUID()}` },
    });
    expect(await response.json()).toMatchObject({
      error: { reason: 'validation', field: 'cursor' },
    });
  });

  test('the Dashboard has the three latest events of each location', async () => {
    const { latestEvents } = await home.owner.call('getDashboard');
    expect(latestEvents.map(event => event.id)).toEqual(
      [0, 1, 2, 3, 5, 8].map(index => events[index]!.id),
    );
  });

  test('the Dashboard counts the missed events', async () => {
    const { missedCount } = await home.owner.call('getDashboard');
    expect(missedCount).toBe(events.filter(event => event.missed).length);
  });
});

describe('missed and reviewed', () => {
  async function createSharedHome() {
    const home = await createArmedHousehold(server);
    const member = await server.signIn();
    await addMember(home.owner, home.location, member);
    return { ...home, member };
  }

  test('an event is missed only by those whose app is not open', async () => {
    const home = await createSharedHome();
    const app = await connectApp(home.owner);
    app.send({
      type: 'presence',
      foreground: true,
      watchedLocationIds: [home.locationId],
    });
    await home.hub.waitForMessage('requestSnapshots');
    const { eventId } = await reportEvent(home);
    expect((await getEvent(home.owner, eventId)).missed).toBe(false);
    expect((await getEvent(home.member, eventId)).missed).toBe(true);
  });

  test('a reviewed event stays reviewed through later reports', async () => {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    await home.owner.call('setEventReviewed', {
      params: { eventId },
      body: { reviewed: true },
    });
    await reportEvent(home, { id: eventId, revision: 2 });
    expect(await getEvent(home.owner, eventId)).toMatchObject({
      reviewed: true,
      missed: false,
    });
  });

  test('reviewing all missed events affects only that user', async () => {
    const home = await createSharedHome();
    const { eventId } = await reportEvent(home);
    await home.owner.call('reviewMissedEvents');
    expect(await listEventIds(home.owner, { missed: true })).toEqual([]);
    expect(await listEventIds(home.member, { missed: true })).toEqual([
      eventId,
    ]);
  });

  test('someone who joined after an event can review it', async () => {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    const member = await server.signIn();
    await addMember(home.owner, home.location, member);
    expect(
      await member.call('setEventReviewed', {
        params: { eventId },
        body: { reviewed: true },
      }),
    ).toMatchObject({ reviewed: true, missed: false, notification: null });
  });
});
