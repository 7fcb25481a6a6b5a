import type { ReactElement } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';

/** Sits in the top left corner of a drawing. */
export function NorthArrow(): ReactElement {
  return (
    <G fill={colors.primary}>
      <Path d="M26 15l7 20l-7 -5l-7 5Z" />
      <Text x={26} y={50} textAnchor="middle" fontFamily={fonts.bold} fontSize={12}>
        N
      </Text>
    </G>
  );
}
