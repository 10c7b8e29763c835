import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS } from '@lintel/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createSystemClock } from '../../hub/src/clock';
import { getClipUrl } from '../support/clips';
import { connectPhone, getEvent, listEventIds } from '../support/events';
import { listDevices, setMode } from '../support/household';
import { watchLive } from '../support/liveClient';
import { startShapedLink } from '../support/shapedLink';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';
import { decodeMedia } from '../support/videoProbe';
import { waitUntil } from '../support/waitUntil';

const PERSON_TITLE = 'Person detected at Front Door';

const server = await useTestServer();
const homes = useHomes(server.url);

async function startArmedHome(spec?: Parameters<typeof homes.startHome>[1]) {
  const owner = await server.signIn();
  const link = await startShapedLink(Number(new URL(server.url).port));
  const home = await homes.startHome(owner, { serverUrl: link.url, ...spec });
  onTestFinished(async () => {
    await homes.close();
    await link.close();
  });

  const getDevice = async () => (await listDevices(owner, home.location))[0]!;
  const waitUntilConfirmed = () =>
    waitUntil(
      'the camera confirms the mode',
      async () => (await getDevice()).confirmed,
    );
  await home.camera.prepareAction('personLeft');
  await setMode(owner, home.location, 'away');
  await waitUntilConfirmed();

  async function showPerson(
    connectedPhone?: Awaited<ReturnType<typeof connectPhone>>,
  ) {
    const phone = connectedPhone ?? (await connectPhone(owner));
    void home.camera.playAction('personLeft');
    const { target } = await phone.waitForPush(
      push => push.title === PERSON_TITLE,
    );
    return getEvent(owner, (target as { eventId: string }).eventId);
  }

  async function decodeFinishedClip(eventId: string) {
    await waitUntil(
      'the clip is ready',
      async () => (await getEvent(owner, eventId)).clipState === 'ready',
    );
    return decodeMedia(await getClipUrl(owner, eventId));
  }

  return {
    ...home,
    owner,
    link,
    getDevice,
    waitUntilConfirmed,
    showPerson,
    decodeFinishedClip,
  };
}

test('a hub whose clock says 1970 alerts at once, with the right time and expiry', async () => {
  const home = await startArmedHome({
    clock: {
      ...(await createSystemClock()),
      getWallTimeMs: () => performance.now(),
    },
  });

  const event = await home.showPerson();

  const startedAtMs = Date.parse(event.startedAt);
  expect(Math.abs(server.clock.now().getTime() - startedAtMs)).toBeLessThan(
    5000,
  );
  expect(Date.parse(event.expiresAt) - startedAtMs).toBe(30 * DAY_MS);
});

test('a home is armed and detecting after its server and hub restart', async () => {
  const home = await startArmedHome();
  await server.restart(() => home.hub.restart());
  await home.waitUntilConfirmed();

  const event = await home.showPerson();

  expect(await home.decodeFinishedClip(event.id)).toMatchObject({
    errors: '',
    videoTag: 'avc1',
    audioCodec: 'aac',
  });
});

test('a hub that restarts while cut off stays armed, and delivers its recording later', async () => {
  const home = await startArmedHome();
  home.link.setConnected(false);
  await home.hub.restart();
  // The hub reconnects to the camera during the first walk.
  await home.camera.playAction('personLeft');
  await home.camera.playAction('personLeft');
  await home.hub.restart(() => home.link.setConnected(true));

  const eventId = await waitUntil(
    'the event arrives',
    async () => (await listEventIds(home.owner, { label: 'person' }))[0],
  );

  const clip = await home.decodeFinishedClip(eventId!);
  expect(clip.errors).toBe('');
  expect(clip.durationSec).toBeGreaterThan(5);
});

test('a hub lost during an event leaves a clip that is playable until 2 s before', async () => {
  const home = await startArmedHome();
  const live = await watchLive(home.owner, home.deviceId);
  await waitUntil(
    'the pre-roll is buffered',
    async () => !(await live.fetchMediaPlaylist()).segments[0]!.gap,
  );
  const event = await home.showPerson();
  await waitUntil(
    'the event has run for 5 s',
    async () => (await getEvent(home.owner, event.id)).durationSec >= 5,
  );

  home.link.setConnected(false);
  const recordedSec =
    5 + (server.clock.now().getTime() - Date.parse(event.startedAt)) / 1000;

  const clip = await decodeMedia(await getClipUrl(home.owner, event.id));
  expect(clip.errors).toBe('');
  expect(clip.frameCount / 15).toBeGreaterThan(recordedSec - 2);
});

test('recording that stops while live video works is shown and notified, and restarts', async () => {
  const home = await startArmedHome();
  const phone = await connectPhone(home.owner);
  const spoolDirectory = path.join(home.dataDirectory, 'spool');
  await rm(spoolDirectory, { recursive: true });
  await writeFile(spoolDirectory, '');

  await home.showPerson(phone);
  await waitUntil(
    'the failure is reported',
    async () => (await home.getDevice()).reported!.recordingFailed,
  );
  await server.runSweeps();

  await phone.waitForPush(push => push.title === 'Front Door is not recording');
  expect(
    await (await watchLive(home.owner, home.deviceId)).fetchNextPart(),
  ).not.toHaveLength(0);
  await rm(spoolDirectory);
  await expect
    .poll(async () => (await home.getDevice()).reported!.recordingFailed)
    .toBe(false);
});
