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
import { analyzeStream } from '../capture/analyzeStream';
import { captureStream } from '../capture/captureStream';
import { DeviceWorker } from './deviceWorker';

vi.mock('../capture/analyzeStream', () => ({ analyzeStream: vi.fn() }));
vi.mock('../capture/captureStream', () => ({ captureStream: vi.fn() }));

const CONFIG = {
  deviceId: randomUUID(),
  version: 1,
  motion: true,
  record: true,
};

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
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
  setStreamOnline(captureStream, true);
  setStreamOnline(analyzeStream, true);
  return { worker, driver, spool };
}

test('stops a siren that an earlier run left on', async () => {
  const { driver } = await startOnlineWorker();

  expect(driver.setSiren).toHaveBeenCalledExactlyOnceWith(false);
});

test('reports an armed camera whose video cannot be analyzed as not recording', async () => {
  const { worker } = await startOnlineWorker();
  setStreamOnline(analyzeStream, false);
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
    setStreamOnline(analyzeStream, isOnline);
    driver.subscribeToEvents.mock.lastCall[0].onRing();
    await spool.close();

    expect(spool.listEvents()).toMatchObject([{ thumbnailRevision }]);
  },
);
