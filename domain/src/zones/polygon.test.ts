import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isPointInPolygon, isSelfIntersecting } from './polygon';

function createPolygon(...coordinates: number[][]) {
  return coordinates.map(([x, y]) => ({ x: x!, y: y! }));
}

const LEFT_HALF = createPolygon([0, 0], [0.5, 0], [0.5, 1], [0, 1]);

/** Points on a circle, in order, form a convex polygon. */
const convexPolygonArbitrary = fc
  .uniqueArray(fc.integer({ min: 0, max: 35 }), { minLength: 4, maxLength: 8 })
  .map(steps =>
    steps
      .sort((a, b) => a - b)
      .map(step => (step * Math.PI) / 18)
      .map(angle => ({
        x: 0.5 + 0.4 * Math.cos(angle),
        y: 0.5 + 0.4 * Math.sin(angle),
      })),
  );

describe('isSelfIntersecting', () => {
  it.each([
    ['crossing edges', createPolygon([0, 0], [1, 1], [1, 0], [0, 1])],
    ['collinear points', createPolygon([0, 0], [0.5, 0.5], [1, 1])],
    ['a repeated point', createPolygon([0, 0], [1, 0], [1, 0], [0, 1])],
    [
      'a vertex on another edge',
      createPolygon([0, 0], [1, 0], [1, 1], [0.5, 0], [0, 1]),
    ],
  ])('detects %s', (_name, polygon) => {
    expect(isSelfIntersecting(polygon)).toBe(true);
  });

  it.each([
    [
      'a concave polygon',
      createPolygon([0, 0], [1, 0], [0.5, 0.5], [1, 1], [0, 1]),
    ],
    [
      'a vertex in the middle of a straight side',
      createPolygon([0, 0], [0.5, 0], [1, 0], [1, 1]),
    ],
  ])('accepts %s', (_name, polygon) => {
    expect(isSelfIntersecting(polygon)).toBe(false);
  });

  it('accepts every convex polygon', () => {
    fc.assert(
      fc.property(
        convexPolygonArbitrary,
        polygon => !isSelfIntersecting(polygon),
      ),
    );
  });

  it('detects a convex polygon with two adjacent vertices swapped', () => {
    fc.assert(
      fc.property(convexPolygonArbitrary, ([first, second, ...rest]) =>
        isSelfIntersecting([second!, first!, ...rest]),
      ),
    );
  });
});

describe('isPointInPolygon', () => {
  it("includes a foot point on the frame's bottom edge", () => {
    expect(isPointInPolygon({ x: 0.25, y: 1 }, LEFT_HALF)).toBe(true);
  });

  it('excludes the notch of a concave polygon', () => {
    expect(
      isPointInPolygon(
        { x: 0.8, y: 0.5 },
        createPolygon([0, 0], [1, 0], [0.5, 0.5], [1, 1], [0, 1]),
      ),
    ).toBe(false);
  });

  it('agrees with a coordinate comparison for a rectangle', () => {
    const coordinate = fc.integer({ min: 0, max: 20 }).map(step => step / 20);
    fc.assert(
      fc.property(
        coordinate,
        coordinate,
        (x, y) => isPointInPolygon({ x, y }, LEFT_HALF) === x <= 0.5,
      ),
    );
  });

  it("includes the midpoint of a convex polygon's diagonal", () => {
    fc.assert(
      fc.property(convexPolygonArbitrary, polygon => {
        const [start, , end] = polygon;
        return isPointInPolygon(
          { x: (start!.x + end!.x) / 2, y: (start!.y + end!.y) / 2 },
          polygon,
        );
      }),
    );
  });
});
