import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors, tones } from '@/constants/theme';
import type { Viewport } from '@/domain/crossSection/viewport';
import { listEdges } from '@/domain/geometry/edges';
import type { Point, Polygon } from '@/domain/geometry/types';

import { createLinePath } from './svgPaths';

interface BarkLayerProps {
  outline: Polygon;
  viewport: Viewport;
  strokeWidth?: number;
  /** Edges that the scan does not show. They are dashed. */
  inferredEdgeIndices?: number[];
}

/** Joins consecutive edges into one line, so that a dash pattern continues across vertices. */
function createEdgesPath(
  outline: Polygon,
  viewport: Viewport,
  isIncluded: (edgeIndex: number) => boolean,
): string {
  const lines: Point[][] = [];
  for (const { index, start, end } of listEdges(outline)) {
    if (!isIncluded(index)) continue;
    if (index === 0 || !isIncluded(index - 1)) lines.push([start]);
    lines[lines.length - 1].push(end);
  }
  return lines.map((line) => createLinePath(line, viewport)).join('');
}

export function BarkLayer({
  outline,
  viewport,
  strokeWidth = 3,
  inferredEdgeIndices,
}: BarkLayerProps): ReactElement {
  const inferredIndices = new Set(inferredEdgeIndices);
  return (
    <G fill="none" strokeWidth={strokeWidth} strokeLinejoin="round">
      <Path
        d={createEdgesPath(outline, viewport, (index) => !inferredIndices.has(index))}
        stroke={colors.bark}
        strokeLinecap="round"
      />
      {inferredIndices.size > 0 && (
        <Path
          d={createEdgesPath(outline, viewport, (index) => inferredIndices.has(index))}
          stroke={tones.monitor.text}
          strokeDasharray={[1.6 * strokeWidth, 1.3 * strokeWidth]}
        />
      )}
    </G>
  );
}
