import { MINUTE_MS, SECOND_MS } from '@lintel/domain';
import { getIou, getSurroundings, type Box } from '../box';

const FREE_INSPECTION_COUNT = 5;
const MAX_BACKOFF_MS = 2 * MINUTE_MS;
const AREA_TIMEOUT_MS = 5 * MINUTE_MS;
const MIN_SAME_AREA_IOU = 0.4;

interface Area {
  box: Box;
  inspectionCount: number;
  inspectedAtMs: number;
}

/** Backs off from areas that keep changing in the same way, such as a camera's on-screen clock. */
export class NuisanceAreas {
  private areas: Area[] = [];

  isBackedOff(box: Box, timeMs: number): boolean {
    const area = this.findArea(box);
    if (!area || area.inspectionCount < FREE_INSPECTION_COUNT) {
      return false;
    }
    const backoffMs =
      SECOND_MS * 2 ** (area.inspectionCount - FREE_INSPECTION_COUNT);
    return timeMs - area.inspectedAtMs < Math.min(backoffMs, MAX_BACKOFF_MS);
  }

  recordInspection(box: Box, timeMs: number): void {
    this.areas = this.areas.filter(
      area => timeMs - area.inspectedAtMs < AREA_TIMEOUT_MS,
    );
    const area = this.findArea(box);
    if (area) {
      area.inspectionCount++;
      area.inspectedAtMs = timeMs;
    } else {
      this.areas.push({
        box: getSurroundings(box),
        inspectionCount: 1,
        inspectedAtMs: timeMs,
      });
    }
  }

  private findArea(box: Box): Area | undefined {
    const surroundings = getSurroundings(box);
    return this.areas.find(
      area => getIou(area.box, surroundings) >= MIN_SAME_AREA_IOU,
    );
  }
}
