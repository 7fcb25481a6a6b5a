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

it('gives the decayed area of the weakest section, not of a wider and more decayed one', () => {
  const crossSections = [
    createTestCrossSection({
      outline: createTestCircle(0.3),
      decayPolygons: [createTestCircle(0.15)],
    }),
    createTestCrossSection({
      heightM: 0.3,
      outline: createTestCircle(0.5),
      decayPolygons: [createTestCircle(0.3)],
    }),
  ];

  expect(findComparison('Decayed area', {}, { crossSections })?.laterText).toBe('25%');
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
