import { EventEmitter } from 'node:events';
import { routes, type EventReport } from '@lintel/domain';
import { pino } from 'pino';
import { expect, onTestFinished, test, vi } from 'vitest';
import { eventClock, openTestSpool } from '../../../test/support/testSpool';
import { startEventDelivery } from './eventDelivery';
import { UploadError } from './mediaClient';
import type { Uplink } from './uplink';

class AcknowledgingUplink extends EventEmitter {
  isConnected = true;
  discard = false;
  reports: EventReport[] = [];

  send({ event }: { event: EventReport }) {
    this.reports.push(event);
    setImmediate(() =>
      this.emit('eventAck', {
        eventId: event.id,
        revision: event.revision,
        discard: this.discard,
      }),
    );
  }
}

async function startDelivery() {
  const { spool, recordEvent } = await openTestSpool();
  const uplink = new AcknowledgingUplink();
  const mediaClient = {
    uploadSnapshot: vi.fn(),
    uploadThumbnail: vi.fn(),
    uploadClipChunk: vi.fn(),
    completeClip: vi.fn(),
  };
  const controller = new AbortController();
  onTestFinished(() => controller.abort());
  startEventDelivery({
    spool,
    uplink: uplink as unknown as Uplink,
    mediaClient,
    eventClock,
    logger: pino({ level: 'silent' }),
    signal: controller.signal,
  });
  return {
    uplink,
    mediaClient,
    recordEvent,
    listChunkIndexes: () =>
      mediaClient.uploadClipChunk.mock.calls.map(([, index]) => index),
    waitUntilSpoolIsEmpty: () =>
      expect.poll(() => spool.listEvents().length).toBe(0),
  };
}

const CHUNKS = [Buffer.from('first'), Buffer.from('second')];

test('uploads chunks before the event ends', async () => {
  const { mediaClient, recordEvent, listChunkIndexes } = await startDelivery();
  await recordEvent({ chunks: CHUNKS, ended: false });

  await expect.poll(listChunkIndexes).toEqual([0, 1]);
  expect(mediaClient.completeClip).not.toHaveBeenCalled();
});

test('removes an event once its clip is complete', async () => {
  const { mediaClient, recordEvent, waitUntilSpoolIsEmpty } =
    await startDelivery();
  const { report } = await recordEvent({ chunks: CHUNKS });
  await waitUntilSpoolIsEmpty();

  expect(mediaClient.completeClip).toHaveBeenCalledExactlyOnceWith(
    report.id,
    2,
  );
});

test('sends only the final report of each event after an outage, oldest first', async () => {
  const { uplink, recordEvent, waitUntilSpoolIsEmpty } = await startDelivery();
  uplink.isConnected = false;
  const events = [];
  while (events.length < 10) {
    events.push(await recordEvent());
  }
  uplink.isConnected = true;
  uplink.emit('connect');
  await waitUntilSpoolIsEmpty();

  expect(uplink.reports).toMatchObject(events.map(({ report }) => report));
});

test('delivers a running event while old uploads hang', async () => {
  const { mediaClient, recordEvent } = await startDelivery();
  mediaClient.completeClip.mockReturnValue(new Promise(() => {}));
  await Promise.all(Array.from({ length: 5 }, () => recordEvent()));
  await expect.poll(() => mediaClient.completeClip).toHaveBeenCalledTimes(2);

  const { report } = await recordEvent({ ended: false });

  await expect
    .poll(() => mediaClient.uploadClipChunk)
    .toHaveBeenCalledWith(report.id, 0, expect.anything());
});

test.each([
  ['retries a chunk when storage is full', 507, [0, 1, 1]],
  ['starts again when the server lacks a chunk', 409, [0, 1, 0, 1]],
  ['gives up a clip whose event is gone', 410, [0, 1]],
])('%s', async (_name, status, expectedIndexes) => {
  const { mediaClient, recordEvent, listChunkIndexes, waitUntilSpoolIsEmpty } =
    await startDelivery();
  mediaClient.uploadClipChunk
    .mockResolvedValueOnce(undefined)
    .mockRejectedValueOnce(new UploadError(routes.uploadClipChunk, status));
  await recordEvent({ chunks: CHUNKS });
  await waitUntilSpoolIsEmpty();

  expect(listChunkIndexes()).toEqual(expectedIndexes);
});

test('sends an event and its media again when the server has lost it', async () => {
  const {
    uplink,
    mediaClient,
    recordEvent,
    listChunkIndexes,
    waitUntilSpoolIsEmpty,
  } = await startDelivery();
  mediaClient.completeClip.mockRejectedValueOnce(
    new UploadError(routes.completeClip, 404),
  );
  uplink.isConnected = false;
  const { report } = await recordEvent({ chunks: CHUNKS });
  uplink.isConnected = true;
  uplink.emit('connect');
  await waitUntilSpoolIsEmpty();

  expect(uplink.reports).toMatchObject([report, report]);
  expect(mediaClient.uploadThumbnail).toHaveBeenCalledTimes(2);
  expect(listChunkIndexes()).toEqual([0, 1, 0, 1]);
});

test('uploads nothing of an event that the server discards', async () => {
  const { uplink, mediaClient, recordEvent, waitUntilSpoolIsEmpty } =
    await startDelivery();
  uplink.discard = true;
  await recordEvent({ ended: false });
  await waitUntilSpoolIsEmpty();

  expect(mediaClient.uploadThumbnail).not.toHaveBeenCalled();
});
