import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import type { Assessment } from '@/domain/records';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestAssessment, createTestCircle, createTestCrossSection } from '@/testing/records';

import { compareMetrics } from './compareMetrics';

function findComparison(
  label: string,
  earlier: Partial<Assessment>,
  later: Partial<Assessment>,
  units = UNIT_FORMATTERS.metric,
) {
  return compareMetrics(createTestFinalAssessment(earlier), createTestFinalAssessment(later), units)
    .flatMap(({ comparisons }) => comparisons)
    .find((comparison) => comparison.label === label);
}

it('reports the difference between the displayed safety factors', () => {
  expect(findComparison('Safety factor', { safetyFactor: 1.511 }, { safetyFactor: 1.259 })).toEqual(
    {
      label: 'Safety factor',
      earlierText: '1.51',
      laterText: '1.25',
      change: { text: '−0.26', trend: 'worse' },
    },
  );
});

it('reports the difference between the displayed sizes', () => {
  expect(findComparison('DBH, cm', { dbhCm: 70.4 }, { dbhCm: 71.6 })).toMatchObject({
    earlierText: '70',
    laterText: '72',
    change: { text: '+2' },
  });
});

it('gives a relative change below 1% a decimal', () => {
  expect(findComparison('Wind load, kN', {}, { crownWidthXM: 10.04 })?.change?.text).toBe('+0.4%');
});

it('compares decay at one height when the weakest section has moved', () => {
  const createSection = (heightM: number, cavityRadiusM: number) =>
    createTestCrossSection({ heightM, decayPolygons: [createTestCircle(cavityRadiusM)] });
  const comparison = findComparison(
    'Decayed area',
    { crossSections: [createSection(1, 0.15), createSection(1.3, 0.21)] },
    { crossSections: [createSection(1, 0.24), createSection(1.3, 0.21)] },
  );

  // (0.15 / 0.3)² and (0.24 / 0.3)²
  expect(comparison).toMatchObject({ earlierText: '25%', laterText: '64%' });
});

it('has no earlier modulus for a section that was not measured before', () => {
  const crossSections = [createTestCrossSection({ heightM: 0.3 })];

  expect(findComparison('Modulus, m³', {}, { crossSections })?.earlierText).toBeNull();
});

it('reports a load as a relative change', () => {
  expect(findComparison('Wind load, kN', {}, { crownWidthXM: 9 })?.change).toEqual({
    text: '−10%',
    trend: 'better',
  });
});

it('converts a change to imperial units', () => {
  const comparison = findComparison('DBH, in', {}, { dbhCm: 65.08 }, UNIT_FORMATTERS.imperial);

  expect(comparison?.change?.text).toBe('+2.0');
});

it('shows a change of wind speed below 1 m/s', () => {
  expect(findComparison('Wind speed, m/s', {}, { windSpeed: 25.4 })?.change?.text).toBe('+0.4');
});

it('reports the difference between the displayed wind speeds', () => {
  expect(
    findComparison(
      'Wind speed, mph',
      { windSpeed: 28 },
      { windSpeed: 29 },
      UNIT_FORMATTERS.imperial,
    ),
  ).toMatchObject({ earlierText: '62.6', laterText: '64.9', change: { text: '+2.3' } });
});

it('reports no change when one assessment lacks the metric', () => {
  expect(findComparison('DBH, cm', { dbhCm: null }, {})?.change).toBeNull();
});

it('reports a decline in vitality as worse', () => {
  const { health } = createTestAssessment();
  const comparison = findComparison(
    'Vitality',
    { health: { ...health, vitality: 'good' } },
    { health: { ...health, vitality: 'fair' } },
  );

  expect(comparison?.change).toEqual({ text: 'Lower', trend: 'worse' });
});
