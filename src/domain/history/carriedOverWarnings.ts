import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { AssessmentResult } from '@/domain/records';

type CarriedOverWarning = Extract<AssessmentResult['warnings'][number], { measuredAt: string }>;

/** Returns the warnings that name the inputs which were measured at an earlier visit. */
export function listCarriedOverWarnings({ result }: AssessmentWithResult): CarriedOverWarning[] {
  return result.warnings.filter((warning) => 'measuredAt' in warning);
}
