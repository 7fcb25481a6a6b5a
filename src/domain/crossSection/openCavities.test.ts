import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import { computeArea } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { analyseSection } from '@/domain/statics/analyseSection';
import { createTestCircle, createTestCrossSection } from '@/testing/records';

import { trimDecayToOutline } from './decayEdits';
import { editOutline, replaceOutline, setBarkThickness } from './outlineEdits';
import { EDIT_TIMESTAMP } from './testing/sections';
import { buildDecayFromWalls } from './wallThickness';

const QUADRANT: Polygon = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const OPEN_SECTION = trimDecayToOutline(createTestCrossSection({ decayPolygons: [QUADRANT] }));

function remeasureOutline(section: CrossSection, outline: Polygon) {
  return replaceOutline(section, {
    outline,
    outlineSource: 'drawn',
    outlineMeasuredAt: EDIT_TIMESTAMP,
  });
}

describe('a drawn open cavity', () => {
  it('reaches the bark of a trunk that has grown', () => {
    const section = remeasureOutline(OPEN_SECTION, createTestCircle(0.32, [2, 3]));

    expect(section.decayPolygons.map(computeArea)).toEqual([
      expect.closeTo((Math.PI * 0.32 ** 2) / 4, 3),
    ]);
  });

  it('stays open when the outline is dragged outwards', () => {
    const section = editOutline(OPEN_SECTION, createTestCircle(0.305));

    expect(analyseSection(section).isCavityOpen).toBe(true);
  });

  it('stays open on a grown trunk when one drilling of 0 cm is its opening', () => {
    const decayPolygons = buildDecayFromWalls(createTestCrossSection(), [
      { bearingDeg: 10, thicknessCm: 0 },
      { bearingDeg: 130, thicknessCm: 8 },
      { bearingDeg: 250, thicknessCm: 8 },
    ]);

    const section = editOutline(createTestCrossSection({ decayPolygons }), createTestCircle(0.31));

    expect(analyseSection(section).isCavityOpen).toBe(true);
  });

  it('stays open when less bark is deducted', () => {
    const decayPolygons = [createTestCircle(0.14, [0.15, 0])];

    const section = setBarkThickness(
      createTestCrossSection({ decayPolygons, barkThicknessCm: 2 }),
      0,
    );

    expect(analyseSection(section).isCavityOpen).toBe(true);
  });

  it('must be trimmed again after the outline is redrawn on a blank sheet', () => {
    const section = editOutline(remeasureOutline(OPEN_SECTION, []), createTestCircle(0.32));

    expect(findGeometryViolation(section)?.code).toBe('decayOutsideOutline');
  });

  it('loses no area to an outline that was mistyped too small', () => {
    const mistypedSection = remeasureOutline(OPEN_SECTION, createTestCircle(0.03));

    const section = trimDecayToOutline(remeasureOutline(mistypedSection, createTestCircle(0.3)));

    expect(analyseSection(section).decayFraction).toBeCloseTo(0.25, 3);
  });
});

it('does not extend a closed cavity when the trunk has grown', () => {
  const decayPolygons = [createTestCircle(0.29)];

  const section = editOutline(createTestCrossSection({ decayPolygons }), createTestCircle(0.32));

  expect(section.decayPolygons).toEqual(decayPolygons);
});
