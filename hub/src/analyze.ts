// Runs the hub's detection on a video file: npm run -s analyze -- FILE
import { join, resolve } from 'node:path';
import { SECOND_MS } from '@lintel/domain';
import { analyzeFrames } from './detection/analyzeFrames';
import { clipBox, type Box, type Size } from './detection/box';
import { decodeVideoFile, probeVideoFile } from './detection/frames/videoFile';
import type { Detector } from './detection/inference/detector';
import { loadModelDetector } from './detection/inference/modelDetector';

const { DATA_DIR, INIT_CWD, MODEL_BASE_URL, MODEL_DIR } = process.env;

function showProgress(text: string): void {
  if (process.stderr.isTTY) {
    process.stderr.cursorTo(0);
    process.stderr.write(text);
    process.stderr.clearLine(1);
  }
}

function printLine(value: object): void {
  showProgress('');
  console.log(JSON.stringify(value));
}

async function loadDetectorOrWarn(): Promise<Detector | null> {
  try {
    return await loadModelDetector({
      modelDirectory: MODEL_DIR || join(DATA_DIR || '.cache', 'models'),
      modelBaseUrl: MODEL_BASE_URL || undefined,
    });
  } catch (error) {
    console.error(`Reporting plain motion only. ${(error as Error).message}`);
    return null;
  }
}

async function analyzeFile(path: string): Promise<void> {
  const { durationSec } = await probeVideoFile(path);
  const totalText = durationSec ? ` of ${Math.round(durationSec)}` : '';
  const detector = await loadDetectorOrWarn();
  try {
    const totals = await analyzeFrames(decodeVideoFile(path), detector, {
      onConfirm: ({ label, box, removed }, frame) =>
        printLine({
          atSec: frame.timeMs / SECOND_MS,
          label,
          removed,
          box: normalizeBox(box, frame),
        }),
      onFrame: ({ timeMs }) =>
        showProgress(
          `Analyzed ${Math.round(timeMs / SECOND_MS)}${totalText} s`,
        ),
    });
    printLine(totals);
  } finally {
    await detector?.close();
  }
}

/** Left, top, right and bottom, as fractions of the picture. */
function normalizeBox(box: Box, size: Size): number[] {
  const { left, top, right, bottom } = clipBox(box, size);
  const { width, height } = size;
  return [left / width, top / height, right / width, bottom / height].map(
    value => Number(value.toFixed(3)),
  );
}

const [file, ...extraArguments] = process.argv.slice(2);
try {
  if (!file || file === '--help' || extraArguments.length > 0) {
    throw new Error('Usage: npm run -s analyze -- FILE');
  }
  // npm changes to the project's root; INIT_CWD is where the user typed the command.
  await analyzeFile(resolve(INIT_CWD ?? '.', file));
} catch (error) {
  showProgress('');
  console.error((error as Error).message);
  process.exitCode = 1;
}
