import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { Tree } from '@/domain/records';
import { useUnits } from '@/hooks/useUnits';
import { useWoodStrengthReset } from '@/hooks/useWoodStrengthReset';

export function OutdatedStrengthBanner({ tree }: { tree: Tree }): ReactElement | null {
  const units = useUnits();
  const { defaultStrengthMPa, isOutdated, resetStrength } = useWoodStrengthReset(tree);
  if (!isOutdated) return null;
  return (
    <Banner
      tone="critical"
      message="Update the wood strength before you finalise"
      detail={`This tree’s species now gives ${units.formatQuantity('strength', defaultStrengthMPa)}.`}
      action={{
        label: 'Update',
        accessibilityLabel: 'Update the wood strength',
        onPress: resetStrength,
      }}
    />
  );
}
