import { polygonCentroid } from 'd3-polygon';

import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import type { Polygon } from '@/domain/geometry/types';
import type { ExtractedSection } from '@/domain/pointCloud/types';
import type { CrossSection } from '@/domain/records';
import {
  createHollowField,
  createTestTomographyFile,
  GRADUAL_FIELD,
} from '@/domain/tomography/testing/tomograms';
import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { editOutline, replaceOutline } from './outlineEdits';
import { applyExtractedSection } from './scannedSection';
import { createSectionWithTomogram, EDIT_TIMESTAMP } from './testing/sections';
import { setTomogramReference } from './tomogramEdits';

const SQUARE: Polygon = [
  [0, 0],
  [1, 0],
  [1, 1],
  [0, 1],
];
const SCAN_SOURCE = { id: 'new-section', scanId: 'scan', measuredAt: EDIT_TIMESTAMP };
const DRAWN_SECTION = createTestCrossSection({ decayPolygons: [createTestCircle(0.1, [0.1, 0])] });
const GRADUAL_FILE = createTestTomographyFile(GRADUAL_FIELD);
const IMPORTED_SECTION = createSectionWithTomogram(
  createTestTomographyFile(createHollowField(0.105, [0.1, 0])),
);

function replaceWith(section: CrossSection, outline: Polygon) {
  return replaceOutline(section, {
    outline,
    outlineSource: 'circle',
    outlineMeasuredAt: EDIT_TIMESTAMP,
  });
}

function createExtractedSection(heightM: number, outlines: Polygon[]): ExtractedSection {
  const stems = outlines.map((outline) => ({
    outline,
    coverage: 0.75,
    inferredEdgeIndices: [2],
    needsReview: false,
  }));
  return {
    heightM,
    originM: [0, 0, heightM],
    normal: [0, 0, 1],
    leanDeg: 0,
    slicePoints: [],
    stems,
  };
}

describe('replaceOutline', () => {
  it.each([
    ['drawn', DRAWN_SECTION],
    ['imported', IMPORTED_SECTION],
  ])('keeps %s decay at its offset from the centroid', (_, section) => {
    const { decayPolygons } = replaceWith(section, createTestCircle(0.32, [2, 3]));

    expect(polygonCentroid(decayPolygons[0])).toEqual([expect.closeTo(2.1), expect.closeTo(3)]);
  });

  it('marks the position of existing decay as unconfirmed', () => {
    expect(replaceWith(DRAWN_SECTION, createTestCircle(0.32)).isDecayPositionUnconfirmed).toBe(
      true,
    );
  });

  it('blocks Compute when drawn decay no longer fits', () => {
    expect(findGeometryViolation(replaceWith(DRAWN_SECTION, createTestCircle(0.15)))?.code).toBe(
      'decayOutsideOutline',
    );
  });

  it('restores imported decay that a mistyped outline had trimmed', () => {
    const mistypedSection = replaceWith(IMPORTED_SECTION, createTestCircle(0.03));

    const [decay] = replaceWith(mistypedSection, createTestCircle(0.3)).decayPolygons;

    expect(decay.flat()).toEqual(
      IMPORTED_SECTION.decayPolygons[0].flat().map((value) => expect.closeTo(value)),
    );
  });

  it('centres a tomogram that lay inside only a mistyped outline', () => {
    const file = createTestTomographyFile(createHollowField(0.105), { center: [0.15, 0] });
    const mistypedSection = createSectionWithTomogram(file, { outline: createTestCircle(0.9) });

    const [decay] = replaceWith(mistypedSection, createTestCircle(0.3)).decayPolygons;

    expect(polygonCentroid(decay)).toEqual([expect.closeTo(0), expect.closeTo(0)]);
  });

  it('requires the choice of reference that a mistyped outline had made unnecessary', () => {
    const mistypedSection = createSectionWithTomogram(GRADUAL_FILE, {
      outline: createTestCircle(0.9),
    });

    const { tomogram } = replaceWith(mistypedSection, createTestCircle(0.3));

    expect(tomogram?.isReferenceChoicePending).toBe(true);
  });

  it('does not ask again for a reference that the user has chosen', () => {
    const section = setTomogramReference(createSectionWithTomogram(GRADUAL_FILE), GRADUAL_FILE, {
      reference: 'median',
      referenceVelocityMs: GRADUAL_FILE.statistics.medianMs,
    });

    expect(replaceWith(section, createTestCircle(0.31)).tomogram?.isReferenceChoicePending).toBe(
      false,
    );
  });

  it('keeps imported decay on a blank sheet', () => {
    expect(replaceWith(IMPORTED_SECTION, []).decayPolygons).toEqual(IMPORTED_SECTION.decayPolygons);
  });

  it('dates a carried-over outline anew, but not its decay', () => {
    const section = { ...DRAWN_SECTION, isOutlineCarriedOver: true, isDecayCarriedOver: true };

    expect(replaceWith(section, createTestCircle(0.32))).toMatchObject({
      isOutlineCarriedOver: false,
      outlineMeasuredAt: EDIT_TIMESTAMP,
      isDecayCarriedOver: true,
    });
  });
});

describe('editOutline', () => {
  const [scannedSection] = applyExtractedSection(
    [],
    createExtractedSection(1, [SQUARE]),
    SCAN_SOURCE,
  );
  const [southWest, southEast, northEast, northWest] = SQUARE;

  it.each<[string, Polygon, number[]]>([
    ['a vertex is moved', [[-1, 0], southEast, northEast, northWest], [2]],
    ['a vertex is inserted before it', [southWest, [0.5, 0], southEast, northEast, northWest], [3]],
    ['it is split', [southWest, southEast, northEast, [0.5, 1], northWest], [2, 3]],
    ['a vertex before it is removed', [southWest, northEast, northWest], [1]],
  ])('follows an inferred edge when %s', (_, outline, expectedIndices) => {
    expect(editOutline(scannedSection, outline).extraction?.inferredEdgeIndices).toEqual(
      expectedIndices,
    );
  });

  it('marks the position of existing decay as unconfirmed', () => {
    expect(editOutline(DRAWN_SECTION, createTestCircle(0.32)).isDecayPositionUnconfirmed).toBe(
      true,
    );
  });

  it('keeps the original date of a carried-over outline', () => {
    expect(
      editOutline(createTestCrossSection({ isOutlineCarriedOver: true }), SQUARE),
    ).toMatchObject({
      isOutlineCarriedOver: true,
      outlineMeasuredAt: TEST_TIMESTAMP,
    });
  });
});

describe('applyExtractedSection', () => {
  it('inserts a new height in ascending order', () => {
    const sections = applyExtractedSection(
      [DRAWN_SECTION],
      createExtractedSection(0.3, [SQUARE]),
      SCAN_SOURCE,
    );

    expect(sections.map(({ heightM }) => heightM)).toEqual([0.3, 1]);
  });

  it('replaces the outline at an existing height and keeps its id, bark and decay', () => {
    const section = { ...DRAWN_SECTION, barkThicknessCm: 2 };

    expect(
      applyExtractedSection([section], createExtractedSection(1, [SQUARE]), SCAN_SOURCE),
    ).toMatchObject([
      { id: section.id, outline: SQUARE, barkThicknessCm: 2, decayPolygons: [expect.any(Array)] },
    ]);
  });

  it('changes nothing when the slice is too sparse', () => {
    expect(
      applyExtractedSection([DRAWN_SECTION], createExtractedSection(1, []), SCAN_SOURCE),
    ).toEqual([DRAWN_SECTION]);
  });

  it('takes the stem at stemIndex and records the stem count', () => {
    const extracted = createExtractedSection(1, [createTestCircle(0.2, [3, 0]), SQUARE]);

    expect(applyExtractedSection([], extracted, { ...SCAN_SOURCE, stemIndex: 1 })).toMatchObject([
      { outline: SQUARE, extraction: { stemCount: 2 } },
    ]);
  });
});
