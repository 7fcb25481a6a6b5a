import { group, min, quantile, range } from 'd3-array';

import { ORIENTATION } from '@/domain/pointCloud/parameters';
import { computePlanDistance, computePlanMean } from '@/domain/pointCloud/planGrid';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Vector3 } from '@/domain/vector3';

import { METRES_PER_SCAN_UNIT, type ScanOrientation, type ScanUnit } from './orientation';

const SAMPLE_COUNT = 3000;
const LAYER_COUNT = 10;
const MIN_STRETCH_POINT_COUNT = 10;
/** These quantiles leave stray points out of the scan's height and of a stretch's radius. */
const HEIGHT_QUANTILES = [0.002, 0.998];
const RADIUS_QUANTILE = 0.98;

/** A scan's shape along its z axis, in the file's unit. */
interface Profile {
  height: number;
  /** The radius of the narrowest stretch that could be the trunk. */
  waistRadius: number;
}

function measureRadius(stretch: Vector3[]): number | undefined {
  if (stretch.length < MIN_STRETCH_POINT_COUNT) return undefined;
  const center = computePlanMean(stretch);
  return quantile(stretch, RADIUS_QUANTILE, (position) => computePlanDistance(position, center));
}

function measureProfile(positions: Vector3[]): Profile {
  const levels = positions.map((position) => position[2]);
  const [bottom, top] = HEIGHT_QUANTILES.map((fraction) => quantile(levels, fraction) ?? 0);
  const height = top - bottom;
  const layers = group(positions, (position) =>
    Math.floor((LAYER_COUNT * (position[2] - bottom)) / height),
  );
  const stretchLength = Math.round(ORIENTATION.trunkHeightFraction * LAYER_COUNT);
  const waistRadius = min(range(LAYER_COUNT - stretchLength + 1), (start) =>
    measureRadius(range(start, start + stretchLength).flatMap((layer) => layers.get(layer) ?? [])),
  );
  return { height, waistRadius: waistRadius ?? Infinity };
}

/** Returns the largest unit in which both the height and the trunk are possible. */
function guessUnit({ height, waistRadius }: Profile): ScanUnit {
  if (height <= ORIENTATION.maxHeightM) return 'm';
  const fitsCentimetres =
    height * METRES_PER_SCAN_UNIT.cm <= ORIENTATION.maxLikelyHeightM &&
    waistRadius * METRES_PER_SCAN_UNIT.cm <= ORIENTATION.maxLikelyTrunkRadiusM;
  return fitsCentimetres ? 'cm' : 'mm';
}

/** Guesses that up is the axis along which the scan has the narrowest waist: the trunk. */
export function guessOrientation(cloud: PointCloud, isInFeet = false): ScanOrientation {
  if (isInFeet) return { upAxis: 'z', unit: 'ft' };
  const positions = samplePositions(cloud, SAMPLE_COUNT);
  const alongZ = measureProfile(positions);
  const alongY = measureProfile(
    positions.map((position) => [position[0], position[2], position[1]]),
  );
  return alongY.waistRadius < ORIENTATION.maxWaistRatioForYUp * alongZ.waistRadius
    ? { upAxis: 'y', unit: guessUnit(alongY) }
    : { upAxis: 'z', unit: guessUnit(alongZ) };
}
