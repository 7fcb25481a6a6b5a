import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import type { Size } from '@/components/ui/MeasuredView';
import { colors } from '@/constants/theme';

const CELL_SIZE = 20;

/** Decorative squared paper behind an SVG diagram. */
export function GridBackground({ width, height }: Size): ReactElement {
  const columns = range(CELL_SIZE, width, CELL_SIZE).map((x) => `M${x} 0V${height}`);
  const rows = range(CELL_SIZE, height, CELL_SIZE).map((y) => `M0 ${y}H${width}`);
  return <Path d={[...columns, ...rows].join('')} stroke={colors.gridLine} />;
}
