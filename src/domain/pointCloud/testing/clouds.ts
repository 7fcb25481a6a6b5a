import type { Polygon } from '@/domain/geometry/types';
import type { BaseChoice } from '@/domain/pointCloud/normalise/normaliseScan';
import { STORED_ORIENTATION } from '@/domain/pointCloud/normalise/orientation';
import { surveyScan } from '@/domain/pointCloud/normalise/surveyScan';
import { prepareScan } from '@/domain/pointCloud/prepareScan';
import { getPosition } from '@/domain/pointCloud/samplePositions';
import type { PointCloud } from '@/domain/pointCloud/types';
import { analyseSection } from '@/domain/statics/analyseSection';
import { runTaskSync } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';
import { sampleTrunk, type TrunkSamplingOptions } from '@dev/generators/sampleTrunk';
import { createTrunkShape, getTrunkOutline, type TrunkOptions } from '@dev/generators/trunkShape';

/** Enough points to trace a trunk, for tests that do not measure accuracy. */
export const SMALL_SCAN = { barkPointCount: 4000, groundPointCount: 500 };

export function createCloud(positions: Vector3[]): PointCloud {
  const coordinates = new Float32Array(positions.length * 3);
  positions.forEach((position, index) => coordinates.set(position, index * 3));
  return { positions: coordinates, colors: null };
}

export function listPositions(cloud: PointCloud) {
  return Array.from({ length: cloud.positions.length / 3 }, (_, index) =>
    getPosition(cloud, index),
  );
}

export function mapPositions(cloud: PointCloud, mapPosition: (position: Vector3) => Vector3) {
  return createCloud(listPositions(cloud).map(mapPosition));
}

export function cropCloud(
  cloud: PointCloud,
  isKept: (position: Vector3, index: number) => boolean,
) {
  return createCloud(listPositions(cloud).filter(isKept));
}

export function moveCloud({ positions }: PointCloud, offset: Vector3): PointCloud {
  return { positions: positions.map((value, index) => value + offset[index % 3]), colors: null };
}

export function scaleCloud({ positions }: PointCloud, scale: number): PointCloud {
  return { positions: positions.map((value) => value * scale), colors: null };
}

export function mergeClouds(...clouds: PointCloud[]) {
  return clouds.reduce((first, second) => {
    const positions = new Float32Array(first.positions.length + second.positions.length);
    positions.set(first.positions);
    positions.set(second.positions, first.positions.length);
    return { positions, colors: null };
  });
}

/** Returns a small scan, up to 2.3 m, of a trunk that stands on the origin. */
export function createTrunkCloud(
  shape: Partial<TrunkOptions> = {},
  sampling: Partial<TrunkSamplingOptions> = {},
) {
  return sampleTrunk(createTrunkShape(shape), {
    topHeightM: 2.3,
    barkPointCount: 12_000,
    groundPointCount: 3000,
    ...sampling,
  });
}

/** Returns trunks of 80, 50 and 36 cm on shared ground. The second stands at (2.5, 1). */
export function createGroveCloud() {
  const withoutGround = { groundPointCount: 0, barkPointCount: 8000 };
  return mergeClouds(
    createTrunkCloud({ radiusM: 0.4 }, { groundRadiusM: 5, groundPointCount: 10_000 }),
    moveCloud(createTrunkCloud({ radiusM: 0.25 }, withoutGround), [2.5, 1, 0]),
    moveCloud(createTrunkCloud({ radiusM: 0.18 }, withoutGround), [-2.2, -0.8, 0]),
  );
}

export function surveyCloud(cloud: PointCloud) {
  return runTaskSync(surveyScan(cloud, STORED_ORIENTATION));
}

/** Runs everything that an import does after finding the unit and the up axis. */
export function prepareCloud(cloud: PointCloud, choice?: BaseChoice) {
  return runTaskSync(prepareScan(surveyCloud(cloud), choice));
}

function computeModulus(outline: Polygon) {
  return analyseSection({ outline, decayPolygons: [], barkThicknessCm: 0 }).sectionModulusM3;
}

/** Returns the relative error of the section modulus at each default height: -1 without an outline. */
export function measureModulusErrors(shape: Partial<TrunkOptions>, cloud: PointCloud) {
  return prepareCloud(cloud).findings.sections.map(({ heightM, stems }) => {
    const expectedM3 = computeModulus(getTrunkOutline(createTrunkShape(shape), heightM));
    return stems.length > 0 ? computeModulus(stems[0].outline) / expectedM3 - 1 : -1;
  });
}
