import { MINUTE_MS } from '@lintel/domain';
import { beforeAll, describe, expect, test } from 'vitest';
import { startShapedLink } from '../../dev/network/shapedLink';
import { connectPhone, getEvent, listEventIds } from '../support/events';
import { setMode } from '../support/household';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';
import {
  decodeFinishedClip,
  setConfirmedMode,
  waitUntilConfirmed,
} from '../support/armedHome';
import { inspectSpool } from '../support/spoolFiles';
import { useTeardown } from '../support/useTeardown';

/** Room for two clips of the simulated camera. */
const SPOOL_MAX_BYTES = 1280 * 1024;

const server = await useTestServer();
const link = useTeardown().add(
  await startShapedLink(Number(new URL(server.url).port)),
);

// The hour passes on the server's clock and the hub's together. Like a board without a battery, the hub boots in 1970.
let bootedAtMs = server.clock.now().getTime();
const getUptimeMs = () => server.clock.now().getTime() - bootedAtMs;
const clock = {
  bootId: 'first',
  getMonotonicMs: getUptimeMs,
  getWallTimeMs: getUptimeMs,
};

const owner = await server.signIn();
const { camera, hub, location, dataDirectory } = await useHomes(
  link.url,
).startHome(owner, { clock, spoolMaxBytes: SPOOL_MAX_BYTES });
const spool = inspectSpool(dataDirectory);
const recordings = [];

async function recordPerson() {
  const id = await spool.recordPerson(camera);
  recordings.push({ id, timeMs: server.clock.now().getTime() });
}

function rebootHub() {
  return hub.restart(() => {
    clock.bootId = 'second';
    bootedAtMs = server.clock.now().getTime();
  });
}

describe('a hub that is cut off for an hour', () => {
  beforeAll(async () => {
    await setConfirmedMode(owner, location, 'away');
    link.setConnected(false);
    await server.advanceTime(20 * MINUTE_MS);
    await recordPerson();
    await server.advanceTime(20 * MINUTE_MS);
  });

  test('is still armed after it reboots', async () => {
    await rebootHub();
    await recordPerson();

    expect(spool.listChunkPaths(recordings.at(-1).id)).not.toHaveLength(0);
  });

  test('stays within its disk limit by dropping the oldest clip', async () => {
    while (spool.listChunkPaths(recordings[0].id).length > 0) {
      await recordPerson();
    }

    await expect.poll(spool.countBytes).toBeLessThanOrEqual(SPOOL_MAX_BYTES);
  });
});

describe('when its link returns', () => {
  beforeAll(async () => {
    await server.advanceTime(20 * MINUTE_MS);
    await setMode(owner, location, 'disarmed');
    link.setConnected(true);
  });

  test('it runs the mode that was set meanwhile', async () => {
    expect((await waitUntilConfirmed(owner, location)).reported).toMatchObject({
      motion: false,
    });
  });

  test('every event arrives with its true time', async () => {
    await expect
      .poll(() => listEventIds(owner), { timeout: MINUTE_MS })
      .toEqual(expect.arrayContaining(recordings.map(({ id }) => id)));

    for (const { id, timeMs } of recordings) {
      const { startedAt } = await getEvent(owner, id);
      expect(Math.abs(timeMs - Date.parse(startedAt))).toBeLessThan(
        2 * MINUTE_MS,
      );
    }
  });

  test('the newest clip plays, and the dropped one is not shown as uploading', async () => {
    expect(await decodeFinishedClip(owner, recordings.at(-1).id)).toMatchObject(
      { errors: '', videoTag: 'avc1' },
    );
    expect(await getEvent(owner, recordings[0].id)).toMatchObject({
      clipState: 'none',
    });
  });

  test('the household gets a summary instead of an alert for each event', async () => {
    const phone = await connectPhone(owner);
    await server.advanceTime(MINUTE_MS);

    const pushes = (await phone.listPushes()).filter(
      ({ category }) => category === 'event',
    );
    expect(pushes).toMatchObject([
      { title: expect.stringMatching(/^\d+ earlier events at Maple Street$/) },
    ]);
  });
});
