import { getLongSide, translateBox, type Box, type Size } from '../box';
import { cropToRgb, type Frame } from '../frames/frame';
import type { Detector } from '../inference/detector';
import type { Sighting } from './objectTrack';

const EDGE_MARGIN_RATIO = 0.015;

function isTruncated(box: Box, region: Box, frameSize: Size): boolean {
  const margin = EDGE_MARGIN_RATIO * getLongSide(region);
  return (
    (region.left > 0 && box.left < region.left + margin) ||
    (region.top > 0 && box.top < region.top + margin) ||
    (region.right < frameSize.width && box.right > region.right - margin) ||
    (region.bottom < frameSize.height && box.bottom > region.bottom - margin)
  );
}

/** Runs the detector on one region. The boxes are in pixels of the frame. */
export async function inspectRegion(
  detector: Detector,
  frame: Frame,
  region: Box,
): Promise<Sighting[]> {
  const detections = await detector.detectObjects(cropToRgb(frame, region));
  return detections.map(detection => {
    const box = translateBox(detection.box, { x: region.left, y: region.top });
    return {
      box,
      scores: detection.scores,
      truncated: isTruncated(box, region, frame),
    };
  });
}
