import type { Assessment, Measurement, UnitSystem } from '@/domain/records';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { CM_PER_INCH, CM_PER_METRE, METRES_PER_FOOT } from '@/domain/units';

import { getMeasurand, type Measurand } from './fields';
import { getMeasurements } from './selectors';

export interface Implausibility {
  code:
    | 'feetAsMetres'
    | 'metresAsFeet'
    | 'girthAsDiameter'
    | 'diameterAsGirth'
    | 'inchesAsCentimetres'
    | 'centimetresAsInches';
  /** The value that the user probably meant, in the stored unit. */
  correctedValue: number;
}

type MistakeCode = Implausibility['code'];

/** Few trees exceed these sizes, while the same figures in feet are ordinary. */
const MAX_USUAL_VALUES_M: Partial<Record<Measurand, number>> = {
  heightM: 50,
  crownWidthXM: 35,
  crownWidthYM: 35,
};

/** Few trunks exceed this diameter, or this fraction of the tree's height, while many girths do. */
const MAX_USUAL_DBH_CM = 150;
const MAX_USUAL_DBH_FRACTION = 1 / 20;

/** A correction is suggested when it brings the value this close to an independent one. */
const MATCH_TOLERANCE_FRACTION = 0.12;

const CORRECTION_FACTORS: Record<MistakeCode, number> = {
  feetAsMetres: METRES_PER_FOOT,
  metresAsFeet: 1 / METRES_PER_FOOT,
  girthAsDiameter: 1 / Math.PI,
  diameterAsGirth: Math.PI,
  inchesAsCentimetres: CM_PER_INCH,
  centimetresAsInches: 1 / CM_PER_INCH,
};

const TYPING_MISTAKES: Record<UnitSystem, MistakeCode[]> = {
  metric: ['feetAsMetres', 'inchesAsCentimetres', 'girthAsDiameter', 'diameterAsGirth'],
  imperial: ['metresAsFeet', 'centimetresAsInches', 'girthAsDiameter', 'diameterAsGirth'],
};

/** Returns the field's values from an instrument, a scan or the previous assessment. */
function getReferenceValues(assessment: Assessment, measurement: Measurement): number[] {
  return getMeasurements(assessment, getMeasurand(measurement))
    .filter((other) => other.id !== measurement.id && !other.isPending)
    .filter((other) => other.source !== 'manual' || other.isCarriedOver)
    .map((other) => other.value);
}

function listMistakes({ kind, method }: Measurement): MistakeCode[] {
  if (kind !== 'dbh') return ['feetAsMetres', 'metresAsFeet'];
  const tapeMistake = method === 'girth' ? 'diameterAsGirth' : 'girthAsDiameter';
  return [tapeMistake, 'inchesAsCentimetres', 'centimetresAsInches'];
}

/** Returns the mistake that the size of `measurement` suggests without a reference value. */
function findMistakeBySize(measurement: Measurement, heightM: number | null): MistakeCode | null {
  const { kind, method, value } = measurement;
  if (kind !== 'dbh') {
    const maxUsualM = MAX_USUAL_VALUES_M[getMeasurand(measurement)] ?? Infinity;
    return value > maxUsualM ? 'feetAsMetres' : null;
  }
  const heightCm = (heightM ?? Infinity) * CM_PER_METRE;
  const maxUsualCm = Math.min(MAX_USUAL_DBH_CM, heightCm * MAX_USUAL_DBH_FRACTION);
  return method !== 'girth' && value > maxUsualCm ? 'girthAsDiameter' : null;
}

/** Returns the unit mistake that `measurement` probably holds, or null if it is plausible. */
export function findImplausibility(
  assessment: Assessment,
  measurement: Measurement,
): Implausibility | null {
  const measurand = getMeasurand(measurement);
  if (measurand === 'distance' || measurement.source === 'scan') return null;

  const { value } = measurement;
  // A value outside the limits gets a field error instead.
  if (!isWithinLimits(value, INPUT_LIMITS[measurand])) return null;

  const referenceValues = getReferenceValues(assessment, measurement);
  const matchesReference = (candidate: number): boolean =>
    referenceValues.some(
      (reference) => Math.abs(candidate - reference) < reference * MATCH_TOLERANCE_FRACTION,
    );
  if (matchesReference(value)) return null;

  const code =
    listMistakes(measurement).find((mistake) =>
      matchesReference(value * CORRECTION_FACTORS[mistake]),
    ) ?? findMistakeBySize(measurement, assessment.heightM);
  return code && { code, correctedValue: value * CORRECTION_FACTORS[code] };
}

/** A number typed into a field in feet, for example, cannot have been taken as metres. */
export function isPossibleMistake(
  { code }: Implausibility,
  { source }: Measurement,
  unitSystem: UnitSystem,
): boolean {
  return source !== 'manual' || TYPING_MISTAKES[unitSystem].includes(code);
}

/** Converts `measurement` to the intended unit. Its shots have the wrong unit and are dropped. */
export function applyCorrection(
  measurement: Measurement,
  { correctedValue }: Implausibility,
): Measurement {
  const { uncertainty, value } = measurement;
  return {
    ...measurement,
    value: correctedValue,
    uncertainty: uncertainty === null ? null : (uncertainty * correctedValue) / value,
    shots: [],
  };
}
