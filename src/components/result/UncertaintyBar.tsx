import { scaleLinear } from 'd3-scale';
import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { ChartMarker } from '@/components/charts/ChartMarker';
import { ChartText } from '@/components/charts/ChartText';
import type { Size } from '@/components/ui/MeasuredView';
import { colors, radii, tones } from '@/constants/theme';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatNumber } from '@/domain/numbers';
import {
  getTreeStatus,
  MIN_MONITOR_SAFETY_FACTOR,
  MIN_STABLE_SAFETY_FACTOR,
} from '@/domain/treeStatus';

const BAR_HEIGHT = 24;
const LABEL_WIDTH = 22;
const MIN_AXIS_END = 2.5;
const AXIS_MARGIN = 1.1;

interface UncertaintyBarProps {
  assessment: AssessmentWithResult;
  size: Size;
}

/** Draws the safety factor with its error bar over the status bands. */
export function UncertaintyBar({ assessment, size }: UncertaintyBarProps): ReactElement {
  const { minSafetyFactor, maxSafetyFactor } = assessment.result.uncertainty;
  const scaleX = scaleLinear(
    [0, Math.max(MIN_AXIS_END, maxSafetyFactor * AXIS_MARGIN)],
    [radii.badge, size.width],
  );
  const monitorX = scaleX(MIN_MONITOR_SAFETY_FACTOR);
  const stableX = scaleX(MIN_STABLE_SAFETY_FACTOR);
  const centerY = BAR_HEIGHT / 2;
  const errorBarPath = `M${scaleX(minSafetyFactor)} ${centerY - 5}v10m0 -5H${scaleX(maxSafetyFactor)}m0 -5v10`;
  const labelY = BAR_HEIGHT + 11;
  return (
    <Svg {...size}>
      <Rect width={size.width} height={BAR_HEIGHT} rx={radii.badge} fill={tones.stable.tint} />
      <Rect width={stableX} height={BAR_HEIGHT} rx={radii.badge} fill={tones.critical.tint} />
      <Rect x={monitorX} width={stableX - monitorX} height={BAR_HEIGHT} fill={tones.monitor.tint} />
      <Path
        d={errorBarPath}
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
      />
      <ChartMarker
        x={scaleX(assessment.safetyFactor)}
        y={centerY}
        tone={getTreeStatus(assessment.safetyFactor)}
      />
      {stableX - monitorX >= LABEL_WIDTH && (
        <ChartText x={monitorX} y={labelY} text={formatNumber(MIN_MONITOR_SAFETY_FACTOR, 1)} />
      )}
      <ChartText x={stableX} y={labelY} text={formatNumber(MIN_STABLE_SAFETY_FACTOR, 1)} />
    </Svg>
  );
}
