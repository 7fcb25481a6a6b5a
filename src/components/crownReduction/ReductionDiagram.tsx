import type { ReactElement } from 'react';
import { Ellipse, Line } from 'react-native-svg';

import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { TreeFigure } from '@/components/illustrations/TreeFigure';
import type { Size } from '@/components/ui/MeasuredView';
import { colors, tones } from '@/constants/theme';
import type { ReductionEffect } from '@/domain/statics/crownReduction';
import { describeReduction } from '@/domain/statics/describeReduction';
import type { Crown } from '@/domain/statics/types';
import { computeLoadHeight } from '@/domain/statics/windLoad';
import { useUnits } from '@/hooks/useUnits';

const MARGIN = 16;

interface ReductionDiagramProps {
  measuredCrown: Crown;
  effect: ReductionEffect;
  height: number;
}

/** Draws the reduced tree to scale inside the dashed outline of its measured crown. */
export function ReductionDiagram({
  measuredCrown,
  effect,
  height,
}: ReductionDiagramProps): ReactElement {
  const units = useUnits();
  const { crown, reduction } = effect;

  function renderDrawing({ width }: Size): ReactElement {
    const centerX = width / 2;
    const groundY = height - MARGIN;
    const pointsPerMetre = Math.min(
      (groundY - MARGIN) / measuredCrown.heightM,
      (width - 2 * MARGIN) / measuredCrown.crownWidthM,
    );
    return (
      <>
        <Ellipse
          cx={centerX}
          cy={groundY - computeLoadHeight(measuredCrown) * pointsPerMetre}
          rx={(measuredCrown.crownWidthM / 2) * pointsPerMetre}
          ry={((measuredCrown.heightM - measuredCrown.crownBaseM) / 2) * pointsPerMetre}
          fill={tones.monitor.tint}
          stroke={tones.monitor.text}
          strokeWidth={1.5}
          strokeDasharray="5 5"
        />
        <TreeFigure
          x={centerX}
          groundY={groundY}
          height={crown.heightM * pointsPerMetre}
          crownBase={crown.crownBaseM * pointsPerMetre}
          crownWidth={crown.crownWidthM * pointsPerMetre}
          trunkWidth={height * 0.045}
        />
        <Line
          x1={2 * MARGIN}
          x2={width - 2 * MARGIN}
          y1={groundY}
          y2={groundY}
          stroke={colors.primary}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <DiagramLabel
          x={width - 10}
          y={24}
          anchor="end"
          text={`Height ${units.formatQuantity('length', -reduction.heightReductionM)}`}
        />
        <DiagramLabel
          x={10}
          y={groundY - 24}
          anchor="start"
          text={`Width ${units.formatQuantity('length', -reduction.widthReductionM)}`}
        />
      </>
    );
  }

  return (
    <DiagramCard summary={`The crown with ${describeReduction(reduction, units)}`} height={height}>
      {renderDrawing}
    </DiagramCard>
  );
}
