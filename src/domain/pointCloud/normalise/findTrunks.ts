import { least, sort } from 'd3-array';

import { createPlaneFrame } from '@/domain/planeFrame';
import { cutSlice } from '@/domain/pointCloud/cutSlice';
import { createStemNode, findStems } from '@/domain/pointCloud/findStems';
import { findStemDirection } from '@/domain/pointCloud/followRing';
import { STEM_AXIS, TERRAIN } from '@/domain/pointCloud/parameters';
import {
  clusterPositions,
  computeOuterRadius,
  computePlanDistance,
  computePlanMean,
} from '@/domain/pointCloud/planGrid';
import { UP } from '@/domain/pointCloud/stemAxis';
import type { IndexedCloud, StemNode } from '@/domain/pointCloud/types';
import { computeMedian } from '@/domain/statistics';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import type { TerrainCell } from './findTerrain';

/** One ring of a trunk, at breast height where the scan shows it there. */
export interface Trunk extends StemNode {
  /** The scanned fraction of the ring. It is 0 for loose points that show no ring. */
  coverage: number;
}

function createRoughTrunk(positions: Vector3[]): Trunk {
  const center = computePlanMean(positions);
  const radiusM = computeOuterRadius(positions, center);
  const zM = computeMedian(positions.map(([, , z]) => z)) ?? 0;
  return { centerM: [...center, zM], radiusM, outerRadiusM: radiusM, coverage: 0 };
}

/** Returns whatever stands `heightM` above the ground, the object with the most points first. */
function findStandingObjects(terrain: TerrainCell[], heightM: number): Trunk[] {
  const band = terrain.flatMap(({ floorZM, positions }) =>
    positions.filter(
      (position) => Math.abs(position[2] - floorZM - heightM) <= TERRAIN.trunkBandHalfHeightM,
    ),
  );
  return clusterPositions(band, TERRAIN.objectCellSizeM)
    .slice(0, TERRAIN.maxObjectCount)
    .map(createRoughTrunk);
}

function* findRingedTrunks(scan: IndexedCloud, objects: Trunk[]): Task<Trunk[]> {
  const rings: Trunk[] = [];
  for (const { centerM, outerRadiusM } of objects) {
    const frame = createPlaneFrame(centerM, UP);
    const { points } = cutSlice(scan, frame, outerRadiusM + TERRAIN.objectCellSizeM);
    for (const stem of yield* findStems(points)) {
      if (!(yield* findStemDirection(scan, stem, frame))) continue;
      rings.push({ ...createStemNode(stem, frame), coverage: stem.coverage });
    }
  }
  const trunks: Trunk[] = [];
  for (const ring of sort(rings, ({ radiusM, coverage }) => -radiusM * coverage ** 2)) {
    const isKnown = trunks.some(
      (trunk) => computePlanDistance(trunk.centerM, ring.centerM) < trunk.outerRadiusM,
    );
    if (!isKnown) trunks.push(ring);
  }
  return trunks;
}

/** Returns at least one trunk. The largest and best scanned comes first. */
export function* findTrunks(scan: IndexedCloud, terrain: TerrainCell[]): Task<Trunk[]> {
  for (const heightM of STEM_AXIS.seedHeightsM) {
    const trunks = yield* findRingedTrunks(scan, findStandingObjects(terrain, heightM));
    if (trunks.length > 0) return trunks;
  }
  const [largestObject] = findStandingObjects(terrain, TERRAIN.roughTrunkHeightM);
  const lowestCell = least(terrain, ({ floorZM }) => floorZM) ?? terrain[0];
  return [largestObject ?? createRoughTrunk(lowestCell.positions)];
}
