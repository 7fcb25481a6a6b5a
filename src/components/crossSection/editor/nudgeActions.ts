import type { Point } from '@/domain/geometry/types';

const NUDGE_DISTANCE_M = 0.01;

const NUDGE_OFFSETS_M: Record<string, Point | undefined> = {
  north: [0, NUDGE_DISTANCE_M],
  east: [NUDGE_DISTANCE_M, 0],
  south: [0, -NUDGE_DISTANCE_M],
  west: [-NUDGE_DISTANCE_M, 0],
};

/** What a screen reader offers in place of dragging. */
export const NUDGE_ACTIONS = Object.keys(NUDGE_OFFSETS_M).map((name) => ({
  name,
  label: `Move ${name}`,
}));

export function getNudgeOffset(actionName: string): Point | undefined {
  return NUDGE_OFFSETS_M[actionName];
}
