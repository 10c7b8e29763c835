import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import { ANALYSIS_OUTPUT_ARGUMENTS } from './ffmpegArguments';
import { FramePool } from './framePool';
import { readFrames } from './readFrames';
import { decodeVideoFile, probeVideoFile } from './videoFile';

const directory = await mkdtemp(join(tmpdir(), 'lintel-video-'));
afterAll(() => rm(directory, { recursive: true }));

function runFfmpeg(...args: string[]) {
  return promisify(execFile)('ffmpeg', args, {
    encoding: 'buffer',
    maxBuffer: 2 ** 24,
  });
}

async function writeMedia(
  name: string,
  options: string,
  source = 'testsrc=size=96x64:rate=10:duration=2',
) {
  const path = join(directory, name);
  await runFfmpeg('-f', 'lavfi', '-i', source, ...options.split(' '), path);
  return path;
}

test.concurrent.each([
  ['h265.mp4', '-c:v libx265 -preset ultrafast', 96, 64],
  ['mjpeg.avi', '-c:v mjpeg', 96, 64],
  ['portrait.mkv', '-vf scale=64:1600,setsar=1', 52, 1280],
  ['odd size.avi', '-s 95x63 -vf setsar=1 -aspect 95:63 -c:v mjpeg', 96, 64],
  ['anamorphic.mp4', '-vf setsar=2', 192, 64],
  [
    'variable rate.mkv',
    "-vf select='not(between(n,3,14))' -fps_mode vfr",
    96,
    64,
  ],
  ['front door 12:30 é.mp4', '-pix_fmt yuv420p', 96, 64],
])('decodes 2 s of %s to 10 frames', async (name, options, width, height) => {
  const path = await writeMedia(name, options);
  await probeVideoFile(path);
  const frames = await Readable.from(decodeVideoFile(path)).toArray();
  expect(frames.map(frame => [frame.width, frame.height])).toEqual(
    Array(10).fill([width, height]),
  );
});

test('decodes every frame into the same buffer', async () => {
  const path = await writeMedia('reused.mp4', '-pix_fmt yuv420p');
  const frames = await Readable.from(decodeVideoFile(path)).toArray();
  expect(new Set(frames.map(frame => frame.data)).size).toBe(1);
});

test('rejects when FFmpeg cannot decode the file', async () => {
  const path = join(directory, 'broken.mp4');
  await writeFile(path, 'not a video');
  await expect(Readable.from(decodeVideoFile(path)).toArray()).rejects.toThrow(
    /^Could not decode .*broken\.mp4: .*Invalid data.*$/,
  );
});

test('the live arguments absorb a timestamp jump of an hour', async () => {
  const path = await writeMedia(
    'jump.mkv',
    "-vf setpts='PTS+gte(N,10)*3600/TB' -fps_mode vfr",
  );
  const { stdout } = await runFfmpeg(
    '-i',
    path,
    ...ANALYSIS_OUTPUT_ARGUMENTS,
    '-',
  );
  const frames = await Readable.from(
    readFrames(Readable.from(stdout), new FramePool()),
  ).toArray();
  expect(frames.length).toBeGreaterThanOrEqual(10);
  expect(frames.length).toBeLessThanOrEqual(15);
});

test('refuses a text file', async () => {
  const path = join(directory, 'notes.txt');
  await writeFile(path, 'Water the plants.\n'.repeat(200));
  await expect(probeVideoFile(path)).rejects.toThrow(
    'notes.txt is not a video',
  );
});

test.each([
  ['sound.wav', '-t 1', 'sine'],
  ['picture.png', '-frames:v 1', 'testsrc'],
])('refuses %s', async (name, options, source) => {
  const path = await writeMedia(name, options, source);
  await expect(probeVideoFile(path)).rejects.toThrow(`${name} is not a video`);
});

test('refuses a missing file', async () => {
  await expect(probeVideoFile(join(directory, 'gone.mp4'))).rejects.toThrow(
    'gone.mp4 does not exist',
  );
});
