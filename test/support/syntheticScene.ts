import type { ObjectLabel } from '@lintel/domain';
import { createStandInDetector } from '../../dev/detection/standInDetector';
import type {
  Activity,
  ActivityListener,
  DetectionConfig,
} from '../../hub/src/detection';
import { ActivityTracker } from '../../hub/src/detection/activityTracker';
import { analyzeFrames } from '../../hub/src/detection/analyzeFrames';
import { clipBox, getBounds, type Box } from '../../hub/src/detection/box';
import { FRAME_INTERVAL_MS } from '../../hub/src/detection/frames/ffmpegArguments';
import type { Frame } from '../../hub/src/detection/frames/frame';
import type { Detector } from '../../hub/src/detection/inference/detector';

export const SCENE_SIZE = { width: 240, height: 136 };
export const DIMMED = 0.6;

const SHAPES = {
  person: { width: 24, height: 64, color: [150, 10, 10] },
  vehicle: { width: 64, height: 32, color: [10, 10, 200] },
  animal: { width: 36, height: 20, color: [60, 250, 60] },
  package: { width: 28, height: 24, color: [250, 220, 20] },
  chair: { width: 28, height: 32, color: [20, 20, 20] },
  digit: { width: 4, height: 7, color: [250, 250, 250] },
  snowflake: { width: 2, height: 2, color: [250, 250, 250] },
  raindrop: { width: 1, height: 14, color: [220, 220, 220] },
};

/** A flat rectangle, placed by its bottom centre. */
export interface Actor {
  kind: keyof typeof SHAPES;
  x: number;
  y?: number;
}

export interface SceneScript {
  durationSec: number;
  getActors?(timeSec: number): Actor[];
  getBrightness?(timeSec: number): number;
}

function fillBox(frame: Frame, box: Box, color: number[], brightness: number) {
  const [red = 0, green = 0, blue = 0] = color.map(value => value * brightness);
  const { left, top, right, bottom } = clipBox(box, frame);
  const { data, width, height } = frame;
  for (let y = top; y < bottom; y++) {
    data.fill(
      16 + 0.257 * red + 0.504 * green + 0.098 * blue,
      y * width + left,
      y * width + right,
    );
    const blueRow = width * height + (y >> 1) * (width >> 1);
    const redRow = blueRow + (width * height) / 4;
    data.fill(
      128 - 0.148 * red - 0.291 * green + 0.439 * blue,
      blueRow + (left >> 1),
      blueRow + (right >> 1),
    );
    data.fill(
      128 + 0.439 * red - 0.368 * green - 0.071 * blue,
      redRow + (left >> 1),
      redRow + (right >> 1),
    );
  }
}

/** Draws the actors on a striped background. */
export function* renderScene({
  durationSec,
  getActors,
  getBrightness,
}: SceneScript): Generator<Frame> {
  const { width, height } = SCENE_SIZE;
  for (
    let timeMs = 0;
    timeMs < durationSec * 1000;
    timeMs += FRAME_INTERVAL_MS
  ) {
    const frame = {
      width,
      height,
      timeMs,
      data: new Uint8Array(width * height * 1.5),
    };
    const brightness = getBrightness?.(timeMs / 1000) ?? 1;
    fillBox(frame, getBounds(frame), [130, 120, 100], brightness);
    for (let top = 3; top < height; top += 19) {
      fillBox(
        frame,
        { left: 0, top, right: width, bottom: top + 5 },
        [100, 90, 70],
        brightness,
      );
    }
    for (const { kind, x, y = 120 } of getActors?.(timeMs / 1000) ?? []) {
      const shape = SHAPES[kind];
      const left = x - shape.width / 2;
      fillBox(
        frame,
        { left, top: y - shape.height, right: left + shape.width, bottom: y },
        shape.color,
        brightness,
      );
    }
    yield frame;
  }
}

/** Interpolates between `[timeSec, x]` waypoints, and holds the first and the last. */
export function followWaypoints(
  timeSec: number,
  ...waypoints: [number, number][]
) {
  const [startSec, startX] =
    waypoints.findLast(([atSec]) => atSec <= timeSec) ?? waypoints[0]!;
  const [endSec, endX] =
    waypoints.find(([atSec]) => atSec > timeSec) ?? waypoints.at(-1)!;
  return (
    startX + ((endX - startX) * (timeSec - startSec)) / (endSec - startSec || 1)
  );
}

/** One actor crosses the scene from 1 s to 6 s. */
export function buildCrossing(kind: Actor['kind']): SceneScript {
  return {
    durationSec: 7,
    getActors: timeSec => [
      { kind, x: followWaypoints(timeSec, [1, -40], [6, 280]) },
    ],
  };
}

/** Recognises the actors at full brightness and DIMMED. */
export function createSceneDetector(): Detector {
  const listColors = (label: ObjectLabel) =>
    [1, DIMMED].map(
      brightness =>
        `#${Buffer.from(SHAPES[label].color.map(value => value * brightness)).toString('hex')}`,
    );
  return createStandInDetector({
    person: listColors('person'),
    vehicle: listColors('vehicle'),
    animal: listColors('animal'),
    package: listColors('package'),
  });
}

export const LEFT_HALF_ZONE = {
  id: 'left',
  polygon: [
    { x: 0, y: 0 },
    { x: 0.5, y: 0 },
    { x: 0.5, y: 1 },
    { x: 0, y: 1 },
  ],
};

/** `events` holds the latest state of each period of activity. */
export function recordActivity() {
  const events: (Activity & { labels: string[]; ended?: boolean })[] = [];
  const addLabels = (activity: Activity) => ({
    ...activity,
    labels: activity.detections.map(({ label }) => label),
  });
  const listener: ActivityListener = {
    onActivityStart: activity => events.push(addLabels(activity)),
    onActivityChange: activity => events.splice(-1, 1, addLabels(activity)),
    onActivityEnd: () => Object.assign(events.at(-1)!, { ended: true }),
  };
  return { events, listener };
}

export async function analyzeScene(
  script: SceneScript,
  {
    detector = createSceneDetector(),
    zones = [],
  }: { detector?: Detector | null; zones?: DetectionConfig['zones'] } = {},
) {
  const { events, listener } = recordActivity();
  const activity = new ActivityTracker(listener);
  const { inferences } = await analyzeFrames(renderScene(script), detector, {
    onConfirm() {},
    onFrame: (frame, observations) =>
      activity.addFrame(frame, observations, zones),
  });
  return {
    events,
    labelsByEvent: events.map(event => event.labels),
    inferences,
  };
}
