import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { getClipUrl } from '../support/clips';
import { connectPhone, listEventIds } from '../support/events';
import { startTestDetectionEngine } from '../support/detectionEngine';
import { createHomeFactory } from '../support/homeFactory';
import { setMode } from '../support/household';
import { watchLive } from '../support/liveClient';
import { publishStream, startMediamtx } from '../support/mediamtx';
import { useTestServer } from '../support/useTestServer';
import { decodeMedia } from '../support/videoProbe';

const VIDEO_ENCODERS = {
  'H.264': '-c:v libx264 -tune zerolatency',
  'H.264 with B-frames': '-c:v libx264 -bf 2',
  'H.265':
    '-c:v libx265 -tune zerolatency -x265-params log-level=none:open-gop=0',
};
const AUDIO_ENCODERS = {
  AAC: '-c:a aac -ar 16000',
  'stereo AAC': '-c:a aac -ar 48000 -ac 2',
  'G.711': '-c:a pcm_alaw -ar 8000',
  'no audio': '-an',
};

const server = await useTestServer();
const owner = await server.signIn();
const mediamtx = await startMediamtx();
const detection = await startTestDetectionEngine();
afterAll(() => Promise.all([mediamtx.close(), detection.close()]));

async function startHomeWithStream(ffmpegArguments: string[]) {
  const url = mediamtx.getStreamUrl(randomUUID());
  const publisher = await publishStream(url, ffmpegArguments);
  const homes = createHomeFactory(server.url, detection);
  onTestFinished(async () => {
    await homes.close();
    await publisher.close();
  });
  return homes.startHome(owner, { cameras: [], streamUrls: [url] });
}

function startHomeWithTestPattern(
  video: keyof typeof VIDEO_ENCODERS,
  audio: keyof typeof AUDIO_ENCODERS,
) {
  const commandLine = `-re -f lavfi -i testsrc2=s=640x360:r=15 -re -f lavfi -i sine
    ${VIDEO_ENCODERS[video]} -preset ultrafast -g 15 ${AUDIO_ENCODERS[audio]}`;
  return startHomeWithStream(commandLine.split(/\s+/));
}

test.each([
  ['H.264', 'AAC', 'avc1', 'aac'],
  ['H.264', 'G.711', 'avc1', 'aac'],
  ['H.264', 'no audio', 'avc1', null],
  ['H.264 with B-frames', 'stereo AAC', 'avc1', 'aac'],
  ['H.265', 'AAC', 'hvc1', 'aac'],
  ['H.265', 'G.711', 'hvc1', 'aac'],
  ['H.265', 'no audio', 'hvc1', null],
] as const)(
  'FFmpeg plays the live playlist of %s with %s',
  async (video, audio, videoTag, audioCodec) => {
    const { deviceId } = await startHomeWithTestPattern(video, audio);
    const { session } = await watchLive(owner, deviceId, {
      supportsH265: true,
    });

    const played = await decodeMedia(session.playlistUrl, 5);

    expect(played).toMatchObject({
      errors: '',
      videoTag,
      audioCodec,
      width: 640,
    });
    expect(played.frameCount).toBeGreaterThan(70);
  },
);

test('a player without H.265 gets H.264 from an H.265 camera', async () => {
  const { deviceId } = await startHomeWithTestPattern('H.265', 'G.711');
  const { session } = await watchLive(owner, deviceId, { supportsH265: false });

  expect(await decodeMedia(session.playlistUrl, 3)).toMatchObject({
    errors: '',
    videoTag: 'avc1',
    audioCodec: 'aac',
  });
});

test('real footage of a person makes a person event with a playable clip', async () => {
  expect(process.env.FOOTAGE_DIR, 'FOOTAGE_DIR').toBeDefined();
  const footagePath = path.join(
    process.env.FOOTAGE_DIR!,
    'person-indoor-stands-at-table.mp4',
  );
  const { location } = await startHomeWithStream([
    '-re',
    '-stream_loop',
    '-1',
    '-i',
    footagePath,
    '-c',
    'copy',
  ]);
  const phone = await connectPhone(owner);
  await setMode(owner, location, 'away');

  await expect
    .poll(() => listEventIds(owner, { label: 'person' }), { timeout: 120_000 })
    .not.toEqual([]);

  await phone.waitForPush(
    push => push.title === 'Person detected at Front Door',
  );
  const [eventId] = await listEventIds(owner, { label: 'person' });
  expect(await decodeMedia(await getClipUrl(owner, eventId!))).toMatchObject({
    errors: '',
    videoTag: 'avc1',
  });
});
