import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { fitViewport } from '@/domain/crossSection/viewport';
import { computeBounds, computeSpan } from '@/domain/geometry/polygon';
import { clampNumber } from '@/domain/numbers';
import type { CrossSection } from '@/domain/records';

import { BarkLayer } from './layers/BarkLayer';
import { DecayLayer } from './layers/DecayLayer';
import { WoodLayer } from './layers/WoodLayer';

const SIZE_PER_STROKE_WIDTH = 80;

type DrawnSection = Pick<CrossSection, 'outline' | 'decayPolygons'> &
  Partial<Pick<CrossSection, 'extraction'>>;

interface SectionDrawingProps {
  section: DrawnSection;
  /** The side of the square drawing, in points. */
  size: number;
  /** The metres that `size` spans, from `computeSharedSpanM`. By default the outline fills it. */
  spanM?: number;
  hasGrowthRings?: boolean;
  /** What a screen reader says. Without it the drawing is decorative. */
  summary?: string;
}

/** Returns the `spanM` that draws all of `sections` at one scale. */
export function computeSharedSpanM(sections: Pick<CrossSection, 'outline'>[]): number {
  return Math.max(0, ...sections.map(({ outline }) => computeSpan(computeBounds(outline))));
}

/** An outline with its hatched decay, north up. */
export function SectionDrawing({
  section,
  size,
  spanM,
  hasGrowthRings = false,
  summary,
}: SectionDrawingProps): ReactElement {
  const { outline, decayPolygons, extraction } = section;
  const strokeWidth = clampNumber(size / SIZE_PER_STROKE_WIDTH, 1.3, 3);
  const fittedViewport = fitViewport(
    computeBounds(outline),
    { width: size, height: size },
    strokeWidth,
  );
  const viewport = spanM
    ? { ...fittedViewport, scale: (size - 2 * strokeWidth) / spanM }
    : fittedViewport;
  return (
    <View accessible={Boolean(summary)} aria-hidden={!summary} role="img" aria-label={summary}>
      <Svg width={size} height={size}>
        <WoodLayer outline={outline} viewport={viewport} hasGrowthRings={hasGrowthRings} />
        <BarkLayer
          outline={outline}
          viewport={viewport}
          strokeWidth={strokeWidth}
          inferredEdgeIndices={extraction?.inferredEdgeIndices}
        />
        <DecayLayer polygons={decayPolygons} viewport={viewport} strokeWidth={strokeWidth * 0.65} />
      </Svg>
    </View>
  );
}
