import { minIndex, range } from 'd3-array';

import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { CrownReduction } from '@/domain/records';
import { MIN_STABLE_SAFETY_FACTOR } from '@/domain/treeStatus';

import { computeCriticalWindSpeed, computeSafetyFactor } from './safetyFactor';
import type { Crown } from './types';
import { computeBendingMoment, computeCrownArea, computeLoadHeight } from './windLoad';

const MAX_REDUCTION_PERCENT = 40;
export const MAX_ADVISABLE_FRACTION = 0.3;

export interface ReductionEffect {
  reduction: CrownReduction;
  crown: Crown;
  /** Relative changes, negative for a decrease. */
  crownAreaChange: number;
  bendingMomentChange: number;
  criticalWindSpeed: number;
}

export type ReductionAdvice =
  | { kind: 'sufficient'; reduction: CrownReduction }
  | { kind: 'excessive'; reduction: CrownReduction | null }
  | { kind: 'unnecessary' | 'urgent'; reduction: null };

/** Shrinks the crown's depth and width by `fraction`. The crown base stays where it is. */
export function reduceCrown(assessment: AssessmentWithResult, fraction: number): Crown {
  const { heightM, crownBaseM, result } = assessment;
  return {
    heightM: heightM - fraction * (heightM - crownBaseM),
    crownBaseM,
    crownWidthM: result.crownWidthM * (1 - fraction),
  };
}

/** Applies the reduced load to the stored section moduli, so no geometry is recomputed. */
export function computeReductionEffect(
  assessment: AssessmentWithResult,
  fraction: number,
): ReductionEffect {
  const { result, woodStrengthMPa } = assessment;
  const crown = reduceCrown(assessment, fraction);
  const sections = result.sections.map((section) => {
    const momentNm = computeBendingMoment(crown, assessment, section.heightM);
    return {
      safetyFactor: computeSafetyFactor(woodStrengthMPa, section.sectionModulusM3, momentNm),
      bendingMomentChange: momentNm / section.bendingMomentNm - 1,
    };
  });
  const { safetyFactor, bendingMomentChange } =
    sections[minIndex(sections, (section) => section.safetyFactor)];
  return {
    reduction: {
      fraction,
      heightReductionM: assessment.heightM - crown.heightM,
      widthReductionM: result.crownWidthM - crown.crownWidthM,
      safetyFactor,
    },
    crown,
    crownAreaChange: computeCrownArea(crown) / result.crownAreaM2 - 1,
    bendingMomentChange,
    criticalWindSpeed: computeCriticalWindSpeed(safetyFactor, assessment.windSpeed),
  };
}

/** Lists the whole percentages from 0 that keep the load centre above every section. */
export function listReductionPercents(assessment: AssessmentWithResult): number[] {
  return range(MAX_REDUCTION_PERCENT + 1).filter((percent) => {
    const loadHeightM = computeLoadHeight(reduceCrown(assessment, percent / 100));
    return assessment.result.sections.every(({ heightM }) => heightM < loadHeightM);
  });
}

/** Finds the smallest reduction that makes the tree stable, and says whether to suggest it. */
export function findReductionAdvice(assessment: AssessmentWithResult): ReductionAdvice {
  if (assessment.health.priority === 'urgent') return { kind: 'urgent', reduction: null };
  if (assessment.safetyFactor >= MIN_STABLE_SAFETY_FACTOR)
    return { kind: 'unnecessary', reduction: null };
  const reduction = listReductionPercents(assessment)
    .map((percent) => computeReductionEffect(assessment, percent / 100).reduction)
    .find(({ safetyFactor }) => safetyFactor >= MIN_STABLE_SAFETY_FACTOR);
  return reduction && reduction.fraction <= MAX_ADVISABLE_FRACTION
    ? { kind: 'sufficient', reduction }
    : { kind: 'excessive', reduction: reduction ?? null };
}
