import { MINUTE_MS, SECOND_MS, ZONE_ENTRY_FRAME_COUNT } from '@lintel/domain';
import {
  getArea,
  getCoverage,
  getHeight,
  getIou,
  getLongSide,
  getWidth,
  padBox,
  type Box,
} from '../box';
import { copyFrame } from '../frames/frame';
import type { Detector } from '../inference/detector';
import type { Blob } from '../motion/blobs';
import { correlateGrids } from '../motion/lumaGrid';
import type { ObjectTrack } from '../objects/objectTrack';
import { createTrackId, type Observation } from '../observation';
import { classifyChange } from './classifyChange';
import {
  findSettledChanges,
  replaceRegion,
  type Snapshot,
} from './sceneChanges';

const CHECK_INTERVAL_MS = SECOND_MS;
/** The scene this many checks before a person is recognised is taken to be the scene without them. */
const SNAPSHOT_COUNT = 4;
const TRAIL_DURATION_MS = 10 * SECOND_MS;
/** On a busy pavement a visit never ends, and its reference picture would go stale. */
const MAX_VISIT_DURATION_MS = 5 * MINUTE_MS;
const PERSON_REST_MS = 2 * SECOND_MS;
const MAX_CANDIDATES_PER_CHECK = 2;

const MIN_SIDE_PX = 20;
const MIN_CELL_COUNT = 24;
/** A taller shape is a person, a pole or a door. */
const MAX_HEIGHT_RATIO = 1.8;
const MIN_FILL_RATIO = 0.35;
const MIN_SAME_CHANGE_IOU = 0.8;
const MIN_STILL_CORRELATION = 0.9;

/** A period in which people are in view. */
interface Visit {
  /** The scene before the visit, with the packages that have been reported since. */
  reference: Snapshot;
  /** The candidates of the previous check. */
  pendingBoxes: Box[];
  /** Changes that are not packages. */
  rejectedBoxes: Box[];
}

function includesBox(boxes: Box[], box: Box): boolean {
  return boxes.some(other => getIou(other, box) >= MIN_SAME_CHANGE_IOU);
}

/** Reports packages that appear or disappear where a person has just been. */
export class PackageWatcher {
  private readonly snapshots: Snapshot[] = [];
  private trail: { box: Box; timeMs: number }[] = [];
  private visit: Visit | null = null;

  async observePackages(
    current: Snapshot,
    people: ObjectTrack[],
    detector: Detector | null,
  ): Promise<Observation[]> {
    const { timeMs } = current.frame;
    this.trail.push(...people.map(({ box }) => ({ box, timeMs })));
    const previous = this.snapshots.at(-1);
    if (previous && timeMs - previous.frame.timeMs < CHECK_INTERVAL_MS) {
      return [];
    }
    this.trail = this.trail.filter(
      step => timeMs - step.timeMs < TRAIL_DURATION_MS,
    );
    const visit = this.updateVisit(timeMs);
    this.storeSnapshot(current);
    if (!visit || !previous || !detector) {
      return [];
    }

    const movingPeople = people.filter(
      person => timeMs - person.movedAtMs < PERSON_REST_MS,
    );
    const stillBoxes = findSettledChanges(
      { reference: visit.reference, previous, current },
      movingPeople.map(({ box }) => box),
    )
      .filter(change => this.isCandidate(change, current.grid.cellSizePx))
      .map(change => change.box)
      .filter(
        box =>
          correlateGrids(previous.grid, current.grid, box) >=
          MIN_STILL_CORRELATION,
      );
    // Legs and shadows can match from one check to the next, but seldom twice.
    const candidates = stillBoxes
      .filter(
        box =>
          includesBox(visit.pendingBoxes, box) &&
          !includesBox(visit.rejectedBoxes, box),
      )
      .slice(0, MAX_CANDIDATES_PER_CHECK);
    visit.pendingBoxes = stillBoxes;

    const observations: Observation[] = [];
    for (const box of candidates) {
      const change = await classifyChange(
        detector,
        visit.reference,
        current,
        box,
      );
      if (change) {
        visit.reference = replaceRegion(
          visit.reference,
          current,
          padBox(box, getLongSide(box) / 8),
        );
        observations.push({
          ...change,
          trackId: createTrackId(),
          label: 'package',
          box,
          // It has lain still since the previous check.
          earlierBoxes: Array<Box>(ZONE_ENTRY_FRAME_COUNT).fill(box),
        });
      } else {
        visit.rejectedBoxes.push(box);
      }
    }
    return observations;
  }

  private storeSnapshot({ frame, grid }: Snapshot): void {
    const evicted =
      this.snapshots.length === SNAPSHOT_COUNT
        ? this.snapshots.shift()
        : undefined;
    this.snapshots.push({ frame: copyFrame(frame, evicted?.frame.data), grid });
  }

  private updateVisit(timeMs: number): Visit | null {
    const [oldest] = this.snapshots;
    if (!oldest || this.trail.length === 0) {
      this.visit = null;
    } else if (
      !this.visit ||
      timeMs - this.visit.reference.frame.timeMs > MAX_VISIT_DURATION_MS
    ) {
      const reference = { frame: copyFrame(oldest.frame), grid: oldest.grid };
      this.visit = { reference, pendingBoxes: [], rejectedBoxes: [] };
    }
    return this.visit;
  }

  /** A solid shape, smaller than a person who has been within reach of it. */
  private isCandidate({ box, cellCount }: Blob, cellSizePx: number): boolean {
    const sidePx = getLongSide(box);
    return (
      sidePx >= MIN_SIDE_PX &&
      getHeight(box) <= MAX_HEIGHT_RATIO * getWidth(box) &&
      cellCount >=
        Math.max(
          MIN_CELL_COUNT,
          (MIN_FILL_RATIO * getArea(box)) / cellSizePx ** 2,
        ) &&
      this.trail.some(({ box: personBox }) => {
        const personSidePx = getLongSide(personBox);
        return (
          sidePx < personSidePx &&
          getCoverage(box, padBox(personBox, personSidePx / 2)) > 0
        );
      })
    );
  }
}
