import { range } from 'd3-array';
import type { ReactElement } from 'react';
import { Ellipse, G, Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

/** The radius of each lobe as a fraction of the foliage's radius. */
const LOBE_FRACTION = 0.27;

interface FoliageProps {
  centerX: number;
  centerY: number;
  radiusX: number;
  radiusY: number;
  lobeCount: number;
  color: string;
}

function Foliage({
  centerX,
  centerY,
  radiusX,
  radiusY,
  lobeCount,
  color,
}: FoliageProps): ReactElement {
  const coreRadiusX = radiusX * (1 - LOBE_FRACTION);
  const coreRadiusY = radiusY * (1 - LOBE_FRACTION);
  return (
    <G fill={color}>
      <Ellipse cx={centerX} cy={centerY} rx={coreRadiusX} ry={coreRadiusY} />
      {range(lobeCount).map((lobeIndex) => {
        const angleRad = (2 * Math.PI * lobeIndex) / lobeCount;
        return (
          <Ellipse
            key={lobeIndex}
            cx={centerX + coreRadiusX * Math.sin(angleRad)}
            cy={centerY - coreRadiusY * Math.cos(angleRad)}
            rx={radiusX * LOBE_FRACTION}
            ry={radiusY * LOBE_FRACTION}
          />
        );
      })}
    </G>
  );
}

/** Positions and sizes in SVG points. `height` and `crownBase` are measured up from `groundY`. */
interface TreeFigureProps {
  x: number;
  groundY: number;
  height: number;
  crownBase: number;
  crownWidth: number;
  trunkWidth?: number;
  opacity?: number;
}

/** A broadleaf tree in side view, for use inside an Svg. */
export function TreeFigure({
  x,
  groundY,
  height,
  crownBase,
  crownWidth,
  trunkWidth,
  opacity,
}: TreeFigureProps): ReactElement {
  const radiusX = crownWidth / 2;
  const radiusY = (height - crownBase) / 2;
  const centerY = groundY - crownBase - radiusY;
  const trunkRadius = (trunkWidth ?? height * 0.055) / 2;
  const flareY = groundY - height * 0.08;
  const tipY = centerY - radiusY * 0.35;

  const trunkPath = `M${x - trunkRadius * 1.6} ${groundY}
    Q${x - trunkRadius} ${groundY - trunkRadius} ${x - trunkRadius} ${flareY}
    L${x - trunkRadius * 0.15} ${tipY} H${x + trunkRadius * 0.15} L${x + trunkRadius} ${flareY}
    Q${x + trunkRadius} ${groundY - trunkRadius} ${x + trunkRadius * 1.6} ${groundY} Z`;
  const limbsPath = `M${x} ${centerY + radiusY * 0.68}
    q${-radiusX * 0.36} ${-radiusY * 0.2} ${-radiusX * 0.45} ${-radiusY * 0.62}
    M${x} ${centerY + radiusY * 0.55}
    q${radiusX * 0.34} ${-radiusY * 0.2} ${radiusX * 0.44} ${-radiusY * 0.65}`;

  return (
    <G opacity={opacity}>
      <Foliage
        centerX={x}
        centerY={centerY}
        radiusX={radiusX}
        radiusY={radiusY}
        lobeCount={14}
        color={colors.foliage}
      />
      <Foliage
        centerX={x - radiusX * 0.08}
        centerY={centerY - radiusY * 0.14}
        radiusX={radiusX * 0.74}
        radiusY={radiusY * 0.74}
        lobeCount={10}
        color={colors.foliageLight}
      />
      <Path d={trunkPath} fill={colors.bark} />
      <Path
        d={limbsPath}
        fill="none"
        stroke={colors.bark}
        strokeWidth={trunkRadius * 0.6}
        strokeLinecap="round"
      />
    </G>
  );
}
