import { groups, range } from 'd3-array';

import { addVectors, interpolateVectors, type Vector3 } from '@/domain/vector3';

import { growCrown, type CrownStructure, type Limb } from './growCrown';
import type { MeasuredShape } from './measuredShape';
import {
  BARK_COLOR,
  GRASS_COLOR,
  SHADED_LEAF_COLOR,
  SUNLIT_LEAF_COLOR,
  type RgbColor,
} from './palette';
import { createRandomSource, type RandomSource } from './randomSource';

/** SVG path data, to be stroked with round caps. */
interface SketchStroke {
  path: string;
  color: RgbColor;
  width: number;
}

interface Sketcher {
  pixelsPerMetre: number;
  random: RandomSource;
  formatPosition: (position: Vector3) => string;
}

const RANDOM_SEED = 1;
const FILLED_FRACTION = 0.86;
const GROUND_LINE_FRACTION = 0.92;
const VIEW_TILT = 0.12;
const FOLIAGE_CLUSTER_COUNT = 64;
const DOTS_PER_CLUSTER = 12;
const GROUND_DOT_COUNT = 150;
const DOT_WIDTH = 1.3;
const LIMB_WIDTH_STEP = 0.5;

function sketchDots(
  { formatPosition }: Sketcher,
  positions: Vector3[],
  color: RgbColor,
): SketchStroke {
  const path = positions.map((position) => `M${formatPosition(position)}h0.1`).join('');
  return { path, color, width: DOT_WIDTH };
}

function sketchLimbs({ formatPosition, pixelsPerMetre }: Sketcher, limbs: Limb[]): SketchStroke[] {
  const getWidth = ([start, end]: Limb): number =>
    Math.ceil(((start.radiusM + end.radiusM) * pixelsPerMetre) / LIMB_WIDTH_STEP) * LIMB_WIDTH_STEP;
  const formatLimb = ([start, end]: Limb): string =>
    `M${formatPosition(start.position)}L${formatPosition(end.position)}`;
  return groups(limbs, getWidth).map(([width, group]) => ({
    path: group.map(formatLimb).join(''),
    color: BARK_COLOR,
    width,
  }));
}

/** `sunlight` runs from 0, for the underside of each cluster, to 1, for its top. */
function sketchFoliage(
  sketcher: Sketcher,
  { tips, clusterRadiusM }: CrownStructure,
  sunlight: number,
): SketchStroke {
  const positions = tips.flatMap((tip) =>
    range(DOTS_PER_CLUSTER).map(() => {
      const [x, y, z] = sketcher.random.sampleOffset(clusterRadiusM * 0.4);
      return addVectors(tip, [x, y, (z + (sunlight - 0.5) * clusterRadiusM) / 2]);
    }),
  );
  return sketchDots(
    sketcher,
    positions,
    interpolateVectors(SHADED_LEAF_COLOR, SUNLIT_LEAF_COLOR, sunlight),
  );
}

function sketchGround(sketcher: Sketcher, spreadM: number): SketchStroke {
  const positions = range(GROUND_DOT_COUNT).map((): Vector3 => {
    const [x, y] = sketcher.random.sampleOffset(spreadM);
    return [x, y, 0];
  });
  return sketchDots(sketcher, positions, GRASS_COLOR);
}

/** Returns a side view of `shape` that fits a square of `size` pixels, from back to front. */
export function sketchTree({ rings, crown }: MeasuredShape, size: number): SketchStroke[] {
  const { heightM: stemHeightM, radiusM } = rings[rings.length - 1];
  const extentM = crown
    ? Math.max(crown.stemTop[2] + crown.depthM, crown.widthXM)
    : stemHeightM + 4 * radiusM;
  const pixelsPerMetre = (size * FILLED_FRACTION) / extentM;
  const sketcher: Sketcher = {
    pixelsPerMetre,
    random: createRandomSource(RANDOM_SEED),
    formatPosition([x, y, z]) {
      const left = size / 2 + x * pixelsPerMetre;
      const top = size * GROUND_LINE_FRACTION - (z + y * VIEW_TILT) * pixelsPerMetre;
      return `${left.toFixed(1)} ${top.toFixed(1)}`;
    },
  };
  const stem: Limb = [
    { position: [0, 0, radiusM / 2], radiusM },
    { position: [0, 0, stemHeightM], radiusM },
  ];
  const ground = sketchGround(sketcher, extentM / 7);
  if (!crown) return [ground, ...sketchLimbs(sketcher, [stem])];

  const structure = growCrown(crown, FOLIAGE_CLUSTER_COUNT, sketcher.random);
  return [
    ground,
    sketchFoliage(sketcher, structure, 0),
    ...sketchLimbs(sketcher, [stem, ...structure.limbs]),
    sketchFoliage(sketcher, structure, 0.45),
    sketchFoliage(sketcher, structure, 0.9),
  ];
}
