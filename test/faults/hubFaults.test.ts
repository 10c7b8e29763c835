import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@lintel/domain';
import { expect, onTestFinished, test } from 'vitest';
import { createSystemClock } from '../../hub/src/clock';
import { setConfirmedMode } from '../support/armedHome';
import { connectPhone, getEvent } from '../support/events';
import { listDevices } from '../support/household';
import { watchLive } from '../support/liveClient';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';
import { waitUntil } from '../support/waitUntil';

const server = await useTestServer();
const homes = useHomes(server.url);

async function startArmedHome(spec?: Parameters<typeof homes.startHome>[1]) {
  const owner = await server.signIn();
  const phone = await connectPhone(owner);
  const home = await homes.startHome(owner, spec);
  onTestFinished(() => homes.close());
  await home.camera.prepareAction('personLeft');
  await setConfirmedMode(owner, home.location, 'away');

  async function showPerson() {
    void home.camera.playAction('personLeft');
    const { target } = await phone.waitForPush(
      push => push.title === 'Person detected at Front Door',
    );
    return getEvent(owner, (target as { eventId: string }).eventId);
  }

  return { ...home, owner, phone, showPerson };
}

test('a hub whose clock says 1970 alerts at once, with the right time and expiry', async () => {
  const home = await startArmedHome({
    clock: {
      ...(await createSystemClock()),
      getWallTimeMs: () => performance.now(),
    },
  });
  const shownAtMs = server.clock.now().getTime();

  const event = await home.showPerson();

  const startedAtMs = Date.parse(event.startedAt);
  expect(startedAtMs).toBeGreaterThanOrEqual(shownAtMs);
  expect(startedAtMs).toBeLessThanOrEqual(server.clock.now().getTime());
  expect(Date.parse(event.expiresAt) - startedAtMs).toBe(30 * DAY_MS);
});

test('recording that stops while live video works is shown and notified, and restarts', async () => {
  const { owner, phone, location, deviceId, dataDirectory, showPerson } =
    await startArmedHome();
  const isRecordingFailed = async () =>
    (await listDevices(owner, location))[0]!.reported!.recordingFailed;
  const spoolDirectory = path.join(dataDirectory, 'spool');
  await rm(spoolDirectory, { recursive: true });
  await writeFile(spoolDirectory, '');

  await showPerson();
  await waitUntil('the failure is reported', isRecordingFailed);
  await server.runSweeps();

  await phone.waitForPush(push => push.title === 'Front Door is not recording');
  expect(
    await (await watchLive(owner, deviceId)).fetchNextPart(),
  ).not.toHaveLength(0);
  await rm(spoolDirectory);
  await expect.poll(isRecordingFailed, { timeout: MINUTE_MS }).toBe(false);
});
