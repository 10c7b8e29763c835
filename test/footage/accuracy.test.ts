import { beforeAll, describe, expect, test } from 'vitest';
import {
  prepareClip,
  readClips,
  scoreClip,
  type ClipResult,
} from '../../bench/detection/footage';
import {
  getMedianDelaySec,
  listErrors,
  summarizeResults,
} from '../../bench/detection/summary';
import { MODEL_DIRECTORY } from '../../dev/paths';
import { loadModelDetector } from '../../hub/src/detection';

const ANALYSIS_TIMEOUT_MS = 900_000;

const modelResults: ClipResult[] = [];
const motionResults: ClipResult[] = [];

beforeAll(async () => {
  const detector = await loadModelDetector({ modelDirectory: MODEL_DIRECTORY });
  for (const clip of await readClips()) {
    const path = await prepareClip(clip);
    const [modelResult, motionResult] = await Promise.all([
      scoreClip(clip, path, detector),
      scoreClip(clip, path, null),
    ]);
    modelResults.push(modelResult);
    motionResults.push(motionResult);
  }
  await detector.close();
}, ANALYSIS_TIMEOUT_MS);

describe('with the model', () => {
  test('finds at least 18 labels', () => {
    const missed = listErrors(modelResults, 'missed').join(', ');
    expect(
      summarizeResults(modelResults).found,
      `Missed ${missed}`,
    ).toBeGreaterThanOrEqual(18);
  });

  test('finds every person', () => {
    expect(
      listErrors(modelResults, 'missed').filter(error =>
        error.startsWith('person'),
      ),
    ).toEqual([]);
  });

  test('reports no wrong label', () => {
    expect(listErrors(modelResults, 'wrong')).toEqual([]);
  });

  test('reports nothing on the nuisance clips', () => {
    expect(summarizeResults(modelResults).nuisanceEvents).toBe(0);
  });

  test('reports plain motion where it cannot name the object', () => {
    expect(summarizeResults(modelResults).unreportedClips).toBe(0);
  });

  test('runs at most 1,800 inferences', () => {
    expect(summarizeResults(modelResults).inferences).toBeLessThanOrEqual(1800);
  });

  test('confirms no later than Frigate at the median', () => {
    expect(getMedianDelaySec(modelResults)).toBeLessThanOrEqual(0);
  });
});

describe('without the model', () => {
  test('reports motion in every clip with a person or a vehicle', () => {
    const unreported = motionResults.filter(
      ({ clip, eventCount }) =>
        eventCount === 0 && clip.expect.some(label => label !== 'animal'),
    );
    expect(unreported.map(({ clip }) => clip.file)).toEqual([]);
  });

  test('reports nothing on the nuisance clips', () => {
    expect(summarizeResults(motionResults).nuisanceEvents).toBe(0);
  });
});
