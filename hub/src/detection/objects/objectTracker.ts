import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import {
  getBounds,
  getCenterDistance,
  getCoverage,
  getIou,
  getLongSide,
  intersectBoxes,
  padBox,
  type Box,
} from '../box';
import { getTopLabel } from '../inference/detector';
import type { MotionField } from '../motion/motionField';
import { isVisibleInRegion, type Sighting } from './inspection';
import { ObjectTrack } from './objectTrack';

const LOST_TIMEOUT_MS = 3 * SECOND_MS;
const STATIONARY_TIMEOUT_MS = MINUTE_MS;
const MIN_VISIBLE_RATIO = 0.1;
const MIN_SAME_LABEL_IOU = 0.2;
const MIN_OTHER_LABEL_IOU = 0.45;
const MAX_DISTANCE_RATIO = 0.7;
const MIN_DISTINCT_SCORE = 0.5;
const MIN_PART_COVERAGE = 0.8;
const ANIMAL_MEMORY_MS = 30 * SECOND_MS;
const LIKELY_ANIMAL_EVIDENCE = 0.2;

/** Positive when `sighting` may be the object of `track`; higher is likelier. */
function measureMatch(
  track: ObjectTrack,
  { box, scores }: Sighting,
  timeMs: number,
): number {
  const margin = Math.min(getLongSide(track.box), getLongSide(box)) / 5;
  const iou = getIou(padBox(track.box, margin), padBox(box, margin));
  const labels = [track.getLikelyLabel(), getTopLabel(scores)];
  const minIou =
    labels[0] === labels[1] ? MIN_SAME_LABEL_IOU : MIN_OTHER_LABEL_IOU;
  if (iou > minIou) {
    return 1 + iou - minIou;
  }
  // A body changes its outline as it turns, so a moving one may match by distance alone.
  const isMovingBody =
    !labels.includes('vehicle') && timeMs - track.movedAtMs < LOST_TIMEOUT_MS;
  const distanceRatio =
    Math.min(
      getCenterDistance(track.box, box),
      getCenterDistance(track.lastSighting.box, box),
    ) / getLongSide(track.box);
  const isPlausibleSize = getLongSide(box) < 2 * getLongSide(track.box);
  return isMovingBody && isPlausibleSize
    ? MAX_DISTANCE_RATIO - distanceRatio
    : 0;
}

function isExpired(track: ObjectTrack, { frame }: MotionField): boolean {
  const timeoutMs = track.isLost() ? LOST_TIMEOUT_MS : STATIONARY_TIMEOUT_MS;
  return (
    frame.timeMs - track.sightedAtMs > timeoutMs ||
    getCoverage(track.box, getBounds(frame)) < MIN_VISIBLE_RATIO
  );
}

/** Keeps the identity of objects between inspections. */
export class ObjectTracker {
  tracks: ObjectTrack[] = [];
  private animalSeenAtMs = -Infinity;

  /** Counts likely animals too, not only confirmed ones. */
  wasAnimalSeenRecently(timeMs: number): boolean {
    return timeMs - this.animalSeenAtMs < ANIMAL_MEMORY_MS;
  }

  followMotion(field: MotionField): void {
    this.tracks.forEach(track => track.followMotion(field));
    this.tracks = this.tracks.filter(track => !isExpired(track, field));
  }

  recordInspection(
    region: Box,
    sightings: Sighting[],
    field: MotionField,
  ): void {
    const { frame } = field;
    const unmatchedTracks = new Set(this.tracks);
    const unmatchedSightings = new Set(sightings);
    const pairs = this.tracks
      .flatMap(track =>
        sightings.map(sighting => ({
          track,
          sighting,
          match: measureMatch(track, sighting, frame.timeMs),
        })),
      )
      .filter(({ match }) => match > 0)
      .sort((first, second) => second.match - first.match);
    for (const { track, sighting } of pairs) {
      if (unmatchedTracks.has(track) && unmatchedSightings.has(sighting)) {
        unmatchedTracks.delete(track);
        unmatchedSightings.delete(sighting);
        track.recordSighting(sighting, field);
        if (
          track.label !== 'person' &&
          track.evidence.totals.animal >= LIKELY_ANIMAL_EVIDENCE
        ) {
          this.animalSeenAtMs = frame.timeMs;
        }
      }
    }
    for (const track of unmatchedTracks) {
      if (
        isVisibleInRegion(intersectBoxes(track.box, getBounds(frame)), region)
      ) {
        track.recordMiss(frame.timeMs);
      }
    }
    for (const sighting of unmatchedSightings) {
      if (!this.isPartOfTrackedObject(sighting, frame.timeMs)) {
        this.tracks.push(new ObjectTrack(sighting, field));
      }
    }
  }

  /** Such as a wheel, or legs that the model takes for an animal. */
  private isPartOfTrackedObject(
    { box, scores, truncated }: Sighting,
    timeMs: number,
  ): boolean {
    const label = getTopLabel(scores);
    const isDistinct = !truncated && scores[label] >= MIN_DISTINCT_SCORE;
    return (
      !isDistinct &&
      this.tracks.some(
        track =>
          timeMs - track.sightedAtMs <= SECOND_MS &&
          getCoverage(box, track.box) > MIN_PART_COVERAGE &&
          (track.getLikelyLabel() !== 'vehicle' || label === 'vehicle'),
      )
    );
  }
}
