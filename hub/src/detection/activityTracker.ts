import { isDeepStrictEqual } from 'node:util';
import {
  isPointInPolygon,
  LABELS,
  SECOND_MS,
  sortLabels,
  ZONE_ENTRY_FRAME_COUNT,
  type Label,
  type Point,
} from '@lintel/domain';
import { clamp, getCenter, type Box, type Size } from './box';
import type { Frame } from './frames/frame';
import type { Observation } from './observation';
import type { Activity, ActivityListener, DetectionConfig } from './types';

export const ACTIVITY_TIMEOUT_MS = 5 * SECOND_MS;

interface OpenActivity {
  zoneIdsByLabel: Map<Label, Set<string>>;
  packageRemoved: boolean;
  lastActiveAtMs: number;
  bestFrame: Frame;
  bestFrameRank: number;
  lastReport: Activity | null;
}

function getEventPoint(box: Box, { width, height }: Size): Point {
  return {
    x: clamp(getCenter(box).x / width, 0, 1),
    y: clamp(box.bottom / height, 0, 1),
  };
}

/** Orders by label priority, then by score. */
function rankObservation({ label, score }: Observation): number {
  return LABELS.length - LABELS.indexOf(label) + score;
}

/** Merges the observations of consecutive frames into periods of activity, and applies zones. */
export class ActivityTracker {
  private activity: OpenActivity | null = null;
  /** Consecutive frames that each track has spent in each zone, by `trackId:zoneId`. */
  private zoneFrameCounts = new Map<string, number>();

  constructor(private readonly listener: ActivityListener) {}

  addFrame(
    frame: Frame,
    observations: Observation[],
    zones: DetectionConfig['zones'],
  ): void {
    const previousCounts = this.zoneFrameCounts;
    this.zoneFrameCounts = new Map();
    for (const observation of observations) {
      const point = getEventPoint(observation.box, frame);
      const enteredZoneIds: string[] = [];
      for (const zone of zones.filter(({ polygon }) =>
        isPointInPolygon(point, polygon),
      )) {
        const key = `${observation.trackId}:${zone.id}`;
        const frameCount = (previousCounts.get(key) ?? 0) + 1;
        this.zoneFrameCounts.set(key, frameCount);
        // A package is observed once, after it has lain still for longer than the entry count.
        if (
          frameCount >= ZONE_ENTRY_FRAME_COUNT ||
          observation.label === 'package'
        ) {
          enteredZoneIds.push(zone.id);
        }
      }
      this.recordObservation(frame, observation, enteredZoneIds);
    }

    if (!this.activity) {
      return;
    }
    if (frame.timeMs - this.activity.lastActiveAtMs >= ACTIVITY_TIMEOUT_MS) {
      this.endActivity();
    } else {
      this.reportChanges(this.activity);
    }
  }

  endActivity(): void {
    if (this.activity) {
      this.activity = null;
      this.listener.onActivityEnd();
    }
  }

  getBestFrame(): Frame | null {
    return this.activity?.bestFrame ?? null;
  }

  private recordObservation(
    frame: Frame,
    observation: Observation,
    zoneIds: string[],
  ): void {
    const activity = (this.activity ??= {
      zoneIdsByLabel: new Map<Label, Set<string>>(),
      packageRemoved: false as boolean,
      lastActiveAtMs: frame.timeMs,
      bestFrame: frame,
      bestFrameRank: 0,
      lastReport: null,
    });
    const previousZoneIds =
      activity.zoneIdsByLabel.get(observation.label) ?? [];
    activity.zoneIdsByLabel.set(
      observation.label,
      new Set([...previousZoneIds, ...zoneIds]),
    );
    activity.packageRemoved ||= observation.removed ?? false;
    activity.lastActiveAtMs = frame.timeMs;
    const rank = rankObservation(observation);
    if (rank > activity.bestFrameRank) {
      activity.bestFrame = frame;
      activity.bestFrameRank = rank;
    }
  }

  private reportChanges(activity: OpenActivity): void {
    const { zoneIdsByLabel, packageRemoved, lastReport } = activity;
    const detections = sortLabels([...zoneIdsByLabel.keys()]).map(label => ({
      label,
      zoneIds: [...(zoneIdsByLabel.get(label) ?? [])],
    }));
    const report = { detections, packageRemoved };
    activity.lastReport = report;
    if (!lastReport) {
      this.listener.onActivityStart(report);
    } else if (!isDeepStrictEqual(report, lastReport)) {
      this.listener.onActivityChange(report);
    }
  }
}
