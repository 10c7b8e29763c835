import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildFrames } from '../../../test/support/frames';
import { eventClock, openTestSpool } from '../../../test/support/testSpool';
import { FrameBuffer } from '../capture/frameBuffer';
import type { Activity } from '../detection';
import { EventRecorder } from './eventRecorder';

const CONFIG = { deviceId: randomUUID(), version: 1, record: true };
const PERSON: Activity = {
  detections: [{ label: 'person', zoneIds: [] }],
  packageRemoved: false,
};

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

async function startRecorder() {
  const { spool } = await openTestSpool();
  const frames = new FrameBuffer();
  buildFrames(1).forEach(frame => frames.push(frame));
  const recorder: EventRecorder = new EventRecorder(CONFIG, {
    frames,
    spool,
    eventClock,
    encodeThumbnail: async () => Buffer.from('thumbnail'),
    splitActivity: () => recorder.onActivityEnd(),
  });

  async function listReports() {
    await spool.close();
    return spool.listEvents().map(({ report }) => ({
      ...report,
      labels: report.detections.map(({ label }) => label),
    }));
  }
  return { recorder, listReports };
}

test('makes one event with a clip from one activity', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.onActivityStart(PERSON);
  vi.advanceTimersByTime(8000);
  recorder.onActivityEnd();

  expect(await listReports()).toMatchObject([
    { labels: ['person'], durationSec: 8, ended: true, hasClip: true },
  ]);
});

test('reports a ring without a clip while recording is off', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.setConfig({ ...CONFIG, version: 2, record: false });
  recorder.addRing();

  expect(await listReports()).toMatchObject([
    { labels: ['ring'], hasClip: false },
  ]);
});

test('adds a ring to the running event, and records for 15 s after it', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.onActivityStart(PERSON);
  vi.advanceTimersByTime(2000);
  recorder.addRing();
  recorder.onActivityEnd();
  vi.advanceTimersByTime(60_000);

  expect(await listReports()).toMatchObject([
    { labels: ['person', 'ring'], durationSec: 17 },
  ]);
});

test('treats presses in quick succession as one ring', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.addRing();
  vi.advanceTimersByTime(1000);
  recorder.addRing();

  expect(await listReports()).toHaveLength(1);
});

test('starts a new event for a later ring, so that it notifies again', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.addRing();
  vi.advanceTimersByTime(10_000);
  recorder.addRing();

  expect(await listReports()).toMatchObject([
    { ended: true },
    { labels: ['ring'], ended: false },
  ]);
});

test('splits activity at two minutes', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.onActivityStart(PERSON);
  vi.advanceTimersByTime(130_000);

  expect(await listReports()).toMatchObject([
    { durationSec: 120, ended: true },
  ]);
});

test('ends the clip when recording is turned off', async () => {
  const { recorder, listReports } = await startRecorder();
  recorder.onActivityStart(PERSON);
  recorder.setConfig({ ...CONFIG, version: 2, record: false });

  expect(await listReports()).toMatchObject([{ ended: true, hasClip: true }]);
});

test.each([
  ['activity', (recorder: EventRecorder) => recorder.onActivityStart(PERSON)],
  ['a ring', (recorder: EventRecorder) => recorder.addRing()],
])(
  'does not add a person to %s from before a change of mode',
  async (_name, startEvent) => {
    const { recorder, listReports } = await startRecorder();
    startEvent(recorder);
    recorder.setConfig({ ...CONFIG, version: 2 });
    recorder.onActivityStart(PERSON);

    expect(await listReports()).toMatchObject([
      { ended: true },
      { labels: ['person'], ended: false },
    ]);
  },
);
