import type { Assessment, Measurement } from '@/domain/records';

import { getMeasurand } from './fields';
import { getSelectedMeasurement } from './selectors';

/** Applies to a value with no stated uncertainty. It is the precision of a hand clinometer. */
const ASSUMED_RELATIVE_UNCERTAINTY = 0.025;

function getUncertainty({ uncertainty, value }: Measurement): number {
  return uncertainty ?? Math.abs(value) * ASSUMED_RELATIVE_UNCERTAINTY;
}

function haveSameOrigin(first: Measurement, second: Measurement): boolean {
  return (
    first.source === second.source &&
    first.method === second.method &&
    first.instrumentName === second.instrumentName
  );
}

/** Returns the field's selected measurement if it was taken on this visit by other means. */
export function findOtherSource(
  assessment: Assessment,
  measurement: Measurement,
): Measurement | undefined {
  const measurand = getMeasurand(measurement);
  if (measurand === 'distance') return undefined;
  const selected = getSelectedMeasurement(assessment, measurand);
  if (!selected || selected.isCarriedOver || haveSameOrigin(selected, measurement)) {
    return undefined;
  }
  return selected;
}

/** Returns whether the two values differ by more than the sum of their uncertainties. */
export function areInDisagreement(first: Measurement, second: Measurement): boolean {
  return Math.abs(first.value - second.value) > getUncertainty(first) + getUncertainty(second);
}
