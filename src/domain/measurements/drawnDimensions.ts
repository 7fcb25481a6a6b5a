import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';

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

/** Returns drawable dimensions, with typical proportions for missing and invalid values. */
export function getDrawnDimensions(values: FieldValues): DrawnDimensions {
  function getValidValue(field: FieldName): number | null {
    const value = values[field];
    return value !== null && isWithinLimits(value, INPUT_LIMITS[field]) ? value : null;
  }

  const heightM = getValidValue('heightM') ?? TYPICAL_HEIGHT_M;
  const crownBaseM = getValidValue('crownBaseM') ?? Infinity;
  const dbhCm = getValidValue('dbhCm');
  const isYWider = (values.crownWidthYM ?? 0) > (values.crownWidthXM ?? 0);
  const widthField = isYWider ? 'crownWidthYM' : 'crownWidthXM';
  return {
    heightM,
    crownBaseM: crownBaseM < heightM ? crownBaseM : heightM * TYPICAL_FRACTIONS_OF_HEIGHT.crownBase,
    crownWidthM: getValidValue(widthField) ?? heightM * TYPICAL_FRACTIONS_OF_HEIGHT.crownWidth,
    dbhM: dbhCm === null ? heightM * TYPICAL_FRACTIONS_OF_HEIGHT.dbh : dbhCm / 100,
    widthField,
  };
}
