import { least } from 'd3-array';

import type { StemNode } from '@/domain/pointCloud/types';

/** Stands in for the stem of a scan in which none was traced. */
const UNTRACED_STEM: StemNode = { centerM: [0, 0, 0], radiusM: 0.5, outerRadiusM: 0.5 };

/** Returns the node of `stemAxis` nearest to `heightM`, moved to that height. */
export function getStemNodeAt(stemAxis: StemNode[], heightM: number): StemNode {
  const node = least(stemAxis, ({ centerM }) => Math.abs(centerM[2] - heightM)) ?? UNTRACED_STEM;
  return { ...node, centerM: [node.centerM[0], node.centerM[1], heightM] };
}
