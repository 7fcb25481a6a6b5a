import { range, tickStep } from 'd3-array';
import type { ReactElement } from 'react';
import { G, Path, Rect, Text } from 'react-native-svg';

import { colors, fonts } from '@/constants/theme';
import { projectPoint, type Viewport } from '@/domain/crossSection/viewport';
import { CM_PER_METRE, type UnitFormatter } from '@/domain/units';

const TARGET_CELL_SIZE = 26;
const CELLS_PER_BAR = 2;
const BAR_MARGIN = 16;

interface ScaleProps {
  viewport: Viewport;
  units: UnitFormatter;
}

/** Returns a grid cell that is a round number of centimetres or inches. */
function computeCell({ viewport, units }: ScaleProps): { displayLength: number; size: number } {
  const pointsPerUnit = (viewport.scale * units.convertToStored('diameter', 1)) / CM_PER_METRE;
  const displayLength = tickStep(0, TARGET_CELL_SIZE / pointsPerUnit, 1);
  return { displayLength, size: displayLength * pointsPerUnit };
}

/** Squared paper that is true to scale and moves with the drawing. */
export function ScaleGrid({ viewport, units }: ScaleProps): ReactElement {
  const { width, height } = viewport;
  const { size } = computeCell({ viewport, units });
  const [originX, originY] = projectPoint([0, 0], viewport);
  const columns = range(originX % size, width, size).map((x) => `M${x.toFixed(1)} 0V${height}`);
  const rows = range(originY % size, height, size).map((y) => `M0 ${y.toFixed(1)}H${width}`);
  return <Path d={[...columns, ...rows].join('')} stroke={colors.gridLine} />;
}

/** Sits in the bottom left corner and spans two cells of the grid. */
export function ScaleBar({ viewport, units }: ScaleProps): ReactElement {
  const cell = computeCell({ viewport, units });
  const length = cell.size * CELLS_PER_BAR;
  const y = viewport.height - BAR_MARGIN;
  return (
    <G>
      <Rect
        x={BAR_MARGIN - 6}
        y={y - 23}
        width={length + 12}
        height={32}
        rx={8}
        fill={colors.surface}
        opacity={0.85}
      />
      <Path
        d={`M${BAR_MARGIN} ${y - 4}v8m0 -4h${length}m0 -4v8`}
        stroke={colors.textMuted}
        strokeWidth={1.5}
      />
      <Text
        x={BAR_MARGIN + length / 2}
        y={y - 8}
        textAnchor="middle"
        fontFamily={fonts.semiBold}
        fontSize={12}
        fill={colors.textMuted}
      >
        {`${cell.displayLength * CELLS_PER_BAR} ${units.getUnit('diameter').symbol}`}
      </Text>
    </G>
  );
}
