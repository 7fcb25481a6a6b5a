import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { formatPercent } from '@/domain/numbers';
import { MAX_ADVISABLE_FRACTION, type ReductionAdvice } from '@/domain/statics/crownReduction';
import { describeReduction, EXCESSIVE_REDUCTION_MESSAGE } from '@/domain/statics/describeReduction';
import { MIN_STABLE_SAFETY_FACTOR } from '@/domain/treeStatus';
import { useUnits } from '@/hooks/useUnits';

const HEAVY_PRUNING_DETAIL =
  'Many trees do not recover from losing so much. Consider staged pruning, support or moving the target.';

interface ReductionAdviceBannerProps {
  advice: ReductionAdvice;
  /** The reduction that the slider shows. */
  fraction: number;
}

export function ReductionAdviceBanner({
  advice,
  fraction,
}: ReductionAdviceBannerProps): ReactElement {
  const units = useUnits();
  if (advice.kind === 'urgent') {
    return (
      <Banner
        tone="critical"
        message="Not suggested for a tree marked urgent"
        detail="Pruning may not address the defect behind that priority."
      />
    );
  }
  if (advice.kind === 'excessive')
    return <Banner message={EXCESSIVE_REDUCTION_MESSAGE} detail={HEAVY_PRUNING_DETAIL} />;
  if (fraction > MAX_ADVISABLE_FRACTION) {
    return (
      <Banner
        message={`Over ${formatPercent(MAX_ADVISABLE_FRACTION)} is more than this tree needs`}
        detail="Many trees do not recover from losing so much."
      />
    );
  }
  if (advice.kind === 'sufficient') {
    return (
      <Banner
        tone="stable"
        message={`${formatPercent(advice.reduction.fraction)} is the least that reaches ${MIN_STABLE_SAFETY_FACTOR}`}
        detail={`That reduction takes ${describeReduction(advice.reduction, units)}.`}
      />
    );
  }
  return <Banner tone="stable" message="This tree is stable without pruning" />;
}
