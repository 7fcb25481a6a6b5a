import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestCrossSection } from '@/testing/records';

import { suggestWallEntry, validateWallEntries, type WallEntry } from './wallEntries';

const NORTH_ENTRY = { bearingDeg: 0, thicknessCm: 10 };

function validateAfterNorth(entry: WallEntry) {
  return validateWallEntries(
    [NORTH_ENTRY, entry],
    createTestCrossSection(),
    UNIT_FORMATTERS.metric,
  );
}

describe('validateWallEntries', () => {
  it('ignores an entry without a thickness', () => {
    expect(validateAfterNorth({ bearingDeg: 90, thicknessCm: null })).toEqual({
      readings: [NORTH_ENTRY],
      errors: [undefined, undefined],
    });
  });

  it.each([
    [null, 10, 'Enter a bearing'],
    [400, 10, 'Enter a bearing'],
    [360, 10, 'already has a reading'],
    [90, -1, 'thinner than 0'],
    [90, 31, 'only 30 cm deep'],
  ])('rejects bearingDeg %s with thicknessCm %s', (bearingDeg, thicknessCm, expectedError) => {
    expect(validateAfterNorth({ bearingDeg, thicknessCm }).errors[1]).toContain(expectedError);
  });
});

describe('suggestWallEntry', () => {
  it('suggests the middle of the widest gap, across north', () => {
    const entries = [100, 180, 280].map((bearingDeg) => ({ bearingDeg, thicknessCm: 10 }));

    expect(suggestWallEntry(entries).bearingDeg).toBe(10);
  });

  it('suggests north when there is no entry', () => {
    expect(suggestWallEntry([]).bearingDeg).toBe(0);
  });
});
