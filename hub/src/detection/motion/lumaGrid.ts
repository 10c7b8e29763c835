import { clipBox, scaleBox, type Box, type Size } from '../box';
import type { Frame } from '../frames/frame';

const MAX_GRID_SIDE = 256;

/** A frame's brightness, averaged over square cells. Motion analysis works in these cells. */
export interface LumaGrid extends Size {
  cells: Uint8Array;
  cellSizePx: number;
  timeMs: number;
}

export function createLumaGrid(frame: Frame): LumaGrid {
  const pixels = frame.data;
  const cellSizePx = Math.ceil(
    Math.max(frame.width, frame.height) / MAX_GRID_SIDE,
  );
  const width = Math.floor(frame.width / cellSizePx);
  const height = Math.floor(frame.height / cellSizePx);
  const cells = new Uint8Array(width * height);
  // Eight pixels around the rim of each cell stand for it, at a fraction of the cost of all.
  const last = cellSizePx - 1;
  const lowMiddle = Math.floor(last / 2);
  const highMiddle = Math.ceil(last / 2);
  const stride = frame.width;
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      const top = (row * stride + column) * cellSizePx;
      const bottom = top + last * stride;
      const topSum =
        pixels[top]! + pixels[top + lowMiddle]! + pixels[top + last]!;
      const sideSum =
        pixels[top + highMiddle * stride]! +
        pixels[top + lowMiddle * stride + last]!;
      const bottomSum =
        pixels[bottom]! + pixels[bottom + highMiddle]! + pixels[bottom + last]!;
      cells[row * width + column] = (topSum + sideSum + bottomSum) >> 3;
    }
  }
  return { width, height, cells, cellSizePx, timeMs: frame.timeMs };
}

export function convertToCells(pixelBox: Box, grid: LumaGrid): Box {
  return clipBox(scaleBox(pixelBox, 1 / grid.cellSizePx), grid);
}

interface PairStatistics {
  firstMean: number;
  secondMean: number;
  firstVariance: number;
  secondVariance: number;
  covariance: number;
}

export function computePairStatistics(
  first: LumaGrid,
  second: LumaGrid,
  cellBox: Box,
): PairStatistics {
  let count = 0;
  let firstSum = 0;
  let secondSum = 0;
  let firstSquareSum = 0;
  let secondSquareSum = 0;
  let productSum = 0;
  for (let y = cellBox.top; y < cellBox.bottom; y++) {
    for (let x = cellBox.left; x < cellBox.right; x++) {
      const firstValue = first.cells[y * first.width + x]!;
      const secondValue = second.cells[y * first.width + x]!;
      count++;
      firstSum += firstValue;
      secondSum += secondValue;
      firstSquareSum += firstValue * firstValue;
      secondSquareSum += secondValue * secondValue;
      productSum += firstValue * secondValue;
    }
  }
  count ||= 1;
  const firstMean = firstSum / count;
  const secondMean = secondSum / count;
  return {
    firstMean,
    secondMean,
    firstVariance: firstSquareSum / count - firstMean ** 2,
    secondVariance: secondSquareSum / count - secondMean ** 2,
    covariance: productSum / count - firstMean * secondMean,
  };
}

/** Keeps ratios of variances stable on featureless surfaces. */
export const NOISE_VARIANCE = 4;

/**
 * Normalized cross-correlation inside `pixelBox`: near 1 when both grids show the same
 * thing there, however it is lit.
 */
export function correlateGrids(
  first: LumaGrid,
  second: LumaGrid,
  pixelBox: Box,
): number {
  const { firstVariance, secondVariance, covariance } = computePairStatistics(
    first,
    second,
    convertToCells(pixelBox, first),
  );
  return (
    (covariance + NOISE_VARIANCE) /
    Math.sqrt(
      (firstVariance + NOISE_VARIANCE) * (secondVariance + NOISE_VARIANCE),
    )
  );
}
