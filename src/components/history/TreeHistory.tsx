import { useNavigation } from '@react-navigation/native';
import { min } from 'd3-array';
import type { ReactElement } from 'react';

import { HealthSummaryCard } from '@/components/health/HealthSummaryCard';
import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { GroupHeading } from '@/components/ui/GroupHeading';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { StatCard, type Stat } from '@/components/ui/StatCard';
import { listFinals, sortBySequence } from '@/domain/assessment/assessmentHistory';
import { hasResult, type AssessmentWithResult } from '@/domain/assessment/hasResult';
import { formatMonth } from '@/domain/dates';
import { listCarriedOverWarnings } from '@/domain/history/carriedOverWarnings';
import { readMetric } from '@/domain/history/historySeries';
import type { Assessment } from '@/domain/records';
import { describeReduction } from '@/domain/statics/describeReduction';
import type { UnitFormatter } from '@/domain/units';
import { useUnits } from '@/hooks/useUnits';

import { AssessmentRow } from './AssessmentRow';
import { HistoryCard } from './HistoryCard';

const NOT_MEASURED = '–';

function listStats(assessment: AssessmentWithResult, units: UnitFormatter): Stat[] {
  return [
    { label: 'Height', value: units.formatQuantity('length', assessment.heightM) },
    { label: 'DBH', value: readMetric(assessment, 'dbh', units)?.text ?? NOT_MEASURED },
    { label: 'Crown width', value: units.formatQuantity('length', assessment.result.crownWidthM) },
    { label: 'Decay', value: readMetric(assessment, 'decay', units)?.text ?? NOT_MEASURED },
  ];
}

function CarriedOverBanner({
  assessment,
}: {
  assessment: AssessmentWithResult;
}): ReactElement | null {
  const oldestTimestamp = min(listCarriedOverWarnings(assessment), ({ measuredAt }) => measuredAt);
  if (!oldestTimestamp) return null;
  return <Banner icon="history" message={`Includes values from ${formatMonth(oldestTimestamp)}`} />;
}

interface TreeHistoryProps {
  treeId: string;
  assessments: Assessment[];
  onOpenDraft: (assessment: Assessment) => void;
}

/** A tree's latest figures, its chart and the list of its assessments. */
export function TreeHistory({ treeId, assessments, onOpenDraft }: TreeHistoryProps): ReactElement {
  const navigation = useNavigation();
  const units = useUnits();
  const finals = listFinals(assessments);
  const latestFinal = finals.at(-1);
  const compareAction = {
    label: 'Compare',
    onPress: () => navigation.navigate('Compare', { treeId }),
  };
  const canCompare = assessments.filter(hasResult).length >= 2;

  function openAssessment(assessment: Assessment): void {
    if (assessment.state !== 'final') onOpenDraft(assessment);
    else navigation.navigate('FinalResult', { treeId, assessmentId: assessment.id });
  }

  return (
    <>
      {latestFinal ? (
        <>
          <StatCard stats={listStats(latestFinal, units)} />
          <CarriedOverBanner assessment={latestFinal} />
          <HistoryCard finals={finals} onOpenAssessment={openAssessment} />
        </>
      ) : (
        <Card>
          <EmptyState
            icon="chart-timeline-variant"
            title="No result yet"
            message="Finalise an assessment to see how this tree stands up to wind, and to follow it over the years."
          />
        </Card>
      )}
      {latestFinal?.crownReduction && (
        <ListCard>
          <ListRow
            icon="content-cut"
            title="Crown reduction recommended"
            subtitle={describeReduction(latestFinal.crownReduction, units)}
          />
        </ListCard>
      )}
      {assessments.length > 0 && (
        <>
          <GroupHeading title="Assessments" action={canCompare ? compareAction : undefined} />
          <ListCard>
            {sortBySequence(assessments)
              .reverse()
              .map((assessment) => (
                <AssessmentRow
                  key={assessment.id}
                  assessment={assessment}
                  onPress={() => openAssessment(assessment)}
                />
              ))}
          </ListCard>
        </>
      )}
      {latestFinal && <HealthSummaryCard health={latestFinal.health} />}
    </>
  );
}
