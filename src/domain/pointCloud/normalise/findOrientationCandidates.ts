import { greatest } from 'd3-array';

import { ORIENTATION } from '@/domain/pointCloud/parameters';
import { ScanError } from '@/domain/pointCloud/scanError';
import type { PointCloud } from '@/domain/pointCloud/types';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { scaleProgress, type Task } from '@/domain/task';
import { CM_PER_METRE } from '@/domain/units';

import { limitPointCount } from './copyPoints';
import {
  METRES_PER_SCAN_UNIT,
  SCAN_UNITS,
  type ScanOrientation,
  type ScanUnit,
} from './orientation';
import { rankUpAxes, type AxisProfile } from './rankUpAxes';
import { checkFinitePointCount, surveyScan } from './surveyScan';

/** Enough to show a trunk. It bounds the time and memory of trying each unit. */
const MAX_SURVEYED_POINT_COUNT = 200_000;

/** One way to read a file's coordinates, with the rough size that it gives the tree. */
export interface OrientationCandidate {
  orientation: ScanOrientation;
  heightM: number;
  /** Null when no trunk shows in any unit. */
  diameterCm: number | null;
}

interface AxisTrial {
  candidates: OrientationCandidate[];
  /** Whether a nearly whole ring shows in any unit. */
  isConclusive: boolean;
}

/** The diameter is in the file's unit. */
interface TrunkRing {
  diameter: number;
  coverage: number;
}

function* findTrunkRing(
  cloud: PointCloud,
  orientation: ScanOrientation,
): Task<TrunkRing | undefined> {
  const [{ coverage, radiusM }] = (yield* surveyScan(cloud, orientation)).trunks;
  if (coverage === 0) return undefined;
  return { coverage, diameter: (2 * radiusM) / METRES_PER_SCAN_UNIT[orientation.unit] };
}

function hasPlausibleDiameter({ diameterCm }: OrientationCandidate): boolean {
  return diameterCm !== null && isWithinLimits(diameterCm, INPUT_LIMITS.dbhCm);
}

function isShortTrunk({ heightM, diameterCm }: OrientationCandidate): boolean {
  return heightM * CM_PER_METRE < ORIENTATION.maxShortTrunkSlenderness * (diameterCm ?? 0);
}

function* tryUpAxis(
  cloud: PointCloud,
  { upAxis, height }: AxisProfile,
  statedUnit?: ScanUnit,
): Task<AxisTrial> {
  const hasPlausibleHeight = (unit: ScanUnit): boolean =>
    isWithinLimits(height * METRES_PER_SCAN_UNIT[unit], ORIENTATION.heightLimitsM);
  const units = statedUnit ? [statedUnit] : SCAN_UNITS.filter(hasPlausibleHeight);
  const rings: (TrunkRing | undefined)[] = [];
  for (const [index, unit] of units.entries()) {
    const search = findTrunkRing(cloud, { upAxis, unit });
    rings.push(yield* scaleProgress(search, index / units.length, (index + 1) / units.length));
  }

  const bestRing = greatest(rings, (ring) => ring?.coverage);
  const candidates = units.map((unit, index) => {
    const scale = METRES_PER_SCAN_UNIT[unit];
    // A unit is not ruled out because its breast height falls on a badly scanned part of the stem.
    const ring = rings[index] ?? bestRing;
    return {
      orientation: { upAxis, unit },
      heightM: height * scale,
      diameterCm: ring ? ring.diameter * scale * CM_PER_METRE : null,
    };
  });
  const isConclusive = (bestRing?.coverage ?? 0) >= ORIENTATION.minConclusiveCoverage;
  const canRuleOutUnits = isConclusive && candidates.some(hasPlausibleDiameter);
  return {
    candidates: canRuleOutUnits ? candidates.filter(hasPlausibleDiameter) : candidates,
    isConclusive,
  };
}

/**
 * Finds the up axis, and returns a candidate for each unit in which the scan could be a tree. With
 * `statedUnit` there is exactly one. Throws `ScanError` when there is none.
 */
export function* findOrientationCandidates(
  cloud: PointCloud,
  statedUnit?: ScanUnit,
): Task<OrientationCandidate[]> {
  checkFinitePointCount(cloud);
  yield 0;
  const [likelyAxis, otherAxis] = rankUpAxes(cloud);
  yield 0;
  const sample = yield* scaleProgress(limitPointCount(cloud, MAX_SURVEYED_POINT_COUNT), 0, 0.1);
  const likely = yield* scaleProgress(tryUpAxis(sample, likelyAxis, statedUnit), 0.1, 0.8);
  const mayHideWaist =
    otherAxis.waistRadius < ORIENTATION.maxMisleadingWaistRatio * likelyAxis.waistRadius;
  // Shrubs can hide the waist of a short trunk, but its ring closes along the true axis only.
  if (mayHideWaist && !likely.isConclusive) {
    const other = yield* scaleProgress(tryUpAxis(sample, otherAxis, statedUnit), 0.8, 1);
    if (other.isConclusive && other.candidates.every(isShortTrunk)) return other.candidates;
  }
  if (likely.candidates.length > 0) return likely.candidates;
  throw new ScanError(
    'implausibleSize',
    `height ${likelyAxis.height} is out of range in each of ${SCAN_UNITS.join(', ')}`,
  );
}
