import { min, sum } from 'd3-array';

import {
  offsetRegion,
  removeSlivers,
  subtractPolygons,
  TOUCH_TOLERANCE_M,
} from '@/domain/geometry/clipping';
import { computeBoundaryDistance } from '@/domain/geometry/distances';
import {
  computeArea,
  computeEquivalentRadius,
  computeSignedArea,
  orientCounterClockwise,
} from '@/domain/geometry/polygon';
import type { Region } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import type { DirectionalModulus, SectionResult } from '@/domain/records';
import { CM_PER_METRE } from '@/domain/units';

import { computeDirectionalModuli } from './sectionModulus';
import type { SectionGeometry } from './types';

/** The figures of a section that do not depend on the load. */
export type SectionAnalysis = Omit<
  SectionResult,
  'id' | 'heightM' | 'bendingMomentNm' | 'safetyFactor' | 'solidSafetyFactor'
>;

/** A piece of wood with a smaller share of the sound area is not counted as a piece. */
const MIN_PIECE_AREA_FRACTION = 0.01;

function findWoodUnderBark({ outline, barkThicknessCm = 0 }: SectionGeometry): Region {
  return barkThicknessCm > 0
    ? offsetRegion([outline], -barkThicknessCm / CM_PER_METRE)
    : [orientCounterClockwise(outline)];
}

function findThinnestWallM(section: SectionGeometry): number | null {
  const { outline, decayPolygons, barkThicknessCm = 0 } = section;
  const distanceM = min(decayPolygons, (decay) => computeBoundaryDistance(decay, outline));
  return distanceM === undefined ? null : Math.max(0, distanceM - barkThicknessCm / CM_PER_METRE);
}

/** Decay in a narrow buttress shortens c more than it lowers I, but cannot strengthen the stem. */
function selectWeaker(
  decayed: DirectionalModulus[],
  solid: DirectionalModulus[],
): DirectionalModulus[] {
  return decayed[0].sectionModulusM3 <= solid[0].sectionModulusM3 ? decayed : solid;
}

function computeLostFraction(remaining: number, original: number): number {
  return original > 0 ? clampNumber(1 - remaining / original, 0, 1) : 0;
}

/** Deducts bark and decay from `section`, whose outline must be valid, and measures the rest. */
export function analyseSection(section: SectionGeometry): SectionAnalysis {
  const thinnestWallM = findThinnestWallM(section);
  const isCavityOpen = thinnestWallM !== null && thinnestWallM < TOUCH_TOLERANCE_M;
  const solidWood = findWoodUnderBark(section);
  const remainder = subtractPolygons(solidWood, section.decayPolygons);
  // Rounding leaves slivers across an opening, which would count as the farthest fibre.
  const soundWood = isCavityOpen ? removeSlivers(remainder) : remainder;

  const solidDirections = computeDirectionalModuli(solidWood);
  const directions =
    thinnestWallM === null
      ? solidDirections
      : selectWeaker(computeDirectionalModuli(soundWood), solidDirections);
  const solidSectionModulusM3 = solidDirections[0].sectionModulusM3;
  const { sectionModulusM3 } = directions[0];

  const solidAreaM2 = sum(solidWood, computeSignedArea);
  const ringAreasM2 = soundWood.map(computeSignedArea);
  const areaM2 = sum(ringAreasM2);
  return {
    outlineAreaM2: computeArea(section.outline),
    areaM2,
    solidSectionModulusM3,
    sectionModulusM3,
    directions,
    decayFraction: computeLostFraction(areaM2, solidAreaM2),
    strengthLossFraction: computeLostFraction(sectionModulusM3, solidSectionModulusM3),
    thinnestWallCm: thinnestWallM && thinnestWallM * CM_PER_METRE,
    wallRatio: thinnestWallM && thinnestWallM / computeEquivalentRadius(solidAreaM2),
    isCavityOpen,
    pieceCount: ringAreasM2.filter((area) => area > MIN_PIECE_AREA_FRACTION * areaM2).length,
  };
}
