import { PassThrough } from 'node:stream';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { pino } from 'pino';
import sharp from 'sharp';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import {
  buildCrossing,
  createSceneDetector,
  recordActivity,
  renderScene,
  SCENE_SIZE,
} from '../../../test/support/syntheticScene';
import { startDetectionEngine } from './engine';
import type { Frame } from './frames/frame';
import type { Detector } from './inference/detector';
import type { DetectionConfig, DetectionEngine } from './types';

const ARMED: DetectionConfig = { motion: true, detectObjects: true, zones: [] };
const WALK = [...renderScene(buildCrossing('person'))];
const HALF_WALK = WALK.slice(0, 18);

async function startEngine(loadDetector = async () => createSceneDetector()) {
  const engine = startDetectionEngine({
    loadDetector,
    logger: pino({ level: 'silent' }),
  });
  onTestFinished(() => engine.close());
  await engine.initialized;
  return engine;
}

function startCamera(
  engine: DetectionEngine,
  config?: Partial<DetectionConfig>,
) {
  const { events, listener } = recordActivity();
  const pipeline = engine.createPipeline({ ...ARMED, ...config }, listener);
  const stream = new PassThrough();
  const consuming = pipeline.consumeFrames(stream);
  stream.write(`YUV4MPEG2 W${SCENE_SIZE.width} H${SCENE_SIZE.height} F5:1\n`);
  async function sendFrames(frames: Frame[]) {
    for (const frame of frames) {
      stream.write(Buffer.concat([Buffer.from('FRAME\n'), frame.data]));
      await yieldToEventLoop();
    }
  }
  return { events, pipeline, stream, consuming, sendFrames };
}

describe('a camera pipeline', () => {
  test.each([
    { config: { motion: false }, labels: [] },
    { config: { detectObjects: false }, labels: ['motion'] },
  ])(
    'with $config it runs no inference and reports $labels',
    async ({ config, labels }) => {
      const detector = createSceneDetector();
      const detectObjects = vi.spyOn(detector, 'detectObjects');
      const camera = startCamera(
        await startEngine(async () => detector),
        config,
      );
      await camera.sendFrames(WALK);
      expect(camera.events.flatMap(event => event.labels)).toEqual(labels);
      expect(detectObjects).not.toHaveBeenCalled();
    },
  );

  test('detects within three frames of being armed', async () => {
    const camera = startCamera(await startEngine(), { motion: false });
    await camera.sendFrames(WALK.slice(0, 23));
    camera.pipeline.setConfig(ARMED);
    await camera.sendFrames(WALK.slice(23, 26));
    expect(camera.events).toMatchObject([{ labels: ['person'] }]);
  });

  test('ends its activity when it is disarmed', async () => {
    const camera = startCamera(await startEngine());
    await camera.sendFrames(HALF_WALK);
    camera.pipeline.setConfig({ ...ARMED, motion: false });
    expect(camera.events).toMatchObject([{ ended: true }]);
  });

  test('ends its activity when the stream is destroyed', async () => {
    const camera = startCamera(await startEngine());
    await camera.sendFrames(HALF_WALK);
    camera.stream.destroy();
    await camera.consuming;
    expect(camera.events).toMatchObject([{ ended: true }]);
  });

  test('carries an active object into the next activity after a split', async () => {
    const camera = startCamera(await startEngine());
    await camera.sendFrames(HALF_WALK);
    camera.pipeline.splitActivity();
    await camera.sendFrames(WALK.slice(18, 19));
    expect(camera.events).toMatchObject([
      { ended: true },
      { labels: ['person'] },
    ]);
  });

  test('encodes the latest frame as a JPEG', async () => {
    const camera = startCamera(await startEngine(), { motion: false });
    await camera.sendFrames(WALK.slice(0, 1));
    const jpeg = await camera.pipeline.encodeLatestFrame();
    expect(await sharp(jpeg!).metadata()).toMatchObject({
      format: 'jpeg',
      ...SCENE_SIZE,
    });
  });

  test('keeps the latest frame intact while the next one arrives', async () => {
    const camera = startCamera(await startEngine(), { motion: false });
    await camera.sendFrames(WALK.slice(0, 4));
    const expected = await camera.pipeline.encodeLatestFrame();
    camera.stream.write(`FRAME\n${'\0'.repeat(10_000)}`);
    await yieldToEventLoop();
    expect(await camera.pipeline.encodeLatestFrame()).toEqual(expected);
  });
});

describe('under overload', () => {
  function createBlockedDetector() {
    const detector = createSceneDetector();
    let unblock!: () => void;
    const unblocked = new Promise<void>(resolve => (unblock = resolve));
    const detectObjects = vi.fn<Detector['detectObjects']>(image =>
      unblocked.then(() => detector.detectObjects(image)),
    );
    return { ...detector, detectObjects, unblock };
  }

  test('each camera has one request waiting', async () => {
    const detector = createBlockedDetector();
    const engine = await startEngine(async () => detector);
    await Promise.all(
      [1, 2, 3].map(() => startCamera(engine).sendFrames(WALK)),
    );
    expect(detector.detectObjects).toHaveBeenCalledTimes(3);
  });

  test('stale frames cost no inference', async () => {
    const detector = createBlockedDetector();
    const camera = startCamera(await startEngine(async () => detector));
    await camera.sendFrames(HALF_WALK);
    detector.detectObjects.mockClear().mockResolvedValue([]);
    detector.unblock();
    camera.stream.end();
    await camera.consuming;
    expect(detector.detectObjects.mock.calls.length).toBeLessThanOrEqual(2);
  });

  test('an object is still recognised after a slow inference', async () => {
    const detector = createBlockedDetector();
    const camera = startCamera(await startEngine(async () => detector));
    await camera.sendFrames(HALF_WALK);
    detector.unblock();
    await expect
      .poll(() => camera.events)
      .toMatchObject([{ labels: ['person'] }]);
  });
});

describe('availability', () => {
  test('without a detector, cameras report plain motion', async () => {
    const engine = await startEngine(() =>
      Promise.reject(new Error('offline')),
    );
    const camera = startCamera(engine);
    await camera.sendFrames(WALK);
    expect(engine.isObjectDetectionAvailable()).toBe(false);
    expect(camera.events).toMatchObject([{ labels: ['motion'] }]);
  });

  test('a load that succeeds on a retry is announced', async () => {
    const loadDetector = vi
      .fn(async () => createSceneDetector())
      .mockRejectedValueOnce(new Error('offline'));
    const engine = await startEngine(loadDetector);
    const available = await new Promise(resolve =>
      engine.onAvailabilityChange(resolve),
    );
    expect(available).toBe(true);
  });

  test('a detector that stops is announced and replaced', async () => {
    const detector = createSceneDetector();
    const engine = await startEngine(
      vi.fn(async () => createSceneDetector()).mockResolvedValueOnce(detector),
    );
    const changes: boolean[] = [];
    engine.onAvailabilityChange(available => changes.push(available));
    await detector.close();
    await expect.poll(() => changes).toEqual([false, true]);
  });
});
