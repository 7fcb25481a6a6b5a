import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { listCarriedOverWarnings } from '@/domain/history/carriedOverWarnings';
import { compareMetrics } from '@/domain/history/compareMetrics';
import { describeMainCause } from '@/domain/history/describeMainCause';
import { findMainCause } from '@/domain/history/findMainCause';
import { matchSections } from '@/domain/history/matchSections';
import {
  describeSectionMethodChanges,
  describeSourceChanges,
} from '@/domain/history/methodChanges';
import { describeWarning } from '@/domain/statics/describeWarning';
import { useUnits } from '@/hooks/useUnits';

import { CaveatCard } from './CaveatCard';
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
  const [earlierCarriedOver, laterCarriedOver] = [earlier, later].map((assessment) =>
    listCarriedOverWarnings(assessment).map((warning) => describeWarning(warning, units)),
  );

  return (
    <>
      <Banner
        {...DIRECTION_APPEARANCES[mainCause?.direction ?? 'none']}
        message={describeMainCause(mainCause, units)}
      />
      <CaveatCard
        icon="ruler"
        title="Measured differently"
        subtitle="A change may come from the method and not from the tree."
        sentences={methodChanges}
      />
      <CaveatCard
        icon="history"
        title={`Not measured in assessment ${later.sequence}`}
        subtitle="The tree may have changed more than these figures show."
        sentences={laterCarriedOver}
      />
      <CaveatCard
        icon="history"
        title={`Not measured in assessment ${earlier.sequence}`}
        subtitle="A change may have begun before that assessment."
        sentences={earlierCarriedOver.filter((sentence) => !laterCarriedOver.includes(sentence))}
      />
      {compareMetrics(earlier, later, units).map((group) => (
        <MetricTable key={group.title} {...group} />
      ))}
    </>
  );
}
