import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { openTestSpool } from '../../../test/support/testSpool';
import { MAX_PENDING_BYTES } from './diskMonitor';

const MEBIBYTE = 1024 * 1024;

test('ends an event that a crash interrupted, and keeps its media', async () => {
  const { directory, recordEvent } = await openTestSpool();
  const { report } = await recordEvent({
    chunks: [Buffer.from('first'), Buffer.from('second')],
    ended: false,
  });

  const [restored] = (await openTestSpool({ directory })).spool.listEvents();
  await restored!.flushWrites();

  expect(restored!.report).toEqual({
    ...report,
    ended: true,
    revision: report.revision + 1,
  });
  expect(String(await restored!.readChunk(1))).toBe('second');
});

test('evicts the oldest clips first, and keeps their events', async () => {
  const { spool, recordEvent } = await openTestSpool({
    maxBytes: 2.5 * MEBIBYTE,
  });
  for (let index = 0; index < 4; index++) {
    await recordEvent({ chunks: [Buffer.alloc(MEBIBYTE)] });
    await spool.close();
  }

  expect(spool.listEvents().map(({ report }) => report.hasClip)).toEqual([
    false,
    false,
    true,
    true,
  ]);
});

test('evicts the oldest events when no clip is left', async () => {
  const { spool, directory, recordEvent } = await openTestSpool({
    maxBytes: 100 * 1024,
  });
  await recordEvent({ chunks: [] });
  const latest = await recordEvent({ chunks: [] });
  await spool.close();

  expect(await readdir(directory)).toEqual([latest.report.id]);
});

test('still publishes a report when the disk fails', async () => {
  const { spool, directory, recordEvent } = await openTestSpool();
  await rm(directory, { recursive: true });
  await writeFile(directory, '');

  const { report } = await recordEvent();

  expect(report).toMatchObject({ revision: 2, ended: true, hasClip: false });
  expect(spool.isWritable).toBe(false);
});

test('leaves an entry of an unknown format version on disk', async () => {
  const { directory } = await openTestSpool();
  await mkdir(path.join(directory, 'entry'));
  await writeFile(path.join(directory, 'entry/event.json'), '{"version":2}');

  const { spool } = await openTestSpool({ directory });

  expect(spool.listEvents()).toEqual([]);
  expect(await readdir(directory)).toEqual(['entry']);
});

test('evicts while a delivered event is still being removed', async () => {
  const { spool, recordEvent } = await openTestSpool({
    maxBytes: MEBIBYTE + 100 * 1024,
  });
  const delivered = await recordEvent({ chunks: [Buffer.alloc(MEBIBYTE)] });

  const [, latest] = await Promise.all([
    spool.removeEvent(delivered),
    recordEvent(),
  ]);

  expect(spool.listEvents()).toEqual([latest]);
});

test('keeps a running event although no space can be freed', async () => {
  const { spool, recordEvent } = await openTestSpool({ maxBytes: 1 });

  const event = await recordEvent({ ended: false });
  await spool.close();

  expect(spool.listEvents()).toEqual([event]);
});

test('ends a clip early when its chunks arrive faster than the disk takes them', async () => {
  const { recordEvent } = await openTestSpool();
  const chunks = [
    Buffer.from('first'),
    Buffer.alloc(MAX_PENDING_BYTES),
    Buffer.from('undecodable without the second'),
  ];

  const event = await recordEvent({ chunks });

  expect(event).toMatchObject({ chunkCount: 1, report: { hasClip: true } });
});
