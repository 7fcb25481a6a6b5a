import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

import { tones } from '@/constants/theme';
import type { Viewport } from '@/domain/crossSection/viewport';
import type { Point } from '@/domain/geometry/types';

import { createDotsPath } from './svgPaths';

export function SlicePointsLayer({
  points,
  viewport,
}: {
  points: Point[];
  viewport: Viewport;
}): ReactElement {
  return (
    <Path
      d={createDotsPath(points, viewport)}
      stroke={tones.stable.fill}
      strokeWidth={2}
      strokeLinecap="round"
    />
  );
}
