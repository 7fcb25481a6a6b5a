import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { tones } from '@/constants/theme';
import type { Viewport } from '@/domain/crossSection/viewport';
import type { Polygon } from '@/domain/geometry/types';

import { ClippedGroup } from './ClippedGroup';
import { createPolygonPath } from './svgPaths';

const HATCH_SPACING_PER_STROKE_WIDTH = 6;

interface DecayLayerProps {
  polygons: Polygon[];
  viewport: Viewport;
  strokeWidth?: number;
}

/** Hatched decay areas. */
export function DecayLayer({
  polygons,
  viewport,
  strokeWidth = 1.6,
}: DecayLayerProps): ReactElement {
  const { width, height } = viewport;
  const hatchPath = range(0, width + height, strokeWidth * HATCH_SPACING_PER_STROKE_WIDTH)
    .map((x) => `M${x.toFixed(1)} 0l${-height} ${height}`)
    .join('');
  const paths = polygons.map((polygon) => createPolygonPath(polygon, viewport));
  return (
    <>
      {paths.map((path, index) => (
        <G key={index} strokeLinejoin="round">
          <Path d={path} fill={tones.critical.tint} fillOpacity={0.9} />
          <ClippedGroup path={path}>
            <Path d={hatchPath} stroke={tones.critical.fill} strokeWidth={strokeWidth * 0.8} />
          </ClippedGroup>
          <Path d={path} fill="none" stroke={tones.critical.text} strokeWidth={strokeWidth} />
        </G>
      ))}
    </>
  );
}
