import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { DiagramCard } from '@/components/illustrations/DiagramCard';
import { createPlanScene } from '@/components/measurements/scenes/planScene';
import type { Scene } from '@/components/measurements/scenes/scene';
import { SceneDrawing } from '@/components/measurements/scenes/SceneDrawing';
import { createSideScene } from '@/components/measurements/scenes/sideScene';
import type { TargetState } from '@/components/measurements/scenes/TargetMarker';
import { createTrunkScene } from '@/components/measurements/scenes/trunkScene';
import type { Size } from '@/components/ui/MeasuredView';
import { hasReading, type Stage, type Step } from '@/domain/instruments/routines/stages';
import { TARGET_LABELS } from '@/domain/measurements/labels';
import { clampNumber } from '@/domain/numbers';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { describeLatestReading } from './describeStep';

const WINDOW_HEIGHT_FRACTION = 0.26;
const HEIGHT_RANGE = { min: 160, max: 260 };

function createScene(
  { measurand, routine, steps }: Stage,
  size: Size,
  units: UnitFormatter,
): Scene {
  if (measurand === 'dbhCm') return createTrunkScene(size, units);
  if (measurand === 'crownWidthXM' || measurand === 'crownWidthYM') {
    return createPlanScene(size, routine.method, measurand === 'crownWidthXM');
  }
  const baseShot = steps.find(({ target }) => target === 'base')?.observations[0];
  const targets = steps.map(({ target }) => target);
  return createSideScene(size, targets, {
    baseAngleDeg: baseShot?.reading.inclinationDeg,
    hasObserver: routine.method !== 'barometric',
  });
}

interface RoutineDiagramProps {
  stage: Stage;
  activeStep?: Step;
}

/** Shows the shots taken so far, and where to aim next. */
export function RoutineDiagram({ stage, activeStep }: RoutineDiagramProps): ReactElement {
  const units = useUnits();
  const preferredHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  const doneSteps = stage.steps.filter(hasReading);
  const labelledStep = doneSteps.at(-1);
  const progress = `${doneSteps.length} of ${stage.steps.length} readings taken.`;
  const summary = activeStep
    ? `${progress} Target: ${TARGET_LABELS[activeStep.target]}.`
    : progress;

  function getTargetState(step: Step): TargetState {
    if (step.key === activeStep?.key) return 'active';
    return hasReading(step) ? 'done' : 'waiting';
  }

  return (
    <DiagramCard
      summary={summary}
      height={clampNumber(preferredHeight, HEIGHT_RANGE.min, HEIGHT_RANGE.max)}
    >
      {(size) => (
        <SceneDrawing
          scene={createScene(stage, size, units)}
          states={stage.steps.map(getTargetState)}
          label={
            labelledStep && {
              text: describeLatestReading(labelledStep, units),
              targetIndex: labelledStep.index,
            }
          }
        />
      )}
    </DiagramCard>
  );
}
