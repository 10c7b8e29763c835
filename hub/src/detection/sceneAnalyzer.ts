import type { Frame } from './frames/frame';
import type { Detector } from './inference/detector';
import { MotionDetector, type MotionField } from './motion/motionField';
import { MotionTracker, type MotionTrack } from './motion/motionTracker';
import { runInspection } from './objects/inspection';
import { InspectionPlanner } from './objects/inspectionPlanner';
import { ObjectTracker } from './objects/objectTracker';
import type { Observation } from './observation';
import { PackageWatcher } from './packages/packageWatcher';
import { PlainMotionReporter } from './plainMotionReporter';

/** The detection pipeline for one stream of frames: motion, inspection, tracking and packages. */
export class SceneAnalyzer {
  private readonly motionDetector = new MotionDetector();
  private readonly motionTracker = new MotionTracker();
  private readonly objectTracker = new ObjectTracker();
  private readonly planner = new InspectionPlanner();
  private readonly packageWatcher = new PackageWatcher();
  private readonly plainMotionReporter = new PlainMotionReporter();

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
    const plainMotion = this.plainMotionReporter.observeMotion({
      motions,
      objects,
      timeMs: frame.timeMs,
      awaitsRecognition: detector !== null,
    });
    return [...objects, ...packages, ...plainMotion];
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
}
