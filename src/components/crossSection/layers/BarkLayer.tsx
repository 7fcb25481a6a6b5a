import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { colors, tones } from '@/constants/theme';
import type { Viewport } from '@/domain/crossSection/viewport';
import type { Polygon } from '@/domain/geometry/types';

import { createEdgesPath } from './svgPaths';

interface BarkLayerProps {
  outline: Polygon;
  viewport: Viewport;
  strokeWidth?: number;
  /** Edges that the scan does not show. They are dashed. */
  inferredEdgeIndices?: number[];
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
