import { formatSectionHeight } from '@/domain/crossSection/describeSection';
import { formatDate } from '@/domain/dates';
import { FIELD_NAMES, type FieldName, MEASURANDS } from '@/domain/measurements/fields';
import { SOURCE_LABELS } from '@/domain/measurements/labels';
import { getSelectedMeasurement } from '@/domain/measurements/selectors';
import { formatNumber } from '@/domain/numbers';
import type { Assessment, CrossSection, Exposure } from '@/domain/records';
import { DEFAULT_DRAG_COEFF, EXPOSURE_FACTORS } from '@/domain/statics/windLoad';
import type { UnitFormatter } from '@/domain/units';

export interface InputDescription {
  label: string;
  value: string;
  /** Where the value comes from and, for a measurement, when it was taken. */
  note?: string;
}

export const EXPOSURE_LABELS: Record<Exposure, string> = {
  open: 'Open',
  suburban: 'Suburban',
  urban: 'Urban',
};

export const WOOD_STRENGTH_BASIS_LABELS: Record<Assessment['woodStrengthBasis'], string> = {
  species: 'Species default',
  genus: 'Lowest in its genus',
  fallback: 'Cautious fallback',
  override: 'Set by the assessor',
};

const OUTLINE_SOURCE_LABELS: Record<CrossSection['outlineSource'], string> = {
  circle: 'Circle',
  ellipse: 'Ellipse',
  drawn: 'Drawn',
  scan: 'Scan',
};

function describeDate(measuredAt: string, isCarriedOver: boolean): string {
  return isCarriedOver ? `Carried over from ${formatDate(measuredAt)}` : formatDate(measuredAt);
}

/** Formats `windSpeed` with one decimal unless it is whole, such as "25 m/s" or "32.7 m/s". */
export function formatWindSpeed(windSpeed: number, units: UnitFormatter): string {
  return units.formatQuantity('windSpeed', windSpeed, 1).replace('.0 ', ' ');
}

/** Rounds down, so that a tree that fails in the design wind never reads as withstanding it. */
export function roundCriticalWind(criticalWindSpeed: number, units: UnitFormatter): number {
  return Math.floor(units.convertToDisplay('windSpeed', criticalWindSpeed));
}

export function formatCriticalWind(criticalWindSpeed: number, units: UnitFormatter): string {
  const displayValue = roundCriticalWind(criticalWindSpeed, units);
  return `${formatNumber(displayValue)} ${units.getUnit('windSpeed').symbol}`;
}

/** Returns the field whose width loads the crown, or null when there is only one. */
function findWiderCrownField({ crownWidthXM, crownWidthYM }: Assessment): FieldName | null {
  if (crownWidthXM === null || crownWidthYM === null) return null;
  return crownWidthYM > crownWidthXM ? 'crownWidthYM' : 'crownWidthXM';
}

export function describeMeasuredInputs(
  assessment: Assessment,
  units: UnitFormatter,
): InputDescription[] {
  return FIELD_NAMES.flatMap((fieldName) => {
    const value = assessment[fieldName];
    if (value === null) return [];
    const { label, quantity } = MEASURANDS[fieldName];
    const measurement = getSelectedMeasurement(assessment, fieldName);
    const notes = [
      measurement &&
        `${SOURCE_LABELS[measurement.source]} · ${describeDate(measurement.measuredAt, measurement.isCarriedOver)}`,
      fieldName === findWiderCrownField(assessment) && 'Used for the wind load',
    ];
    return {
      label,
      value: units.formatQuantity(quantity, value),
      note: notes.filter(Boolean).join('\n'),
    };
  });
}

export function describeSiteInputs(
  assessment: Assessment,
  units: UnitFormatter,
): InputDescription[] {
  const { windSpeed, exposure, dragCoeff, woodStrengthMPa, woodStrengthBasis } = assessment;
  return [
    {
      label: 'Design wind speed',
      value: formatWindSpeed(windSpeed, units),
      note: 'Peak gust in open country',
    },
    {
      label: 'Exposure',
      value: EXPOSURE_LABELS[exposure],
      note: `Wind speed × ${formatNumber(EXPOSURE_FACTORS[exposure], 2)}`,
    },
    {
      label: 'Drag coefficient',
      value: String(dragCoeff),
      note: dragCoeff === DEFAULT_DRAG_COEFF ? 'Default' : 'Set by the assessor',
    },
    {
      label: 'Wood strength',
      value: units.formatQuantity('strength', woodStrengthMPa),
      note: WOOD_STRENGTH_BASIS_LABELS[woodStrengthBasis],
    },
  ];
}

export function describeBarkDeduction(
  sections: CrossSection[],
  units: UnitFormatter,
): InputDescription {
  const label = 'Bark';
  const deductions = sections
    .filter(({ barkThicknessCm }) => barkThicknessCm > 0)
    .map(
      ({ barkThicknessCm, heightM }) =>
        `${units.formatQuantity('diameter', barkThicknessCm, 1)} at ${formatSectionHeight(heightM, units)}`,
    );
  if (deductions.length === 0) return { label, value: 'Not deducted', note: 'Counted as wood' };
  const value = deductions.length === sections.length ? 'Deducted' : 'Partly deducted';
  return { label, value, note: deductions.join(', ') };
}

export function isAssumedSolid({ decayMeasuredAt, decayPolygons }: CrossSection): boolean {
  return decayMeasuredAt === null && decayPolygons.length === 0;
}

function describeDecayInput(section: CrossSection): InputDescription {
  const { tomogram, decayMeasuredAt, isDecayCarriedOver } = section;
  if (isAssumedSolid(section))
    return { label: 'Decay', value: 'Assumed solid', note: 'Not tested' };
  const notes = [
    tomogram?.fileName,
    decayMeasuredAt && describeDate(decayMeasuredAt, isDecayCarriedOver),
  ];
  return {
    label: 'Decay',
    value: tomogram ? 'Tomogram' : 'Drawn',
    note: notes.filter(Boolean).join(' · '),
  };
}

export function describeSectionInputs(
  section: CrossSection,
  units: UnitFormatter,
): InputDescription[] {
  return [
    {
      label: 'Outline',
      value: OUTLINE_SOURCE_LABELS[section.outlineSource],
      note: describeDate(section.outlineMeasuredAt, section.isOutlineCarriedOver),
    },
    describeDecayInput(section),
    describeBarkDeduction([section], units),
  ];
}
