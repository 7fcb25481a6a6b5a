import { createCircle, createEllipse } from '@/domain/geometry/shapes';
import { createArc, createRectangle, parsePolygon } from '@/domain/geometry/testing/shapes';
import { rotatePolygon } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';

import { analyseSection } from './analyseSection';

function analyseRoundStem(decayPolygons: Polygon[], barkThicknessCm = 0) {
  return analyseSection({ outline: createCircle(0.3), decayPolygons, barkThicknessCm });
}

it('reports no decay and no wall for a solid section', () => {
  expect(analyseRoundStem([])).toMatchObject({
    decayFraction: 0,
    strengthLossFraction: 0,
    thinnestWallCm: null,
    pieceCount: 1,
  });
});

it('lists 8 bearings 45° apart, starting along the short axis of an ellipse', () => {
  const outline = rotatePolygon(createEllipse(0.4, 0.2), -20);

  const { directions } = analyseSection({ outline, decayPolygons: [] });

  expect(directions.map(({ bearingDeg }) => bearingDeg)).toEqual([
    20, 65, 110, 155, 200, 245, 290, 335,
  ]);
});

describe('a centred cavity of 80% of the radius', () => {
  const analysis = analyseRoundStem([createCircle(0.24)]);

  it('takes 0.8² of the area', () => {
    expect(analysis.decayFraction).toBeCloseTo(0.64, 4);
  });

  it('takes 0.8⁴ of the strength', () => {
    expect(analysis.strengthLossFraction).toBeCloseTo(0.4096, 4);
  });

  it('leaves a wall of 20% of the radius', () => {
    expect(analysis.wallRatio).toBeCloseTo(0.2, 3);
  });
});

it('measures the wall on the side nearest to an eccentric cavity', () => {
  expect(analyseRoundStem([createCircle(0.1, [0.15, 0])]).thinnestWallCm).toBeCloseTo(5, 1);
});

it.each(['0,0 1,0 1,1 0.5,0.6 0,1', '0,1 0.5,0.6 1,1 1,0 0,0'])(
  'measures the wall under the flute of the outline %s',
  (points) => {
    const { thinnestWallCm } = analyseSection({
      outline: parsePolygon(points),
      decayPolygons: [createRectangle(0.2, 0.2, 0.8, 0.5)],
    });

    expect(thinnestWallCm).toBeCloseTo(10);
  },
);

it('subtracts overlapping decay once when the polygons wind in opposite directions', () => {
  const decayPolygons = [createCircle(0.15), createCircle(0.15).reverse()];

  expect(analyseRoundStem(decayPolygons).decayFraction).toBeCloseTo(0.25, 4);
});

describe('a ring with t/R = 0.3 and a 90° opening whose vertices differ from the outline', () => {
  const analysis = analyseRoundStem([createCircle(0.21), [[0, 0], ...createArc(0.3, -45, 45)]]);

  it('keeps the strength of a 270° annular sector', () => {
    // In closed form for R = 1, I / c is least 13° off the axis: 0.2865 / 1.099, against π / 4.
    expect(1 - analysis.strengthLossFraction).toBeCloseTo(0.3319, 3);
  });

  it('is one piece around an open cavity', () => {
    expect(analysis).toMatchObject({ isCavityOpen: true, pieceCount: 1 });
  });
});

it('has no modulus when decay fills the outline', () => {
  expect(analyseRoundStem([createCircle(0.3)])).toMatchObject({
    areaM2: 0,
    sectionModulusM3: 0,
    decayFraction: 1,
    pieceCount: 0,
  });
});

it('bends separate pieces about their common centroid', () => {
  const { sectionModulusM3 } = analyseSection({
    outline: createRectangle(-0.3, -0.3, 0.3, 0.3),
    decayPolygons: [createRectangle(-0.1, -0.3, 0.1, 0.3), createRectangle(-0.3, -0.1, 0.3, 0.1)],
  });

  // Four 0.2 m squares, 0.2 m off each axis, are weakest along the diagonal.
  const secondMoment = 4 * (0.2 ** 4 / 12 + 0.2 ** 4);
  expect(sectionModulusM3).toBeCloseTo(secondMoment / (0.3 * Math.SQRT2), 6);
});

it('is no stronger than solid when decay removes a narrow buttress', () => {
  const { sectionModulusM3, solidSectionModulusM3 } = analyseSection({
    outline: [[0, 0.5], ...createArc(0.3, 3, 357)],
    decayPolygons: [[[0, 0.5], ...createArc(0.3, -3, 3)]],
  });

  expect(sectionModulusM3).toBe(solidSectionModulusM3);
});

describe('2 cm of bark on a 60 cm stem', () => {
  it('leaves the modulus of a 56 cm stem', () => {
    expect(analyseRoundStem([], 2).sectionModulusM3).toBeCloseTo((Math.PI * 0.28 ** 3) / 4, 4);
  });

  it('is not counted as wall', () => {
    expect(analyseRoundStem([createCircle(0.2)], 2).thinnestWallCm).toBeCloseTo(8, 1);
  });

  it('leaves no wall where decay reaches it', () => {
    expect(analyseRoundStem([createCircle(0.1, [0.19, 0])], 2).thinnestWallCm).toBe(0);
  });
});
