import { group, least } from 'd3-array';

import { computeMedian } from '@/domain/statistics';
import { addScaledVector, type Vector3 } from '@/domain/vector3';

import type { Plane } from './fitPlane';
import { fitTrimmedPlane } from './fitTrimmedPlane';
import { getPointIndicesBetween } from './heightIndex';
import { GROUND, STEM_FOOT } from './parameters';
import { computePlanDistance, getSectorIndex } from './planGrid';
import { getPosition, sampleIndices } from './samplePositions';
import { getAxisFrame, getSearchRadius } from './stemAxis';
import type { IndexedCloud, StemNode } from './types';

const SAMPLE_COUNT = 6000;

interface StemFoot {
  /** Null unless the lower edge of the scan lies on one plane. */
  plane: Plane | null;
  /** The median level of that edge. */
  levelM: number;
}

/** Returns the lowest point near the bark in each direction from the axis. */
function findLowerEdge(scan: IndexedCloud, stemAxis: StemNode[], seed: StemNode): Vector3[] {
  const { origin, normal } = getAxisFrame(stemAxis, seed.centerM[2]);
  const getAxisPosition = (position: Vector3): Vector3 =>
    addScaledVector(origin, normal, (position[2] - origin[2]) / normal[2]);
  const radiusM = getSearchRadius(seed) + GROUND.flareMarginM;
  const pointIndices = getPointIndicesBetween(scan, origin[2] - GROUND.searchDepthM, origin[2]);
  const positions = sampleIndices(pointIndices.length, SAMPLE_COUNT)
    .map((index) => getPosition(scan.cloud, pointIndices[index]))
    .filter((position) => computePlanDistance(position, getAxisPosition(position)) <= radiusM);
  const sectors = group(positions, (position) =>
    getSectorIndex(position, getAxisPosition(position), GROUND.sectorCount),
  );
  return Array.from(
    sectors.values(),
    (sector) => least(sector, (position) => position[2]) ?? sector[0],
  );
}

/**
 * Finds where the scan of a stem ends below `seed`, one of its nodes. With too little ground for
 * `findGround`, that edge still follows the slope.
 */
export function findStemFoot(scan: IndexedCloud, stemAxis: StemNode[], seed: StemNode): StemFoot {
  const edge = findLowerEdge(scan, stemAxis, seed);
  const fit = fitTrimmedPlane(edge, STEM_FOOT.toleranceM);
  const minInlierCount = Math.max(
    STEM_FOOT.minSectorCount,
    STEM_FOOT.minInlierFraction * edge.length,
  );
  const isPlanar = fit && fit.inliers.length >= minInlierCount;
  return {
    plane: isPlanar ? fit.plane : null,
    levelM: computeMedian(edge.map((position) => position[2])) ?? stemAxis[0].centerM[2],
  };
}
