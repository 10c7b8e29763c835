import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  LEFT_HALF_ZONE,
  recordActivity,
} from '../../../test/support/syntheticScene';
import { ActivityTracker } from './activityTracker';
import { FRAME_INTERVAL_MS } from './frames/ffmpegArguments';
import type { Observation } from './observation';

/** An observation with its foot point at (x, y) in a frame of 100 by 100 pixels. */
function buildObservation(
  x: number,
  y: number,
  overrides?: Partial<Observation>,
): Observation {
  const box = { left: x - 10, top: y - 40, right: x + 10, bottom: y };
  return {
    trackId: 1,
    label: 'person',
    score: 0.9,
    box,
    earlierBoxes: [],
    ...overrides,
  };
}

const INSIDE = buildObservation(25, 80);
const OUTSIDE = buildObservation(55, 80);

function repeatFrame(frameCount: number, ...observations: Observation[]) {
  return Array<Observation[]>(frameCount).fill(observations);
}

function trackActivity(observationsByFrame: Observation[][]) {
  const { events, listener } = recordActivity();
  const tracker = new ActivityTracker(listener);
  observationsByFrame.forEach((observations, index) => {
    const frame = {
      width: 100,
      height: 100,
      data: new Uint8Array(),
      timeMs: index * FRAME_INTERVAL_MS,
    };
    const earlier = observationsByFrame.slice(0, index).flat();
    const observationsWithHistory = observations.map(observation => ({
      ...observation,
      earlierBoxes: earlier
        .filter(({ trackId }) => trackId === observation.trackId)
        .map(({ box }) => box),
    }));
    tracker.addFrame(frame, observationsWithHistory, [LEFT_HALF_ZONE]);
  });
  return { events, tracker, zoneIds: events[0]?.detections[0]?.zoneIds };
}

test('one foot point of a 20-frame track inside a zone makes an event outside it', () => {
  const { zoneIds } = trackActivity([
    ...repeatFrame(10, OUTSIDE),
    [INSIDE],
    ...repeatFrame(9, OUTSIDE),
  ]);
  expect(zoneIds).toEqual([]);
});

test('a track enters a zone exactly when it spends 3 frames in a row there', () => {
  fc.assert(
    fc.property(fc.array(fc.boolean(), { minLength: 1 }), insideFlags => {
      const { zoneIds } = trackActivity(
        insideFlags.map(inside => [inside ? INSIDE : OUTSIDE]),
      );
      expect(zoneIds).toEqual(
        insideFlags.map(Number).join('').includes('111') ? ['left'] : [],
      );
    }),
  );
});

test.each([100, 108])(
  "a foot point at y = %i, on or past the frame's bottom edge, is inside",
  y => {
    expect(
      trackActivity(repeatFrame(3, buildObservation(25, y))).zoneIds,
    ).toEqual(['left']);
  },
);

test('the frames of different objects do not add up', () => {
  const { zoneIds } = trackActivity(
    [1, 2, 3].map(trackId => [{ ...INSIDE, trackId }]),
  );
  expect(zoneIds).toEqual([]);
});

test('a second person who enters the zone 10 s later adds it to the event', () => {
  const { zoneIds } = trackActivity([
    ...repeatFrame(50, OUTSIDE),
    ...repeatFrame(3, OUTSIDE, { ...INSIDE, trackId: 2 }),
  ]);
  expect(zoneIds).toEqual(['left']);
});

test('an animal inside a zone does not put a person there', () => {
  const { events } = trackActivity(
    repeatFrame(3, OUTSIDE, { ...INSIDE, trackId: 2, label: 'animal' }),
  );
  expect(events[0]?.detections).toEqual([
    { label: 'person', zoneIds: [] },
    { label: 'animal', zoneIds: ['left'] },
  ]);
});

test.each([
  { pauseSec: 4, eventCount: 1 },
  { pauseSec: 6, eventCount: 2 },
])(
  'a pause of $pauseSec s gives $eventCount events',
  ({ pauseSec, eventCount }) => {
    const { events } = trackActivity([
      [OUTSIDE],
      ...repeatFrame(pauseSec * 5),
      [OUTSIDE],
    ]);
    expect(events).toHaveLength(eventCount);
  },
);

test('the best frame has the highest label, and then the highest score', () => {
  const { tracker } = trackActivity([
    [{ ...OUTSIDE, score: 0.6 }],
    [{ ...OUTSIDE, score: 0.8 }],
    [{ ...OUTSIDE, label: 'vehicle', score: 0.99 }],
  ]);
  expect(tracker.getBestFrame()?.timeMs).toBe(FRAME_INTERVAL_MS);
});

test("keeps the best frame's picture after its buffer is reused", () => {
  const tracker = new ActivityTracker(recordActivity().listener);
  const frame = { width: 2, height: 2, data: Buffer.alloc(6, 1), timeMs: 0 };
  tracker.addFrame(frame, [INSIDE], []);
  frame.data.fill(2);
  expect(tracker.getBestFrame()?.data).toEqual(Buffer.alloc(6, 1));
});
