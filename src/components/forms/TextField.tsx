import type { ReactElement } from 'react';

import { FieldFrame, type FieldTexts } from './FieldFrame';
import { InputBox, type InputBoxProps } from './InputBox';

export type TextFieldProps = FieldTexts & Omit<InputBoxProps, 'hasError'>;

export function TextField({ label, hint, error, ...inputProps }: TextFieldProps): ReactElement {
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox label={label} hasError={Boolean(error)} {...inputProps} />
    </FieldFrame>
  );
}
