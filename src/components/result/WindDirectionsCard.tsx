import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { BarkLayer } from '@/components/crossSection/layers/BarkLayer';
import { DecayLayer } from '@/components/crossSection/layers/DecayLayer';
import { NorthArrow } from '@/components/crossSection/layers/NorthArrow';
import { WoodLayer } from '@/components/crossSection/layers/WoodLayer';
import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { colors } from '@/constants/theme';
import type { Viewport } from '@/domain/crossSection/viewport';
import { computeDistance } from '@/domain/geometry/points';
import { computeCentroid } from '@/domain/geometry/polygon';
import { getBearingVector } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';
import type { CrossSection } from '@/domain/records';
import {
  describeWeakestAxis,
  type DirectionalFactor,
  findWeakestAxis,
} from '@/domain/statics/windDirections';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';

const DRAWING_HEIGHT = 300;
const CAPTION_HEIGHT = 26;
const SECTION_RADIUS = 84;
const LABEL_RADIUS = { x: 132, y: 125 };

/** Points down at the section from above the origin. */
const ARROW_PATH = `M0 ${-SECTION_RADIUS - 20}v15m-4 -5l4 5l4 -5`;

/** Fits `outline` inside the circle that the arrows point at. */
function fitInsideArrows(outline: Polygon, width: number): Viewport {
  const centerM = computeCentroid(outline);
  const radiusM = Math.max(...outline.map((vertex) => computeDistance(vertex, centerM)));
  return { width, height: DRAWING_HEIGHT, centerM, scale: SECTION_RADIUS / radiusM };
}

function WindArrow({
  factor,
  isWeakest,
}: {
  factor: DirectionalFactor;
  isWeakest: boolean;
}): ReactElement {
  const [east, north] = getBearingVector(factor.bearingDeg);
  return (
    <G>
      <Path
        d={ARROW_PATH}
        transform={`rotate(${factor.bearingDeg})`}
        fill="none"
        stroke={isWeakest ? colors.text : colors.iconMuted}
        strokeWidth={isWeakest ? 3 : 1.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <DiagramLabel
        x={east * LABEL_RADIUS.x}
        y={-north * LABEL_RADIUS.y}
        text={formatSafetyFactor(factor.safetyFactor)}
        tone={isWeakest ? getTreeStatus(factor.safetyFactor) : undefined}
      />
    </G>
  );
}

interface WindDirectionsCardProps {
  section: CrossSection;
  factors: DirectionalFactor[];
}

/** Draws a section with its safety factor in each of the 8 wind directions. */
export function WindDirectionsCard({ section, factors }: WindDirectionsCardProps): ReactElement {
  const { outline, decayPolygons, extraction } = section;
  const weakestAxis = findWeakestAxis(factors);
  const caption = describeWeakestAxis(factors);
  const spokenFactors = factors.map(
    ({ compassPoint, safetyFactor }) => `${compassPoint} ${formatSafetyFactor(safetyFactor)}`,
  );
  return (
    <DiagramCard
      summary={`${caption}. Factors: ${spokenFactors.join(', ')}`}
      height={DRAWING_HEIGHT + CAPTION_HEIGHT}
    >
      {({ width }) => {
        const viewport = fitInsideArrows(outline, width);
        return (
          <>
            <NorthArrow />
            <WoodLayer outline={outline} viewport={viewport} hasGrowthRings />
            <BarkLayer
              outline={outline}
              viewport={viewport}
              strokeWidth={2.5}
              inferredEdgeIndices={extraction?.inferredEdgeIndices}
            />
            <DecayLayer polygons={decayPolygons} viewport={viewport} strokeWidth={1.5} />
            <G transform={`translate(${width / 2} ${DRAWING_HEIGHT / 2})`}>
              {factors.map((factor) => (
                <WindArrow
                  key={factor.bearingDeg}
                  factor={factor}
                  isWeakest={weakestAxis.includes(factor)}
                />
              ))}
            </G>
            <ChartText x={width / 2} y={DRAWING_HEIGHT + 6} text={caption} variant="label" />
          </>
        );
      }}
    </DiagramCard>
  );
}
