import { deviation, mean } from 'd3-array';

import { convertToDegrees } from '@/domain/numbers';

/** In m/s², pointing down. Device axes: x to the right, y to the top edge, z out of the screen. */
export interface GravityVector {
  x: number;
  y: number;
  z: number;
}

/** The line that is aimed: the rear camera's axis, or the long edge with a laser held along it. */
export type SightAxis = 'camera' | 'edge';

export interface InclinationSample {
  inclinationDeg: number;
  timeMs: number;
}

export interface ClinometerReading {
  inclinationDeg: number;
  /** From 0 (moving) to 1 (steady). */
  steadiness: number;
  isSteady: boolean;
  /** The time of the latest sample. */
  timeMs: number;
}

const AVERAGING_WINDOW_MS = 700;
const MIN_SAMPLE_COUNT = 3;
const MAX_STEADY_DEVIATION_DEG = 0.5;
const MAX_TREMOR_DEG = 2;
const MAX_ZERO_OFFSET_DEG = 5;

/** Returns the angle of `axis` above the horizontal. */
export function computeInclinationDeg({ x, y, z }: GravityVector, axis: SightAxis): number {
  const downwardComponent = axis === 'camera' ? -z : y;
  return convertToDegrees(Math.asin(-downwardComponent / Math.hypot(x, y, z)));
}

/** Appends `sample` and drops the samples that are older than the averaging window. */
export function appendSample(
  samples: InclinationSample[],
  sample: InclinationSample,
): InclinationSample[] {
  const recent = samples.filter(({ timeMs }) => sample.timeMs - timeMs <= AVERAGING_WINDOW_MS);
  return [...recent, sample];
}

export function summariseSamples(samples: InclinationSample[]): ClinometerReading | null {
  const anglesDeg = samples.map(({ inclinationDeg }) => inclinationDeg);
  const inclinationDeg = mean(anglesDeg);
  if (inclinationDeg === undefined) return null;
  const steadiness =
    samples.length < MIN_SAMPLE_COUNT
      ? 0
      : Math.min(1, MAX_STEADY_DEVIATION_DEG / (deviation(anglesDeg) ?? 0));
  const { timeMs } = samples[samples.length - 1];
  return { inclinationDeg, steadiness, isSteady: steadiness === 1, timeMs };
}

/** On a locked Android phone the motion sensor stops, while Bluetooth readings still arrive. */
export function isSteadyAt(reading: ClinometerReading, timeMs: number): boolean {
  return reading.isSteady && timeMs - reading.timeMs <= AVERAGING_WINDOW_MS;
}

export function hasMovedFrom(earlierDeg: number, reading: ClinometerReading): boolean {
  return !reading.isSteady || Math.abs(reading.inclinationDeg - earlierDeg) > MAX_TREMOR_DEG;
}

/**
 * Returns the sensor's zero error from sights along one line in both directions, whose true angles
 * cancel. Returns null if the error is too large for the two to have followed the same line.
 */
export function computeZeroOffsetDeg(foresightDeg: number, backsightDeg: number): number | null {
  const offsetDeg = (foresightDeg + backsightDeg) / 2;
  return Math.abs(offsetDeg) <= MAX_ZERO_OFFSET_DEG ? offsetDeg : null;
}
