import { clamp, clipBox, padBox, type Box } from '../box';
import {
  computePairStatistics,
  NOISE_VARIANCE,
  type LumaGrid,
} from './lumaGrid';

const BLOCK_SIDE = 4;
const BLACK_LEVEL = 16;

/** The smallest change that counts is this share of a block's brightness, within limits. */
const RELATIVE_THRESHOLD = 0.12;
const MIN_THRESHOLD = 5;
const MAX_THRESHOLD = 12;

/** A change must exceed a block's usual variation, and the frame's noise, by these factors. */
const VARIATION_FACTOR = 1.5;
const NOISE_FACTOR = 2;

/** Steps per frame, in luma levels. A passer-by is gone before the estimate has risen far. */
const VARIATION_RISE = 1;
const VARIATION_FALL = 0.5;

interface Block {
  box: Box;
  /** A running quantile of the block's change: high on foliage, water and flags. */
  variation: number;
}

function createBlocks(grid: LumaGrid): Block[] {
  const blocks: Block[] = [];
  for (let top = 0; top < grid.height; top += BLOCK_SIDE) {
    for (let left = 0; left < grid.width; left += BLOCK_SIDE) {
      const box = {
        left,
        top,
        right: left + BLOCK_SIDE,
        bottom: top + BLOCK_SIDE,
      };
      blocks.push({ box: clipBox(box, grid), variation: 0 });
    }
  }
  return blocks;
}

/** Finds the cells whose change is explained neither by light nor by their usual variation. */
export class ChangeDetector {
  private readonly blocks: Block[];
  /** Each block as it was when it last changed, so that slow movement adds up. */
  private readonly reference: LumaGrid;
  /** Collects the changed blocks while their neighbours are still compared with `reference`. */
  private readonly nextCells: Uint8Array;
  private readonly mask: Uint8Array;
  private previous: LumaGrid;

  constructor(firstGrid: LumaGrid) {
    this.blocks = createBlocks(firstGrid);
    this.reference = { ...firstGrid, cells: firstGrid.cells.slice() };
    this.nextCells = firstGrid.cells.slice();
    this.mask = new Uint8Array(firstGrid.cells.length);
    this.previous = firstGrid;
  }

  /** Returns a mask with 1 for each moving cell. The next call overwrites it. */
  detectChanges(grid: LumaGrid): Uint8Array {
    const { mask, nextCells } = this;
    mask.fill(0);
    const noiseThreshold = NOISE_FACTOR * this.estimateNoise(grid);
    for (const block of this.blocks) {
      const { left, top, right, bottom } = block.box;
      const brightness = grid.cells[top * grid.width + left]! - BLACK_LEVEL;
      const threshold =
        clamp(brightness * RELATIVE_THRESHOLD, MIN_THRESHOLD, MAX_THRESHOLD) +
        noiseThreshold;
      let change = 0;
      if (this.exceedsThreshold(grid, block.box, threshold)) {
        change = this.markMovingCells(
          grid,
          block.box,
          Math.max(
            threshold,
            VARIATION_FACTOR * block.variation + MIN_THRESHOLD,
          ),
          mask,
        );
        for (let y = top; y < bottom; y++) {
          for (
            let index = y * grid.width + left;
            index < y * grid.width + right;
            index++
          ) {
            nextCells[index] = grid.cells[index]!;
          }
        }
      }
      block.variation += clamp(
        change - block.variation,
        -VARIATION_FALL,
        VARIATION_RISE,
      );
    }
    this.reference.cells.set(nextCells);
    this.previous = grid;
    return mask;
  }

  /** The median change since the previous frame, over one cell of each block. */
  private estimateNoise(grid: LumaGrid): number {
    const histogram = new Uint16Array(256);
    for (const { box } of this.blocks) {
      const index = box.top * grid.width + box.left;
      histogram[Math.abs(grid.cells[index]! - this.previous.cells[index]!)]!++;
    }
    let remainingCount = this.blocks.length / 2;
    return histogram.findIndex(count => (remainingCount -= count) <= 0);
  }

  private exceedsThreshold(
    { cells, width }: LumaGrid,
    box: Box,
    threshold: number,
  ): boolean {
    const referenceCells = this.reference.cells;
    for (let y = box.top; y < box.bottom; y++) {
      for (
        let index = y * width + box.left;
        index < y * width + box.right;
        index++
      ) {
        if (Math.abs(cells[index]! - referenceCells[index]!) > threshold) {
          return true;
        }
      }
    }
    return false;
  }

  /**
   * Light scales and shifts the brightness of a neighbourhood but keeps its pattern, so only
   * the change that remains after fitting a gain and an offset counts. Returns the largest.
   */
  private markMovingCells(
    grid: LumaGrid,
    box: Box,
    threshold: number,
    mask: Uint8Array,
  ): number {
    const neighbourhood = clipBox(padBox(box, BLOCK_SIDE / 2), grid);
    const { firstMean, secondMean, firstVariance, secondVariance } =
      computePairStatistics(this.reference, grid, neighbourhood);
    const brightnessRatio =
      Math.max(1, secondMean - BLACK_LEVEL) /
      Math.max(1, firstMean - BLACK_LEVEL);
    const contrastRatio = Math.sqrt(
      (secondVariance + NOISE_VARIANCE) / (firstVariance + NOISE_VARIANCE),
    );
    const gain = clamp(
      contrastRatio,
      Math.min(1, brightnessRatio),
      Math.max(1, brightnessRatio),
    );

    let maxChange = 0;
    for (let y = box.top; y < box.bottom; y++) {
      for (let x = box.left; x < box.right; x++) {
        const index = y * grid.width + x;
        const value = grid.cells[index]!;
        const referenceValue = this.reference.cells[index]!;
        const relitValue = secondMean + gain * (referenceValue - firstMean);
        const change = Math.min(
          Math.abs(value - referenceValue),
          Math.abs(value - relitValue),
        );
        mask[index] = change > threshold ? 1 : 0;
        maxChange = Math.max(maxChange, change);
      }
    }
    return maxChange;
  }
}
