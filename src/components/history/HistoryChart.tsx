import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { ChartAxes } from '@/components/charts/ChartAxes';
import { ChartLine } from '@/components/charts/ChartLine';
import { ChartMarker } from '@/components/charts/ChartMarker';
import { ChartText } from '@/components/charts/ChartText';
import { getPlotArea } from '@/components/charts/plotArea';
import { StatusBands } from '@/components/charts/StatusBands';
import type { Size } from '@/components/ui/MeasuredView';
import { Touchable } from '@/components/ui/Touchable';
import { colors } from '@/constants/theme';
import { formatDate } from '@/domain/dates';
import type { HistoryMetric, HistoryPoint } from '@/domain/history/historySeries';
import type { Assessment } from '@/domain/records';
import { getTreeStatus } from '@/domain/treeStatus';

import { getTargetSize, layOutHistoryChart } from './historyChartLayout';

/** With less room than this for each point, the markers are drawn small. */
const MIN_POINT_SPACING = 16;

interface HistoryChartProps {
  series: HistoryPoint[];
  metric: HistoryMetric;
  size: Size;
  summary: string;
  onOpenAssessment: (assessment: Assessment) => void;
}

export function HistoryChart({
  series,
  metric,
  size,
  summary,
  onOpenAssessment,
}: HistoryChartProps): ReactElement {
  const area = getPlotArea(size);
  const { points, labels, xTicks, yTicks, scaleY } = layOutHistoryChart(series, metric, area);
  const isSafetyFactor = metric === 'safetyFactor';
  const isDense = (area.right - area.left) / points.length < MIN_POINT_SPACING;
  const gridPath = yTicks.map(({ position }) => `M${area.left} ${position}H${area.right}`).join('');

  return (
    <>
      <View accessible role="img" aria-label={summary}>
        <Svg {...size}>
          {isSafetyFactor ? (
            <StatusBands area={area} scaleY={scaleY} />
          ) : (
            <Path d={gridPath} stroke={colors.border} />
          )}
          <ChartAxes area={area} xTicks={xTicks} yTicks={yTicks} />
          <ChartLine points={points.map(({ x, y }) => [x, y])} />
          <G>
            {points.map(({ assessment, value, x, y }) => (
              <ChartMarker
                key={assessment.id}
                x={x}
                y={y}
                tone={isSafetyFactor ? getTreeStatus(value) : 'primary'}
                isSmall={isDense}
              />
            ))}
          </G>
          {labels.map(({ point, x, y }) => (
            <ChartText
              key={point.assessment.id}
              text={point.text}
              x={x}
              y={y}
              variant="badge"
              color={colors.text}
            />
          ))}
        </Svg>
      </View>
      {points.map((point) => {
        const { assessment, text, date, x, y } = point;
        const side = getTargetSize(point, points);
        return (
          <Touchable
            key={assessment.id}
            aria-label={`Chart point: ${text} on ${formatDate(date.toISOString())}`}
            onPress={() => onOpenAssessment(assessment)}
            style={[
              styles.target,
              { left: x - side / 2, top: y - side / 2, width: side, height: side },
            ]}
          />
        );
      })}
    </>
  );
}

const styles = StyleSheet.create({
  target: { position: 'absolute' },
});
