import { formatCount } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

/** Formats a height with one decimal, or two where metres need it, such as "1.25 m". */
export function formatSectionHeight(heightM: number, units: UnitFormatter): string {
  const needsSecondDecimal = units.system === 'metric' && !heightM.toFixed(2).endsWith('0');
  return units.formatQuantity('length', heightM, needsSecondDecimal ? 2 : 1);
}

/** Returns the spoken summary of a drawing of the section's decay. */
export function describeSectionDecay(section: CrossSection, units: UnitFormatter): string {
  const { heightM, tomogram, decayPolygons } = section;
  const subject = `${tomogram ? 'Tomogram' : 'Section'} at ${formatSectionHeight(heightM, units)}`;
  if (decayPolygons.length > 0)
    return `${subject} with ${formatCount(decayPolygons.length, 'decay area')}`;
  return `${subject}, ${tomogram ? 'no decay found' : 'assumed solid'}`;
}
