import type { ReactElement } from 'react';

import { HealthSummaryCard } from '@/components/health/HealthSummaryCard';
import { Banner } from '@/components/ui/Banner';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { StatCard } from '@/components/ui/StatCard';
import { formatCriticalWind } from '@/domain/assessment/describeInputs';
import type { AssessmentWithResult } from '@/domain/assessment/hasResult';
import { describeWarning } from '@/domain/statics/describeWarning';
import { SCOPE_STATEMENT } from '@/domain/statics/scopeStatement';
import type { ResultLinks } from '@/hooks/useResultLinks';
import { useUnits } from '@/hooks/useUnits';

import { AssessmentInputs } from './AssessmentInputs';
import { ReductionAdviceCard } from './ReductionAdviceCard';
import { SectionResultsCard } from './SectionResultsCard';
import { UncertaintyCard } from './UncertaintyCard';
import { WindResponseCard } from './WindResponseCard';

interface ResultDetailsProps {
  assessment: AssessmentWithResult;
  /** Omit to render the result without controls, as for an image. */
  links?: ResultLinks;
}

/** The cards below the gauge. The parent lays them out in a column. */
export function ResultDetails({ assessment, links }: ResultDetailsProps): ReactElement {
  const units = useUnits();
  const { result } = assessment;
  const warnings = result.warnings.map((warning) => describeWarning(warning, units));
  return (
    <>
      <StatCard
        stats={[
          {
            label: 'Critical wind',
            value: formatCriticalWind(result.criticalWindSpeed, units),
          },
          { label: 'Wind load', value: units.formatQuantity('force', result.windLoadN) },
          { label: 'Moment', value: units.formatQuantity('moment', result.bendingMomentNm) },
        ]}
      />
      <ReductionAdviceCard assessment={assessment} onPress={links?.openCrownReduction} />
      <GroupHeading
        title="Sections"
        action={links && { label: '3D view', onPress: links.openViewer }}
      />
      <SectionResultsCard assessment={assessment} onSelect={links?.openSection} />
      {warnings.map((message) => (
        <Banner key={message} message={message} />
      ))}
      <HealthSummaryCard health={assessment.health} onEdit={links?.editHealth} />
      <GroupHeading title="Wind" />
      <WindResponseCard assessment={assessment} />
      <GroupHeading title="Uncertainty" />
      <UncertaintyCard assessment={assessment} />
      <GroupHeading
        title="Inputs used"
        action={
          links?.editInputs && {
            label: 'Edit',
            accessibilityLabel: 'Edit the inputs',
            onPress: links.editInputs,
          }
        }
      />
      <AssessmentInputs assessment={assessment} />
      {links && (
        <ListCard>
          <ListRow
            icon="calculator-variant-outline"
            title="Calculation"
            subtitle="Step by step, with these numbers"
            onPress={() => links.openCalculation(assessment.governingSectionId)}
          />
          <ListRow
            icon="book-open-outline"
            title="Field guide"
            subtitle="What the safety factor means"
            onPress={links.openGuide}
          />
        </ListCard>
      )}
      <Banner tone="unassessed" message="Scope" detail={SCOPE_STATEMENT} />
    </>
  );
}
