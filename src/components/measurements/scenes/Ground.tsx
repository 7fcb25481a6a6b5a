import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import type { Size } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';

interface GroundProps {
  size: Size;
  leftY: number;
  rightY?: number;
}

export function Ground({ size, leftY, rightY = leftY }: GroundProps): ReactElement {
  const surface = `M0 ${leftY}L${size.width} ${rightY}`;
  return (
    <G>
      <Path d={`${surface}V${size.height}H0Z`} fill={colors.primaryTint} />
      <Path d={surface} stroke={colors.primary} strokeWidth={2} />
    </G>
  );
}
