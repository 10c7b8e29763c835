import { isPointInPolygon } from '@lintel/domain';
import fc from 'fast-check';
import { createRectangle, snapPoint, translatePolygon } from './zoneGeometry';

function createPointArbitrary(min: number, max: number) {
  const coordinate = fc
    .integer({ min: min * 1000, max: max * 1000 })
    .map(value => value / 1000);
  return fc.record({ x: coordinate, y: coordinate });
}

const polygonArbitrary = fc.array(createPointArbitrary(0, 1), { minLength: 3 });
const offsetArbitrary = createPointArbitrary(-2, 2);

fc.configureGlobal({ seed: 1 });

test('a left half drawn slightly inside the frame contains a point on the bottom edge', () => {
  const polygon = createRectangle({ x: 0.02, y: 0.03 }, { x: 0.5, y: 0.97 });

  expect(isPointInPolygon({ x: 0.25, y: 1 }, polygon.map(snapPoint))).toBe(
    true,
  );
});

test('a touch outside the frame snaps onto it', () => {
  expect(snapPoint({ x: -0.7, y: 1.6 })).toEqual({ x: 0, y: 1 });
});

test('a zone that is moved against the frame keeps its shape', () => {
  fc.assert(
    fc.property(polygonArbitrary, offsetArbitrary, (polygon, offset) => {
      const shifts = translatePolygon(polygon, offset).map((point, index) => [
        Math.round((point.x - polygon[index]!.x) * 1000),
        Math.round((point.y - polygon[index]!.y) * 1000),
      ]);
      expect(new Set(shifts.map(String)).size).toBe(1);
    }),
  );
});
