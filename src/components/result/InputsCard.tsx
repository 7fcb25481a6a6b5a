import type { ReactElement } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ValueRow } from '@/components/ui/ValueRow';
import type { InputDescription } from '@/domain/assessment/describeInputs';

export function InputsCard({ inputs }: { inputs: InputDescription[] }): ReactElement {
  return (
    <ListCard>
      {inputs.map((input) => (
        <ValueRow key={input.label} {...input} />
      ))}
    </ListCard>
  );
}
