import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';
import { createTestMeasurement } from '@/domain/measurements/testing/measurements';
import { UNIT_FORMATTERS } from '@/domain/units';
import { createTestCircle, createTestCrossSection, TEST_TIMESTAMP } from '@/testing/records';

import { buildHistorySeries } from './historySeries';

const { metric, imperial } = UNIT_FORMATTERS;

it('orders points by date', () => {
  const finals = [
    createTestFinalAssessment({ heightM: 22, finalisedAt: '2027-01-09T10:00:00.000Z' }),
    createTestFinalAssessment({ heightM: 21, finalisedAt: '2025-03-12T10:00:00.000Z' }),
  ];

  expect(buildHistorySeries(finals, 'height', metric).map(({ value }) => value)).toEqual([21, 22]);
});

it('converts values to the units of the user', () => {
  const finals = [createTestFinalAssessment({ dbhCm: 50.8 })];

  expect(buildHistorySeries(finals, 'dbh', imperial)).toMatchObject([
    { value: 20, text: '20.0 in' },
  ]);
});

it('plots measured decay as a percentage', () => {
  const section = createTestCrossSection({
    decayPolygons: [createTestCircle(0.15)],
    decayMeasuredAt: TEST_TIMESTAMP,
  });
  const finals = [createTestFinalAssessment({ crossSections: [section] })];

  expect(buildHistorySeries(finals, 'decay', metric)[0].value).toBeCloseTo(25, 1);
});

it('plots the decay of a section that does not govern', () => {
  const crossSections = [
    createTestCrossSection({ heightM: 0.3 }),
    createTestCrossSection({
      decayPolygons: [createTestCircle(0.12)],
      decayMeasuredAt: TEST_TIMESTAMP,
    }),
  ];
  const finals = [createTestFinalAssessment({ crossSections })];

  expect(buildHistorySeries(finals, 'decay', metric)).toMatchObject([{ text: '16%' }]);
});

it('does not plot a section that was assumed solid as zero decay', () => {
  expect(buildHistorySeries([createTestFinalAssessment()], 'decay', metric)).toEqual([]);
});

describe('a carried-over value', () => {
  function createHollowFinal(cavityRadiusM: number, isDecayCarriedOver: boolean) {
    const section = createTestCrossSection({
      decayPolygons: [createTestCircle(cavityRadiusM)],
      decayMeasuredAt: TEST_TIMESTAMP,
      isDecayCarriedOver,
    });
    return createTestFinalAssessment({ crossSections: [section] });
  }

  it('adds no point of DBH', () => {
    const finals = [false, true].map((isCarriedOver) =>
      createTestFinalAssessment({
        measurements: [{ ...createTestMeasurement('dbhCm', 60), isSelected: true, isCarriedOver }],
      }),
    );

    expect(buildHistorySeries(finals, 'dbh', metric)).toMatchObject([
      { assessment: { id: finals[0].id } },
    ]);
  });

  it('adds no point of decay', () => {
    const finals = [createHollowFinal(0.15, false), createHollowFinal(0.15, true)];

    expect(buildHistorySeries(finals, 'decay', metric)).toMatchObject([
      { assessment: { id: finals[0].id } },
    ]);
  });

  it('adds a point of decay that was enlarged without being confirmed', () => {
    const finals = [createHollowFinal(0.15, false), createHollowFinal(0.24, true)];

    expect(buildHistorySeries(finals, 'decay', metric)).toMatchObject([
      { text: '25%' },
      { text: '64%' },
    ]);
  });
});
