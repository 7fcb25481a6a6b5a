import { UNIT_FORMATTERS } from '@/domain/units';

import { findScaleError, getScaleDistanceM } from './photoScale';

it.each([
  ['a shot without an angle', { slopeDistanceM: 2 }, 2],
  ['a shot at 60°', { slopeDistanceM: 2, inclinationDeg: 60 }, 1],
  ['a shot that the instrument has levelled', { slopeDistanceM: 2, horizontalDistanceM: 1.9 }, 1.9],
])('takes the level distance of %s', (_, reading, expectedM) => {
  expect(getScaleDistanceM(reading)).toBeCloseTo(expectedM);
});

it.each([
  ['a height', { heightM: 21 }],
  ['a line between two targets', { horizontalDistanceM: 2, isMissingLine: true } as const],
])('takes no distance from %s', (_, reading) => {
  expect(getScaleDistanceM(reading)).toBeNull();
});

it('gives the limits in inches to an imperial user', () => {
  expect(findScaleError('distance', 7, UNIT_FORMATTERS.imperial)).toBe(
    'Enter a distance from 19.7 in to 236.2 in',
  );
});
