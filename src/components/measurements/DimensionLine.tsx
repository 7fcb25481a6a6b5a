import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Point } from '@/domain/geometry/types';

const TICK_HALF_LENGTH = 5;

interface DimensionLineProps {
  from: Point;
  to: Point;
  color?: string;
}

/** A horizontal or vertical line with a tick at each end. */
export function DimensionLine({
  from,
  to,
  color = colors.textMuted,
}: DimensionLineProps): ReactElement {
  const isVertical = from[0] === to[0];
  const [tickX, tickY] = isVertical ? [TICK_HALF_LENGTH, 0] : [0, TICK_HALF_LENGTH];
  const ticks = [from, to].map(([x, y]) => `M${x - tickX} ${y - tickY}L${x + tickX} ${y + tickY}`);
  return <Path d={`M${from}L${to}${ticks.join('')}`} stroke={color} strokeWidth={1.5} />;
}
