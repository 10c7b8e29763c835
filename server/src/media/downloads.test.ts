import { DAY_MS, MINUTE_MS } from '@lintel/domain';
import { afterEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { UserClient } from '../../../dev/api/apiClient';
import { createMonitoredHousehold } from '../../../test/support/cases';
import {
  downloadBytes,
  encodeClipChunks,
  getClipUrl,
  uploadChunks,
  uploadClip,
} from '../../../test/support/clips';
import {
  connectPhone,
  createHouseholdWithEvent,
  getEvent,
  reportEvent,
} from '../../../test/support/events';
import { addMember } from '../../../test/support/household';
import { connectApp } from '../../../test/support/testSocket';
import { useTestServer } from '../../../test/support/useTestServer';
import { decodeMedia } from '../../../test/support/videoProbe';
import { StorageFullError } from '../core/storage/storage';
import { revokePlan } from '../plans/planService';

const [server, chunks] = await Promise.all([
  useTestServer(),
  encodeClipChunks(3),
]);
const { storage } = server.context;
const JPEG = Buffer.from('a picture');

afterEach(() => vi.restoreAllMocks());

async function createClip() {
  const event = await createHouseholdWithEvent(server);
  await uploadClip(event.api, event.eventId, chunks);
  return { ...event, url: await getClipUrl(event.owner, event.eventId) };
}

describe('a complete clip', async () => {
  const { url, owner, eventId } = await createClip();
  const content = await downloadBytes(url);

  test('has every frame and its audio', async () => {
    expect(await decodeMedia(url)).toMatchObject({
      errors: '',
      videoTag: 'avc1',
      audioCodec: 'aac',
      frameCount: 30,
      durationSec: expect.closeTo(3, 0),
    });
  });

  test('is not fragmented, and starts with its index', () => {
    expect(content.includes('moof')).toBe(false);
    expect(content.indexOf('moov')).toBeLessThan(content.indexOf('mdat'));
  });

  test('answers "Range: bytes=0-1" as iOS requires', async () => {
    const response = await fetch(url, { headers: { Range: 'bytes=0-1' } });
    expect(url).toMatch(/\.mp4$/);
    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
    expect(response.headers.get('Content-Range')).toBe(
      `bytes 0-1/${content.length}`,
    );
    expect((await response.arrayBuffer()).byteLength).toBe(2);
  });

  test('answers 416 for a range past its end', async () => {
    const response = await fetch(url, {
      headers: { Range: `bytes=${content.length}-` },
    });
    expect(response.status).toBe(416);
  });

  test("does not open with the thumbnail's signature", async () => {
    const { thumbUrl, thumbKey, clipKey } = await getEvent(owner, eventId);
    expect((await fetch(thumbUrl.replace(thumbKey, clipKey!))).status).toBe(
      403,
    );
  });

  test('gives another household no URL', async () => {
    const { clipKey } = await getEvent(owner, eventId);
    const otherUser = await server.signIn();
    expect(
      (await otherUser.send('getMediaUrl', { params: { key: clipKey } }))
        .status,
    ).toBe(404);
  });
});

describe('an uploading clip', () => {
  test('plays what exists so far', async () => {
    const { api, owner, eventId } = await createHouseholdWithEvent(server);
    await uploadChunks(api, eventId, chunks.slice(0, 1));
    expect(await decodeMedia(await getClipUrl(owner, eventId))).toMatchObject({
      errors: '',
      frameCount: 10,
    });
  });

  test('keeps the bytes of an earlier URL after it is completed', async () => {
    const { api, owner, eventId } = await createHouseholdWithEvent(server);
    await uploadChunks(api, eventId, chunks.slice(0, 2));
    const url = await getClipUrl(owner, eventId);
    const expected = await downloadBytes(url);
    await uploadClip(api, eventId, chunks);
    await server.advanceTime(4 * MINUTE_MS);
    expect((await downloadBytes(url)).equals(expected)).toBe(true);
  });

  test('serves ranges across its chunks when there is no room for a remux', async () => {
    const { api, owner, eventId } = await createHouseholdWithEvent(server);
    await uploadChunks(api, eventId, chunks);
    vi.spyOn(storage, 'writeFile').mockRejectedValue(new StorageFullError());
    const expected = Buffer.concat(chunks).subarray(5, -5);
    const actual = await downloadBytes(await getClipUrl(owner, eventId), {
      Range: `bytes=5-${expected.length + 4}`,
    });
    expect(actual.equals(expected)).toBe(true);
  });
});

test("an open case's clip outlives the plan and its own expiry", async () => {
  const home = await createMonitoredHousehold(server);
  const { eventId } = await reportEvent(home);
  await uploadClip(home.hub.api, eventId, chunks);
  await revokePlan(server.context, home.owner.user.id);
  await server.advanceTime(31 * DAY_MS);
  const clip = await decodeMedia(await getClipUrl(home.owner, eventId));
  expect(clip.frameCount).toBe(30);
});

describe('pictures', () => {
  test("a push's picture can be requested before the thumbnail is uploaded", async () => {
    const { api, owner, eventId } = await createHouseholdWithEvent(server);
    const { imageUrl } = await (await connectPhone(owner)).waitForPush();
    const download = downloadBytes(imageUrl!);
    await api.call('uploadThumbnail', {
      params: { eventId },
      binaryBody: JPEG,
    });
    expect(await download).toEqual(JPEG);
  });

  test('a snapshot reaches an open app', async () => {
    const { api, hub, owner, deviceId, locationId } =
      await createHouseholdWithEvent(server);
    const app = await connectApp(owner);
    app.send({
      type: 'presence',
      foreground: true,
      watchedLocationIds: [locationId],
    });
    await hub.waitForMessage('requestSnapshots');
    await api.call('uploadSnapshot', {
      params: { deviceId },
      binaryBody: JPEG,
    });
    const { snapshot } = await app.waitForMessage('snapshot');
    expect(await downloadBytes(snapshot.url)).toEqual(JPEG);
  });
});

describe('a URL stops working', () => {
  test('within 10 minutes', async () => {
    const { url } = await createClip();
    server.clock.advance(10 * MINUTE_MS);
    expect((await fetch(url)).status).toBe(403);
  });

  test('at sign-out', async () => {
    const { url, owner } = await createClip();
    await owner.call('signOut');
    expect((await fetch(url)).status).toBe(404);
  });

  test('when the plan lapses, which locks the clip', async () => {
    const { url, owner, eventId } = await createClip();
    await revokePlan(server.context, owner.user.id);
    expect(await (await fetch(url)).json()).toMatchObject({
      error: { reason: 'entitlement' },
    });
    expect(await getEvent(owner, eventId)).toMatchObject({
      clipState: 'locked',
      clipKey: null,
    });
  });

  test('in the middle of a download when another server removes the member', async () => {
    const { owner, location, locationId, eventId } = await createClip();
    const member = await server.signIn();
    const { id: membershipId } = await addMember(owner, location, member);
    const url = await getClipUrl(member, eventId);
    const peer = await server.startPeer();
    const testFinished = new Promise<void>(resolve =>
      onTestFinished(() => resolve()),
    );
    const readFile = storage.readFile;
    vi.spyOn(storage, 'readFile').mockImplementation(
      async function* (name, range) {
        if (!name.endsWith('.clip.mp4')) {
          return yield* readFile(name, range);
        }
        yield Buffer.alloc(1);
        await testFinished;
      },
    );

    const download = (await fetch(url))
      .arrayBuffer()
      .catch((error: Error) => error.message);
    await new UserClient(peer.url, owner.token, owner.user).call(
      'removeMember',
      { params: { locationId, membershipId } },
    );
    expect(await download).toBe('terminated');
  });
});
