import { MAX_ZONE_POINTS, type Point } from '@lintel/domain';

/** The displayed size of the picture, in layout points. */
export interface FrameSize {
  width: number;
  height: number;
}

/** A `midpoint` handle inserts a vertex at `index` when it is touched. */
export interface Handle {
  kind: 'vertex' | 'midpoint';
  index: number;
  position: Point;
}

/** A person cut off by the frame has their event point exactly on its edge, which a near miss would exclude. */
const SNAP_DISTANCE = 0.04;
const TOUCH_RADIUS_PT = 26;
/** On a shorter edge, the midpoint's touch target would overlap those of the vertices. */
const MIN_SPLITTABLE_EDGE_PT = 88;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

function roundCoordinate(value: number): number {
  return Math.round(clampValue(value, 0, 1) * 1000) / 1000;
}

function snapCoordinate(value: number): number {
  const isNearEdge = value < SNAP_DISTANCE || value > 1 - SNAP_DISTANCE;
  return roundCoordinate(isNearEdge ? Math.round(value) : value);
}

export function snapPoint({ x, y }: Point): Point {
  return { x: snapCoordinate(x), y: snapCoordinate(y) };
}

/** The result stays inside the frame. */
export function translatePoint(point: Point, offset: Point): Point {
  return {
    x: roundCoordinate(point.x + offset.x),
    y: roundCoordinate(point.y + offset.y),
  };
}

/** Limits an offset to the frame, and extends it to the edge that it nearly reaches. */
function snapOffset(offset: number, coordinates: number[]): number {
  const limit =
    offset < 0 ? -Math.min(...coordinates) : 1 - Math.max(...coordinates);
  const isNearLimit = Math.abs(limit) - Math.abs(offset) < SNAP_DISTANCE;
  return offset !== 0 && isNearLimit ? limit : offset;
}

/** Keeps the polygon's shape, and keeps it inside the frame. */
export function translatePolygon(polygon: Point[], offset: Point): Point[] {
  const snappedOffset = {
    x: snapOffset(
      offset.x,
      polygon.map(({ x }) => x),
    ),
    y: snapOffset(
      offset.y,
      polygon.map(({ y }) => y),
    ),
  };
  return polygon.map(point => translatePoint(point, snappedOffset));
}

function measureDistancePt(a: Point, b: Point, frame: FrameSize): number {
  return Math.hypot((a.x - b.x) * frame.width, (a.y - b.y) * frame.height);
}

/** Entry `i` is the edge that starts at vertex `i`. */
export function listEdgeMidpoints(
  polygon: Point[],
): { start: Point; midpoint: Point }[] {
  return polygon.map((start, index) => {
    const end = polygon[(index + 1) % polygon.length] ?? start;
    const midpoint = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    return { start, midpoint };
  });
}

export function listVertexHandles(polygon: Point[]): Handle[] {
  return polygon.map((position, index) => ({
    kind: 'vertex',
    index,
    position,
  }));
}

export function listMidpointHandles(
  polygon: Point[],
  frame: FrameSize,
): Handle[] {
  if (polygon.length >= MAX_ZONE_POINTS) {
    return [];
  }
  return listEdgeMidpoints(polygon).flatMap(({ start, midpoint }, index) =>
    2 * measureDistancePt(start, midpoint, frame) >= MIN_SPLITTABLE_EDGE_PT
      ? { kind: 'midpoint', index: index + 1, position: midpoint }
      : [],
  );
}

export function findTouchedHandle(
  handles: Handle[],
  touch: Point,
  frame: FrameSize,
): Handle | undefined {
  const getDistancePt = (handle: Handle): number =>
    measureDistancePt(handle.position, touch, frame);
  return handles
    .filter(handle => getDistancePt(handle) <= TOUCH_RADIUS_PT)
    .sort((a, b) => getDistancePt(a) - getDistancePt(b))[0];
}

export function createRectangle(topLeft: Point, bottomRight: Point): Point[] {
  return [
    topLeft,
    { x: bottomRight.x, y: topLeft.y },
    bottomRight,
    { x: topLeft.x, y: bottomRight.y },
  ];
}
