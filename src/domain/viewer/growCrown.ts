import { deviation, greatest, groups, sort } from 'd3-array';

import { clampNumber } from '@/domain/numbers';
import {
  addVectors,
  getVectorLength,
  interpolateVectors,
  scaleVector,
  subtractVectors,
  type Vector3,
} from '@/domain/vector3';

import type { RandomSource } from './randomSource';

/** The extents of a crown that stands on the top of the clear stem. */
export interface CrownEnvelope {
  stemTop: Vector3;
  stemRadiusM: number;
  depthM: number;
  widthXM: number;
  widthYM: number;
}

interface LimbNode {
  position: Vector3;
  radiusM: number;
}

export type Limb = [start: LimbNode, end: LimbNode];

export interface CrownStructure {
  limbs: Limb[];
  /** The centres of the foliage clusters. */
  tips: Vector3[];
  clusterRadiusM: number;
}

const GOLDEN_ANGLE_RAD = Math.PI * (3 - Math.sqrt(5));
/** An ellipse has 0.5. Less gives the fuller underside of an open-grown crown. */
const LOWER_PROFILE_EXPONENT = 0.3;
const TIER_COUNT = 6;
const LIMBS_PER_TIER = 3;
const LEADER_SEGMENT_COUNT = TIER_COUNT * LIMBS_PER_TIER;
const LEADER_DEPTH_FRACTION = 0.85;
const LIMB_RISE_PER_METRE = 0.7;
const LIMB_RADIUS_FRACTION = 0.5;
const FORK_DISTANCE_FRACTION = 0.42;
const CLUSTER_SIZE_FACTOR = 1.05;

/** Spreads `tipCount` positions over the outer part of the envelope, on a Fibonacci lattice. */
function createTips(
  { stemTop, depthM, widthXM, widthYM }: CrownEnvelope,
  tipCount: number,
  clusterRadiusM: number,
  random: RandomSource,
): Vector3[] {
  return Array.from({ length: tipCount }, (_, index) => {
    const z = 1 - (2 * (index + 0.5)) / tipCount;
    const profile = (1 - z * z) ** (z < 0 ? LOWER_PROFILE_EXPONENT : 0.5);
    const ringRadius = profile * Math.min(random.sampleUniform(0.45, 1.15), 1);
    const angleRad = index * GOLDEN_ANGLE_RAD + random.sampleUniform(-0.3, 0.3);
    return addVectors(stemTop, [
      (widthXM / 2 - clusterRadiusM) * ringRadius * Math.cos(angleRad),
      (widthYM / 2 - clusterRadiusM) * ringRadius * Math.sin(angleRad),
      depthM / 2 + (depthM / 2 - clusterRadiusM / 2) * z,
    ]);
  });
}

function createLeader(envelope: CrownEnvelope, random: RandomSource): LimbNode[] {
  const stepM = (envelope.depthM * LEADER_DEPTH_FRACTION) / LEADER_SEGMENT_COUNT;
  const nodes = [{ position: envelope.stemTop, radiusM: envelope.stemRadiusM }];
  for (let index = 1; index <= LEADER_SEGMENT_COUNT; index += 1) {
    const [offsetX, offsetY] = random.sampleOffset(stepM * 0.09);
    nodes.push({
      position: addVectors(nodes[index - 1].position, [offsetX, offsetY, stepM]),
      radiusM: envelope.stemRadiusM * (1 - index / (LEADER_SEGMENT_COUNT + 1)),
    });
  }
  return nodes;
}

/** Returns the index of the leader node whose limb carries `tip`. */
function getAttachmentIndex({ stemTop, depthM }: CrownEnvelope, tip: Vector3): number {
  const [x, y, z] = subtractVectors(tip, stemTop);
  const attachmentHeightM = z - LIMB_RISE_PER_METRE * Math.hypot(x, y);
  const tierHeightM = (depthM * LEADER_DEPTH_FRACTION) / TIER_COUNT;
  const tier = clampNumber(Math.floor(attachmentHeightM / tierHeightM), 0, TIER_COUNT - 1);
  const turnCount = (Math.atan2(y, x) + Math.PI + tier * GOLDEN_ANGLE_RAD) / (2 * Math.PI);
  return tier * LIMBS_PER_TIER + Math.floor((turnCount % 1) * LIMBS_PER_TIER);
}

function splitTips(tips: Vector3[], random: RandomSource): Vector3[][] {
  const widestAxis = greatest([0, 1, 2], (axis) => deviation(tips, (tip) => tip[axis])) ?? 0;
  const sortedTips = sort(tips, (tip) => tip[widestAxis]);
  const splitIndex = Math.round(tips.length * random.sampleUniform(0.35, 0.65));
  return [sortedTips.slice(0, splitIndex), sortedTips.slice(splitIndex)];
}

/** Grows toward the centroid of `tips` and forks, keeping the summed cross-sectional area. */
function growLimbs(start: LimbNode, tips: Vector3[], random: RandomSource): Limb[] {
  if (tips.length === 1) return [[start, { position: tips[0], radiusM: start.radiusM / 3 }]];
  const centroid = scaleVector(tips.reduce(addVectors), 1 / tips.length);
  const distanceM = getVectorLength(subtractVectors(centroid, start.position));
  const position = addVectors(
    interpolateVectors(start.position, centroid, FORK_DISTANCE_FRACTION),
    random.sampleOffset(distanceM * 0.045),
  );
  const fork = { position, radiusM: start.radiusM * 0.92 };
  const childLimbs = splitTips(tips, random).flatMap((childTips) => {
    const radiusM = fork.radiusM * Math.sqrt(childTips.length / tips.length);
    return growLimbs({ position, radiusM }, childTips, random);
  });
  return [[start, fork], ...childLimbs];
}

/** Returns illustrative limbs and `tipCount` foliage clusters that fill `envelope`. */
export function growCrown(
  envelope: CrownEnvelope,
  tipCount: number,
  random: RandomSource,
): CrownStructure {
  const smallestExtentM = Math.min(envelope.depthM, envelope.widthXM, envelope.widthYM);
  const clusterRadiusM = (CLUSTER_SIZE_FACTOR * smallestExtentM) / Math.sqrt(tipCount);
  const tips = createTips(envelope, tipCount, clusterRadiusM, random);
  const leader = createLeader(envelope, random);
  const leaderLimbs = leader.slice(1).map((node, index): Limb => [leader[index], node]);
  const sideLimbs = groups(tips, (tip) => getAttachmentIndex(envelope, tip)).flatMap(
    ([nodeIndex, limbTips]) => {
      const { position, radiusM } = leader[nodeIndex];
      return growLimbs({ position, radiusM: radiusM * LIMB_RADIUS_FRACTION }, limbTips, random);
    },
  );
  return { limbs: [...leaderLimbs, ...sideLimbs], tips, clusterRadiusM };
}
