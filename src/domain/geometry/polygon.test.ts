import {
  computeArea,
  computeBounds,
  computeCentroid,
  computePerimeter,
  computeSignedArea,
  removeRepeatedVertices,
} from './polygon';
import { parsePolygon } from './testing/shapes';
import { getBearingVector, rotatePolygon, translatePolygon } from './transforms';

const TRIANGLE = parsePolygon('0,0 0.3,0 0,0.4');
const TRIANGLE_ON_MAP = translatePolygon(TRIANGLE, [612_345, 5_812_345]);

it('computeSignedArea is positive for a counter-clockwise polygon', () => {
  expect(computeSignedArea(TRIANGLE)).toBeCloseTo(0.06, 9);
});

it('computeArea keeps its precision at map coordinates', () => {
  expect(computeArea(TRIANGLE_ON_MAP)).toBeCloseTo(0.06, 8);
});

it('computeCentroid keeps its precision at map coordinates', () => {
  expect(computeCentroid(TRIANGLE_ON_MAP)).toEqual([
    expect.closeTo(612_345.1, 5),
    expect.closeTo(5_812_345.133333, 5),
  ]);
});

it('computePerimeter includes the closing edge', () => {
  expect(computePerimeter(TRIANGLE)).toBeCloseTo(1.2, 9);
});

it('computeBounds encloses every point', () => {
  expect(computeBounds(TRIANGLE)).toEqual({ minX: 0, minY: 0, maxX: 0.3, maxY: 0.4 });
});

it('removeRepeatedVertices drops consecutive and closing repeats', () => {
  expect(removeRepeatedVertices(parsePolygon('0,0 0.3,0 0.3,0 0,0.4 0,0'))).toEqual(TRIANGLE);
});

it('rotatePolygon rotates counter-clockwise about the centre', () => {
  expect(rotatePolygon([[2, 1]], 90, [1, 1])).toEqual([[expect.closeTo(1), expect.closeTo(2)]]);
});

it('getBearingVector points along x for a bearing of 90°', () => {
  expect(getBearingVector(90)).toEqual([expect.closeTo(1), expect.closeTo(0)]);
});
