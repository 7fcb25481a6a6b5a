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
import type { Size } from '@/components/ui/MeasuredView';
import { colors, tones } from '@/constants/theme';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import type { Point } from '@/domain/geometry/types';
import { formatNumber } from '@/domain/numbers';
import { computeSafetyFactorAtWind, HURRICANE_WIND_SPEED } from '@/domain/statics/safetyFactor';
import { formatSafetyFactor, getTreeStatus } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

const SEGMENT_COUNT = 60;
const MIN_FACTOR_AXIS_END = 3;

/** Each axis extends to this multiple of its largest marked value. */
const AXIS_MARGIN = 1.35;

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
  const maxFactor = Math.max(MIN_FACTOR_AXIS_END, safetyFactor * AXIS_MARGIN);
  const maxWind = Math.max(designWind, criticalWind, hurricaneWind) * AXIS_MARGIN;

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
        y1={scaleY(1)}
        y2={area.bottom}
        stroke={tones.critical.text}
        strokeWidth={1.5}
        strokeDasharray="3 3"
      />
      <ChartLine points={curve} />
      {safetyFactor > 0 && (
        <Circle cx={criticalX} cy={scaleY(1)} r={3.5} fill={tones.critical.text} />
      )}
      <ChartMarker {...designPoint} tone={getTreeStatus(safetyFactor)} />
      <ChartText
        x={designPoint.x + 7}
        y={designPoint.y - 13}
        anchor="start"
        text={formatSafetyFactor(safetyFactor)}
        variant="badge"
        color={colors.text}
      />
    </Svg>
  );
}
