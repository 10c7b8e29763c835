import { SECOND_MS, type Point } from '@lintel/domain';
import {
  clamp,
  getHeight,
  getLongSide,
  getWidth,
  padBox,
  type Box,
} from '../box';
import type { Frame } from '../frames/frame';
import { ChangeDetector } from './changeDetector';
import { convertToCells, createLumaGrid, type LumaGrid } from './lumaGrid';

const HISTORY_MS = 2 * SECOND_MS;
const TILES_PER_SIDE = 4;
const MAX_SHIFT_SAMPLE_COUNT = 64;
const MIN_SEARCH_RADIUS_CELLS = 4;
const MAX_SEARCH_RADIUS_CELLS = 64;
const COARSE_STEPS_PER_RADIUS = 8;
/** A shift is accepted when it leaves at most this share of the difference between two frames. */
const MAX_RESIDUAL_RATIO = 0.7;
/** In luma levels per cell of shift. */
const SHIFT_PENALTY = 16;

/** What moved in one frame. */
export interface MotionField {
  frame: Frame;
  grid: LumaGrid;
  previousGrid: LumaGrid;
  /** The scene HISTORY_MS earlier. */
  pastGrid: LumaGrid;
  /** 1 for each moving cell of `grid`. Valid until the next frame. */
  mask: Uint8Array;
}

export class MotionDetector {
  private changeDetector: ChangeDetector | undefined;
  private history: LumaGrid[] = [];

  detectMotion(frame: Frame): MotionField {
    const grid = createLumaGrid(frame);
    const previousGrid = this.history.at(-1) ?? grid;
    const pastGrid = this.history[0] ?? grid;
    this.history = [...this.history, grid].filter(
      ({ timeMs }) => grid.timeMs - timeMs < HISTORY_MS,
    );
    this.changeDetector ??= new ChangeDetector(grid);
    return {
      frame,
      grid,
      previousGrid,
      pastGrid,
      mask: this.changeDetector.detectChanges(grid),
    };
  }
}

function listMovingCells({ grid, mask }: MotionField, cellBox: Box): Point[] {
  const cells: Point[] = [];
  for (let y = cellBox.top; y < cellBox.bottom; y++) {
    for (let x = cellBox.left; x < cellBox.right; x++) {
      if (mask[y * grid.width + x]) {
        cells.push({ x, y });
      }
    }
  }
  return cells;
}

/**
 * How widely movement is spread over `box`, from 0 to 1. It is high when the object itself
 * moves, and low when something smaller passes in front of it.
 */
export function measureMotionSpread(field: MotionField, box: Box): number {
  // The margin takes in the ground that the trailing edge has uncovered.
  const cellBox = convertToCells(
    padBox(box, field.grid.cellSizePx),
    field.grid,
  );
  const columnCount = clamp(getWidth(cellBox), 1, TILES_PER_SIDE);
  const rowCount = clamp(getHeight(cellBox), 1, TILES_PER_SIDE);
  const movingTiles = new Set<number>();
  for (const { x, y } of listMovingCells(field, cellBox)) {
    const column = Math.floor(
      ((x - cellBox.left) * columnCount) / getWidth(cellBox),
    );
    const row = Math.floor(((y - cellBox.top) * rowCount) / getHeight(cellBox));
    movingTiles.add(row * columnCount + column);
  }
  return movingTiles.size / (columnCount * rowCount);
}

/** Stops early, with a partial sum, once the sum exceeds `limit`. */
function sumDifferences(
  { grid, previousGrid }: MotionField,
  samples: Point[],
  shift: Point,
  limit: number,
): number {
  const { width, height } = grid;
  let sum = 0;
  for (const { x, y } of samples) {
    const sourceIndex =
      clamp(y - shift.y, 0, height - 1) * width +
      clamp(x - shift.x, 0, width - 1);
    sum += Math.abs(
      grid.cells[y * width + x]! - previousGrid.cells[sourceIndex]!,
    );
    if (sum > limit) {
      break;
    }
  }
  return sum;
}

/**
 * Block matching: how far, in pixels, the moving content of `box` has shifted since the
 * previous frame. Zero when no shift explains the change, as with flicker or rain.
 */
export function estimateShift(field: MotionField, box: Box): Point {
  const cellBox = convertToCells(box, field.grid);
  const cells = listMovingCells(field, cellBox);
  const sampleStep = Math.ceil(cells.length / MAX_SHIFT_SAMPLE_COUNT);
  const samples = cells.filter((_, index) => index % sampleStep === 0);

  let best = { x: 0, y: 0 };
  let bestCost =
    MAX_RESIDUAL_RATIO * sumDifferences(field, samples, best, Infinity);
  const searchAround = (
    center: Point,
    stepCount: number,
    step: number,
  ): void => {
    for (let row = -stepCount; row <= stepCount; row++) {
      for (let column = -stepCount; column <= stepCount; column++) {
        const shift = { x: center.x + column * step, y: center.y + row * step };
        // Of equally good shifts, as along a straight edge, prefer the shortest.
        const lengthPenalty =
          SHIFT_PENALTY * (Math.abs(shift.x) + Math.abs(shift.y));
        const cost =
          sumDifferences(field, samples, shift, bestCost - lengthPenalty) +
          lengthPenalty;
        if (cost < bestCost) {
          best = shift;
          bestCost = cost;
        }
      }
    }
  };
  const radius = clamp(
    getLongSide(cellBox),
    MIN_SEARCH_RADIUS_CELLS,
    MAX_SEARCH_RADIUS_CELLS,
  );
  const coarseStep = Math.ceil(radius / COARSE_STEPS_PER_RADIUS);
  searchAround(best, Math.ceil(radius / coarseStep), coarseStep);
  searchAround(best, coarseStep - 1, 1);
  return {
    x: best.x * field.grid.cellSizePx,
    y: best.y * field.grid.cellSizePx,
  };
}
