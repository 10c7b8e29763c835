import { once } from 'node:events';
import { connect } from 'node:net';
import { encodeTalkAudio } from '@lintel/domain';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test } from 'vitest';
import { connectPhone } from '../support/events';
import { addMember } from '../support/household';
import { openTalkSocket, watchLive } from '../support/liveClient';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';

const IPHONE = {
  'user-agent':
    'AppleCoreMedia/1.0.0.22A3354 (iPhone; U; CPU OS 18_0 like Mac OS X; en_us)',
};

const server = await useTestServer();
const [owner, peer] = await Promise.all([server.signIn(), server.startPeer()]);
const home = await useHomes(server.url).startHome(owner, {
  cameras: [
    { model: 'reolinkDoorbell', type: 'doorbell' },
    { model: 'reolinkFloodlight', type: 'floodlight', name: 'Driveway' },
  ],
});
const { deviceId, camera: doorbell } = home;
const floodlight = home.cameras[1]!;
const floodlightId = home.devices[1]!.id;

function getBoxType(bytes: Buffer) {
  return bytes.toString('latin1', 4, 8);
}

async function addViewer() {
  const member = await server.signIn();
  const { id: membershipId } = await addMember(owner, home.location, member);
  return {
    member,
    remove: () =>
      owner.call('removeMember', {
        params: { locationId: home.locationId, membershipId },
      }),
  };
}

describe('live video', () => {
  test('offers H.264 with AAC from a G.711 camera', async () => {
    const { variant } = await watchLive(owner, deviceId);

    expect(variant.codecs).toMatch(/^avc1\.\w+,mp4a\.40\.2$/);
  });

  test('gives all viewers one upload', async () => {
    const viewers = await Promise.all(
      [true, false, true].map(supportsH265 =>
        watchLive(owner, floodlightId, { supportsH265 }),
      ),
    );

    expect(new Set(viewers.map(({ variant }) => variant.uri)).size).toBe(1);
  });

  test('holds a playlist request until the segment is complete', async () => {
    const live = await watchLive(owner, deviceId);
    const nextNumber = (await live.fetchMediaPlaylist()).mediaSequenceBase! + 6;
    const response = await live.fetchFile(`media.m3u8?_HLS_msn=${nextNumber}`);

    expect(await response.text()).toContain(`segment-${nextNumber}.mp4`);
  });

  test.each([
    ['HTTP/1.1', false],
    ['HTTP/2.0', true],
  ])('for an iPhone on %s, low latency is %s', async (protocol, expected) => {
    const live = await watchLive(owner, deviceId);
    const playlist = await live.fetchMediaPlaylist({
      ...IPHONE,
      'x-forwarded-http-version': protocol,
    });

    expect(playlist.partTargetDuration !== undefined).toBe(expected);
  });

  test.each([
    ['media.m3u8?_HLS_msn=99999', 400],
    ['media.m3u8?_HLS_part=1', 400],
    ['part-99999.mp4', 404],
    ['segment-99999.mp4', 404],
  ])('answers %s with %i', async (uri, status) => {
    const live = await watchLive(owner, deviceId);

    expect((await live.fetchFile(uri)).status).toBe(status);
  });

  test("does not serve another camera's stream", async () => {
    const [live, other] = await Promise.all([
      watchLive(owner, deviceId),
      watchLive(owner, floodlightId),
    ]);

    expect((await live.fetchFile(`../${other.variant.uri}`)).status).toBe(410);
  });

  test('returns a snapshot at full resolution', async () => {
    const { session } = await watchLive(owner, deviceId);
    const jpeg = await (await fetch(session.snapshotUrl)).arrayBuffer();

    expect(await sharp(jpeg).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1280,
    });
  });

  test('is not held up by a viewer that stops reading', async () => {
    const stalled = await watchLive((await addViewer()).member, deviceId);
    const { segments } = await stalled.fetchMediaPlaylist(IPHONE);
    const { port, pathname } = new URL(segments.at(-1)!.uri, stalled.mediaUrl);
    const socket = connect(Number(port), '127.0.0.1').on('error', () => {});
    onTestFinished(() => void socket.destroy());
    socket.write(
      `GET ${pathname} HTTP/1.1\r\nHost: localhost\r\n\r\n`.repeat(30),
    );
    await once(socket, 'readable');

    const live = await watchLive(owner, deviceId);

    expect(getBoxType(await live.fetchNextPart())).toBe('moof');
  });

  test('reaches a viewer on a server that does not hold the hub', async () => {
    const live = await watchLive(owner, deviceId, {}, peer.url);

    expect(getBoxType(await live.fetchNextPart())).toBe('moof');
  });

  test("refuses a removed member's next request on every server", async () => {
    const { member, remove } = await addViewer();
    const viewers = await Promise.all(
      [server.url, peer.url].map(url => watchLive(member, deviceId, {}, url)),
    );
    await remove();

    for (const live of viewers) {
      await expect(live.fetchMediaPlaylist()).rejects.toThrow();
    }
  });

  test('refuses a viewer who has signed out', async () => {
    const { member } = await addViewer();
    const live = await watchLive(member, deviceId);
    await member.call('signOut');

    await expect(live.fetchMediaPlaylist()).rejects.toThrow();
  });
});

describe('controls', () => {
  test.each([
    ['setSiren', 'sirenOn'],
    ['setLight', 'lightOn'],
  ] as const)('%s switches the camera on and off', async (route, field) => {
    for (const on of [true, false]) {
      const state = await owner.call(route, {
        params: { deviceId: floodlightId },
        body: { on },
      });

      expect([state[field], floodlight.state[field]]).toEqual([on, on]);
    }
  });

  test('a control that the camera lacks is refused', async () => {
    const response = await owner.send('setLight', {
      params: { deviceId },
      body: { on: true },
    });

    expect(await response.json()).toMatchObject({
      error: { message: 'This camera has no light.' },
    });
  });
});

describe('talk', () => {
  async function startTalk(token = owner.token, serverUrl = server.url) {
    await expect.poll(() => doorbell.state.talkChannelCount).toBe(0);
    const talk = await openTalkSocket(serverUrl, { token, deviceId });
    onTestFinished(() => talk.close());
    await talk.waitForMessage('ready');
    return talk;
  }

  test.each([
    ['holds', () => server.url],
    ['does not hold', () => peer.url],
  ])(
    'reaches the camera in order through a server that %s the hub',
    async (_name, getUrl) => {
      const talk = await startTalk(owner.token, getUrl());
      const signs = [1, -1, -1, 1, 1, 1, -1];
      signs.forEach(sign =>
        talk.socket.send(encodeTalkAudio(new Float32Array(800).fill(sign / 2))),
      );

      await expect
        .poll(() =>
          doorbell.state.talkSamples
            .filter((_sample, index) => index % 800 === 0)
            .map(Math.sign),
        )
        .toEqual(signs);
    },
  );

  test('is refused while somebody else talks', async () => {
    await startTalk();
    const second = await openTalkSocket(server.url, {
      token: owner.token,
      deviceId,
    });

    expect((await second.waitForMessage('error')).message).toBe(
      'Someone else is talking through this camera.',
    );
  });

  test('is refused to another household', async () => {
    const talk = await openTalkSocket(server.url, {
      token: (await server.signIn()).token,
      deviceId,
    });
    await talk.closed;

    expect(talk.messages).toMatchObject([{ type: 'error' }]);
  });

  test('ends when the member is removed', async () => {
    const { member, remove } = await addViewer();
    const talk = await startTalk(member.token, peer.url);
    await remove();

    expect((await talk.waitForMessage('error')).message).toBe(
      'You no longer have access to this camera.',
    );
  });

  test('closes its channel on release, so that the next ring arrives', async () => {
    const phone = await connectPhone(owner);
    await (await startTalk()).close();
    await expect
      .poll(() => doorbell.state)
      .toMatchObject({ talkChannelCount: 0, eventSubscriptionCount: 1 });
    doorbell.pressDoorbell();

    expect(await phone.waitForPush()).toMatchObject({ category: 'ring' });
  });
});
