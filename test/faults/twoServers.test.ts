import { encodeTalkAudio, MINUTE_MS } from '@lintel/domain';
import sql from 'sql-template-tag';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ApiClient } from '../../dev/api/apiClient';
import { decodeFinishedClip, setConfirmedMode } from '../support/armedHome';
import { insertBulkHouseholds } from '../support/bulkHouseholds';
import { getClipUrl } from '../support/clips';
import { getEvent, listEventIds } from '../support/events';
import { openTalkSocket, watchLive } from '../support/liveClient';
import { useHomes } from '../support/useHomes';
import { decodeMedia } from '../support/videoProbe';
import { waitUntil } from '../support/waitUntil';
import { startPhone } from './support/phone';
import { createRuleAt, getNextMinuteMs } from './support/scheduleTime';
import { fetchTextOverHttp2, startTwoServers } from './support/twoServers';
import { useTeardown } from '../support/useTeardown';

const SCHEDULED_HOME_COUNT = 100;

const teardown = useTeardown();
const { deployment, seaweedfs, hubServer, phoneServer, hubProxy, phoneProxy } =
  await startTwoServers(teardown);
const { db } = deployment.context;
const owner = await deployment.signIn();
const phone = teardown.add(await startPhone(owner));
const { camera, location, deviceId } = await useHomes(hubProxy.url).startHome(
  owner,
);
await camera.prepareAction('personLeft');

function showPerson() {
  const earlierCount = phone.listNotifiedEventIds().length;
  void camera.playAction('personLeft');
  return waitUntil(
    'the phone is alerted',
    () => phone.listNotifiedEventIds()[earlierCount],
  );
}

async function expectCompleteClip(eventId) {
  const clip = await decodeFinishedClip(owner, eventId);
  expect(clip.errors).toBe('');
  expect(clip.durationSec).toBeGreaterThanOrEqual(
    (await getEvent(owner, eventId)).durationSec,
  );
}

async function expectLiveVideo() {
  const { session } = await watchLive(owner, deviceId);
  expect(
    (await decodeMedia(session.playlistUrl, 2)).frameCount,
  ).toBeGreaterThan(15);
}

describe('with the hub on one server and the phone on the other', () => {
  test('live video plays', expectLiveVideo);

  test('an iPhone gets Low-Latency HLS over HTTP/2', async () => {
    const { mediaUrl } = await watchLive(owner, deviceId);
    const playlist = await fetchTextOverHttp2(mediaUrl, {
      'user-agent': 'AppleCoreMedia/1.0.0',
    });
    expect(playlist).toContain('#EXT-X-PART:');
  });

  test('talk reaches the camera', async () => {
    const talk = await openTalkSocket(phoneProxy.url, {
      token: owner.token,
      deviceId,
    });
    await talk.waitForMessage('ready');
    talk.socket.send(encodeTalkAudio(new Float32Array(800).fill(0.5)));

    await expect.poll(() => camera.state.talkSamples).toHaveLength(800);
    await talk.close();
  });

  test('arming is confirmed', async () => {
    expect(
      (await setConfirmedMode(owner, location, 'away')).reported,
    ).toMatchObject({ motion: true, record: true });
  });

  test('a person causes an alert, and a playable clip in the bucket', async () => {
    await expectCompleteClip(await showPerson());
    expect(await seaweedfs.listObjectNames()).toContainEqual(
      expect.stringContaining('.clip.mp4'),
    );
  });

  test('each has used only its own server', async () => {
    const listUpstreams = async proxy =>
      new Set((await proxy.readAccessLog()).match(/\S+$/gm));
    expect(await listUpstreams(hubProxy)).toEqual(
      new Set([new URL(hubServer.url).host]),
    );
    expect(await listUpstreams(phoneProxy)).toEqual(
      new Set([new URL(phoneServer.url).host]),
    );
  });
});

describe('while schedules are pending', () => {
  beforeAll(async () => {
    const households = await insertBulkHouseholds(
      deployment.context,
      SCHEDULED_HOME_COUNT,
    );
    await db.query(sql`UPDATE locations SET time_zone = 'UTC'`);
    for (const { sessionToken, locationId, modeIds } of households) {
      await createRuleAt(
        new ApiClient(phoneProxy.url, sessionToken),
        locationId,
        modeIds.away,
        getNextMinuteMs(),
      );
    }
  });

  describe.each([
    ['phone', phoneServer],
    ['hub', hubServer],
  ])("when the %s's server is killed during an event", (_name, server) => {
    let eventId;
    beforeAll(async () => {
      await setConfirmedMode(owner, location, 'away');
      eventId = await showPerson();
      await server.kill('SIGKILL');
    });
    afterAll(() => server.start());

    test('the clip is complete', () => expectCompleteClip(eventId));

    test('live video plays', expectLiveVideo);

    test('the next person alerts, and no event alerts twice', async () => {
      await expectCompleteClip(await showPerson());
      const alerts = phone.notifications.filter(({ title }) =>
        title.startsWith('Person'),
      );
      expect(alerts.map(({ target }) => target.eventId).reverse()).toEqual(
        await listEventIds(owner, { label: 'person' }),
      );
    });

    test('disarming is confirmed', async () => {
      expect(
        (await setConfirmedMode(owner, location, 'disarmed')).reported,
      ).toMatchObject({ motion: false });
    });
  });

  test('each rule fires once', async () => {
    const countFirings = () =>
      db.query(
        sql`SELECT count(*) FROM mode_changes WHERE source = 'schedule' GROUP BY location_id`,
      );
    await expect
      .poll(countFirings, { timeout: 2 * MINUTE_MS })
      .toEqual(Array(SCHEDULED_HOME_COUNT).fill({ count: 1 }));
  });
});

describe('nginx', () => {
  test.each(['/internal/hub-commands', '/INTERNAL/hub-commands'])(
    'does not pass on %s',
    async path => {
      const sendCommand = async ({ url }) =>
        (await fetch(url + path, { method: 'POST', body: 'unsigned' })).status;
      expect(await sendCommand(phoneServer)).toBe(401);
      expect(await sendCommand(phoneProxy)).toBe(404);
    },
  );

  test("counts wrong codes by the client's real address", async () => {
    const statuses = [];
    for (let index = 1; index <= 6; index++) {
      const response = await new ApiClient(phoneProxy.url).send(
        'verifySignInCode',
        {
          body: { email: owner.user.email, code: '00000000' },
          headers: { 'X-Forwarded-For': `192.0.2.${index}` },
        },
      );
      statuses.push(response.status);
    }
    expect(statuses.indexOf(429)).toBe(5);
  });

  test('logs no signed URL, also when no server answers', async () => {
    const [eventId] = await listEventIds(owner);
    const signedUrls = [
      await getClipUrl(owner, eventId),
      (await watchLive(owner, deviceId)).mediaUrl,
    ];
    await Promise.all(deployment.servers.map(server => server.kill('SIGKILL')));
    for (const url of signedUrls) {
      expect((await fetch(url)).status).toBe(502);
    }

    await expect
      .poll(phoneProxy.readAccessLog)
      .toContain('/live/- HTTP/1.1" 502');
    const logs =
      (await phoneProxy.readAccessLog()) + (await phoneProxy.readErrorLog());
    expect(logs).not.toMatch(/\/(files|live)\/\w/);
  });
});
