import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import {
  afterEach,
  beforeEach,
  expect,
  onTestFinished,
  test,
  vi,
} from 'vitest';
import { eventClock, openTestSpool } from '../../../test/support/testSpool';
import * as analysis from '../capture/analyzeStream';
import * as capture from '../capture/captureStream';
import { DeviceWorker } from './deviceWorker';

const CONFIG = {
  deviceId: randomUUID(),
  version: 1,
  motion: true,
  record: true,
};

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(analysis, 'analyzeStream').mockResolvedValue();
  vi.spyOn(capture, 'captureStream').mockResolvedValue();
});
afterEach(() => {
  vi.useRealTimers();
  vi.restoreAllMocks();
});

function setStreamOnline(runStream, isOnline: boolean) {
  vi.mocked(runStream).mock.lastCall[0].onOnlineChange(isOnline);
}

async function startOnlineWorker() {
  const { spool } = await openTestSpool();
  const driver = {
    capabilities: { siren: true },
    setSiren: vi.fn(),
    subscribeToEvents: vi.fn(() => ({ close: vi.fn() })),
  };
  const detection = {
    isObjectDetectionAvailable: () => true,
    createPipeline: () => ({ encodeBestFrame: async () => Buffer.of(1) }),
  };
  const logger = pino({ level: 'silent' });
  const services = { spool, detection, eventClock, logger };
  const worker = new DeviceWorker(CONFIG, driver, services, () => {});
  onTestFinished(() => worker.close());
  setStreamOnline(capture.captureStream, true);
  setStreamOnline(analysis.analyzeStream, true);
  return { worker, driver, spool };
}

test('stops a siren that an earlier run left on', async () => {
  const { driver } = await startOnlineWorker();

  expect(driver.setSiren).toHaveBeenCalledExactlyOnceWith(false);
});

test('reports an armed camera whose video cannot be analyzed as not recording', async () => {
  const { worker } = await startOnlineWorker();
  setStreamOnline(analysis.analyzeStream, false);
  vi.advanceTimersByTime(15_000);

  expect(worker.getStatus()).toMatchObject({
    online: true,
    motion: false,
    recordingFailed: true,
  });
});

test.each([
  [true, 1],
  [false, 0],
])(
  'a ring while the video is online: %s has %i thumbnails',
  async (isOnline, thumbnailRevision) => {
    const { driver, spool } = await startOnlineWorker();
    setStreamOnline(analysis.analyzeStream, isOnline);
    driver.subscribeToEvents.mock.lastCall[0].onRing();
    await spool.close();

    expect(spool.listEvents()).toMatchObject([{ thumbnailRevision }]);
  },
);
