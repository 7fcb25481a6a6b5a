import { formatNumber } from '@/domain/numbers';
import type { Limits, NumericField } from '@/domain/statics/inputLimits';
import type { Quantity, UnitFormatter } from '@/domain/units';

import { MIN_VERTEX_COUNT } from './findSectionViolations';
import type { FieldViolation, SectionViolation } from './inputProblem';

const FIELD_LABELS: Record<FieldViolation['field'], string> = {
  heightM: 'Height',
  crownBaseM: 'Crown base',
  crownWidthXM: 'Crown width',
  crownWidthYM: 'Second crown width',
  dbhCm: 'DBH',
  windSpeed: 'Wind speed',
  exposure: 'Exposure',
  dragCoeff: 'Drag coefficient',
  woodStrengthMPa: 'Wood strength',
  crossSections: 'A cross-section',
};

const FIELD_QUANTITIES: Record<NumericField, Quantity | null> = {
  heightM: 'length',
  crownBaseM: 'length',
  crownWidthXM: 'length',
  crownWidthYM: 'length',
  dbhCm: 'diameter',
  windSpeed: 'windSpeed',
  dragCoeff: null,
  woodStrengthMPa: 'strength',
};

const POLYGON_LABELS = { outline: 'An outline', decayPolygons: 'A decay area' };

/** Formats `limits` rounded inwards to one decimal, so that both displayed bounds are valid. */
export function formatLimits(
  { min, max }: Limits,
  quantity: Quantity | null,
  units: UnitFormatter,
): string {
  if (!quantity) return `between ${min} and ${max}`;
  const [minText, maxText] = [
    Math.ceil(units.convertToDisplay(quantity, min) * 10) / 10,
    Math.floor(units.convertToDisplay(quantity, max) * 10) / 10,
  ].map((bound) => formatNumber(bound, Number.isInteger(bound) ? 0 : 1));
  return `between ${minText} and ${maxText} ${units.getUnit(quantity).symbol}`;
}

export function describeInputProblem(
  problem: FieldViolation | SectionViolation,
  units: UnitFormatter,
): string {
  switch (problem.code) {
    case 'missing':
      return `${FIELD_LABELS[problem.field]} is missing`;
    case 'choicePending':
      return `${FIELD_LABELS[problem.field]} needs your choice`;
    case 'outOfRange':
      return `${FIELD_LABELS[problem.field]} must be ${formatLimits(problem.limits, FIELD_QUANTITIES[problem.field], units)}`;
    case 'crownBaseNotBelowHeight':
      return `Crown base must be less than the height (${units.formatQuantity('length', problem.heightM)})`;
    case 'sectionHeightOutOfRange':
      return `A section must be below the crown, ${formatLimits(problem.limits, 'length', units)}`;
    case 'sectionNotBelowLoad':
      return `A section must be below the middle of the crown (${units.formatQuantity('length', problem.loadHeightM)})`;
    case 'tooFewVertices':
      return `${POLYGON_LABELS[problem.field]} needs at least ${MIN_VERTEX_COUNT} points`;
    case 'noArea':
      return `${POLYGON_LABELS[problem.field]} must enclose some wood`;
    case 'selfIntersection':
      return `${POLYGON_LABELS[problem.field]} must not cross itself`;
    case 'barkOutOfRange':
      return `Bark thickness must be ${formatLimits(problem.limits, 'diameter', units)}`;
    case 'decayOutsideOutline':
      return 'A decay area must lie inside its outline';
  }
}
