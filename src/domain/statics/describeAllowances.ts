import { formatPercent } from '@/domain/numbers';
import type { Uncertainty } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

export function describeAllowances(uncertainty: Uncertainty, units: UnitFormatter): string {
  const height = units.formatQuantity('length', uncertainty.heightM);
  const crownBase = units.formatQuantity('length', uncertainty.crownBaseM);
  const crownWidth = units.formatQuantity('length', uncertainty.crownWidthM);
  const diameter = formatPercent(uncertainty.sectionSizeFraction);
  return `Allows for height ±${height}, crown base ±${crownBase}, crown width ±${crownWidth} and stem diameter ±${diameter}. Wind, wood strength and the share of decay are taken as given.`;
}
