import type { Tomogram } from '@/domain/records';
import { computeQuantiles } from '@/domain/statistics';

import type { VelocityPoint } from './types';

/** Wood is decayed where its velocity is below this fraction of the reference velocity. */
export const DECAY_VELOCITY_RATIO = 0.7;

/** About 70% of the 1,100 to 1,200 m/s that the slowest sound wood carries across the grain. */
export const SLOW_THROUGHOUT_VELOCITY_MS = 800;

export const TYPED_VELOCITY_LIMITS_MS = { min: 500, max: 6000 };

export interface VelocityStatistics {
  minMs: number;
  medianMs: number;
  percentile95Ms: number;
}

export type ReferenceVelocity = Pick<Tomogram, 'reference' | 'referenceVelocityMs'>;

export function computeVelocityStatistics(points: VelocityPoint[]): VelocityStatistics {
  const velocitiesMs = points.map(({ velocityMs }) => velocityMs);
  const [minMs, medianMs, percentile95Ms] = computeQuantiles(velocitiesMs, [0, 0.5, 0.95]);
  return { minMs, medianMs, percentile95Ms };
}

export function getDecayThresholdMs(referenceVelocityMs: number): number {
  return DECAY_VELOCITY_RATIO * referenceVelocityMs;
}

function getMedianReference({ medianMs }: VelocityStatistics): ReferenceVelocity {
  return { reference: 'median', referenceVelocityMs: medianMs };
}

export function getPercentile95Reference({
  percentile95Ms,
}: VelocityStatistics): ReferenceVelocity {
  return { reference: 'percentile95', referenceVelocityMs: percentile95Ms };
}

/** True when the median is itself the velocity of decayed wood. */
export function isMostlyDecayed({ medianMs, percentile95Ms }: VelocityStatistics): boolean {
  return medianMs < getDecayThresholdMs(percentile95Ms);
}

export function getDefaultReference(statistics: VelocityStatistics): ReferenceVelocity {
  return isMostlyDecayed(statistics)
    ? getPercentile95Reference(statistics)
    : getMedianReference(statistics);
}
