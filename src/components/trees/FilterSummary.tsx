import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { describeCriteria, describeExtraCriteria } from '@/domain/inventory/treeFilter';
import { formatCount, formatNumber } from '@/domain/numbers';
import { useTreeListOptions } from '@/hooks/useTreeListOptions';

interface FilterSummaryProps {
  matchCount: number;
  treeCount: number;
  /** Also names the search text and the status. */
  namesEveryCriterion?: boolean;
}

/** Names the filters in use, so that no tree is hidden unnoticed. */
export function FilterSummary({
  matchCount,
  treeCount,
  namesEveryCriterion = false,
}: FilterSummaryProps): ReactElement | null {
  const { filter, clearFilter } = useTreeListOptions();
  const criteria = namesEveryCriterion ? describeCriteria(filter) : describeExtraCriteria(filter);
  if (criteria.length === 0) return null;
  return (
    <Banner
      tone="primary"
      icon="filter-variant"
      message={`${formatNumber(matchCount)} of ${formatCount(treeCount, 'tree')}`}
      detail={criteria.join(' · ')}
      action={{ label: 'Clear', accessibilityLabel: 'Clear filters', onPress: clearFilter }}
    />
  );
}
