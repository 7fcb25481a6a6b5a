import {
  createMeasuredAssessment,
  createTestMeasurement,
} from '@/domain/measurements/testing/measurements';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCrossSection } from '@/testing/records';

import {
  describeBarkDeduction,
  describeMeasuredInputs,
  formatCriticalWind,
} from './describeInputs';

const { metric } = UNIT_FORMATTERS;

it('formatCriticalWind rounds down', () => {
  expect(formatCriticalWind(24.6, metric)).toBe('24 m/s');
});

it('describeMeasuredInputs gives the source and date of a value', () => {
  const details = { source: 'altimeter', measuredAt: '2026-03-12T12:00:00.000Z' } as const;
  const assessment = createMeasuredAssessment(createTestMeasurement('heightM', 20, details));

  expect(describeMeasuredInputs(assessment, metric)).toEqual([
    { label: 'Total height', value: '20.0 m', note: 'Altimeter · 12 Mar 2026' },
  ]);
});

it('describeMeasuredInputs marks the second crown width as used when it is the wider', () => {
  const assessment = createTestAssessment({ crownWidthXM: 8, crownWidthYM: 14 });

  expect(describeMeasuredInputs(assessment, metric).filter(({ note }) => note)).toMatchObject([
    { value: '14.0 m', note: 'Used for the wind load' },
  ]);
});

it.each([
  [[0, 0], 'Not deducted'],
  [[2, 0], 'Partly deducted'],
  [[2, 1], 'Deducted'],
])('describeBarkDeduction describes thicknesses of %j cm as "%s"', (thicknessesCm, expected) => {
  const sections = thicknessesCm.map((barkThicknessCm) =>
    createTestCrossSection({ barkThicknessCm }),
  );

  expect(describeBarkDeduction(sections, metric).value).toBe(expected);
});
