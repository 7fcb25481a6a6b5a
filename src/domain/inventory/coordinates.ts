import { convertToRadians, parseDecimal } from '@/domain/numbers';
import type { UnitFormatter } from '@/domain/units';

/** A WGS 84 position in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}

export type CoordinateAxis = keyof Coordinates;

const EARTH_RADIUS_M = 6_371_008.8;
const MIN_LONG_DISTANCE_M = 1000;
/** Six decimals of a degree resolve about 0.1 m. */
const COORDINATE_DECIMAL_COUNT = 6;
const HEMISPHERE_SIGNS: Record<CoordinateAxis, Record<string, number | undefined>> = {
  lat: { N: 1, S: -1, '': 1, '-': -1 },
  lon: { E: 1, W: -1, '': 1, '-': -1 },
};
/** Spreadsheets write a longitude close to Greenwich as "-5.2E-05". */
const EXPONENT_PATTERN = /^-?\d([.,]\d+)?E[+-]\d+$/;
const HEMISPHERE_PATTERN = /^([NSEW-]?)\s*(\d.*?)([NSEW]?)$/;
const ANGLE_SEPARATOR_PATTERN = /[°º'′’"″”\s]+/;
const MAX_ANGLE_PART_COUNT = 3;

/** Parses unsigned degrees with optional minutes and seconds, such as `52° 38' 41"`. */
function parseAngleDeg(text: string): number | null {
  const parts = text.split(ANGLE_SEPARATOR_PATTERN).filter(Boolean).map(parseDecimal);
  if (parts.length > MAX_ANGLE_PART_COUNT) return null;
  let angleDeg = 0;
  for (const [index, part] of parts.entries()) {
    if (part === null || part < 0 || (index > 0 && part >= 60)) return null;
    if (index < parts.length - 1 && !Number.isInteger(part)) return null;
    angleDeg += part / 60 ** index;
  }
  return angleDeg;
}

/**
 * Parses decimal degrees, or degrees, minutes and seconds, with a sign or a hemisphere letter.
 * Returns null for any other `text`. The range is not checked.
 */
export function parseCoordinate(text: string, axis: CoordinateAxis): number | null {
  const decimalDeg = parseDecimal(text);
  if (decimalDeg !== null) return decimalDeg;

  const normalisedText = text.trim().toUpperCase().replace('−', '-');
  if (EXPONENT_PATTERN.test(normalisedText)) return Number(normalisedText.replace(',', '.'));

  const match = HEMISPHERE_PATTERN.exec(normalisedText);
  if (!match) return null;
  const [, prefix, angleText, suffix] = match;
  const sign = HEMISPHERE_SIGNS[axis][prefix + suffix];
  const angleDeg = parseAngleDeg(angleText);
  return sign === undefined || angleDeg === null ? null : sign * angleDeg;
}

/** Parses "52.6447, -1.1339", which is how map apps copy a position. */
export function parseCoordinatePair(text: string): Coordinates | null {
  const match = /^\(?(-?\d+\.\d+)(?:,\s*|\s+)(-?\d+\.\d+)\)?$/.exec(text.trim());
  return match && { lat: Number(match[1]), lon: Number(match[2]) };
}

export function formatCoordinate(coordinateDeg: number): string {
  return coordinateDeg.toFixed(COORDINATE_DECIMAL_COUNT);
}

export function formatPosition({ lat, lon }: Coordinates): string {
  return `${formatCoordinate(lat)}, ${formatCoordinate(lon)}`;
}

/** Returns the great-circle distance by the haversine formula. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Formats a distance on the ground, such as "35 m" or "1.2 km". */
export function formatDistance(distanceM: number, units: UnitFormatter): string {
  return distanceM < MIN_LONG_DISTANCE_M
    ? units.formatQuantity('length', distanceM, 0)
    : units.formatQuantity('longDistance', distanceM);
}
