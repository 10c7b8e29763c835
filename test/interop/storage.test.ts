import { randomBytes } from 'node:crypto';
import { mkdir, symlink } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, describe, expect, test } from 'vitest';
import { createStorage } from '../../server/src/core/storage/createStorage';
import { createDirectoryStorage } from '../../server/src/core/storage/directoryStorage';
import {
  FileMissingError,
  StorageFullError,
} from '../../server/src/core/storage/storage';
import { encodeClipChunks, getClipUrl, uploadClip } from '../support/clips';
import { createArmedHousehold, reportEvent } from '../support/events';
import { startSeaweedfs } from '../support/seaweedfs';
import { useTestServer } from '../support/useTestServer';
import { decodeMedia } from '../support/videoProbe';

const seaweedfs = await startSeaweedfs();
afterAll(() => seaweedfs.close());
const server = await useTestServer({ settings: seaweedfs.settings });
const directoryStorage = createDirectoryStorage(server.mediaDirectory);

describe.each([
  ['SeaweedFS', server.context.storage],
  ['a directory', directoryStorage],
])('storage in %s', (_name, storage) => {
  const content = randomBytes(20 * 1024 * 1024);

  test.each([
    [0, 1],
    [0, content.length - 1],
    [9_000_000, 17_000_000],
  ])('reads bytes %i to %i', async (start, end) => {
    const name = `range-${start}-${end}`;
    await storage.writeFile(name, content);
    const actual = await buffer(storage.readFile(name, { start, end }));
    expect(actual.equals(content.subarray(start, end + 1))).toBe(true);
  });

  test('deletes a file', async () => {
    await storage.writeFile('deleted', content.subarray(0, 10));
    expect(await storage.hasFile('deleted')).toBe(true);
    await storage.deleteFile('deleted');
    expect(await storage.hasFile('deleted')).toBe(false);
  });

  test('accepts the deletion of a missing file', async () => {
    await expect(storage.deleteFile('missing')).resolves.toBeUndefined();
  });

  test('throws FileMissingError for a missing file', async () => {
    await expect(
      buffer(storage.readFile('missing', { start: 0, end: 1 })),
    ).rejects.toThrow(FileMissingError);
  });
});

test('a wrong S3 secret fails with the reason', async () => {
  const storage = createStorage({
    ...server.context.config,
    S3_SECRET_ACCESS_KEY: 'wrong',
  });
  await expect(storage.writeFile('refused', randomBytes(10))).rejects.toThrow(
    '403 SignatureDoesNotMatch',
  );
});

test('a full device throws StorageFullError', async () => {
  const directory = path.join(server.mediaDirectory, 'fu');
  await mkdir(directory);
  await symlink('/dev/full', path.join(directory, 'full'));
  await expect(
    directoryStorage.writeFile('full', randomBytes(10)),
  ).rejects.toThrow(StorageFullError);
});

describe('a server on SeaweedFS', async () => {
  const chunks = await encodeClipChunks(3);

  async function createClip() {
    const home = await createArmedHousehold(server);
    const { eventId } = await reportEvent(home);
    await uploadClip(home.hub.api, eventId, chunks);
    return { ...home, eventId };
  }

  test('serves a playable clip', async () => {
    const { owner, eventId } = await createClip();
    expect(await decodeMedia(await getClipUrl(owner, eventId))).toMatchObject({
      errors: '',
      frameCount: 30,
    });
  });

  test("deletes an event's objects", async () => {
    const earlierNames = await seaweedfs.listObjectNames();
    const { owner, eventId } = await createClip();
    expect(await seaweedfs.listObjectNames()).not.toEqual(earlierNames);
    await owner.call('deleteEvent', { params: { eventId } });
    await server.runSweeps();
    expect(await seaweedfs.listObjectNames()).toEqual(earlierNames);
  });
});
