import type { ReactElement } from 'react';

import { StatCard } from '@/components/ui/StatCard';
import { computeRepeatValues, type FinishedStage } from '@/domain/instruments/routines/stageResult';
import { formatMeasurand } from '@/domain/measurements/describeMeasurement';
import { useUnits } from '@/hooks/useUnits';

const MAX_SHOWN_COUNT = 3;

/** The result of each of the latest repeats of the last step, and the one that counts. */
export function RepeatedReadings({ stage }: { stage: FinishedStage }): ReactElement | null {
  const units = useUnits();
  const values = computeRepeatValues(stage, stage.steps[stage.steps.length - 1]);
  if (values.length < 2) return null;

  const formatValue = (value: number): string => formatMeasurand(stage.measurand, value, units);
  const repeats = values.map((value, index) => ({
    label: `Reading ${index + 1}`,
    value: formatValue(value),
  }));
  const result = {
    label: stage.routine.usesHighest ? 'Highest' : 'Median',
    value: formatValue(stage.estimate.value),
  };
  return <StatCard stats={[...repeats.slice(-MAX_SHOWN_COUNT), result]} />;
}
