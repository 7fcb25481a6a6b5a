import { range } from 'd3-array';

import { createTestFinalAssessment } from '@/domain/assessment/testing/assessments';

import { layOutHistoryChart } from './historyChartLayout';

const AREA = { left: 0, right: 300, top: 0, bottom: 150 };
const assessment = createTestFinalAssessment();

const THIRTY_YEARS = range(1997, 2027).map((year) => `${year}-06-01`);

function layOutDates(timestamps: string[], getValue = (_index: number) => 2) {
  const series = timestamps.map((timestamp, index) => ({
    assessment,
    date: new Date(timestamp),
    value: getValue(index),
    text: getValue(index).toFixed(2),
    carriedOverFrom: null,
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
  const { labels } = layOutDates(THIRTY_YEARS);

  expect(labels.map(({ point }) => point.date.getFullYear())).toEqual([
    2026, 2020, 2014, 2008, 2002,
  ]);
});

it('labels the latest of thirty falling points beside its marker', () => {
  const [{ point, x, y }] = layOutDates(THIRTY_YEARS, (index) => 3.2 - index * 0.08).labels;

  expect(point).toMatchObject({ text: '0.88', y });
  expect(x).toBeGreaterThan(point.x);
});

it('puts the latest label beside its point after a steep drop', () => {
  const { labels, points } = layOutDates(['2021-05-04', '2027-01-08', '2027-01-09'], (index) =>
    index < 2 ? 1.95 : 1.3,
  );

  expect(labels[0]).toMatchObject({ point: points[2], y: points[2].y });
});
