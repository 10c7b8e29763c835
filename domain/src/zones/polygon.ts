/** Normalized frame coordinates: (0, 0) is the top left, (1, 1) the bottom right. */
export interface Point {
  x: number;
  y: number;
}

type Segment = readonly [Point, Point];

/** Absorbs floating-point error; far below one pixel. */
const EPSILON = 1e-9;

function listEdges(polygon: readonly Point[]): Segment[] {
  return polygon.map((start, index) => [
    start,
    polygon[(index + 1) % polygon.length] ?? start,
  ]);
}

/** -1 or 1 for the two sides of the segment's line, 0 on it. */
function getOrientation([start, end]: Segment, point: Point): number {
  const crossProduct =
    (end.x - start.x) * (point.y - start.y) -
    (end.y - start.y) * (point.x - start.x);
  return Math.abs(crossProduct) < EPSILON ? 0 : Math.sign(crossProduct);
}

function isOnSegment(segment: Segment, point: Point): boolean {
  const [start, end] = segment;
  const dotProduct =
    (point.x - start.x) * (point.x - end.x) +
    (point.y - start.y) * (point.y - end.y);
  return getOrientation(segment, point) === 0 && dotProduct <= EPSILON ** 2;
}

function straddlesLine(segment: Segment, line: Segment): boolean {
  return (
    getOrientation(line, segment[0]) * getOrientation(line, segment[1]) < 0
  );
}

/** True when edges cross, touch or overlap, which includes polygons with no area. */
export function isSelfIntersecting(polygon: readonly Point[]): boolean {
  const edges = listEdges(polygon);
  return edges.some((edge, edgeIndex) => {
    const endIndex = (edgeIndex + 1) % polygon.length;
    const touchesOtherVertex = polygon.some(
      (vertex, index) =>
        index !== edgeIndex && index !== endIndex && isOnSegment(edge, vertex),
    );
    return (
      touchesOtherVertex ||
      edges.some(
        other => straddlesLine(edge, other) && straddlesLine(other, edge),
      )
    );
  });
}

/** Even-odd ray casting. Points on an edge are inside. */
export function isPointInPolygon(
  point: Point,
  polygon: readonly Point[],
): boolean {
  const edges = listEdges(polygon);
  if (edges.some(edge => isOnSegment(edge, point))) {
    return true;
  }
  const crossings = edges.filter(
    ([start, end]) =>
      start.y > point.y !== end.y > point.y &&
      point.x <
        start.x + ((point.y - start.y) * (end.x - start.x)) / (end.y - start.y),
  );
  return crossings.length % 2 === 1;
}
