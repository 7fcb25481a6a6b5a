import type { Accuracy } from '@/domain/instruments/accuracy';
import type { InstrumentReading } from '@/domain/instruments/reading';
import { convertToRadians } from '@/domain/numbers';
import type { PhotoSetScale } from '@/domain/records';
import { isWithinLimits, type Limits } from '@/domain/statics/inputLimits';
import { CM_PER_METRE, type UnitFormatter } from '@/domain/units';

export type ScaleKind = PhotoSetScale['kind'];

export const SCALE_LABELS: Record<ScaleKind, string> = {
  girth: 'Girth',
  distance: 'Distance to the bark',
};

const LIMITS_M: Record<ScaleKind, Limits> = {
  girth: { min: 0.2, max: 20 },
  distance: { min: 0.5, max: 6 },
};

/** This is 1% of the usual distance, and an error of scale triples in the section modulus. */
const MAX_DISTANCE_UNCERTAINTY_M = 0.02;

/** Both kinds are shown in the small unit, because they must be right to a centimetre. */
export function formatScaleLength(lengthM: number, units: UnitFormatter): string {
  return units.formatQuantity('diameter', lengthM * CM_PER_METRE);
}

/** Returns what is wrong with the length in the user's words, or undefined if it is valid. */
export function findScaleError(
  kind: ScaleKind,
  lengthM: number | null,
  units: UnitFormatter,
): string | undefined {
  const limits = LIMITS_M[kind];
  if (lengthM !== null && isWithinLimits(lengthM, limits)) return undefined;
  return `Enter a ${kind} from ${formatScaleLength(limits.min, units)} to ${formatScaleLength(limits.max, units)}`;
}

export function isAccurateEnoughForScale({ distanceM }: Accuracy): boolean {
  return distanceM <= MAX_DISTANCE_UNCERTAINTY_M;
}

/** Returns the level distance of a shot from the observer, or null for any other reading. */
export function getScaleDistanceM(reading: InstrumentReading): number | null {
  const { horizontalDistanceM, slopeDistanceM, inclinationDeg = 0, isMissingLine } = reading;
  if (isMissingLine) return null;
  if (slopeDistanceM === undefined) return horizontalDistanceM ?? null;
  return horizontalDistanceM ?? slopeDistanceM * Math.cos(convertToRadians(inclinationDeg));
}
