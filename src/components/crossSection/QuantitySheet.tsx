import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import type { Quantity } from '@/domain/units';

import { FormQuantityField } from './FormQuantityField';

interface QuantityFormProps {
  label: string;
  hint?: string;
  quantity: Quantity;
  initialValue: number | null;
  findError: (value: number) => string | undefined;
  onSave: (value: number) => void;
}

/** A sheet that edits one number and closes when it is saved. */
export function QuantitySheet({
  title,
  isOpen,
  onClose,
  onSave,
  ...formProps
}: Omit<SheetProps, 'children'> & QuantityFormProps): ReactElement {
  function saveAndClose(value: number): void {
    onSave(value);
    onClose();
  }
  return (
    <Sheet title={title} isOpen={isOpen} onClose={onClose}>
      <QuantityForm {...formProps} onSave={saveAndClose} />
    </Sheet>
  );
}

function QuantityForm({ initialValue, onSave, ...fieldProps }: QuantityFormProps): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { value: initialValue } });
  const submit = handleSubmit(({ value }) => value !== null && onSave(value));
  return (
    <>
      <FormQuantityField control={control} name="value" {...fieldProps} />
      <Button label="Save" onPress={submit} />
    </>
  );
}
