import { scaleLinear } from 'd3-scale';

import { velocityColors } from '@/constants/theme';
import {
  getDecayThresholdMs,
  type VelocityStatistics,
} from '@/domain/tomography/referenceVelocity';

/** Where each colour lies: −1 is the slowest velocity, 0 the threshold and 1 the fastest. */
const COLOR_POSITIONS = [-1, -0.62, -0.2, 0.08, 0.4, 0.7, 1];
/** The scale reaches at least this far below the threshold, so a sound trunk shows no blue. */
const MAX_SLOWEST_TO_THRESHOLD_RATIO = 0.6;

export interface VelocityScale {
  minMs: number;
  thresholdMs: number;
  maxMs: number;
  /** The velocity of each of the theme's `velocityColors`. */
  stopVelocitiesMs: number[];
  getColor: (velocityMs: number) => string;
}

/** Returns a colour scale on which violet and blue always mean decay. */
export function createVelocityScale(
  referenceVelocityMs: number,
  statistics: VelocityStatistics,
): VelocityScale {
  const thresholdMs = getDecayThresholdMs(referenceVelocityMs);
  const minMs = Math.min(statistics.minMs, thresholdMs * MAX_SLOWEST_TO_THRESHOLD_RATIO);
  const maxMs = Math.max(statistics.percentile95Ms, referenceVelocityMs);
  const getVelocityMs = scaleLinear([-1, 0, 1], [minMs, thresholdMs, maxMs]);
  const stopVelocitiesMs = COLOR_POSITIONS.map((position) => getVelocityMs(position));
  const getColor = scaleLinear<string>(stopVelocitiesMs, velocityColors).clamp(true);
  return { minMs, thresholdMs, maxMs, stopVelocitiesMs, getColor };
}
