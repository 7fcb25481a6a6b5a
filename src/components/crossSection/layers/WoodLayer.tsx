import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { findOutlineViolation } from '@/domain/assessment/findSectionViolations';
import type { Viewport } from '@/domain/crossSection/viewport';
import { interpolatePoints } from '@/domain/geometry/points';
import { computeCentroid } from '@/domain/geometry/polygon';
import type { Polygon } from '@/domain/geometry/types';

import { ClippedGroup } from './ClippedGroup';
import { createPolygonPath } from './svgPaths';

const GROWTH_RING_SCALES = [0.18, 0.33, 0.47, 0.6, 0.73, 0.86];

interface WoodLayerProps {
  outline: Polygon;
  viewport: Viewport;
  hasGrowthRings?: boolean;
}

function createGrowthRingsPath(outline: Polygon, viewport: Viewport): string {
  const pith = computeCentroid(outline);
  const rings = GROWTH_RING_SCALES.map((scale) =>
    outline.map((vertex) => interpolatePoints(pith, vertex, scale)),
  );
  return rings.map((ring) => createPolygonPath(ring, viewport)).join('');
}

/** The fill of a section. Its growth rings are decoration, not data. */
export function WoodLayer({
  outline,
  viewport,
  hasGrowthRings = true,
}: WoodLayerProps): ReactElement {
  const path = createPolygonPath(outline, viewport);
  return (
    <>
      <Path d={path} fill={colors.wood} />
      {hasGrowthRings && !findOutlineViolation(outline) && (
        <ClippedGroup path={path}>
          <Path
            d={createGrowthRingsPath(outline, viewport)}
            fill="none"
            stroke={colors.woodRing}
            strokeLinejoin="round"
          />
        </ClippedGroup>
      )}
    </>
  );
}
