import { polygonContains } from 'd3-polygon';

import { intersectPolygons, isPolygonInside, offsetRegion, subtractPolygons } from './clipping';
import { computeSignedArea } from './polygon';
import { createRectangle, parsePolygon } from './testing/shapes';

const SQUARE = createRectangle(0, 0, 3, 3);
const U_SHAPE = parsePolygon('0,0 3,0 3,3 2,3 2,1 1,1 1,3 0,3');
const BAR_ACROSS_U = createRectangle(0.5, 2, 2.5, 2.5);

it('subtractPolygons returns a hole as a clockwise ring', () => {
  const region = subtractPolygons([SQUARE], [createRectangle(1, 1, 2, 2)]);

  expect(region.map(computeSignedArea)).toEqual([9, -1]);
});

it('intersectPolygons returns each common piece', () => {
  expect(intersectPolygons(BAR_ACROSS_U, U_SHAPE).map(computeSignedArea)).toEqual([0.25, 0.25]);
});

it('offsetRegion moves a clockwise boundary inwards for a negative distance', () => {
  expect(offsetRegion([[...SQUARE].reverse()], -0.5).map(computeSignedArea)).toEqual([4]);
});

it('offsetRegion returns nothing when the inset exceeds half the width', () => {
  expect(offsetRegion([SQUARE], -2)).toEqual([]);
});

it('offsetRegion deepens a crevice by no more than the inset', () => {
  const notchedSquare = parsePolygon('0,0 3,0 3,3 1.7,3 1.5,2 1.3,3 0,3');

  const [inset] = offsetRegion([notchedSquare], -0.2);

  expect(polygonContains(inset, [1.5, 1.81])).toBe(false);
  expect(polygonContains(inset, [1.5, 1.79])).toBe(true);
});

it('offsetRegion drops an edge that is shorter than the inset', () => {
  const chamferedSquare = parsePolygon('0,0 3,0 3,2.9 2.9,3 0,3');

  expect(offsetRegion([chamferedSquare], -0.5).map(computeSignedArea)).toEqual([4]);
});

it('offsetRegion shrinks a hole for a positive distance', () => {
  const region = subtractPolygons([SQUARE], [createRectangle(1, 1, 2, 2)]);

  expect(offsetRegion(region, 0.25).map(computeSignedArea)).toEqual([12.25, -0.25]);
});

describe('isPolygonInside', () => {
  it('accepts a polygon that shares part of the boundary', () => {
    expect(isPolygonInside(createRectangle(1, 1, 3, 2), SQUARE)).toBe(true);
  });

  it('accepts an overshoot of half a millimetre', () => {
    expect(isPolygonInside(createRectangle(1, 1, 3.0005, 2), SQUARE)).toBe(true);
  });

  it('rejects an overshoot of two millimetres', () => {
    expect(isPolygonInside(createRectangle(1, 1, 3.002, 2), SQUARE)).toBe(false);
  });

  it('rejects a polygon whose vertices are inside but whose edges span a concavity', () => {
    expect(isPolygonInside(BAR_ACROSS_U, U_SHAPE)).toBe(false);
  });
});
