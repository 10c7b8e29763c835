import { expect, test } from 'vitest';
import {
  analyzeScene,
  DIMMED,
  followWaypoints,
  LEFT_HALF_ZONE,
  type Actor,
  type SceneScript,
} from '../../../../test/support/syntheticScene';

const PACKAGE: Actor = { kind: 'package', x: 120 };
const ARRIVAL_SEC = 7;
const UNCOVERED_SEC = 8.5;

/** A person walks to x = 120, where the objects change from `before` to `after`, and leaves. */
function buildVisit(before: Actor[], after: Actor[], staySec = 1): SceneScript {
  const departureSec = ARRIVAL_SEC + staySec;
  return {
    durationSec: departureSec + 10,
    getActors: timeSec => [
      ...(timeSec < ARRIVAL_SEC ? before : after),
      {
        kind: 'person',
        x: followWaypoints(
          timeSec,
          [4, -20],
          [ARRIVAL_SEC, 120],
          [departureSec, 120],
          [departureSec + 3, -20],
        ),
      },
    ],
  };
}

test('a delivery is reported within 5 s of being uncovered', async () => {
  const { events } = await analyzeScene({
    ...buildVisit([], [PACKAGE]),
    durationSec: UNCOVERED_SEC + 5,
  });
  expect(events).toMatchObject([
    { labels: ['person', 'package'], packageRemoved: false },
  ]);
});

test('a delivery is reported after the courier has stood still for 90 s', async () => {
  const { labelsByEvent } = await analyzeScene(buildVisit([], [PACKAGE], 90));
  expect(labelsByEvent.flat()).toContain('package');
});

test('a second package beside the first is reported', async () => {
  const firstPackage = { ...PACKAGE, x: 155 };
  const { labelsByEvent } = await analyzeScene(
    buildVisit([firstPackage], [firstPackage, PACKAGE]),
  );
  expect(labelsByEvent).toEqual([['person', 'package']]);
});

test('a package that was there from the start is reported when it is taken', async () => {
  const { events } = await analyzeScene(buildVisit([PACKAGE], []));
  expect(events).toMatchObject([
    { labels: ['person', 'package'], packageRemoved: true },
  ]);
});

test('a package that a visitor leaves alone is not reported, even when the light changes', async () => {
  const { labelsByEvent } = await analyzeScene({
    ...buildVisit([PACKAGE], [PACKAGE]),
    getBrightness: timeSec => (timeSec < ARRIVAL_SEC ? 1 : DIMMED),
  });
  expect(labelsByEvent).toEqual([['person']]);
});

test('a package is in its zone when it is reported', async () => {
  const { events } = await analyzeScene(
    buildVisit([], [{ ...PACKAGE, x: 110 }]),
    { zones: [LEFT_HALF_ZONE] },
  );
  expect(events[0]?.detections).toContainEqual({
    label: 'package',
    zoneIds: ['left'],
  });
});

test('a moved chair is not a package', async () => {
  const { labelsByEvent } = await analyzeScene(
    buildVisit([{ kind: 'chair', x: 90 }], [{ kind: 'chair', x: 130 }]),
  );
  expect(labelsByEvent).toEqual([['person']]);
});

test('a change where nobody has been is not a package', async () => {
  const { labelsByEvent } = await analyzeScene(
    buildVisit([], [{ ...PACKAGE, x: 220 }]),
  );
  expect(labelsByEvent).toEqual([['person']]);
});
