import { randomLcg, randomNormal } from 'd3-random';

import type { Vector3 } from '@/domain/vector3';

export interface RandomSource {
  sampleUniform(min: number, max: number): number;
  /** Returns an angle in radians, uniform over the circle. */
  sampleAngle(): number;
  /** Returns a vector of three independent normal variates with mean 0. */
  sampleOffset(standardDeviation: number): Vector3;
}

/** Returns a source that repeats its sequence for the same integer `seed`. */
export function createRandomSource(seed: number): RandomSource {
  // Adjacent integer seeds give a linear congruential generator almost equal first values.
  const sampleFraction = randomLcg((seed * Math.SQRT2) % 1);
  const sampleNormal = randomNormal.source(sampleFraction)();
  return {
    sampleUniform: (min, max) => min + (max - min) * sampleFraction(),
    sampleAngle: () => 2 * Math.PI * sampleFraction(),
    sampleOffset: (standardDeviation) => [
      standardDeviation * sampleNormal(),
      standardDeviation * sampleNormal(),
      standardDeviation * sampleNormal(),
    ],
  };
}
