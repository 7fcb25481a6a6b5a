import { extent, greatest } from 'd3-array';

import { ORIENTATION, STEM_AXIS } from '@/domain/pointCloud/parameters';
import { traceStemAxis } from '@/domain/pointCloud/traceStemAxis';
import type { PointCloud } from '@/domain/pointCloud/types';
import { isWithinLimits } from '@/domain/statics/inputLimits';
import { scaleProgress, type Task } from '@/domain/task';
import { CM_PER_METRE } from '@/domain/units';

import {
  METRES_PER_SCAN_UNIT,
  SCAN_UNITS,
  type ScanOrientation,
  type ScanUnit,
} from './orientation';
import type { AxisProfile } from './rankUpAxes';
import { surveyScan, type ScanSurvey } from './surveyScan';

/** One way to read a file's coordinates, with the rough size that it gives the tree. */
export interface OrientationCandidate {
  orientation: ScanOrientation;
  heightM: number;
  /** Null when no trunk shows in any unit. */
  diameterCm: number | null;
}

export interface AxisTrial extends AxisProfile {
  /** One for each unit that gives a plausible height. */
  candidates: OrientationCandidate[];
  surveys: ScanSurvey[];
  /** Whether a nearly whole ring shows in any unit. */
  hasWholeRing: boolean;
}

/** The diameter is in the file's unit. */
interface TrunkRing {
  diameter: number;
  coverage: number;
}

function getTrunkRing({ trunks }: ScanSurvey, unit: ScanUnit): TrunkRing | undefined {
  const [{ coverage, radiusM }] = trunks;
  if (coverage === 0) return undefined;
  return { coverage, diameter: (2 * radiusM) / METRES_PER_SCAN_UNIT[unit] };
}

/** Surveys `cloud` along the axis of `profile`, in `statedUnit` or else in each plausible unit. */
export function* tryUpAxis(
  cloud: PointCloud,
  profile: AxisProfile,
  statedUnit?: ScanUnit,
): Task<AxisTrial> {
  const { upAxis, height } = profile;
  const hasPlausibleHeight = (unit: ScanUnit): boolean =>
    isWithinLimits(height * METRES_PER_SCAN_UNIT[unit], ORIENTATION.heightLimitsM);
  const units = statedUnit ? [statedUnit] : SCAN_UNITS.filter(hasPlausibleHeight);
  const surveys: ScanSurvey[] = [];
  for (const [index, unit] of units.entries()) {
    const survey = surveyScan(cloud, { upAxis, unit });
    surveys.push(yield* scaleProgress(survey, index / units.length, (index + 1) / units.length));
  }

  const rings = units.map((unit, index) => getTrunkRing(surveys[index], unit));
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
  const hasWholeRing = (bestRing?.coverage ?? 0) >= ORIENTATION.minWholeRingCoverage;
  return { ...profile, candidates, surveys, hasWholeRing };
}

/** Returns whether, in any unit, the ring continues along the axis as only a stem does. */
export function* hasLongStem({ surveys }: AxisTrial): Task<boolean> {
  for (const survey of surveys) {
    const [trunk] = survey.trunks;
    if (trunk.coverage === 0) continue;
    const nodes = yield* traceStemAxis(survey, trunk, STEM_AXIS.quickStepFactor);
    const [bottomM = 0, topM = 0] = extent(nodes, ({ centerM }) => centerM[2]);
    if (topM - bottomM >= ORIENTATION.minStemLengthPerDiameter * 2 * trunk.radiusM) return true;
  }
  return false;
}
