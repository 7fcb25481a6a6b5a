import { randomUUID } from 'node:crypto';

import {
  createMeasurement,
  type MeasurementDetails,
} from '@/domain/measurements/createMeasurement';
import type { Measurand } from '@/domain/measurements/fields';
import { recordMeasurement } from '@/domain/measurements/recordMeasurement';
import type { Measurement } from '@/domain/records';
import { createTestAssessment, TEST_TIMESTAMP } from '@/testing/records';

export function createTestMeasurement(
  measurand: Measurand,
  value: number,
  details: Partial<MeasurementDetails> = {},
) {
  return createMeasurement(measurand, {
    id: randomUUID(),
    value,
    source: 'manual',
    measuredAt: TEST_TIMESTAMP,
    ...details,
  });
}

/** Returns a draft whose only measured fields are those of `measurements`. */
export function createMeasuredAssessment(...measurements: Measurement[]) {
  const unmeasured = createTestAssessment({
    heightM: null,
    crownBaseM: null,
    crownWidthXM: null,
    dbhCm: null,
  });
  return measurements.reduce(recordMeasurement, unmeasured);
}
