import { range } from 'd3-array';
import type { PropsWithChildren, ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';

import { BarkLayer } from '@/components/crossSection/layers/BarkLayer';
import { DecayLayer } from '@/components/crossSection/layers/DecayLayer';
import { WoodLayer } from '@/components/crossSection/layers/WoodLayer';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { TreeFigure } from '@/components/illustrations/TreeFigure';
import { DimensionLine } from '@/components/measurements/DimensionLine';
import { Ground } from '@/components/measurements/scenes/Ground';
import { colors, tones } from '@/constants/theme';
import { projectPoint, type Viewport } from '@/domain/crossSection/viewport';
import { createEllipse } from '@/domain/geometry/shapes';
import type { Polygon } from '@/domain/geometry/types';

import { ILLUSTRATION_HEIGHT, type IllustrationProps } from './guide';

const TREE = { groundY: ILLUSTRATION_HEIGHT - 22, height: 148, crownBase: 44, crownWidth: 112 };
const LOAD_Y = TREE.groundY - (TREE.height + TREE.crownBase) / 2;
const VERTICES_PER_SENSOR = 8;

/** A trunk with five buttresses and a mean radius of 1. */
const FLUTED_OUTLINE: Polygon = range(0, 2 * Math.PI, Math.PI / 40).map((angleRad) => {
  const radius = 1 + 0.12 * Math.cos(5 * angleRad) + 0.07 * Math.sin(2 * angleRad);
  return [radius * Math.cos(angleRad), radius * Math.sin(angleRad)];
});

function Trunk({ viewport }: { viewport: Viewport }): ReactElement {
  return (
    <>
      <WoodLayer outline={FLUTED_OUTLINE} viewport={viewport} hasGrowthRings />
      <BarkLayer outline={FLUTED_OUTLINE} viewport={viewport} />
    </>
  );
}

export function ScanWalkIllustration({ size }: IllustrationProps): ReactElement {
  const [x, y, radius] = [size.width / 2, size.height / 2, 74];
  return (
    <>
      <Path
        d={`M${x - radius} ${y}L${x} ${y - 32}V${y + 32}Z`}
        fill={colors.accent}
        fillOpacity={0.3}
      />
      <Trunk viewport={{ ...size, centerM: [0, 0], scale: 27 }} />
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2}
        strokeDasharray="5 6"
      />
      <Path
        d={`M${x - 6} ${y + radius - 7}l14 7l-14 7ZM${x + 6} ${y - radius - 7}l-14 7l14 7Z`}
        fill={colors.primary}
      />
      <Rect x={x - radius - 4} y={y - 14} width={8} height={28} rx={3} fill={colors.primary} />
    </>
  );
}

export function OutlineIllustration({ size }: IllustrationProps): ReactElement {
  const [x, y, tapeRadius] = [size.width / 2, size.height / 2, 74];
  return (
    <>
      <Trunk viewport={{ ...size, centerM: [0, 0], scale: 64 }} />
      <Circle
        cx={x}
        cy={y}
        r={tapeRadius}
        fill="none"
        stroke={colors.textMuted}
        strokeWidth={1.5}
        strokeDasharray="5 5"
      />
      <DiagramLabel text="Circle" x={x + tapeRadius + 6} y={y} anchor="start" />
    </>
  );
}

export function TomogramIllustration({ size }: IllustrationProps): ReactElement {
  const viewport: Viewport = { ...size, centerM: [0, 0], scale: 66 };
  const sensors = FLUTED_OUTLINE.filter((_, index) => index % VERTICES_PER_SENSOR === 0).map(
    (vertex) => projectPoint(vertex, viewport),
  );
  return (
    <>
      <Trunk viewport={viewport} />
      <DecayLayer polygons={[createEllipse(0.42, 0.32, [-0.18, 0.12])]} viewport={viewport} />
      <Path
        d={sensors.map((sensor) => `M${sensors[0]}L${sensor}`).join('')}
        stroke={colors.primary}
        strokeOpacity={0.45}
      />
      {sensors.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={5}
          fill={colors.primary}
          stroke={colors.surface}
          strokeWidth={1.5}
        />
      ))}
    </>
  );
}

export function WindIllustration({
  size,
  children,
}: PropsWithChildren<IllustrationProps>): ReactElement {
  const x = size.width / 2;
  const arrows = [-30, 0, 30].map((offset) => `M${x - 132} ${LOAD_Y + offset}h60m-9 -7l9 7l-9 7`);
  return (
    <>
      <TreeFigure x={x} {...TREE} />
      <Ground size={size} leftY={TREE.groundY} />
      <Path
        d={arrows.join('')}
        fill="none"
        stroke={colors.primary}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      {children}
    </>
  );
}

export function LeverIllustration({ size }: IllustrationProps): ReactElement {
  const x = size.width / 2;
  const sectionY = TREE.groundY - 16;
  const leverX = x + 100;
  return (
    <WindIllustration size={size}>
      <Path
        d={`M${x - 16} ${sectionY}h32`}
        stroke={tones.critical.fill}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <DiagramLabel text="Section" x={x - 22} y={sectionY - 2} anchor="end" />
      <DimensionLine from={[leverX, sectionY]} to={[leverX, LOAD_Y]} />
      <DiagramLabel text="Lever" x={leverX} y={(sectionY + LOAD_Y) / 2} />
    </WindIllustration>
  );
}

export function ReductionIllustration({ size }: IllustrationProps): ReactElement {
  const x = size.width / 2;
  const reduced = { ...TREE, height: TREE.height - 26, crownWidth: TREE.crownWidth - 26 };
  const [topY, reducedTopY] = [TREE, reduced].map(({ groundY, height }) => groundY - height);
  return (
    <>
      <TreeFigure x={x} {...TREE} opacity={0.25} />
      <TreeFigure x={x} {...reduced} />
      <Ground size={size} leftY={TREE.groundY} />
      <DimensionLine from={[x + 62, topY]} to={[x + 62, reducedTopY]} />
      <DiagramLabel text="Removed" x={x + 74} y={(topY + reducedTopY) / 2} anchor="start" />
    </>
  );
}
