import { max } from 'd3-array';

import type { Exposure } from '@/domain/records';

import type { Crown, CrownInput, Wind } from './types';

export const AIR_DENSITY_KG_M3 = 1.226;
export const DEFAULT_DRAG_COEFF = 0.25;
export const EXPOSURE_FACTORS: Record<Exposure, number> = { open: 1, suburban: 0.85, urban: 0.7 };

/** Returns the crown that the wind loads, or null while a dimension is missing. */
export function findCrown(input: CrownInput): Crown | null {
  const { heightM, crownBaseM } = input;
  const crownWidthM = max([input.crownWidthXM, input.crownWidthYM], (widthM) => widthM);
  if (heightM === null || crownBaseM === null || crownWidthM === undefined) return null;
  return { heightM, crownBaseM, crownWidthM };
}

/** Returns the area in m² of the ellipse that the crown presents to the wind. */
export function computeCrownArea({ heightM, crownBaseM, crownWidthM }: Crown): number {
  return (Math.PI / 4) * crownWidthM * (heightM - crownBaseM);
}

/** Returns the height in m of the load centre, at mid-crown. */
export function computeLoadHeight(crown: Pick<Crown, 'heightM' | 'crownBaseM'>): number {
  return (crown.heightM + crown.crownBaseM) / 2;
}

/** Returns the gust speed in m/s that reaches the crown. */
export function computeEffectiveWindSpeed({ windSpeed, exposure }: Wind): number {
  return windSpeed * EXPOSURE_FACTORS[exposure];
}

/** Returns the drag force on the crown in N. */
export function computeWindLoad(crown: Crown, wind: Wind): number {
  const pressurePa = 0.5 * AIR_DENSITY_KG_M3 * computeEffectiveWindSpeed(wind) ** 2;
  return pressurePa * wind.dragCoeff * computeCrownArea(crown);
}

/** Returns the bending moment in N·m at `sectionHeightM`. */
export function computeBendingMoment(crown: Crown, wind: Wind, sectionHeightM: number): number {
  return computeWindLoad(crown, wind) * (computeLoadHeight(crown) - sectionHeightM);
}
