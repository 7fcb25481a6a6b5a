import type { Assessment, Measurement } from '@/domain/records';

/** The measured properties that set the wind load. */
export const CROWN_FIELD_NAMES = ['heightM', 'crownBaseM', 'crownWidthXM', 'crownWidthYM'] as const;

/** The measured properties of an assessment, in the order of the Measurements step. */
export const FIELD_NAMES = [...CROWN_FIELD_NAMES, 'dbhCm'] as const;

export type FieldName = (typeof FIELD_NAMES)[number];

export type FieldValues = Pick<Assessment, FieldName>;

/** What a measurement is of. A plain distance fills no field, and an assessment can have many. */
export type Measurand = FieldName | 'distance';

interface MeasurandDefinition extends Pick<Measurement, 'kind' | 'axis'> {
  label: string;
  quantity: 'length' | 'diameter';
}

export const MEASURANDS: Record<Measurand, MeasurandDefinition> = {
  heightM: { kind: 'height', axis: null, label: 'Total height', quantity: 'length' },
  crownBaseM: { kind: 'crownBase', axis: null, label: 'Crown base', quantity: 'length' },
  crownWidthXM: { kind: 'crownWidth', axis: 'x', label: 'Crown width, widest', quantity: 'length' },
  crownWidthYM: { kind: 'crownWidth', axis: 'y', label: 'Crown width, across', quantity: 'length' },
  dbhCm: { kind: 'dbh', axis: null, label: 'DBH', quantity: 'diameter' },
  distance: { kind: 'distance', axis: null, label: 'Distance', quantity: 'length' },
};

export function getMeasurand({ kind, axis }: Measurement): Measurand {
  const fieldName = FIELD_NAMES.find(
    (name) => MEASURANDS[name].kind === kind && MEASURANDS[name].axis === axis,
  );
  return fieldName ?? 'distance';
}
