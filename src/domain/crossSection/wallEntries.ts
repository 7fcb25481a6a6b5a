import { greatest, pairs } from 'd3-array';

import { FULL_TURN_DEG, normaliseBearing } from '@/domain/geometry/bearings';
import type { CrossSection } from '@/domain/records';
import type { UnitFormatter } from '@/domain/units';

import { computeWoodRadiusCm, type WallReading } from './wallThickness';

export const MIN_WALL_READING_COUNT = 3;

/** A `WallReading` as it is being typed. One without a thickness is ignored. */
export interface WallEntry {
  bearingDeg: number | null;
  thicknessCm: number | null;
}

export const INITIAL_WALL_ENTRIES: WallEntry[] = [0, 90, 180, 270].map((bearingDeg) => ({
  bearingDeg,
  thicknessCm: null,
}));

/** Returns an empty entry in the middle of the widest gap between the bearings of `entries`. */
export function suggestWallEntry(entries: WallEntry[]): WallEntry {
  const bearingsDeg = entries.flatMap(({ bearingDeg }) => bearingDeg ?? []).sort((a, b) => a - b);
  const gaps = pairs([...bearingsDeg, bearingsDeg[0] + FULL_TURN_DEG]);
  const [startDeg, endDeg] = greatest(gaps, ([start, end]) => end - start) ?? [0, 0];
  return { bearingDeg: normaliseBearing(Math.round((startDeg + endDeg) / 2)), thicknessCm: null };
}

/** Returns the valid readings, and the error message of each entry that has one. */
export function validateWallEntries(
  entries: WallEntry[],
  section: CrossSection,
  units: UnitFormatter,
): { readings: WallReading[]; errors: (string | undefined)[] } {
  const readings: WallReading[] = [];
  const errors = entries.map(({ bearingDeg: typedBearingDeg, thicknessCm }) => {
    if (thicknessCm === null) return undefined;
    if (typedBearingDeg === null || typedBearingDeg < 0 || typedBearingDeg > FULL_TURN_DEG) {
      return `Enter a bearing from 0 to ${FULL_TURN_DEG}°`;
    }
    const bearingDeg = normaliseBearing(typedBearingDeg);
    if (readings.some((reading) => reading.bearingDeg === bearingDeg))
      return 'This bearing already has a reading';
    if (thicknessCm < 0) return 'A wall cannot be thinner than 0';
    const woodRadiusCm = computeWoodRadiusCm(section, bearingDeg);
    if (thicknessCm >= woodRadiusCm) {
      return `The centre is only ${units.formatQuantity('diameter', woodRadiusCm)} deep here. If the centre is sound, draw the decay instead.`;
    }
    readings.push({ bearingDeg, thicknessCm });
    return undefined;
  });
  return { readings, errors };
}
