import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  analyzeScene,
  buildCrossing,
  createSceneDetector,
  DIMMED,
  followWaypoints,
  LEFT_HALF_ZONE,
  SCENE_SIZE,
  type SceneScript,
} from '../../../test/support/syntheticScene';
import type { Detector, LabelScores } from './inference/detector';

/** Finds the actors' boxes, but takes the scores of each successive sighting from `getScores`. Null is a miss. */
function createScriptedDetector(
  getScores: (sightingIndex: number) => Partial<LabelScores> | null,
): Detector {
  const detector = createSceneDetector();
  let sightingIndex = 0;
  return {
    ...detector,
    detectObjects: async image =>
      (await detector.detectObjects(image)).flatMap(({ box }) => {
        const scores = getScores(sightingIndex++);
        return scores
          ? { box, scores: { person: 0, vehicle: 0, animal: 0, ...scores } }
          : [];
      }),
  };
}

describe('objects', () => {
  test.each(['person', 'vehicle', 'animal'] as const)(
    'a crossing %s is one event with that label alone',
    async label => {
      const { labelsByEvent } = await analyzeScene(buildCrossing(label));
      expect(labelsByEvent).toEqual([[label]]);
    },
  );

  test('a person with a dog has both labels', async () => {
    const { labelsByEvent } = await analyzeScene({
      durationSec: 7,
      getActors: timeSec => [
        { kind: 'person', x: 50 * timeSec - 40 },
        { kind: 'animal', x: 50 * timeSec - 75 },
      ],
    });
    expect(labelsByEvent).toEqual([['person', 'animal']]);
  });

  test('a person who creeps in at 2 pixels a second is reported', async () => {
    const { labelsByEvent } = await analyzeScene({
      durationSec: 20,
      getActors: timeSec => [{ kind: 'person', x: 2 * timeSec - 12 }],
    });
    expect(labelsByEvent).toEqual([['person']]);
  });

  test('a restart on a still scene gives no event and runs no inference', async () => {
    const result = await analyzeScene({
      durationSec: 20,
      getActors: () => [
        { kind: 'vehicle', x: 60 },
        { kind: 'person', x: 180 },
      ],
    });
    expect(result).toMatchObject({ events: [], inferences: 0 });
  });

  test('an on-screen clock soon stops costing inferences', async () => {
    const { inferences } = await analyzeScene({
      durationSec: 60,
      getActors: timeSec =>
        Math.floor(timeSec) % 2 ? [{ kind: 'digit', x: 220 }] : [],
    });
    expect(inferences).toBeLessThanOrEqual(12);
  });

  test('a still person of whom only the head is visible costs few inferences', async () => {
    const sceneDetector = createSceneDetector();
    let isSeated = false;
    const detector: Detector = {
      ...sceneDetector,
      async detectObjects(image) {
        const bodies = await sceneDetector.detectObjects(image);
        const heads = bodies.map(({ box }) => ({
          box: { ...box, bottom: box.top + 12 },
          scores: { person: 0.4, vehicle: 0, animal: 0 },
        }));
        return isSeated ? heads : bodies;
      },
    };
    const script: SceneScript = {
      durationSec: 40,
      getActors(timeSec) {
        isSeated = timeSec > 5;
        return [
          { kind: 'person', x: followWaypoints(timeSec, [1, -20], [4, 120]) },
        ];
      },
    };
    const { inferences } = await analyzeScene(script, { detector });
    expect(inferences).toBeLessThanOrEqual(15);
  });

  test('a parked car gives one event on arrival and one on leaving, despite brightness steps and a 5 s loss', async () => {
    const sceneDetector = createSceneDetector();
    let isLost = false;
    const detector: Detector = {
      ...sceneDetector,
      detectObjects: async image =>
        isLost ? [] : sceneDetector.detectObjects(image),
    };
    const script: SceneScript = {
      durationSec: 205,
      getBrightness: timeSec => (Math.floor(timeSec / 60) % 2 ? DIMMED : 1),
      getActors(timeSec) {
        isLost = timeSec >= 119 && timeSec < 124;
        return [
          {
            kind: 'vehicle',
            x: followWaypoints(
              timeSec,
              [1, -40],
              [4, 120],
              [200, 120],
              [203, 280],
            ),
          },
        ];
      },
    };
    const { labelsByEvent } = await analyzeScene(script, { detector });
    expect(labelsByEvent).toEqual([['vehicle'], ['vehicle']]);
  });

  test('a parked car is not reported when a person walks in front of it', async () => {
    const { labelsByEvent } = await analyzeScene({
      durationSec: 10,
      getActors: timeSec => [
        { kind: 'vehicle', x: 120, y: 110 },
        { kind: 'person', x: 30 * timeSec - 30 },
      ],
    });
    expect(labelsByEvent).toEqual([['person']]);
  });

  test('movement in the doorway where a person vanished is not that person', async () => {
    const { labelsByEvent } = await analyzeScene({
      durationSec: 25,
      getActors: timeSec => [
        {
          kind: 'chair',
          x: 120 + (timeSec > 15 ? 3 * Math.sin(4 * timeSec) : 0),
        },
        { kind: 'person', x: timeSec <= 4 ? 30 * timeSec : -100 },
      ],
    });
    expect(labelsByEvent).toEqual([['person']]);
  });

  test.each([0, 1, 4, 8])(
    'a dog whose sighting %i is a person at 0.95 is only an animal',
    async personIndex => {
      const detector = createScriptedDetector(index =>
        index === personIndex ? { person: 0.95 } : { animal: 0.8 },
      );
      const { labelsByEvent } = await analyzeScene(
        {
          durationSec: 20,
          getActors: timeSec => [{ kind: 'animal', x: 30 + 9 * timeSec }],
        },
        { detector },
      );
      expect(labelsByEvent).toEqual([['animal']]);
    },
  );
});

describe('plain motion', () => {
  test('someone whom the model cannot name is reported', async () => {
    const detector = createScriptedDetector(() => ({ person: 0.22 }));
    const { labelsByEvent } = await analyzeScene(buildCrossing('person'), {
      detector,
    });
    expect(labelsByEvent).toEqual([['motion']]);
  });

  test('a person who keeps moving after the model has lost them becomes plain motion', async () => {
    const detector = createScriptedDetector(index =>
      index < 5 ? { person: 0.9 } : null,
    );
    const { labelsByEvent } = await analyzeScene(
      {
        durationSec: 14,
        getActors: timeSec => [{ kind: 'person', x: 15 + 15 * timeSec }],
      },
      { detector },
    );
    expect(labelsByEvent.flat()).toEqual(['person', 'motion']);
  });

  test('an unnamed runner who is gone within 2 s is reported', async () => {
    const { labelsByEvent } = await analyzeScene(
      {
        durationSec: 5,
        getActors: timeSec => [{ kind: 'person', x: 140 * timeSec - 40 }],
      },
      { detector: createScriptedDetector(() => ({})) },
    );
    expect(labelsByEvent).toEqual([['motion']]);
  });

  test.each([
    { startX: 20, zoneIds: ['left'] },
    { startX: 150, zoneIds: [] },
  ])(
    'without a detector, a walk from x = $startX enters zones $zoneIds',
    async ({ startX, zoneIds }) => {
      const { events } = await analyzeScene(
        {
          durationSec: 3,
          getActors: timeSec => [{ kind: 'person', x: startX + 25 * timeSec }],
        },
        { detector: null, zones: [LEFT_HALF_ZONE] },
      );
      expect(events).toMatchObject([
        { detections: [{ label: 'motion', zoneIds }] },
      ]);
    },
  );

  const points = fc.sample(
    fc.noBias(
      fc.record({ x: fc.nat(SCENE_SIZE.width), y: fc.nat(SCENE_SIZE.height) }),
    ),
    2000,
  );
  const NUISANCES: Record<string, Partial<SceneScript>> = {
    'a light that switches on': {
      getBrightness: timeSec => (timeSec < 3 ? 0.3 : 1),
    },
    'a passing cloud': {
      getBrightness: timeSec => 0.75 + Math.cos(timeSec) / 4,
    },
    lightning: {
      getBrightness: timeSec => (Math.round(timeSec * 5) % 2 ? 1 : 0.3),
    },
    rain: {
      getActors: timeSec =>
        points
          .slice(timeSec * 150, timeSec * 150 + 30)
          .map(point => ({ kind: 'raindrop', ...point })),
    },
    snow: {
      getActors: timeSec =>
        points.slice(0, 40).map(({ x, y }) => ({
          kind: 'snowflake',
          x,
          y: (y + 15 * timeSec) % SCENE_SIZE.height,
        })),
    },
    'something that sways': {
      getActors: timeSec => [
        { kind: 'chair', x: 100 + 3 * Math.sin(4 * timeSec) },
      ],
    },
  };

  test.each(Object.keys(NUISANCES))('%s is no event', async name => {
    const { events } = await analyzeScene(
      {
        durationSec: 10,
        getActors: () => [{ kind: 'vehicle', x: 120 }],
        ...NUISANCES[name],
      },
      { detector: null },
    );
    expect(events).toEqual([]);
  });
});
