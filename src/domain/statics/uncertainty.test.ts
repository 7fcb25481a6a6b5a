import { createMeasurement } from '@/domain/measurements/createMeasurement';
import { TEST_TIMESTAMP } from '@/testing/records';

import { computeUncertainty } from './uncertainty';

const CROWN = { heightM: 20, crownBaseM: 6, crownWidthM: 10 };
const SECTIONS = [{ heightM: 1, safetyFactor: 2 }];
const HEIGHT_READING = createMeasurement('heightM', {
  id: 'height',
  value: 20,
  uncertainty: 0.2,
  source: 'rangefinder',
  measuredAt: TEST_TIMESTAMP,
});

it('combines the default uncertainties as a root sum of squares', () => {
  // The moment is proportional to width · (19² − 5²). Height ±1 m changes it by 11.31%, crown base
  // ±0.6 m by 1.79% and width by 10%. Diameter ±2% changes the modulus by 6%. Together: 16.34%.
  expect(computeUncertainty(CROWN, SECTIONS, [])).toMatchObject({
    minSafetyFactor: expect.closeTo(2 / 1.1634, 3),
    maxSafetyFactor: expect.closeTo(2 * 1.1634, 3),
  });
});

it('uses the uncertainty that the selected measurement states', () => {
  expect(
    computeUncertainty(CROWN, SECTIONS, [{ ...HEIGHT_READING, isSelected: true }]).heightM,
  ).toBe(0.2);
});

it('ignores a measurement that is not selected', () => {
  expect(computeUncertainty(CROWN, SECTIONS, [HEIGHT_READING]).heightM).toBe(1);
});
