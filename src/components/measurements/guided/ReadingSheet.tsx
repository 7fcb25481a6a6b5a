import type { ReactElement } from 'react';

import { Sheet } from '@/components/ui/Sheet';
import type { Position } from '@/domain/instruments/routines/stages';
import { TYPED_FIELDS } from '@/domain/instruments/routines/typedFields';
import type { ReadingListener } from '@/services/instruments/drivers/instrumentDriver';

import { getStepTitle } from './describeStep';
import { PressureSampler } from './PressureSampler';
import { TypedReadingForm } from './TypedReadingForm';

interface ReadingSheetProps {
  position: Position;
  onReading: ReadingListener;
  onClose: () => void;
}

/** Takes one reading for the active step, from a pressure sensor or from the keypad. */
export function ReadingSheet({ position, onReading, onClose }: ReadingSheetProps): ReactElement {
  const { stage, step } = position;
  return (
    <Sheet title={getStepTitle(step)} isOpen onClose={onClose}>
      {step.readingKind === 'pressure' ? (
        <PressureSampler isPhoneSensor={stage.equipment.kind === 'phone'} onReading={onReading} />
      ) : (
        <TypedReadingForm fields={TYPED_FIELDS[step.readingKind]} onSubmit={onReading} />
      )}
    </Sheet>
  );
}
