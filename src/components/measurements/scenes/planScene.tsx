import { range } from 'd3-array';
import { Circle, Ellipse, Path, Text } from 'react-native-svg';

import { DimensionLine } from '@/components/measurements/DimensionLine';
import type { Size } from '@/components/ui/MeasuredView';
import { colors, fonts } from '@/constants/theme';
import type { Point } from '@/domain/geometry/types';
import type { Method } from '@/domain/instruments/routines/routines';

import type { Scene } from './scene';

const MARGIN = 24;
const NARROW_AXIS_FRACTION = 0.8;
const OBSERVER_X = 34;
/** Keeps the observer under the crown, and a shot past the stem, clear of the trunk. */
const TRUNK_CLEARANCE = 22;

/** Returns an ellipse with a scalloped edge. */
function createCrownPath(
  [x, y]: Point,
  radiusX: number,
  radiusY: number,
  lobeCount: number,
): string {
  const lobeRadius = (1.9 * (radiusX + radiusY)) / lobeCount;
  const vertices = range(lobeCount + 1).map((index) => {
    const angleRad = (2 * Math.PI * index) / lobeCount;
    return [x + radiusX * Math.cos(angleRad), y + radiusY * Math.sin(angleRad)];
  });
  return `M${vertices.join(`A${lobeRadius} ${lobeRadius} 0 0 1 `)}Z`;
}

/** The crown from above, turned to suit the method and the axis that is being measured. */
export function createPlanScene(size: Size, method: Method, isWidestAxis: boolean): Scene {
  const wideRadius = size.height / 2 - MARGIN;
  const narrowRadius = wideRadius * NARROW_AXIS_FRACTION;
  // With a compass both widths are shot from one spot, facing the widest spread.
  const isWideAxisUpright = method === 'edgeShots' || !isWidestAxis;
  const [radiusX, radiusY] = isWideAxisUpright
    ? [narrowRadius, wideRadius]
    : [wideRadius, narrowRadius];
  const isFromOutside = method === 'edgeShots' || method === 'edgeDifference';
  const x = size.width * (isFromOutside ? 0.66 : 0.5);
  const y = size.height / 2;

  const lineY = y + TRUNK_CLEARANCE;
  const edgesInLine: Point[] = [
    [x - radiusX, lineY],
    [x + radiusX, lineY],
  ];
  const compassEdges: Point[] = isWidestAxis
    ? [
        [x, y - radiusY],
        [x, y + radiusY],
      ]
    : [
        [x - radiusX, y],
        [x + radiusX, y],
      ];
  const layouts: Partial<Record<Method, Omit<Scene, 'backdrop'>>> = {
    edgeShots: { eye: [OBSERVER_X, isWidestAxis ? y : y + radiusY * 0.7], targets: compassEdges },
    edgeDifference: { eye: [OBSERVER_X, lineY], targets: edgesInLine },
    edgeSum: { eye: [x, lineY], targets: edgesInLine },
  };
  const { eye, targets } = layouts[method] ?? { eye: null, targets: [edgesInLine[1]] };

  return {
    eye,
    targets,
    backdrop: (
      <>
        <Text x={14} y={22} fontFamily={fonts.medium} fontSize={12} fill={colors.textMuted}>
          From above
        </Text>
        <Path d={createCrownPath([x, y], radiusX, radiusY, 16)} fill={colors.foliage} />
        <Path
          d={createCrownPath([x - 4, y - 5], radiusX * 0.68, radiusY * 0.68, 11)}
          fill={colors.foliageLight}
        />
        <Circle cx={x} cy={y} r={7} fill={colors.bark} />
        {eye ? (
          <>
            <Ellipse cx={eye[0]} cy={eye[1]} rx={6} ry={12} fill={colors.primary} />
            <Circle
              cx={eye[0]}
              cy={eye[1]}
              r={5.5}
              fill={colors.primary}
              stroke={colors.surface}
              strokeWidth={1.5}
            />
          </>
        ) : (
          <DimensionLine from={edgesInLine[0]} to={edgesInLine[1]} color={colors.primary} />
        )}
      </>
    ),
  };
}
