import { type ReactElement, useState } from 'react';

import { QuantityField } from '@/components/forms/QuantityField';
import { TextField } from '@/components/forms/TextField';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { findTypedValueError } from '@/domain/instruments/routines/typedFields';
import { editDistance } from '@/domain/measurements/createMeasurement';
import type { Measurement } from '@/domain/records';

import { MeasurementFacts } from './MeasurementFacts';

const MAX_NOTE_LENGTH = 60;

interface DistanceFormProps {
  distance: Measurement;
  onSave: (distance: Measurement) => void;
  onRemove: () => void;
}

export function DistanceForm({ distance, onSave, onRemove }: DistanceFormProps): ReactElement {
  const [note, setNote] = useState(distance.note);
  const [value, setValue] = useState<number | null>(distance.value);
  const error = findTypedValueError('horizontalDistanceM', value);

  function saveEdits(): void {
    if (value === null || error) return;
    onSave(
      editDistance(distance, { note: note.trim(), value, measuredAt: new Date().toISOString() }),
    );
  }

  return (
    <>
      <QuantityField
        label="Distance"
        quantity="length"
        value={value}
        onChange={setValue}
        error={error}
      />
      <TextField
        label="Measured to"
        placeholder="Footpath, road, building"
        maxLength={MAX_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
      />
      <MeasurementFacts measurement={distance} />
      <ButtonRow>
        <Button label="Remove" variant="outline" onPress={onRemove} />
        <Button label="Save" onPress={saveEdits} />
      </ButtonRow>
    </>
  );
}
