import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/ui/IconButton';

import { FormTextField, type FormTextFieldProps } from './FormTextField';

export function PasswordField<Values extends FieldValues, Output>(
  props: FormTextFieldProps<Values, Output>,
): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      icon="lock-outline"
      autoCapitalize="none"
      autoCorrect={false}
      secureTextEntry={!isVisible}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={`${isVisible ? 'Hide' : 'Show'} ${props.label.toLowerCase()}`}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
