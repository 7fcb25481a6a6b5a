import { findSelfIntersection } from './findSelfIntersection';
import { createFlutedOutline, parsePolygon } from './testing/shapes';
import { rotatePolygon } from './transforms';

it('returns the point where two edges cross', () => {
  expect(findSelfIntersection(parsePolygon('0,0 2,2 2,0 0,2'))).toEqual([1, 1]);
});

it('returns the point where a vertex touches another edge', () => {
  expect(findSelfIntersection(parsePolygon('0,0 4,0 4,4 2,0 0,4'))).toEqual([2, 0]);
});

it('returns null for a deeply fluted outline', () => {
  expect(findSelfIntersection(createFlutedOutline(0.5, 7, 0.8))).toBeNull();
});

it('returns null when the closing vertex is repeated', () => {
  expect(findSelfIntersection(parsePolygon('0,0 1,0 1,1 0,1 0,0'))).toBeNull();
});

it('returns null for collinear edges at any rotation', () => {
  const polygon = parsePolygon('0,0 0.1,0 0.2,0 0.3,0 0.4,0 0.4,0.4');
  const anglesDeg = Array.from({ length: 360 }, (_, index) => index);

  expect(
    anglesDeg.filter((angleDeg) => findSelfIntersection(rotatePolygon(polygon, angleDeg))),
  ).toEqual([]);
});

it('returns null when the closing vertex overshoots the first by a rounding error', () => {
  expect(findSelfIntersection(parsePolygon('0,0 1,0 1,1 0,1 1e-15,-1e-15'))).toBeNull();
});
