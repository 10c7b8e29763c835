import {
  getArea,
  getLongSide,
  intersectBoxes,
  padBox,
  scaleBox,
  uniteBoxes,
  type Box,
} from '../box';
import type { LumaGrid } from './lumaGrid';

/** Moving cells this close together belong to one blob. */
const LINK_RADIUS_CELLS = 2;
const MIN_CELL_COUNT = 4;
const MAX_BLOB_COUNT = 32;
/** The two edges of a plain object change, but not its inside: bridge gaps of this share of their length. */
const MERGE_GAP_RATIO = 0.3;

export interface Blob {
  /** In pixels of the frame. */
  box: Box;
  cellCount: number;
}

/** Flood-fills from `startIndex`, clearing the cells that it takes from `unvisited`. */
function extractBlob(
  unvisited: Uint8Array,
  startIndex: number,
  grid: LumaGrid,
): Blob {
  const { width, height } = grid;
  const box = { left: width, top: height, right: 0, bottom: 0 };
  const indexes = [startIndex];
  unvisited[startIndex] = 0;
  for (const index of indexes) {
    const column = index % width;
    const row = (index - column) / width;
    box.left = Math.min(box.left, column);
    box.top = Math.min(box.top, row);
    box.right = Math.max(box.right, column + 1);
    box.bottom = Math.max(box.bottom, row + 1);
    const lastRow = Math.min(height - 1, row + LINK_RADIUS_CELLS);
    const lastColumn = Math.min(width - 1, column + LINK_RADIUS_CELLS);
    for (let y = Math.max(0, row - LINK_RADIUS_CELLS); y <= lastRow; y++) {
      for (
        let x = Math.max(0, column - LINK_RADIUS_CELLS);
        x <= lastColumn;
        x++
      ) {
        if (unvisited[y * width + x]) {
          unvisited[y * width + x] = 0;
          indexes.push(y * width + x);
        }
      }
    }
  }
  return { box: scaleBox(box, grid.cellSizePx), cellCount: indexes.length };
}

function areAdjacent(first: Box, second: Box): boolean {
  const maxGap =
    MERGE_GAP_RATIO * Math.min(getLongSide(first), getLongSide(second));
  return getArea(intersectBoxes(padBox(first, maxGap), second)) > 0;
}

/** Groups the moving cells of `mask`, largest group first. */
export function findBlobs(mask: Uint8Array, grid: LumaGrid): Blob[] {
  const unvisited = mask.slice();
  const parts: Blob[] = [];
  for (
    let index = unvisited.indexOf(1);
    index >= 0;
    index = unvisited.indexOf(1, index)
  ) {
    parts.push(extractBlob(unvisited, index, grid));
  }
  const largestParts = parts
    .filter(part => part.cellCount >= MIN_CELL_COUNT)
    .sort((first, second) => second.cellCount - first.cellCount)
    .slice(0, MAX_BLOB_COUNT);

  const blobs: Blob[] = [];
  for (const part of largestParts) {
    const blob = blobs.find(({ box }) => areAdjacent(box, part.box));
    if (blob) {
      blob.box = uniteBoxes(blob.box, part.box);
      blob.cellCount += part.cellCount;
    } else {
      blobs.push(part);
    }
  }
  return blobs;
}
