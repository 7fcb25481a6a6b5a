import type { Assessment, Measurement } from '@/domain/records';

import { type FieldName, getMeasurand, type Measurand } from './fields';

type Measured = Pick<Assessment, 'measurements'>;

export function getMeasurements(assessment: Measured, measurand: Measurand): Measurement[] {
  return assessment.measurements.filter((measurement) => getMeasurand(measurement) === measurand);
}

/** Returns the measurement whose value the field holds, with its source, date and uncertainty. */
export function getSelectedMeasurement(
  assessment: Measured,
  fieldName: FieldName,
): Measurement | undefined {
  return getMeasurements(assessment, fieldName).find(({ isSelected }) => isSelected);
}

/** Returns the field's measurement that awaits the user's decision. */
export function getPendingMeasurement(
  assessment: Measured,
  fieldName: FieldName,
): Measurement | undefined {
  return getMeasurements(assessment, fieldName).find(({ isPending }) => isPending);
}
