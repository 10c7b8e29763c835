import { readFile, stat } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import sharp from 'sharp';
import { type ActionName, ACTIONS, drawRestingParcel } from '../scenes/actions';
import { BACKGROUNDS, type SceneName } from '../scenes/backgrounds';
import { createSvg } from '../scenes/svg';
import {
  buildEncoderArgs,
  FRAME_RATE,
  getStreamPath,
  runFfmpeg,
  STREAM_SIZES,
  type StreamName,
} from './encoder';
import { getCachedDirectory } from './fileCache';
import { type AccessUnit, splitAccessUnits } from './h264';

export type EncodedFrame = Record<StreamName, AccessUnit>;
/** Starts with a keyframe. */
export type Clip = EncodedFrame[];

const { width, height } = STREAM_SIZES.main;
const RAW_INPUT_ARGS = [
  ...['-f', 'rawvideo', '-pix_fmt', 'rgba', '-s', `${width}x${height}`],
  ...['-r', String(FRAME_RATE), '-i', 'pipe:0'],
];

async function* rasterizeFrames(
  background: string,
  overlays: string[],
): AsyncGenerator<Buffer> {
  let pixels: Buffer = Buffer.alloc(0);
  for (const [index, overlay] of overlays.entries()) {
    if (overlay !== overlays[index - 1]) {
      const svg = Buffer.from(createSvg(background + overlay, width));
      pixels = await sharp(svg).raw().toBuffer();
    }
    yield pixels;
  }
}

interface SceneClip {
  scene: SceneName;
  /** Without an action, the clip is one second of the still scene. */
  action?: ActionName;
  hasParcel?: boolean;
}

function encodeScene({ scene, action, hasParcel }: SceneClip): Promise<string> {
  const background =
    BACKGROUNDS[scene]() + (hasParcel ? drawRestingParcel() : '');
  const durationSec = action ? ACTIONS[action].durationSec : 1;
  const overlays = Array.from(
    { length: durationSec * FRAME_RATE },
    (_, index) => (action ? ACTIONS[action].drawFrame(index / FRAME_RATE) : ''),
  );
  return getCachedDirectory(
    [background, overlays, buildEncoderArgs('')],
    outputDirectory =>
      runFfmpeg(
        [...RAW_INPUT_ARGS, ...buildEncoderArgs(outputDirectory)],
        rasterizeFrames(background, overlays),
      ),
  );
}

async function readClip(directory: string): Promise<Clip> {
  const readStream = async (stream: StreamName): Promise<AccessUnit[]> =>
    splitAccessUnits(await readFile(getStreamPath(directory, stream)));
  const mainFrames = await readStream('main');
  const subFrames = await readStream('sub');
  return mainFrames.map((main, index) => ({ main, sub: subFrames[index]! }));
}

export async function loadSceneClip(sceneClip: SceneClip): Promise<Clip> {
  return readClip(await encodeScene(sceneClip));
}

export async function loadVideoFileClip(videoFile: string): Promise<Clip> {
  const path = resolve(videoFile);
  const { size, mtimeMs } = await stat(path);
  const directory = await getCachedDirectory(
    [path, size, mtimeMs, buildEncoderArgs('')],
    outputDirectory =>
      runFfmpeg(['-i', path, ...buildEncoderArgs(outputDirectory)]),
  );
  return readClip(directory);
}

interface ActionMedia {
  clipPath: string;
  thumbnailPath: string;
  durationSec: number;
}

/** An action as an MP4 file with a JPEG thumbnail, for seeded events. */
export async function exportActionMedia(
  scene: SceneName,
  action: ActionName,
): Promise<ActionMedia> {
  const { durationSec, thumbnailSec } = ACTIONS[action];
  const streamPath = getStreamPath(
    await encodeScene({ scene, action }),
    'main',
  );
  const getMedia = (directory: string): ActionMedia => ({
    clipPath: join(directory, 'clip.mp4'),
    thumbnailPath: join(directory, 'thumbnail.jpg'),
    durationSec,
  });
  const buildArgs = (directory: string): string[] => [
    ...['-r', String(FRAME_RATE), '-i', streamPath],
    ...['-c', 'copy', '-movflags', 'faststart', getMedia(directory).clipPath],
    ...['-ss', String(thumbnailSec), '-frames:v', '1', '-s', '640x360'],
    ...['-q:v', '3', getMedia(directory).thumbnailPath],
  ];
  return getMedia(
    await getCachedDirectory(buildArgs(''), outputDirectory =>
      runFfmpeg(buildArgs(outputDirectory)),
    ),
  );
}
