import type { ReactElement } from 'react';
import { Line } from 'react-native-svg';

import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { DiagramLabel } from '@/components/illustrations/DiagramLabel';
import { TreeFigure } from '@/components/illustrations/TreeFigure';
import type { Size } from '@/components/ui/MeasuredView';
import { colors, type Tone, tones } from '@/constants/theme';
import { formatMeasurand } from '@/domain/measurements/describeMeasurement';
import { getDrawableValue, getDrawnDimensions } from '@/domain/measurements/drawnDimensions';
import {
  FIELD_NAMES,
  type FieldName,
  type FieldValues,
  MEASURANDS,
} from '@/domain/measurements/fields';
import { SHORT_LABELS } from '@/domain/measurements/labels';
import { clampNumber } from '@/domain/numbers';
import { useUnits } from '@/hooks/useUnits';

import { DimensionLine } from './DimensionLine';

const DIAGRAM_HEIGHT = 176;
const MARGINS = { top: 36, bottom: 14, side: 92 };
/** A trunk at true scale can be thinner than a line. */
const TRUNK_WIDTH_RANGE = { min: 5, max: 30 };
const CROWN_BASE_LINE_OFFSET = 58;

function TreeDrawing({ values, size }: { values: FieldValues; size: Size }): ReactElement {
  const units = useUnits();
  const { heightM, crownBaseM, crownWidthM, dbhM, widthField } = getDrawnDimensions(values);
  const groundY = size.height - MARGINS.bottom;
  const scale = Math.min(
    (groundY - MARGINS.top) / heightM,
    (size.width - 2 * MARGINS.side) / crownWidthM,
  );
  const x = size.width / 2;
  const topY = groundY - heightM * scale;
  const radius = (crownWidthM * scale) / 2;
  const heightLineX = x - Math.max(radius + 44, 92);
  const baseLineX = x + CROWN_BASE_LINE_OFFSET;
  const trunkWidth = clampNumber(dbhM * scale, TRUNK_WIDTH_RANGE.min, TRUNK_WIDTH_RANGE.max);

  const getLineColor = (field: FieldName): string | undefined =>
    values[field] === null ? tones.monitor.text : undefined;

  function getLabel(field: FieldName): { text: string; tone?: Tone } {
    const value = values[field];
    if (value === null) return { text: SHORT_LABELS[field], tone: 'monitor' };
    const text = formatMeasurand(field, value, units);
    return getDrawableValue(values, field) === null ? { text, tone: 'critical' } : { text };
  }

  return (
    <>
      <Line
        x1={24}
        x2={size.width - 24}
        y1={groundY}
        y2={groundY}
        stroke={colors.primary}
        strokeWidth={2}
      />
      <TreeFigure
        x={x}
        groundY={groundY}
        height={heightM * scale}
        crownBase={crownBaseM * scale}
        crownWidth={2 * radius}
        trunkWidth={trunkWidth}
        opacity={values.heightM === null ? 0.45 : 1}
      />
      <DimensionLine
        from={[heightLineX, groundY]}
        to={[heightLineX, topY]}
        color={getLineColor('heightM')}
      />
      <DimensionLine
        from={[x - radius, topY - 16]}
        to={[x + radius, topY - 16]}
        color={getLineColor(widthField)}
      />
      <DimensionLine
        from={[baseLineX, groundY]}
        to={[baseLineX, groundY - crownBaseM * scale]}
        color={getLineColor('crownBaseM')}
      />
      <DiagramLabel
        {...getLabel('heightM')}
        x={heightLineX}
        y={Math.min((groundY + topY) / 2, groundY - 44)}
      />
      <DiagramLabel {...getLabel(widthField)} x={x} y={topY - 16} />
      <DiagramLabel
        {...getLabel('crownBaseM')}
        x={baseLineX + 10}
        y={groundY - 17}
        anchor="start"
      />
      <DiagramLabel {...getLabel('dbhCm')} x={x - trunkWidth - 6} y={groundY - 17} anchor="end" />
    </>
  );
}

/** The tree in side view and to scale. A missing value is marked and drawn at a typical size. */
export function TreeDiagram({ values }: { values: FieldValues }): ReactElement {
  const units = useUnits();
  const descriptions = FIELD_NAMES.map((field) => {
    const value = values[field];
    const text = value === null ? 'not measured' : formatMeasurand(field, value, units);
    return `${MEASURANDS[field].label} ${text}`;
  });
  return (
    <DiagramCard summary={`Tree diagram. ${descriptions.join('. ')}.`} height={DIAGRAM_HEIGHT}>
      {(size) => <TreeDrawing values={values} size={size} />}
    </DiagramCard>
  );
}
