import type { ComponentProps, ReactElement } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { QuantityField } from '@/components/forms/QuantityField';

type FieldProps = Omit<ComponentProps<typeof QuantityField>, 'value' | 'onChange' | 'error'>;

interface FormQuantityFieldProps<Values extends FieldValues> extends FieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, number | null>;
  /** Returns the error message for an entered value, if it has one. */
  findError: (value: number) => string | undefined;
}

/** A required QuantityField bound to a react-hook-form field. */
export function FormQuantityField<Values extends FieldValues>({
  control,
  name,
  findError,
  ...fieldProps
}: FormQuantityFieldProps<Values>): ReactElement {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: (enteredValue) =>
        enteredValue === null ? 'Enter a number' : findError(enteredValue),
    },
  });
  return <QuantityField {...fieldProps} value={value} onChange={onChange} error={error?.message} />;
}
