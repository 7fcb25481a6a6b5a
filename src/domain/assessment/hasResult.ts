import type { Assessment, AssessmentResult } from '@/domain/records';

/** A computed or final assessment: its required inputs and its result are present. */
export interface AssessmentWithResult extends Assessment {
  heightM: number;
  crownBaseM: number;
  safetyFactor: number;
  governingSectionId: string;
  result: AssessmentResult;
}

export function hasResult(assessment: Assessment): assessment is AssessmentWithResult {
  const { heightM, crownBaseM, safetyFactor, governingSectionId, result } = assessment;
  return [heightM, crownBaseM, safetyFactor, governingSectionId, result].every(
    (value) => value !== null,
  );
}
