import type { ReactElement } from 'react';
import { G } from 'react-native-svg';

import { ChartText } from './ChartText';
import type { PlotArea } from './plotArea';

const Y_LABEL_GAP = 7;
const X_LABEL_OFFSET = 14;

export interface Tick {
  /** Along the tick's axis, in SVG points. */
  position: number;
  label: string;
}

interface ChartAxesProps {
  area: PlotArea;
  xTicks: Tick[];
  yTicks: Tick[];
}

export function ChartAxes({ area, xTicks, yTicks }: ChartAxesProps): ReactElement {
  return (
    <G>
      <G>
        {xTicks.map(({ position, label }) => (
          <ChartText key={position} text={label} x={position} y={area.bottom + X_LABEL_OFFSET} />
        ))}
      </G>
      <G>
        {yTicks.map(({ position, label }) => (
          <ChartText
            key={position}
            text={label}
            x={area.left - Y_LABEL_GAP}
            y={position}
            anchor="end"
          />
        ))}
      </G>
    </G>
  );
}
