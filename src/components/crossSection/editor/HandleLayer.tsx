import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { createDotsPath } from '@/components/crossSection/layers/svgPaths';
import { colors, tones } from '@/constants/theme';
import type { EditablePolygon } from '@/domain/crossSection/vertexEdits';
import { projectPoint, type ScreenPoint, type Viewport } from '@/domain/crossSection/viewport';
import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';

interface HandleLayerProps extends EditablePolygon {
  highlightedIndex: number | null;
  viewport: Viewport;
}

function HighlightedHandle({ position: [x, y] }: { position: ScreenPoint }): ReactElement {
  return (
    <G>
      <Circle cx={x} cy={y} r={22} fill={colors.accent} opacity={0.38} />
      <Circle cx={x} cy={y} r={9} fill={colors.primary} stroke={colors.surface} strokeWidth={2} />
    </G>
  );
}

function IntersectionMarker({ position: [x, y] }: { position: ScreenPoint }): ReactElement {
  return (
    <Circle
      cx={x}
      cy={y}
      r={15}
      fill={tones.critical.fill}
      fillOpacity={0.25}
      stroke={tones.critical.text}
      strokeWidth={2.5}
    />
  );
}

/** The handles of the edited polygon, and a marker where it crosses itself. */
export function HandleLayer({
  polygon,
  handleIndices,
  highlightedIndex,
  viewport,
}: HandleLayerProps): ReactElement {
  const dotsPath = createDotsPath(
    handleIndices.map((index) => polygon[index]),
    viewport,
  );
  const intersection = findSelfIntersection(polygon);
  return (
    <G>
      {intersection && <IntersectionMarker position={projectPoint(intersection, viewport)} />}
      <Path d={dotsPath} stroke={colors.primary} strokeWidth={12} strokeLinecap="round" />
      <Path d={dotsPath} stroke={colors.surface} strokeWidth={8} strokeLinecap="round" />
      {highlightedIndex !== null && (
        <HighlightedHandle position={projectPoint(polygon[highlightedIndex], viewport)} />
      )}
    </G>
  );
}
