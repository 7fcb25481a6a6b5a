import { extent, mean, range } from 'd3-array';

import { FULL_TURN_DEG, normaliseBearing } from '@/domain/geometry/bearings';
import type { Point } from '@/domain/geometry/types';
import { convertToDegrees } from '@/domain/numbers';
import { BREAST_HEIGHT_M } from '@/domain/statics/inputLimits';

import type { Sighting } from './findSighting';

export type SectorState = 'unseen' | 'needsFoot' | 'needsBreastHeight' | 'covered';

export interface Coverage {
  /** Anticlockwise from where the scan began, which is to the right of a person facing the trunk. */
  sectors: SectorState[];
  /** Where the trunk was last seen from, or null before it has been seen. */
  currentSectorIndex: number | null;
  /** The covered share of `sectors`. */
  fraction: number;
}

export const SECTOR_COUNT = 36;
/** A frame shows the bark squarely for this many sectors to each side. */
const VISIBLE_SECTOR_COUNT = 2;
/** The bark in the remaining 30° is still seen obliquely from both of its sides. */
const MIN_COVERAGE_FRACTION = 0.9;
const MIN_TOP_HEIGHT_M = BREAST_HEIGHT_M + 0.2;

/** Returns the middle of the bark seen so far, which reaches the stem axis as the ring closes. */
export function findTrunkCenter(sightings: Sighting[]): Point {
  const [minX = 0, maxX = 0] = extent(sightings, ({ barkM }) => barkM[0]);
  const [minY = 0, maxY = 0] = extent(sightings, ({ barkM }) => barkM[1]);
  return [(minX + maxX) / 2, (minY + maxY) / 2];
}

/** Returns the mean level of the ground at the trunk's foot, or null if none has been seen. */
export function findBaseZ(sightings: Sighting[]): number | null {
  return mean(sightings, ({ groundZM }) => groundZM) ?? null;
}

/** Returns the number of sectors from `startIndex` rightward to `endIndex`. */
export function countSectorsBetween(startIndex: number, endIndex: number): number {
  return (endIndex - startIndex + SECTOR_COUNT) % SECTOR_COUNT;
}

function listSectorIndices(sightings: Sighting[]): number[] {
  const [centerX, centerY] = findTrunkCenter(sightings);
  const anglesDeg = sightings.map(({ sensorM: [x, y] }) =>
    convertToDegrees(Math.atan2(y - centerY, x - centerX)),
  );
  return anglesDeg.map((angleDeg) => {
    const turnFraction = normaliseBearing(angleDeg - anglesDeg[0]) / FULL_TURN_DEG;
    return Math.round(turnFraction * SECTOR_COUNT) % SECTOR_COUNT;
  });
}

function getSectorState(sightings: Sighting[], baseZM: number): SectorState {
  if (sightings.length === 0) return 'unseen';
  if (sightings.every(({ groundZM }) => groundZM === null)) return 'needsFoot';
  const showsBreastHeight = sightings.some(({ topZM }) => topZM >= baseZM + MIN_TOP_HEIGHT_M);
  return showsBreastHeight ? 'covered' : 'needsBreastHeight';
}

/** A sector is covered once its bark has been seen both at the ground and at breast height. */
export function computeCoverage(sightings: Sighting[]): Coverage {
  const sectorIndices = listSectorIndices(sightings);
  const sightingsBySector = range(SECTOR_COUNT).map((): Sighting[] => []);
  sightings.forEach((sighting, sightingIndex) => {
    for (let offset = -VISIBLE_SECTOR_COUNT; offset <= VISIBLE_SECTOR_COUNT; offset += 1) {
      const sectorIndex = (sectorIndices[sightingIndex] + offset + SECTOR_COUNT) % SECTOR_COUNT;
      sightingsBySector[sectorIndex].push(sighting);
    }
  });
  const baseZM = findBaseZ(sightings) ?? 0;
  const sectors = sightingsBySector.map((sectorSightings) =>
    getSectorState(sectorSightings, baseZM),
  );
  return {
    sectors,
    currentSectorIndex: sectorIndices.at(-1) ?? null,
    fraction: sectors.filter((state) => state === 'covered').length / SECTOR_COUNT,
  };
}

/** Outlines are extracted only from a closed ring, since an unseen side can hide a cavity. */
export function isRingClosed({ fraction }: Coverage): boolean {
  return fraction >= MIN_COVERAGE_FRACTION;
}
