import { CROWN_FIELD_NAMES, FIELD_NAMES } from '@/domain/measurements/fields';
import { getPendingMeasurement } from '@/domain/measurements/selectors';
import { INPUT_LIMITS, isWithinLimits, type NumericField } from '@/domain/statics/inputLimits';
import type { AssessmentInput, SectionInput } from '@/domain/statics/types';
import { EXPOSURE_FACTORS } from '@/domain/statics/windLoad';

import { findGeometryViolation, findSectionHeightViolation } from './findSectionViolations';
import type { FieldViolation, InputProblem, InputStep } from './inputProblem';

export function findRangeViolation(
  field: NumericField,
  value: number | null,
): FieldViolation | null {
  const limits = INPUT_LIMITS[field];
  if (typeof value !== 'number' || isWithinLimits(value, limits)) return null;
  return { code: 'outOfRange', field, value, limits };
}

function checkOptionalField(input: AssessmentInput, field: NumericField): FieldViolation | null {
  return findRangeViolation(field, input[field]);
}

function checkRequiredField(input: AssessmentInput, field: NumericField): FieldViolation | null {
  return typeof input[field] === 'number'
    ? checkOptionalField(input, field)
    : { code: 'missing', field };
}

function checkCrownBase(input: AssessmentInput): FieldViolation | null {
  const { heightM, crownBaseM } = input;
  if (heightM !== null && crownBaseM !== null && crownBaseM >= heightM) {
    return { code: 'crownBaseNotBelowHeight', field: 'crownBaseM', value: crownBaseM, heightM };
  }
  return checkRequiredField(input, 'crownBaseM');
}

function assignStep(step: InputStep, violations: (FieldViolation | null)[]): InputProblem[] {
  return violations
    .filter((violation) => violation !== null)
    .map((violation) => ({ ...violation, step }));
}

export function findMeasurementProblems(input: AssessmentInput): InputProblem[] {
  // Either crown width is enough.
  const checkFirstWidth =
    typeof input.crownWidthYM === 'number' ? checkOptionalField : checkRequiredField;
  return assignStep('Measurements', [
    checkRequiredField(input, 'heightM'),
    checkCrownBase(input),
    checkFirstWidth(input, 'crownWidthXM'),
    checkOptionalField(input, 'crownWidthYM'),
    checkOptionalField(input, 'dbhCm'),
  ]);
}

/**
 * A pending value is shown but not used, so the load would silently come from another one. A lone
 * pending DBH may be a girth, from which a circle three times too wide may already have been made.
 */
function findPendingChoices({ dbhCm, measurements = [] }: AssessmentInput): InputProblem[] {
  const checkedFields = dbhCm === null ? FIELD_NAMES : CROWN_FIELD_NAMES;
  const fields = checkedFields.filter((name) => getPendingMeasurement({ measurements }, name));
  return fields.map((field) => ({ code: 'choicePending', field, step: 'Measurements' }));
}

export function findSiteProblems(input: AssessmentInput): InputProblem[] {
  return assignStep('SiteAndWind', [
    checkRequiredField(input, 'windSpeed'),
    Object.hasOwn(EXPOSURE_FACTORS, input.exposure) ? null : { code: 'missing', field: 'exposure' },
    checkRequiredField(input, 'dragCoeff'),
    checkRequiredField(input, 'woodStrengthMPa'),
  ]);
}

function findSectionProblems(section: SectionInput, input: AssessmentInput): InputProblem[] {
  return [findSectionHeightViolation(section.heightM, input), findGeometryViolation(section)]
    .filter((violation) => violation !== null)
    .map((violation) => ({
      ...violation,
      step: violation.field === 'decayPolygons' ? 'Tomography' : 'CrossSections',
      sectionId: section.id,
      sectionHeightM: section.heightM,
    }));
}

/** Lists the missing and invalid inputs. Compute is possible when the list is empty. */
export function findInputProblems(input: AssessmentInput): InputProblem[] {
  const sectionProblems: InputProblem[] =
    input.crossSections.length === 0
      ? [{ code: 'missing', field: 'crossSections', step: 'CrossSections' }]
      : input.crossSections.flatMap((section) => findSectionProblems(section, input));
  const pendingChoices = findPendingChoices(input);
  const measurementProblems = findMeasurementProblems(input).filter(
    ({ field }) => !pendingChoices.some((choice) => choice.field === field),
  );
  return [
    ...pendingChoices,
    ...measurementProblems,
    ...sectionProblems,
    ...findSiteProblems(input),
  ];
}
