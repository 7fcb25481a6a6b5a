import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import { tones } from '@/constants/theme';
import { clampNumber } from '@/domain/numbers';
import { MIN_MONITOR_SAFETY_FACTOR, MIN_STABLE_SAFETY_FACTOR } from '@/domain/treeStatus';

import type { PlotArea } from './plotArea';

interface StatusBandsProps {
  area: PlotArea;
  scaleY: (safetyFactor: number) => number;
}

/** Tints the plot area of a safety factor chart by status. */
export function StatusBands({ area, scaleY }: StatusBandsProps): ReactElement {
  const stableY = clampNumber(scaleY(MIN_STABLE_SAFETY_FACTOR), area.top, area.bottom);
  const monitorY = clampNumber(scaleY(MIN_MONITOR_SAFETY_FACTOR), area.top, area.bottom);
  const bands = [
    { fill: tones.stable.tint, top: area.top, bottom: stableY },
    { fill: tones.monitor.tint, top: stableY, bottom: monitorY },
    { fill: tones.critical.tint, top: monitorY, bottom: area.bottom },
  ];
  return (
    <G opacity={0.7}>
      {bands.map(({ fill, top, bottom }) => (
        <Rect
          key={fill}
          x={area.left}
          y={top}
          width={area.right - area.left}
          height={bottom - top}
          fill={fill}
        />
      ))}
    </G>
  );
}
