import type { ReactElement } from 'react';

import { QuantityField } from '@/components/forms/QuantityField';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import type { Tone } from '@/constants/theme';
import { WOOD_STRENGTH_BASIS_LABELS } from '@/domain/assessment/describeInputs';
import type { Assessment, Tree } from '@/domain/records';
import { useDraft } from '@/hooks/useDraft';
import { useSiteField } from '@/hooks/useSiteField';
import { useUnits } from '@/hooks/useUnits';
import { useWoodStrengthReset } from '@/hooks/useWoodStrengthReset';

const BASIS_APPEARANCES: Record<Assessment['woodStrengthBasis'], { tone: Tone; detail?: string }> =
  {
    species: { tone: 'stable', detail: '82% of the mean for green wood of this species.' },
    genus: {
      tone: 'primary',
      detail: 'This species has no figure, so its weakest relative stands in.',
    },
    fallback: { tone: 'monitor', detail: 'No figure was found for this name.' },
    override: { tone: 'unassessed' },
  };

export function WoodStrengthCard({ tree }: { tree: Tree }): ReactElement {
  const units = useUnits();
  const { assessment } = useDraft();
  const { defaultStrengthMPa, isDefault, resetStrength } = useWoodStrengthReset(tree);
  const field = useSiteField('woodStrengthMPa', { woodStrengthBasis: 'override' });
  const { tone, detail } = BASIS_APPEARANCES[assessment.woodStrengthBasis];
  const resetAction = {
    label: 'Reset',
    accessibilityLabel: 'Reset the wood strength',
    onPress: resetStrength,
  };
  return (
    <Card>
      <QuantityField
        label="Wood strength"
        quantity="strength"
        hint="Green wood in compression along the grain, not the modulus of rupture."
        {...field}
      />
      <Banner
        tone={tone}
        message={WOOD_STRENGTH_BASIS_LABELS[assessment.woodStrengthBasis]}
        detail={
          isDefault
            ? detail
            : `The default is ${units.formatQuantity('strength', defaultStrengthMPa)}.`
        }
        action={isDefault ? undefined : resetAction}
      />
    </Card>
  );
}
