import { line } from 'd3-shape';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';
import type { Point } from '@/domain/geometry/types';

/** Joins `points`, given in SVG points, with straight segments. */
export function ChartLine({ points }: { points: Point[] }): ReactElement | null {
  const path = line()(points);
  if (!path) return null;
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors.primary}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
