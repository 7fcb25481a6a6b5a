import { range } from 'd3-array';

import { DepthFusion } from '@/domain/capture/depthFusion';
import type { Sighting } from '@/domain/capture/findSighting';
import { convertToRadians } from '@/domain/numbers';
import { renderDepthFrame, type Viewpoint } from '@dev/generators/renderDepthFrame';
import type { TrunkShape } from '@dev/generators/trunkShape';

export const COARSE_WIDTH_PX = 32;

/** Returns viewpoints one second apart, from 0° up to but not including `endAngleDeg`. */
export function listViewpoints(
  endAngleDeg: number,
  overrides: Partial<Viewpoint> = {},
): Viewpoint[] {
  return range(0, endAngleDeg, 15).map((angleDeg, timeS) => ({ timeS, angleDeg, ...overrides }));
}

export function fuseWalk(shape: TrunkShape, viewpoints: Viewpoint[], widthPx?: number) {
  const fusion = new DepthFusion();
  for (const viewpoint of viewpoints) fusion.fuseFrame(renderDepthFrame(shape, viewpoint, widthPx));
  return fusion;
}

/** Returns a complete sighting, from each of `anglesDeg`, of a trunk that stands on the origin. */
export function createSightings(
  anglesDeg: number[],
  overrides: Partial<Sighting> = {},
): Sighting[] {
  return anglesDeg.map(convertToRadians).map((angleRad) => ({
    sensorM: [2 * Math.cos(angleRad), 2 * Math.sin(angleRad)],
    barkM: [0, 0],
    topZM: 2,
    groundZM: 0,
    ...overrides,
  }));
}
