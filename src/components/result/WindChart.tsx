import { range } from 'd3-array';
import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/ChartAxes';
import { ChartLine } from '@/components/charts/ChartLine';
import { ChartMarker } from '@/components/charts/ChartMarker';
import { ChartText } from '@/components/charts/ChartText';
import { getPlotArea } from '@/components/charts/plotArea';
import { StatusBands } from '@/components/charts/StatusBands';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import type { Size } from '@/components/ui/MeasuredView';
import { tones } from '@/constants/theme';
import { formatWindSpeed } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { Point } from '@/domain/geometry/types';
import { formatNumber } from '@/domain/numbers';
import { computeSafetyFactorAtWind, HURRICANE_WIND_SPEED } from '@/domain/statics/safetyFactor';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

const SEGMENT_COUNT = 60;
const MIN_FACTOR_AXIS_END = 3;

/** These leave room for the labels above and to the right of the marked points. */
const FACTOR_AXIS_MARGIN = 1.3;
const DESIGN_WIND_MARGIN = 1.8;
const CRITICAL_WIND_MARGIN = 1.55;

interface WindChartProps {
  assessment: AssessmentWithResult;
  size: Size;
}

/** Plots the safety factor against wind speed, and marks the design and critical winds. */
export function WindChart({ assessment, size }: WindChartProps): ReactElement {
  const units = useUnits();
  const { safetyFactor } = assessment;
  const [designWind, criticalWind, hurricaneWind] = [
    assessment.windSpeed,
    assessment.result.criticalWindSpeed,
    HURRICANE_WIND_SPEED,
  ].map((windSpeed) => units.convertToDisplay('windSpeed', windSpeed));
  const maxFactor = Math.max(MIN_FACTOR_AXIS_END, safetyFactor * FACTOR_AXIS_MARGIN);
  const maxWind = Math.max(
    designWind * DESIGN_WIND_MARGIN,
    criticalWind * CRITICAL_WIND_MARGIN,
    hurricaneWind,
  );

  const area = getPlotArea(size);
  const scaleX = scaleLinear([0, maxWind], [area.left, area.right]);
  const scaleY = scaleLinear([0, maxFactor], [area.bottom, area.top]);
  // The curve enters through the top of the chart.
  const minWind = Math.max(1, criticalWind / Math.sqrt(maxFactor));
  const curve = range(SEGMENT_COUNT + 1)
    .map(scaleLinear([0, SEGMENT_COUNT], [minWind, maxWind]))
    .map((wind): Point => [scaleX(wind), scaleY(computeSafetyFactorAtWind(criticalWind, wind))]);
  const designPoint = { x: scaleX(designWind), y: scaleY(safetyFactor) };
  const criticalX = scaleX(criticalWind);

  return (
    <Svg {...size}>
      <StatusBands area={area} scaleY={scaleY} />
      <ChartAxes
        area={area}
        xTicks={scaleX
          .ticks(5)
          .map((wind) => ({ position: scaleX(wind), label: formatNumber(wind) }))}
        yTicks={scaleY
          .ticks(4)
          .map((factor) => ({ position: scaleY(factor), label: String(factor) }))}
      />
      <Line
        x1={criticalX}
        x2={criticalX}
        y1={area.top}
        y2={area.bottom}
        stroke={tones.critical.fill}
        strokeDasharray="3 4"
        opacity={0.6}
      />
      <ChartText
        x={criticalX + 6}
        y={area.top + 12}
        anchor="start"
        text="Critical wind"
        variant="badge"
        color={tones.critical.text}
      />
      <ChartLine points={curve} />
      {safetyFactor > 0 && (
        <Circle cx={criticalX} cy={scaleY(1)} r={3.5} fill={tones.critical.text} />
      )}
      <ChartMarker {...designPoint} tone={getTreeStatus(safetyFactor)} />
      <DiagramLabel
        x={designPoint.x + 4}
        y={designPoint.y - 19}
        anchor="start"
        text={`${formatSafetyFactor(safetyFactor)} at ${formatWindSpeed(assessment.windSpeed, units)}`}
      />
    </Svg>
  );
}
