import { range } from 'd3-array';

import { UNIT_FORMATTERS } from '@/domain/units';

import { computeCoverage } from './coverage';
import { describeLidarRange, getLidarGuidance, type LidarStatus } from './lidarGuidance';
import { createSightings } from './testing/walks';

function getTitle(overrides: Partial<LidarStatus>) {
  const status: LidarStatus = {
    phase: 'scanning',
    trackingState: 'normal',
    frameOutcome: 'fused',
    coverage: computeCoverage(createSightings([0])),
    ...overrides,
  };
  return getLidarGuidance(status, UNIT_FORMATTERS.metric).title;
}

it.each<[string, Partial<LidarStatus>]>([
  ['Move closer', { frameOutcome: 'tooFar' }],
  ['Slow down', { frameOutcome: 'tooFast' }],
  ['Slow down', { trackingState: 'excessiveMotion' }],
  ['Tracking lost', { trackingState: 'lost', frameOutcome: 'tooFar' }],
  ['Paused', { phase: 'paused', frameOutcome: 'tooFar' }],
])('says "%s" for %j', (expectedTitle, status) => {
  expect(getTitle(status)).toBe(expectedTitle);
});

it.each([
  ['Keep walking right', 'at the start', createSightings([0])],
  ['Keep walking left', 'after a clockwise start', createSightings(range(0, -90, -10))],
  ['Tilt down', 'without the ground', createSightings([0], { groundZM: null })],
  ['Tilt up', 'without breast height', createSightings([0], { topZM: 1 })],
  ['The ring is complete', 'after a circuit', createSightings(range(0, 360, 10))],
])('says "%s" %s', (expectedTitle, _, sightings) => {
  expect(getTitle({ coverage: computeCoverage(sightings) })).toBe(expectedTitle);
});

it('gives the range in feet to an imperial user', () => {
  expect(describeLidarRange(UNIT_FORMATTERS.imperial)).toMatch(/about 16\sft/);
});
