import { getArea, intersectBoxes, getMeanSide, padBox } from './box';
import type { Frame } from './frames/frame';
import type { Detector } from './inference/detector';
import { MotionDetector } from './motion/motionField';
import { MotionTracker, type MotionTrack } from './motion/motionTracker';
import { inspectRegion } from './objects/inspectRegion';
import { InspectionPlanner } from './objects/inspectionPlanner';
import { ObjectTracker } from './objects/objectTracker';
import type { Observation } from './observation';

export class SceneAnalyzer {
  private readonly motionDetector = new MotionDetector();
  private readonly motionTracker = new MotionTracker();
  private readonly objectTracker = new ObjectTracker();
  private readonly planner = new InspectionPlanner();
  private readonly explained = new WeakSet<MotionTrack>();

  learnBackground(frame: Frame): void {
    this.motionDetector.detectMotion(frame);
  }

  async analyzeFrame(
    frame: Frame,
    detector: Detector | null,
  ): Promise<Observation[]> {
    const field = this.motionDetector.detectMotion(frame);
    const motions = this.motionTracker.updateTracks(field);
    if (detector) {
      this.objectTracker.followMotion(field, frame);
      const region = this.planner.chooseRegion(
        frame,
        motions,
        this.objectTracker.tracks,
      );
      if (region) {
        this.objectTracker.recordInspection(
          region,
          await inspectRegion(detector, frame, region),
          field,
          frame,
        );
      }
    } else {
      this.objectTracker.tracks = [];
    }
    const observations: Observation[] = [];
    for (const { id, label, box, score, movedAtMs } of this.objectTracker
      .tracks) {
      if (label && frame.timeMs - movedAtMs < 1000) {
        observations.push({ trackId: id, label, box, score });
        motions
          .filter(
            motion =>
              getArea(
                intersectBoxes(motion.box, padBox(box, getMeanSide(box) / 2)),
              ) > 0,
          )
          .forEach(motion => this.explained.add(motion));
      }
    }
    for (const motion of motions) {
      if (
        motion.travellingSinceMs !== null &&
        !this.explained.has(motion) &&
        frame.timeMs - motion.travellingSinceMs >= (detector ? 1500 : 0)
      ) {
        observations.push({
          trackId: motion.id,
          label: 'motion',
          box: motion.box,
          score: 0,
        });
      }
    }
    return observations;
  }
}
