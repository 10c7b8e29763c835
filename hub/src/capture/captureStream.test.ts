import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pino } from 'pino';
import { afterAll, describe, expect, test, type TestContext } from 'vitest';
import { startSimulatedCamera } from '../../../dev/cameras/simulatedCamera';
import { startRtpFaultProxy } from '../../../test/support/rtpFaultProxy';
import { decodeMedia } from '../../../test/support/videoProbe';
import { addCredentialsToUrl } from '../cameras/credentials';
import { recordClip } from '../recording/clipRecorder';
import { captureStream } from './captureStream';
import { FrameBuffer } from './frameBuffer';

const camera = await startSimulatedCamera();
afterAll(() => camera.close());

type Faults = Awaited<ReturnType<typeof startRtpFaultProxy>>['faults'];

/** Records one second with `initialFaults`, then three with `laterFaults`, and decodes the clip. */
async function recordThroughFaults(
  { onTestFinished }: TestContext,
  initialFaults: Partial<Faults>,
  laterFaults: Partial<Faults>,
) {
  const directory = await mkdtemp(path.join(tmpdir(), 'lintel-clip-'));
  const proxy = await startRtpFaultProxy(camera.mainStreamUrl);
  Object.assign(proxy.faults, initialFaults);
  const frames = new FrameBuffer();
  const controller = new AbortController();
  const capture = captureStream({
    url: addCredentialsToUrl(proxy.url, camera.login),
    frames,
    signal: controller.signal,
    logger: pino({ level: 'silent' }),
  });
  onTestFinished(async () => {
    controller.abort();
    await capture;
    proxy.close();
    await rm(directory, { recursive: true });
  });

  async function waitForFrames(count: number) {
    for (let index = 0; index < count; index++) {
      await once(frames, 'frame');
    }
  }

  const chunks: Buffer[] = [];
  const stopClip = recordClip(frames, chunk => chunks.push(chunk));
  await waitForFrames(15);
  Object.assign(proxy.faults, laterFaults);
  await waitForFrames(45);
  stopClip();
  await writeFile(path.join(directory, 'clip.mp4'), chunks);
  return decodeMedia(path.join(directory, 'clip.mp4'));
}

describe.concurrent('a clip is playable and of true length', () => {
  test.for<[string, Partial<Faults>, Partial<Faults>]>([
    ['stream time jumps back an hour', {}, { timeOffsetSec: -3600 }],
    ['stream time jumps forward an hour', {}, { timeOffsetSec: 3600 }],
    ['audio stops', {}, { dropsAudio: true }],
    ['the announced audio never arrives', { dropsAudio: true }, {}],
  ])('when %s', async ([, initialFaults, laterFaults], context) => {
    const clip = await recordThroughFaults(context, initialFaults, laterFaults);

    expect(clip.errors).toBe('');
    expect(clip.audioCodec).toBe(initialFaults.dropsAudio ? null : 'aac');
    expect(clip.frameCount).toBeGreaterThanOrEqual(60);
    expect(Math.abs(clip.durationSec - clip.frameCount / 15)).toBeLessThan(1.5);
  });
});
