import { type ReactElement, useState } from 'react';

import { NumberField } from '@/components/forms/NumberField';
import { QuantityField } from '@/components/forms/QuantityField';
import { Button } from '@/components/ui/Button';
import type { InstrumentReading } from '@/domain/instruments/reading';
import { findTypedValueError, type TypedField } from '@/domain/instruments/routines/typedFields';

interface TypedReadingFormProps {
  fields: TypedField[];
  onSubmit: (reading: InstrumentReading) => void;
}

export function TypedReadingForm({ fields, onSubmit }: TypedReadingFormProps): ReactElement {
  const [values, setValues] = useState(() =>
    Object.fromEntries(fields.map(({ name, initialValue = null }) => [name, initialValue])),
  );
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const getValue = ({ name, factor = 1 }: TypedField): number => (values[name] ?? NaN) / factor;
  const getError = (field: TypedField): string | undefined =>
    findTypedValueError(field.name, getValue(field));

  function submitReading(): void {
    setHasSubmitted(true);
    if (fields.some(getError)) return;
    onSubmit(Object.fromEntries(fields.map((field) => [field.name, getValue(field)])));
  }

  return (
    <>
      {fields.map((field) => {
        const { name, label, hint, quantity } = field;
        const fieldProps = {
          label,
          hint,
          value: values[name],
          error: hasSubmitted ? getError(field) : undefined,
          onChange: (value: number | null) => setValues({ ...values, [name]: value }),
        };
        return quantity === 'angle' ? (
          <NumberField
            key={name}
            {...fieldProps}
            unitSymbol="°"
            isSigned={name === 'inclinationDeg'}
          />
        ) : (
          <QuantityField key={name} {...fieldProps} quantity={quantity} />
        );
      })}
      <Button label="Add reading" icon="check" onPress={submitReading} />
    </>
  );
}
