import type { Assessment, Measurement } from '@/domain/records';

import { areInDisagreement, findOtherSource } from './disagreement';
import { type FieldName, getMeasurand, type Measurand } from './fields';
import { findImplausibility } from './plausibility';
import { getMeasurements } from './selectors';

/** With `MAX_DISTANCE_COUNT`, keeps an assessment within the server's 200 measurements. */
const MAX_EARLIER_COUNT_PER_FIELD = 10;
export const MAX_DISTANCE_COUNT = 50;

/** Replaces the measurements of `measurand`, and sets its field to the selected one's value. */
function replaceMeasurements(
  assessment: Assessment,
  measurand: Measurand,
  replacements: Measurement[],
): Assessment {
  const others = assessment.measurements.filter((other) => getMeasurand(other) !== measurand);
  const measurements = [...others, ...replacements];
  if (measurand === 'distance') return { ...assessment, measurements };
  const selected = replacements.find(({ isSelected }) => isSelected);
  return { ...assessment, measurements, [measurand]: selected?.value ?? null };
}

function deselectMeasurement(measurement: Measurement): Measurement {
  return { ...measurement, isSelected: false, isPending: false };
}

/** A typed value replaces the last typed one, and a scan's the last scan's. Readings are kept. */
function isSupersededBy(earlier: Measurement, measurement: Measurement): boolean {
  if (earlier.id === measurement.id) return true;
  if (earlier.isCarriedOver || earlier.source !== measurement.source) return false;
  return measurement.source === 'manual' || measurement.source === 'scan';
}

/** Drops the superseded and the oldest of `earlier`, but never the selected one. */
function pruneMeasurements(earlier: Measurement[], measurement: Measurement): Measurement[] {
  const retained = earlier.filter(
    (other) => other.isSelected || !isSupersededBy(other, measurement),
  );
  const firstKeptIndex = retained.length - MAX_EARLIER_COUNT_PER_FIELD;
  return retained.filter((other, index) => other.isSelected || index >= firstKeptIndex);
}

/** Makes `measurement`, new or already stored, the value of its field. Appends a distance. */
export function recordMeasurement(assessment: Assessment, measurement: Measurement): Assessment {
  const measurand = getMeasurand(measurement);
  const stored = getMeasurements(assessment, measurand);
  const earlier =
    measurand === 'distance'
      ? stored.filter(({ id }) => id !== measurement.id)
      : pruneMeasurements(stored.map(deselectMeasurement), measurement);
  const selected = { ...measurement, isSelected: true, isPending: false };
  return replaceMeasurements(assessment, measurand, [...earlier, selected]);
}

/** Stores `measurement` without selecting it. A field has at most one pending measurement. */
function storeAlternative(
  assessment: Assessment,
  measurement: Measurement,
  { isPending }: Pick<Measurement, 'isPending'>,
): Assessment {
  const measurand = getMeasurand(measurement);
  const earlier = pruneMeasurements(getMeasurements(assessment, measurand), measurement).map(
    (other) => (isPending ? { ...other, isPending: false } : other),
  );
  const alternative = { ...measurement, isSelected: false, isPending };
  return replaceMeasurements(assessment, measurand, [...earlier, alternative]);
}

/**
 * Adds a value that the user did not ask for, such as a scan's. It never replaces a value from
 * another source: it is stored beside it, pending the user's choice if the two disagree.
 */
export function offerMeasurement(assessment: Assessment, measurement: Measurement): Assessment {
  const other = findOtherSource(assessment, measurement);
  if (!other) return recordMeasurement(assessment, measurement);
  return storeAlternative(assessment, measurement, {
    isPending: areInDisagreement(other, measurement),
  });
}

/** Records a routine's result, or leaves it pending if it is implausible or in disagreement. */
export function submitMeasurement(assessment: Assessment, measurement: Measurement): Assessment {
  const other = findOtherSource(assessment, measurement);
  const isDisputed = other !== undefined && areInDisagreement(other, measurement);
  return isDisputed || findImplausibility(assessment, measurement)
    ? storeAlternative(assessment, measurement, { isPending: true })
    : recordMeasurement(assessment, measurement);
}

/**
 * Submits a typed DBH again if it is the field's only value, because the tree's height then decides
 * whether it is plausible. Call this after `heightM` changes.
 */
export function recheckTypedDbh(assessment: Assessment): Assessment {
  const [dbh, ...others] = getMeasurements(assessment, 'dbhCm');
  if (dbh?.source !== 'manual' || dbh.isCarriedOver || others.length > 0) return assessment;
  return overtypeField(assessment, 'dbhCm', dbh);
}

/** Empties a field. Values from instruments, scans and earlier visits stay as alternatives. */
export function clearField(assessment: Assessment, fieldName: FieldName): Assessment {
  const alternatives = getMeasurements(assessment, fieldName)
    .filter(({ source, isCarriedOver }) => source !== 'manual' || isCarriedOver)
    .map(deselectMeasurement);
  return replaceMeasurements(assessment, fieldName, alternatives);
}

/** Replaces a field's value with a typed one. The field stays empty while that is implausible. */
export function overtypeField(
  assessment: Assessment,
  fieldName: FieldName,
  measurement: Measurement,
): Assessment {
  return submitMeasurement(clearField(assessment, fieldName), measurement);
}

/** Marks carried-over values as checked at `confirmedAt`. */
export function confirmMeasurements(
  assessment: Assessment,
  measurements: Measurement[],
  confirmedAt: string,
): Assessment {
  return measurements
    .map((measurement) => ({ ...measurement, isCarriedOver: false, measuredAt: confirmedAt }))
    .reduce(recordMeasurement, assessment);
}

export function removeMeasurement(assessment: Assessment, measurement: Measurement): Assessment {
  const measurand = getMeasurand(measurement);
  const remaining = getMeasurements(assessment, measurand).filter(
    ({ id }) => id !== measurement.id,
  );
  return replaceMeasurements(assessment, measurand, remaining);
}
