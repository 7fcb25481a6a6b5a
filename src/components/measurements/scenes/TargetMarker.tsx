import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { colors, tones } from '@/constants/theme';
import type { Point } from '@/domain/geometry/types';

export type TargetState = 'waiting' | 'active' | 'done';

export function TargetMarker({ point, state }: { point: Point; state: TargetState }): ReactElement {
  const [cx, cy] = point;
  switch (state) {
    case 'waiting':
      return (
        <Circle
          cx={cx}
          cy={cy}
          r={5}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={1.5}
        />
      );
    case 'active':
      return (
        <G>
          <Circle cx={cx} cy={cy} r={18} fill={tones.critical.fill} fillOpacity={0.2} />
          <Circle
            cx={cx}
            cy={cy}
            r={9}
            fill={colors.surface}
            stroke={tones.critical.fill}
            strokeWidth={3}
          />
        </G>
      );
    case 'done':
      return (
        <G>
          <Circle cx={cx} cy={cy} r={11} fill={colors.primary} />
          <Path
            d={`M${cx - 5} ${cy}l3.5 3.5l6.5 -7`}
            fill="none"
            stroke={colors.textOnPrimary}
            strokeWidth={2.2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      );
  }
}
