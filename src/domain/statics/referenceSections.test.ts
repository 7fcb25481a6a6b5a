/**
 * Pilkey is W. D. Pilkey, Analysis and Design of Elastic Beams (2002), and Peery is D. J. Peery,
 * Aircraft Structures (1950), both as quoted in the validation tests of sectionproperties.
 */
import { subtractPolygons } from '@/domain/geometry/clipping';
import { orientCounterClockwise } from '@/domain/geometry/polygon';
import { createCircle, createEllipse } from '@/domain/geometry/shapes';
import { createArc, createRectangle, parsePolygon } from '@/domain/geometry/testing/shapes';
import { rotatePolygon, translatePolygon } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';

import { computeDirectionalModuli, createModulusFunction } from './sectionModulus';
import { computeSectionProperties } from './sectionProperties';

function measureSection(outline: Polygon, holes: Polygon[]) {
  const region = subtractPolygons([orientCounterClockwise(outline)], holes);
  const { area, centroid, ixx, iyy, ixy } = computeSectionProperties(region);
  const computeModulus = createModulusFunction(region);
  const mohrRadius = Math.hypot((ixx - iyy) / 2, ixy);
  return {
    area,
    centroidX: centroid[0],
    centroidY: centroid[1],
    ixx,
    iyy,
    ixy,
    maxPrincipalMoment: (ixx + iyy) / 2 + mohrRadius,
    minPrincipalMoment: (ixx + iyy) / 2 - mohrRadius,
    modulusAboutX: computeModulus(0),
    modulusAboutY: computeModulus(90),
    minModulus: computeDirectionalModuli(region)[0].sectionModulusM3,
  };
}

type Figures = ReturnType<typeof measureSection>;

interface ReferenceCase {
  source: string;
  outline: Polygon;
  holes?: Polygon[];
  expected: Partial<Figures>;
  relativeTolerance: number;
}

const REFERENCE_CASES: ReferenceCase[] = [
  {
    source: 'Pilkey, example 1.1 (angle)',
    outline: parsePolygon('-0.05,-2 0.05,-2 0.05,-0.05 1,-0.05 1,0.05 -0.05,0.05'),
    expected: {
      area: 0.3,
      centroidX: 0.1663,
      centroidY: -0.6663,
      ixx: 0.1336,
      iyy: 0.0252,
      ixy: 0.0332,
      maxPrincipalMoment: 0.143,
      minPrincipalMoment: 0.0158,
    },
    relativeTolerance: 0.003,
  },
  {
    source: 'Pilkey, example B.1 (elliptical tube, which the book models with splines)',
    outline: createEllipse(8.5, 5.5),
    holes: [createEllipse(7.5, 4.5)],
    expected: {
      area: 41.38626,
      ixx: 580.42697,
      iyy: 1180.3312,
      modulusAboutX: 105.54076,
      modulusAboutY: 138.86247,
    },
    relativeTolerance: 0.02,
  },
  {
    source: 'Pilkey, example B.2 (channel)',
    outline: parsePolygon('-0.5,-9.5 8,-9.5 8,-8.5 0.5,-8.5 0.5,8.5 8,8.5 8,9.5 -0.5,9.5'),
    expected: {
      area: 34,
      centroidX: 1.875,
      ixx: 1787.83333,
      iyy: 223.30208,
      modulusAboutX: 188.19298,
      modulusAboutY: 36.45748,
    },
    relativeTolerance: 1e-5,
  },
  {
    source: 'Pilkey, example B.3 (angle)',
    outline: parsePolygon(
      '-0.375,-0.375 5.625,-0.375 5.625,0.375 0.375,0.375 0.375,7.625 -0.375,7.625',
    ),
    expected: {
      area: 9.9375,
      centroidX: 1.18868,
      centroidY: 2.18868,
      ixx: 63.42455,
      iyy: 30.72142,
      ixy: -25.85377,
      maxPrincipalMoment: 77.66369,
      minPrincipalMoment: 16.48228,
    },
    relativeTolerance: 1e-5,
  },
  {
    source: 'Pilkey, example B.4 (circular tube)',
    outline: translatePolygon(createArc(8.625, 0, 359), [0, 8]),
    holes: [translatePolygon(createArc(7.375, 0, 359), [0, 8])],
    expected: {
      area: 62.83182,
      centroidY: 8,
      ixx: 2022.8889,
      iyy: 2022.88907,
      modulusAboutX: 234.53784,
      modulusAboutY: 234.53789,
    },
    relativeTolerance: 0.001,
  },
  {
    source: 'Pilkey, example B.7 (120° arc, like the shell of an open cavity)',
    outline: [...createArc(15.75, -60, 60), ...createArc(16.25, -60, 60).reverse()],
    expected: {
      area: 16.75516,
      centroidY: 13.23297,
      ixx: 98.18931,
      iyy: 1258.15764,
      modulusAboutX: 18.32584,
      modulusAboutY: 89.40279,
    },
    relativeTolerance: 0.0005,
  },
  {
    source: 'Peery, section 6.2, example 1 (I-section)',
    outline: parsePolygon(
      '-1.5,-3 1.5,-3 1.5,-2 0.5,-2 0.5,2 1.5,2 1.5,3 -1.5,3 -1.5,2 -0.5,2 -0.5,-2 -1.5,-2',
    ),
    expected: { ixx: 43.3 },
    relativeTolerance: 0.001,
  },
  {
    source: 'Peery, section 7.2, example 1 (Z-section)',
    outline: parsePolygon('-1,-6 5,-6 5,-4 1,-4 1,6 -5,6 -5,4 -1,4'),
    expected: {
      ixx: 693.3,
      iyy: 173.3,
      ixy: -240,
      maxPrincipalMoment: 787,
      minPrincipalMoment: 79.5,
    },
    relativeTolerance: 0.001,
  },
  {
    source: 'a finite element result of sectionproperties 3.0.2',
    outline: parsePolygon(
      '-10,0 110,0 100,10 55,10 55,90 100,90 110,100 110,110 -10,110 -10,100 0,90 45,90 45,10 -10,10',
    ),
    expected: {
      area: 4250,
      centroidX: 49.33333,
      centroidY: 65.01961,
      ixx: 7705415,
      iyy: 3842278,
      ixy: 165472.2,
      modulusAboutX: 118509.1,
      modulusAboutY: 63334.25,
      maxPrincipalMoment: 7712490,
      minPrincipalMoment: 3835203,
    },
    relativeTolerance: 1e-6,
  },
  {
    source: 'the closed form πR³/4 (solid circle)',
    outline: createCircle(0.3),
    expected: { minModulus: 0.02120575 },
    relativeTolerance: 0.001,
  },
  {
    source: 'the closed form πR³(1 − 0.7⁴)/4 (ring with t/R = 0.3)',
    outline: createCircle(0.3),
    holes: [createCircle(0.21)],
    expected: { minModulus: 0.01611425 },
    relativeTolerance: 0.001,
  },
  {
    source: 'the parallel axis theorem (eccentric cavity, rotated 22.5°)',
    outline: createCircle(0.3),
    holes: [rotatePolygon(createCircle(0.18, [0.105, 0]), 22.5)],
    expected: { minModulus: 0.01053798 },
    relativeTolerance: 0.001,
  },
  {
    source: 'the closed form πab²/4 (2:1 ellipse, rotated 22.5°)',
    outline: rotatePolygon(createEllipse(0.4, 0.2), 22.5),
    expected: { minModulus: 0.01256637 },
    relativeTolerance: 0.001,
  },
  {
    source: 'the closed form bh³/12 (square with two overlapping holes)',
    outline: createRectangle(-0.3, -0.3, 0.3, 0.3),
    holes: [createRectangle(-0.2, -0.1, 0.1, 0.1), createRectangle(-0.1, -0.1, 0.2, 0.1)],
    expected: { area: 0.28, ixx: 0.010533333333333, iyy: 0.009733333333333 },
    relativeTolerance: 1e-9,
  },
];

describe.each(REFERENCE_CASES)(
  '$source',
  ({ outline, holes = [], expected, relativeTolerance }) => {
    const figures = measureSection(outline, holes);

    it.each(Object.entries(expected))('%s is %d', (name, expectedValue) => {
      const relativeError = Math.abs(figures[name as keyof Figures] / expectedValue - 1);
      expect(relativeError).toBeLessThan(relativeTolerance);
    });
  },
);
