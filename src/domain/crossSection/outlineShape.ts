import { computeArea, computeEquivalentRadius } from '@/domain/geometry/polygon';
import { createCircle, createEllipse } from '@/domain/geometry/shapes';
import { rotatePolygon } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';
import type { Assessment } from '@/domain/records';
import { INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import { CM_PER_METRE } from '@/domain/units';

import type { MeasuredOutline } from './createCrossSection';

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

/** Returns the circle of the assessment's DBH with that measurement's date, or null without one. */
export function createDbhOutline({
  dbhCm,
  measurements,
  createdAt,
}: Assessment): MeasuredOutline | null {
  if (dbhCm === null || !isWithinLimits(dbhCm, INPUT_LIMITS.dbhCm)) return null;
  const measurement = measurements.find(({ kind, isSelected }) => kind === 'dbh' && isSelected);
  return {
    outline: createCircularOutline(dbhCm),
    outlineSource: 'circle',
    outlineMeasuredAt: measurement?.measuredAt ?? createdAt,
    isOutlineCarriedOver: measurement?.isCarriedOver ?? false,
  };
}
