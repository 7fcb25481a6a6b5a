import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import type { UnitFormatter } from '@/domain/units';

import type { Cause, MainCause } from './findMainCause';

export function describeMainCause(mainCause: MainCause | null, units: UnitFormatter): string {
  if (!mainCause) return 'The safety factor has hardly moved.';

  const { cause, direction, sectionHeightM } = mainCause;
  const isDrop = direction === 'drop';
  const height = formatSectionHeight(sectionHeightM, units);
  const phrases: Record<Cause, string> = {
    decay: isDrop ? `decay at ${height}` : `less decay at ${height}`,
    decayData: isDrop
      ? `decay at ${height}, where the stem was assumed solid before`
      : `assuming the stem solid at ${height}, where decay was recorded before`,
    trunkSize: isDrop ? `a smaller outline at ${height}` : `growth of the trunk at ${height}`,
    outlineSource: `measuring the outline at ${height} in a different way`,
    bark: `a different bark deduction at ${height}`,
    crownSize: isDrop ? 'a larger or higher crown' : 'a smaller or lower crown',
    crownSource: 'the crown, which was measured in a different way',
    windSpeed: `assuming a ${isDrop ? 'higher' : 'lower'} wind speed`,
    exposure: `assuming a more ${isDrop ? 'exposed' : 'sheltered'} site`,
    dragCoeff: `assuming a ${isDrop ? 'higher' : 'lower'} drag coefficient`,
    woodStrength: `assuming ${isDrop ? 'weaker' : 'stronger'} wood`,
    unmatchedSection: isDrop
      ? `the section at ${height}, which was not measured before`
      : `leaving out the section at ${height}, which was the weakest`,
  };
  return `Most of the ${direction} comes from ${phrases[cause]}.`;
}
