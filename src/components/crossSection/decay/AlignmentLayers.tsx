import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';

import { createLinePath, createPolygonPath } from '@/components/crossSection/layers/svgPaths';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { colors } from '@/constants/theme';
import { projectPoint, type Viewport } from '@/domain/crossSection/viewport';
import { computeBounds, computeCentroid } from '@/domain/geometry/polygon';
import type { Tomogram } from '@/domain/records';
import { placePolygon } from '@/domain/tomography/placement';

/** The edge of the tomogram, and a line from its centre to the top of its file. */
export function AlignmentLayers({
  tomogram,
  viewport,
}: {
  tomogram: Tomogram;
  viewport: Viewport;
}): ReactElement {
  const { extent } = tomogram;
  const centroid = computeCentroid(extent);
  const axis = placePolygon([centroid, [centroid[0], computeBounds(extent).maxY]], tomogram);
  const [[centerX, centerY], [topX, topY]] = axis.map((point) => projectPoint(point, viewport));
  return (
    <>
      <Path
        d={createPolygonPath(placePolygon(extent, tomogram), viewport)}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2}
      />
      <Path d={createLinePath(axis, viewport)} stroke={colors.surface} strokeWidth={2} />
      <Circle
        cx={centerX}
        cy={centerY}
        r={8}
        fill={colors.primary}
        stroke={colors.surface}
        strokeWidth={2}
      />
      <DiagramLabel text="Top of file" x={topX} y={topY} />
    </>
  );
}
