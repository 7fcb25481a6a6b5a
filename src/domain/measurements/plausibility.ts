import type { Assessment, Measurement, UnitSystem } from '@/domain/records';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { CM_PER_INCH, METRES_PER_FOOT } from '@/domain/units';

import { getMeasurand, type Measurand } from './fields';
import { getMeasurements } from './selectors';

export interface Implausibility {
  code:
    | 'feetAsMetres'
    | 'metresAsFeet'
    | 'girthAsDiameter'
    | 'inchesAsCentimetres'
    | 'centimetresAsInches';
  /** The value that the user probably meant, in the stored unit. */
  correctedValue: number;
}

/** Few trees exceed these sizes, while the same figures in feet are ordinary. */
const MAX_USUAL_VALUES_M: Partial<Record<Measurand, number>> = {
  heightM: 50,
  crownWidthXM: 35,
  crownWidthYM: 35,
};

/** A correction is suggested when it brings the value this close to an independent one. */
const MATCH_TOLERANCE_FRACTION = 0.12;

const LENGTH_MISTAKES = [
  { code: 'feetAsMetres', correctionFactor: METRES_PER_FOOT },
  { code: 'metresAsFeet', correctionFactor: 1 / METRES_PER_FOOT },
] as const;

const DIAMETER_MISTAKES = [
  { code: 'girthAsDiameter', correctionFactor: 1 / Math.PI },
  { code: 'inchesAsCentimetres', correctionFactor: CM_PER_INCH },
  { code: 'centimetresAsInches', correctionFactor: 1 / CM_PER_INCH },
] as const;

const TYPING_MISTAKES: Record<UnitSystem, Implausibility['code'][]> = {
  metric: ['feetAsMetres', 'inchesAsCentimetres', 'girthAsDiameter'],
  imperial: ['metresAsFeet', 'centimetresAsInches', 'girthAsDiameter'],
};

/** Returns the field's values from an instrument, a scan or the previous assessment. */
function getReferenceValues(assessment: Assessment, measurement: Measurement): number[] {
  return getMeasurements(assessment, getMeasurand(measurement))
    .filter((other) => other.id !== measurement.id && !other.isPending)
    .filter((other) => other.source !== 'manual' || other.isCarriedOver)
    .map((other) => other.value);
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

  const mistakes = measurand === 'dbhCm' ? DIAMETER_MISTAKES : LENGTH_MISTAKES;
  const mistake = mistakes.find(({ correctionFactor }) =>
    matchesReference(value * correctionFactor),
  );
  if (mistake) return { code: mistake.code, correctedValue: value * mistake.correctionFactor };

  const isUnusuallyLarge = value > (MAX_USUAL_VALUES_M[measurand] ?? Infinity);
  return isUnusuallyLarge
    ? { code: 'feetAsMetres', correctedValue: value * METRES_PER_FOOT }
    : null;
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
