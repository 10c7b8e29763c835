import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { RELAY_SOCKET_PATH } from '@lintel/domain';
import { expect, onTestFinished, test } from 'vitest';
import { startShapedLink } from '../../dev/network/shapedLink';
import { addMember, listDevices, setMode } from '../support/household';
import { watchLive } from '../support/liveClient';
import { useHomes } from '../support/useHomes';
import { useTestServer } from '../support/useTestServer';
import { decodeMedia } from '../support/videoProbe';
import { waitUntil } from '../support/waitUntil';

const server = await useTestServer();
const serverPort = Number(new URL(server.url).port);
const owner = await server.signIn();
const homes = useHomes(server.url);

/** Sends the hub's live connections to `relayPort`, and counts those that are open. */
async function startLoadBalancer(relayPort: number) {
  const relaySockets = new Set();
  const balancer = createServer(client => {
    client.once('data', head => {
      const isRelay = head.includes(RELAY_SOCKET_PATH);
      const upstream = connect(isRelay ? relayPort : serverPort, '127.0.0.1');
      upstream.write(head);
      pipeline(client, upstream, client, () => relaySockets.delete(client));
      if (isRelay) {
        relaySockets.add(client);
      }
    });
  });
  await once(balancer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void balancer.close());
  return {
    port: (balancer.address() as AddressInfo).port,
    countUploads: () => relaySockets.size,
  };
}

async function startHome(relayPort = serverPort) {
  const { port, countUploads } = await startLoadBalancer(relayPort);
  const link = await startShapedLink(port);
  const home = await homes.startHome(owner, { serverUrl: link.url });
  onTestFinished(async () => {
    await homes.close();
    await link.close();
  });
  const isConfirmed = async () =>
    (await listDevices(owner, home.location))[0]!.confirmed;
  return { ...home, link, countUploads, isConfirmed };
}

test('a hub uploads only while somebody watches', async () => {
  const home = await startHome();
  expect(home.countUploads()).toBe(0);

  await Promise.all([
    watchLive(owner, home.deviceId),
    watchLive(owner, home.deviceId),
  ]);
  expect(home.countUploads()).toBe(1);

  await expect.poll(home.countUploads, { timeout: 15_000 }).toBe(0);
});

test('a slow uplink drops to the sub-stream, and arming still works meanwhile', async () => {
  const home = await startHome();
  const live = await watchLive(owner, home.deviceId);
  home.link.shape.uploadBitsPerSec = 64_000;

  await setMode(owner, home.location, 'away');
  await expect.poll(home.isConfirmed, { timeout: 3000 }).toBe(true);
  await waitUntil(
    'the main stream ends',
    async () => (await fetch(live.mediaUrl)).status === 410,
    60_000,
  );

  expect((await watchLive(owner, home.deviceId)).variant.resolution).toEqual({
    width: 640,
    height: 360,
  });
});

test('a playlist URL plays again after the link was dropped', async () => {
  const home = await startHome();
  const { session } = await watchLive(owner, home.deviceId);
  home.link.setConnected(false);
  await expect.poll(home.isConfirmed).toBe(false);
  home.link.setConnected(true);
  await waitUntil('the hub reconnects', home.isConfirmed);

  expect(
    (await decodeMedia(session.playlistUrl, 2)).frameCount,
  ).toBeGreaterThan(15);
});

test('a stream continues after its camera reconnects', async () => {
  const home = await startHome();
  const live = await watchLive(owner, home.deviceId);
  home.camera.setPluggedIn(false);
  home.camera.setPluggedIn(true);
  const getSequenceNumber = async () =>
    (await live.fetchMediaPlaylist()).mediaSequenceBase!;

  await expect
    .poll(getSequenceNumber, { timeout: 30_000 })
    .toBeGreaterThan((await getSequenceNumber()) + 2);
});

test("live video works when the hub's upload reaches another server", async () => {
  const home = await startHome((await server.startPeer()).port);
  const { session } = await watchLive(owner, home.deviceId);

  expect(
    (await decodeMedia(session.playlistUrl, 4)).frameCount,
  ).toBeGreaterThan(45);
});

test("a removed member's blocked request ends within 2 s", async () => {
  const home = await startHome();
  const member = await server.signIn();
  const { id: membershipId } = await addMember(owner, home.location, member);
  const live = await watchLive(member, home.deviceId);
  home.camera.state.stalled = true;
  const { mediaSequenceBase } = await live.fetchMediaPlaylist();
  const blocked = live
    .fetchFile(`media.m3u8?_HLS_msn=${mediaSequenceBase! + 8}`)
    .catch(error => error);
  await live.fetchMediaPlaylist();

  await owner.call('removeMember', {
    params: { locationId: home.locationId, membershipId },
  });
  const removedAtMs = performance.now();

  expect(await blocked).toBeInstanceOf(TypeError);
  expect(performance.now() - removedAtMs).toBeLessThan(2000);
});
