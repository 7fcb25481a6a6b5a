import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useForm,
  useFormState,
  type Control,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import type { z } from 'zod';

import {
  describeAccountError,
  describeInvalidField,
  type FormProblem,
} from '@/services/accounts/accountMessages';

interface AccountFormOptions<Input, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: DefaultValues<Input>;
  onSubmit: (values: Output) => Promise<void>;
}

type ReturnKeyProps = Pick<TextInputProps, 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'>;

interface AccountForm<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  getValues: () => Input;
  /** Returns the props with which a field's return key moves to `nextFieldName`. */
  getNextKeyProps: (nextFieldName: Path<Input>) => ReturnKeyProps;
  submitForm: () => void;
  isSubmitting: boolean;
  /** A failure that belongs to no single field. */
  formProblem: FormProblem | null;
}

/** A form whose submission calls an account route, with the server's refusal shown inline. */
export function useAccountForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  onSubmit,
}: AccountFormOptions<Input, Output>): AccountForm<Input, Output> {
  const [formProblem, setFormProblem] = useState<FormProblem | null>(null);
  const { control, getValues, handleSubmit, setError, setFocus } = useForm<Input, unknown, Output>({
    defaultValues,
    resolver: zodResolver(schema, {
      error: ({ path, code }) => describeInvalidField(String(path?.[0]), code === 'too_big'),
    }),
  });
  const { isSubmitting } = useFormState({ control });

  const sendValues = handleSubmit(async (values) => {
    try {
      await onSubmit(values);
    } catch (error) {
      const { fieldName, ...problem } = describeAccountError(error);
      if (fieldName && fieldName in values) setError(fieldName as Path<Input>, problem);
      else setFormProblem(problem);
    }
  });

  function submitForm(): void {
    if (isSubmitting) return;
    setFormProblem(null);
    void sendValues();
  }

  function getNextKeyProps(nextFieldName: Path<Input>): ReturnKeyProps {
    return {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextFieldName),
    };
  }

  return { control, getValues, getNextKeyProps, submitForm, isSubmitting, formProblem };
}
