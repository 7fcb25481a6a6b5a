import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { BarkLayer } from '@/components/crossSection/layers/BarkLayer';
import { ClippedGroup } from '@/components/crossSection/layers/ClippedGroup';
import { DecayLayer } from '@/components/crossSection/layers/DecayLayer';
import { SlicePointsLayer } from '@/components/crossSection/layers/SlicePointsLayer';
import { createPolygonPath } from '@/components/crossSection/layers/svgPaths';
import { WoodLayer } from '@/components/crossSection/layers/WoodLayer';
import { colors } from '@/constants/theme';
import type { Viewport } from '@/domain/crossSection/viewport';
import type { Point } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import { CM_PER_METRE } from '@/domain/units';

interface OutlineLayersProps {
  section: CrossSection;
  slicePoints: Point[] | undefined;
  viewport: Viewport;
}

/** An outline with its deducted bark, its decay and the scan points that it was traced from. */
export function OutlineLayers({
  section,
  slicePoints,
  viewport,
}: OutlineLayersProps): ReactElement {
  const { outline, barkThicknessCm, decayPolygons, extraction } = section;
  const path = createPolygonPath(outline, viewport);
  const barkWidth = (barkThicknessCm / CM_PER_METRE) * viewport.scale;
  return (
    <>
      <WoodLayer outline={outline} viewport={viewport} />
      {barkWidth > 0 && (
        <ClippedGroup path={path}>
          <Path
            d={path}
            fill="none"
            stroke={colors.bark}
            strokeOpacity={0.4}
            strokeWidth={2 * barkWidth}
            strokeLinejoin="round"
          />
        </ClippedGroup>
      )}
      <DecayLayer polygons={decayPolygons} viewport={viewport} />
      <BarkLayer
        outline={outline}
        viewport={viewport}
        inferredEdgeIndices={extraction?.inferredEdgeIndices}
      />
      {slicePoints && <SlicePointsLayer points={slicePoints} viewport={viewport} />}
    </>
  );
}
