import type { EventDetection } from './eventReport';
import { type Label, sortLabels } from './labels';

/**
 * Returns one detection per label, highest priority first.
 * Without a plan every object is plain motion, and zones do not apply.
 */
export function normalizeDetections(
  detections: EventDetection[],
  entitled: boolean,
): EventDetection[] {
  const labels = detections.map(({ label }): Label =>
    entitled || label === 'ring' ? label : 'motion',
  );
  return sortLabels(labels).map(label => ({
    label,
    zoneIds: detections
      .filter(detection => entitled && detection.label === label)
      .flatMap(detection => detection.zoneIds),
  }));
}
