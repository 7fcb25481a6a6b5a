import { trimDecayToOutline } from '@/domain/crossSection/decayEdits';
import { createSectionWithTomogram } from '@/domain/crossSection/testing/sections';
import { moveTomogram } from '@/domain/crossSection/tomogramEdits';
import type { Point } from '@/domain/geometry/types';
import { createTestCircle } from '@/testing/records';

import { isDecayAtTomogramEdge, isTomogramOutsideOutline } from './coverage';
import { createHollowField, createTestTomographyFile } from './testing/tomograms';

/** The points end 3 cm inside the test outline, as a tomograph's sensors do. */
const SAMPLING = { radiusM: 0.27 };
const EAST_CAVITY_FILE = createTestTomographyFile(createHollowField(0.15, [0.15, 0]), SAMPLING);

function drawOpening(center: Point) {
  const decayPolygons = [createTestCircle(0.06, center)];
  return trimDecayToOutline(createSectionWithTomogram(EAST_CAVITY_FILE, { decayPolygons }));
}

describe('isDecayAtTomogramEdge', () => {
  it('is true for decay that reaches the outermost points', () => {
    expect(isDecayAtTomogramEdge(createSectionWithTomogram(EAST_CAVITY_FILE))).toBe(true);
  });

  it('is false for decay inside a ring of sound points', () => {
    const file = createTestTomographyFile(createHollowField(0.24), SAMPLING);

    expect(isDecayAtTomogramEdge(createSectionWithTomogram(file))).toBe(false);
  });

  it('is false once the opening is drawn', () => {
    expect(isDecayAtTomogramEdge(drawOpening([0.28, 0]))).toBe(false);
  });

  it('stays true when an opening is drawn elsewhere', () => {
    expect(isDecayAtTomogramEdge(drawOpening([-0.28, 0]))).toBe(true);
  });
});

describe('isTomogramOutsideOutline', () => {
  const section = createSectionWithTomogram(EAST_CAVITY_FILE);

  it('is false for a centred tomogram', () => {
    expect(isTomogramOutsideOutline(section)).toBe(false);
  });

  it('is true for a tomogram that is a third of the radius off centre', () => {
    expect(isTomogramOutsideOutline(moveTomogram(section, [0.1, 0], 0))).toBe(true);
  });
});
