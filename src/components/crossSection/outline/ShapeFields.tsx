import type { ReactElement } from 'react';
import { type UseFormReturn, useFormState, useWatch } from 'react-hook-form';

import { FormQuantityField } from '@/components/crossSection/FormQuantityField';
import { NumberField } from '@/components/forms/NumberField';
import { QuantityField } from '@/components/forms/QuantityField';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useUnits } from '@/hooks/useUnits';

import { findDiameterError, type OutlineFormValues } from './outlineFormValues';

interface ShapeFieldsProps {
  form: UseFormReturn<OutlineFormValues>;
}

/** Diameter and girth are one value, so typing either fills in the other. */
export function CircleFields({ form: { control, setValue } }: ShapeFieldsProps): ReactElement {
  const units = useUnits();
  const diameterCm = useWatch({ control, name: 'diameterCm' });
  const { isSubmitted } = useFormState({ control });
  return (
    <ButtonRow>
      <FormQuantityField
        control={control}
        name="diameterCm"
        label="Diameter"
        quantity="diameter"
        findError={(value) => findDiameterError(value, units)}
      />
      <QuantityField
        label="Or girth"
        quantity="diameter"
        value={diameterCm && diameterCm * Math.PI}
        onChange={(girthCm) =>
          setValue('diameterCm', girthCm && girthCm / Math.PI, { shouldValidate: isSubmitted })
        }
      />
    </ButtonRow>
  );
}

export function EllipseFields({
  form: { control, getValues, setValue },
}: ShapeFieldsProps): ReactElement {
  const units = useUnits();
  const bearingDeg = useWatch({ control, name: 'bearingDeg' });
  const findError = (value: number): string | undefined => findDiameterError(value, units);

  function findNarrowestError(value: number): string | undefined {
    const isWider = value > (getValues('diameterCm') ?? Infinity);
    return isWider ? 'More than the widest' : findError(value);
  }

  return (
    <>
      <ButtonRow>
        <FormQuantityField
          control={control}
          name="diameterCm"
          label="Widest diameter"
          quantity="diameter"
          findError={findError}
        />
        <FormQuantityField
          control={control}
          name="narrowestDiameterCm"
          label="Narrowest diameter"
          quantity="diameter"
          findError={findNarrowestError}
        />
      </ButtonRow>
      <NumberField
        label="Bearing of the widest"
        hint="Optional. Without it the widest runs north to south."
        unitSymbol="°"
        value={bearingDeg}
        onChange={(value) => setValue('bearingDeg', value)}
      />
    </>
  );
}
