import {
  type EventDetection,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
} from '@lintel/domain';
import { describe, expect, test } from 'vitest';
import { createZone } from '../../../test/support/cases';
import {
  buildDetections,
  connectPhone,
  createArmedHousehold,
  getEvent,
  listEventIds,
  reportEvent,
} from '../../../test/support/events';
import {
  addMember,
  type Household,
  setMode,
} from '../../../test/support/household';
import { useTestServer } from '../../../test/support/useTestServer';
import { revokePlan } from '../plans/planService';

const server = await useTestServer();

async function createHome() {
  const home = await createArmedHousehold(server, {
    devices: [{}, { name: 'Garage' }],
  });
  const garage = { ...home, deviceId: home.devices[1]!.id };
  return { ...home, garage, phone: await connectPhone(home.owner) };
}

/** Reports a new event and returns the owner's stored decision. */
async function reportAndGetDecision(
  home: Household,
  detections: EventDetection[] = buildDetections('person'),
) {
  const { eventId } = await reportEvent(home, { detections });
  return (await getEvent(home.owner, eventId)).notification!;
}

test('a push names the label, the camera and the location, and opens the event', async () => {
  const home = await createHome();
  const { eventId } = await reportEvent(home);
  expect(await home.phone.waitForPush()).toMatchObject({
    title: 'Person detected at Front Door',
    body: 'Maple Street',
    imageUrl: expect.stringMatching(/^http.*\.jpg$/),
    sound: true,
    target: { type: 'event', eventId },
  });
});

test('a mode that does not notify sends no push', async () => {
  const home = await createHome();
  await setMode(home.owner, home.location, 'disarmed');
  expect(await reportAndGetDecision(home)).toMatchObject({
    reason: 'mode',
    modeName: 'Disarmed',
  });
  expect(await home.phone.listPushes()).toEqual([]);
});

test("one user's preference does not silence another user", async () => {
  const home = await createHome();
  const member = await server.signIn();
  await addMember(home.owner, home.location, member);
  await member.call('setNotificationPref', {
    params: { label: 'person' },
    body: { enabled: false },
  });
  const { eventId } = await reportEvent(home);
  expect((await getEvent(member, eventId)).notification?.reason).toBe(
    'preference',
  );
  expect((await getEvent(home.owner, eventId)).notification?.reason).toBe(
    'sounded',
  );
});

describe('zones', () => {
  async function createHomeWithZone() {
    const home = await createHome();
    return { ...home, zoneIds: [await createZone(home)] };
  }

  test('a person who entered no zone makes an event and no push', async () => {
    const home = await createHomeWithZone();
    expect((await reportAndGetDecision(home)).reason).toBe('zone');
    expect(await home.phone.listPushes()).toEqual([]);
  });

  test('after a person outside the zone, another one inside it notifies', async () => {
    const home = await createHomeWithZone();
    const { eventId: id } = await reportEvent(home);
    server.clock.advance(10 * SECOND_MS);
    await reportEvent(home, {
      id,
      revision: 2,
      detections: [{ label: 'person', zoneIds: home.zoneIds }],
    });
    expect(await home.phone.listPushes()).toMatchObject([{ sound: true }]);
    expect(await getEvent(home.owner, id)).toMatchObject({
      zoneName: 'Porch',
      notification: { zoneName: 'Porch' },
    });
  });

  test('each label is judged by its own zones', async () => {
    const home = await createHomeWithZone();
    const decision = await reportAndGetDecision(home, [
      { label: 'person', zoneIds: [] },
      { label: 'animal', zoneIds: home.zoneIds },
    ]);
    expect(decision).toMatchObject({ reason: 'sounded', label: 'animal' });
  });

  test('zones do nothing without a plan', async () => {
    const home = await createHomeWithZone();
    await revokePlan(server.context, home.owner.user.id);
    expect((await reportAndGetDecision(home)).reason).toBe('sounded');
  });
});

describe('repeated activity', () => {
  test('40 people in 10 minutes are one notification that sounds every 2 minutes, and a ring sounds', async () => {
    const home = await createHome();
    for (let count = 0; count < 40; count++) {
      await reportEvent(home);
      server.clock.advance(15 * SECOND_MS);
    }
    await reportEvent(home, { detections: buildDetections('ring') });

    const pushes = await home.phone.listPushes();
    expect(new Set(pushes.map(push => push.collapseKey)).size).toBe(1);
    expect(pushes.flatMap((push, index) => (push.sound ? index : []))).toEqual([
      0, 8, 16, 24, 32, 40,
    ]);
    expect(await listEventIds(home.owner, { limit: 100 })).toHaveLength(41);
  });

  test('a person 20 s after a cat sounds', async () => {
    const home = await createHome();
    await reportEvent(home, { detections: buildDetections('animal') });
    server.clock.advance(20 * SECOND_MS);
    expect((await reportAndGetDecision(home)).reason).toBe('sounded');
  });

  test('another camera sounds during the quiet period', async () => {
    const home = await createHome();
    await reportEvent(home);
    expect((await reportAndGetDecision(home.garage)).reason).toBe('sounded');
  });

  test('a quiet update for a lower label still names the higher one', async () => {
    const home = await createHome();
    const { eventId: id } = await reportEvent(home);
    await reportEvent(home, {
      id,
      revision: 2,
      detections: buildDetections('person', 'package'),
      packageRemoved: true,
    });
    expect((await home.phone.listPushes())[1]).toMatchObject({
      title: 'Package taken at Front Door',
      body: 'Maple Street · Just before: Person',
      sound: false,
    });
  });

  test("later motion does not replace a person's notification", async () => {
    const home = await createHome();
    await reportEvent(home);
    server.clock.advance(3 * MINUTE_MS);
    await reportEvent(home, { detections: buildDetections('motion') });
    const [person, motion] = await home.phone.listPushes();
    expect(motion!.collapseKey).not.toBe(person!.collapseKey);
  });

  test('events over 5 minutes late share one summary push', async () => {
    const home = await createHome();
    server.clock.advance(2 * HOUR_MS);
    await Promise.all(
      (['animal', 'person', 'person'] as const).map(label =>
        reportEvent(home, {
          ageMs: HOUR_MS,
          detections: buildDetections(label),
        }),
      ),
    );
    await server.advanceTime(5 * SECOND_MS);
    expect(await home.phone.listPushes()).toMatchObject([
      {
        title: '3 earlier events at Maple Street',
        body: expect.stringContaining('Person: 2, Animal: 1'),
        target: { type: 'feed', locationId: home.locationId },
      },
    ]);
  });
});

describe('snooze', () => {
  function startSnooze({ owner, locationId }: Household, deviceId?: string) {
    return owner.call('startSnooze', {
      params: { locationId },
      body: { deviceId, durationMinutes: 30 },
    });
  }

  test('silences a location until it ends', async () => {
    const home = await createHome();
    await startSnooze(home);
    expect((await reportAndGetDecision(home)).reason).toBe('snooze');
    server.clock.advance(30 * MINUTE_MS);
    expect((await reportAndGetDecision(home)).reason).toBe('sounded');
  });

  test('of one camera leaves the others on', async () => {
    const home = await createHome();
    await startSnooze(home, home.deviceId);
    expect((await reportAndGetDecision(home)).reason).toBe('snooze');
    expect((await reportAndGetDecision(home.garage)).reason).toBe('sounded');
  });

  test('is on the Dashboard until it is ended', async () => {
    const home = await createHome();
    await startSnooze(home);
    const cameraSnooze = await startSnooze(home, home.deviceId);
    await home.owner.call('endSnooze', {
      params: { locationId: home.locationId },
      query: {},
    });
    expect((await home.owner.call('getDashboard')).snoozes).toEqual([
      cameraSnooze,
    ]);
  });

  test("is refused for another household's camera", async () => {
    const [home, other] = await Promise.all([createHome(), createHome()]);
    await expect(startSnooze(home, other.deviceId)).rejects.toThrow('404');
  });
});
