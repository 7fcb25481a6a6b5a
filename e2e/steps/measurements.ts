import type { Page } from '@playwright/test';

import { FIELD_NAMES, type FieldName, MEASURANDS } from '@/domain/measurements/fields';

import { getField } from './controls';
import { openStep } from './wizard';

export function getMeasurementField(page: Page, fieldName: FieldName) {
  return getField(page, MEASURANDS[fieldName].label);
}

/** Opens the Measurements step and types `values`, which are in the account's display units. */
export async function enterMeasurements(page: Page, values: Partial<Record<FieldName, number>>) {
  await openStep(page, 'Measurements');
  for (const fieldName of FIELD_NAMES.filter((name) => name in values)) {
    await getMeasurementField(page, fieldName).fill(String(values[fieldName]));
  }
}
