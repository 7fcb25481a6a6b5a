import { computeArea, computeEquivalentRadius } from '@/domain/geometry/polygon';
import { createCircle, createEllipse } from '@/domain/geometry/shapes';
import { rotatePolygon } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';
import type { Assessment } from '@/domain/records';
import { BREAST_HEIGHT_M, INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import type { SectionInput } from '@/domain/statics/types';
import { CM_PER_METRE } from '@/domain/units';

import type { MeasuredOutline } from './createCrossSection';
import { isSameHeight } from './sectionList';

const MAX_DBH_DEVIATION = 0.01;

function isValidDbh(dbhCm: number | null): dbhCm is number {
  return dbhCm !== null && isWithinLimits(dbhCm, INPUT_LIMITS.dbhCm);
}

function convertToRadiusM(diameterCm: number): number {
  return diameterCm / CM_PER_METRE / 2;
}

export function createCircularOutline(diameterCm: number): Polygon {
  return createCircle(convertToRadiusM(diameterCm));
}

/** `bearingDeg` is the direction of `widestDiameterCm`, clockwise from north. */
export function createEllipticalOutline(
  widestDiameterCm: number,
  narrowestDiameterCm: number,
  bearingDeg: number,
): Polygon {
  const ellipse = createEllipse(
    convertToRadiusM(narrowestDiameterCm),
    convertToRadiusM(widestDiameterCm),
  );
  return rotatePolygon(ellipse, -bearingDeg);
}

/** Returns the diameter of the circle that has the area of `outline`. */
export function computeMeanDiameterCm(outline: Polygon): number {
  return 2 * computeEquivalentRadius(computeArea(outline)) * CM_PER_METRE;
}

/** True for a circle at breast height that a corrected or newly measured `dbhCm` contradicts. */
export function doesCircleDifferFromDbh(
  { heightM, outline, outlineSource }: SectionInput,
  dbhCm: number | null,
): boolean {
  return (
    outlineSource === 'circle' &&
    isSameHeight(heightM, BREAST_HEIGHT_M) &&
    isValidDbh(dbhCm) &&
    Math.abs(computeMeanDiameterCm(outline) / dbhCm - 1) > MAX_DBH_DEVIATION
  );
}

/** Returns the circle of the assessment's DBH with that measurement's date, or null without one. */
export function createDbhOutline({
  dbhCm,
  measurements,
  createdAt,
}: Assessment): MeasuredOutline | null {
  if (!isValidDbh(dbhCm)) return null;
  const measurement = measurements.find(({ kind, isSelected }) => kind === 'dbh' && isSelected);
  return {
    outline: createCircularOutline(dbhCm),
    outlineSource: 'circle',
    outlineMeasuredAt: measurement?.measuredAt ?? createdAt,
    isOutlineCarriedOver: measurement?.isCarriedOver ?? false,
  };
}
