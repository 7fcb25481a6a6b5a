import { range } from 'd3-array';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';

import { layOutHistoryChart } from './historyChartLayout';

const AREA = { left: 0, right: 300, top: 0, bottom: 150 };
const assessment = createTestFinalAssessment();

function layOutDates(timestamps: string[]) {
  const series = timestamps.map((timestamp) => ({
    assessment,
    date: new Date(timestamp),
    value: 2,
    text: '2.00',
  }));
  return layOutHistoryChart(series, 'safetyFactor', AREA);
}

it('spaces points in proportion to the time between them', () => {
  const [first, second, third] = layOutDates(['2020-01-01', '2021-01-01', '2024-01-01']).points;

  expect((third.x - second.x) / (second.x - first.x)).toBeCloseTo(3, 1);
});

it('centres a single point', () => {
  expect(layOutDates(['2027-01-09T10:00']).points[0].x).toBe(150);
});

it('separates two points of the same day', () => {
  const [first, second] = layOutDates(['2027-01-09T10:00', '2027-01-09T10:20']).points;

  expect(second.x - first.x).toBeGreaterThan(48);
});

it('labels the axis of a single day with its date', () => {
  const { xTicks } = layOutDates(['2027-01-09T10:00', '2027-01-09T10:20']);

  expect(xTicks.map(({ label }) => label)).toEqual(['9 Jan 2027']);
});

it('labels only as many of thirty points as fit', () => {
  const { labelledPoints } = layOutDates(range(1997, 2027).map((year) => `${year}-06-01`));

  expect(labelledPoints.map(({ date }) => date.getFullYear())).toEqual([
    2026, 2020, 2014, 2008, 2002,
  ]);
});
