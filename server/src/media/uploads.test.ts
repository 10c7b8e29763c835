import { mkdir, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { DAY_MS, MINUTE_MS } from '@lintel/domain';
import { afterEach, describe, expect, test, vi } from 'vitest';
import {
  downloadBytes,
  encodeClipChunks,
  getClipUrl,
  uploadChunks,
  uploadClip,
} from '../../../test/support/clips';
import {
  buildDetections,
  connectPhone,
  createArmedHousehold,
  createHouseholdWithEvent,
  getEvent,
  listEventIds,
  reportEvent,
} from '../../../test/support/events';
import { setMode } from '../../../test/support/household';
import {
  listMediaFiles,
  trackNewMediaFiles,
} from '../../../test/support/mediaFiles';
import { useTestServer } from '../../../test/support/useTestServer';
import { decodeMedia } from '../../../test/support/videoProbe';
import { StorageFullError } from '../core/storage/storage';
import { revokePlan } from '../plans/planService';
import { consumeUploadQuota } from './uploadQuotaService';

const [server, chunks] = await Promise.all([
  useTestServer(),
  encodeClipChunks(3),
]);
const { storage } = server.context;
const binaryBody = Buffer.from('some bytes');

afterEach(() => vi.restoreAllMocks());

async function createEvent() {
  const listNewFiles = await trackNewMediaFiles(server);
  const home = await createHouseholdWithEvent(server);
  const { eventId, deviceId, locationId } = home;
  return {
    ...home,
    listNewFiles,
    params: { eventId, deviceId, locationId, index: 0 },
  };
}

test('files that the database does not know are never deleted', async () => {
  const file = path.join(server.mediaDirectory, 'ab', 'ab-unknown.clip.mp4');
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, binaryBody);
  await server.advanceTime(40 * DAY_MS);
  expect(await listMediaFiles(server)).toContain(file);
});

describe('clip uploads', () => {
  test('leave one file, even when sent twice at once', async () => {
    const { api, eventId, listNewFiles } = await createEvent();
    await Promise.all([
      uploadClip(api, eventId, chunks),
      uploadClip(api, eventId, chunks),
    ]);
    server.clock.advance(10 * MINUTE_MS);
    const files = await listNewFiles();
    expect(files).toHaveLength(1);
    expect((await decodeMedia(files[0]!)).frameCount).toBe(30);
  });

  test('answer 409 for a gap', async () => {
    const { api, eventId } = await createEvent();
    const response = await api.send('uploadClipChunk', {
      params: { eventId, index: 1 },
      binaryBody,
    });
    expect(response.status).toBe(409);
  });

  test('start again when storage has lost a chunk', async () => {
    const { api, owner, eventId, listNewFiles } = await createEvent();
    await uploadChunks(api, eventId, chunks);
    await rm((await listNewFiles())[0]!);
    await expect(uploadClip(api, eventId, chunks)).rejects.toThrow('409');
    await uploadClip(api, eventId, chunks);
    expect(
      (await decodeMedia(await getClipUrl(owner, eventId))).frameCount,
    ).toBe(30);
  });

  test('that stop for a minute become a finished clip', async () => {
    const { api, owner, eventId } = await createEvent();
    await uploadChunks(api, eventId, chunks.slice(0, 2));
    await server.advanceTime(MINUTE_MS);
    expect((await getEvent(owner, eventId)).clipState).toBe('ready');
    expect(await decodeMedia(await getClipUrl(owner, eventId))).toMatchObject({
      errors: '',
      frameCount: 20,
    });
  });

  test('that stop are finished although an earlier one has lost a chunk', async () => {
    const damaged = await createEvent();
    await uploadChunks(damaged.api, damaged.eventId, chunks);
    await rm((await damaged.listNewFiles())[0]!);
    const { api, owner, eventId } = await createEvent();
    await uploadChunks(api, eventId, chunks);
    await server.advanceTime(MINUTE_MS);
    expect((await getEvent(owner, eventId)).clipState).toBe('ready');
  });

  test('resume after an hour', async () => {
    const { api, owner, eventId } = await createEvent();
    await uploadChunks(api, eventId, chunks.slice(0, 2));
    await server.advanceTime(30 * MINUTE_MS);
    await server.advanceTime(30 * MINUTE_MS);
    await uploadClip(api, eventId, chunks);
    expect(
      (await decodeMedia(await getClipUrl(owner, eventId))).frameCount,
    ).toBe(30);
  });

  test('that cannot be remuxed are kept as they are', async () => {
    const { api, owner, eventId } = await createEvent();
    await uploadClip(api, eventId, [binaryBody]);
    await server.advanceTime(30 * MINUTE_MS);
    expect(await downloadBytes(await getClipUrl(owner, eventId))).toEqual(
      binaryBody,
    );
  });

  test('are refused without a plan', async () => {
    const home = await createArmedHousehold(server);
    await revokePlan(server.context, home.owner.user.id);
    const { eventId } = await reportEvent(home);
    await expect(uploadChunks(home.hub.api, eventId, chunks)).rejects.toThrow(
      '410',
    );
  });
});

test.each(['uploadSnapshot', 'uploadThumbnail', 'uploadClipChunk'] as const)(
  '%s is refused from another hub',
  async routeName => {
    const { params } = await createEvent();
    const { hub } = await createArmedHousehold(server);
    expect((await hub.api.send(routeName, { params, binaryBody })).status).toBe(
      404,
    );
  },
);

describe('no file is left behind', () => {
  test.each(['uploadSnapshot', 'uploadThumbnail'] as const)(
    'when %s replaces a picture',
    async routeName => {
      const { api, params, listNewFiles } = await createEvent();
      await Promise.all(
        [1, 2, 3].map(() => api.call(routeName, { params, binaryBody })),
      );
      expect(await listNewFiles()).toHaveLength(1);
    },
  );

  test.each([
    'deleteEvent',
    'deleteDevice',
    'deleteLocation',
    'deleteAccount',
  ] as const)('by %s', async routeName => {
    const { api, owner, eventId, params, listNewFiles } = await createEvent();
    await uploadClip(api, eventId, chunks);
    await api.call('uploadThumbnail', { params, binaryBody });
    if (routeName !== 'deleteEvent') {
      await api.call('uploadSnapshot', { params, binaryBody });
    }
    await owner.send(routeName, { params });
    expect(await listNewFiles()).toEqual([]);
  });

  test('when an event expires', async () => {
    const { api, eventId, listNewFiles } = await createEvent();
    await uploadClip(api, eventId, chunks);
    server.clock.advance(30 * DAY_MS);
    expect(await listNewFiles()).toEqual([]);
  });

  test('by an upload that fails after its file is written', async () => {
    const { api, params, listNewFiles } = await createEvent();
    const writeMediaFile = storage.writeFile;
    vi.spyOn(storage, 'writeFile').mockImplementation(async (name, content) => {
      await writeMediaFile(name, content);
      throw new Error('The connection was reset');
    });
    await api.send('uploadThumbnail', { params, binaryBody });
    expect(await listNewFiles()).toHaveLength(1);
    server.clock.advance(5 * MINUTE_MS);
    expect(await listNewFiles()).toEqual([]);
  });
});

test('an event is out of the Feed for as long as its clip is missing', async () => {
  const { api, owner, eventId, listNewFiles } = await createEvent();
  await uploadClip(api, eventId, chunks);
  const file = (await listNewFiles()).find(name => name.endsWith('.clip.mp4'))!;
  await rename(file, `${file}.moved`);
  await expect(getClipUrl(owner, eventId)).rejects.toThrow('404');
  expect(await listEventIds(owner)).toEqual([]);

  await rename(`${file}.moved`, file);
  await server.advanceTime(10 * MINUTE_MS);
  expect(await listEventIds(owner)).toEqual([eventId]);
});

describe('when storage is full', () => {
  async function fillStorage() {
    const event = await createEvent();
    vi.spyOn(storage, 'writeFile').mockRejectedValue(new StorageFullError());
    const upload = () =>
      event.api.send('uploadClipChunk', { params: event.params, binaryBody });
    return { ...event, upload };
  }

  test('an upload answers 507, so the hub keeps it', async () => {
    const { upload } = await fillStorage();
    expect((await upload()).status).toBe(507);
  });

  test('the owner is told once', async () => {
    const { upload, owner } = await fillStorage();
    await Promise.all([upload(), upload(), upload()]);
    const pushes = await (await connectPhone(owner)).listPushes();
    expect(
      pushes.filter(push => push.title === 'Video storage is full'),
    ).toHaveLength(1);
  });

  test('arming and Emergency work', async () => {
    const { upload, owner, location, locationId } = await fillStorage();
    await upload();
    expect(
      (await setMode(owner, location, 'home')).confirmedDevices,
    ).toHaveLength(1);
    expect(
      await owner.call('createCase', { body: { locationId, type: 'police' } }),
    ).toMatchObject({ status: 'requested' });
  });
});

describe("when motion has used up an account's daily quota", () => {
  async function exhaustQuota() {
    const home = await createArmedHousehold(server);
    await consumeUploadQuota(
      server.context,
      { ownerId: home.owner.user.id, labels: ['motion'] },
      server.context.config.DAILY_UPLOAD_GB * 1e9,
    );
    async function uploadEvent(label: 'motion' | 'person') {
      const { eventId } = await reportEvent(home, {
        detections: buildDetections(label),
      });
      return home.hub.api.send('uploadClipChunk', {
        params: { eventId, index: 0 },
        binaryBody,
      });
    }
    return { ...home, uploadEvent };
  }

  test.each([
    ['motion', 429],
    ['person', 204],
  ] as const)(
    'the upload of a %s event answers %d',
    async (label, expected) => {
      const { uploadEvent } = await exhaustQuota();
      expect((await uploadEvent(label)).status).toBe(expected);
    },
  );

  test('the owner is told', async () => {
    const { uploadEvent, owner } = await exhaustQuota();
    await uploadEvent('motion');
    const pushes = await (await connectPhone(owner)).listPushes();
    expect(pushes.map(push => push.title)).toContain(
      'Daily video limit reached',
    );
  });
});
