import { min } from 'd3-array';
import { scaleLinear, scaleTime, type ScaleLinear, type ScaleTime } from 'd3-scale';
import dayjs from 'dayjs';

import type { Tick } from '@/components/charts/ChartAxes';
import type { PlotArea } from '@/components/charts/plotArea';
import { formatDate } from '@/domain/dates';
import type { HistoryMetric, HistoryPoint } from '@/domain/history/historySeries';
import { clampNumber } from '@/domain/numbers';

/** Keeps the first and last markers and their labels inside the plot area. */
const HORIZONTAL_INSET = 26;
const TOP_INSET = 24;
const MAX_TIME_TICK_COUNT = 5;
const VALUE_TICK_COUNT = 4;
const LABEL_SIZE = { width: 48, height: 26 };
/** From a marker's centre up to its label's centre. */
export const LABEL_OFFSET = 16;
const TARGET_SIZE = { min: 16, max: 48 };

/** Always in view, so that all three status bands show. */
const SAFETY_FACTOR_RANGE = [0.6, 1.9];

export interface PlacedPoint extends HistoryPoint {
  x: number;
  y: number;
}

export interface HistoryChartLayout {
  points: PlacedPoint[];
  /** The points whose values fit without overlapping, preferring the latest. */
  labelledPoints: PlacedPoint[];
  xTicks: Tick[];
  yTicks: Tick[];
  scaleY: ScaleLinear<number, number>;
}

function getValueDomain(series: HistoryPoint[], metric: HistoryMetric): number[] {
  const values = series.flatMap(({ value }) => [value * 0.9, value * 1.02]);
  if (metric === 'safetyFactor') values.push(...SAFETY_FACTOR_RANGE);
  if (metric === 'decay') values.push(0, 10);
  return [Math.min(...values), Math.max(...values)];
}

/** Returns the coarsest format that still tells `dates` apart. */
function getTimeFormat(dates: Date[]): string {
  const startEvery = (unit: 'year' | 'month' | 'day'): boolean =>
    dates.every((date) => dayjs(date).startOf(unit).isSame(date));
  if (startEvery('year')) return 'YYYY';
  if (startEvery('month')) return 'MMM ’YY';
  return startEvery('day') ? 'D MMM' : 'HH:mm';
}

function listTimeTicks(scaleX: ScaleTime<number, number>): Tick[] {
  const [firstDate, lastDate] = scaleX.domain();
  if (dayjs(firstDate).isSame(lastDate, 'day')) {
    const position = (scaleX(firstDate) + scaleX(lastDate)) / 2;
    return [{ position, label: formatDate(firstDate.toISOString()) }];
  }
  const dates = scaleX.ticks(MAX_TIME_TICK_COUNT - 1);
  const stride = Math.ceil(dates.length / MAX_TIME_TICK_COUNT);
  const format = getTimeFormat(dates);
  return dates
    .filter((_, index) => index % stride === 0)
    .map((date) => ({ position: scaleX(date), label: dayjs(date).format(format) }));
}

/** Returns whether the label above `labelledPoint` would cover the marker of `point`. */
function isUnderLabel(point: PlacedPoint, labelledPoint: PlacedPoint): boolean {
  return (
    Math.abs(point.x - labelledPoint.x) < LABEL_SIZE.width / 2 &&
    Math.abs(point.y - (labelledPoint.y - LABEL_OFFSET)) < LABEL_SIZE.height / 2
  );
}

function selectLabelledPoints(points: PlacedPoint[]): PlacedPoint[] {
  const labelledPoints: PlacedPoint[] = [];
  for (const point of [...points].reverse()) {
    const overlapsLabel = labelledPoints.some(
      ({ x, y }) =>
        Math.abs(x - point.x) < LABEL_SIZE.width && Math.abs(y - point.y) < LABEL_SIZE.height,
    );
    const isLabelClear = !overlapsLabel && !points.some((other) => isUnderLabel(other, point));
    if (isLabelClear) labelledPoints.push(point);
  }
  return labelledPoints;
}

/** Returns the side of the point's touch target, which shrinks so as not to cover a neighbour. */
export function getTargetSize(point: PlacedPoint, points: PlacedPoint[]): number {
  const nearestDistance = min(
    points.filter((other) => other !== point),
    ({ x, y }) => Math.max(Math.abs(x - point.x), Math.abs(y - point.y)),
  );
  return clampNumber(nearestDistance ?? Infinity, TARGET_SIZE.min, TARGET_SIZE.max);
}

/** Positions a non-empty `series`, in date order, on a linear time axis. */
export function layOutHistoryChart(
  series: HistoryPoint[],
  metric: HistoryMetric,
  area: PlotArea,
): HistoryChartLayout {
  const scaleX = scaleTime(
    [series[0].date, series[series.length - 1].date],
    [area.left + HORIZONTAL_INSET, area.right - HORIZONTAL_INSET],
  );
  const scaleY = scaleLinear(getValueDomain(series, metric), [area.bottom, area.top + TOP_INSET]);
  const formatTick = scaleY.tickFormat(VALUE_TICK_COUNT);
  const points = series.map((point) => ({
    ...point,
    x: scaleX(point.date),
    y: scaleY(point.value),
  }));

  return {
    points,
    labelledPoints: selectLabelledPoints(points),
    xTicks: listTimeTicks(scaleX),
    yTicks: scaleY
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ position: scaleY(value), label: formatTick(value) })),
    scaleY,
  };
}
