import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { createDotsPath } from '@/components/crossSection/layers/svgPaths';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { colors, tones } from '@/constants/theme';
import type { EditablePolygon } from '@/domain/crossSection/vertexEdits';
import { projectPoint, type ScreenPoint, type Viewport } from '@/domain/crossSection/viewport';
import { findSelfIntersection } from '@/domain/geometry/findSelfIntersection';
import { clampNumber } from '@/domain/numbers';

const LABEL_DISTANCE = 34;
const LABEL_MARGIN = 64;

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

function IntersectionMarker({
  position: [x, y],
  width,
}: {
  position: ScreenPoint;
  width: number;
}): ReactElement {
  const labelY = y > 2 * LABEL_DISTANCE ? y - LABEL_DISTANCE : y + LABEL_DISTANCE;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={15}
        fill={tones.critical.fill}
        fillOpacity={0.25}
        stroke={tones.critical.text}
        strokeWidth={2.5}
      />
      <DiagramLabel
        text="Lines cross here"
        tone="critical"
        x={clampNumber(x, LABEL_MARGIN, width - LABEL_MARGIN)}
        y={labelY}
      />
    </G>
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
      {intersection && (
        <IntersectionMarker
          position={projectPoint(intersection, viewport)}
          width={viewport.width}
        />
      )}
      <Path d={dotsPath} stroke={colors.primary} strokeWidth={12} strokeLinecap="round" />
      <Path d={dotsPath} stroke={colors.surface} strokeWidth={8} strokeLinecap="round" />
      {highlightedIndex !== null && (
        <HighlightedHandle position={projectPoint(polygon[highlightedIndex], viewport)} />
      )}
    </G>
  );
}
