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
