import type { ReactElement } from 'react';

import type { Quantity } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { NumberInput, type NumberInputProps } from './NumberInput';

export interface QuantityInputProps extends Omit<NumberInputProps, 'unitSymbol'> {
  quantity: Quantity;
}

/** A NumberInput in the user's units. `value` and `onChange` use the quantity's stored unit. */
export function QuantityInput({
  quantity,
  value,
  onChange,
  ...inputProps
}: QuantityInputProps): ReactElement {
  const units = useUnits();
  const unit = units.getUnit(quantity);
  return (
    <NumberInput
      unitSymbol={unit.symbol}
      maxDecimalCount={unit.decimalCount + 1}
      value={value === null ? null : units.convertToDisplay(quantity, value)}
      onChange={(displayValue) =>
        onChange(displayValue === null ? null : units.convertToStored(quantity, displayValue))
      }
      {...inputProps}
    />
  );
}
