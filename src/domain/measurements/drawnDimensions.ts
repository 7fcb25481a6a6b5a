import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { CM_PER_METRE } from '@/domain/units';

import type { FieldName, FieldValues } from './fields';

interface DrawnDimensions {
  heightM: number;
  crownBaseM: number;
  crownWidthM: number;
  dbhM: number;
  /** The larger crown width, which is also the one that the wind load uses. */
  widthField: 'crownWidthXM' | 'crownWidthYM';
}

const TYPICAL_HEIGHT_M = 20;
const TYPICAL_FRACTIONS_OF_HEIGHT = { crownBase: 0.28, crownWidth: 0.7, dbh: 0.035 };

/** Returns a field's value, or null if it is missing or could not be drawn. */
export function getDrawableValue(values: FieldValues, field: FieldName): number | null {
  const value = values[field];
  if (value === null || !isWithinLimits(value, INPUT_LIMITS[field])) return null;
  return field === 'crownBaseM' && value >= (values.heightM ?? Infinity) ? null : value;
}

/** Returns the dimensions to draw, with typical proportions for missing and invalid values. */
export function getDrawnDimensions(values: FieldValues): DrawnDimensions {
  const { crownBase, crownWidth, dbh } = TYPICAL_FRACTIONS_OF_HEIGHT;
  const crownBaseM = getDrawableValue(values, 'crownBaseM');
  const dbhCm = getDrawableValue(values, 'dbhCm');
  const heightM =
    getDrawableValue(values, 'heightM') ??
    Math.max(TYPICAL_HEIGHT_M, (crownBaseM ?? 0) / crownBase);
  const isYWider = (values.crownWidthYM ?? 0) > (values.crownWidthXM ?? 0);
  const widthField = isYWider ? 'crownWidthYM' : 'crownWidthXM';
  return {
    heightM,
    crownBaseM: crownBaseM ?? heightM * crownBase,
    crownWidthM: getDrawableValue(values, widthField) ?? heightM * crownWidth,
    dbhM: dbhCm === null ? heightM * dbh : dbhCm / CM_PER_METRE,
    widthField,
  };
}
