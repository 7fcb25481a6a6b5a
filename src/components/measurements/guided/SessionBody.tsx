import { useNavigation } from '@react-navigation/native';
import { Fragment, type PropsWithChildren, type ReactElement } from 'react';

import { describeConnection } from '@/components/instruments/connectionStatus';
import { TreeDiagram } from '@/components/measurements/TreeDiagram';
import { Banner } from '@/components/ui/Banner';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { isLaserMode } from '@/domain/instruments/routines/equipment';
import { chooseMethod, swapLastSteps } from '@/domain/instruments/routines/session';
import { isBlocking, isFinished } from '@/domain/instruments/routines/stageResult';
import type { Stage, Step } from '@/domain/instruments/routines/stages';
import { MEASURANDS } from '@/domain/measurements/fields';
import type { GuidedSession } from '@/hooks/useGuidedSession';
import type { RangeFinderState } from '@/services/instruments/rangeFinderSource';

import { DoubtBanner } from './DoubtBanner';
import { RepeatedReadings } from './RepeatedReadings';
import { RoutineDiagram } from './RoutineDiagram';
import { StepList } from './StepList';
import { StepPrompt } from './StepPrompt';

/** Keeps a step that two stages share in the first of them only. */
function omitRepeatedSteps(stages: Stage[]): Stage[] {
  const allSteps = stages.flatMap(({ steps }) => steps);
  const isFirstUse = (step: Step): boolean => allSteps.find(({ key }) => key === step.key) === step;
  return stages.map((stage) => ({ ...stage, steps: stage.steps.filter(isFirstUse) }));
}

interface SessionBodyProps extends PropsWithChildren {
  guided: GuidedSession;
  rangeFinder: RangeFinderState;
  onType: () => void;
}

/** The routine in progress, then the finished ones. `children` go under the prompt. */
export function SessionBody({
  guided,
  rangeFinder,
  onType,
  children,
}: SessionBodyProps): ReactElement {
  const navigation = useNavigation();
  const { stages, position, inputMode, doubts, values, updateSession } = guided;
  const stage = stages.length === 1 ? stages[0] : position?.stage;
  const otherStages = stages.filter((other) => other !== stage && isFinished(other));
  const isBlocked = doubts.some((entry) => entry.stage === stage && isBlocking(entry.doubt));
  const isDisconnected =
    stage?.equipment.kind === 'instrument' && rangeFinder.connectionStatus !== 'connected';

  return (
    <>
      {stage && stage.offeredRoutines.length > 1 && (
        <SegmentedControl
          label="Method"
          options={stage.offeredRoutines.map(({ method, label }) => ({ value: method, label }))}
          value={stage.routine.method}
          onChange={(method) =>
            updateSession((session) => chooseMethod(session, stage.measurand, method))
          }
        />
      )}
      {stage ? (
        <RoutineDiagram stage={stage} activeStep={position?.step} />
      ) : (
        <TreeDiagram values={values} />
      )}
      {!isBlocked && (
        <StepPrompt
          position={position}
          triggerHint={
            isLaserMode(inputMode) ? rangeFinder.instrument?.driver.triggerHint : undefined
          }
        />
      )}
      {isDisconnected && (
        <Banner
          icon="bluetooth-off"
          message={describeConnection(rangeFinder).label}
          detail="Your readings are kept while Windfirm reconnects."
          action={{
            label: 'Check',
            accessibilityLabel: 'Check the instrument',
            onPress: () => navigation.navigate('Instruments'),
          }}
        />
      )}
      {children}
      {doubts.map((entry) => (
        <DoubtBanner
          key={`${entry.stage.measurand}/${entry.doubt}`}
          {...entry}
          onSwap={() => updateSession((session) => swapLastSteps(session, entry.stage))}
        />
      ))}
      {stage && <StepList steps={stage.steps} guided={guided} onType={onType} />}
      {stage && isFinished(stage) && <RepeatedReadings stage={stage} />}
      {omitRepeatedSteps(otherStages).map(({ measurand, steps }) => (
        <Fragment key={measurand}>
          <GroupHeading title={MEASURANDS[measurand].label} variant="muted" />
          <StepList steps={steps} guided={guided} onType={onType} />
        </Fragment>
      ))}
    </>
  );
}
