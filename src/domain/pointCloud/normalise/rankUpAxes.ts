import { group, min, range, sort } from 'd3-array';

import { ORIENTATION } from '@/domain/pointCloud/parameters';
import { computePlanDistance, computePlanMean } from '@/domain/pointCloud/planGrid';
import type { PointCloud } from '@/domain/pointCloud/types';
import { computeMedian, computeQuantile } from '@/domain/statistics';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { UP_AXES, type UpAxis } from './orientation';
import { sampleScan } from './sampleScan';

const SAMPLE_COUNT = 3000;
const LAYER_COUNT = 20;
const MIN_STRETCH_POINT_COUNT = 10;
/** These quantiles leave stray points out of the scan's height and of a stretch's radius. */
const HEIGHT_QUANTILES = [0.002, 0.998];
const WAIST_RADIUS_QUANTILE = 0.98;

/** A scan's shape along one axis, in the file's unit. */
export interface AxisProfile {
  upAxis: UpAxis;
  height: number;
  /**
   * The geometric mean of the narrowest stretch's radius and the median one's. The narrowest alone
   * could be the tip of a root, seen from the side.
   */
  waistRadius: number;
}

function measureRadius(stretch: Vector3[]): number | undefined {
  if (stretch.length < MIN_STRETCH_POINT_COUNT) return undefined;
  const center = computePlanMean(stretch);
  return computeQuantile(
    stretch.map((position) => computePlanDistance(position, center)),
    WAIST_RADIUS_QUANTILE,
  );
}

function measureProfile(sample: Vector3[], upAxis: UpAxis): AxisProfile {
  const upIndex = UP_AXES.indexOf(upAxis);
  const positions = sample.map((position): Vector3 => [
    position[(upIndex + 1) % 3],
    position[(upIndex + 2) % 3],
    position[upIndex],
  ]);
  const levels = positions.map((position) => position[2]);
  const [bottom, top] = HEIGHT_QUANTILES.map((fraction) => computeQuantile(levels, fraction) ?? 0);
  const height = top - bottom;
  const positionsByLayer = group(positions, (position) =>
    Math.floor((LAYER_COUNT * (position[2] - bottom)) / height),
  );
  const layers = range(LAYER_COUNT).map((layer) => positionsByLayer.get(layer) ?? []);
  const stretchLength = Math.round(ORIENTATION.trunkHeightFraction * LAYER_COUNT);
  const radii = range(0, LAYER_COUNT - stretchLength + 1, stretchLength / 2).flatMap(
    (start) => measureRadius(layers.slice(start, start + stretchLength).flat()) ?? [],
  );
  const medianRadius = computeMedian(radii) ?? Infinity;
  const minRadius = Math.max(min(radii) ?? 0, ORIENTATION.minRelativeWaistRadius * medianRadius);
  return { upAxis, height, waistRadius: Math.sqrt(minRadius * medianRadius) };
}

/** Returns each axis, first that along which the scan has the narrowest waist: the trunk. */
export function* rankUpAxes(cloud: PointCloud): Task<AxisProfile[]> {
  const sample = sampleScan(cloud, SAMPLE_COUNT);
  const profiles: AxisProfile[] = [];
  for (const upAxis of UP_AXES) {
    yield profiles.length / UP_AXES.length;
    profiles.push(measureProfile(sample, upAxis));
  }
  // The sort is stable, so Z wins a tie.
  return sort(profiles.reverse(), ({ upAxis, waistRadius }) =>
    upAxis === 'z' ? ORIENTATION.maxWaistRatioToZUp * waistRadius : waistRadius,
  );
}
