import { type StaticScreenProps, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useState } from 'react';

import { describeDoubt } from '@/components/measurements/guided/describeDoubt';
import { EquipmentPicker } from '@/components/measurements/guided/EquipmentPicker';
import { PairedLaserInput } from '@/components/measurements/guided/PairedLaserInput';
import { ReadingSheet } from '@/components/measurements/guided/ReadingSheet';
import { RejectionBanner } from '@/components/measurements/guided/RejectionBanner';
import { SessionBody } from '@/components/measurements/guided/SessionBody';
import { SessionFooter } from '@/components/measurements/guided/SessionFooter';
import { SessionHeader } from '@/components/measurements/guided/SessionHeader';
import { StepSight } from '@/components/measurements/guided/StepSight';
import { Screen } from '@/components/ui/Screen';
import type { InstrumentReading } from '@/domain/instruments/reading';
import type { InputMode } from '@/domain/instruments/routines/equipment';
import { listObservations } from '@/domain/instruments/routines/session';
import { isBlocking } from '@/domain/instruments/routines/stageResult';
import type { RoutineSession } from '@/domain/instruments/routines/stages';
import { useEquipment } from '@/hooks/useEquipment';
import { useFeedback } from '@/hooks/useFeedback';
import { useGuidedSession } from '@/hooks/useGuidedSession';
import { useInstrumentReadings } from '@/hooks/useInstrumentReadings';
import { useMeasurementActions } from '@/hooks/useMeasurementActions';
import { useRangeFinder } from '@/hooks/useRangeFinder';
import { useRoutineAutosave } from '@/hooks/useRoutineAutosave';
import { useUnits } from '@/hooks/useUnits';
import { useUnsavedEditGuard } from '@/hooks/useUnsavedEditGuard';

type GuidedMeasurementProps = StaticScreenProps<{ initialSession: RoutineSession }>;

export function GuidedMeasurementScreen({ route }: GuidedMeasurementProps): ReactElement {
  const { initialSession } = route.params;
  const navigation = useNavigation();
  const units = useUnits();
  const { requestConfirmation } = useFeedback();
  const { submitStages } = useMeasurementActions();
  const rangeFinder = useRangeFinder();
  const { equipment, options, selectKind, borrowPhoneAngle } = useEquipment(
    rangeFinder.instrument,
    initialSession,
  );
  const guided = useGuidedSession(initialSession, equipment);
  const { session, stages, position, inputMode, usableStages, addReading } = guided;
  const [openInput, setOpenInput] = useState<InputMode | null>(null);
  const isSighting = openInput === 'clinometer';
  const { removeSavedRoutine } = useRoutineAutosave(session);

  // A routine can run for minutes without a touch, and a locked phone receives no readings.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  usePreventRemove(isSighting, () => setOpenInput(null));
  const { allowNavigation } = useUnsavedEditGuard(
    listObservations(session).length > 0 && !isSighting,
    removeSavedRoutine,
  );
  useInstrumentReadings((reading) => {
    if (inputMode === 'laser' && !openInput) addReading(reading, inputMode);
  });

  function finishInput(reading: InstrumentReading): void {
    if (openInput) addReading(reading, openInput);
    setOpenInput(null);
  }

  async function saveResults(): Promise<void> {
    for (const { doubt, stage } of guided.doubts.filter((entry) => !isBlocking(entry.doubt))) {
      const { message, detail } = describeDoubt(doubt, stage, units);
      const question = {
        title: message,
        message: detail,
        confirmLabel: 'Use it',
        cancelLabel: 'Go back',
      };
      if (!(await requestConfirmation(question))) return;
    }
    submitStages(usableStages);
    removeSavedRoutine();
    allowNavigation();
    navigation.goBack();
  }

  if (isSighting && position) {
    return (
      <StepSight
        position={position}
        onCapture={(inclinationDeg) => finishInput({ inclinationDeg })}
      />
    );
  }

  return (
    <Screen
      header={<SessionHeader guided={guided} rangeFinder={rangeFinder} />}
      footer={
        <SessionFooter
          stageCount={stages.length}
          usableStages={usableStages}
          inputMode={inputMode}
          onStartInput={() => setOpenInput(inputMode)}
          onUse={() => void saveResults()}
        />
      }
    >
      <SessionBody guided={guided} rangeFinder={rangeFinder} onType={() => setOpenInput('typed')}>
        {session.rejection && (
          <RejectionBanner rejection={session.rejection} onBorrowPhoneAngle={borrowPhoneAngle} />
        )}
        {inputMode === 'laserWithPhoneAngle' && !openInput && (
          <PairedLaserInput onReading={(reading) => addReading(reading, inputMode)} />
        )}
      </SessionBody>
      {session.measurands[0] !== 'dbhCm' && (
        <EquipmentPicker equipment={equipment} options={options} onSelect={selectKind} />
      )}
      {openInput && position && (
        <ReadingSheet
          position={position}
          onReading={finishInput}
          onClose={() => setOpenInput(null)}
        />
      )}
    </Screen>
  );
}
