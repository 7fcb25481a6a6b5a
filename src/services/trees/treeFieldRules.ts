/**
 * The rules of a tree's fields, for the form and the import. Each function returns the correction
 * to show to the user, or null for a valid value. The limits are those of the server's schema.
 */
import type { CoordinateAxis } from '@/domain/inventory/coordinates';
import { formatNumber } from '@/domain/numbers';
import { zTree } from '@/services/api/generated/zod.gen';

export type TextField = 'tag' | 'speciesName' | 'siteName' | 'notes';

const { tag, speciesName, siteName, notes, lat, lon } = zTree.shape;
const MAX_LENGTHS: Record<TextField, number> = {
  tag: tag.maxLength ?? Infinity,
  speciesName: speciesName.maxLength ?? Infinity,
  siteName: siteName.maxLength ?? Infinity,
  notes: notes.maxLength ?? Infinity,
};
const MAX_COORDINATES_DEG: Record<CoordinateAxis, number> = {
  lat: lat.maxValue ?? Infinity,
  lon: lon.maxValue ?? Infinity,
};
const COORDINATE_EXAMPLES: Record<CoordinateAxis, string> = { lat: '52.6447', lon: '-1.1339' };

export function validateText(field: TextField, trimmedText: string): string | null {
  if (trimmedText === '') return field === 'tag' ? 'Enter a tag' : null;
  const maxLength = MAX_LENGTHS[field];
  // The limit counts code points, of which there are at most `length`.
  if (trimmedText.length > maxLength && [...trimmedText].length > maxLength) {
    return `Use at most ${formatNumber(maxLength)} characters`;
  }
  return trimmedText.includes('\0') ? 'Remove the hidden characters' : null;
}

/** `coordinateDeg` is NaN for text that is not a coordinate. */
export function validateCoordinate(axis: CoordinateAxis, coordinateDeg: number): string | null {
  const maxDeg = MAX_COORDINATES_DEG[axis];
  if (Math.abs(coordinateDeg) <= maxDeg) return null;
  return Number.isNaN(coordinateDeg)
    ? `Enter degrees, such as ${COORDINATE_EXAMPLES[axis]}`
    : `Enter degrees from −${maxDeg} to ${maxDeg}`;
}
