import { cp, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';
import { pino } from 'pino';
import { beforeAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../dev/api/apiClient';
import { startSimulatedCamera } from '../../dev/cameras/simulatedCamera';
import { createTemporaryDatabase } from '../../dev/database/postgres';
import { createStandInDetector } from '../../dev/detection/standInDetector';
import { startSimulatedHub } from '../../dev/homes/simulatedHub';
import { startDetectionEngine } from '../../hub/src/detection';
import { loadPushRegistration } from '../../mobile/native/push/pushRegistration';
import { decodeFinishedClip, waitUntilConfirmed } from '../support/armedHome';
import { getEvent } from '../support/events';
import { startTestServer } from '../support/testServer';
import { useTeardown } from '../support/useTeardown';
import { decodeMedia } from '../support/videoProbe';
import { listCameraPorts, listSamples, readAnswers } from './sample';

describe.each(listSamples())('the stored sample $name', sample => {
  const { manifest, appStorage } = sample;
  const { ids } = manifest;
  const teardown = useTeardown();
  let directory, server, owner;

  async function loadDatabase() {
    const database = await createTemporaryDatabase();
    teardown.add({ close: database.drop });
    const client = new pg.Client(database.url);
    await client.connect();
    await client
      .query(sample.readText('database.sql'))
      .finally(() => client.end());
    return database.url;
  }

  /** The camera cannot be sure to get its old ports, so the hub's copy of them is replaced. */
  async function startHub() {
    const dataDirectory = path.join(directory, 'hub');
    const ports = listCameraPorts(teardown.add(await startSimulatedCamera({})));
    await writeFile(
      path.join(dataDirectory, 'cameras.json'),
      sample
        .readText('hub/cameras.json')
        .replace(
          /(?<=127\.0\.0\.1:)\d+/g,
          port => ports[manifest.cameraPorts.indexOf(port)],
        ),
    );
    const logger = pino({ level: 'silent' });
    const detection = teardown.add(
      startDetectionEngine({
        logger,
        loadDetector: async () => createStandInDetector(),
      }),
    );
    return teardown.add(
      await startSimulatedHub({
        serverUrl: server.url,
        dataDirectory,
        detection,
        logger,
      }),
    );
  }

  beforeAll(async () => {
    directory = await mkdtemp(path.join(tmpdir(), 'lintel-sample-'));
    teardown.add({ close: () => rm(directory, { recursive: true }) });
    await cp(sample.directory, directory, { recursive: true });
    server = teardown.add(
      await startTestServer({
        settings: {
          DATABASE_URL: await loadDatabase(),
          MEDIA_DIR: path.join(directory, 'media'),
        },
        wrapDependencies(dependencies) {
          dependencies.clock.setTime(manifest.createdAt);
          return dependencies;
        },
      }),
    );
    owner = new ApiClient(server.url, manifest.ownerToken);
  });

  test("gives the owner's session the same answers", async () => {
    expect(await readAnswers(owner, ids)).toMatchObject(manifest.answers);
  });

  test('plays its clip', async () => {
    expect(await decodeFinishedClip(owner, ids.eventId)).toMatchObject({
      errors: '',
      videoTag: 'avc1',
    });
  });

  test('shows its thumbnail and its snapshot', async () => {
    const { devices, latestEvents } = await owner.call('getDashboard');
    for (const url of [devices[0].snapshot.url, latestEvents[0].thumbUrl]) {
      expect(await decodeMedia(url)).toMatchObject({
        errors: '',
        frameCount: 1,
      });
    }
  });

  test("accepts its safe word from the agent's session", async () => {
    const agent = new ApiClient(server.url, manifest.agentToken);
    await agent.call('claimCase', { params: ids });
    expect(
      await agent.call('checkSafeWord', {
        params: ids,
        body: { safeWord: manifest.safeWord },
      }),
    ).toEqual({ matches: true });
  });

  test("keeps the phone's push token", async () => {
    const { token } = await loadPushRegistration({
      getItem: async key => appStorage[key],
      async setItem() {},
    });
    expect(sample.readText('database.sql')).toContain(token);
  });

  describe('its hub', () => {
    let hub;
    beforeAll(async () => {
      hub = await startHub();
    });

    test('keeps its pairing code', () => {
      expect(hub.pairingCode).toBe(manifest.pairingCode);
    });

    test('connects to the server and the camera, and is armed', async () => {
      const device = await waitUntilConfirmed(owner, { id: ids.locationId });
      expect(device.reported).toMatchObject({ motion: true, record: true });
    });

    test('delivers its spooled event', async () => {
      await expect
        .poll(() => getEvent(owner, manifest.spooledEventId))
        .toMatchObject({ labels: ['person'] });
      expect(
        await decodeFinishedClip(owner, manifest.spooledEventId),
      ).toMatchObject({ errors: '', videoTag: 'avc1' });
    });
  });
});
