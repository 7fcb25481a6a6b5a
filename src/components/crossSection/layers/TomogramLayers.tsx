import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import { getDrawnDecay, getImportedDecay } from '@/domain/crossSection/decayEdits';
import type { Viewport } from '@/domain/crossSection/viewport';
import type { CrossSection } from '@/domain/records';
import type { TomographyFile } from '@/domain/tomography/readTomographyFile';

import { BarkLayer } from './BarkLayer';
import { ClippedGroup } from './ClippedGroup';
import { DecayLayer } from './DecayLayer';
import { HeatMapLayer } from './HeatMapLayer';
import { createPolygonPath } from './svgPaths';
import { WoodLayer } from './WoodLayer';

interface TomogramLayersProps {
  section: CrossSection;
  /** Without the section's file, its imported decay is hatched like drawn decay. */
  file: TomographyFile | undefined;
  viewport: Viewport;
}

/** A section with its heat map and all of its decay. */
export function TomogramLayers({ section, file, viewport }: TomogramLayersProps): ReactElement {
  const { outline, tomogram } = section;
  const hasHeatMap = tomogram !== null && file !== undefined;
  return (
    <>
      <WoodLayer outline={outline} viewport={viewport} hasGrowthRings={!hasHeatMap} />
      {hasHeatMap && (
        <ClippedGroup path={createPolygonPath(outline, viewport)}>
          <HeatMapLayer file={file} tomogram={tomogram} viewport={viewport} />
          <Path
            d={getImportedDecay(section)
              .map((polygon) => createPolygonPath(polygon, viewport))
              .join('')}
            fill="none"
            stroke={colors.surface}
            strokeWidth={2.5}
            strokeDasharray={[7, 4]}
            strokeLinejoin="round"
          />
        </ClippedGroup>
      )}
      <BarkLayer
        outline={outline}
        viewport={viewport}
        inferredEdgeIndices={section.extraction?.inferredEdgeIndices}
      />
      <DecayLayer
        polygons={hasHeatMap ? getDrawnDecay(section) : section.decayPolygons}
        viewport={viewport}
      />
    </>
  );
}
