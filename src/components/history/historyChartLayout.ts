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
const MARKER_RADIUS = 7;
const LABEL_HEIGHT = 10;
const LABEL_CHARACTER_WIDTH = 7.5;
/** From a marker's centre up to its label's centre. */
const LABEL_OFFSET = 16;
const MIN_LABEL_GAP = 14;
const TARGET_SIZE = { min: 16, max: 48 };

/** Always in view, so that all three status bands show. */
const SAFETY_FACTOR_RANGE = [0.6, 1.9];

export interface PlacedPoint extends HistoryPoint {
  x: number;
  y: number;
}

/** A point's text, centred on `x` and `y`. */
interface PointLabel {
  point: PlacedPoint;
  x: number;
  y: number;
}

export interface HistoryChartLayout {
  points: PlacedPoint[];
  /** The label of the latest point, and of the others that fit without overlapping. */
  labels: PointLabel[];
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

function getLabelWidth({ text }: HistoryPoint): number {
  return text.length * LABEL_CHARACTER_WIDTH;
}

function placeLabelAbove(point: PlacedPoint): PointLabel {
  return { point, x: point.x, y: point.y - LABEL_OFFSET };
}

function placeLabelBeside(point: PlacedPoint): PointLabel {
  return { point, x: point.x + MARKER_RADIUS + getLabelWidth(point) / 2, y: point.y };
}

function coversMarker(label: PointLabel, points: PlacedPoint[]): boolean {
  return points.some(
    ({ x, y }) =>
      Math.abs(x - label.x) < getLabelWidth(label.point) / 2 + MARKER_RADIUS &&
      Math.abs(y - label.y) < LABEL_HEIGHT / 2 + MARKER_RADIUS,
  );
}

/** Returns whether the line from `point` to `neighbour` runs through the label above `point`. */
function crossesLabelAbove(point: PlacedPoint, neighbour: PlacedPoint): boolean {
  const rise = point.y - neighbour.y;
  const run = Math.abs(neighbour.x - point.x);
  return rise > LABEL_OFFSET && (run / rise) * LABEL_OFFSET < getLabelWidth(point) / 2;
}

function hasRoomAbove(points: PlacedPoint[], index: number): boolean {
  const point = points[index];
  const neighbours = [points[index - 1], points[index + 1]].filter(Boolean);
  return (
    !coversMarker(placeLabelAbove(point), points) &&
    !neighbours.some((neighbour) => crossesLabelAbove(point, neighbour))
  );
}

function isTooClose(first: PointLabel, second: PointLabel): boolean {
  const meanWidth = (getLabelWidth(first.point) + getLabelWidth(second.point)) / 2;
  return (
    Math.abs(first.x - second.x) < meanWidth + MIN_LABEL_GAP &&
    Math.abs(first.y - second.y) < LABEL_HEIGHT + MIN_LABEL_GAP
  );
}

/** Returns `latestLabel` and, from later to earlier, the other labels that fit above their points. */
function selectLabels(points: PlacedPoint[], latestLabel: PointLabel): PointLabel[] {
  const labels = [latestLabel];
  const candidates = points.slice(0, -1).filter((_, index) => hasRoomAbove(points, index));
  for (const label of candidates.reverse().map(placeLabelAbove)) {
    if (!labels.some((other) => isTooClose(other, label))) labels.push(label);
  }
  return labels;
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
  const latestIndex = series.length - 1;
  const scaleY = scaleLinear(getValueDomain(series, metric), [area.bottom, area.top + TOP_INSET]);
  const formatTick = scaleY.tickFormat(VALUE_TICK_COUNT);
  const createScaleX = (rightInset: number): ScaleTime<number, number> =>
    scaleTime(
      [series[0].date, series[latestIndex].date],
      [area.left + HORIZONTAL_INSET, area.right - rightInset],
    );
  const placePoints = (scaleX: ScaleTime<number, number>): PlacedPoint[] =>
    series.map((point) => ({ ...point, x: scaleX(point.date), y: scaleY(point.value) }));

  // Where the latest label has no room above its point, the axis ends early to leave room beside it.
  const trialPoints = placePoints(createScaleX(HORIZONTAL_INSET));
  const fitsAbove = hasRoomAbove(trialPoints, latestIndex);
  const besideInset = getLabelWidth(series[latestIndex]) + 2 * MARKER_RADIUS;
  const scaleX = createScaleX(fitsAbove ? HORIZONTAL_INSET : besideInset);
  const placeLatestLabel = fitsAbove ? placeLabelAbove : placeLabelBeside;
  const points = placePoints(scaleX);

  return {
    points,
    labels: selectLabels(points, placeLatestLabel(points[latestIndex])),
    xTicks: listTimeTicks(scaleX),
    yTicks: scaleY
      .ticks(VALUE_TICK_COUNT)
      .map((value) => ({ position: scaleY(value), label: formatTick(value) })),
    scaleY,
  };
}
