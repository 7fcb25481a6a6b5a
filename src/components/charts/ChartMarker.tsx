import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { colors, type Tone, tones } from '@/constants/theme';

export function ChartMarker({ x, y, tone }: { x: number; y: number; tone: Tone }): ReactElement {
  return (
    <Circle cx={x} cy={y} r={6} fill={tones[tone].fill} stroke={colors.surface} strokeWidth={2} />
  );
}
