import { group, max, median, min, quantile, range } from 'd3-array';

import { ORIENTATION } from '@/domain/pointCloud/parameters';
import { computePlanDistance, computePlanMean } from '@/domain/pointCloud/planGrid';
import { samplePositions } from '@/domain/pointCloud/samplePositions';
import type { PointCloud } from '@/domain/pointCloud/types';
import type { Vector3 } from '@/domain/vector3';

import { METRES_PER_SCAN_UNIT, type ScanOrientation, type ScanUnit } from './orientation';

const SAMPLE_COUNT = 3000;
const LAYER_COUNT = 20;
const MIN_STRETCH_POINT_COUNT = 10;
/** These quantiles leave stray points out of the scan's height and of a stretch's radius. */
const HEIGHT_QUANTILES = [0.002, 0.998];
const WAIST_RADIUS_QUANTILE = 0.98;
/** The median leaves out shoots and undergrowth as well. */
const LAYER_RADIUS_QUANTILE = 0.5;

/** A scan's shape along its z axis, in the file's unit. */
interface Profile {
  height: number;
  /**
   * The geometric mean of the narrowest stretch's radius and the median one's. The narrowest alone
   * could be the tip of a root, seen from the side.
   */
  waistRadius: number;
  /** The points in layers of equal height, from the bottom up. */
  layers: Vector3[][];
}

function measureRadius(stretch: Vector3[], fraction: number): number | undefined {
  if (stretch.length < MIN_STRETCH_POINT_COUNT) return undefined;
  const center = computePlanMean(stretch);
  return quantile(stretch, fraction, (position) => computePlanDistance(position, center));
}

function measureProfile(positions: Vector3[]): Profile {
  const levels = positions.map((position) => position[2]);
  const [bottom, top] = HEIGHT_QUANTILES.map((fraction) => quantile(levels, fraction) ?? 0);
  const height = top - bottom;
  const positionsByLayer = group(positions, (position) =>
    Math.floor((LAYER_COUNT * (position[2] - bottom)) / height),
  );
  const layers = range(LAYER_COUNT).map((layer) => positionsByLayer.get(layer) ?? []);
  const stretchLength = Math.round(ORIENTATION.trunkHeightFraction * LAYER_COUNT);
  const radii = range(0, LAYER_COUNT - stretchLength + 1, stretchLength / 2).flatMap(
    (start) =>
      measureRadius(layers.slice(start, start + stretchLength).flat(), WAIST_RADIUS_QUANTILE) ?? [],
  );
  const medianRadius = median(radii) ?? Infinity;
  const minRadius = Math.max(min(radii) ?? 0, ORIENTATION.minRelativeWaistRadius * medianRadius);
  return { height, waistRadius: Math.sqrt(minRadius * medianRadius), layers };
}

/** 3,000 units are a tree of 30 m if the scan shows a crown, and otherwise 3 m of a trunk. */
function fitsCentimetres({ height, layers }: Profile): boolean {
  const measureLayer = (layer: Vector3[]): number | undefined =>
    measureRadius(layer, LAYER_RADIUS_QUANTILE);
  const trunkRadius = min(layers.slice(0, LAYER_COUNT / 2), measureLayer) ?? 0;
  const upperRadius = max(layers.slice(LAYER_COUNT / 2), measureLayer) ?? 0;
  const hasCrown = upperRadius > ORIENTATION.minCrownRadiusRatio * trunkRadius;
  const maxHeightM = hasCrown ? ORIENTATION.maxLikelyHeightM : ORIENTATION.maxLikelyTrunkHeightM;
  return (
    height * METRES_PER_SCAN_UNIT.cm <= maxHeightM &&
    trunkRadius * METRES_PER_SCAN_UNIT.cm <= ORIENTATION.maxLikelyTrunkRadiusM
  );
}

/** Returns the largest unit in which both the height and the trunk are likely. */
function guessUnit(profile: Profile): ScanUnit {
  if (profile.height <= ORIENTATION.minHeightForFeet) return 'm';
  if (profile.height <= ORIENTATION.maxHeightM) return 'ft';
  return fitsCentimetres(profile) ? 'cm' : 'mm';
}

/** Guesses that up is the axis along which the scan has the narrowest waist: the trunk. */
export function guessOrientation(cloud: PointCloud, isInFeet = false): ScanOrientation {
  const positions = samplePositions(cloud, SAMPLE_COUNT);
  const alongZ = measureProfile(positions);
  const alongY = measureProfile(
    positions.map((position) => [position[0], position[2], position[1]]),
  );
  const isYUp = alongY.waistRadius < ORIENTATION.maxWaistRatioForYUp * alongZ.waistRadius;
  return { upAxis: isYUp ? 'y' : 'z', unit: isInFeet ? 'ft' : guessUnit(isYUp ? alongY : alongZ) };
}
