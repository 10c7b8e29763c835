import type { Sharp } from 'sharp';
import { getArea, getBounds, getIou, intersectBoxes, scaleBox } from '../box';
import { openImage, type RgbImage } from '../frames/frame';
import {
  getTopLabel,
  getTopScore,
  type Detection,
  type DetectOptions,
} from './detector';
import { enhanceImage } from './enhanceImage';
import type { OnnxModel } from './onnxModel';

const INPUT_SIDE_PX = 416;
const PADDING_VALUE = 114;
const STRIDES = [8, 16, 32];

/** An output row holds centre x, centre y, width, height, objectness and 80 COCO classes. */
const ROW_LENGTH = 85;
const OBJECTNESS_INDEX = 4;
const FIRST_CLASS_INDEX = 5;
const PERSON_CLASSES = [0];
const VEHICLE_CLASSES = [1, 2, 3, 5, 7];
const ANIMAL_CLASSES = [14, 15, 16, 17, 18, 19, 20, 21, 22, 23];

const MIN_SCORE = 0.2;
const MAX_SAME_LABEL_IOU = 0.45;
/** Higher, so that a rider and a bicycle remain two objects. */
const MAX_OTHER_LABEL_IOU = 0.7;

const ANCHORS = STRIDES.flatMap(stride => {
  const columnCount = INPUT_SIDE_PX / stride;
  return Array.from({ length: columnCount ** 2 }, (_, index) => ({
    column: index % columnCount,
    row: Math.floor(index / columnCount),
    stride,
  }));
});

const PLANE_LENGTH = INPUT_SIDE_PX ** 2;
/** Planar BGR. Every inference reuses it. */
const input = new Float32Array(3 * PLANE_LENGTH);

/** Letterboxes `image` to the top left. */
async function fillInput(image: Sharp): Promise<void> {
  const { data, info } = await image
    .resize(INPUT_SIDE_PX, INPUT_SIDE_PX, { fit: 'inside', kernel: 'cubic' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  input.fill(PADDING_VALUE);
  let offset = 0;
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = y * INPUT_SIDE_PX + x;
      input[2 * PLANE_LENGTH + index] = data[offset++]!;
      input[PLANE_LENGTH + index] = data[offset++]!;
      input[index] = data[offset++]!;
    }
  }
}

/** The probability of any of `classes`: a deer scores a little as each of dog, horse and cow. */
function scoreClasses(values: Float32Array, classes: number[]): number {
  const noneProbability = classes.reduce(
    (product, index) => product * (1 - values[FIRST_CLASS_INDEX + index]!),
    1,
  );
  return values[OBJECTNESS_INDEX]! * (1 - noneProbability);
}

function decodeOutput(output: Float32Array): Detection[] {
  return ANCHORS.flatMap(({ column, row, stride }, index) => {
    const offset = index * ROW_LENGTH;
    if (output[offset + OBJECTNESS_INDEX]! < MIN_SCORE) {
      return [];
    }
    const values = output.subarray(offset, offset + ROW_LENGTH);
    const width = Math.exp(values[2]!) * stride;
    const height = Math.exp(values[3]!) * stride;
    const left = (values[0]! + column) * stride - width / 2;
    const top = (values[1]! + row) * stride - height / 2;
    return {
      box: { left, top, right: left + width, bottom: top + height },
      scores: {
        person: scoreClasses(values, PERSON_CLASSES),
        vehicle: scoreClasses(values, VEHICLE_CLASSES),
        animal: scoreClasses(values, ANIMAL_CLASSES),
      },
    };
  });
}

function isSameObject(first: Detection, second: Detection): boolean {
  const sameLabel = getTopLabel(first.scores) === getTopLabel(second.scores);
  const maxIou = sameLabel ? MAX_SAME_LABEL_IOU : MAX_OTHER_LABEL_IOU;
  return getIou(first.box, second.box) > maxIou;
}

function suppressNonMaxima(candidates: Detection[]): Detection[] {
  const detections: Detection[] = [];
  const byScore = candidates.toSorted(
    (first, second) => getTopScore(second.scores) - getTopScore(first.scores),
  );
  for (const candidate of byScore) {
    if (!detections.some(detection => isSameObject(detection, candidate))) {
      detections.push(candidate);
    }
  }
  return detections;
}

/** Calls must not overlap, because they share `input`. */
export async function runYolox(
  model: OnnxModel,
  image: RgbImage,
  { enhancement }: DetectOptions = {},
): Promise<Detection[]> {
  await fillInput(
    enhancement ? enhanceImage(image, enhancement) : openImage(image),
  );
  const output = await model(input);
  const scale = Math.max(image.width, image.height) / INPUT_SIDE_PX;
  const candidates = decodeOutput(output)
    .map(({ box, scores }) => ({
      box: intersectBoxes(scaleBox(box, scale), getBounds(image)),
      scores,
    }))
    .filter(
      ({ box, scores }) => getTopScore(scores) >= MIN_SCORE && getArea(box) > 0,
    );
  return suppressNonMaxima(candidates);
}
