import type { Polygon } from '@/domain/geometry/types';
import { STORED_ORIENTATION } from '@/domain/pointCloud/normalise/orientation';
import { surveyScan } from '@/domain/pointCloud/normalise/surveyScan';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import { analyseSection } from '@/domain/statics/analyseSection';
import { runTaskSync } from '@/domain/task';
import { renderDepthFrame, type Viewpoint } from '@dev/generators/renderDepthFrame';
import { createTrunkShape, getTrunkOutline } from '@dev/generators/trunkShape';

import { computeCoverage, isRingClosed } from './coverage';
import { COARSE_WIDTH_PX, fuseWalk, listViewpoints } from './testing/walks';
import { convertRecordsToCloud } from './voxelGrid';

const TRUNK = createTrunkShape({ lobeDepth: 0.08, groundSlopeDeg: 10 });
const START: Viewpoint = { timeS: 0, angleDeg: 0 };

function computeModulus(outline: Polygon) {
  return analyseSection({ outline, decayPolygons: [] }).sectionModulusM3;
}

function renderCoarseFrame(viewpoint: Viewpoint) {
  return renderDepthFrame(TRUNK, viewpoint, COARSE_WIDTH_PX);
}

function fuseCoarseWalk(viewpoints: Viewpoint[]) {
  return fuseWalk(TRUNK, viewpoints, COARSE_WIDTH_PX);
}

it.each([
  { seed: 1, radiusM: 0.25, lobeDepth: 0.1, groundSlopeDeg: 15, leanDeg: 4 },
  { seed: 2, radiusM: 0.55, lobeDepth: 0.08, groundSlopeDeg: 10, buttressFlare: 0.4 },
])('gives each section modulus within 3% for %j', (options) => {
  const shape = createTrunkShape(options);
  const { bark, surroundings } = fuseWalk(shape, listViewpoints(360), 3 * COARSE_WIDTH_PX);

  const cloud = runTaskSync(convertRecordsToCloud([bark.getRecords(), surroundings.getRecords()]));
  const survey = runTaskSync(surveyScan(cloud, STORED_ORIENTATION));
  const { sections } = runTaskSync(prepareScan(survey)).findings;

  expect(sections).toHaveLength(3);
  for (const { heightM, stems } of sections) {
    const expectedModulus = computeModulus(getTrunkOutline(shape, heightM));
    expect(Math.abs(computeModulus(stems[0].outline) / expectedModulus - 1)).toBeLessThan(0.03);
  }
});

it.each([0.08, 0.35, 1.2])('closes the ring round a trunk of radius %d m', (radiusM) => {
  const shape = createTrunkShape({ radiusM, groundSlopeDeg: 10 });

  const { sightings } = fuseWalk(shape, listViewpoints(360), 2 * COARSE_WIDTH_PX);

  expect(isRingClosed(computeCoverage(sightings))).toBe(true);
});

it('leaves the ring open after half a circuit', () => {
  const { sightings } = fuseCoarseWalk(listViewpoints(195));

  expect(isRingClosed(computeCoverage(sightings))).toBe(false);
});

it('covers no sector while the foot of the trunk is out of view', () => {
  const { sightings } = fuseCoarseWalk(listViewpoints(360, { aimHeightM: 2 }));

  expect(new Set(computeCoverage(sightings).sectors)).toEqual(new Set(['needsFoot']));
});

it.each([
  ['tooFast', { timeS: 0.25, angleDeg: 15 }],
  ['tooFar', { timeS: 5, angleDeg: 0, barkDistanceM: 3.2 }],
])('adds no points from a frame that is %s', (expectedOutcome, viewpoint) => {
  const fusion = fuseCoarseWalk([START]);
  const { pointCount } = fusion;

  expect(fusion.fuseFrame(renderCoarseFrame(viewpoint))).toBe(expectedOutcome);
  expect(fusion.pointCount).toBe(pointCount);
});

it('adds points from farther away when the phone is aimed at the crown', () => {
  const fusion = fuseCoarseWalk([START]);
  const { pointCount } = fusion;

  fusion.fuseFrame(renderCoarseFrame({ timeS: 5, angleDeg: 0, barkDistanceM: 3, aimHeightM: 4 }));

  expect(fusion.pointCount).toBeGreaterThan(pointCount);
});

it('does not take a trunk 3 m away for the one being scanned', () => {
  const fusion = fuseCoarseWalk([START]);
  const frame = renderCoarseFrame({ timeS: 10, angleDeg: 0 });
  frame.cameraTransform[12] += 3;

  expect(fusion.fuseFrame(frame)).toBe('noTrunk');
});

it('leaves a pause out of the duration', () => {
  const viewpoints = [0, 0.5, 60, 60.5].map((timeS) => ({ timeS, angleDeg: 0 }));

  expect(fuseCoarseWalk(viewpoints).durationS).toBe(1);
});
