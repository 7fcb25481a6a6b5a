import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Platform } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import {
  type CoordinateAxis,
  type Coordinates,
  parseCoordinatePair,
} from '@/domain/inventory/coordinates';
import type { TreeFormControl } from '@/hooks/useTreeForm';

// The decimal pad has no minus sign, which every position west of Greenwich needs.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

interface CoordinateFieldProps {
  control: TreeFormControl;
  axis: CoordinateAxis;
  label: string;
  /** Called when both coordinates are pasted into this field. */
  onPastePair: (position: Coordinates) => void;
}

export function CoordinateField({
  control,
  axis,
  label,
  onPastePair,
}: CoordinateFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: axis });

  function changeText(text: string): void {
    const isKeystroke = text.slice(0, -1) === value;
    const pastedPosition = isKeystroke ? null : parseCoordinatePair(text);
    if (pastedPosition) onPastePair(pastedPosition);
    else onChange(text);
  }

  return (
    <TextField
      ref={ref}
      label={label}
      keyboardType={SIGNED_KEYBOARD_TYPE}
      autoCorrect={false}
      value={value}
      error={error?.message}
      onChangeText={changeText}
    />
  );
}
