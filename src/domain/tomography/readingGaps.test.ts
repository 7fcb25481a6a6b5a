import { randomLcg } from 'd3-random';

import { sampleField } from './testing/tomograms';
import type { VelocityPoint } from './types';
import { createVelocityGrid } from './velocityGrid';

const BOUNDS = { minX: -0.3, minY: -0.3, maxX: 0.3, maxY: 0.3 };

function hasGapAfterFilter(isKept: (point: VelocityPoint) => boolean) {
  return createVelocityGrid(sampleField(() => 1500).filter(isKept), BOUNDS).hasReadingGap;
}

it('finds a cavity whose rows were left out of the file', () => {
  expect(hasGapAfterFilter(({ xM, yM }) => Math.hypot(xM, yM) > 0.1)).toBe(true);
});

it('finds no gap between scattered points', () => {
  const random = randomLcg(1);

  expect(hasGapAfterFilter(() => random() < 0.1)).toBe(false);
});

it('does not take the flutes of a trunk for gaps', () => {
  const isInsideTrunk = ({ xM, yM }: VelocityPoint) =>
    Math.hypot(xM, yM) < 0.22 + 0.08 * Math.cos(5 * Math.atan2(yM, xM));

  expect(hasGapAfterFilter(isInsideTrunk)).toBe(false);
});
