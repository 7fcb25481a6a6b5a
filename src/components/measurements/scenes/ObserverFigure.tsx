import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Point } from '@/domain/geometry/types';

/** Returns the position of the instrument that a figure standing at `feet` holds. */
export function getEyePoint([x, y]: Point): Point {
  return [x + 11, y - 31];
}

/** A person in side view, facing right. */
export function ObserverFigure({ feet }: { feet: Point }): ReactElement {
  const [x, y] = feet;
  const legs = `M${x - 5} ${y - 1}L${x} ${y - 13}L${x + 5} ${y - 1}`;
  const bodyAndArm = `M${x} ${y - 13}V${y - 25}M${x} ${y - 21}L${getEyePoint(feet)}`;
  return (
    <G>
      <Circle cx={x} cy={y - 32} r={5.5} fill={colors.primary} />
      <Path
        d={legs + bodyAndArm}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
