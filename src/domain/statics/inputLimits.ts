import { computeArea, computeEquivalentRadius } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';
import { CM_PER_METRE } from '@/domain/units';

export interface Limits {
  min: number;
  max: number;
}

/** The inclusive range of each numeric input, in its stored unit. */
export const INPUT_LIMITS = {
  heightM: { min: 1, max: 120 },
  crownBaseM: { min: 0, max: 120 },
  crownWidthXM: { min: 0.1, max: 100 },
  crownWidthYM: { min: 0.1, max: 100 },
  dbhCm: { min: 5, max: 1000 },
  windSpeed: { min: 10, max: 60 },
  dragCoeff: { min: 0.05, max: 2 },
  woodStrengthMPa: { min: 1, max: 150 },
} satisfies Record<string, Limits>;

export type NumericField = keyof typeof INPUT_LIMITS;

export const BREAST_HEIGHT_M = 1.3;

/** Bark can take up to half of a section's mean radius. */
const MAX_BARK_FRACTION = 0.5;

/** Returns false for NaN. */
export function isWithinLimits(value: number, { min, max }: Limits): boolean {
  return value >= min && value <= max;
}

/** Above this height part of the crown is below the section, and the moment formula fails. */
export function getMaxSectionHeight(crownBaseM: number): number {
  return Math.max(crownBaseM, BREAST_HEIGHT_M);
}

export function getMaxBarkThicknessCm(outline: Polygon): number {
  return computeEquivalentRadius(computeArea(outline)) * CM_PER_METRE * MAX_BARK_FRACTION;
}
