import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { onTestFinished } from 'vitest';
import { EventClock } from '../../hub/src/recording/eventClock';
import { Spool } from '../../hub/src/spool/spool';

export const eventClock = new EventClock({
  bootId: 'boot',
  getMonotonicMs: () => performance.now(),
  getWallTimeMs: () => Date.now(),
});

/** A hub's spool in a directory that is removed when the test ends. */
export async function openTestSpool(
  options: { directory?: string; maxBytes?: number } = {},
) {
  const directory =
    options.directory ?? (await mkdtemp(path.join(tmpdir(), 'lintel-spool-')));
  const spool = new Spool({
    maxBytes: Infinity,
    ...options,
    directory,
    logger: pino({ level: 'silent' }),
  });
  await spool.load();
  onTestFinished(async () => {
    await spool.close();
    await rm(directory, { recursive: true, force: true });
  });

  async function recordEvent({
    chunks = [Buffer.from('chunk')],
    ended = true,
  } = {}) {
    const event = spool.addEvent(
      {
        id: randomUUID(),
        deviceId: randomUUID(),
        hasClip: true,
        detections: [{ label: 'person', zoneIds: [] }],
        packageRemoved: false,
      },
      eventClock.readTime(),
    );
    event.saveThumbnail(Promise.resolve(Buffer.from('thumbnail')));
    chunks.forEach(chunk => event.appendChunk(chunk));
    if (ended) {
      event.end(7);
    }
    await event.flushWrites();
    return event;
  }

  return { spool, directory, recordEvent };
}
