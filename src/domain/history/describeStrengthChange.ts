import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { UnitFormatter } from '@/domain/units';

/**
 * A result keeps its wood strength when the tree's species is corrected. Returns what
 * `defaultStrengthMPa` would change, or null if the result has that strength or an override.
 */
export function describeStrengthChange(
  { woodStrengthMPa, woodStrengthBasis, safetyFactor }: AssessmentWithResult,
  defaultStrengthMPa: number,
  units: UnitFormatter,
): string | null {
  if (woodStrengthBasis === 'override' || woodStrengthMPa === defaultStrengthMPa) return null;
  const usedStrength = units.formatQuantity('strength', woodStrengthMPa);
  const defaultStrength = units.formatQuantity('strength', defaultStrengthMPa);
  const scaledFactor = formatSafetyFactor((safetyFactor * defaultStrengthMPa) / woodStrengthMPa);
  return `This result used ${usedStrength}. The tree’s species now gives ${defaultStrength}, which makes the factor ${scaledFactor}.`;
}
