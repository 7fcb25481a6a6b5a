import { computeBounds } from '@/domain/geometry/polygon';
import type { Bounds, Point } from '@/domain/geometry/types';
import { clampNumber } from '@/domain/numbers';
import { getPlaneZ } from '@/domain/pointCloud/fitPlane';
import { getPointIndicesBetween } from '@/domain/pointCloud/heightIndex';
import type { ScanSurvey } from '@/domain/pointCloud/normalise/surveyScan';
import { GROUND } from '@/domain/pointCloud/parameters';
import { computePlanDistance } from '@/domain/pointCloud/planGrid';
import {
  getPosition,
  sampleIndices,
  sampleItems,
  samplePositions,
} from '@/domain/pointCloud/samplePositions';
import { getNearestNode, getSearchRadius } from '@/domain/pointCloud/stemAxis';
import type { IndexedCloud, PointCloud, ScanModel, StemNode } from '@/domain/pointCloud/types';
import { computeQuantile } from '@/domain/statistics';
import type { Task } from '@/domain/task';
import type { Vector3 } from '@/domain/vector3';

import { createSketch, type Dot, type Sketch } from './sketch';

export interface SideSketches {
  /** Null when the close view of the base already shows the whole scan. */
  whole: Sketch | null;
  base: Sketch;
}

const DOT_COUNT = 6000;
const BASE_VIEW = { lowZM: -0.45, highZM: 2.4, minHalfWidthM: 0.7, maxHalfWidthM: 3.5 };
const MIN_WHOLE_VIEW_HEIGHT_M = 3;
const NODE_LAYER_HEIGHT_M = 0.25;
const PLAN_MARGIN_M = 1.2;
const PLAN_RING_HALF_HEIGHT_M = 0.15;
const OUTLIER_FRACTION = 0.0005;

function sampleBetween(
  scan: IndexedCloud,
  lowZM: number,
  highZM: number,
  maxCount: number,
): Vector3[] {
  const pointIndices = getPointIndicesBetween(scan, lowZM, highZM);
  return sampleIndices(pointIndices.length, maxCount).map((index) =>
    getPosition(scan.cloud, pointIndices[index]),
  );
}

function findBounds(dots: Dot[]): Bounds {
  const [[minX, maxX], [minY, maxY]] = [0, 1].map((axis) => {
    const values = dots.map(({ point }) => point[axis]);
    return [OUTLIER_FRACTION, 1 - OUTLIER_FRACTION].map(
      (fraction) => computeQuantile(values, fraction) ?? 0,
    );
  });
  return { minX, minY, maxX, maxY };
}

/** Projects positions as seen from the south, with the bark lit from the left. */
function projectFromSouth(model: ScanModel, positions: Vector3[], depthM: number): Dot[] {
  const nodesByLayer = new Map<number, StemNode>();
  return positions.map((position) => {
    const layer = Math.round(position[2] / NODE_LAYER_HEIGHT_M);
    const node =
      nodesByLayer.get(layer) ?? getNearestNode(model.stemAxis, layer * NODE_LAYER_HEIGHT_M);
    nodesByLayer.set(layer, node);
    const point: Point = [position[0], position[2]];
    const isGround =
      model.groundPlane !== null &&
      position[2] < getPlaneZ(model.groundPlane, position) + GROUND.clearanceM;
    const distanceM = computePlanDistance(position, node.centerM);
    if (isGround || distanceM > getSearchRadius(node)) {
      return { point, isBark: false, brightness: 0.5 - position[1] / depthM };
    }
    const towardLightM =
      0.6 * (node.centerM[0] - position[0]) + 0.8 * (node.centerM[1] - position[1]);
    return { point, isBark: true, brightness: 0.4 + (0.6 * towardLightM) / distanceM };
  });
}

/** Sketches a scan from the side. Sketch coordinates are the scan's x and z. */
export function* sketchFromSide(model: ScanModel): Task<SideSketches> {
  const { lowZM, highZM, minHalfWidthM, maxHalfWidthM } = BASE_VIEW;
  const middleNode = getNearestNode(model.stemAxis, (lowZM + highZM) / 2);
  const halfWidthM = clampNumber(1.3 * getSearchRadius(middleNode), minHalfWidthM, maxHalfWidthM);
  // A wide trunk is drawn smaller, so more of its height fits the view.
  const topZM = Math.max(highZM, 3 * halfWidthM);
  const basePositions = sampleBetween(model, lowZM, topZM, 2 * DOT_COUNT).filter(
    (position) => computePlanDistance(position, middleNode.centerM) <= maxHalfWidthM,
  );
  yield 0.2;
  const [centerX] = middleNode.centerM;
  const base = createSketch(
    projectFromSouth(model, sampleItems(basePositions, DOT_COUNT), 2 * maxHalfWidthM),
    {
      minX: centerX - halfWidthM,
      maxX: centerX + halfWidthM,
      minY: lowZM,
      maxY: highZM,
    },
  );
  yield 0.5;
  const positions = samplePositions(model.cloud, 1.5 * DOT_COUNT);
  const { minY: southM, maxY: northM } = computeBounds(
    sampleItems(positions, 500).map(([x, y]) => [x, y]),
  );
  const dots = projectFromSouth(model, positions, northM - southM);
  yield 0.8;
  const bounds = findBounds(dots);
  yield 0.9;
  return { base, whole: bounds.maxY > MIN_WHOLE_VIEW_HEIGHT_M ? createSketch(dots, bounds) : null };
}

function sketchPoints(points: Point[]): Sketch {
  const dots = points.map((point) => ({ point, isBark: false, brightness: 0.7 }));
  return createSketch(dots, findBounds(dots));
}

/** Sketches a Z-up cloud from the side, before its trunk is known. */
export function sketchSilhouette(cloud: PointCloud): Sketch {
  return sketchPoints(samplePositions(cloud, DOT_COUNT).map(([x, , z]) => [x, z]));
}

export function sketchCrownFromAbove(model: ScanModel, crownBaseM: number): Sketch {
  return sketchPoints(
    sampleBetween(model, crownBaseM, Infinity, DOT_COUNT).map(([x, y]) => [x, y]),
  );
}

/** Sketches a surveyed scan from above, with the ring of each trunk picked out. */
export function* sketchFromAbove(survey: ScanSurvey): Task<Sketch> {
  const { cloud, trunks } = survey;
  const surroundings = samplePositions(cloud, DOT_COUNT).map(([x, y]): Dot => ({
    point: [x, y],
    isBark: false,
    brightness: 0.55,
  }));
  const rings = trunks.flatMap((trunk) =>
    sampleBetween(
      survey,
      trunk.centerM[2] - PLAN_RING_HALF_HEIGHT_M,
      trunk.centerM[2] + PLAN_RING_HALF_HEIGHT_M,
      DOT_COUNT / 4,
    )
      .filter((position) => computePlanDistance(position, trunk.centerM) <= getSearchRadius(trunk))
      .map(([x, y]): Dot => ({ point: [x, y], isBark: true, brightness: 1 })),
  );
  const { minX, minY, maxX, maxY } = findBounds(trunks.length > 1 ? rings : surroundings);
  yield 0.5;
  return createSketch([...surroundings, ...rings], {
    minX: minX - PLAN_MARGIN_M,
    minY: minY - PLAN_MARGIN_M,
    maxX: maxX + PLAN_MARGIN_M,
    maxY: maxY + PLAN_MARGIN_M,
  });
}
