import type { Point } from '@/domain/geometry/types';
import { formatCount } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';
import { CM_PER_METRE, type UnitFormatter } from '@/domain/units';

/** Formats a height with one decimal, or two where metres need it, such as "1.25 m". */
export function formatSectionHeight(heightM: number, units: UnitFormatter): string {
  const needsSecondDecimal = units.system === 'metric' && !heightM.toFixed(2).endsWith('0');
  return units.formatQuantity('length', heightM, needsSecondDecimal ? 2 : 1);
}

/** Says why a section has no decay area. */
export function describeAbsentDecay({ tomogram }: CrossSection): string {
  if (!tomogram) return 'Assumed solid';
  if (tomogram.isSlowThroughout) return 'Slow throughout';
  return tomogram.hasReadingGap ? 'Readings missing' : 'No decay found';
}

/** Returns the spoken summary of a drawing of the section's decay. */
export function describeSectionDecay(section: CrossSection, units: UnitFormatter): string {
  const { heightM, tomogram, decayPolygons } = section;
  const subject = `${tomogram ? 'Tomogram' : 'Section'} at ${formatSectionHeight(heightM, units)}`;
  if (decayPolygons.length > 0)
    return `${subject} with ${formatCount(decayPolygons.length, 'decay area')}`;
  return `${subject}, ${describeAbsentDecay(section).toLowerCase()}`;
}

/** Returns a position as a screen reader says it, such as "12 cm east, 28 cm north". */
export function describePosition([xM, yM]: Point, units: UnitFormatter): string {
  const { decimalCount } = units.getUnit('diameter');
  const formatDistance = (distanceM: number): string =>
    units.formatQuantity('diameter', Math.abs(distanceM) * CM_PER_METRE, decimalCount);
  return `${formatDistance(xM)} ${xM < 0 ? 'west' : 'east'}, ${formatDistance(yM)} ${yM < 0 ? 'south' : 'north'}`;
}
