import { minIndex } from 'd3-array';

import { computeArea, computeEquivalentRadius, computeSignedArea } from '@/domain/geometry/polygon';
import { createCircle } from '@/domain/geometry/shapes';
import { translatePolygon } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';
import type { Assessment } from '@/domain/records';
import { BREAST_HEIGHT_M, INPUT_LIMITS, isWithinLimits } from '@/domain/statics/inputLimits';
import type { CrownInput } from '@/domain/statics/types';

import type { CrownEnvelope } from './growCrown';
import { resamplePolygon } from './resamplePolygon';
import { getOutlineCenter, listDrawableSections } from './sectionPlanes';

type MeasuredInputs = CrownInput & Pick<Assessment, 'dbhCm' | 'crossSections'>;

export interface StemRing {
  heightM: number;
  /** Centred, counter-clockwise from east, with `RING_VERTEX_COUNT` vertices. */
  outline: Polygon;
  /** The radius of the circle with the outline's area. */
  radiusM: number;
}

/** What an assessment's measurements say of its tree's shape. */
export interface MeasuredShape {
  /** From the ground to the top of the clear stem. */
  rings: StemRing[];
  crown: CrownEnvelope | null;
}

export const RING_VERTEX_COUNT = 128;

const STEM_HEIGHT_ABOVE_TOP_SECTION_M = 0.8;
/** Sizes the stem under a crown when no diameter has been measured. */
const TYPICAL_RADIUS_PER_METRE_OF_HEIGHT = 0.015;

function getValidValue(inputs: MeasuredInputs, field: keyof CrownInput | 'dbhCm'): number | null {
  const value = inputs[field];
  return value !== null && isWithinLimits(value, INPUT_LIMITS[field]) ? value : null;
}

function createRing(heightM: number, outline: Polygon): StemRing {
  const [centerX, centerY] = getOutlineCenter(outline);
  const vertices = resamplePolygon(
    translatePolygon(outline, [-centerX, -centerY]),
    RING_VERTEX_COUNT,
  );
  if (computeSignedArea(vertices) < 0) vertices.reverse();
  const eastIndex = minIndex(vertices, ([x, y]) => Math.abs(Math.atan2(y, x)));
  return {
    heightM,
    outline: [...vertices.slice(eastIndex), ...vertices.slice(0, eastIndex)],
    radiusM: computeEquivalentRadius(computeArea(outline)),
  };
}

function findCrownEnvelope(inputs: MeasuredInputs): CrownEnvelope | null {
  const heightM = getValidValue(inputs, 'heightM');
  const baseM = getValidValue(inputs, 'crownBaseM');
  const widthXM = getValidValue(inputs, 'crownWidthXM') ?? getValidValue(inputs, 'crownWidthYM');
  if (heightM === null || baseM === null || widthXM === null || baseM >= heightM) return null;
  return {
    stemTop: [0, 0, baseM],
    stemRadiusM: heightM * TYPICAL_RADIUS_PER_METRE_OF_HEIGHT,
    depthM: heightM - baseM,
    widthXM,
    widthYM: getValidValue(inputs, 'crownWidthYM') ?? widthXM,
  };
}

function listMeasuredRings(inputs: MeasuredInputs, crown: CrownEnvelope | null): StemRing[] {
  const sections = listDrawableSections(inputs.crossSections);
  if (sections.length > 0)
    return sections.map(({ heightM, outline }) => createRing(heightM, outline));
  const dbhCm = getValidValue(inputs, 'dbhCm');
  const radiusM = dbhCm === null ? crown?.stemRadiusM : dbhCm / 200;
  return radiusM === undefined ? [] : [createRing(BREAST_HEIGHT_M, createCircle(radiusM))];
}

/** Returns null when `inputs` has no section, DBH or complete crown. Invalid values are ignored. */
export function findMeasuredShape(inputs: MeasuredInputs): MeasuredShape | null {
  const crown = findCrownEnvelope(inputs);
  const measuredRings = listMeasuredRings(inputs, crown);
  if (measuredRings.length === 0) return null;
  const topRing = measuredRings[measuredRings.length - 1];
  const stemHeightM = Math.max(
    topRing.heightM + STEM_HEIGHT_ABOVE_TOP_SECTION_M,
    crown?.stemTop[2] ?? 0,
  );
  return {
    rings: [
      { ...measuredRings[0], heightM: 0 },
      ...measuredRings,
      { ...topRing, heightM: stemHeightM },
    ],
    crown: crown && { ...crown, stemRadiusM: topRing.radiusM },
  };
}
