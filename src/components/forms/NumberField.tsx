import type { ReactElement } from 'react';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { NumberInput, type NumberInputProps } from './NumberInput';

type NumberFieldProps = FieldTexts & Omit<NumberInputProps, 'hasError'>;

export function NumberField({ label, hint, error, ...inputProps }: NumberFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <NumberInput label={label} hasError={Boolean(error)} {...inputProps} />
    </FieldFrame>
  );
}
