import { least, median, sort } from 'd3-array';

import { createPlaneFrame } from '@/domain/planeFrame';
import { cutSlice } from '@/domain/pointCloud/cutSlice';
import { createStemNode, findStems } from '@/domain/pointCloud/findStems';
import { indexByHeight } from '@/domain/pointCloud/heightIndex';
import { STEM_SEARCH, TERRAIN } from '@/domain/pointCloud/parameters';
import {
  clusterPositions,
  computeOuterRadius,
  computePlanDistance,
  computePlanMean,
} from '@/domain/pointCloud/planGrid';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import { ScanError } from '@/domain/pointCloud/scanError';
import { UP } from '@/domain/pointCloud/stemAxis';
import type { IndexedCloud, PointCloud, StemNode } from '@/domain/pointCloud/types';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';
import { scaleProgress, type Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { findTerrain, type TerrainCell } from './findTerrain';
import { orientCloud, type ScanOrientation } from './orientation';

const MIN_POINT_COUNT = 100;
const SAMPLE_COUNT = 20_000;

/** A trunk at about breast height. */
export interface Trunk extends StemNode {
  /** False when the scan shows no ring, and the position and size are those of loose points. */
  hasRing: boolean;
}

/** A whole scan in metres and Z-up, before one of its trunks becomes the origin. */
export interface ScanSurvey extends IndexedCloud {
  /** At least one. The largest and best scanned comes first. */
  trunks: Trunk[];
}

function createRoughTrunk(positions: Vector3[]): Trunk {
  const center = computePlanMean(positions);
  const radiusM = computeOuterRadius(positions, center);
  const zM = median(positions, ([, , z]) => z) ?? 0;
  return { centerM: [...center, zM], radiusM, outerRadiusM: radiusM, hasRing: false };
}

/** Returns whatever stands at breast height, the object with the most points first. */
function findStandingObjects(terrain: TerrainCell[]): Trunk[] {
  const band = terrain.flatMap(({ floorZM, positions }) =>
    positions.filter(
      (position) =>
        Math.abs(position[2] - floorZM - BREAST_HEIGHT_M) <= TERRAIN.trunkBandHalfHeightM,
    ),
  );
  return clusterPositions(band, TERRAIN.objectCellSizeM)
    .slice(0, TERRAIN.maxObjectCount)
    .map(createRoughTrunk);
}

function* findRingedTrunks(scan: IndexedCloud, objects: Trunk[]): Task<Trunk[]> {
  const rings: { node: StemNode; score: number }[] = [];
  for (const [index, { centerM, outerRadiusM }] of objects.entries()) {
    const frame = createPlaneFrame(centerM, UP);
    const points = cutSlice(scan, frame, outerRadiusM + STEM_SEARCH.siblingDistanceM);
    const progress = index / objects.length;
    for (const stem of yield* scaleProgress(findStems(points), progress, progress)) {
      const node = createStemNode(stem, frame);
      rings.push({ node, score: node.radiusM * stem.coverage ** 2 });
    }
  }
  const trunks: Trunk[] = [];
  for (const { node } of sort(rings, ({ score }) => -score)) {
    const isKnown = trunks.some(
      (trunk) => computePlanDistance(trunk.centerM, node.centerM) < trunk.outerRadiusM,
    );
    if (!isKnown) trunks.push({ ...node, hasRing: true });
  }
  return trunks;
}

/** Orients `cloud` and finds its trunks. Throws `ScanError` when it has too few points. */
export function* surveyScan(cloud: PointCloud, orientation: ScanOrientation): Task<ScanSurvey> {
  const orientedCloud = yield* scaleProgress(orientCloud(cloud, orientation), 0, 0.2);
  const positions = samplePositions(orientedCloud, SAMPLE_COUNT);
  if (positions.length < MIN_POINT_COUNT) {
    throw new ScanError(
      'tooFewPoints',
      `cloud must have at least ${MIN_POINT_COUNT} finite points, got ${positions.length}`,
    );
  }
  const scan = yield* scaleProgress(indexByHeight(orientedCloud), 0.2, 0.7);
  const terrain = yield* scaleProgress(findTerrain(positions), 0.7, 0.8);
  const objects = findStandingObjects(terrain);
  const trunks = yield* scaleProgress(findRingedTrunks(scan, objects), 0.8, 1);
  if (trunks.length > 0) return { ...scan, trunks };

  const lowestCell = least(terrain, ({ floorZM }) => floorZM);
  return { ...scan, trunks: [objects[0] ?? createRoughTrunk(lowestCell?.positions ?? positions)] };
}
