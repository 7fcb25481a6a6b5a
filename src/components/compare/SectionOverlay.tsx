import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { ChartText } from '@/components/charts/ChartText';
import { BarkLayer } from '@/components/crossSection/layers/BarkLayer';
import { DecayLayer } from '@/components/crossSection/layers/DecayLayer';
import { createPolygonPath } from '@/components/crossSection/layers/svgPaths';
import { WoodLayer } from '@/components/crossSection/layers/WoodLayer';
import { DiagramCard } from '@/components/illustrations/DiagramCard';
import type { Size } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';
import { fitViewport } from '@/domain/crossSection/viewport';
import { computeBounds, computeCentroid } from '@/domain/geometry/polygon';
import { translatePolygon } from '@/domain/geometry/transforms';
import type { Polygon } from '@/domain/geometry/types';
import type { SectionPair } from '@/domain/history/matchSections';
import type { CrossSection } from '@/domain/records';

const DIAGRAM_HEIGHT = 270;
const LEGEND_HEIGHT = 30;
const PADDING = 16;
const EARLIER_STROKE = {
  fill: 'none',
  stroke: colors.text,
  strokeWidth: 2,
  strokeDasharray: '6 4',
};

type Geometry = Pick<CrossSection, 'outline' | 'decayPolygons'>;

/** Two scans of a trunk do not share an origin, so each section is centred on its centroid. */
function centreSection({ outline, decayPolygons }: Geometry): Geometry {
  const [x, y] = computeCentroid(outline);
  const centrePolygon = (polygon: Polygon): Polygon => translatePolygon(polygon, [-x, -y]);
  return { outline: centrePolygon(outline), decayPolygons: decayPolygons.map(centrePolygon) };
}

interface SectionOverlayProps {
  pair: SectionPair;
  earlierName: string;
  laterName: string;
}

export function SectionOverlay(props: SectionOverlayProps): ReactElement {
  const summary = `The section of ${props.earlierName}, dashed, over that of ${props.laterName}`;
  return (
    <DiagramCard summary={summary} height={DIAGRAM_HEIGHT}>
      {(size) => (
        <>
          <OverlaidSections
            pair={props.pair}
            width={size.width}
            height={size.height - LEGEND_HEIGHT}
          />
          <Legend {...props} {...size} />
        </>
      )}
    </DiagramCard>
  );
}

function OverlaidSections({ pair, ...size }: Size & { pair: SectionPair }): ReactElement {
  const earlier = pair.earlier && centreSection(pair.earlier.section);
  const later = pair.later && centreSection(pair.later.section);
  const bounds = computeBounds([...(earlier?.outline ?? []), ...(later?.outline ?? [])]);
  const viewport = fitViewport(bounds, size, PADDING);
  const earlierPolygons = earlier ? [earlier.outline, ...earlier.decayPolygons] : [];
  return (
    <G>
      {later && (
        <G>
          <WoodLayer outline={later.outline} viewport={viewport} hasGrowthRings={false} />
          <BarkLayer outline={later.outline} viewport={viewport} strokeWidth={3} />
          <DecayLayer polygons={later.decayPolygons} viewport={viewport} />
        </G>
      )}
      {earlierPolygons.map((polygon, index) => (
        <Path key={index} d={createPolygonPath(polygon, viewport)} {...EARLIER_STROKE} />
      ))}
    </G>
  );
}

function Legend({
  earlierName,
  laterName,
  width,
  height,
}: SectionOverlayProps & Size): ReactElement {
  const y = height - LEGEND_HEIGHT / 2 - 4;
  const earlierX = width / 2 - 135;
  const laterX = width / 2 + 15;
  return (
    <G>
      <Path d={`M${earlierX} ${y}h26`} {...EARLIER_STROKE} />
      <ChartText text={earlierName} x={earlierX + 34} y={y} anchor="start" />
      <Path d={`M${laterX} ${y}h26`} stroke={colors.bark} strokeWidth={3} />
      <ChartText text={laterName} x={laterX + 34} y={y} anchor="start" />
    </G>
  );
}
