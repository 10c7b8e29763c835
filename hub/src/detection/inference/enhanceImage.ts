import sharp, { type Sharp } from 'sharp';
import type { RgbImage } from '../frames/frame';
import type { Enhancement } from './detector';

/** The share of pixels that may saturate at each end. */
const CLIPPED_RATIO = 0.01;
/** Unlike sharp's `normalise`, the stretch is limited: more would turn noise into shapes. */
const MAX_GAIN = 4;

function findPercentile(histogram: Uint32Array, pixelCount: number): number {
  let remainingCount = pixelCount;
  return histogram.findIndex(count => (remainingCount -= count) < 0);
}

/** A grey copy of `image` with its contrast stretched. It has one channel, which is cheaper to resize. */
export function enhanceImage(
  { data, width, height }: RgbImage,
  enhancement: Enhancement,
): Sharp {
  const luma = new Uint8Array(width * height);
  const histogram = new Uint32Array(256);
  for (let index = 0; index < luma.length; index++) {
    const offset = index * 3;
    const value =
      (77 * data[offset]! + 150 * data[offset + 1]! + 29 * data[offset + 2]!) >>
      8;
    luma[index] = value;
    histogram[value]!++;
  }
  const black = findPercentile(histogram, luma.length * CLIPPED_RATIO);
  const white = findPercentile(histogram, luma.length * (1 - CLIPPED_RATIO));
  const gain = Math.min(MAX_GAIN, 255 / (white - black));

  const levels = Uint8ClampedArray.from(histogram.keys(), level => {
    const value = (level - black) * gain;
    return enhancement === 'negative' ? 255 - value : value;
  });
  for (let index = 0; index < luma.length; index++) {
    luma[index] = levels[luma[index]!]!;
  }
  return sharp(luma, { raw: { width, height, channels: 1 } });
}
