import sharp, { type Sharp } from 'sharp';
import { getBounds, getHeight, getWidth, type Box, type Size } from '../box';

/** A limited-range planar YUV 4:2:0 picture with even dimensions. */
export interface Frame extends Size {
  /** Reused for a later frame. Code that keeps a frame after its analysis calls `copyFrame`. */
  data: Uint8Array;
  /** Time since the first frame of the stream. */
  timeMs: number;
}

export interface RgbImage extends Size {
  data: Uint8ClampedArray;
}

const JPEG_QUALITY = 80;
const CHROMA_SAMPLE_STEP = 37;
const MAX_MONOCHROME_SATURATION = 1.5;

export function copyFrame(
  { width, height, data, timeMs }: Frame,
  target: Uint8Array = Buffer.allocUnsafe(data.length),
): Frame {
  target.set(data);
  return { width, height, data: target, timeMs };
}

/** Converts `region`, which has integer coordinates inside the frame, by BT.601. */
export function cropToRgb(frame: Frame, region: Box): RgbImage {
  const source = frame.data;
  const lumaLength = frame.width * frame.height;
  const chromaLength = lumaLength / 4;
  const width = getWidth(region);
  const height = getHeight(region);
  const data = new Uint8ClampedArray(width * height * 3);
  let offset = 0;
  for (let y = region.top; y < region.bottom; y++) {
    const lumaRow = y * frame.width;
    const chromaRow = lumaLength + (y >> 1) * (frame.width >> 1);
    for (let x = region.left; x < region.right; x++) {
      const luma = 298 * (source[lumaRow + x]! - 16) + 128;
      const blue = source[chromaRow + (x >> 1)]! - 128;
      const red = source[chromaRow + chromaLength + (x >> 1)]! - 128;
      data[offset++] = (luma + 409 * red) >> 8;
      data[offset++] = (luma - 100 * blue - 208 * red) >> 8;
      data[offset++] = (luma + 516 * blue) >> 8;
    }
  }
  return { width, height, data };
}

/** True for a picture without colour, as cameras send under infrared light. */
export function isMonochrome({ data, width, height }: Frame): boolean {
  const chroma = data.subarray(width * height);
  let saturationSum = 0;
  for (let index = 0; index < chroma.length; index += CHROMA_SAMPLE_STEP) {
    saturationSum += Math.abs(chroma[index]! - 128);
  }
  return (
    saturationSum / (chroma.length / CHROMA_SAMPLE_STEP) <
    MAX_MONOCHROME_SATURATION
  );
}

export function openImage({ data, width, height }: RgbImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 3 } });
}

export function encodeJpeg(frame: Frame, maxSidePx: number): Promise<Buffer> {
  return openImage(cropToRgb(frame, getBounds(frame)))
    .resize(maxSidePx, maxSidePx, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}
