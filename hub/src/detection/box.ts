import type { Point } from '@lintel/domain';

export interface Size {
  width: number;
  height: number;
}

/** `right` and `bottom` are exclusive. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function getWidth(box: Box): number {
  return box.right - box.left;
}

export function getHeight(box: Box): number {
  return box.bottom - box.top;
}

export function getArea(box: Box): number {
  return Math.max(0, getWidth(box)) * Math.max(0, getHeight(box));
}

export function getLongSide(box: Box): number {
  return Math.max(getWidth(box), getHeight(box));
}

/** The side of a square with the same area. */
export function getMeanSide(box: Box): number {
  return Math.sqrt(getArea(box));
}

export function getCenter(box: Box): Point {
  return { x: (box.left + box.right) / 2, y: (box.top + box.bottom) / 2 };
}

export function getCenterDistance(first: Box, second: Box): number {
  const from = getCenter(first);
  const to = getCenter(second);
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getBounds({ width, height }: Size): Box {
  return { left: 0, top: 0, right: width, bottom: height };
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    top: Math.max(first.top, second.top),
    right: Math.min(first.right, second.right),
    bottom: Math.min(first.bottom, second.bottom),
  };
}

export function uniteBoxes(first: Box, second: Box): Box {
  return {
    left: Math.min(first.left, second.left),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right),
    bottom: Math.max(first.bottom, second.bottom),
  };
}

/** The fraction of `box` that lies inside `container`. */
export function getCoverage(box: Box, container: Box): number {
  return getArea(intersectBoxes(box, container)) / Math.max(1, getArea(box));
}

/** Intersection over union. */
export function getIou(first: Box, second: Box): number {
  const intersection = getArea(intersectBoxes(first, second));
  return intersection / (getArea(first) + getArea(second) - intersection);
}

export function translateBox(box: Box, offset: Point): Box {
  return {
    left: box.left + offset.x,
    top: box.top + offset.y,
    right: box.right + offset.x,
    bottom: box.bottom + offset.y,
  };
}

/** Scales about the origin, as for a change of units. */
export function scaleBox(box: Box, factor: number): Box {
  return {
    left: box.left * factor,
    top: box.top * factor,
    right: box.right * factor,
    bottom: box.bottom * factor,
  };
}

export function padBox(box: Box, margin: number): Box {
  return {
    left: box.left - margin,
    top: box.top - margin,
    right: box.right + margin,
    bottom: box.bottom + margin,
  };
}

/** The area in which an object's limbs, shadow and trail cause movement. */
export function getSurroundings(box: Box): Box {
  return padBox(box, getMeanSide(box) / 2);
}

/** Rounds to integer coordinates inside an image of `size`. */
export function clipBox(box: Box, size: Size): Box {
  return {
    left: clamp(Math.round(box.left), 0, size.width),
    top: clamp(Math.round(box.top), 0, size.height),
    right: clamp(Math.round(box.right), 0, size.width),
    bottom: clamp(Math.round(box.bottom), 0, size.height),
  };
}

/** A square of `side` centred on `box`, moved into the image and then cut to fit it. */
export function fitSquare(box: Box, side: number, size: Size): Box {
  const center = getCenter(box);
  const width = Math.min(Math.round(side), size.width);
  const height = Math.min(Math.round(side), size.height);
  const left = clamp(Math.round(center.x - width / 2), 0, size.width - width);
  const top = clamp(Math.round(center.y - height / 2), 0, size.height - height);
  return { left, top, right: left + width, bottom: top + height };
}
