import type { Measurement } from '@/domain/records';

import { type Measurand, MEASURANDS } from './fields';

export type MeasurementDetails = Pick<Measurement, 'id' | 'value' | 'source' | 'measuredAt'> &
  Partial<Pick<Measurement, 'uncertainty' | 'method' | 'instrumentName' | 'shots'>>;

/** Returns a measurement that is not yet part of an assessment. `value` is in cm for `dbhCm`. */
export function createMeasurement(measurand: Measurand, details: MeasurementDetails): Measurement {
  const { kind, axis } = MEASURANDS[measurand];
  return {
    kind,
    axis,
    uncertainty: null,
    method: details.source === 'scan' ? 'scan' : 'direct',
    instrumentName: null,
    note: '',
    shots: [],
    isSelected: false,
    isCarriedOver: false,
    isPending: false,
    ...details,
  };
}

/** Returns `distance` with a new note and value. A changed value makes its source manual. */
export function editDistance(
  distance: Measurement,
  { note, value, measuredAt }: Pick<Measurement, 'note' | 'value' | 'measuredAt'>,
): Measurement {
  if (value === distance.value) return { ...distance, note };
  const { id } = distance;
  return { ...createMeasurement('distance', { id, value, source: 'manual', measuredAt }), note };
}
