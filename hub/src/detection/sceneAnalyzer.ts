import { SECOND_MS } from '@lintel/domain';
import { getCoverage, getSurroundings } from './box';
import type { Frame } from './frames/frame';
import type { Detector } from './inference/detector';
import { MotionDetector, type MotionField } from './motion/motionField';
import { MotionTracker, type MotionTrack } from './motion/motionTracker';
import { runInspection } from './objects/inspection';
import { InspectionPlanner } from './objects/inspectionPlanner';
import { ObjectTracker } from './objects/objectTracker';
import type { Observation } from './observation';
import { PackageWatcher } from './packages/packageWatcher';

/** How long the model may try to name salient movement before it is plain motion. */
const RECOGNITION_TIMEOUT_MS = 2 * SECOND_MS;
/** Smaller blobs are insects, snowflakes and leaves, unless the model says otherwise. */
const MIN_PLAIN_MOTION_CELL_COUNT = 20;

function isBeside(motion: MotionTrack, { box }: Observation): boolean {
  return getCoverage(motion.box, getSurroundings(box)) > 0;
}

/** The detection pipeline for one stream of frames: motion, inspection, tracking and packages. */
export class SceneAnalyzer {
  private readonly motionDetector = new MotionDetector();
  private readonly motionTracker = new MotionTracker();
  private readonly objectTracker = new ObjectTracker();
  private readonly planner = new InspectionPlanner();
  private readonly packageWatcher = new PackageWatcher();
  /** Blobs that are, or were, a recognised object or its shadow. */
  private readonly explainedMotions = new WeakSet<MotionTrack>();

  /**
   * Without a detector, all movement is plain motion. A stale frame is not inspected, but it
   * keeps the tracks continuous.
   */
  async analyzeFrame(
    frame: Frame,
    detector: Detector | null,
    { stale = false } = {},
  ): Promise<Observation[]> {
    const field = this.motionDetector.detectMotion(frame);
    const motions = this.motionTracker.updateTracks(field);
    this.objectTracker.followMotion(field);
    if (detector && !stale) {
      await this.inspectFrame(field, motions, detector);
    }

    const objects = detector ? this.listActiveObjects(frame.timeMs) : [];
    const people = this.objectTracker.tracks.filter(
      track => track.label === 'person',
    );
    const packages = await this.packageWatcher.observePackages(
      field,
      people,
      detector,
    );
    motions
      .filter(motion => objects.some(object => isBeside(motion, object)))
      .forEach(motion => this.explainedMotions.add(motion));
    const salientByMs = frame.timeMs - (detector ? RECOGNITION_TIMEOUT_MS : 0);
    return [
      ...objects,
      ...packages,
      ...this.listPlainMotion(motions, salientByMs),
    ];
  }

  private async inspectFrame(
    field: MotionField,
    motions: MotionTrack[],
    detector: Detector,
  ): Promise<void> {
    const { frame } = field;
    const inspection = this.planner.planInspection(
      frame,
      motions,
      this.objectTracker.tracks,
    );
    if (inspection) {
      const sightings = await runInspection(
        detector,
        frame,
        inspection,
        this.objectTracker.wasAnimalSeenRecently(frame.timeMs),
      );
      this.objectTracker.recordInspection(inspection.region, sightings, field);
    }
  }

  private listActiveObjects(timeMs: number): Observation[] {
    return this.objectTracker.tracks.flatMap(track => {
      const { id, label, box, earlierBoxes } = track;
      if (!label || !track.isActive(timeMs)) {
        return [];
      }
      const score =
        track.sightedAtMs === timeMs ? track.lastSighting.scores[label] : 0;
      return { trackId: id, label, box, earlierBoxes, score };
    });
  }

  private listPlainMotion(
    motions: MotionTrack[],
    salientByMs: number,
  ): Observation[] {
    return motions
      .filter(({ salience }) => salience && salience.sinceMs <= salientByMs)
      .filter(({ cellCount }) => cellCount >= MIN_PLAIN_MOTION_CELL_COUNT)
      .filter(motion => !this.explainedMotions.has(motion))
      .map(({ id, box, path }) => ({
        trackId: id,
        label: 'motion',
        box,
        earlierBoxes: path.slice(0, -1).map(step => step.box),
        score: 0,
      }));
  }
}
