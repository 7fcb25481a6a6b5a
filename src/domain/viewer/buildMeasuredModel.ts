import { pairs } from 'd3-array';

import type { StemNode } from '@/domain/pointCloud/types';
import type { Task } from '@/domain/task';
import { interpolateVectors, scaleVector, type Vector3 } from '@/domain/vector3';

import { growCrown } from './growCrown';
import { RING_VERTEX_COUNT, type MeasuredShape, type StemRing } from './measuredShape';
import { BARK_COLOR, GRASS_COLOR } from './palette';
import { createPointCloudBuilder, type PointCloudBuilder } from './pointCloudBuilder';
import type { TreeModel } from './prepareScene';
import { createRandomSource, type RandomSource } from './randomSource';
import { addFoliagePoints, addLimbPoints } from './sampleCrown';

const RANDOM_SEED = 1;
const FOLIAGE_CLUSTER_COUNT = 180;
const BATCH_COUNT = 40;
const POINTS_PER_BATCH = { stem: 1200, ground: 250, limbs: 600, foliage: 900 };
const GROUND_MARGIN_M = 4;
/** Above 1, points concentrate on the lower stem, which is seen from close by. */
const STEM_DENSITY_EXPONENT = 1.5;

function getRingPosition({ outline, heightM }: StemRing, vertexPosition: number): Vector3 {
  const index = Math.floor(vertexPosition);
  const start = outline[index];
  const end = outline[(index + 1) % RING_VERTEX_COUNT];
  return interpolateVectors(
    [start[0], start[1], heightM],
    [end[0], end[1], heightM],
    vertexPosition - index,
  );
}

function addStemPoints(builder: PointCloudBuilder, rings: StemRing[], random: RandomSource): void {
  const spans = pairs(rings).filter(([lower, upper]) => upper.heightM > lower.heightM);
  const stemHeightM = rings[rings.length - 1].heightM;
  for (let index = 0; index < POINTS_PER_BATCH.stem; index++) {
    const heightM = stemHeightM * random.sampleUniform(0, 1) ** STEM_DENSITY_EXPONENT;
    const [lower, upper] = spans.find((span) => span[1].heightM >= heightM) ?? spans[0];
    const vertexPosition = random.sampleUniform(0, RING_VERTEX_COUNT);
    const position = interpolateVectors(
      getRingPosition(lower, vertexPosition),
      getRingPosition(upper, vertexPosition),
      (heightM - lower.heightM) / (upper.heightM - lower.heightM),
    );
    builder.addPoint(position, scaleVector(BARK_COLOR, random.sampleUniform(0.8, 1)));
  }
}

function addGroundPoints(
  builder: PointCloudBuilder,
  baseRing: StemRing,
  random: RandomSource,
): void {
  for (let index = 0; index < POINTS_PER_BATCH.ground; index++) {
    const barkPosition = getRingPosition(baseRing, random.sampleUniform(0, RING_VERTEX_COUNT));
    const marginM = GROUND_MARGIN_M * (1 - Math.cbrt(random.sampleUniform(0, 1)));
    builder.addPoint(scaleVector(barkPosition, 1 + marginM / baseRing.radiusM), GRASS_COLOR);
  }
}

function createStemNode({ heightM, outline, radiusM }: StemRing): StemNode {
  const outerRadiusM = Math.max(...outline.map(([x, y]) => Math.hypot(x, y)));
  return { centerM: [0, 0, heightM], radiusM, outerRadiusM };
}

/** Builds a stem through the measured outlines, under illustrative limbs that fill the crown. */
export function* buildMeasuredModel({ rings, crown }: MeasuredShape): Task<TreeModel> {
  const builder = createPointCloudBuilder();
  const random = createRandomSource(RANDOM_SEED);
  const structure = crown && growCrown(crown, FOLIAGE_CLUSTER_COUNT, random);
  for (let batchIndex = 0; batchIndex < BATCH_COUNT; batchIndex++) {
    yield batchIndex / BATCH_COUNT;
    addStemPoints(builder, rings, random);
    addGroundPoints(builder, rings[0], random);
    if (structure) {
      addLimbPoints(builder, structure.limbs, POINTS_PER_BATCH.limbs, random);
      addFoliagePoints(builder, structure, POINTS_PER_BATCH.foliage, random);
    }
  }
  return { cloud: builder.buildCloud(), stemAxis: rings.map(createStemNode) };
}
