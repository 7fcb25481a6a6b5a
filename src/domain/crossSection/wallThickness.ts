import { max, range } from 'd3-array';
import { scaleLinear } from 'd3-scale';

import { FULL_TURN_DEG } from '@/domain/geometry/bearings';
import { listEdges } from '@/domain/geometry/edges';
import { addPoints, scalePoint } from '@/domain/geometry/points';
import { computeCentroid } from '@/domain/geometry/polygon';
import { getBearingVector, rotatePolygon } from '@/domain/geometry/transforms';
import type { Point, Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { CM_PER_METRE } from '@/domain/units';

import { trimPolygon } from './decayEdits';

const BEARING_STEP_DEG = 3;

/** The sound wood that a drill passes through, aimed at the centre from `bearingDeg`. */
export interface WallReading {
  bearingDeg: number;
  thicknessCm: number;
}

type DrilledSection = Pick<CrossSection, 'outline' | 'barkThicknessCm'>;

/** Returns the distance from the centroid to the outermost bark on `bearingDeg`. */
function computeOutlineRadiusM(outline: Polygon, bearingDeg: number): number {
  const centroid = computeCentroid(outline);
  const [centerX, centerY] = centroid;
  // After this rotation the bearing points along +y.
  const crossingEdges = listEdges(rotatePolygon(outline, bearingDeg, centroid)).filter(
    ({ minX, maxX }) => minX <= centerX && centerX < maxX,
  );
  const crossingY = max(crossingEdges, ({ start, end }) => {
    const fraction = (centerX - start[0]) / (end[0] - start[0]);
    return start[1] + fraction * (end[1] - start[1]);
  });
  return (crossingY ?? centerY) - centerY;
}

function getPointOnBearing(outline: Polygon, bearingDeg: number, radiusM: number): Point {
  return addPoints(computeCentroid(outline), scalePoint(getBearingVector(bearingDeg), radiusM));
}

/** Returns the depth of wood between the bark and the centre, which a reading must be under. */
export function computeWoodRadiusCm(section: DrilledSection, bearingDeg: number): number {
  return (
    computeOutlineRadiusM(section.outline, bearingDeg) * CM_PER_METRE - section.barkThicknessCm
  );
}

function computeCavityRadiusM(section: DrilledSection, reading: WallReading): number {
  return (computeWoodRadiusCm(section, reading.bearingDeg) - reading.thicknessCm) / CM_PER_METRE;
}

/** Returns where the drill enters the bark and where it meets the decay. */
export function computeDrillPath(section: DrilledSection, reading: WallReading): Point[] {
  const { outline } = section;
  const radiiM = [
    computeOutlineRadiusM(outline, reading.bearingDeg),
    computeCavityRadiusM(section, reading),
  ];
  return radiiM.map((radiusM) => getPointOnBearing(outline, reading.bearingDeg, radiusM));
}

/**
 * Returns the decay behind `readings`, whose bearings must be distinct and under 360°. Between two
 * readings the decay's share of the radius is interpolated, so it follows the outline: straight
 * lines between four readings would leave out over a third of a round cavity.
 */
export function buildDecayFromWalls(section: DrilledSection, readings: WallReading[]): Polygon[] {
  const { outline } = section;
  const sortedReadings = [...readings].sort(
    (first, second) => first.bearingDeg - second.bearingDeg,
  );
  const readingBearingsDeg = sortedReadings.map(({ bearingDeg }) => bearingDeg);
  const radiusShares = sortedReadings.map(
    (reading) =>
      computeCavityRadiusM(section, reading) / computeOutlineRadiusM(outline, reading.bearingDeg),
  );
  const knotBearingsDeg = [...readingBearingsDeg, readingBearingsDeg[0] + FULL_TURN_DEG];
  const getRadiusShare = scaleLinear(knotBearingsDeg, [...radiusShares, radiusShares[0]]);

  const vertexBearingsDeg = readingBearingsDeg.flatMap((bearingDeg, index) =>
    range(bearingDeg, knotBearingsDeg[index + 1], BEARING_STEP_DEG),
  );
  const cavity = vertexBearingsDeg.map((bearingDeg) => {
    const radiusM = getRadiusShare(bearingDeg) * computeOutlineRadiusM(outline, bearingDeg);
    return getPointOnBearing(outline, bearingDeg, radiusM);
  });
  return trimPolygon(cavity, outline);
}
