import { polygonArea, polygonCentroid } from 'd3-polygon';

import { findGeometryViolation } from '@/domain/assessment/findSectionViolations';
import { analyseSection } from '@/domain/statics/analyseSection';
import { findSizeMismatch } from '@/domain/tomography/placement';
import {
  createHollowField,
  createTestTomographyFile,
  GRADUAL_FIELD,
} from '@/domain/tomography/testing/tomograms';
import { createTestCircle, TEST_TIMESTAMP } from '@/testing/records';

import { createSectionWithTomogram, EDIT_TIMESTAMP } from './testing/sections';
import {
  detachTomogram,
  moveTomogram,
  removeTomogram,
  setTomogramReference,
  simplifyHull,
} from './tomogramEdits';

const NORTH_CAVITY_FILE = createTestTomographyFile(createHollowField(0.085, [0, 0.15]));
const DRAWN_DECAY = createTestCircle(0.03, [0, -0.2]);

describe('applyTomogram', () => {
  it('takes 0.8⁴ of the strength from a trunk that is 64% hollow', () => {
    const file = createTestTomographyFile(createHollowField(0.24), { stepM: 0.0025 });

    const { strengthLossFraction } = analyseSection(createSectionWithTomogram(file));

    expect(strengthLossFraction).toBeCloseTo(0.8 ** 4, 2);
  });

  it('records the 95th percentile as the reference of a mostly decayed section', () => {
    const { tomogram } = createSectionWithTomogram(
      createTestTomographyFile(createHollowField(0.24)),
    );

    expect(tomogram).toMatchObject({ reference: 'percentile95', isReferenceChoicePending: false });
  });

  it('requires a choice of reference when the decay is gradual', () => {
    const { tomogram } = createSectionWithTomogram(createTestTomographyFile(GRADUAL_FIELD));

    expect(tomogram).toMatchObject({ reference: 'median', isReferenceChoicePending: true });
  });

  it('requires no choice when the decay has a sharp edge', () => {
    expect(createSectionWithTomogram(NORTH_CAVITY_FILE).tomogram?.isReferenceChoicePending).toBe(
      false,
    );
  });

  it('counts a line of slow points as decay one grid step wide', () => {
    const file = createTestTomographyFile(
      (xM, yM) => (xM === 0 && Math.abs(yM) < 0.11 ? 400 : 1500),
      { stepM: 0.05 },
    );

    expect(createSectionWithTomogram(file).decayPolygons.map(polygonArea)).toEqual([
      expect.closeTo(0.25 * 0.05, 2),
    ]);
  });

  it('counts a single slow point as one grid cell of decay', () => {
    const file = createTestTomographyFile(createHollowField(0.01), { stepM: 0.05 });

    expect(createSectionWithTomogram(file).decayPolygons.map(polygonArea)).toEqual([
      expect.closeTo(0.05 ** 2, 3),
    ]);
  });

  it('flags a file that is slow throughout', () => {
    expect(
      createSectionWithTomogram(createTestTomographyFile(() => 550)).tomogram?.isSlowThroughout,
    ).toBe(true);
  });

  it('dates a sound section, so that it is no longer assumed solid', () => {
    const section = createSectionWithTomogram(createTestTomographyFile(() => 1500));

    expect(section).toMatchObject({ decayPolygons: [], decayMeasuredAt: EDIT_TIMESTAMP });
  });

  it('centres a file with another origin on the outline', () => {
    const file = createTestTomographyFile(createHollowField(0.085, [0, 0.15]), { center: [4, 7] });

    const [decay] = createSectionWithTomogram(file).decayPolygons;

    expect(polygonCentroid(decay)).toEqual([expect.closeTo(0), expect.closeTo(0.15)]);
  });

  it('does not move a file that lies inside the outline', () => {
    const file = createTestTomographyFile(createHollowField(0.085), {
      radiusM: 0.25,
      center: [0.04, 0],
    });

    const [decay] = createSectionWithTomogram(file).decayPolygons;

    expect(polygonCentroid(decay)).toEqual([expect.closeTo(0.04), expect.closeTo(0)]);
  });

  it('trims a hull that crosses the outline', () => {
    const file = createTestTomographyFile(createHollowField(0.15, [0.25, 0]), { radiusM: 0.32 });

    expect(findGeometryViolation(createSectionWithTomogram(file))).toBeNull();
  });

  it('rejects coordinates in centimetres', () => {
    const file = createTestTomographyFile(createHollowField(10), { radiusM: 30, stepM: 1 });

    expect(() => createSectionWithTomogram(file)).toThrow('sizeMismatch');
  });

  it('reports both sizes of a file that covers part of the outline', () => {
    const file = createTestTomographyFile(createHollowField(0.05), { radiusM: 0.15 });

    expect(findSizeMismatch(createSectionWithTomogram(file))).toEqual({
      tomogramDiameterCm: expect.closeTo(30, 0),
      outlineDiameterCm: expect.closeTo(60, 0),
    });
  });

  it('replaces the decay of an earlier file and keeps drawn decay', () => {
    const section = createSectionWithTomogram(NORTH_CAVITY_FILE, { decayPolygons: [DRAWN_DECAY] });

    const { decayPolygons } = createSectionWithTomogram(
      createTestTomographyFile(() => 1500),
      section,
    );

    expect(decayPolygons).toEqual([DRAWN_DECAY]);
  });

  it('dates the decay anew when it replaces a carried-over file', () => {
    const carriedSection = {
      ...createSectionWithTomogram(NORTH_CAVITY_FILE),
      isDecayCarriedOver: true,
      decayMeasuredAt: TEST_TIMESTAMP,
    };

    expect(createSectionWithTomogram(NORTH_CAVITY_FILE, carriedSection)).toMatchObject({
      isDecayCarriedOver: false,
      decayMeasuredAt: EDIT_TIMESTAMP,
    });
  });
});

describe('tomogram edits', () => {
  const section = createSectionWithTomogram(NORTH_CAVITY_FILE);

  it('moves decay from north to east with a 90° rotation', () => {
    const { decayPolygons } = moveTomogram(section, [0, 0], 90);

    expect(polygonCentroid(decayPolygons[0])).toEqual([expect.closeTo(0.15), expect.closeTo(0)]);
  });

  it('blocks Compute when the decay is moved off the outline', () => {
    const movedSection = moveTomogram(section, [1, 0], 0);

    expect(findGeometryViolation(movedSection)?.code).toBe('decayOutsideOutline');
  });

  it('resolves a pending choice when a reference is set', () => {
    const file = createTestTomographyFile(GRADUAL_FIELD);

    const { tomogram } = setTomogramReference(createSectionWithTomogram(file), file, {
      reference: 'typed',
      referenceVelocityMs: 1500,
    });

    expect(tomogram?.isReferenceChoicePending).toBe(false);
  });

  it('returns the section to assumed solid when its file is removed', () => {
    expect(removeTomogram(section)).toMatchObject({
      decayPolygons: [],
      decayMeasuredAt: null,
      tomographyFileKey: null,
    });
  });

  it('keeps the decay when its file is detached', () => {
    expect(detachTomogram(section)).toMatchObject({
      decayPolygons: section.decayPolygons,
      tomogram: null,
    });
  });

  it('reduces a 5,000-vertex hull to what a record can hold', () => {
    const hull = Array.from({ length: 5000 }, (_, index): [number, number] => {
      const angleRad = (2 * Math.PI * index) / 5000;
      return [Math.cos(angleRad), Math.sin(angleRad)];
    });

    expect(simplifyHull(hull).length).toBeLessThan(256);
  });
});
