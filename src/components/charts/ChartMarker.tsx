import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { colors, type Tone, tones } from '@/constants/theme';

interface ChartMarkerProps {
  x: number;
  y: number;
  tone: Tone;
  /** For points so close together that full-size markers would hide each other. */
  isSmall?: boolean;
}

export function ChartMarker({ x, y, tone, isSmall = false }: ChartMarkerProps): ReactElement {
  const radius = isSmall ? 3.75 : 6;
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill={tones[tone].fill}
      stroke={colors.surface}
      strokeWidth={radius / 3}
    />
  );
}
