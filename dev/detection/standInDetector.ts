import type { ObjectLabel } from '@lintel/domain';
import {
  getArea,
  getBounds,
  uniteBoxes,
  type Box,
} from '../../hub/src/detection/box';
import type { RgbImage } from '../../hub/src/detection/frames/frame';
import {
  MOVING_LABELS,
  type Detector,
} from '../../hub/src/detection/inference/detector';
import { ACTOR_COLORS } from '../cameras/scenes/actorColors';

type Palette = Record<ObjectLabel, readonly string[]>;

const COLOR_TOLERANCE = 10;
const PATCH_SIDE_PX = 4;
const MIN_PATCH_COUNT = 4;
const MIN_PACKAGE_AREA_RATIO = 0.15;
const SCORE = 0.9;

function isPatchOfColor(
  { data, width }: RgbImage,
  patch: Box,
  color: Buffer,
): boolean {
  for (let y = patch.top; y < patch.bottom; y++) {
    for (let x = patch.left; x < patch.right; x++) {
      for (let channel = 0; channel < 3; channel++) {
        if (
          Math.abs(data[(y * width + x) * 3 + channel]! - color[channel]!) >
          COLOR_TOLERANCE
        ) {
          return false;
        }
      }
    }
  }
  return true;
}

/** The box around all patches in one of `hexColors`, or null when there are too few. */
function findColors(image: RgbImage, hexColors: readonly string[]): Box | null {
  const colors = hexColors.map(color => Buffer.from(color.slice(1), 'hex'));
  const patches: Box[] = [];
  for (let top = 0; top + PATCH_SIDE_PX <= image.height; top += PATCH_SIDE_PX) {
    for (
      let left = 0;
      left + PATCH_SIDE_PX <= image.width;
      left += PATCH_SIDE_PX
    ) {
      const patch = {
        left,
        top,
        right: left + PATCH_SIDE_PX,
        bottom: top + PATCH_SIDE_PX,
      };
      if (colors.some(color => isPatchOfColor(image, patch, color))) {
        patches.push(patch);
      }
    }
  }
  return patches.length >= MIN_PATCH_COUNT ? patches.reduce(uniteBoxes) : null;
}

/** Recognises the drawn scenes' actors by their colours, one of each label. It knows no real footage. */
export function createStandInDetector(
  palette: Palette = ACTOR_COLORS,
): Detector {
  let markClosed: () => void;
  return {
    detectObjects: async image =>
      MOVING_LABELS.flatMap(label => {
        const box = findColors(image, palette[label]);
        const scores = { person: 0, vehicle: 0, animal: 0, [label]: SCORE };
        return box ? { box, scores } : [];
      }),
    async classifyPackage(image) {
      const box = findColors(image, palette.package);
      const areaRatio = box ? getArea(box) / getArea(getBounds(image)) : 0;
      return areaRatio >= MIN_PACKAGE_AREA_RATIO ? SCORE : 0;
    },
    closed: new Promise(resolve => {
      markClosed = resolve;
    }),
    close: async () => markClosed(),
  };
}
