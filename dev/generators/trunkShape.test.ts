import { computeArea } from '@/domain/geometry/polygon';

import { createMatureTrunk } from './generateTree';
import { sampleTrunk } from './sampleTrunk';
import {
  createTrunkShape,
  getBarkPosition,
  getDistanceToBark,
  getTrunkOutline,
} from './trunkShape';

it('gives a leaning cylinder a circular outline', () => {
  const shape = createTrunkShape({ radiusM: 0.5, taperPerM: 0, leanDeg: 25 });
  expect(computeArea(getTrunkOutline(shape, 1))).toBeCloseTo(Math.PI * 0.25, 3);
});

it('returns a distance of 0 on the bark of a leaning, buttressed trunk', () => {
  const shape = createTrunkShape({ lobeDepth: 0.1, buttressFlare: 0.8, leanDeg: 15 });
  expect(getDistanceToBark(shape, getBarkPosition(shape, 0.4, 2))).toBeCloseTo(0, 9);
});

it('gives a round mature trunk a radius of half dbhCm', () => {
  expect(createMatureTrunk(80, { lobeDepth: 0, buttressFlare: 0 }).radiusM).toBeCloseTo(0.4, 4);
});

it('samples the same points for the same seed', () => {
  const options = { barkPointCount: 100, groundPointCount: 100 };
  const shape = createTrunkShape({ seed: 7 });
  expect(sampleTrunk(shape, options)).toEqual(sampleTrunk(shape, options));
});
