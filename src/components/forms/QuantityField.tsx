import type { ReactElement } from 'react';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { QuantityInput, type QuantityInputProps } from './QuantityInput';

type QuantityFieldProps = FieldTexts & Omit<QuantityInputProps, 'hasError'>;

export function QuantityField({
  label,
  hint,
  error,
  ...inputProps
}: QuantityFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <QuantityInput label={label} hasError={Boolean(error)} {...inputProps} />
    </FieldFrame>
  );
}
