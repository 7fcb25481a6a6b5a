import type { ReactElement } from 'react';

import type { ResultProps } from '@/components/result/resultProps';
import { Banner } from '@/components/ui/Banner';
import { describeStrengthChange } from '@/domain/history/describeStrengthChange';
import { useDefaultWoodStrength } from '@/hooks/useDefaultWoodStrength';
import { useUnits } from '@/hooks/useUnits';

export function StrengthChangeBanner({ tree, assessment }: ResultProps): ReactElement | null {
  const units = useUnits();
  const { woodStrengthMPa } = useDefaultWoodStrength(tree);
  const description = describeStrengthChange(assessment, woodStrengthMPa, units);
  if (!description) return null;
  return (
    <Banner
      tone={woodStrengthMPa < assessment.woodStrengthMPa ? 'critical' : 'monitor'}
      message="Wood strength is out of date"
      detail={description}
    />
  );
}
