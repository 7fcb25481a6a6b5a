import { formatNumber } from '@/domain/numbers';
import type { SectionResult } from '@/domain/records';
import { computeMomentCapacity } from '@/domain/statics/safetyFactor';
import { AIR_DENSITY_KG_M3, EXPOSURE_FACTORS } from '@/domain/statics/windLoad';
import { formatSafetyFactor } from '@/domain/treeStatus';
import type { Quantity, UnitFormatter } from '@/domain/units';

import type { AssessmentWithResult } from './hasResult';

/** Enough for a reader to reproduce each result on a calculator. */
const SIGNIFICANT_DIGIT_COUNT = 4;
const MAX_DECIMAL_COUNT = 8;

/** From MPa·m³ to kN·m, and from psi·in³ to kip·ft. */
const MOMENT_CONVERSIONS = { metric: '× 1,000', imperial: '÷ 12,000' };

export interface CalculationStep {
  title: string;
  formula: string;
  /** The formula with this assessment's numbers in it. */
  substitution: string;
  result: string;
}

/** Formats a quantity to four significant digits, without trailing zeros. */
function formatTerm(units: UnitFormatter, quantity: Quantity, storedValue: number): string {
  const value = Number(
    units.convertToDisplay(quantity, storedValue).toPrecision(SIGNIFICANT_DIGIT_COUNT),
  );
  const digits = formatNumber(value, MAX_DECIMAL_COUNT).replace(/\.?0+$/, '');
  return `${digits} ${units.getUnit(quantity).symbol}`;
}

/** Formats ½ρ. In imperial units it is one constant that takes mph and ft² to lbf. */
function formatAirConstant(units: UnitFormatter): string {
  if (units.system === 'metric') return `0.5 × ${AIR_DENSITY_KG_M3} kg/m³`;
  const unitPressurePa = 0.5 * AIR_DENSITY_KG_M3 * units.convertToStored('windSpeed', 1) ** 2;
  return units.formatValue('force', unitPressurePa * units.convertToStored('crownArea', 1), 6);
}

type TermName =
  | 'height'
  | 'crownBase'
  | 'crownWidth'
  | 'crownArea'
  | 'designWind'
  | 'crownWind'
  | 'windLoad'
  | 'loadHeight'
  | 'sectionHeight'
  | 'moment'
  | 'solidModulus'
  | 'lostModulus'
  | 'modulus'
  | 'strength'
  | 'capacity';

function formatTerms(
  assessment: AssessmentWithResult,
  section: SectionResult,
  units: UnitFormatter,
): Record<TermName, string> {
  const { result, woodStrengthMPa } = assessment;
  const { sectionModulusM3, solidSectionModulusM3 } = section;
  const capacityNm = computeMomentCapacity(woodStrengthMPa, sectionModulusM3);
  return {
    height: formatTerm(units, 'length', assessment.heightM),
    crownBase: formatTerm(units, 'length', assessment.crownBaseM),
    crownWidth: formatTerm(units, 'length', result.crownWidthM),
    crownArea: formatTerm(units, 'crownArea', result.crownAreaM2),
    designWind: formatTerm(units, 'windSpeed', assessment.windSpeed),
    crownWind: formatTerm(units, 'windSpeed', result.effectiveWindSpeed),
    windLoad: formatTerm(units, 'force', result.windLoadN),
    loadHeight: formatTerm(units, 'length', result.loadHeightM),
    sectionHeight: formatTerm(units, 'length', section.heightM),
    moment: formatTerm(units, 'moment', section.bendingMomentNm),
    solidModulus: formatTerm(units, 'sectionModulus', solidSectionModulusM3),
    lostModulus: formatTerm(units, 'sectionModulus', solidSectionModulusM3 - sectionModulusM3),
    modulus: formatTerm(units, 'sectionModulus', sectionModulusM3),
    strength: formatTerm(units, 'strength', woodStrengthMPa),
    capacity: formatTerm(units, 'moment', capacityNm),
  };
}

/** Lays out the stored calculation of one section, from the crown to its safety factor. */
export function listCalculationSteps(
  assessment: AssessmentWithResult,
  section: SectionResult,
  units: UnitFormatter,
): CalculationStep[] {
  const terms = formatTerms(assessment, section, units);
  return [
    {
      title: 'Crown area',
      formula: 'π/4 × crown width × (height − crown base)',
      substitution: `π/4 × ${terms.crownWidth} × (${terms.height} − ${terms.crownBase})`,
      result: terms.crownArea,
    },
    {
      title: 'Wind at the crown',
      formula: 'Design wind speed × exposure factor',
      substitution: `${terms.designWind} × ${EXPOSURE_FACTORS[assessment.exposure]}`,
      result: terms.crownWind,
    },
    {
      title: 'Wind load',
      formula: '½ air density × wind² × drag × crown area',
      substitution: `${formatAirConstant(units)} × (${terms.crownWind})² × ${assessment.dragCoeff} × ${terms.crownArea}`,
      result: terms.windLoad,
    },
    {
      title: 'Load centre',
      formula: '(Height + crown base) ÷ 2',
      substitution: `(${terms.height} + ${terms.crownBase}) ÷ 2`,
      result: terms.loadHeight,
    },
    {
      title: 'Bending moment',
      formula: 'Wind load × (load centre − section height)',
      substitution: `${terms.windLoad} × (${terms.loadHeight} − ${terms.sectionHeight})`,
      result: terms.moment,
    },
    {
      title: 'Section modulus',
      formula: 'I ÷ c of the sound wood, in its weakest direction',
      substitution: `${terms.solidModulus} solid − ${terms.lostModulus} lost to decay`,
      result: terms.modulus,
    },
    {
      title: 'Breaking moment',
      formula: `Wood strength × section modulus, in ${units.getUnit('moment').symbol}`,
      substitution: `${terms.strength} × ${terms.modulus} ${MOMENT_CONVERSIONS[units.system]}`,
      result: terms.capacity,
    },
    {
      title: 'Safety factor',
      formula: 'Breaking ÷ bending moment, rounded down',
      substitution: `${terms.capacity} ÷ ${terms.moment}`,
      result: formatSafetyFactor(section.safetyFactor),
    },
  ];
}
