import { clipBox, type Box } from '../box';
import { copyFrame, type Frame } from '../frames/frame';
import { findBlobs, type Blob } from '../motion/blobs';
import {
  convertToCells,
  createLumaGrid,
  type LumaGrid,
} from '../motion/lumaGrid';

const MIN_LUMA_CHANGE = 14;
/** Cardboard is often as bright as the doorstep, but seldom has its colour. */
const MIN_CHROMA_CHANGE = 14;
const GAIN_SAMPLE_STEP = 61;

export interface Snapshot {
  frame: Frame;
  grid: LumaGrid;
}

/** The median ratio of brightness, which follows the camera's exposure and the daylight. */
function estimateGain(before: LumaGrid, after: LumaGrid): number {
  const ratios: number[] = [];
  for (let index = 0; index < after.cells.length; index += GAIN_SAMPLE_STEP) {
    ratios.push(after.cells[index]! / Math.max(1, before.cells[index]!));
  }
  return (
    ratios.sort((first, second) => first - second)[ratios.length >> 1] ?? 1
  );
}

/** Returns a mask with 1 for each cell that differs. */
function compareSnapshots(before: Snapshot, after: Snapshot): Uint8Array {
  const { width, height, cellSizePx, cells } = after.grid;
  const afterData = after.frame.data;
  const beforeData = before.frame.data;
  const gain = estimateGain(before.grid, after.grid);
  const lumaLength = after.frame.width * after.frame.height;
  const mask = new Uint8Array(cells.length);
  for (let row = 0; row < height; row++) {
    const centerY = row * cellSizePx + (cellSizePx >> 1);
    const chromaRow = lumaLength + (centerY >> 1) * (after.frame.width >> 1);
    for (let column = 0; column < width; column++) {
      const index = row * width + column;
      const centerX = column * cellSizePx + (cellSizePx >> 1);
      const blueOffset = chromaRow + (centerX >> 1);
      const redOffset = blueOffset + (lumaLength >> 2);
      const lumaChange = Math.abs(
        cells[index]! - gain * before.grid.cells[index]!,
      );
      const chromaChange =
        Math.abs(afterData[blueOffset]! - beforeData[blueOffset]!) +
        Math.abs(afterData[redOffset]! - beforeData[redOffset]!);
      mask[index] =
        lumaChange > MIN_LUMA_CHANGE || chromaChange > MIN_CHROMA_CHANGE
          ? 1
          : 0;
    }
  }
  return mask;
}

/** The areas of `current` that differ from `reference` but not from `previous`, outside `excludedBoxes`. */
export function findSettledChanges(
  {
    reference,
    previous,
    current,
  }: Record<'reference' | 'previous' | 'current', Snapshot>,
  excludedBoxes: Box[],
): Blob[] {
  const { grid } = current;
  const unsettled = compareSnapshots(previous, current);
  const mask = compareSnapshots(reference, current).map((changed, index) =>
    unsettled[index] ? 0 : changed,
  );
  for (const box of excludedBoxes) {
    const { left, top, right, bottom } = convertToCells(box, grid);
    for (let y = top; y < bottom; y++) {
      mask.fill(0, y * grid.width + left, y * grid.width + right);
    }
  }
  return findBlobs(mask, grid);
}

/** A copy of `target` that shows `source` inside `box`. */
export function replaceRegion(
  target: Snapshot,
  source: Snapshot,
  box: Box,
): Snapshot {
  const frame = copyFrame(target.frame);
  const { left, top, right, bottom } = clipBox(box, frame);
  const lumaLength = frame.width * frame.height;
  const planes = [
    { offset: 0, shift: 0 },
    { offset: lumaLength, shift: 1 },
    { offset: lumaLength * 1.25, shift: 1 },
  ];
  for (const { offset, shift } of planes) {
    for (let y = top >> shift; y < bottom >> shift; y++) {
      const rowOffset = offset + y * (frame.width >> shift);
      const start = rowOffset + (left >> shift);
      frame.data.set(
        source.frame.data.subarray(start, rowOffset + (right >> shift)),
        start,
      );
    }
  }
  return { frame, grid: createLumaGrid(frame) };
}
