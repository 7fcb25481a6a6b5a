import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { compareMetrics } from '@/domain/history/compareMetrics';
import { describeMainCause } from '@/domain/history/describeMainCause';
import { findMainCause } from '@/domain/history/findMainCause';
import { matchSections } from '@/domain/history/matchSections';
import {
  describeSectionMethodChanges,
  describeSourceChanges,
} from '@/domain/history/methodChanges';
import { useUnits } from '@/hooks/useUnits';

import { MethodChanges } from './MethodChanges';
import { MetricTable } from './MetricTable';

const DIRECTION_APPEARANCES = {
  drop: { tone: 'monitor', icon: 'trending-down' },
  rise: { tone: 'stable', icon: 'trending-up' },
  none: { tone: 'unassessed', icon: 'trending-neutral' },
} as const;

interface ComparisonFindingsProps {
  earlier: AssessmentWithResult;
  later: AssessmentWithResult;
}

export function ComparisonFindings({ earlier, later }: ComparisonFindingsProps): ReactElement {
  const units = useUnits();
  const mainCause = findMainCause(earlier, later);
  const methodChanges = [
    ...describeSourceChanges(earlier, later),
    ...matchSections(earlier, later).flatMap((pair) => describeSectionMethodChanges(pair, units)),
  ];

  return (
    <>
      <Banner
        {...DIRECTION_APPEARANCES[mainCause?.direction ?? 'none']}
        message={describeMainCause(mainCause, units)}
      />
      {methodChanges.length > 0 && <MethodChanges sentences={methodChanges} />}
      {compareMetrics(earlier, later, units).map((group) => (
        <MetricTable key={group.title} {...group} />
      ))}
    </>
  );
}
