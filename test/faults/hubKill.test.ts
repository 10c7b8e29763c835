import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { CLIP_PRE_ROLL_SEC, MINUTE_MS } from '@lintel/domain';
import { expect, test } from 'vitest';
import { startHubProcess } from '../support/hubProcess';
import { startSimulatedCamera } from '../../dev/cameras/simulatedCamera';
import { findEventMedia } from '../../server/src/media/clipQueries';
import { getClipUrl } from '../support/clips';
import { startDeployment } from '../support/deployment';
import { listEventIds } from '../support/events';
import { listDevices } from '../support/household';
import { decodeMedia } from '../support/videoProbe';
import { waitUntil } from '../support/waitUntil';
import { setConfirmedMode, waitUntilConfirmed } from '../support/armedHome';
import { inspectSpool } from '../support/spoolFiles';
import { useTeardown } from '../support/useTeardown';

const FRAMES_PER_SEC = 15;

const teardown = useTeardown();
const deployment = teardown.add(await startDeployment());
const [server] = deployment.servers;
const camera = teardown.add(await startSimulatedCamera({}));
const owner = await deployment.signIn();
const hub = teardown.add(
  await startHubProcess({
    owner,
    serverUrl: deployment.url,
    logins: [camera.login],
  }),
);
const spool = inspectSpool(hub.dataDirectory);
await setConfirmedMode(owner, hub.location, 'away');

/** Keeps a person in view until `action` has finished. */
async function runDuringPersonEvent(action) {
  let isFinished = false;
  const walking = waitUntil(
    'the action has finished',
    () => camera.playAction('personLeft').then(() => isFinished),
    2 * MINUTE_MS,
  );
  const findRunningEvent = async () =>
    (await spool.listReports()).find(({ ended }) => !ended);
  try {
    const event = await waitUntil(
      'an event is running',
      findRunningEvent,
      MINUTE_MS,
    );
    return await action(event.id);
  } finally {
    isFinished = true;
    await walking;
  }
}

async function decodeSpooledClip(eventId) {
  const clipPath = path.join(hub.dataDirectory, 'spooled.mp4');
  await writeFile(
    clipPath,
    spool.listChunkPaths(eventId).map(chunkPath => readFileSync(chunkPath)),
  );
  return decodeMedia(clipPath);
}

test('a home is armed and detecting after its server and its hub were killed', async () => {
  const getSnapshotKey = async () =>
    (await listDevices(owner, hub.location))[0].snapshot?.key;
  await Promise.all([server.kill('SIGKILL'), hub.kill()]);
  await server.start();
  const snapshotKey = await getSnapshotKey();
  await hub.start();
  await expect
    .poll(getSnapshotKey, { timeout: 2 * MINUTE_MS })
    .not.toBe(snapshotKey);

  expect(
    (await waitUntilConfirmed(owner, hub.location)).reported,
  ).toMatchObject({ motion: true, record: true });
  await runDuringPersonEvent(() =>
    expect
      .poll(() => listEventIds(owner, { label: 'person' }), {
        timeout: MINUTE_MS,
      })
      .not.toHaveLength(0),
  );
});

test('a hub destroyed during an event leaves a clip that plays until 2 s before', async () => {
  const eventId = await runDuringPersonEvent(async id => {
    const countSpooledChunks = () => spool.listChunkPaths(id).length;
    await waitUntil(
      'the pre-roll is recorded',
      () => countSpooledChunks() > CLIP_PRE_ROLL_SEC + 2,
    );
    const uploadedCount = await waitUntil(
      'the upload has caught up',
      async () => {
        const media = await findEventMedia(deployment.context.db, id);
        return media?.chunkCount === countSpooledChunks() && media.chunkCount;
      },
    );
    // The worst moment: a whole chunk has been recorded and is not uploaded yet.
    await waitUntil(
      'the next chunk is recorded',
      () => countSpooledChunks() > uploadedCount,
    );
    await hub.kill();
    return id;
  });

  const clip = await decodeMedia(await getClipUrl(owner, eventId));
  const recording = await decodeSpooledClip(eventId);
  expect(clip.errors).toBe('');
  expect(
    (recording.frameCount - clip.frameCount) / FRAMES_PER_SEC,
  ).toBeLessThanOrEqual(2);
});
