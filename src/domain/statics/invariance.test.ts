import fc from 'fast-check';

import { intersectPolygons } from '@/domain/geometry/clipping';
import { createCircle } from '@/domain/geometry/shapes';
import { createFlutedOutline } from '@/domain/geometry/testing/shapes';
import { rotatePolygon, translatePolygon } from '@/domain/geometry/transforms';
import type { Point, Polygon } from '@/domain/geometry/types';
import { createTestAssessment, createTestCrossSection } from '@/testing/records';

import { computeAssessment } from './computeAssessment';
import type { SectionGeometry } from './types';

fc.configureGlobal({ seed: 1991, numRuns: 25 });

/** Unlike fc.double, which favours values near 0, this spreads values over the range. */
function generateNumber(min: number, max: number) {
  return fc.integer({ min: 0, max: 9973 }).map((step) => min + ((max - min) * step) / 9973);
}

/** Fluted, oval stems with bark and up to three cavities, some of them open. */
const sections = fc
  .record({
    radiusM: generateNumber(0.15, 1),
    fluteCount: fc.integer({ min: 1, max: 9 }),
    fluteDepth: generateNumber(0, 0.4),
    aspectRatio: generateNumber(1, 4),
    barkThicknessCm: fc.constantFrom(0, 1.5),
    cavityCenters: fc.array(fc.tuple(generateNumber(-1, 1), generateNumber(-1, 1)), {
      maxLength: 3,
    }),
  })
  .map(({ radiusM, fluteCount, fluteDepth, aspectRatio, barkThicknessCm, cavityCenters }) => {
    const outline = createFlutedOutline(radiusM, fluteCount, fluteDepth).map(([x, y]): Point => [
      x * aspectRatio,
      y,
    ]);
    const decayPolygons = cavityCenters.flatMap(([x, y]) =>
      intersectPolygons(createCircle(0.4 * radiusM, [x * radiusM, y * radiusM]), outline),
    );
    return { outline, decayPolygons, barkThicknessCm };
  });

function computeFactor(section: SectionGeometry) {
  const crossSections = [createTestCrossSection(section)];
  return computeAssessment(createTestAssessment({ crossSections })).safetyFactor;
}

function expectInvariance(section: SectionGeometry, transform: (polygon: Polygon) => Polygon) {
  const transformedFactor = computeFactor({
    ...section,
    outline: transform(section.outline),
    decayPolygons: section.decayPolygons.map(transform),
  });
  expect(Math.abs(transformedFactor / computeFactor(section) - 1)).toBeLessThan(0.001);
}

describe('the safety factor changes by under 0.1% when a section', () => {
  it('is moved as far as map coordinates go', () => {
    const offsets = fc.tuple(generateNumber(-1e7, 1e7), generateNumber(-1e7, 1e7));
    fc.assert(
      fc.property(sections, offsets, (section, offset) =>
        expectInvariance(section, (polygon) => translatePolygon(polygon, offset)),
      ),
    );
  });

  it('is rotated', () => {
    fc.assert(
      fc.property(sections, generateNumber(0, 360), (section, angleDeg) =>
        expectInvariance(section, (polygon) => rotatePolygon(polygon, angleDeg)),
      ),
    );
  });

  it('has its winding order reversed', () => {
    fc.assert(
      fc.property(sections, (section) =>
        expectInvariance(section, (polygon) => [...polygon].reverse()),
      ),
    );
  });

  it('repeats its closing vertex', () => {
    fc.assert(
      fc.property(sections, (section) =>
        expectInvariance(section, (polygon) => [...polygon, polygon[0]]),
      ),
    );
  });
});
