import { ORIENTATION } from '@/domain/pointCloud/parameters';
import { ScanError } from '@/domain/pointCloud/scanError';
import type { PointCloud } from '@/domain/pointCloud/types';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { scaleProgress, type Task } from '@/domain/task';
import { CM_PER_METRE } from '@/domain/units';

import { limitPointCount } from './copyPoints';
import type { ScanUnit } from './orientation';
import { rankUpAxes, type AxisProfile } from './rankUpAxes';
import { hasLongStem, tryUpAxis, type AxisTrial, type OrientationCandidate } from './tryUpAxis';

/** Enough to show a trunk. It bounds the time and memory of trying each axis and unit. */
const MAX_SURVEYED_POINT_COUNT = 100_000;

function isShortTrunk({ candidates }: AxisTrial): boolean {
  return candidates.every(
    ({ heightM, diameterCm }) =>
      heightM * CM_PER_METRE < ORIENTATION.maxShortTrunkSlenderness * (diameterCm ?? 0),
  );
}

/** Rules out units by the trunk's diameter. The ring of `trial` must be known to be a trunk. */
function filterByDiameter(trial: AxisTrial): OrientationCandidate[] {
  const plausibleCandidates = trial.candidates.filter(
    ({ diameterCm }) => diameterCm !== null && isWithinLimits(diameterCm, INPUT_LIMITS.dbhCm),
  );
  return plausibleCandidates.length > 0 ? plausibleCandidates : trial.candidates;
}

/** Selects among `trials`, narrowest waist first, of which none shows a long stem. */
function selectByWaist(trials: AxisTrial[]): OrientationCandidate[] {
  // X-up is too rare to assume without a trunk.
  const [likely] = trials.filter(({ upAxis }) => upAxis !== 'x');
  // Shrubs can hide the waist of a short trunk, but its ring closes along the true axis only.
  const mayHideWaist = (trial: AxisTrial): boolean =>
    isShortTrunk(trial) &&
    trial.waistRadius < ORIENTATION.maxMisleadingWaistRatio * likely.waistRadius;
  const ringed = trials.find(
    (trial) => trial.hasWholeRing && (trial === likely || mayHideWaist(trial)),
  );
  return ringed ? filterByDiameter(ringed) : likely.candidates;
}

function* tryUpAxes(
  cloud: PointCloud,
  profiles: AxisProfile[],
  statedUnit?: ScanUnit,
): Task<OrientationCandidate[]> {
  const trials: AxisTrial[] = [];
  for (const [rank, profile] of profiles.entries()) {
    const [start, end] = [rank / profiles.length, (rank + 1) / profiles.length];
    const trial = yield* scaleProgress(tryUpAxis(cloud, profile, statedUnit), start, end);
    const isNarrowest = rank === 0;
    const isZUp = profile.upAxis === 'z';
    if (isNarrowest && isZUp && trial.hasWholeRing) return filterByDiameter(trial);
    // The waist of a row of trees lies along the row, so a stem outranks it. A level limb must not.
    const mayBeUpright = isNarrowest || isZUp || isShortTrunk(trial);
    if (mayBeUpright && (yield* scaleProgress(hasLongStem(trial), end, end))) {
      return filterByDiameter(trial);
    }
    trials.push(trial);
  }
  return selectByWaist(trials);
}

/**
 * Finds the up axis, and returns a candidate for each unit in which the scan could be a tree. With
 * `statedUnit` there is exactly one. Throws `ScanError` when there is none.
 */
export function* findOrientationCandidates(
  { positions }: PointCloud,
  statedUnit?: ScanUnit,
): Task<OrientationCandidate[]> {
  const cloud = { positions, colors: null };
  const profiles = yield* scaleProgress(rankUpAxes(cloud), 0, 0.1);
  const sample = yield* scaleProgress(limitPointCount(cloud, MAX_SURVEYED_POINT_COUNT), 0.1, 0.2);
  const candidates = yield* scaleProgress(tryUpAxes(sample, profiles, statedUnit), 0.2, 1);
  if (candidates.length > 0) return candidates;
  throw new ScanError(
    'implausibleSize',
    `height ${profiles[0].height} is out of range in every unit`,
  );
}
