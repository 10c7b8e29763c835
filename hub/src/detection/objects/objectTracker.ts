import { SECOND_MS } from '@lintel/domain';
import {
  getCoverage,
  getIou,
  getLongSide,
  getMeanSide,
  padBox,
  getBounds,
  type Box,
  type Size,
} from '../box';
import { getTopLabel } from '../inference/detector';
import type { MotionField } from '../motion/motionField';
import { ObjectTrack, type Sighting } from './objectTrack';

const MAX_MISS_COUNT = 4;
const TRACK_TIMEOUT_MS = 60 * SECOND_MS;

function measureMatch(track: ObjectTrack, sighting: Sighting): number {
  const margin =
    Math.min(getMeanSide(track.box), getMeanSide(sighting.box)) / 4;
  const iou = getIou(padBox(track.box, margin), padBox(sighting.box, margin));
  return (
    iou - (getTopLabel(sighting.scores) === track.likelyLabel ? 0.2 : 0.45)
  );
}

export class ObjectTracker {
  tracks: ObjectTrack[] = [];

  followMotion(field: MotionField, frameSize: Size): void {
    this.tracks.forEach(track => track.followMotion(field));
    this.tracks = this.tracks.filter(
      track =>
        track.missCount < MAX_MISS_COUNT &&
        getCoverage(track.box, getBounds(frameSize)) > 0.1 &&
        field.grid.timeMs - track.sightedAtMs < TRACK_TIMEOUT_MS,
    );
  }

  recordInspection(
    region: Box,
    sightings: Sighting[],
    field: MotionField,
    frameSize: Size,
  ): void {
    const unmatchedTracks = new Set(this.tracks);
    const unmatchedSightings = new Set(sightings);
    const pairs = this.tracks
      .flatMap(track =>
        sightings.map(sighting => ({
          track,
          sighting,
          match: measureMatch(track, sighting),
        })),
      )
      .filter(({ match }) => match > 0)
      .sort((first, second) => second.match - first.match);
    for (const { track, sighting } of pairs) {
      if (unmatchedTracks.has(track) && unmatchedSightings.delete(sighting)) {
        unmatchedTracks.delete(track);
        track.recordSighting(sighting, field, frameSize);
      }
    }
    for (const track of unmatchedTracks) {
      if (
        getCoverage(track.box, region) >=
          0.8 * getCoverage(track.box, getBounds(frameSize)) &&
        getLongSide(track.box) > getLongSide(region) / 12
      ) {
        track.recordMiss(field.grid.timeMs);
      }
    }
    for (const sighting of unmatchedSightings) {
      if (
        sighting.truncated &&
        this.tracks.some(track => getCoverage(sighting.box, track.box) > 0.7)
      ) {
        continue;
      }
      const track = new ObjectTrack(sighting);
      track.recordSighting(sighting, field, frameSize);
      this.tracks.push(track);
    }
  }
}
