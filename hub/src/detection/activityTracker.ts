import { isDeepStrictEqual } from 'node:util';
import { LABELS, SECOND_MS, sortLabels, type Label } from '@lintel/domain';
import { copyFrame, type Frame } from './frames/frame';
import type { Observation } from './observation';
import type { Activity, ActivityListener, DetectionConfig } from './types';
import { hasEnteredZone } from './zoneEntry';

const ACTIVITY_TIMEOUT_MS = 5 * SECOND_MS;

interface OpenActivity {
  zoneIdsByLabel: Map<Label, Set<string>>;
  packageRemoved: boolean;
  lastActiveAtMs: number;
  bestFrame: Frame;
  bestFrameRank: number;
  lastReport: Activity | null;
}

/** Orders by label priority, then by score. */
function rankObservation({ label, score }: Observation): number {
  return LABELS.length - LABELS.indexOf(label) + score;
}

/** Merges the observations of consecutive frames into periods of activity, and applies zones. */
export class ActivityTracker {
  private activity: OpenActivity | null = null;

  constructor(private readonly listener: ActivityListener) {}

  addFrame(
    frame: Frame,
    observations: Observation[],
    zones: DetectionConfig['zones'],
  ): void {
    for (const observation of observations) {
      const zoneIds = zones
        .filter(({ polygon }) => hasEnteredZone(observation, polygon, frame))
        .map(({ id }) => id);
      this.recordObservation(frame, observation, zoneIds);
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
      bestFrame: copyFrame(frame),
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
      activity.bestFrame = copyFrame(frame, activity.bestFrame.data);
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
